import { decodeEscapes, isBlank, wordFault } from '@/importing/cells';
import { columnsNamed, isHeader, type Columns } from '@/importing/csv/columns';
import { createRowWriter, type PendingRows, type RowWriter } from '@/importing/csv/insert';
import type { CsvLayout } from '@/importing/csv/layout';
import type { RowHandler } from '@/importing/csv/parser';
import { swallowsRows } from '@/importing/csv/stray-quotes';
import { ImportError } from '@/importing/import-error';
import type { Tally } from '@/importing/tally';

// Decides what each row of a CSV is: an entry, a header, filler, or a fault.

/** After this many rows of which none is short, a short row at the very end is a cut and not the writer's habit. */
const ROWS_TO_SHOW_A_CUT = 100;

export type RowReader = {
    /** Takes each stretch of text before the parser does. */
    lookAhead(text: string): void;
    read: RowHandler;
    /** Takes the last row if it has no line end, and fails if the file was cut there. */
    readLast: RowHandler;
};

/** A blank line, bare separators, or one cell of marks alone, such as a rule or a chatbot's code fence. */
function isFiller(cells: string[]): boolean {
    const filled = cells.filter((cell) => !isBlank(cell));
    return filled.length <= 1 && !/[\p{L}\p{N}]/u.test(filled.join(''));
}

/** A quick test that a header passes, and little else. */
const mayHoldHeader = (text: string): boolean => text.includes('ranslation') || text.includes('RANSLATION');

function decodeCells(cells: string[]): void {
    for (let index = 0, count = cells.length; index < count; index++) {
        if (cells[index].length > 1 && cells[index].includes('\\')) {
            cells[index] = decodeEscapes(cells[index]);
        }
    }
}

/** Makes the reader, which adds each entry to `pending`. */
export function createRowReader(layout: CsvLayout, tally: Tally, pending: PendingRows): RowReader {
    const { fromRow, headerRow, separator } = layout;
    let columns: Columns;
    let write: RowWriter;
    let wordAt: number;
    /** How many cells a whole row has. Without a header, the first entry sets it. */
    let width: number;
    /** The indexes of the cells that are imported or known to be ignored. */
    let known: Set<number>;
    /** A row of this many cells may be spared the full checks; 0 while none may. */
    let routineWidth = 0;
    let isHeaderNear = false;
    let entries = 0;
    let hasShortRows = false;

    function adopt(next: Columns): void {
        columns = next;
        write = createRowWriter(next, pending);
        wordAt = next.places.word;
        width = next.bounded ? next.names.length : 0;
        known = new Set(Object.values(next.places));
        routineWidth = 0;
        next.names.forEach((name, index) => name !== '' && ignore(index));
    }

    function ignore(index: number): void {
        if (!known.has(index)) {
            known.add(index);
            tally.ignoreColumn(index + 1, columns.names[index] ?? '');
        }
    }

    /** Files joined end to end repeat their header, or bring another, which takes over. */
    function takeHeader(cells: string[], text: string): boolean {
        const { names } = columns;
        if (cells[wordAt]?.trim() === names[wordAt] && cells.map((cell) => cell.trim()).join() === names.join()) {
            return true;
        }
        const isNew = mayHoldHeader(text) && isHeader(cells);
        if (isNew) {
            adopt(columnsNamed(cells));
        }
        return isNew;
    }

    const readWithCare: RowHandler = (raw, row, text, spansLines) => {
        if (row < fromRow || row === headerRow || takeHeader(raw, text) || isFiller(raw)) {
            return;
        }
        if (spansLines && raw.some((cell) => swallowsRows(cell, separator, columns))) {
            throw new ImportError({ reason: 'strayQuote', line: row });
        }
        width ||= raw.length;
        hasShortRows ||= raw.length < width;
        const cells = columns.padded ? raw.map((cell) => cell.trim()) : raw;
        const hasExtraCells = columns.bounded && !cells.slice(width).every(isBlank);
        const word = decodeEscapes((cells[wordAt] ?? '').trim());
        const fault = wordFault(word) ?? (hasExtraCells ? 'extraCells' : null);
        if (fault) {
            tally.skip(fault, row, word);
            return;
        }
        cells.forEach((cell, index) => isBlank(cell) || ignore(index));
        if (!columns.padded && row > headerRow && cells.length === width && cells.every((_, at) => known.has(at))) {
            routineWidth = width;
        }
        write(word, cells.map(decodeEscapes), row);
        entries++;
    };

    const read: RowHandler = (cells, row, text, spansLines) => {
        // Nearly every row is plainly an entry, and is spared the full checks.
        const word = cells.length === routineWidth && !spansLines ? cells[wordAt].trim() : '';
        const first = word.charCodeAt(0);
        const isRoutine = first > 0x2f && first < 0x7b && !(isHeaderNear && mayHoldHeader(text));
        const hasEscapes = text.includes('\\');
        if (!isRoutine || (hasEscapes && word.includes('\\'))) {
            readWithCare(cells, row, text, spansLines);
            return;
        }
        if (hasEscapes) {
            decodeCells(cells);
        }
        write(word, cells, row);
        entries++;
    };

    adopt(layout.columns);
    return {
        lookAhead(text) {
            isHeaderNear = mayHoldHeader(text);
            // The first row began in the text before.
            routineWidth = 0;
        },
        read,
        readLast(cells, row, text, spansLines) {
            if (cells.length < width && entries >= ROWS_TO_SHOW_A_CUT && !hasShortRows && !isFiller(cells)) {
                throw new ImportError({ reason: 'cutOff', line: row });
            }
            read(cells, row, text, spansLines);
        },
    };
}
