import { withoutFiller } from '@/lookup/filler';
import type { Match } from '@/lookup/matches';
import { findPhrasesIn } from '@/lookup/phrases/find-phrases-in';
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
    const tokens = hit.word.split(' ');
    const isRunningText = withoutFiller(tokens).length < tokens.length;
    const phrases = isRunningText ? await findPhrasesIn(sources, hit.word) : [];
    return { words: [...withoutFullStop(hit, sameKey), ...phrases.map(({ word }) => word)], isMisspelt: false };
}
