import { stripKeys } from '@/dictionary-file/keys';
import { readNumber, wordFault } from '@/importing/cells';
import { createDecoder } from '@/importing/decoder';
import { bytesIn, forEachPage, type Paging } from '@/importing/pages';
import type { Tally } from '@/importing/tally';
import type { Tracker } from '@/importing/tracker';
import { NUMBER_COLUMNS, TEXT_COLUMNS } from '@/models/entry';
import type { SqlDatabase, SqlValue } from '@/models/sql';

// Brings a copied table's rows to the rules that a CSV's rows meet: UTF-8, a usable word, our own strip key,
// and whole numbers. SQLite passes over the rows that are plainly right, so few reach JavaScript.

const TEXTS = ['word', 'sw', ...TEXT_COLUMNS];

const PAGING: Paging = { table: 'stardict', bytes: bytesIn(['word', ...TEXT_COLUMNS]), mostRows: 5000 };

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

/** SQLite stores any bytes as text, so `bytes` brings all of a page's text to a strict decoder. */
const READ_PAGE = `
    SELECT max(${HAS_BLOB}) AS hasBlob,
        CAST(group_concat(concat_ws(' ', word, ${TEXT_COLUMNS.join(', ')}), ' ') || ' ' AS BLOB) AS bytes,
        json_group_array(json_array(
            rowid, ${asText('word')}, ${asText('sw')}, ${NUMBER_COLUMNS.map(asNumberOrText).join(', ')}
        )) FILTER (WHERE (${PLAINLY_RIGHT}) IS NOT TRUE OR word >= x'') AS doubtful
    FROM stardict NOT INDEXED WHERE rowid > ? AND rowid <= ?`;

const MEND_KEYS = `
    UPDATE stardict SET sw = mended.value FROM json_each(?) AS mended WHERE stardict.rowid = CAST(mended.key AS INTEGER)`;

const MEND_NUMBERS = `
    UPDATE stardict SET ${NUMBER_COLUMNS.map((name, at) => `${name} = mended.value->>${at + 1}`).join(', ')}
    FROM json_each(?) AS mended WHERE stardict.rowid = mended.value->>0`;

const REMOVE_ROWS = 'DELETE FROM stardict WHERE rowid IN (SELECT value FROM json_each(?))';

const MEND_BLOBS = `
    UPDATE stardict SET ${TEXTS.map((name) => `${name} = ${asText(name)}`).join(', ')}
    WHERE rowid > ? AND rowid <= ? AND (${HAS_BLOB})`;

type PageContent = { hasBlob: number; bytes: Uint8Array; doubtful: string };
type DoubtfulRow = [id: number, word: string | null, sw: string | null, ...numbers: SqlValue[]];

/** Mends or removes a page's doubtful rows, and gives how many it removed. */
async function mendRows(db: SqlDatabase, rows: DoubtfulRow[], tally: Tally): Promise<number> {
    const removed: number[] = [];
    const kept: DoubtfulRow[] = [];
    for (const row of rows) {
        const fault = wordFault(row[1] ?? '');
        if (fault) {
            tally.skip(fault, row[0], row[1] ?? '');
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
export async function mendEntries(db: SqlDatabase, tracker: Tracker, tally: Tally): Promise<number> {
    const [{ total }] = await db.all<{ total: number }>('SELECT count(*) AS total FROM stardict');
    const decoder = createDecoder('utf-8', { reason: 'databaseNotUtf8' });
    let unchecked: Uint8Array = new Uint8Array(0);
    let seen = 0;
    let removed = 0;
    tracker.step({ stage: 'keying', rows: 0, fraction: 0 });
    await forEachPage(db, PAGING, async ({ after, last, rows }) => {
        // The last page's text is checked while SQLite reads this one, which must end whatever the verdict.
        const reading = db.all<PageContent>(READ_PAGE, [after, last]);
        try {
            decoder.push(unchecked);
        } finally {
            await reading;
        }
        const [page] = await reading;
        unchecked = page.bytes;
        if (page.hasBlob) {
            await db.run(MEND_BLOBS, [after, last]);
        }
        removed += await mendRows(db, JSON.parse(page.doubtful), tally);
        seen += rows;
        tracker.step({ rows: seen, fraction: seen / total });
    });
    decoder.push(unchecked);
    return total - removed;
}
