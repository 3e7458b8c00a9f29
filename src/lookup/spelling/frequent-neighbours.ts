import { RARE_RANK } from '@/dictionary-file/ranks';
import { isOneEditFrom, editsOf, swapsOf } from '@/lookup/spelling/edits';
import { type Candidate, rankCorrections } from '@/lookup/spelling/rank-corrections';
import type { SqlDatabase } from '@/models/sql';

// "Did you mean" on an exact hit: the data has misspellings such as "untill" as headwords.

/** "Much commoner" is at least this many times as frequent. */
const COMMONER_BY = 4;

/** Slips in these first letters are tried one by one. Later ones leave them alone, so one range holds them all. */
const HEAD_LETTERS = 4;
const MAX_KEY_LETTERS = 64;

const NEARBY = `
    SELECT word, sw, rarity FROM json_each(?) slip CROSS JOIN dict_words ON sw = slip.value WHERE rarity <= ?
    UNION ALL
    SELECT word, sw, rarity FROM dict_words WHERE sw >= ? AND sw < ? AND rarity <= ? AND abs(length(sw) - ?) <= 1`;

/** The much commoner words that are one slip from a rare headword, likeliest first. */
export async function findFrequentNeighbours(
    db: SqlDatabase,
    key: string,
    corpusRank: number | null,
): Promise<string[]> {
    if (key.length > MAX_KEY_LETTERS || !/^[a-z]{2,}$/.test(key)) {
        return [];
    }
    const [head, tail] = [key.slice(0, HEAD_LETTERS), key.slice(HEAD_LETTERS)];
    const slips = [...editsOf(head).map((slip) => slip + tail), ...swapsOf(key)];
    const rarity = Math.min((corpusRank ?? Infinity) / COMMONER_BY, RARE_RANK);
    const rows = await db.all<{ word: string; sw: string; rarity: number }>(NEARBY, [
        JSON.stringify(slips),
        rarity,
        ...(tail ? [head, `${head}{`] : [null, null]),
        rarity,
        key.length,
    ]);
    const candidates = rows.map((row): Candidate => [row.word, row.sw, row.rarity]);
    return rankCorrections(
        key,
        candidates.filter(([, other]) => isOneEditFrom(key, other)),
    );
}
