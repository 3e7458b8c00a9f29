import { hasChinese, normalise, stripKey, tidy } from '@/dictionary-file/keys';
import { lookUpChinese } from '@/lookup/chinese/look-up-chinese';
import { openEntry } from '@/lookup/entry/open-entry';
import { guess } from '@/lookup/guesses';
import { readInput } from '@/lookup/input';
import { findMatches, type Match } from '@/lookup/matches';
import { findByKeyPrefix } from '@/lookup/prefixes';
import { toList } from '@/lookup/rows';
import type { Glossed } from '@/models/glossed';
import type { LookupResult, LookupSources } from '@/models/lookup';

// The lookup order: an exact match, then an equal strip key, then a strip key that starts with the query's.

const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/** `typed` keeps the input's case, and `sameKey` has the headwords with its strip key. */
async function resolveMiss(sources: LookupSources, typed: string, sameKey: Match[]): Promise<LookupResult> {
    const query = normalise(typed);
    const key = stripKey(query);
    const chinese = hasChinese(query) ? await lookUpChinese(sources, query, key) : null;
    if (chinese || !key) {
        return chinese ?? { query, guesses: [], kind: 'none' };
    }
    const rows = toList(sameKey.length > 0 ? sameKey : await findByKeyPrefix(sources.dictionary, key));
    const guesses = hasChinese(query) ? [] : await guess(sources, typed, sameKey.length > 0);
    return rows.length > 0 ? { query, guesses, kind: 'similar', rows } : { query, guesses, kind: 'none' };
}

/** `spelling` breaks a tie between exact hits, byte for byte or else by its case. */
async function resolve(sources: LookupSources, spelling: string): Promise<LookupResult> {
    const query = normalise(spelling);
    const key = stripKey(query);
    const { exact, sameKey } = await findMatches(sources.dictionary, query, key);
    const hit =
        exact.find(({ word }) => word === spelling) ?? exact.find(({ word }) => tidy(word) === spelling) ?? exact[0];
    if (hit) {
        return openEntry(sources, spelling, hit, [...sameKey, ...exact]);
    }
    // Only a supposed headword gets here uncut or with no letter.
    const searchable = LETTER_OR_DIGIT.test(query) && readInput(spelling) === tidy(spelling);
    return searchable ? resolveMiss(sources, spelling, sameKey) : lookUp(sources, spelling);
}

/** Looks up what the user typed, cut to 64 characters. An exact hit takes at most three statements, a miss five. */
export async function lookUp(sources: LookupSources, input: string): Promise<LookupResult> {
    const typed = readInput(input);
    return LETTER_OR_DIGIT.test(typed)
        ? resolve(sources, typed)
        : { query: normalise(typed), guesses: [], kind: 'invalid' };
}

/** Opens that very headword, however long and even with no letter in it. Without one, it takes the usual steps. */
export function openHeadword(sources: LookupSources, word: string): Promise<LookupResult> {
    return resolve(sources, word);
}

/** The headwords that step 1 alone finds, for listing what another dictionary has. */
export async function findExact({ dictionary }: LookupSources, input: string): Promise<Glossed[]> {
    const query = normalise(readInput(input));
    return LETTER_OR_DIGIT.test(query) ? toList((await findMatches(dictionary, query, '')).exact) : [];
}
