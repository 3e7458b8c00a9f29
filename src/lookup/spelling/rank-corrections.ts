import { phoneticKeysOf } from '@/dictionary-file/phonetic-key';
import { editCostFrom } from '@/lookup/spelling/edit-cost';

// Orders possible corrections by how likely the slip is and how common the word.

export const MAX_GUESSES = 5;

/** `rarity` is null for a word outside the core. */
export type Candidate = [word: string, key: string, rarity: number | null];

/** In the unit of the slip costs. */
const WEIGHT = {
    /** For each natural logarithm of the rarity. */
    rarity: 8,
    /** Added to the rarity first: the very commonest words are not misspelt as often as they are used. */
    rarityFloor: 100,
    outsideRarity: 2_000_000,
    otherSound: 10,
    /** A word that sounds the same is forgiven part of its cost, so that "fotograf" reaches "photograph". */
    sameSoundShare: 0.8,
    capitalOrMark: 16,
    /** No slip is believed past `costLimit`, plus `costLimitPerLetter` for each letter typed. */
    costLimit: 70,
    costLimitPerLetter: 13,
    /** A guess this much worse than the best is noise. */
    margin: 80,
};

/** The likeliest headwords for a typed strip key, best first. It is quickest when likely ones come early. */
export function rankCorrections(typed: string, candidates: Candidate[]): string[] {
    if (candidates.length === 0) {
        return [];
    }
    const costOf = editCostFrom(typed);
    const [sound, ...sounds] = phoneticKeysOf([typed, ...candidates.map(([, key]) => key)]);
    const costLimit = WEIGHT.costLimit + WEIGHT.costLimitPerLetter * typed.length;
    const best: { word: string; score: number; core: boolean }[] = [];
    let cutoff = Infinity;
    candidates.forEach(([word, key, rarity], index) => {
        const alike = sounds[index] === sound;
        const share = alike ? WEIGHT.sameSoundShare : 1;
        const prior =
            WEIGHT.rarity * Math.log((rarity ?? WEIGHT.outsideRarity) + WEIGHT.rarityFloor) +
            (alike ? 0 : WEIGHT.otherSound) +
            (word === key ? 0 : WEIGHT.capitalOrMark);
        const score = prior + share * costOf(key, Math.min(costLimit, cutoff - prior) / share);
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
    // Outside the core lie misspellings and obscure terms, so such a word is offered beside core words only as the best.
    const anyCore = best.some(({ score, core }) => core && score <= cutoff);
    return best
        .filter(({ score, core }, place) => score <= cutoff && (core || !anyCore || place === 0))
        .slice(0, MAX_GUESSES)
        .map(({ word }) => word);
}
