import { hasChinese, normalise } from '@/dictionary-file/keys';
import { isEnglishWord } from '@/importing/cells';
import { NUMBER_COLUMNS, TEXT_COLUMNS } from '@/models/entry';
import type { CsvColumns } from '@/models/import';

// Which of a CSV's cells holds which field, as its header or the user says.

const FIELDS = ['word', ...TEXT_COLUMNS, ...NUMBER_COLUMNS] as const;

/** An index past the end of any row. Hermes reads one several times quicker than it reads -1. */
const ABSENT = 2 ** 21;

type Field = (typeof FIELDS)[number];

export type Columns = {
    /** Each field's index among a row's cells, or ABSENT. */
    places: Record<Field, number>;
    /** The header's cells; none if the file has no header. */
    names: string[];
    /** Whether a filled cell past the header's last is a fault. Where the user chose, it is one more column to ignore. */
    bounded: boolean;
    /** Whether the file has spaces beside its separators, as in `word, translation`. */
    padded: boolean;
};

/** Whether these cells name `word` and `translation`. */
export function isHeader(cells: string[]): boolean {
    const names = cells.map(normalise);
    return names.includes('word') && names.includes('translation');
}

const isPadded = (cells: string[]): boolean => cells.some((cell) => cell !== cell.trim());

/** The columns that a header row names. */
export function columnsNamed(header: string[]): Columns {
    const names = header.map(normalise);
    return {
        places: Object.fromEntries(
            FIELDS.map((field) => [field, names.includes(field) ? names.indexOf(field) : ABSENT]),
        ) as Columns['places'],
        names: header.map((name) => name.trim()),
        bounded: true,
        padded: isPadded(header),
    };
}

/** The user's two columns, and any other fields that the file's own header, which may be empty, names. */
export function columnsChosen({ word, translation }: CsvColumns, header: string[], firstRow: string[]): Columns {
    const { places, names } = columnsNamed(header);
    const taken = [word - 1, translation - 1];
    for (const field of FIELDS.filter((name) => taken.includes(places[name]))) {
        places[field] = ABSENT;
    }
    return {
        places: { ...places, word: taken[0], translation: taken[1] },
        names,
        bounded: false,
        padded: isPadded(firstRow),
    };
}

/** Whether the row has an English word and a Chinese meaning at these indexes. */
export function looksLikeEntry(cells: string[], places: { word: number; translation: number }): boolean {
    return isEnglishWord(cells[places.word] ?? '') && hasChinese(cells[places.translation] ?? '');
}
