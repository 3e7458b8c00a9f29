import type { EditCosts } from '@/lookup/spelling/weights';

// How unlikely a typed word is as an attempt at a headword: an edit distance weighted by how people misspell.
// Edit-distance libraries charge every edit alike, or call back for each cell, which Hermes can't afford.

const VOWELS = 'aeiouy';
const VOWEL_PAIR = /[aeiou]{2}/;
const CLOSE_VOWELS = 'ae ei iy ao ou'.split(' ');
const SAME_SOUNDS = 'ckq csz gj mn xs xc'.split(' ');
const SOUND_ALIKES = 'dt bp fv fp lr st ct uw vw gk bd'.split(' ');
const KEYBOARD = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'];
const CODES = 128;

/** Each pair of letters whose keys touch, in one order. */
const NEIGHBOUR_KEYS = KEYBOARD.flatMap((letters, row) =>
    [...letters].flatMap((letter, at) => {
        const below = KEYBOARD[row + 1]?.slice(Math.max(at - 1, 0), at + 1) ?? '';
        return [...(letters.charAt(at + 1) + below)].map((other) => letter + other);
    }),
);

/** What it costs that the letter at this place of the typed word should not be there. */
function extraCost(typed: string, at: number, costs: EditCosts): number {
    const letter = typed[at];
    if (letter === typed[at - 1]) {
        return costs.extraDouble;
    }
    if (letter === 'e' && at === typed.length - 1) {
        return costs.extraFinalE;
    }
    return VOWELS.includes(letter) ? costs.extraVowel : costs.extra;
}

/** For each typed character code, the cost of its standing for each other one. */
function replacementCosts(costs: EditCosts): number[][] {
    const table = Array.from({ length: CODES }, () => new Array<number>(CODES).fill(costs.replaced));
    const relate = (letters: string, others: string, cost: number): void => {
        for (const letter of letters) {
            for (const other of others) {
                table[letter.charCodeAt(0)][other.charCodeAt(0)] = cost;
                table[other.charCodeAt(0)][letter.charCodeAt(0)] = cost;
            }
        }
    };
    NEIGHBOUR_KEYS.forEach(([letter, other]) => relate(letter, other, costs.replacedNeighbourKey));
    SOUND_ALIKES.forEach((letters) => relate(letters, letters, costs.replacedSoundAlike));
    SAME_SOUNDS.forEach((letters) => relate(letters, letters, costs.replacedSameSound));
    relate(VOWELS, VOWELS, costs.replacedVowel);
    CLOSE_VOWELS.forEach((letters) => relate(letters, letters, costs.replacedCloseVowel));
    table.forEach((row, code) => (row[code] = 0));
    return table;
}

/** For each character code, the cost of its being left out. */
function missingCosts(costs: EditCosts): number[] {
    return Array.from({ length: CODES }, (_, code) => {
        const letter = String.fromCharCode(code);
        const vowel = letter === 'e' ? costs.missingE : costs.missingVowel;
        return VOWELS.includes(letter) ? vowel : costs.missing;
    });
}

const tablesByCosts = new WeakMap<EditCosts, { replacements: number[][]; missings: number[] }>();

/**
 * Prepares to compare one typed strip key with many. The function it returns gives the cost of reaching a key,
 * or Infinity as soon as that must exceed `limit`.
 */
export function editCostFrom(typed: string, costs: EditCosts): (key: string, limit: number) => number {
    const tables = tablesByCosts.get(costs) ?? { replacements: replacementCosts(costs), missings: missingCosts(costs) };
    tablesByCosts.set(costs, tables);
    const { replacements, missings } = tables;
    const size = typed.length;
    const codes = [...typed].map((letter) => letter.charCodeAt(0));
    const extras = codes.map((_, at) => extraCost(typed, at, costs));
    const rows = [[0]];
    extras.forEach((extra, at) => rows[0].push(rows[0][at] + extra));
    const swaps = codes.map((_, at) =>
        VOWEL_PAIR.test(typed.slice(at - 1, at + 1)) ? costs.swappedVowels : costs.swapped,
    );
    const { swappedAcross } = costs;
    const cheapestSwap = Math.min(costs.swapped, costs.swappedVowels);

    return (key, limit) => {
        const opening = key[0] === typed[0] ? 0 : costs.firstLetter;
        let previous = -1;
        let earlier = -1;
        let lowestAbove = 0;
        for (let depth = 0; depth < key.length; depth++) {
            const code = key.charCodeAt(depth);
            const replace = replacements[code];
            const missing = missings[code];
            const above = rows[depth];
            const row = (rows[depth + 1] ??= rows[0].slice());
            let cost = (row[0] = above[0] + missing);
            let lowest = cost;
            for (let at = 0; at < size; at++) {
                const letter = codes[at];
                cost += extras[at];
                let other = above[at] + replace[letter];
                cost = other < cost ? other : cost;
                other = above[at + 1] + missing;
                cost = other < cost ? other : cost;
                if (letter === previous && codes[at - 1] === code) {
                    cost = Math.min(cost, rows[depth - 1][at - 1] + swaps[at]);
                } else if (letter === earlier && codes[at - 2] === code && codes[at - 1] === previous) {
                    cost = Math.min(cost, rows[depth - 2][at - 2] + swappedAcross);
                }
                row[at + 1] = cost;
                lowest = cost < lowest ? cost : lowest;
            }
            // A swap reaches back past this row, so the row above must be hopeless too.
            if (lowest + opening > limit && lowestAbove + cheapestSwap + opening > limit) {
                return Infinity;
            }
            earlier = previous;
            previous = code;
            lowestAbove = lowest;
        }
        const total = rows[key.length][size] + opening;
        return total > limit ? Infinity : total;
    };
}
