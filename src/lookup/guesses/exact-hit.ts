import type { Match } from '@/lookup/matches';
import { findPhrasesIn } from '@/lookup/phrases/find-phrases-in';
import { classOf, type WordClass } from '@/lookup/phrases/word-classes';
import { correctHeadword, isDoubtful } from '@/lookup/spelling/doubtful-headwords';
import { findHitCandidates } from '@/lookup/spelling/hit-candidates';
import type { LookupSources } from '@/models/lookup';

// "Did you mean" above an entry, for input that is a headword only by chance.

/** `isMisspelt` says that the words are corrections, so that the entry itself is in doubt. */
export type HitGuesses = { words: string[]; isMisspelt: boolean };

/** "past." at the end of a sentence is the word, although the data has "Past." as an abbreviation. */
function withoutFullStop(hit: Match, sameKey: string[]): string[] {
    const bare = /^([a-z]+)[.!?,]$/i.exec(hit.word)?.[1].toLowerCase();
    return hit.marked ? [] : sameKey.filter((word) => word === bare);
}

const PERSONAL: WordClass[] = ['pronoun', 'possessive', 'reflexive', 'subject'];

/** "pick it up" may be a use of another phrase, whereas "pick sb up" and "angle of advance" are meant as they stand. */
function readsAsRunningText(phrase: string): boolean {
    return phrase.split(' ').some((word) => PERSONAL.includes(classOf(word)) && !/^(?:one|sb|some)/.test(word));
}

/** The headwords to offer, in one statement at most. `sameKey` are the headwords with the hit's strip key. */
export async function guessOnHit(
    sources: LookupSources,
    typed: string,
    hit: Match,
    sameKey: string[],
): Promise<HitGuesses> {
    if (isDoubtful(hit, typed)) {
        const words = correctHeadword(hit, await findHitCandidates(sources.dictionary, hit.sw, sameKey));
        return { words, isMisspelt: words.length > 0 };
    }
    const phrases = readsAsRunningText(hit.word) ? await findPhrasesIn(sources, hit.word) : [];
    return { words: [...withoutFullStop(hit, sameKey), ...phrases.map(({ word }) => word)], isMisspelt: false };
}
