import type { IgnoredColumn, SkippedRows, SkipReason } from '@/models/import';

// Counts what an import leaves out, for its summary. What it keeps stays small, whatever the file holds.

/** How many words a summary names for each reason. */
export const NAMED_WORDS = 3;

const NAMED_COLUMNS = 20;
const NAME_CHARS = 40;

export type Tally = {
    /** Rows may be told in any order. `count` is for a row that stands for later ones too. */
    skip(reason: SkipReason, row: number, word: string, count?: number): void;
    ignoreColumn(number: number, name: string): void;
    skipped(): SkippedRows[];
    ignoredColumns(): IgnoredColumn[];
};

type Skips = { count: number; earliest: { row: number; word: string }[] };

/** The text on one line, and cut short if it is long. */
export function shortened(text: string): string {
    const characters = [
        ...text
            .slice(0, NAME_CHARS * 4)
            .replace(/\s+/g, ' ')
            .trim(),
    ];
    return characters.slice(0, NAME_CHARS).join('') + (characters.length > NAME_CHARS ? '…' : '');
}

/** Makes the tally for one import. */
export function createTally(): Tally {
    const skips = new Map<SkipReason, Skips>();
    const ignored: IgnoredColumn[] = [];

    return {
        skip(reason, row, word, count = 1) {
            const before = skips.get(reason) ?? { count: 0, earliest: [] };
            const earliest =
                row > (before.earliest[NAMED_WORDS - 1]?.row ?? Infinity)
                    ? before.earliest
                    : [...before.earliest, { row, word: shortened(word) }].sort((a, b) => a.row - b.row);
            skips.set(reason, { count: before.count + count, earliest: earliest.slice(0, NAMED_WORDS) });
        },
        ignoreColumn(number, written) {
            const name = shortened(written);
            const isListed = ignored.some(
                (column) => column.name === name && (name !== '' || column.number === number),
            );
            // The file's own `sw` is replaced by ours, so nothing is lost with it.
            if (!isListed && name.toLowerCase() !== 'sw' && ignored.length < NAMED_COLUMNS) {
                ignored.push({ number, name });
            }
        },
        skipped: () =>
            [...skips]
                .map(([reason, { count, earliest }]) => ({
                    reason,
                    count,
                    first: earliest[0].row,
                    words: reason === 'emptyWord' ? [] : [...new Set(earliest.map(({ word }) => word))],
                }))
                .sort((a, b) => a.first - b.first),
        ignoredColumns: () => [...ignored].sort((a, b) => a.number - b.number),
    };
}
