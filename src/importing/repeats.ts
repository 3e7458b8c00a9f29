import { MAX_ROW_BYTES } from '@/importing/csv/parser';
import { ImportError } from '@/importing/import-error';
import { createMerger, MERGED_COLUMNS, type Fields } from '@/importing/merge';
import { bytesIn, forEachPage } from '@/importing/pages';
import { NAMED_WORDS, shortened, type Tally } from '@/importing/tally';
import type { Tracker } from '@/importing/tracker';
import type { SqlDatabase } from '@/models/sql';

// Makes one entry of a word that is listed more than once. "us" and "US" are two words.

/** Sized so that merging one page stays within a frame or two on Hermes. */
const PAGE_ROWS = 500;
const DELETED_AT_ONCE = 50_000;

const columnsOf = (table: string): string[] => MERGED_COLUMNS.map((name) => `${table}.${name}`);
const fieldsOf = (table: string): string =>
    `json_object(${MERGED_COLUMNS.map((name) => `'${name}', ${table}.${name}`).join(', ')})`;

/** Counting takes under half the time of grouping, and most files have no two words alike. */
const COUNT_ALIKE =
    'SELECT (SELECT count(*) FROM stardict) - (SELECT count(DISTINCT word COLLATE NOCASE) FROM stardict) AS alike';

/** Each later row of a word, with the word's first row. */
const FIND_REPEATS = `
    CREATE TABLE repeats (id INTEGER PRIMARY KEY, first INTEGER);
    INSERT INTO repeats SELECT id, first FROM (
        SELECT entry.rowid AS id, min(entry.rowid) OVER (PARTITION BY entry.word COLLATE BINARY) AS first
        FROM (SELECT word FROM stardict GROUP BY word COLLATE NOCASE HAVING count(*) > 1) AS alike
        CROSS JOIN stardict AS entry ON entry.word = alike.word COLLATE NOCASE
    ) WHERE id > first ORDER BY id`;

const WITH_ROWS = `CROSS JOIN stardict AS later ON later.rowid = link.id CROSS JOIN stardict AS entry ON entry.rowid = link.first`;
const IS_COPY = MERGED_COLUMNS.map((name) => `later.${name} IS entry.${name} COLLATE BINARY`).join(' AND ');

/** Plain copies, as in a file that holds a list twice, never reach JavaScript. */
const FIND_DIFFERING = `
    CREATE TABLE differing (id INTEGER, first INTEGER, size INTEGER);
    INSERT INTO differing SELECT link.id, link.first, ${bytesIn([...columnsOf('later'), ...columnsOf('entry')])}
    FROM repeats AS link ${WITH_ROWS} WHERE NOT (${IS_COPY}) ORDER BY link.first, link.id`;

const FIRST_COPIES = `
    SELECT link.id AS id, later.word AS word FROM repeats AS link ${WITH_ROWS} WHERE ${IS_COPY} ORDER BY link.id LIMIT ${NAMED_WORDS}`;

const READ_PAGE = `
    SELECT json_group_array(json_array(link.id, link.first, later.word, ${fieldsOf('later')}) ORDER BY link.rowid) AS repeats, (
        SELECT json_group_object(entry.rowid, ${fieldsOf('entry')}) FROM stardict AS entry
        WHERE entry.rowid IN (SELECT first FROM differing WHERE rowid > ? AND rowid <= ?)
    ) AS entries
    FROM differing AS link CROSS JOIN stardict AS later ON later.rowid = link.id WHERE link.rowid > ? AND link.rowid <= ?`;

const SAVE_ENTRIES = `
    UPDATE stardict SET ${MERGED_COLUMNS.map((name) => `${name} = merged.value->>'${name}'`).join(', ')}
    FROM json_each(?) AS merged WHERE stardict.rowid = CAST(merged.key AS INTEGER)`;

const DELETE_REPEATS = 'DELETE FROM stardict WHERE rowid IN (SELECT id FROM repeats WHERE id > ? AND id <= ?)';

type Repeat = [id: number, first: number, word: string, fields: Fields];

/** Merges the repeats that differ from their first row, and gives how many of them added something. */
async function mergeDiffering(db: SqlDatabase, tracker: Tracker, tally: Tally): Promise<number> {
    let merged = 0;
    await forEachPage(db, { table: 'differing', bytes: 'size', mostRows: PAGE_ROWS }, async ({ after, last }) => {
        tracker.step({});
        const [page] = await db.all<{ repeats: string; entries: string }>(READ_PAGE, [after, last, after, last]);
        const entries = JSON.parse(page.entries) as Record<number, Fields>;
        const mergers = new Map(Object.entries(entries).map(([id, entry]) => [Number(id), createMerger(entry)]));
        for (const [id, first, word, fields] of JSON.parse(page.repeats) as Repeat[]) {
            if (mergers.get(first)?.(fields)) {
                merged++;
            } else {
                tally.skip('repeatedWord', id, word);
            }
            const { translation, definition } = entries[first];
            if ((translation?.length ?? 0) + (definition?.length ?? 0) > MAX_ROW_BYTES) {
                throw new ImportError({ reason: 'entryTooLong', word: shortened(word) });
            }
        }
        await db.run(SAVE_ENTRIES, [JSON.stringify(entries)]);
    });
    return merged;
}

/** Joins each word's later rows into its first and removes them. It needs the index on `word`. */
export async function mergeRepeats(
    db: SqlDatabase,
    tracker: Tracker,
    tally: Tally,
): Promise<{ removed: number; merged: number }> {
    const [{ alike }] = await db.all<{ alike: number }>(COUNT_ALIKE);
    if (alike === 0) {
        return { removed: 0, merged: 0 };
    }
    for (const statements of [FIND_REPEATS, FIND_DIFFERING]) {
        tracker.step({});
        await db.exec(statements);
    }
    const [{ removed, differing }] = await db.all<{ removed: number; differing: number }>(
        'SELECT (SELECT count(*) FROM repeats) AS removed, (SELECT count(*) FROM differing) AS differing',
    );
    const copies = await db.all<{ id: number; word: string }>(FIRST_COPIES);
    copies.forEach(({ id, word }, at) =>
        tally.skip('repeatedWord', id, word, at === 0 ? removed - differing - copies.length + 1 : 1),
    );
    const merged = await mergeDiffering(db, tracker, tally);
    await forEachPage(db, { table: 'repeats', bytes: '0', mostRows: DELETED_AT_ONCE }, async ({ after, last }) => {
        tracker.step({});
        await db.run(DELETE_REPEATS, [after, last]);
    });
    await db.exec('DROP TABLE repeats; DROP TABLE differing');
    return { removed, merged };
}
