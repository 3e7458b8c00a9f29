import { decodeEscapes, isBlank, wordFault } from '@/importing/cells';
import { columnsNamed, isHeader, type Columns } from '@/importing/csv/columns';
import { createRowWriter, type PendingRows, type RowWriter } from '@/importing/csv/insert';
import type { CsvLayout } from '@/importing/csv/layout';
import type { RowHandler } from '@/importing/csv/parser';
import { createQuickCheck, type QuickCheck } from '@/importing/csv/quick-check';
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

const trimmed = (cell: string): string => cell.trim();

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
    /** The indexes of the cells that are imported, or known to be ignored. */
    let known: Set<number>;
    /** How many cells a whole row has. Without a header, the first entry sets it. */
    let width: number;
    /** Null until an entry has passed the full checks. */
    let quickCheck: QuickCheck | null;
    let isHeaderNear = false;
    let entries = 0;
    let hasShortRows = false;

    function ignore(index: number): void {
        if (!known.has(index)) {
            known.add(index);
            tally.ignoreColumn(index + 1, columns.names[index] ?? '');
        }
    }

    function adopt(next: Columns): void {
        columns = next;
        write = createRowWriter(next, pending);
        known = new Set(Object.values(next.places));
        width = next.bounded ? next.names.length : 0;
        quickCheck = null;
        // A column with no name is listed only once something is found in it.
        next.names.forEach((name, index) => name !== '' && ignore(index));
    }

    /** Files joined end to end repeat their header, or bring another, which takes over. */
    function takeHeader(cells: string[], text: string): boolean {
        const { names, places } = columns;
        if (cells[places.word]?.trim() === names[places.word] && cells.map(trimmed).join() === names.join()) {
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
        const cells = columns.padded ? raw.map(trimmed) : raw;
        const word = decodeEscapes((cells[columns.places.word] ?? '').trim());
        const fault = wordFault(word) ?? (columns.bounded && !cells.slice(width).every(isBlank) ? 'extraCells' : null);
        if (fault) {
            tally.skip(fault, row, word);
            return;
        }
        cells.forEach((cell, index) => isBlank(cell) || ignore(index));
        decodeCells(cells);
        write(word, cells, row);
        entries++;
        if (row > headerRow) {
            quickCheck ??= createQuickCheck(columns, known, hasShortRows ? 1 : width, width);
        }
    };

    const read: RowHandler = (raw, row, text, spansLines) => {
        const word = quickCheck && !spansLines ? quickCheck(raw) : null;
        const hasEscapes = text.includes('\\');
        if (word === null || (hasEscapes && word.includes('\\')) || (isHeaderNear && mayHoldHeader(text))) {
            readWithCare(raw, row, text, spansLines);
            return;
        }
        const cells = columns.padded ? raw.map(trimmed) : raw;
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
            // The first row began in the text before, so it gets the full checks.
            quickCheck = null;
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
