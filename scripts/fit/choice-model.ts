// Fits the weights of a score that picks right answers out of a group: a conditional logit, by gradient ascent.

/** Each option's signs, and whether it is a right answer. */
export type Choice<Sign extends string> = { signs: Record<Sign, number>; isRight: boolean }[];

export type Fitting<Sign extends string> = {
    /** What each weight is drawn towards when the data says little about it. */
    prior: Record<Sign, number>;
    /** How far from that value a weight is expected to lie, as a standard deviation. */
    spreadOf(prior: number): number;
    /** `any` when one right answer in a group is enough, `all` when each of them should score high. */
    wanted: 'any' | 'all';
};

const ROUNDS = 600;
const STEP = 0.05;
/** How much of their running averages the slope and its square keep from round to round, as in Adam. */
const MEMORY = { slope: 0.9, square: 0.99 };

const dot = (a: number[], b: number[]): number => a.reduce((sum, value, index) => sum + value * b[index], 0);

/** The mean of the rows, each counted by its share. */
function meanOf(rows: number[][], shareOf: (row: number[]) => number): number[] {
    const sums = rows[0].map(() => 0);
    let total = 0;
    for (const row of rows) {
        const share = shareOf(row);
        total += share;
        row.forEach((value, index) => (sums[index] += share * value));
    }
    return sums.map((sum) => sum / total);
}

/** The weights, to two decimals. A group with no right answer says nothing, and is left out. */
export function fitChoices<Sign extends string>(
    choices: Choice<Sign>[],
    { prior, spreadOf, wanted }: Fitting<Sign>,
): Record<Sign, number> {
    const names = Object.keys(prior) as Sign[];
    const rowsOf = (options: Choice<Sign>): number[][] => options.map(({ signs }) => names.map((name) => signs[name]));
    const groups = choices
        .map((options) => ({ all: rowsOf(options), right: rowsOf(options.filter(({ isRight }) => isRight)) }))
        .filter(({ right }) => right.length > 0);
    const weights = names.map((name): number => prior[name]);
    const [slopes, squares] = [names.map(() => 0), names.map(() => 0)];
    const odds = (row: number[]): number => Math.exp(dot(row, weights));

    for (let round = 0; round < ROUNDS; round++) {
        const gradient = names.map((name, index) => (prior[name] - weights[index]) / spreadOf(prior[name]) ** 2);
        for (const { all, right } of groups) {
            const [seen, expected] = [meanOf(right, wanted === 'any' ? odds : () => 1), meanOf(all, odds)];
            seen.forEach((value, index) => {
                gradient[index] += (value - expected[index]) * (wanted === 'any' ? 1 : right.length);
            });
        }
        gradient.forEach((slope, index) => {
            slopes[index] += (1 - MEMORY.slope) * (slope - slopes[index]);
            squares[index] += (1 - MEMORY.square) * (slope ** 2 - squares[index]);
            weights[index] +=
                (STEP * (1 - round / ROUNDS) * slopes[index]) / Math.sqrt(squares[index] + Number.EPSILON);
        });
    }
    const rounded = names.map((name, index) => [name, Number(weights[index].toFixed(2))]);
    return Object.fromEntries(rounded) as Record<Sign, number>;
}
