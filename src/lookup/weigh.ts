// The score of a linear model.

/** The sum of each sign times its weight. */
export function weigh<Sign extends string>(signs: Record<Sign, number>, weights: Record<Sign, number>): number {
    let score = 0;
    for (const sign in weights) {
        score += signs[sign] * weights[sign];
    }
    return score;
}
