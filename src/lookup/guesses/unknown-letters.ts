import { unaccent } from '@/dictionary-file/keys';
import { asGuesses, MAX_GUESSES } from '@/lookup/guesses/offer';
import { isHeadword, MEANING, type MeaningRow } from '@/lookup/rows';
import type { Glossed } from '@/models/glossed';
import type { LookupSources } from '@/models/lookup';

// "f?llow" and "*tion": `?` stands for one letter, and `*` for any number of them.

/** A pattern may start with an unknown letter, so it is tried on this many of the most frequent words, in turn. */
const WORDS_TRIED = 30_000;

/** One word with a sign before one of its letters, perhaps in quotes. A final "?" is punctuation. */
const WITH_UNKNOWN_LETTERS = /^[^a-z?*]*([a-z]*(?:[?*]+[a-z]+)+\**)[^a-z]*$/;

const FITTING = `
    SELECT entry.word, ${MEANING} AS meaning FROM (
        SELECT word, rarity FROM (SELECT word, sw, rarity FROM dict_words WHERE rarity >= 0 ORDER BY rarity LIMIT ${WORDS_TRIED})
        WHERE sw GLOB ? LIMIT ${MAX_GUESSES * 2}
    ) fit CROSS JOIN stardict entry ON ${isHeadword('fit.word')} ORDER BY fit.rarity, fit.word`;

/** The common words that fit a pattern, most frequent first; or null when the input is no pattern. */
export async function fillUnknownLetters({ dictionary }: LookupSources, typed: string): Promise<Glossed[] | null> {
    const pattern = WITH_UNKNOWN_LETTERS.exec(unaccent(typed))?.[1];
    return pattern ? asGuesses(await dictionary.all<MeaningRow>(FITTING, [pattern])) : null;
}
