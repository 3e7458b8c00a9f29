import type { Columns } from '@/importing/csv/columns';

// Nearly every row is plainly an entry. This spares those the full checks, which are slow on Hermes.

/** Gives the row's word, or null if the row needs the full checks. */
export type QuickCheck = (cells: string[]) => string | null;

const FIRST_DIGIT = '0'.charCodeAt(0);
const LAST_LETTER = 'z'.charCodeAt(0);

/** Makes the check for rows of `fewest` to `most` cells, of which only those at the `known` indexes may be filled. */
export function createQuickCheck(columns: Columns, known: Set<number>, fewest: number, most: number): QuickCheck {
    const { word: wordAt, translation: translationAt } = columns.places;
    const heading = columns.names[wordAt];
    const unknown = Array.from({ length: most }, (_, index) => index).filter((index) => !known.has(index));
    const hasUnknown = unknown.length > 0;

    return (cells) => {
        const count = cells.length;
        if (count < fewest || count > most || !cells[wordAt] || !cells[translationAt]) {
            return null;
        }
        const word = cells[wordAt].trim();
        const first = word.charCodeAt(0);
        const isPlain = first >= FIRST_DIGIT && first <= LAST_LETTER && word !== heading;
        return isPlain && !(hasUnknown && hasAny(cells, unknown)) ? word : null;
    };
}

function hasAny(cells: string[], indexes: number[]): boolean {
    return indexes.some((index) => cells[index]);
}
