import { ImportError } from '@/importing/import-error';
import type { SqlDatabase } from '@/models/sql';

// The two indexes that lookups need.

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

/** Builds the index on this column, unless the table came with one. */
export async function ensureIndex(db: SqlDatabase, column: (typeof INDEXED_COLUMNS)[number]): Promise<void> {
    const present = usefulIndexes(await listIndexes(db));
    if (!present.some(({ serves }) => serves === column)) {
        const wanted = `stardict_${column}`;
        const name = present.some((index) => index.name.toLowerCase() === wanted) ? `${wanted}_nocase` : wanted;
        await db.exec(`CREATE INDEX ${name} ON stardict (${column} COLLATE NOCASE)`);
    }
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
