import { guess } from '@/lookup/guesses';
import { hasChinese, normalise, readInput, stripKey, tidy } from '@/lookup/keys';
import { findMatches, type Match } from '@/lookup/matches';
import { openEntry } from '@/lookup/open-entry';
import { findByKeyPrefix } from '@/lookup/prefixes';
import { findByChinese } from '@/lookup/reverse';
import { toList } from '@/lookup/rows';
import type { LookupResult } from '@/models/lookup';
import type { SqlDatabase } from '@/models/sql';

// The lookup order: an exact match, then an equal strip key, then a strip key that starts with the query's.

const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/** Shorter than this, the Latin letters of a Chinese query are part of a Chinese word: T恤, 卡拉OK. */
const MIN_MIXED_KEY_LETTERS = 3;

async function resolveMiss(db: SqlDatabase, query: string, key: string, sameKey: Match[]): Promise<LookupResult> {
    const chinese = hasChinese(query);
    const meanings = chinese ? await findByChinese(db, query) : [];
    if (meanings.length > 0) {
        return { query, guesses: [], kind: 'chinese', rows: meanings };
    }
    if (key.length < (chinese ? MIN_MIXED_KEY_LETTERS : 1)) {
        return { query, guesses: [], kind: 'none' };
    }
    const rows = toList(sameKey.length > 0 ? sameKey : await findByKeyPrefix(db, key));
    const guesses = chinese ? [] : await guess(db, query, sameKey.length > 0);
    return rows.length > 0 ? { query, guesses, kind: 'similar', rows } : { query, guesses, kind: 'none' };
}

/** `spelling` breaks a tie between exact hits, byte for byte or else by its case. */
async function resolve(db: SqlDatabase, spelling: string): Promise<LookupResult> {
    const query = normalise(spelling);
    const key = stripKey(query);
    const { exact, sameKey } = await findMatches(db, query, key);
    const hit =
        exact.find(({ word }) => word === spelling) ?? exact.find(({ word }) => tidy(word) === spelling) ?? exact[0];
    if (hit) {
        return openEntry(db, query, hit, [...sameKey, ...exact]);
    }
    // Only a supposed headword gets here uncut or with no letter.
    const searchable = LETTER_OR_DIGIT.test(query) && readInput(spelling) === tidy(spelling);
    return searchable ? resolveMiss(db, query, key, sameKey) : lookUp(db, spelling);
}

/** Looks up what the user typed, cut to 64 characters. An exact hit takes at most three statements, a miss five. */
export async function lookUp(db: SqlDatabase, input: string): Promise<LookupResult> {
    const typed = readInput(input);
    return LETTER_OR_DIGIT.test(typed) ? resolve(db, typed) : { query: normalise(typed), guesses: [], kind: 'invalid' };
}

/** Opens that very headword, however long and even with no letter in it. Without one, it takes the usual steps. */
export function openHeadword(db: SqlDatabase, word: string): Promise<LookupResult> {
    return resolve(db, word);
}
