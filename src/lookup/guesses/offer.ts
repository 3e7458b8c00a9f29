import { isOffensive } from '@/lookup/offensive';
import { isHeadword, MEANING, type MeaningRow, toList } from '@/lookup/rows';
import type { Glossed } from '@/models/glossed';
import type { SqlDatabase } from '@/models/sql';

// Turns chosen headwords into guesses: each once, with its gloss, and none offensive.

export const MAX_GUESSES = 5;

const MEANINGS = `
    SELECT entry.word, ${MEANING} AS meaning
    FROM json_each(?) wanted CROSS JOIN stardict entry ON ${isHeadword('wanted.value')} ORDER BY wanted.key`;

/** Without repeats and without the missing. */
export function distinct(texts: (string | undefined)[]): string[] {
    return [...new Set(texts)].filter((text): text is string => Boolean(text));
}

/** The first rows as guesses. Of words that differ only in case, the first stands for all. */
export function asGuesses(rows: MeaningRow[]): Glossed[] {
    const names = rows.map(({ word }) => word.toLowerCase());
    const offered = rows.filter((row, place) => names.indexOf(names[place]) === place && !isOffensive(row));
    return toList(offered.slice(0, MAX_GUESSES));
}

/** These headwords as guesses, in the same order, in one statement. */
export async function offer(db: SqlDatabase, words: string[]): Promise<Glossed[]> {
    return words.length > 0 ? asGuesses(await db.all<MeaningRow>(MEANINGS, [JSON.stringify(words)])) : [];
}
