import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { findCandidates } from '@/lookup/chinese/candidates';
import { type Evidence, evidenceOf, WEIGHTS } from '@/lookup/chinese/evidence';
import { isOfferable } from '@/lookup/chinese/offerable';
import { readQueries } from '@/lookup/chinese/queries';
import type { LookupSources } from '@/models/lookup';

import { type Choice, fitChoices } from './choice-model';
import { COMPUTING_TERMS, EVERYDAY_WORDS, type ListItem, readListItem } from '../bench/chinese-lists';
import { reading } from '../bench/lookup-inputs';

// Fits the weights of src/lookup/chinese/evidence.ts to one half of each list, and prints them.

/** How far from 0 a weight is expected to lie, so that a sign that few words show can't grow large. */
const SPREAD = 1.2;

async function choiceFor(sources: LookupSources, { query, accepts }: ListItem): Promise<Choice<keyof Evidence>> {
    const [{ whole }] = await readQueries(sources.bundled, [query.toLowerCase()]);
    const [{ candidates }] = await findCandidates(sources.dictionary, [whole]);
    return candidates
        .filter((candidate) => isOfferable(candidate, whole))
        .map((candidate) => ({ signs: evidenceOf(candidate, whole), isRight: accepts(candidate.entry.word) }));
}

async function fit(sources: LookupSources, folder: string): Promise<Evidence> {
    const items = [EVERYDAY_WORDS, COMPUTING_TERMS]
        .flatMap((path) => readFileSync(join(folder, path), 'utf8').trim().split(/\r?\n/))
        .map(readListItem);
    const choices = [];
    for (const item of items.filter(({ heldOut }) => !heldOut)) {
        choices.push(await choiceFor(sources, item));
    }
    const prior = Object.fromEntries(Object.keys(WEIGHTS).map((sign) => [sign, 0])) as Evidence;
    return fitChoices(choices, { prior, spreadOf: () => SPREAD, wanted: 'any' });
}

const [dictionary, folder] = process.argv.slice(2);
if (folder) {
    void reading(dictionary, (sources) => fit(sources, folder)).then(console.log);
} else {
    console.error('Usage: npm run fit:chinese -- DICTIONARY.db FOLDER, where FOLDER holds the lists under data/');
    process.exitCode = 1;
}
