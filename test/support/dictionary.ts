import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { runImport } from '@/importing/import-job';
import { NUMBER_COLUMNS, TEXT_COLUMNS } from '@/models/entry';

import { scratchFolder } from './scratch';
import { TEST_SAMPLE } from './test-sample';
import { fileAt, folderAt } from '../../scripts/node/files';
import { openSqlite } from '../../scripts/node/sqlite';

// Dictionaries for tests, made from real files by the real importer.

const COLUMNS = ['word', ...TEXT_COLUMNS, ...NUMBER_COLUMNS];

/** The rows as a CSV in ECDICT's format. */
function csvOf(rows) {
    const cell = (value) =>
        `"${String(value ?? '')
            .replace(/\\/g, '\\\\')
            .replace(/\n/g, '\\n')
            .replace(/"/g, '""')}"`;
    return [COLUMNS, ...rows.map((row) => COLUMNS.map((name) => cell(row[name])))].join('\n') + '\n';
}

/** A file on disk with this content, as the picker would give it. */
export function fileOf(content, name = 'words.csv') {
    const path = join(scratchFolder(), name);
    writeFileSync(path, content);
    return fileAt(path);
}

/** Imports the content into a new folder. `change` may replace parts of the request. */
export async function importContent(content, change = (request) => ({})) {
    const path = scratchFolder();
    const request = {
        file: await fileOf(content),
        expectedFormat: 'csv',
        folder: folderAt(path, openSqlite),
        fileName: 'out.db',
        onProgress() {},
        isCancelled: () => false,
    };
    const outcome = await runImport({ ...request, ...change(request) });
    return { outcome, files: readdirSync(path), path: join(path, 'out.db') };
}

/** An open dictionary of these rows, each a part of an `Entry`. */
export async function dictionaryOf(rows) {
    const { outcome, path } = await importContent(csvOf(rows));
    if (outcome.kind === 'failed') {
        throw new Error(JSON.stringify(outcome.failure));
    }
    return openSqlite(path, { readonly: true });
}

/** The database as lookups take it, with the tests' small sample as the bundled data. */
export const withTestSample = (dictionary) => ({ dictionary, bundled: openSqlite(TEST_SAMPLE, { readonly: true }) });

/** What lookups read, for a dictionary of these rows. */
export const sourcesOf = async (rows) => withTestSample(await dictionaryOf(rows));

/** What importing the content gives: its summary and rows, or its failure and the files left behind. */
export async function importResult(content, change) {
    const { outcome, files, path } = await importContent(content, change);
    if (outcome.kind === 'failed') {
        return { failure: outcome.failure, files };
    }
    const db = openSqlite(path, { readonly: true });
    const rows = await db.all(`SELECT sw, ${COLUMNS} FROM stardict ORDER BY rowid`);
    const schema = await db.all('SELECT type, name FROM sqlite_master');
    await db.close();
    const filled = rows.map((row) => Object.fromEntries(Object.entries(row).filter(([, value]) => value !== null)));
    return { ...outcome.summary, rows: filled, schema, files };
}

/** The file, with its reads going through `read`, which is given the real one first. */
export function withReads(file, read) {
    async function open() {
        const reader = await file.open();
        return { ...reader, read: (offset, length) => read(reader.read, offset, length) };
    }
    return { ...file, open };
}
