import { existsSync } from 'node:fs';
import { createInterface } from 'node:readline';

import { lookUp } from '@/lookup/look-up';
import { hasCurrentFormat } from '@/lookup/schema';
import { suggest } from '@/lookup/suggest';
import type { SqlDatabase } from '@/models/sql';

import { openSqlite } from '../node/sqlite';
import { CommandError } from './command-error';
import { lookupFields, lookupText, rowsText } from './output';

// `dict lookup` and `dict suggest`: one answer a query.

type Answer = { fields: object; text: string };

const ANSWERS = {
    async lookup(db: SqlDatabase, query: string): Promise<Answer> {
        const result = await lookUp(db, query);
        return { fields: lookupFields(result), text: lookupText(result) };
    },
    async suggest(db: SqlDatabase, query: string): Promise<Answer> {
        const rows = await suggest(db, query);
        return {
            fields: { words: rows.map(({ word }) => word) },
            text: rowsText(rows).join('\n') || 'No matching word',
        };
    },
};

async function openDictionary(path: string): Promise<SqlDatabase> {
    if (!existsSync(path)) {
        throw new CommandError(`There is no file ${path}.`);
    }
    try {
        const db = openSqlite(path, { readonly: true });
        if (await hasCurrentFormat(db)) {
            return db;
        }
    } catch {
        // Not a database at all, which has the same cure.
    }
    throw new CommandError(
        `${path} is damaged or was not made by "dict import". Convert the source file with that first.`,
    );
}

/** Answers each of `queries`, or each line of standard input when there are none. */
export async function queryCommand(
    command: keyof typeof ANSWERS,
    path: string,
    queries: string[],
    json: boolean,
): Promise<void> {
    const db = await openDictionary(path);
    for await (const query of queries.length > 0
        ? queries
        : createInterface({ input: process.stdin, crlfDelay: Infinity })) {
        const start = performance.now();
        const { fields, text } = await ANSWERS[command](db, query).catch((error: Error) => {
            throw error.name === 'SqliteError' ? new CommandError(`${path} is damaged: ${error.message}`) : error;
        });
        const ms = Number((performance.now() - start).toFixed(3));
        console.log(json ? JSON.stringify({ query, ...fields, ms }) : `${text}\n`);
    }
    await db.close();
}
