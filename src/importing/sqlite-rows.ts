import { readNumber, wordFault } from '@/importing/cells';
import type { Tracker } from '@/importing/tracker';
import { stripKey } from '@/lookup/keys';
import { NUMBER_COLUMNS, TEXT_COLUMNS } from '@/models/entry';
import type { SqlDatabase, SqlValue } from '@/models/sql';

// Brings a copied table's rows to the rules that a CSV's rows meet: a usable word, our own strip key,
// and whole numbers. SQLite passes over the rows that are plainly right, so few reach JavaScript.

const PAGE_ROWS = 5000;

const TEXTS = ['word', ...TEXT_COLUMNS];

/** Holds for most right rows and for no wrong one. */
const PLAINLY_RIGHT = [
    `sw <> '' AND sw NOT GLOB '*[^a-z0-9]*'`,
    `(sw = word COLLATE NOCASE OR sw = replace(replace(word, ' ', ''), '-', '') COLLATE NOCASE)`,
    ...NUMBER_COLUMNS.map((name) => `typeof(${name}) IN ('null', 'integer')`),
].join(' AND ');

const HAS_BLOB = ['sw', ...TEXTS].map((name) => `typeof(${name}) = 'blob'`).join(' OR ');

const asText = (name: string): string => `CAST(${name} AS TEXT)`;

const READ_PAGE = `
    SELECT count(*) AS count, max(id) AS last, max(${HAS_BLOB}) AS hasBlob,
        json_group_array(json_array(id, ${['word', 'sw'].map(asText).join(', ')},
            ${NUMBER_COLUMNS.map((name) => `iif(typeof(${name}) = 'integer', ${name}, ${asText(name)})`).join(', ')}))
        FILTER (WHERE (${PLAINLY_RIGHT}) IS NOT TRUE) AS doubtful
    FROM (SELECT rowid AS id, ${['sw', ...TEXTS, ...NUMBER_COLUMNS].join(', ')}
        FROM stardict WHERE rowid > ? ORDER BY rowid LIMIT ${PAGE_ROWS})`;

const MEND_ROWS = `
    WITH mended AS MATERIALIZED (SELECT jsonb(value) AS cells FROM json_each(?))
    UPDATE stardict SET sw = cells->>1, ${NUMBER_COLUMNS.map((name, at) => `${name} = cells->>${at + 2}`).join(', ')}
    FROM mended WHERE stardict.rowid = cells->>0`;

const MEND_BLOBS = `
    UPDATE stardict SET ${['sw', ...TEXTS].map((name) => `${name} = ${asText(name)}`).join(', ')}
    WHERE rowid > ? AND rowid <= ? AND (${HAS_BLOB})`;

type Page = { count: number; last: number; hasBlob: number; doubtful: string };
type DoubtfulRow = [id: number, word: string | null, sw: string | null, ...numbers: SqlValue[]];

/** Mends or removes a page's doubtful rows, and gives how many it removed. */
async function mendRows(db: SqlDatabase, rows: DoubtfulRow[], tracker: Tracker): Promise<number> {
    const removed: number[] = [];
    const mended: SqlValue[][] = [];
    for (const [id, word, sw, ...numbers] of rows) {
        const key = stripKey(word ?? '');
        const fault = wordFault(word ?? '', key);
        if (fault) {
            tracker.skip(fault, id);
            removed.push(id);
        } else if (key !== sw || numbers.some((value) => typeof value === 'string')) {
            mended.push([id, key, ...numbers.map((value) => (typeof value === 'string' ? readNumber(value) : value))]);
        }
    }
    if (removed.length > 0) {
        await db.run('DELETE FROM stardict WHERE rowid IN (SELECT value FROM json_each(?))', [JSON.stringify(removed)]);
    }
    if (mended.length > 0) {
        await db.run(MEND_ROWS, [JSON.stringify(mended)]);
    }
    return removed.length;
}

/** Goes through the table a page at a time, and gives how many rows remain. */
export async function mendEntries(db: SqlDatabase, tracker: Tracker): Promise<number> {
    const [{ total }] = await db.all<{ total: number }>('SELECT count(*) AS total FROM stardict');
    let seen = 0;
    let removed = 0;
    for (let after = -1; ;) {
        tracker.step({ stage: 'keying', rows: seen, fraction: total > 0 ? seen / total : 1 });
        const [page] = await db.all<Page>(READ_PAGE, [after]);
        if (page.count === 0) {
            return total - removed;
        }
        if (page.hasBlob) {
            await db.run(MEND_BLOBS, [after, page.last]);
        }
        removed += await mendRows(db, JSON.parse(page.doubtful), tracker);
        seen += page.count;
        after = page.last;
    }
}
