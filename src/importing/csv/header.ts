import { normalise } from '@/dictionary-file/keys';
import { createCsvParser } from '@/importing/csv/parser';
import { ImportError } from '@/importing/import-error';
import { createUtf8Decoder } from '@/importing/utf8';

// Finds a CSV's header row, and with it the separator.

/** The header must start within this much of the file. */
export const HEADER_SEARCH_BYTES = 32 * 1024;

const SEPARATORS = [',', ';', '\t'];

export type CsvHeader = {
    separator: string;
    line: number;
    /** The column names in lowercase, up to the last named one. */
    names: string[];
    /** Whether the file has spaces beside its separators, as in `word, translation`. */
    padded: boolean;
};

/** The header that these cells make, if they name `word` and `translation`. */
export function headerNames(cells: string[]): string[] | null {
    const names = cells.map(normalise);
    while (names[names.length - 1] === '') {
        names.pop();
    }
    return names.includes('word') && names.includes('translation') ? names : null;
}

function findWith(separator: string, text: string): CsvHeader | null {
    let header: CsvHeader | null = null;
    const parser = createCsvParser(separator, (cells, line) => {
        const names = header ? null : headerNames(cells);
        if (names) {
            header = { separator, line, names, padded: cells.some((cell) => cell !== cell.trim()) };
        }
    });
    try {
        parser.push(text);
        parser.end();
    } catch {
        // The separator is wrong or the text stops inside a row. The import itself reports real faults.
    }
    return header;
}

/** Finds the header in the file's first bytes, passing over any title rows. */
export function findCsvHeader(head: Uint8Array): CsvHeader {
    const text = createUtf8Decoder({ reason: 'notUtf8' }).push(head.subarray(0, HEADER_SEARCH_BYTES));
    // UTF-16 of plain letters is valid UTF-8, with a zero beside each.
    if (text.slice(0, 8).includes('\0')) {
        throw new ImportError({ reason: 'notUtf8' });
    }
    for (const separator of SEPARATORS) {
        const header = findWith(separator, text);
        if (header) {
            return header;
        }
    }
    throw new ImportError({ reason: text.trim() === '' ? 'noEntries' : 'noHeader' });
}
