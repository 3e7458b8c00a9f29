// A row of a dictionary's `stardict` table, with ECDICT's column names.

export type Entry = {
    word: string;
    /** The strip key of `word`. */
    sw: string;
    phonetic: string | null;
    definition: string | null;
    translation: string | null;
    pos: string | null;
    collins: number | null;
    oxford: number | null;
    tag: string | null;
    bnc: number | null;
    frq: number | null;
    exchange: string | null;
};

/** The text columns besides `word` and `sw`. */
export const TEXT_COLUMNS = ['phonetic', 'definition', 'translation', 'pos', 'tag', 'exchange'] as const;

export const NUMBER_COLUMNS = ['collins', 'oxford', 'bnc', 'frq'] as const;
