import { skeletonsOf } from './skeleton';
import { slipCostFrom } from './slip-cost';

// Orders possible corrections by how likely the slip is and how common the word.

export const MAX_GUESSES = 5;

/** `rarity` is null for a word outside the core. */
export type Candidate = [word: string, key: string, rarity: number | null];

/** In the unit of the slip costs. */
export const WEIGHT = {
    /** For each natural logarithm of the rarity. */
    rarity: 8,
    /** Added to the rarity first: the very commonest words are not misspelt as often as they are used. */
    rarityFloor: 100,
    outsideRarity: 2_000_000,
    otherSound: 10,
    capital: 10,
    /** No slip is believed past `costLimit`, plus `costLimitPerLetter` for each letter typed. */
    costLimit: 70,
    costLimitPerLetter: 13,
    /** A guess this much worse than the best is noise. */
    margin: 70,
};

/** The likeliest headwords for a typed strip key, best first. It is quickest when likely ones come early. */
export function rankCorrections(typed: string, candidates: Candidate[]): string[] {
    const costOf = slipCostFrom(typed);
    const [sound, ...sounds] = skeletonsOf([typed, ...candidates.map(([, key]) => key)]);
    const costLimit = WEIGHT.costLimit + WEIGHT.costLimitPerLetter * typed.length;
    const best: { word: string; score: number; core: boolean }[] = [];
    let cutoff = Infinity;
    candidates.forEach(([word, key, rarity], index) => {
        const prior =
            WEIGHT.rarity * Math.log((rarity ?? WEIGHT.outsideRarity) + WEIGHT.rarityFloor) +
            (sounds[index] === sound ? 0 : WEIGHT.otherSound) +
            (word === word.toLowerCase() ? 0 : WEIGHT.capital);
        const score = prior + costOf(key, Math.min(costLimit, cutoff - prior));
        if (score === Infinity || best.some((guess) => guess.word === word)) {
            return;
        }
        best.push({ word, score, core: rarity !== null });
        best.sort((a, b) => a.score - b.score || (a.word < b.word ? -1 : 1));
        cutoff = Math.min(
            best[0].score + WEIGHT.margin,
            best.filter(({ core }) => core)[MAX_GUESSES - 1]?.score ?? Infinity,
        );
    });
    // Outside the core lie misspellings and obscure terms, so such a word is offered only ahead of every core word.
    const firstCore = best.findIndex(({ core }) => core);
    return best
        .filter(({ score, core }, place) => score <= cutoff && (core || firstCore < 0 || place < firstCore))
        .slice(0, MAX_GUESSES)
        .map(({ word }) => word);
}
