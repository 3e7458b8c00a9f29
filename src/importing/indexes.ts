import { ImportError } from '@/importing/import-error';
import type { Tracker } from '@/importing/tracker';
import type { SqlDatabase } from '@/models/sql';

// The two indexes that lookups need, and the work that rests on them: dropping repeats and counting.

const INDEXED_COLUMNS = ['word', 'sw'] as const;

export type TableIndex = {
    name: string;
    /** 1 or 0. */
    isUnique: number;
    /** 1 if it belongs to a constraint, so that it can't be dropped. */
    isBuiltIn: number;
    /** The key columns in lowercase, joined by commas. */
    columns: string | null;
    /** The leading column, if lookups can use the index for it. */
    serves: string | null;
};

/** Quotes a name that came from the user's file. */
export function quoteName(name: string): string {
    return `"${name.split('"').join('""')}"`;
}

/** The indexes that `stardict` has. */
export function listIndexes(db: SqlDatabase): Promise<TableIndex[]> {
    return db.all<TableIndex>(`
        SELECT list.name, list."unique" AS isUnique, list.origin <> 'c' AS isBuiltIn,
            group_concat(lower(part.name)) AS columns,
            iif(list.partial OR min(part.cid >= 0 AND upper(part.coll) IN ('BINARY', 'NOCASE')) = 0, NULL,
                max(iif(part.seqno = 0 AND upper(part.coll) = 'NOCASE' AND NOT part.desc, lower(part.name), NULL))) AS serves
        FROM pragma_index_list('stardict') AS list, pragma_index_xinfo(list.name) AS part
        WHERE part.key GROUP BY list.name ORDER BY isBuiltIn DESC, count(*), list.name`);
}

/** The indexes among these that lookups will use. */
export function usefulIndexes(indexes: TableIndex[]): TableIndex[] {
    // A unique index on `sw` would refuse the recomputed keys of "long time" and "long-time".
    const usable = indexes.filter(({ isUnique, columns }) => !isUnique || columns === 'word');
    return INDEXED_COLUMNS.flatMap((column) => usable.find(({ serves }) => serves === column) ?? []);
}

const REPEATS = `
    SELECT id FROM (
        SELECT entry.rowid AS id, row_number() OVER (PARTITION BY entry.word COLLATE BINARY ORDER BY entry.rowid) AS nth
        FROM (SELECT word FROM stardict GROUP BY word COLLATE NOCASE HAVING count(*) > 1) AS alike
        CROSS JOIN stardict AS entry ON entry.word = alike.word COLLATE NOCASE
    ) WHERE nth > 1`;

/** Keeps the first row of each word, and gives how many it removed. */
async function removeRepeats(db: SqlDatabase, tracker: Tracker): Promise<number> {
    // Counting takes under half the time of grouping, and most files have no two words alike.
    const [{ alike }] = await db.all<{ alike: number }>(
        'SELECT (SELECT count(*) FROM stardict) - (SELECT count(DISTINCT word COLLATE NOCASE) FROM stardict) AS alike',
    );
    if (alike === 0) {
        return 0;
    }
    const [{ count, first }] = await db.all<{ count: number; first: number }>(
        `SELECT count(*) AS count, min(id) AS first FROM (${REPEATS})`,
    );
    if (count > 0) {
        tracker.skip('repeatedWord', first, count);
        tracker.step({});
        await db.exec(`DELETE FROM stardict WHERE rowid IN (${REPEATS})`);
    }
    return count;
}

/** Builds the indexes that the table lacks and removes repeated words. Gives how many rows that removed. */
export async function indexEntries(db: SqlDatabase, tracker: Tracker): Promise<number> {
    const present = usefulIndexes(await listIndexes(db));
    for (const column of INDEXED_COLUMNS.filter((name) => !present.some(({ serves }) => serves === name))) {
        tracker.enter('indexing');
        const wanted = `stardict_${column}`;
        const name = present.some((index) => index.name.toLowerCase() === wanted) ? `${wanted}_nocase` : wanted;
        await db.exec(`CREATE INDEX ${name} ON stardict (${column} COLLATE NOCASE)`);
    }
    tracker.enter('indexing');
    return present.some(({ isUnique }) => isUnique) ? 0 : removeRepeats(db, tracker);
}

/** Fails unless the table and both indexes hold exactly the expected rows. */
export async function verifyEntries(db: SqlDatabase, expected: number): Promise<void> {
    const indexes = usefulIndexes(await listIndexes(db));
    const counts = [
        'SELECT count(*) AS count FROM stardict NOT INDEXED',
        ...indexes.map(({ name, serves }) => `SELECT count(${serves}) FROM stardict INDEXED BY ${quoteName(name)}`),
    ];
    const found = await db.all<{ count: number }>(counts.join(' UNION ALL '));
    if (found.some(({ count }) => count !== expected)) {
        throw new ImportError({ reason: 'damaged' });
    }
}
