import { NUMBER_COLUMNS, TEXT_COLUMNS, type Entry } from '@/models/entry';

// What a repeated word adds to its entry: new lines of meaning, and values for empty cells.

export const MERGED_COLUMNS = [...TEXT_COLUMNS, ...NUMBER_COLUMNS];

const MEANING_COLUMNS = ['translation', 'definition'] as const;

export type Fields = Omit<Entry, 'word' | 'sw'>;

/** A rank, star or mark of 0 means none. */
const isEmpty = (value: string | number | null): boolean => !(typeof value === 'string' ? value.trim() : value);

/** Makes the function that merges one repeat into `entry`, and tells whether that added anything. */
export function createMerger(entry: Fields): (repeat: Fields) => boolean {
    const linesOf = (text: string | null): string[] => (text ?? '').split('\n').map((line) => line.trim());
    const known = MEANING_COLUMNS.map((name) => new Set(['', ...linesOf(entry[name])]));

    return (repeat) => {
        let added = false;
        MEANING_COLUMNS.forEach((name, at) => {
            for (const line of linesOf(repeat[name])) {
                if (!known[at].has(line)) {
                    entry[name] = known[at].size > 1 ? `${entry[name]}\n${line}` : line;
                    known[at].add(line);
                    added = true;
                }
            }
        });
        for (const name of MERGED_COLUMNS) {
            if (!isEmpty(repeat[name]) && isEmpty(entry[name])) {
                Object.assign(entry, { [name]: repeat[name] });
                added = true;
            }
        }
        return added;
    };
}
