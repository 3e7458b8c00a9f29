import { withoutClitic } from '@/lookup/deinflection';
import { isFiller, withoutFiller } from '@/lookup/filler';
import { findHeadwords, type Headwords } from '@/lookup/guesses/headwords';
import { correctKnownWords, correctUnknownWord, type TextCorrections } from '@/lookup/guesses/misspelt-text';
import { distinct, MAX_GUESSES, offer } from '@/lookup/guesses/offer';
import { bareText, isUnbroken } from '@/lookup/guesses/paste';
import { findRealWord } from '@/lookup/guesses/real-words';
import { findPhrasesIn } from '@/lookup/phrases/find-phrases-in';
import type { Glossed } from '@/models/glossed';
import type { LookupSources } from '@/models/lookup';

// Guesses for running text: the phrases in it, the phrase that it misspells, and then its harder words.

/** A run of letters, with its inner hyphens and apostrophes. */
const WORD = /[a-z]+(?:['-][a-z]+)*/g;

const partsOf = (word: string): string[] => withoutClitic(word).split('-');

/** A phrase that is there beats a corrected one, so a text of known words is corrected only when it has none. */
async function correctText(
    sources: LookupSources,
    text: string,
    unknown: string[],
    hasPhrase: boolean,
): Promise<TextCorrections> {
    if (unknown.length === 0) {
        return hasPhrase ? {} : correctKnownWords(sources.dictionary, text);
    }
    const isSpeltRight = text.includes(' ') && (await findRealWord(sources, unknown[0]));
    return isSpeltRight ? {} : correctUnknownWord(sources.dictionary, text, unknown);
}

/** The phrases that the text has only once its misspelt word is corrected: "looked forwrd to". */
async function phrasesAfter(
    sources: LookupSources,
    text: string,
    misspelt: string,
    { phrase, word }: TextCorrections,
): Promise<string[]> {
    if (phrase || !word || !text.includes(' ')) {
        return [];
    }
    const found = await findPhrasesIn(
        sources,
        text.replace(WORD, (one) => (one === misspelt ? word : one)),
    );
    return found.map((row) => row.word).filter((one) => one.split(' ').includes(word));
}

/** Of too many words, keeps the first and the longest, which are the ones that a reader stumbles on. */
function hardest(words: string[], count: number): string[] {
    const longest = words.slice(1).sort((a, b) => b.length - a.length);
    const kept = [words[0], ...longest].slice(0, count);
    return words.filter((word) => kept.includes(word));
}

/** The pieces worth a row of their own beside the phrases: no filler, and no word of a phrase. */
function notablePieces(pieces: string[], phrases: string[], { basesOf }: Headwords): string[] {
    const covered = new Set(phrases.join(' ').toLowerCase().split(/[ -]/));
    const rest = pieces.filter((piece) => ![piece, ...basesOf(piece)].some((word) => covered.has(word)));
    const words = phrases.length > 0 ? rest.filter((piece) => !isFiller(piece)) : withoutFiller(rest);
    return words.filter((word) => word.length > 1);
}

/**
 * `hasSameKey` says that a headword has the input's strip key, so that nothing is misspelt. Input without a
 * space counts as one word, and takes three statements at most.
 */
export async function guessSeveralWords(
    sources: LookupSources,
    typed: string,
    hasSameKey: boolean,
): Promise<Glossed[]> {
    const { dictionary } = sources;
    const text = bareText(typed);
    if (!text) {
        return [];
    }
    const words = distinct(text.match(WORD) ?? []);
    const found = text.includes(' ') ? (await findPhrasesIn(sources, typed)).map(({ word }) => word) : [];
    const headwords = await findHeadwords(dictionary, distinct([text, ...words, ...words.flatMap(partsOf)]));
    const whole = headwords.headwordOf(text);
    // The pieces of a known phrase, or of a word split by a pinyin keyboard ("a ban don"), would only distract.
    if (whole || (hasSameKey && isUnbroken(text))) {
        return offer(dictionary, distinct(hasSameKey ? [whole, ...found] : [...found, whole]));
    }

    const pieces = distinct(words.flatMap((word) => (headwords.headwordOf(word) ? word : partsOf(word))));
    const unknown = pieces.filter((piece) => !headwords.headwordOf(piece));
    const corrected = hasSameKey ? {} : await correctText(sources, text, unknown, found.length > 0);
    // The phrases that were found had to pass over the misspelt word, so those with its correction come first.
    const phrases = distinct([
        corrected.phrase,
        ...(await phrasesAfter(sources, text, unknown[0], corrected)),
        ...found,
    ]);
    const rest = notablePieces(corrected.phrase ? [] : pieces, phrases, headwords)
        .map((piece) => (piece === unknown[0] ? corrected.word : headwords.headwordOf(piece)))
        .filter((word) => !phrases.some((phrase) => phrase.split(' ').includes(word ?? '')));
    return offer(dictionary, [...phrases, ...hardest(distinct(rest), Math.max(MAX_GUESSES - phrases.length, 0))]);
}
