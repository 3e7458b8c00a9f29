import { findByChinese } from '@/lookup/chinese/find-by-chinese';
import type { LookupResult, LookupSources } from '@/models/lookup';

// Input with Chinese in it that is no headword.

/** Shorter than this, the Latin letters of a Chinese query are part of a Chinese word: T恤, 卡拉OK. */
const MIN_ENGLISH_LETTERS = 3;

/** The result for a normalised query and its strip key, or null where the steps for English should take over. */
export async function lookUpChinese(sources: LookupSources, query: string, key: string): Promise<LookupResult | null> {
    const rows = await findByChinese(sources.dictionary, query);
    if (rows.length > 0) {
        return { query, guesses: [], kind: 'chinese', rows: rows.map((row) => ({ ...row, match: null })), terms: [] };
    }
    return key.length < MIN_ENGLISH_LETTERS ? { query, guesses: [], kind: 'none' } : null;
}
