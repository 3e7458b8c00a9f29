import type { ImportFormat, ImportProgress, ImportStage } from '@/models/import';

// Estimates the time that an import has left, from its pace so far.

type Stages = [stage: ImportStage, seconds: number][];

/** Each stage in order, with its seconds for ECDICT when the JavaScript runs on Hermes. Only the proportions matter. */
const STAGES: Record<ImportFormat, Stages> = {
    csv: [
        ['reading', 6],
        ['indexing', 0.8],
        ['ranking', 3],
        ['verifying', 0.3],
    ],
    sqlite: [
        ['copying', 0.4],
        ['checking', 0.8],
        ['keying', 2.8],
        ['indexing', 0.5],
        ['ranking', 3],
        ['verifying', 0.3],
    ],
};

/** What unpacking adds to the first stage, on the same scale. */
const UNZIP_SECONDS: Record<ImportFormat, number> = { csv: 12, sqlite: 26 };

/** The first moments are mostly start-up, and say little about the pace. */
const WARM_UP_SECONDS = 1;

/** Whole seconds, or null while there is too little to go by. */
export function secondsLeft(format: ImportFormat, progress: ImportProgress, elapsedSeconds: number): number | null {
    const { stage, fraction, zipped, bytes } = progress;
    const lengths = STAGES[format].map(([, seconds], at) => seconds + (at === 0 && zipped ? UNZIP_SECONDS[format] : 0));
    const current = STAGES[format].findIndex(([name]) => name === stage);
    const sum = (count: number): number => lengths.slice(0, count).reduce((total, seconds) => total + seconds, 0);
    const done = current === -1 || bytes === 0 ? 0 : sum(current) + lengths[current] * (fraction ?? 0);
    if (done === 0 || elapsedSeconds < WARM_UP_SECONDS) {
        return null;
    }
    return Math.ceil((elapsedSeconds * (sum(lengths.length) - done)) / done);
}
