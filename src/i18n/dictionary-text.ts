import type { TFunction } from 'i18next';

import type { Dictionary } from '@/models/dictionary';
import type { ImportJob, Upgrade } from '@/models/dictionary-store';
import type { FolderLimits } from '@/models/files';
import type { ImportFailure, ImportProgress } from '@/models/import';

// Dictionaries and imports, put into words.

export type RunningJob = Extract<ImportJob, { state: 'running' }>;

const KILOBYTE = 1000;
const MEGABYTE = 1000 * KILOBYTE;

/** The file's name, or the sample's name in the interface's language. */
export function nameOf(dictionary: Dictionary, t: TFunction): string {
    return dictionary.sourceType === 'sample' ? t('dictionaries.sample') : dictionary.name;
}

/** The name and the entry count. */
export function summaryOf(dictionary: Dictionary, t: TFunction): string {
    return `${nameOf(dictionary, t)} · ${t('dictionaries.entries', { count: dictionary.entryCount })}`;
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
