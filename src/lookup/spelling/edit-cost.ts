// How unlikely a typed word is as an attempt at a headword: an edit distance weighted by how people misspell.
// Edit-distance libraries charge every edit alike, or call back for each cell, which Hermes can't afford.

/** Costs are in tenths of a natural logarithm of odds. They were fitted to half of a list of real misspellings. */
const COST = {
    replaced: 82,
    replacedVowel: 47,
    replacedSoundAlike: 44,
    replacedNeighbourKey: 73,
    missing: 30,
    missingDouble: 20,
    extra: 51,
    extraDouble: 30,
    swapped: 36,
    swappedVowels: 28,
    swappedAcross: 70,
    firstLetter: 20,
};

const VOWELS = 'aeiouy';
const VOWEL_PAIR = /[aeiou]{2}/;
const SOUND_ALIKES = [
    'ckq',
    'csz',
    'gj',
    'mn',
    'dt',
    'bp',
    'fv',
    'fp',
    'lr',
    'st',
    'ct',
    'xs',
    'xc',
    'uw',
    'vw',
    'gk',
    'bd',
];
const KEYBOARD = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'];
const CODES = 128;

/** For each typed character code, the cost of its standing for each other one. */
function replacementCosts(): number[][] {
    const costs = Array.from({ length: CODES }, () => new Array<number>(CODES).fill(COST.replaced));
    const relate = (letters: string, others: string, cost: number): void => {
        for (const letter of letters) {
            for (const other of others) {
                costs[letter.charCodeAt(0)][other.charCodeAt(0)] = cost;
                costs[other.charCodeAt(0)][letter.charCodeAt(0)] = cost;
            }
        }
    };
    KEYBOARD.forEach((keys, row) =>
        [...keys].forEach((key, at) => {
            const below = KEYBOARD[row + 1]?.slice(Math.max(at - 1, 0), at + 1) ?? '';
            relate(key, keys.charAt(at + 1) + below, COST.replacedNeighbourKey);
        }),
    );
    SOUND_ALIKES.forEach((letters) => relate(letters, letters, COST.replacedSoundAlike));
    relate(VOWELS, VOWELS, COST.replacedVowel);
    costs.forEach((row, code) => (row[code] = 0));
    return costs;
}

let replacements: number[][] | undefined;

/**
 * Prepares to compare one typed strip key with many. The function it returns gives the cost of reaching a key,
 * or Infinity as soon as that must exceed `limit`.
 */
export function editCostFrom(typed: string): (key: string, limit: number) => number {
    const table = (replacements ??= replacementCosts());
    const size = typed.length;
    const codes = [...typed].map((letter) => letter.charCodeAt(0));
    const extras = codes.map((code, at) => (code === codes[at - 1] ? COST.extraDouble : COST.extra));
    const rows = [[0]];
    extras.forEach((extra, at) => rows[0].push(rows[0][at] + extra));
    const swaps = codes.map((_, at) =>
        VOWEL_PAIR.test(typed.slice(at - 1, at + 1)) ? COST.swappedVowels : COST.swapped,
    );
    const { swappedVowels, swappedAcross } = COST;

    return (key, limit) => {
        const opening = key[0] === typed[0] ? 0 : COST.firstLetter;
        let previous = -1;
        let earlier = -1;
        let lowestAbove = 0;
        for (let depth = 0; depth < key.length; depth++) {
            const code = key.charCodeAt(depth);
            const replace = table[code];
            const missing = code === previous ? COST.missingDouble : COST.missing;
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
            if (lowest + opening > limit && lowestAbove + swappedVowels + opening > limit) {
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
