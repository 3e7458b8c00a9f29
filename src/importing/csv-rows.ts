import { decodeEscapes, readNumber, wordFault } from '@/importing/cells';
import { headerNames, type CsvHeader } from '@/importing/csv-header';
import type { Tracker } from '@/importing/tracker';
import { stripKey } from '@/lookup/keys';
import { NUMBER_COLUMNS } from '@/models/entry';
import type { SqlValue } from '@/models/sql';

// Turns a CSV's rows into the arrays that are inserted. An array ends at its last filled column, since
// every value costs time on both sides of the bridge.

/** The line is the row id, so that a repeated word's line is known after loading. */
const FIXED = ['rowid', 'word', 'sw'];

/** From the most to the least often filled in ECDICT. */
const OPTIONAL = ['translation', 'bnc', 'frq', 'phonetic', 'exchange', 'definition', 'tag', 'collins', 'oxford', 'pos'];

const COLUMNS = [...FIXED, ...OPTIONAL];

/** Inserts a JSON array of rows. OFFSET keeps SQLite from merging the subqueries, which would parse a row for each column. */
export const INSERT_ROWS = `
    INSERT INTO stardict (${COLUMNS.join(', ')})
    SELECT ${COLUMNS.map((_, at) => `iif(size > ${at}, cells->>'$[${at}]', NULL)`).join(', ')}
    FROM (
        SELECT cells, json_array_length(cells) AS size
        FROM (SELECT jsonb(value) AS cells FROM json_each(?) LIMIT -1 OFFSET 0) LIMIT -1 OFFSET 0
    )`;

/** Gives the row ready to insert, or null for one that is ignored or skipped. */
export type RowReader = (cells: string[], line: number) => SqlValue[] | null;

const isBlank = (cell: string): boolean => cell.trim() === '';

/** A blank line, bare separators, or one cell of marks alone, such as a rule or a chatbot's code fence. */
function isFiller(cells: string[]): boolean {
    const filled = cells.filter((cell) => !isBlank(cell));
    return filled.length <= 1 && !/[\p{L}\p{N}]/u.test(filled.join(''));
}

/** Makes the reader for a file with this header. */
export function createRowReader({ names, padded, line: headerLine }: CsvHeader, tracker: Tracker): RowReader {
    const width = names.length;
    const wordAt = names.indexOf('word');
    const present = OPTIONAL.filter((name) => names.includes(name));
    const count = present.length;
    const from = present.map((name) => names.indexOf(name));
    const to = present.map((name) => COLUMNS.indexOf(name));
    const isNumber = present.map((name) => NUMBER_COLUMNS.some((column) => column === name));

    return (raw, line) => {
        if (line <= headerLine) {
            return null;
        }
        const cells = padded ? raw.map((cell) => cell.trim()) : raw;
        const word = decodeEscapes((cells[wordAt] ?? '').trim());
        const key = stripKey(word);
        // Files joined end to end repeat their header.
        if ((key === '' && isFiller(cells)) || (key === 'word' && headerNames(cells))) {
            return null;
        }
        const overflows = cells.length > width && !cells.slice(width).every(isBlank);
        const fault = wordFault(word, key) ?? (overflows ? 'extraCells' : null);
        if (fault) {
            tracker.skip(fault, line);
            return null;
        }

        // Hermes fills an array and then cuts it much sooner than it grows one.
        const row: SqlValue[] = [line, word, key, null, null, null, null, null, null, null, null, null, null];
        let last = FIXED.length - 1;
        for (let index = 0; index < count; index++) {
            const text = cells[from[index]];
            if (text) {
                last = to[index];
                row[last] = !isNumber[index] ? decodeEscapes(text) : text === '0' ? 0 : readNumber(text);
            }
        }
        row.length = last + 1;
        return row;
    };
}
