import { stripKeys } from '@/dictionary-file/keys';
import { decodeEscapes, readNumber, wordFault } from '@/importing/cells';
import { isHeader, type Field } from '@/importing/csv/columns';
import type { CsvLayout } from '@/importing/csv/layout';
import type { Tracker } from '@/importing/tracker';
import type { SqlValue } from '@/models/sql';

// Turns a CSV's rows into the arrays that are inserted. Every value costs time on both sides of the
// bridge, so a row that has only the first few columns, as most of ECDICT's do, ends there.

/** The line is the row id, so that a repeated word's line is known after loading. */
const ALWAYS_SENT = ['rowid', 'word', 'sw', 'translation', 'bnc', 'frq'];
const SENT_IF_ANY = ['phonetic', 'definition', 'exchange', 'tag', 'pos', 'collins', 'oxford'];

const valueAt = (place: number): string => `cells->>'$[${place}]'`;

/** Inserts a JSON array of rows. OFFSET keeps SQLite from merging the subqueries, which would parse a row for each column. */
export const INSERT_ROWS = `
    INSERT INTO stardict (${[...ALWAYS_SENT, ...SENT_IF_ANY].join(', ')})
    SELECT ${ALWAYS_SENT.map((_, at) => valueAt(at)).join(', ')},
        ${SENT_IF_ANY.map((_, at) => `iif(long, ${valueAt(ALWAYS_SENT.length + at)}, NULL)`).join(', ')}
    FROM (
        SELECT cells, json_array_length(cells) > ${ALWAYS_SENT.length} AS long
        FROM (SELECT jsonb(value) AS cells FROM json_each(?) LIMIT -1 OFFSET 0) LIMIT -1 OFFSET 0
    )`;

/** Gives the row with its key still missing, or null for one that is ignored or skipped. */
export type RowReader = (cells: string[], line: number, text: string) => SqlValue[] | null;

const isBlank = (cell: string): boolean => cell.trim() === '';

/** A blank line, bare separators, or one cell of marks alone, such as a rule or a chatbot's code fence. */
function isFiller(cells: string[]): boolean {
    const filled = cells.filter((cell) => !isBlank(cell));
    return filled.length <= 1 && !/[\p{L}\p{N}]/u.test(filled.join(''));
}

function decodeCells(cells: string[]): void {
    for (let index = 0, count = cells.length; index < count; index++) {
        if (cells[index] && cells[index].includes('\\')) {
            cells[index] = decodeEscapes(cells[index]);
        }
    }
}

function numberOf(cell: string | undefined): number | null {
    if (cell === '0') {
        return 0;
    }
    return cell ? readNumber(cell) : null;
}

/** Makes the reader for a file with this header. It is written out column by column, for Hermes. */
export function createRowReader({ columns, fromRow, headerRow }: CsvLayout, tracker: Tracker): RowReader {
    const { places, padded } = columns;
    const width = columns.bounded ? columns.names.length : 1000;
    const headerLine = Math.max(fromRow - 1, headerRow);
    // A column that the file lacks is read from just past the header, where a row that is kept has nothing.
    const placeOf = (name: string): number => (places[name as Field] >= 0 ? places[name as Field] : width);
    const [, wordAt, , translationAt, bncAt, frqAt] = ALWAYS_SENT.map(placeOf);
    const [phoneticAt, definitionAt, exchangeAt, tagAt, posAt, collinsAt, oxfordAt] = SENT_IF_ANY.map(placeOf);

    function isKept(word: string, cells: string[], line: number): boolean {
        // Files joined end to end repeat their header.
        if (
            line <= headerLine ||
            (word.toLowerCase() === 'word' && isHeader(cells)) ||
            (!(word && cells[translationAt]) && isFiller(cells))
        ) {
            return false;
        }
        const fault = wordFault(word) ?? (cells.splice(width).every(isBlank) ? null : 'extraCells');
        if (fault) {
            tracker.skip(fault, line);
        }
        return !fault;
    }

    return (raw, line, text) => {
        const cells = padded ? raw.map((cell) => cell.trim()) : raw;
        const written = (cells[wordAt] ?? '').trim();
        let word = written;
        if (text.includes('\\')) {
            word = written.includes('\\') ? decodeEscapes(written) : written;
            decodeCells(cells);
        }
        // Nearly every row is plainly an entry, and is spared the full checks.
        const first = word.charCodeAt(0);
        const isPlainWord = first > 0x40 && first < 0x7b && word.length > 4 && word === written && !word.includes('\n');
        if (
            !(isPlainWord && line > headerLine && cells.length <= width && cells[translationAt]) &&
            !isKept(word, cells, line)
        ) {
            return null;
        }

        const row = [line, word, null, cells[translationAt] || null, numberOf(cells[bncAt]), numberOf(cells[frqAt])];
        const phonetic = cells[phoneticAt] || null;
        const definition = cells[definitionAt] || null;
        const exchange = cells[exchangeAt] || null;
        const tag = cells[tagAt] || null;
        const pos = cells[posAt] || null;
        if (phonetic || definition || exchange || tag || pos || cells[collinsAt] || cells[oxfordAt]) {
            row.push(phonetic, definition, exchange, tag, pos, numberOf(cells[collinsAt]), numberOf(cells[oxfordAt]));
        }
        return row;
    };
}

/** The rows as the items of a JSON array, with their keys filled in. */
export function rowsAsJson(rows: SqlValue[][]): string {
    const keys = stripKeys(rows.map((row) => row[1] as string));
    for (let index = 0, count = rows.length; index < count; index++) {
        rows[index][2] = keys[index];
    }
    return JSON.stringify(rows).slice(1, -1);
}
