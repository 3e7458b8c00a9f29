import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import { ImportError } from '@/importing/import-error';

// A streaming CSV parser. It works a line at a time with `split` and `indexOf`, which run as native
// code on Hermes, where a loop over characters or a regular expression is several times slower.

export const MAX_ROW_BYTES = 1024 * 1024;

/** A UTF-16 unit is at most three bytes of UTF-8, so a shorter row needs no measuring. */
const ALWAYS_FITS_CHARS = MAX_ROW_BYTES / 3;

export type CsvParser = {
    /** Takes the next stretch of text, cut anywhere. */
    push(text: string): void;
    /** Takes the end of the file. */
    end(): void;
    /** The number of the unfinished row. */
    row(): number;
};

/** Rows are numbered as in a spreadsheet, where one whose cell `spansLines` counts once. `text` is as it was written. */
export type RowHandler = (cells: string[], row: number, text: string, spansLines: boolean) => void;

/** The lines, and a text in which they lie `endLength` apart. That is a copy only if the line ends are CR or mixed. */
function splitLines(written: string): { text: string; lines: string[]; endLength: number } {
    if (!written.includes('\r')) {
        return { text: written, lines: written.split('\n'), endLength: 1 };
    }
    const lines = written.split('\r\n');
    if (lines.length === written.split('\r').length && lines.length === written.split('\n').length) {
        return { text: written, lines, endLength: 2 };
    }
    return splitLines(lines.join('\n').replaceAll('\r', '\n'));
}

/** The cells of a line whose quotes each enclose one whole cell, as most do; null for any other line. */
function simplyQuotedCells(line: string, separator: string): string[] | null {
    // Each quoted cell shrinks to one quote while the line is split, and is then put back.
    const parts = line.split('"');
    let outside = parts[0];
    for (let index = 2; index < parts.length; index += 2) {
        outside += '"' + parts[index];
    }
    const cells = outside.split(separator);
    for (let index = 1, at = -1; index < parts.length; index += 2) {
        at = cells.indexOf('"', at + 1);
        if (at === -1) {
            return null;
        }
        cells[at] = parts[index];
    }
    return cells;
}

/** Makes a parser that gives each row, blank ones too. A last row with no line end goes to `onLastRow`. */
export function createCsvParser(separator: string, onRow: RowHandler, onLastRow = onRow): CsvParser {
    let partialLine = '';
    let endedOnCr = false;
    let row = 1;
    // Of a row whose quoted cell runs on past a line's end: its cells, that cell and its lines so far.
    let cells: string[] = [];
    let openCell: string | null = null;
    let rowText = '';

    function checkSize(text: string): void {
        if (text.length > ALWAYS_FITS_CHARS && utf8fromStringLoose(text).length > MAX_ROW_BYTES) {
            throw new ImportError({ reason: 'rowTooLong', line: row });
        }
    }

    function cellEnd(line: string, from: number): number {
        const next = line.indexOf(separator, from);
        return next === -1 ? line.length : next;
    }

    /** Reads a quoted cell from `from`, and gives the index where it ends, or -1 if it runs on. */
    function takeQuoted(line: string, from: number): number {
        let close = line.indexOf('"', from);
        let doubled = false;
        while (close !== -1 && line[close + 1] === '"') {
            doubled = true;
            close = line.indexOf('"', close + 2);
        }
        const inner = close === -1 ? line.slice(from) : line.slice(from, close);
        const text = (openCell ?? '') + (doubled ? inner.split('""').join('"') : inner);
        if (close === -1) {
            openCell = text + '\n';
            return -1;
        }
        const end = line[close + 1] === separator ? close + 1 : cellEnd(line, close);
        if (end === close + 1 || line.slice(close + 1, end).trim() === '') {
            cells.push(text);
        } else if (openCell === null) {
            // Text goes on after the quote, as in `"OK" 的缩写`: the quotes are part of it.
            cells.push(line.slice(from - 1, end));
        } else {
            // This quote opens a later row's cell. Reading on would swallow the rows between.
            throw new ImportError({ reason: 'unclosedQuote', line: row });
        }
        openCell = null;
        return end;
    }

    /** Adds a line's cells to the row, and tells whether the row is complete. */
    function takeCells(line: string): boolean {
        const length = line.length;
        let start = openCell === null ? 0 : takeQuoted(line, 0) + 1;
        while (openCell === null && start <= length) {
            const quote = line.indexOf('"', start);
            if (quote === -1) {
                cells = cells.concat(line.slice(start).split(separator));
                break;
            }
            if (quote > start) {
                const plain = line.slice(start, quote).split(separator);
                const before = plain.pop() as string;
                if (start === 0) {
                    cells = plain;
                } else {
                    // Joining the arrays would copy the whole row again at each quote.
                    plain.forEach((cell) => cells.push(cell));
                }
                if (before !== '' && before.trim() !== '') {
                    // A quote inside a cell, as in `5" disk`, is plain text.
                    const end = cellEnd(line, quote);
                    cells.push(before + line.slice(quote, end));
                    start = end + 1;
                    continue;
                }
            }
            start = takeQuoted(line, quote + 1) + 1;
        }
        return openCell === null;
    }

    function takeLine(line: string, handle: RowHandler): void {
        const simple =
            openCell === null && line.length <= ALWAYS_FITS_CHARS ? simplyQuotedCells(line, separator) : null;
        if (simple) {
            handle(simple, row++, line, false);
        } else if (takeCells(line)) {
            const text = rowText + line;
            checkSize(text);
            handle(cells, row++, text, rowText !== '');
            cells = [];
            rowText = '';
        } else {
            rowText += line + '\n';
        }
    }

    function takeLines(written: string): void {
        const { text, lines, endLength } = splitLines(written);
        partialLine = lines.pop() as string;
        // One search for the next quote serves all the lines before it.
        let nextQuote = -1;
        for (let index = 0, start = 0, count = lines.length; index < count; index++) {
            const line = lines[index];
            const end = start + line.length;
            if (nextQuote < start) {
                const found = text.indexOf('"', start);
                nextQuote = found === -1 ? text.length : found;
            }
            if (nextQuote > end && openCell === null && end - start <= ALWAYS_FITS_CHARS) {
                onRow(line.split(separator), row++, line, false);
            } else {
                takeLine(line, onRow);
            }
            start = end + endLength;
        }
    }

    return {
        push(text) {
            if (text === '') {
                return;
            }
            const fresh = endedOnCr && text[0] === '\n' ? text.slice(1) : text;
            endedOnCr = text[text.length - 1] === '\r';
            takeLines(partialLine + fresh);
            checkSize(rowText + partialLine);
        },
        end() {
            if (partialLine !== '') {
                takeLine(partialLine, onLastRow);
            }
            if (openCell !== null) {
                throw new ImportError({ reason: 'unclosedQuote', line: row });
            }
        },
        row: () => row,
    };
}
