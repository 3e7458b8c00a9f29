import { normalise, stripKey, unaccent } from '@/dictionary-file/keys';
import { withoutClitic } from '@/lookup/deinflection';
import { listOf } from '@/lookup/rows';
import { distinct, findCitationForms } from '@/lookup/spelling/citation-forms';
import { correct, type PhraseKey } from '@/lookup/spelling/corrections';
import { MAX_GUESSES } from '@/lookup/spelling/rank-corrections';
import type { Glossed } from '@/models/glossed';
import type { LookupSources } from '@/models/lookup';
import type { SqlDatabase } from '@/models/sql';

// "Did you mean" for a query that is no headword: base forms, the words of a pasted run, and corrections.

/** The letters of "21st" and "1920s" are no word. */
const NUMBER_ENDING = /(\b\d+)(?:st|nd|rd|th|'?s)\b/g;
/** From the first letter to the last: the query without the quotes, marks or numbers around it. */
const BARE = /[a-z](?:.*[a-z])?/;
/** A run of letters, with its inner hyphens and apostrophes. */
const WORD = /[a-z]+(?:['-][a-z]+)*/g;
/** A stray digit among letters is a slip of the finger, not a break between words. */
const SINGLE_RUN = /^[a-z]+(?:\d[a-z]+)?$/;
/** Words with nothing between them but spaces or hyphens. */
const PHRASE = /^[a-z']+(?:[ _-]+[a-z']+)+$/;
const MAX_WHOLE_READINGS = 2;

function partsOf(word: string): string[] {
    return withoutClitic(word).split('-');
}

/** The slip is in the phrase's one unknown word. With none or several, it may be anywhere. */
function splitAround(phrase: string, unknowns: string[]): PhraseKey {
    const suspect = unknowns.length === 1 ? unknowns[0] : phrase;
    const at = phrase.indexOf(suspect);
    return [stripKey(phrase.slice(0, at)), stripKey(suspect), stripKey(phrase.slice(at + suspect.length))];
}

/** Of too many words, keeps the first and the longest, which are the ones that a reader stumbles on. */
function hardest(words: string[], count: number): string[] {
    const longest = words.slice(1).sort((a, b) => b.length - a.length);
    const kept = [words[0], ...longest].slice(0, count);
    return words.filter((word) => kept.includes(word));
}

async function guessWords(db: SqlDatabase, query: string, respelt: boolean): Promise<string[]> {
    const bare = BARE.exec(unaccent(query).replace(NUMBER_ENDING, '$1'))?.[0];
    if (!bare) {
        return [];
    }
    const words = distinct(bare.match(WORD) ?? []);
    const readings = await findCitationForms(db, distinct([bare, ...words, ...words.flatMap(partsOf)]));
    const headwordOf = (text: string): string | undefined => readings.get(text)?.[0];
    const known = unaccent(headwordOf(bare) ?? '') === bare;
    const whole = (readings.get(bare) ?? []).slice(0, known ? 1 : MAX_WHOLE_READINGS);

    if (SINGLE_RUN.test(bare) && !known) {
        const [likeliest, ...others] = (await correct(db, stripKey(bare))).words;
        return distinct([likeliest, whole[0], ...others]).slice(0, MAX_GUESSES);
    }
    // The pieces of a known phrase, or of a word split by a pinyin keyboard ("a ban don"), would only distract.
    if (PHRASE.test(query) && (respelt || whole.length > 0)) {
        return whole;
    }
    const pieces = words.flatMap((word) => (headwordOf(word) ? word : partsOf(word)));
    const unknowns = respelt ? [] : pieces.filter((piece) => !headwordOf(piece));
    const [unknown] = unknowns;
    const mayBePhrase = PHRASE.test(bare) && !respelt && whole.length === 0;
    const corrected = await correct(db, stripKey(unknown ?? ''), mayBePhrase ? splitAround(bare, unknowns) : undefined);
    const leading = distinct([...whole, corrected.phrases[0]]);
    const rest = distinct(pieces.map((piece) => (piece === unknown ? corrected.words[0] : headwordOf(piece))));
    const worthwhile = rest.filter(
        (word, place) => !leading.includes(word) && (word.length > 1 || (place === 0 && /[ai]/i.test(word))),
    );
    return [...leading, ...hardest(worthwhile, MAX_GUESSES - leading.length)];
}

/** The guesses for input that is no headword. `respelt` says that a headword has its strip key. */
export async function guess({ dictionary }: LookupSources, typed: string, respelt: boolean): Promise<Glossed[]> {
    return listOf(dictionary, await guessWords(dictionary, normalise(typed), respelt));
}
