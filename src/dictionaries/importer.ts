import { importAsDictionary } from '@/dictionaries/recorded-import';
import type { DeviceStorage } from '@/dictionaries/records';
import type { StateHolder } from '@/dictionaries/state';
import { FIRST_PROGRESS } from '@/importing/tracker';
import { SAMPLE_ID } from '@/models/dictionary';
import type { DictionaryStore, ImportJob } from '@/models/dictionary-store';
import type { PickedFile } from '@/models/files';
import type { ImportFormat, ImportProgress } from '@/models/import';

// The store's one import job.

/** Rendering shares the JavaScript thread with parsing, so progress within a stage is shown no more often. */
const PROGRESS_INTERVAL_MS = 100;

/** Makes the store's import actions, which keep `job` in the state up to date. */
export function createImporter(
    storage: DeviceStorage,
    state: StateHolder,
): Pick<DictionaryStore, 'importFile' | 'cancelImport'> {
    let shownAt = 0;
    function showProgress(progress: ImportProgress): void {
        const { job } = state.get();
        if (
            job?.state === 'running' &&
            (job.progress.stage !== progress.stage || Date.now() - shownAt >= PROGRESS_INTERVAL_MS)
        ) {
            shownAt = Date.now();
            state.update({ job: { ...job, progress } });
        }
    }

    function isCancelled(): boolean {
        const { job } = state.get();
        return job?.state === 'running' && job.cancelling;
    }

    async function importFile(file: PickedFile, expectedFormat: ImportFormat): Promise<void> {
        const { name } = file;
        if (state.get().job?.state === 'running') {
            return file.release().catch(() => {});
        }
        const limit = storage.folder.limits?.importedDictionaries ?? Infinity;
        if (
            state.get().dictionaries.filter(({ id, status }) => id !== SAMPLE_ID && status === 'ready').length >= limit
        ) {
            state.update({ job: { name, state: 'failed', failure: { reason: 'browserCount', limit } } });
            return file.release().catch(() => {});
        }

        state.update({ job: { name, state: 'running', progress: FIRST_PROGRESS, cancelling: false } });
        const { id, outcome, listed } = await importAsDictionary(storage, {
            file,
            expectedFormat,
            onProgress: showProgress,
            isCancelled,
        });
        await file.release().catch(() => {});
        const job: ImportJob =
            outcome.kind === 'imported'
                ? { name, state: 'imported', dictionaryId: id, summary: outcome.summary }
                : { name, state: 'failed', failure: outcome.failure };
        const { dictionaries } = state.get();
        state.update({ dictionaries: listed ? [...dictionaries, listed] : dictionaries, job });
    }

    return {
        importFile,
        cancelImport() {
            const { job } = state.get();
            if (job?.state === 'running') {
                state.update({ job: { ...job, cancelling: true } });
            }
        },
    };
}
