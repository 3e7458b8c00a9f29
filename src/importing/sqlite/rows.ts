import { stripKeys } from '@/dictionary-file/keys';
import { readNumber, wordFault } from '@/importing/cells';
import type { Tracker } from '@/importing/tracker';
import { NUMBER_COLUMNS, TEXT_COLUMNS } from '@/models/entry';
import type { SqlDatabase, SqlValue } from '@/models/sql';

// Brings a copied table's rows to the rules that a CSV's rows meet: a usable word, our own strip key,
// and whole numbers. SQLite passes over the rows that are plainly right, so few reach JavaScript.

const PAGE_ROWS = 5000;

const TEXTS = ['word', 'sw', ...TEXT_COLUMNS];

/** Only a blob sorts at or after the empty blob, and comparing is quicker than `typeof`. */
const HAS_BLOB = TEXTS.map((name) => `${name} >= x''`).join(' OR ');

/** Holds for most right rows and for no wrong one. */
const PLAINLY_RIGHT = [
    `sw <> '' AND sw NOT GLOB '*[^a-z0-9]*'`,
    `(sw = word COLLATE NOCASE OR sw = replace(replace(word, ' ', ''), '-', '') COLLATE NOCASE)`,
    ...NUMBER_COLUMNS.map((name) => `${name} IS CAST(${name} AS INTEGER)`),
].join(' AND ');

const asText = (name: string): string => `CAST(${name} AS TEXT)`;
const asNumberOrText = (name: string): string => `iif(typeof(${name}) = 'integer', ${name}, ${asText(name)})`;

const READ_PAGE = `
    SELECT page.count AS count, page.last AS last, max(${HAS_BLOB}) AS hasBlob,
        json_group_array(json_array(
            entry.rowid, ${asText('word')}, ${asText('sw')}, ${NUMBER_COLUMNS.map(asNumberOrText).join(', ')}
        )) FILTER (WHERE entry.rowid NOTNULL) AS doubtful
    FROM (
        SELECT count(*) AS count, min(id) AS first, max(id) AS last
        FROM (SELECT rowid AS id FROM stardict WHERE rowid > ? ORDER BY rowid LIMIT ${PAGE_ROWS})
    ) AS page
    LEFT JOIN stardict AS entry NOT INDEXED
        ON entry.rowid BETWEEN page.first AND page.last AND ((${PLAINLY_RIGHT}) IS NOT TRUE OR ${HAS_BLOB})`;

const MEND_KEYS = `
    UPDATE stardict SET sw = mended.value FROM json_each(?) AS mended WHERE stardict.rowid = CAST(mended.key AS INTEGER)`;

const MEND_NUMBERS = `
    UPDATE stardict SET ${NUMBER_COLUMNS.map((name, at) => `${name} = mended.value->>${at + 1}`).join(', ')}
    FROM json_each(?) AS mended WHERE stardict.rowid = mended.value->>0`;

const REMOVE_ROWS = 'DELETE FROM stardict WHERE rowid IN (SELECT value FROM json_each(?))';

const MEND_BLOBS = `
    UPDATE stardict SET ${TEXTS.map((name) => `${name} = ${asText(name)}`).join(', ')}
    WHERE rowid > ? AND rowid <= ? AND (${HAS_BLOB})`;

type Page = { count: number; last: number; hasBlob: number; doubtful: string };
type DoubtfulRow = [id: number, word: string | null, sw: string | null, ...numbers: SqlValue[]];

/** Mends or removes a page's doubtful rows, and gives how many it removed. */
async function mendRows(db: SqlDatabase, rows: DoubtfulRow[], tracker: Tracker): Promise<number> {
    const removed: number[] = [];
    const kept: DoubtfulRow[] = [];
    for (const row of rows) {
        const fault = wordFault(row[1] ?? '');
        if (fault) {
            tracker.skip(fault, row[0]);
            removed.push(row[0]);
        } else {
            kept.push(row);
        }
    }
    // A key is only letters and digits, so it needs no escaping.
    const keys = stripKeys(kept.map((row) => row[1] as string))
        .map((key, index) => (key === kept[index][2] ? '' : `"${kept[index][0]}":"${key}"`))
        .filter(Boolean);
    const numbers = kept
        .filter((row) => row.slice(3).some((cell) => typeof cell === 'string'))
        .map(([id, , , ...cells]) => [
            id,
            ...cells.map((cell) => (typeof cell === 'string' ? readNumber(cell) : cell)),
        ]);
    for (const [sql, json] of [
        [REMOVE_ROWS, JSON.stringify(removed)],
        [MEND_KEYS, `{${keys}}`],
        [MEND_NUMBERS, JSON.stringify(numbers)],
    ]) {
        if (json.length > 2) {
            await db.run(sql, [json]);
        }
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
