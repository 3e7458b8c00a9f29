import type { CandidateRow } from '@/lookup/spelling/candidate-rows';
import { rarityCost } from '@/lookup/spelling/rank-corrections';
import { UNFITTED_COSTS } from '@/lookup/spelling/weights';

// Two words with the space between them left out, where they make no phrase of the dictionary: "mostpeople".

/** A shorter piece must be among the most frequent words, as "a" and "of" are. */
const SHORT_PIECE = { letters: 3, maxRarity: 300 };

/** The word cut in two, in every way. */
export function halvesOf(word: string): [string, string][] {
    return [...word.slice(1)].map((_, at) => [word.slice(0, at + 1), word.slice(at + 1)]);
}

/** The likeliest pair of core words among the rows that spells the strip key, if any does. */
export function bestSplit(typed: string, rows: CandidateRow[]): { words: string[]; cost: number } | undefined {
    const costs = new Map<string, number>();
    for (const [word, , rarity] of rows) {
        if (rarity !== null && (word.length > SHORT_PIECE.letters || rarity <= SHORT_PIECE.maxRarity)) {
            costs.set(word, rarityCost(rarity));
        }
    }
    return halvesOf(typed)
        .map((words) => ({
            words,
            cost: words.reduce((sum, word) => sum + (costs.get(word) ?? Infinity), UNFITTED_COSTS.missingSpace),
        }))
        .filter(({ cost }) => cost < Infinity)
        .sort((a, b) => a.cost - b.cost)[0];
}
