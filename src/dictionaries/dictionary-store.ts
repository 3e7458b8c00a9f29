import { createReader } from '@/dictionaries/reader';
import { importAsDictionary } from '@/dictionaries/recorded-import';
import { installSample, recoverRecords, tidyAway, type DeviceStorage } from '@/dictionaries/records';
import { FIRST_PROGRESS } from '@/importing/tracker';
import { SAMPLE_ID, type Dictionary } from '@/models/dictionary';
import type { ImportJob, DictionaryStore, StoreState } from '@/models/dictionary-store';
import type { PickedFile } from '@/models/files';
import type { ImportFormat, ImportProgress } from '@/models/import';
import { saveDictionary } from '@/storage/dictionary-storage';
import { loadSettings, saveSetting } from '@/storage/settings-storage';

// The dictionary store's state, which the screens subscribe to, and the actions that change it.

/** Rendering shares the JavaScript thread with parsing, so progress within a stage is shown no more often. */
const PROGRESS_INTERVAL_MS = 100;

/** Opens the dictionary store: recovers from an interrupted import or delete, and installs the sample if need be. */
export async function openDictionaryStore(storage: DeviceStorage): Promise<DictionaryStore> {
    const [recovered, settings] = await Promise.all([recoverRecords(storage), loadSettings(storage.store)]);
    const reader = createReader(storage.folder);
    const listeners = new Set<() => void>();
    let activeId = settings.activeDictionaryId;
    let state: StoreState = {
        dictionaries: recovered,
        active: activeAmong(recovered),
        answering: activeAmong(recovered),
        job: null,
    };

    function activeAmong(dictionaries: Dictionary[]): Dictionary {
        return dictionaries.find(({ id, status }) => id === activeId && status === 'ready') ?? dictionaries[0];
    }

    function update({ dictionaries = state.dictionaries, job = state.job }: Partial<StoreState>): void {
        state = { dictionaries, active: activeAmong(dictionaries), answering: activeAmong(dictionaries), job };
        listeners.forEach((listener) => listener());
    }

    let shownAt = 0;
    function showProgress(progress: ImportProgress): void {
        const { job } = state;
        if (
            job?.state === 'running' &&
            (job.progress.stage !== progress.stage || Date.now() - shownAt >= PROGRESS_INTERVAL_MS)
        ) {
            shownAt = Date.now();
            update({ job: { ...job, progress } });
        }
    }

    async function importFile(file: PickedFile, expectedFormat: ImportFormat): Promise<void> {
        const { name } = file;
        if (state.job?.state === 'running') {
            return file.release().catch(() => {});
        }
        const limit = storage.folder.limits?.importedDictionaries ?? Infinity;
        if (state.dictionaries.filter(({ id, status }) => id !== SAMPLE_ID && status === 'ready').length >= limit) {
            update({ job: { name, state: 'failed', failure: { reason: 'browserCount', limit } } });
            return file.release().catch(() => {});
        }

        update({ job: { name, state: 'running', progress: FIRST_PROGRESS, cancelling: false } });
        const { id, outcome, listed } = await importAsDictionary(storage, {
            file,
            expectedFormat,
            onProgress: showProgress,
            isCancelled: () => state.job?.state === 'running' && state.job.cancelling,
        });
        const job: ImportJob =
            outcome.kind === 'imported'
                ? { name, state: 'imported', dictionaryId: id, summary: outcome.summary }
                : { name, state: 'failed', failure: outcome.failure };
        update({ dictionaries: listed ? [...state.dictionaries, listed] : state.dictionaries, job });
    }

    return {
        getState: () => state,
        subscribe(listener) {
            listeners.add(listener);
            return () => void listeners.delete(listener);
        },
        async read(id, work) {
            const [sample] = state.dictionaries;
            const record = state.dictionaries.find((listed) => listed.id === id && listed.status === 'ready');
            if (!record) {
                return { kind: 'unreadable' };
            }
            const files = { dictionary: record.filePath, bundled: sample.filePath };
            return reader.read(files, work, id === SAMPLE_ID ? () => installSample(storage, sample) : undefined);
        },
        async activate(id) {
            if (!state.dictionaries.some((record) => record.id === id && record.status === 'ready')) {
                return;
            }
            await saveSetting(storage.store, 'activeDictionaryId', id);
            activeId = id;
            update({});
        },
        async remove(id) {
            const record = state.dictionaries.find((listed) => listed.id === id);
            if (!record || id === SAMPLE_ID) {
                return;
            }
            const deleting: Dictionary = { ...record, status: 'deleting' };
            await saveDictionary(storage.appDb, deleting);
            update({ dictionaries: state.dictionaries.filter((listed) => listed.id !== id) });
            await reader.release();
            await tidyAway(storage, deleting);
        },
        importFile,
        cancelImport() {
            if (state.job?.state === 'running') {
                update({ job: { ...state.job, cancelling: true } });
            }
        },
    };
}
