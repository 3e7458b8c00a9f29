import { SingleBar } from 'cli-progress';
import { createInstance } from 'i18next';
import { accessSync, constants, existsSync, realpathSync, statSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';

import { importing } from '@/i18n/en/importing';
import { runImport } from '@/importing/import-job';
import {
    offersPreview,
    skippedCount,
    type CsvChoices,
    type ImportFailure,
    type ImportProgress,
    type ImportSummary,
} from '@/models/import';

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

function checkFolder(path: string): void {
    if (!statSync(path, { throwIfNoEntry: false })?.isDirectory()) {
        throw new CommandError(`There is no folder ${path}.`);
    }
    try {
        accessSync(path, constants.W_OK | constants.X_OK);
    } catch {
        throw new CommandError(`The folder ${path} can't be written to. Choose another, or change its permissions.`);
    }
}

/** A database's newest rows are in its `-wal` file until the program that wrote them moves them in. */
function refuseLiveWal(input: string): void {
    if (statSync(input).isFile() && statSync(`${realpathSync(input)}-wal`, { throwIfNoEntry: false })?.size) {
        const checkpoint = `sqlite3 ${JSON.stringify(input)} "PRAGMA wal_checkpoint(TRUNCATE)"`;
        throw new CommandError(`${importing.failure.liveWal}\nIf the -wal file stays, run: ${checkpoint}`);
    }
}

function progressLine({ stage, rows, bytes, totalBytes, secondsLeft }: ImportProgress): string {
    const megabytes = [bytes, totalBytes].flatMap((value) => (value === null ? [] : (value / 1e6).toFixed(1)));
    const left = secondsLeft === null ? '' : `, about ${secondsLeft} s left`;
    return `${importing.stage[stage]}: ${count(rows)} rows, ${megabytes.join(' of ')} MB${left}`;
}

function describe(summary: ImportSummary, output: string): string {
    const { entries, untranslated, merged, skipped, ignoredColumns, zipMember } = summary;
    const columns = ignoredColumns.map(({ number, name }) => name || english.t('importing.unnamedColumn', { number }));
    const lines = [
        `Imported ${count(entries)} ${entries === 1 ? 'entry' : 'entries'} into ${output}`,
        zipMember && `${importing.zipMember}: ${zipMember}`,
        untranslated && `${importing.untranslated}: ${count(untranslated)}`,
        merged && `${importing.merged}: ${count(merged)}`,
        ...skipped.map(({ reason, count: rows, first, words }) => {
            const named = words.length > 0 ? `: ${words.join(', ')}` : '';
            return `Skipped ${count(rows)}: ${importing.skip[reason]} (${english.t('importing.firstRow', { first })})${named}`;
        }),
        columns.length && `${importing.ignoredColumns}: ${columns.join(', ')}`,
    ];
    return lines.filter(Boolean).join('\n');
}

/** Where the app would offer its preview, the command names its options. */
function explain(failure: ImportFailure): string {
    const message = english.t(`importing.failure.${failure.reason}`, { replace: failure });
    const options =
        'To say how to read it, add --encoding utf-8|gbk|utf-16, or --word N --translation N [--from-row N].';
    return offersPreview(failure) ? `${message}\n${options}` : message;
}

/** Converts `input` into `output`, which appears only once it is whole. Ctrl-C cancels. */
export async function importCommand(
    input: string,
    output: string,
    choices: CsvChoices | undefined,
    json: boolean,
): Promise<void> {
    refuseExisting(output);
    checkFolder(dirname(output));
    const file = await fileAt(input).catch(() => Promise.reject(new CommandError(`There is no file ${input}.`)));
    refuseLiveWal(input);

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
        choices,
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
        throw new CommandError(explain(outcome.failure));
    }
    const { summary } = outcome;
    const counts = { entries: summary.entries, skipped: skippedCount(summary), untranslated: summary.untranslated };
    console.log(json ? JSON.stringify(counts) : describe(summary, output));
}
