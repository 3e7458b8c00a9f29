import { SingleBar } from 'cli-progress';
import { createInstance } from 'i18next';
import { existsSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';

import { importing } from '@/i18n/en/importing';
import { runImport } from '@/importing/import-job';
import { skippedCount, type ImportProgress, type ImportSummary } from '@/models/import';

import { CommandError } from './command-error';
import { fileAt, folderAt } from '../node/files';
import { openSqliteInWorker } from '../node/sqlite-worker';

// `dict import`: converts a file into a database that is ready for "Import SQLite".

const english = createInstance();
english.init({ lng: 'en', resources: { en: { translation: { importing } } }, interpolation: { escapeValue: false } });

const count = (value: number): string => value.toLocaleString('en');

function refuseExisting(path: string): void {
    if (existsSync(path)) {
        throw new CommandError(`${path} already exists. Choose another name, or remove it first.`);
    }
}

function progressLine({ stage, rows, bytes, totalBytes }: ImportProgress): string {
    const megabytes = [bytes, totalBytes].flatMap((value) => (value === null ? [] : (value / 1e6).toFixed(1)));
    return `${importing.stage[stage]}: ${count(rows)} rows, ${megabytes.join(' of ')} MB`;
}

function describe({ format, entries, skipped }: ImportSummary, output: string): string {
    const reasons = skipped.map((rows) => {
        const first = english.t(format === 'csv' ? 'importing.firstLine' : 'importing.firstRow', { first: rows.first });
        return `Skipped ${count(rows.count)}: ${importing.skip[rows.reason]} (${first})`;
    });
    return [`Imported ${count(entries)} ${entries === 1 ? 'entry' : 'entries'} into ${output}`, ...reasons].join('\n');
}

/** Converts `input` into `output`, which appears only once it is whole. Ctrl-C cancels. */
export async function importCommand(input: string, output: string, json: boolean): Promise<void> {
    refuseExisting(output);
    if (!existsSync(dirname(output))) {
        throw new CommandError(`There is no folder ${dirname(output)}.`);
    }
    const file = await fileAt(input).catch(() => Promise.reject(new CommandError(`There is no file ${input}.`)));

    let cancelled = false;
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
        process.on(signal, () => (cancelled = true));
    }
    const bar = json
        ? null
        : new SingleBar({ format: '{bar} {line}', barsize: 20, clearOnComplete: true, gracefulExit: false });
    bar?.start(1, 0, { line: importing.stage.checking });

    const fileName = `.${basename(output)}.${process.pid}.partial`;
    const outcome = await runImport({
        file,
        expectedFormat: /\.(db|sqlite)3?$/i.test(input) ? 'sqlite' : 'csv',
        folder: folderAt(dirname(output), openSqliteInWorker),
        fileName,
        onProgress: (progress) => bar?.update(progress.fraction ?? 0, { line: progressLine(progress) }),
        isCancelled: () => cancelled,
        async publish() {
            refuseExisting(output);
            await rename(join(dirname(output), fileName), output);
        },
    });
    bar?.stop();

    if (outcome.kind === 'failed') {
        throw new CommandError(english.t(`importing.failure.${outcome.failure.reason}`, outcome.failure));
    }
    const { summary } = outcome;
    const skipped = skippedCount(summary);
    console.log(json ? JSON.stringify({ entries: summary.entries, skipped }) : describe(summary, output));
}
