import { columnsChosen, columnsNamed, isHeader, looksLikeEntry, type Columns } from '@/importing/csv/columns';
import { decodeHead, tableOf } from '@/importing/csv/head';
import { labelOf } from '@/importing/decoder';
import { ImportError } from '@/importing/import-error';
import type { CsvChoices, CsvColumns, CsvEncoding } from '@/models/import';

// Works out how to read a CSV, from its first rows and the user's choices.

export type CsvLayout = {
    encoding: CsvEncoding;
    /** The encoding's label for the decoder. */
    label: string;
    separator: string;
    columns: Columns;
    /** The rows above this one are titles. */
    fromRow: number;
    /** The row of the header that `columns` came from or overrule; 0 if there is none. */
    headerRow: number;
};

type Start = Pick<CsvLayout, 'columns' | 'fromRow' | 'headerRow'>;

function startByHeader(rows: string[][]): Start {
    const headerAt = rows.findIndex(isHeader);
    if (headerAt === -1) {
        throw new ImportError({ reason: 'noHeader' });
    }
    const columns = columnsNamed(rows[headerAt]);
    // A list that was sorted together with its header has entries above it.
    const firstEntryAt = rows.slice(0, headerAt).findIndex((cells) => looksLikeEntry(cells, columns.places));
    return { columns, fromRow: (firstEntryAt === -1 ? headerAt : firstEntryAt) + 1, headerRow: headerAt + 1 };
}

function startByChoice(rows: string[][], chosen: CsvColumns): Start {
    const { word, translation, fromRow } = chosen;
    const above = rows[fromRow - 2] ?? [];
    const first = rows[fromRow - 1] ?? [];
    if (isHeader(first)) {
        return { columns: columnsChosen(chosen, first, first), fromRow, headerRow: fromRow };
    }
    const aboveIsEntry = looksLikeEntry(above, { word: word - 1, translation: translation - 1 });
    return { columns: columnsChosen(chosen, aboveIsEntry ? [] : above, first), fromRow, headerRow: 0 };
}

/** The layout of the file that starts with `head`. Fails if it is in another encoding, or its columns are unknown. */
export function findCsvLayout(head: Uint8Array, { encoding, columns }: CsvChoices): CsvLayout {
    const text = decodeHead(head, encoding);
    if (text.trim() === '') {
        throw new ImportError({ reason: 'noEntries' });
    }
    const { separator, rows } = tableOf(text);
    const start = columns ? startByChoice(rows, columns) : startByHeader(rows);
    return { encoding, label: labelOf(encoding, head), separator, ...start };
}
