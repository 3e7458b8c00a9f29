import { decodeEscapes, readNumber, wordFault } from '@/importing/cells';
import { headerNames, type CsvHeader } from '@/importing/csv-header';
import type { Tracker } from '@/importing/tracker';
import { stripKey } from '@/lookup/keys';
import { NUMBER_COLUMNS, TEXT_COLUMNS } from '@/models/entry';
import type { SqlValue } from '@/models/sql';

// Turns a CSV's rows into entries. It runs once a row on the JavaScript thread, so it changes each
// row's own array and leaves picking out the columns to SQLite.

export type RowReader = {
    /** Inserts a JSON array of the rows that `read` gave. */
    insertSql: string;
    /** The row ready to insert, or null for one that is ignored or skipped. */
    read(cells: string[], line: number): SqlValue[] | null;
};

const isBlank = (cell: string): boolean => cell.trim() === '';

/** Makes the reader for a file with this header. */
export function createRowReader({ names, padded, line: headerLine }: CsvHeader, tracker: Tracker): RowReader {
    const width = names.length;
    const present = (columns: readonly string[]): string[] => columns.filter((name) => names.includes(name));
    const wordAt = names.indexOf('word');
    const textsAt = present(TEXT_COLUMNS).map((name) => names.indexOf(name));
    const numbersAt = present(NUMBER_COLUMNS).map((name) => names.indexOf(name));

    // The key and the line follow the row's cells. The line is the row id, so the first of a repeat is known.
    const columns = present(['word', ...TEXT_COLUMNS, ...NUMBER_COLUMNS]);
    const values = columns.map((name) => `nullif(cells->>${names.indexOf(name)}, '')`);
    const insertSql = `
        WITH batch AS MATERIALIZED (SELECT jsonb(value) AS cells FROM json_each(?))
        INSERT INTO stardict (sw, rowid, ${columns.join(', ')})
        SELECT cells->>${width}, cells->>${width + 1}, ${values.join(', ')} FROM batch`;

    function read(raw: string[], line: number): SqlValue[] | null {
        if (line <= headerLine) {
            return null;
        }
        const cells = padded ? raw.map((cell) => cell.trim()) : raw;
        while (cells.length < width) {
            cells.push('');
        }
        const written = cells[wordAt].trim();
        const word = written.includes('\\') ? decodeEscapes(written) : written;
        const key = stripKey(word);
        // Files joined end to end repeat their header.
        if ((word === '' && cells.every(isBlank)) || (key === 'word' && headerNames(cells))) {
            return null;
        }
        const overflows = cells.length > width && !cells.splice(width).every(isBlank);
        const fault = wordFault(word, key) ?? (overflows ? 'extraCells' : null);
        if (fault) {
            tracker.skip(fault, line);
            return null;
        }

        const row: SqlValue[] = cells;
        row[wordAt] = word;
        for (let index = 0; index < textsAt.length; index++) {
            const text = cells[textsAt[index]];
            if (text !== '' && text.includes('\\')) {
                row[textsAt[index]] = decodeEscapes(text);
            }
        }
        for (let index = 0; index < numbersAt.length; index++) {
            const text = cells[numbersAt[index]];
            if (text !== '') {
                row[numbersAt[index]] = text === '0' ? 0 : readNumber(text);
            }
        }
        row.push(key, line);
        return row;
    }

    return { insertSql, read };
}
