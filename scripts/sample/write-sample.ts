import { createHash } from 'node:crypto';
import {
    existsSync,
    mkdirSync,
    mkdtempSync,
    readdirSync,
    readFileSync,
    renameSync,
    rmSync,
    writeFileSync,
} from 'node:fs';
import { join, resolve } from 'node:path';

import { runImport } from '@/importing/import-job';

import { addCedict } from './cedict';
import { writeSampleRows } from './sample-rows';
import { fileAt, folderAt } from '../node/files';
import { openSqlite } from '../node/sqlite';

// Writes a sample, `sample.db`, through the app's own importer, and its manifest, `sample.json`.

/** The paths of ECDICT's CSV and of CC-CEDICT's JSON. */
export type SampleInputs = { ecdict: string; cedict: string };

const ROOT = resolve(__dirname, '../..');

/** The code that decides the sample's bytes. */
const CODE_FOLDERS = ['src/dictionary-file', 'src/importing', 'scripts/sample'];

function hashOf(paths: string[]): string {
    return paths
        .reduce((hash, path) => hash.update(readFileSync(path)), createHash('sha256'))
        .digest('hex')
        .slice(0, 16);
}

function codeFiles(): string[] {
    return CODE_FOLDERS.flatMap((folder) =>
        readdirSync(join(ROOT, folder), { recursive: true, encoding: 'utf8' })
            .filter((name) => /(?<!\.test)\.ts$/.test(name))
            .sort()
            .map((name) => join(ROOT, folder, name)),
    );
}

async function convert(source: string, folder: string, fileName: string): Promise<number> {
    const outcome = await runImport({
        file: await fileAt(source),
        expectedFormat: 'csv',
        folder: folderAt(folder, openSqlite),
        fileName,
        onProgress: () => {},
        isCancelled: () => false,
    });
    if (outcome.kind === 'failed') {
        throw new Error(`${source} can't be imported: ${JSON.stringify(outcome.failure)}`);
    }
    return outcome.summary.entries;
}

/** Builds the sample in the `work` folder, and gives its number of entries. */
async function build({ ecdict, cedict }: SampleInputs, work: string): Promise<number> {
    await convert(ecdict, work, 'all.db');
    await writeSampleRows(join(work, 'all.db'), join(work, 'chosen.db'));
    const entryCount = await convert(join(work, 'chosen.db'), work, 'sample.db');
    const db = openSqlite(join(work, 'sample.db'));
    await addCedict(db, cedict);
    await db.exec('VACUUM');
    await db.close();
    return entryCount;
}

/** Writes both files into `folder`, unless the same inputs and code made those that are there. */
export async function writeSample(inputs: SampleInputs, folder: string): Promise<void> {
    const [database, manifest] = ['sample.db', 'sample.json'].map((name) => join(folder, name));
    const sourceHash = hashOf([inputs.ecdict, inputs.cedict, ...codeFiles()]);
    if (existsSync(database) && existsSync(manifest) && readFileSync(manifest, 'utf8').includes(sourceHash)) {
        return;
    }
    mkdirSync(folder, { recursive: true });
    mkdirSync(join(ROOT, 'build'), { recursive: true });
    const work = mkdtempSync(join(ROOT, 'build/sample-'));
    try {
        const entryCount = await build(inputs, work);
        renameSync(join(work, 'sample.db'), database);
        writeFileSync(
            manifest,
            JSON.stringify({ fileName: `sample-${hashOf([database])}.db`, entryCount, sourceHash }),
        );
    } finally {
        rmSync(work, { recursive: true });
    }
}
