import { hasChinese } from '@/dictionary-file/keys';
import { withReader } from '@/importing/byte-stream';
import { isEnglishWord } from '@/importing/cells';
import { openContent } from '@/importing/content';
import { columnsNamed, isHeader, looksLikeEntry } from '@/importing/csv/columns';
import { decodeHead, HEAD_BYTES, tableOf } from '@/importing/csv/head';
import { decodeLoosely, labelOf } from '@/importing/decoder';
import { failureOf, ImportError } from '@/importing/import-error';
import type { PickedFile } from '@/models/files';
import type { CsvColumns, CsvEncoding, CsvPreview, PreviewOutcome } from '@/models/import';

// Shows the first rows of a list that has no header of ours, and suggests its columns for the user to confirm.

const PREVIEW_ROWS = 20;
const PREVIEW_COLUMNS = 30;

/** What Chinese lists call their column of meanings. Under `word`, it would pass for an entry. */
const MEANING_HEADING = /^\s*(中文|汉语)?(释义|词义|含义|意思|翻译|解释|中文|汉语)\s*$/;

/** The index of the column with the most different cells that pass the test; the first on a tie. */
function fullestColumn(rows: string[][], indexes: number[], passes: (cell: string) => boolean): number {
    const counts = indexes.map((index) => new Set(rows.map((cells) => cells[index]).filter(passes)).size);
    return indexes[counts.indexOf(Math.max(...counts))];
}

function likelyPlaces(rows: string[][]): { word: number; translation: number } {
    const header = rows.find(isHeader);
    if (header && rows.some((cells) => looksLikeEntry(cells, columnsNamed(header).places))) {
        return columnsNamed(header).places;
    }
    const indexes = rows[0].map((_, index) => index);
    // Labels such as "Unit 1" have digits, which words seldom do.
    const word = fullestColumn(rows, indexes, (cell) => isEnglishWord(cell) && !/\d/.test(cell));
    // The meaning mostly follows its word, so those columns come first.
    const others = [...indexes.slice(word + 1), ...indexes.slice(0, word)];
    return { word, translation: fullestColumn(rows, others, hasChinese) };
}

function likelyColumns(rows: string[][]): CsvColumns {
    const places = likelyPlaces(rows);
    const firstAt = rows.findIndex(
        (cells) => looksLikeEntry(cells, places) && !MEANING_HEADING.test(cells[places.translation]),
    );
    return { word: places.word + 1, translation: places.translation + 1, fromRow: Math.max(firstAt, 0) + 1 };
}

function decodes(head: Uint8Array, encoding: CsvEncoding): boolean {
    try {
        decodeHead(head, encoding);
        return true;
    } catch {
        return false;
    }
}

function previewOf(head: Uint8Array, encoding: CsvEncoding): CsvPreview {
    const text = decodeLoosely(labelOf(encoding, head), head.subarray(0, HEAD_BYTES));
    const first = tableOf(text).rows.slice(0, PREVIEW_ROWS);
    const width = Math.min(PREVIEW_COLUMNS, Math.max(2, ...first.map((cells) => cells.length)));
    // A file that opens with an unclosed quote has no whole row.
    const rows = (first.length > 0 ? first : [[text]]).map((cells) =>
        Array.from({ length: width }, (_, index) => cells[index] ?? ''),
    );
    return { rows, likely: likelyColumns(rows), decodes: decodes(head, encoding) };
}

/** Reads the start of a CSV, or of the one in a zip, in this encoding. Writes nothing, and never rejects. */
export async function previewCsv(file: PickedFile, encoding: CsvEncoding): Promise<PreviewOutcome> {
    try {
        const { format, head } = await withReader(file, (reader) => openContent(reader, file));
        if (format !== 'csv') {
            throw new ImportError({ reason: 'incompatible' });
        }
        return { kind: 'previewed', preview: previewOf(head, encoding) };
    } catch (error) {
        return { kind: 'failed', failure: failureOf(error) };
    }
}
