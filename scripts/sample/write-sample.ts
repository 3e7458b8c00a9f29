import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, mkdtempSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join, relative, resolve } from 'node:path';

import { runImport } from '@/importing/import-job';

import { addCedict } from './cedict';
import { addCommonPhrases, everydayPhrases } from './everyday-phrases';
import { writeSampleRows } from './sample-rows';
import { fileAt, folderAt } from '../node/files';
import { openSqlite } from '../node/sqlite';

// Writes a sample, `sample.db`, through the app's own importer, and its manifest, `sample.json`.

/** The paths of ECDICT's CSV and of CC-CEDICT's JSON. */
export type SampleInputs = { ecdict: string; cedict: string };

const ROOT = resolve(__dirname, '../..');

/** With the common words, this keeps the sample just under a tenth of ECDICT's entries. */
const PHRASE_COUNT = 19_000;

function hashOf(paths: string[]): string {
    return paths
        .reduce((hash, path) => hash.update(readFileSync(path)), createHash('sha256'))
        .digest('hex')
        .slice(0, 16);
}

/** What decides the sample's bytes besides its inputs: the project's modules that are loaded, and its packages. */
function codeFiles(): string[] {
    const modules = Object.keys(require.cache).filter((path) => !relative(ROOT, path).includes('node_modules'));
    return [...modules.sort(), join(ROOT, 'package-lock.json')];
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
    const full = openSqlite(join(work, 'all.db'));
    const phrases = await everydayPhrases(full, cedict, PHRASE_COUNT);
    await writeSampleRows(full, phrases, join(work, 'chosen.db'));
    await full.close();

    const entryCount = await convert(join(work, 'chosen.db'), work, 'sample.db');
    const db = openSqlite(join(work, 'sample.db'));
    await addCedict(db, cedict);
    await addCommonPhrases(db, phrases);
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
