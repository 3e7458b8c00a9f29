import { looksLikeEntry, type Columns } from '@/importing/csv/columns';

// A quote that was typed as a ditto or an inch mark opens a cell, and the next one closes it. That is
// well-formed CSV, so only what the cell holds can show that it has swallowed rows.

/** A tab between two cells, rather than an indent or the gap after "n." or "1.". */
const TAB_AS_SEPARATOR = /[^\s.]\t/;

/** Whether a quoted cell of several lines is really rows of the file. */
export function swallowsRows(cell: string, separator: string, { places }: Columns): boolean {
    const laterLines = cell.split('\n').slice(1);
    if (separator === '\t') {
        return laterLines.length > 0 && TAB_AS_SEPARATOR.test(cell);
    }
    // Commas are at home in a meaning, so here each of several lines must read as an entry, with no space to spare.
    const isRow = (line: string): boolean =>
        looksLikeEntry(line.split(separator), places) && !line.split(separator)[places.translation].startsWith(' ');
    return laterLines.length > 1 && laterLines.every(isRow);
}
