import type { TFunction } from 'i18next';

import type { Dictionary } from '@/models/dictionary';
import type { ImportJob, Upgrade } from '@/models/dictionary-store';
import type { FolderLimits } from '@/models/files';
import type { IgnoredColumn, ImportFailure, ImportProgress, SkippedRows } from '@/models/import';

// Dictionaries and imports, put into words.

export type RunningJob = Extract<ImportJob, { state: 'running' }>;

const KILOBYTE = 1000;
const MEGABYTE = 1000 * KILOBYTE;
const MINUTE_SECONDS = 60;

/** An estimate is not good to the second, so under a minute it is rounded up to a multiple of this. */
const TIME_LEFT_STEP_SECONDS = 5;

/** The file's name, or the sample's name in the interface's language. */
export function nameOf(dictionary: Dictionary, t: TFunction): string {
    return dictionary.sourceType === 'sample' ? t('dictionaries.sample') : dictionary.name;
}

/** The name and the entry count. */
export function summaryOf(dictionary: Dictionary, t: TFunction): string {
    return `${nameOf(dictionary, t)} · ${t('dictionaries.entries', { count: dictionary.entryCount })}`;
}

/** Where the dictionary came from, and when. An import has its time too, which tells two of one day apart. */
export function originOf({ sourceType, importedAt }: Dictionary, t: TFunction): string {
    const when = t(sourceType === 'sample' ? 'dictionaries.date' : 'dictionaries.time', { date: new Date(importedAt) });
    return `${t(`dictionaries.source.${sourceType}`)} · ${when}`;
}

/** Why the sample answers in place of the active dictionary. */
export function standInOf({ name }: Dictionary, upgrade: Upgrade, t: TFunction): string {
    const percent = upgrade.state === 'running' ? Math.floor(upgrade.fraction * 100) : 0;
    return t(`dictionaries.standIn.${upgrade.state === 'waiting' ? 'running' : upgrade.state}`, { name, percent });
}

/** How a dictionary's upgrade stands and, if it is stuck, the cure. */
export function upgradeOf(upgrade: Upgrade, t: TFunction): string {
    if (upgrade.state !== 'failed') {
        return t(`dictionaries.upgrade.${upgrade.state}`);
    }
    const { reason } = upgrade.failure;
    return t(`dictionaries.upgrade.${reason === 'diskFull' || reason === 'damaged' ? reason : 'failed'}`);
}

/** What a browser can hold. */
export function limitsOf({ importedDictionaries, databaseBytes }: FolderLimits, t: TFunction): string {
    return t('dictionaries.limits', { importedDictionaries, megabytes: databaseBytes / MEGABYTE });
}

/** Why an import failed, and the cure where there is one. */
export function reasonOf(failure: ImportFailure, t: TFunction): string {
    return t(`importing.failure.${failure.reason}`, { replace: failure });
}

/** What a running import is doing. */
export function stageOf({ cancelling, progress }: RunningJob, t: TFunction): string {
    return cancelling ? t('job.cancelling') : t(`importing.stage.${progress.stage}`);
}

/** How far its stage is, or null where that is unknown or it is being cancelled. */
export function fractionOf({ cancelling, progress }: RunningJob): number | null {
    return cancelling ? null : progress.fraction;
}

function sizeOf(bytes: number, t: TFunction): string {
    if (bytes < MEGABYTE) {
        return t('job.kilobytes', { size: Math.ceil(bytes / KILOBYTE) });
    }
    return t('job.megabytes', { size: bytes / MEGABYTE });
}

/** The bytes read, out of the total where that is known. */
export function bytesOf({ bytes, totalBytes }: ImportProgress, t: TFunction): string {
    const done = sizeOf(bytes, t);
    return totalBytes === null ? done : t('job.share', { done, total: sizeOf(totalBytes, t) });
}

/** About how long the import will still take. */
export function timeLeftOf({ secondsLeft }: ImportProgress, t: TFunction): string {
    if (secondsLeft === null) {
        return t('job.estimating');
    }
    const seconds = Math.max(1, Math.ceil(secondsLeft / TIME_LEFT_STEP_SECONDS)) * TIME_LEFT_STEP_SECONDS;
    return seconds < MINUTE_SECONDS
        ? t('job.seconds', { value: seconds })
        : t('job.minutes', { value: Math.round(seconds / MINUTE_SECONDS) });
}

/** The first few words among rows that were skipped for one reason and, on a line of its own, where they start. */
export function skippedRowsOf({ words, count, first }: SkippedRows, t: TFunction): string {
    const named = words.join(t('job.separator')) + (count > words.length ? '…' : '');
    const place = t('importing.firstRow', { first });
    return words.length > 0 ? `${named}\n${place}` : place;
}

/** The columns that an import left out, by name or else by number. */
export function ignoredColumnsOf(columns: IgnoredColumn[], t: TFunction): string {
    return columns.map(({ name, number }) => name || t('importing.unnamedColumn', { number })).join(t('job.separator'));
}

/** The start of a cell, on one line. A cell may hold many thousands of characters. */
export function excerptOf(cell: string, length: number): string {
    const characters = Array.from(
        cell
            .replace(/(\\n|\s)+/g, ' ')
            .trim()
            .slice(0, 2 * length + 1),
    );
    return characters.slice(0, length).join('') + (characters.length > length ? '…' : '');
}
