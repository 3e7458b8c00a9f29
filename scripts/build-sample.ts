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

import { fileAt, folderAt, userPath } from './node/files';
import { openSqlite } from './node/sqlite';
import { writeSampleRows } from './sample/sample-rows';

// Builds the bundled dictionary, assets/sample.db, through the app's own importer, unless it is up to
// date. SAMPLE_CSV names ECDICT's CSV, to bundle its exam vocabulary in place of assets/sample.csv;
// --small ignores that, for the tests.

const ROOT = resolve(__dirname, '..');
const DATABASE = join(ROOT, 'assets/sample.db');
const MANIFEST = join(ROOT, 'assets/sample.json');
const CODE_FOLDERS = ['src/i18n/zh', 'src/importing', 'src/lookup', 'src/models', 'scripts/sample'];

function hashOf(paths: string[]): string {
    return paths
        .reduce((hash, path) => hash.update(readFileSync(path)), createHash('sha256'))
        .digest('hex')
        .slice(0, 16);
}

async function convert(source: string, folder: string, fileName: string): Promise<number> {
    const outcome = await runImport({
        file: await fileAt(source),
        button: 'csv',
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

async function main(ecdict: string | undefined): Promise<void> {
    const source = ecdict ? userPath(ecdict) : join(ROOT, 'assets/sample.csv');
    const code = CODE_FOLDERS.flatMap((folder) =>
        readdirSync(join(ROOT, folder))
            .filter((name) => /(?<!\.test)\.ts$/.test(name))
            .map((name) => join(ROOT, folder, name)),
    );
    const sourceHash = hashOf([source, __filename, ...code]);
    if (existsSync(DATABASE) && existsSync(MANIFEST) && readFileSync(MANIFEST, 'utf8').includes(sourceHash)) {
        return;
    }

    mkdirSync(join(ROOT, 'build'), { recursive: true });
    const work = mkdtempSync(join(ROOT, 'build/sample-'));
    try {
        await convert(source, work, 'all.db');
        await writeSampleRows(join(work, 'all.db'), join(work, 'chosen.db'), Boolean(ecdict));
        const entryCount = await convert(join(work, 'chosen.db'), work, 'sample.db');
        renameSync(join(work, 'sample.db'), DATABASE);
        const manifest = {
            fileName: `sample-${hashOf([DATABASE])}.db`,
            entryCount,
            fromEcdict: Boolean(ecdict),
            sourceHash,
        };
        writeFileSync(MANIFEST, JSON.stringify(manifest));
        console.error(`Built the sample dictionary: ${entryCount} entries`);
    } finally {
        rmSync(work, { recursive: true });
    }
}

main(process.argv.includes('--small') ? undefined : process.env.SAMPLE_CSV).catch(({ message }: Error) => {
    console.error(message);
    process.exitCode = 1;
});
