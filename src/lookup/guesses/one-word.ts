import { stripKey } from '@/dictionary-file/keys';
import { withoutClitic } from '@/lookup/deinflection';
import { withoutFiller } from '@/lookup/filler';
import { findHeadwords, writtenLike } from '@/lookup/guesses/headwords';
import { distinct, offer } from '@/lookup/guesses/offer';
import { bareText } from '@/lookup/guesses/paste';
import { findRealWord } from '@/lookup/guesses/real-words';
import { findMissCandidates, isCorrectable } from '@/lookup/spelling/miss-candidates';
import { rankCorrections } from '@/lookup/spelling/rank-corrections';
import { bestSplit, halvesOf } from '@/lookup/spelling/run-together';
import type { Glossed } from '@/models/glossed';
import type { LookupSources } from '@/models/lookup';
import type { SqlDatabase } from '@/models/sql';

// Guesses for a single word: the word without what was pasted along, its base form, or corrections.

/** A stray digit among letters is a typing mistake, not a break between words. */
const ONE_WORD = /^[a-z]+(?:['\d][a-z]+)?$/;

/** The headword that a lowercase word is, or else those that it may be a mistake for, in one statement. */
async function correctWord(db: SqlDatabase, word: string): Promise<string[]> {
    const plain = withoutClitic(word);
    const key = stripKey(plain);
    if (!isCorrectable(key)) {
        return [];
    }
    const { candidates, keyed, linkedBases } = await findMissCandidates(db, key, [
        stripKey(word),
        ...halvesOf(key).flat(),
    ]);
    const itself = writtenLike(word, keyed) ?? writtenLike(plain, keyed);
    if (itself) {
        return [itself];
    }
    const corrections = rankCorrections(key, candidates);
    const words = corrections.map((correction) => correction.word);
    const split = bestSplit(key, keyed);
    const splitLeads = split && split.cost < (corrections[0]?.cost ?? Infinity);
    return distinct([...linkedBases, ...(splitLeads ? withoutFiller(split.words) : []), ...words]);
}

/** A word that is known to be spelt right is not corrected: only it or a base of it is offered. */
async function citeWord(db: SqlDatabase, word: string, bases: string[]): Promise<string[]> {
    const texts = [word, withoutClitic(word), ...bases];
    const { rows } = await findHeadwords(db, texts);
    return distinct(texts.map((text) => writtenLike(text, rows))).slice(0, 1);
}

/** The guesses for one word in three statements, or null when the input is not one word. */
export async function guessOneWord(sources: LookupSources, typed: string): Promise<Glossed[] | null> {
    const word = bareText(typed);
    if (!ONE_WORD.test(word)) {
        return null;
    }
    const { dictionary } = sources;
    const bases = await findRealWord(sources, withoutClitic(word));
    return offer(dictionary, await (bases ? citeWord(dictionary, word, bases) : correctWord(dictionary, word)));
}
