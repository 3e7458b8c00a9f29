import { phoneticKeysOf } from '@/dictionary-file/phonetic-key';
import { isFiller } from '@/lookup/filler';
import type { CandidateRow } from '@/lookup/spelling/candidate-rows';
import { editCostFrom } from '@/lookup/spelling/edit-cost';
import { UNFITTED_COSTS, type Weights, WEIGHTS } from '@/lookup/spelling/weights';

// Orders possible corrections by how likely the mistake is and how common the word. Costs are as in weights.ts.

/** One more than is shown, in case one is offensive. */
const MAX_CORRECTIONS = 6;

/** Added to a rarity first: the very commonest words are not misspelt as often as they are used. */
const RARITY_FLOOR = 100;
/** No word costs more for its rarity than one with this. */
const MAX_RARITY = 150_000;

/** The corpora count "are" and "was" under "be", so short words of grammar get this rarity at most. */
const GRAMMAR_WORD = { letters: 5, rarity: 200 };

/** No edits are believed that cost more than this, plus a share for each letter typed. */
const EDIT_LIMIT = { base: 70, perLetter: 13 };
/** A correction that costs this much more than the best is noise. */
const MAX_COST_BEHIND = 80;

/** How a candidate comes from the typed word by grammar, which has a cost of its own in place of edits. */
export type Derivation = 'listedForm' | 'inflection' | 'affix' | 'twoAffixes';

export type Candidate = { row: CandidateRow; soundsAlike: boolean; derivation?: Derivation };

export type Correction = { word: string; cost: number; isCore: boolean };

/** The rows as candidates that are reached by edits. */
export function byEdits(typed: string, rows: CandidateRow[]): Candidate[] {
    if (rows.length === 0) {
        return [];
    }
    const [sound, ...sounds] = phoneticKeysOf([typed, ...rows.map(([, key]) => key)]);
    return rows.map((row, index) => ({ row, soundsAlike: sounds[index] === sound }));
}

/** The rows as candidates that are reached by grammar. */
export function byDerivation(rows: CandidateRow[], derivation: Derivation): Candidate[] {
    return rows.map((row) => ({ row, soundsAlike: true, derivation }));
}

/** What a word costs for being this rare. Null is for a word outside the core. */
export function rarityCost(rarity: number | null, { words }: Weights = WEIGHTS): number {
    const capped = Math.min(rarity ?? MAX_RARITY, MAX_RARITY);
    return words.tenfoldRarity * Math.log10(capped + RARITY_FLOOR) + (rarity === null ? words.outsideCore : 0);
}

/** Whether a headword is a phrase or a contraction. A hyphenated word is as often a mere variant. */
export function isSeveralWords(word: string): boolean {
    return /^[a-z]+(?:[ '][a-z]+)+$/.test(word);
}

/** What a candidate costs before any edit. */
function wordCost(typed: string, { row, soundsAlike }: Candidate, weights: Weights): number {
    const [word, key, rarity, isRanked] = row;
    const { words } = weights;
    const isGrammarWord = word.length <= GRAMMAR_WORD.letters && isFiller(word);
    const cost =
        rarityCost(isGrammarWord ? Math.min(rarity ?? Infinity, GRAMMAR_WORD.rarity) : rarity, weights) +
        (word === key ? 0 : words.capitalOrMark) +
        (rarity === null || isRanked ? 0 : words.estimatedRarity) +
        (key[key.length - 1] === typed[typed.length - 1] ? 0 : words.otherLastLetter) +
        (key.endsWith('s') === typed.endsWith('s') ? 0 : words.otherNumber) +
        (soundsAlike ? 0 : words.otherSound);
    if (key !== typed || !isSeveralWords(word)) {
        return cost;
    }
    return Math.min(cost, isFiller(word.split(' ')[0]) ? UNFITTED_COSTS.sameLettersAfterFiller : words.sameLetters);
}

/** The likeliest headwords for a typed strip key, best first, up to a cost. It is quickest when likely ones come early. */
export function rankCorrections(
    typed: string,
    candidates: Candidate[],
    weights = WEIGHTS,
    ceiling = Infinity,
): Correction[] {
    if (candidates.length === 0) {
        return [];
    }
    const editCost = editCostFrom(typed, weights.edits);
    const editLimit = EDIT_LIMIT.base + EDIT_LIMIT.perLetter * typed.length;
    const derivationCosts = { ...UNFITTED_COSTS, listedForm: weights.words.listedForm };
    let best: Correction[] = [];
    let cutoff = ceiling;
    for (const candidate of candidates) {
        const [word, key, rarity] = candidate.row;
        const share = candidate.soundsAlike ? weights.words.sameSoundPercent / 100 : 1;
        const prior = wordCost(typed, candidate, weights);
        const cost = candidate.derivation
            ? prior + derivationCosts[candidate.derivation]
            : prior + share * editCost(key, Math.min(editLimit, cutoff - prior) / share);
        if (cost === Infinity || best.some((other) => other.word === word && other.cost <= cost)) {
            continue;
        }
        best = [...best.filter((other) => other.word !== word), { word, cost, isCore: rarity !== null }];
        best.sort((a, b) => a.cost - b.cost || (a.word < b.word ? -1 : 1));
        const lastCore = best.filter(({ isCore }) => isCore)[MAX_CORRECTIONS - 1];
        cutoff = Math.min(best[0].cost + MAX_COST_BEHIND, lastCore?.cost ?? Infinity, ceiling);
    }
    // Outside the core lie misspellings and obscure terms, so only the best of them is offered beside core words.
    const kept = best.filter(({ cost }) => cost <= cutoff);
    const firstOutside = kept.slice(0, 2).find(({ isCore }) => !isCore);
    const anyCore = kept.some(({ isCore }) => isCore);
    return kept.filter((one) => one.isCore || !anyCore || one === firstOutside).slice(0, MAX_CORRECTIONS);
}
