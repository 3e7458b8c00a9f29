import { createInterface } from 'node:readline';

import { lookUp } from '@/lookup/look-up';
import { findPhrasesOf } from '@/lookup/phrases/common-phrases';
import { suggest } from '@/lookup/suggest';
import type { LookupSources } from '@/models/lookup';

import { CommandError } from './command-error';
import { openDictionary } from './open-dictionary';
import { lookupFields, lookupText, rowsText } from './output';
import { withBundled } from '../node/lookup-sources';

// `dict lookup` and `dict suggest`: one answer a query.

type Answer = { fields: object; text: string };

const ANSWERS = {
    async lookup(sources: LookupSources, query: string): Promise<Answer> {
        const result = await lookUp(sources, query);
        const phrases = result.kind === 'exact' ? await findPhrasesOf(sources, result.entry.word) : [];
        return { fields: lookupFields(result, phrases), text: lookupText(result, phrases) };
    },
    async suggest(sources: LookupSources, query: string): Promise<Answer> {
        const rows = await suggest(sources, query);
        return {
            fields: { words: rows.map(({ word }) => word) },
            text: rowsText(rows).join('\n') || 'No matching word',
        };
    },
};

/** Answers each of `queries`, or each line of standard input when there are none. */
export async function queryCommand(
    command: keyof typeof ANSWERS,
    path: string,
    queries: string[],
    json: boolean,
): Promise<void> {
    const sources = withBundled(await openDictionary(path, json));
    for await (const query of queries.length > 0
        ? queries
        : createInterface({ input: process.stdin, crlfDelay: Infinity })) {
        const start = performance.now();
        const { fields, text } = await ANSWERS[command](sources, query).catch((error: Error) => {
            throw error.name === 'SqliteError' ? new CommandError(`${path} is damaged: ${error.message}`) : error;
        });
        const ms = Number((performance.now() - start).toFixed(3));
        console.log(json ? JSON.stringify({ query, ...fields, ms }) : `${text}\n`);
    }
    await Promise.all([sources.dictionary.close(), sources.bundled.close()]);
}
