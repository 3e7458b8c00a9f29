import { buildChineseSenses } from '@/dictionary-file/derived/chinese-senses';
import { addCoreForms, buildCoreWords } from '@/dictionary-file/derived/core-words';
import { buildCrowdedKeys } from '@/dictionary-file/derived/crowded-keys';
import { buildNormalisedWords } from '@/dictionary-file/derived/normalised-words';
import { buildPhoneticKeys } from '@/dictionary-file/derived/phonetic-keys';
import { buildPhraseKeys } from '@/dictionary-file/derived/phrase-keys';
import { buildWordForms } from '@/dictionary-file/derived/word-forms';
import type { SqlDatabase } from '@/models/sql';

// Builds the `dict_` tables, which lookups need and which can all be made again from `stardict`.

/** SQLite sorts in runs of the cache's size, here in KiB. Short runs on several threads are quickest, and use less memory. */
export const SORT_SETTINGS = 'PRAGMA cache_size = -4000; PRAGMA threads = 4';

/** `onPage` is called between statements, and throws if the work is cancelled. */
type Step = (db: SqlDatabase, onPage: () => void) => Promise<void>;

/** A step may read the tables of those before it. */
const STEPS: Step[] = [
    buildCrowdedKeys,
    buildNormalisedWords,
    buildWordForms,
    buildCoreWords,
    buildChineseSenses,
    addCoreForms,
    buildPhoneticKeys,
    buildPhraseKeys,
];

/** Call it once the rows and their indexes are in. `onStep` may throw to cancel. */
export async function buildDerivedTables(db: SqlDatabase, onStep: (fraction: number) => void): Promise<void> {
    for (const [index, step] of STEPS.entries()) {
        const report = (): void => onStep(index / STEPS.length);
        report();
        await step(db, report);
    }
    onStep(1);
}
