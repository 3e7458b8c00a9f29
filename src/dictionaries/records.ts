import { SAMPLE_ID, type Dictionary } from '@/models/dictionary';
import type { BundledSample, DictionaryFolder } from '@/models/files';
import type { KeyValueStore } from '@/models/key-value';
import type { SqlDatabase } from '@/models/sql';
import { forgetDictionary, saveDictionary } from '@/storage/dictionary-storage';

// Keeps records and files in step. A record is saved before its file is made and forgotten after the
// file is gone, so whenever the app is ended, each file on the disk has a record that says what to do.

export type DeviceStorage = {
    folder: DictionaryFolder;
    appDb: SqlDatabase;
    store: KeyValueStore;
    sample: BundledSample;
};

/** A record for a file that is about to be made. */
export function newRecord(fields: Pick<Dictionary, 'id' | 'name' | 'sourceType' | 'filePath'>): Dictionary {
    return {
        ...fields,
        entryCount: 0,
        importedAt: new Date().toISOString(),
        status: 'importing',
        failure: null,
        summary: null,
    };
}

/**
 * Removes the file of a record that isn't ready, then saves the record or, if it is being deleted,
 * forgets it. Never rejects: each launch does this again for whatever is left.
 */
export async function tidyAway({ folder, appDb }: DeviceStorage, record: Dictionary): Promise<void> {
    try {
        await folder.remove(record.filePath);
        await (record.status === 'deleting' ? forgetDictionary(appDb, record.id) : saveDictionary(appDb, record));
    } catch {
        // The record still names the file.
    }
}

/** Copies the bundled sample in place of `old`, and gives its record. */
export async function installSample({ folder, appDb, sample }: DeviceStorage, old?: Dictionary): Promise<Dictionary> {
    const record = newRecord({ id: SAMPLE_ID, name: '', sourceType: 'sample', filePath: sample.fileName });
    if (old) {
        await saveDictionary(appDb, { ...old, status: 'importing' });
        await folder.remove(old.filePath);
    }
    await saveDictionary(appDb, record);
    await sample.install();
    const ready: Dictionary = { ...record, entryCount: sample.entryCount, status: 'ready' };
    await saveDictionary(appDb, ready);
    return ready;
}

/** Gives the dictionaries to list, after finishing whatever the last run of the app left half done. */
export async function recoverRecords(storage: DeviceStorage, saved: Dictionary[]): Promise<Dictionary[]> {
    const imports = saved
        .filter(({ id }) => id !== SAMPLE_ID)
        .map((record): Dictionary =>
            record.status === 'importing'
                ? { ...record, status: 'failed', failure: { reason: 'interrupted' } }
                : record,
        );
    for (const record of imports.filter(({ status }) => status !== 'ready')) {
        await tidyAway(storage, record);
    }

    const sample = saved.find(({ id }) => id === SAMPLE_ID);
    const isCurrent = sample?.status === 'ready' && sample.filePath === storage.sample.fileName;
    return [
        isCurrent ? sample : await installSample(storage, sample),
        ...imports.filter(({ status }) => status !== 'deleting'),
    ];
}
