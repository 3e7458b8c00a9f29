import { hasChinese } from '@/dictionary-file/keys';
import { isEnglishWord } from '@/importing/cells';
import { isHeader } from '@/importing/csv/columns';
import { createCsvParser } from '@/importing/csv/parser';
import { createDecoder, encodingFailure, labelOf } from '@/importing/decoder';
import { ImportError } from '@/importing/import-error';
import type { CsvEncoding } from '@/models/import';

// Reads the start of a CSV as a table. The preview and the import both do it here, so they agree on the separator.

/** The header must be within this much of the file. */
export const HEAD_BYTES = 32 * 1024;

const SEPARATORS = [',', ';', '\t'];

export type Table = { separator: string; rows: string[][] };

/** The start of the file as text. Fails if it is not in this encoding. */
export function decodeHead(head: Uint8Array, encoding: CsvEncoding): string {
    const failure = encodingFailure(encoding);
    const text = createDecoder(labelOf(encoding, head), failure).push(head.subarray(0, HEAD_BYTES));
    // UTF-16 of plain letters is valid in the other encodings, with a zero beside each.
    if (text.slice(0, 8).includes('\0')) {
        throw new ImportError(failure);
    }
    return text;
}

function tableWith(separator: string, text: string): Table {
    const rows: string[][] = [];
    const parser = createCsvParser(separator, (cells) => rows.push(cells));
    try {
        parser.push(text);
        parser.end();
    } catch {
        // The separator is wrong or the text stops inside a row. The import itself reports real faults.
    }
    return { separator, rows };
}

const holdsEntry = (cells: string[]): boolean => cells.some(hasChinese) && cells.some(isEnglishWord);

/** The text's rows, with the separator that gives a header or, failing that, the most entries. */
export function tableOf(text: string): Table {
    const tables: Table[] = [];
    for (const separator of SEPARATORS) {
        const table = tableWith(separator, text);
        if (table.rows.some(isHeader)) {
            return table;
        }
        tables.push(table);
    }
    const ranked = tables.map((table) => ({
        table,
        entries: table.rows.filter(holdsEntry).length,
        splitRows: table.rows.filter((cells) => cells.length > 1).length,
        // Meanings are full of commas and semicolons but seldom hold a tab, so a tab wins a tie.
        isTab: Number(table.separator === '\t'),
    }));
    return ranked.sort((a, b) => b.entries - a.entries || b.splitRows - a.splitRows || b.isTab - a.isTab)[0].table;
}
