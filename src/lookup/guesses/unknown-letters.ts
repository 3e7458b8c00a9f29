import { unaccent } from '@/dictionary-file/keys';
import { asGuesses, MAX_GUESSES } from '@/lookup/guesses/offer';
import { isHeadword, MEANING, type MeaningRow } from '@/lookup/rows';
import type { Glossed } from '@/models/glossed';
import type { LookupSources } from '@/models/lookup';

// "f?llow" and "*tion": `?` stands for one letter, and `*` for any number of them.

/** A pattern that starts with an unknown letter is tried on about this many of the most frequent words. */
const WORDS_TRIED = 25_000;

/** One word with a sign before one of its letters, perhaps in quotes. A final "?" is punctuation. */
const WITH_UNKNOWN_LETTERS = /^[^a-z?*]*(([a-z]*)(?:[?*]+[a-z]+)+\**)[^a-z]*$/;

/** Takes twice as many as are shown, since some may be offensive. */
const fitting = (condition: string): string => `
    SELECT entry.word, ${MEANING} AS meaning FROM (
        SELECT word, rarity FROM dict_words WHERE ${condition} AND +sw GLOB ? ORDER BY rarity, sw LIMIT ${MAX_GUESSES * 2}
    ) fit CROSS JOIN stardict entry ON ${isHeadword('fit.word')} ORDER BY fit.rarity, fit.word`;

const WITH_OPENING = fitting('sw BETWEEN ? AND ?');

const AMONG_FREQUENT = fitting(`rarity BETWEEN 0 AND coalesce(
    (SELECT rarity FROM dict_words WHERE rarity >= 0 ORDER BY rarity LIMIT 1 OFFSET ${WORDS_TRIED}), 9e999)`);

/** The common words that fit a pattern, most frequent first; or null when the input is no pattern. */
export async function fillUnknownLetters({ dictionary }: LookupSources, typed: string): Promise<Glossed[] | null> {
    const [, pattern, opening] = WITH_UNKNOWN_LETTERS.exec(unaccent(typed)) ?? [];
    if (!pattern) {
        return null;
    }
    const rows = opening
        ? await dictionary.all<MeaningRow>(WITH_OPENING, [opening, `${opening}{`, pattern])
        : await dictionary.all<MeaningRow>(AMONG_FREQUENT, [pattern]);
    return asGuesses(rows);
}
