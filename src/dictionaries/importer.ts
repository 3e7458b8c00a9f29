import { importAsDictionary } from '@/dictionaries/recorded-import';
import type { DeviceStorage } from '@/dictionaries/records';
import type { StateHolder } from '@/dictionaries/state';
import { previewCsv } from '@/importing/csv/preview';
import { FIRST_PROGRESS } from '@/importing/tracker';
import { SAMPLE_ID, type Dictionary } from '@/models/dictionary';
import type { ImportActions, ImportJob, ListPreview } from '@/models/dictionary-store';
import type { PickedFile } from '@/models/files';
import { offersPreview, type CsvChoices, type ImportFormat, type ImportProgress } from '@/models/import';

// The store's one import job. It owns the picked file, and holds on to it only while a preview is on offer.

/** Rendering shares the JavaScript thread with parsing, so progress within a stage is shown no more often. */
const PROGRESS_INTERVAL_MS = 100;

/** A file that waits for the user's choices, and the failed row that its last try left in the list. */
type HeldFile = { file: PickedFile; failedId: string | null };

const release = (file: PickedFile): Promise<void> => file.release().catch(() => {});

/** The file's name, numbered from the second import of it on. */
function unusedName(fileName: string, imports: Dictionary[]): string {
    let name = fileName;
    for (let copy = 2; imports.some((record) => record.name === name); copy++) {
        name = `${fileName} (${copy})`;
    }
    return name;
}

/** The file's first rows, with the given columns or else the likely ones. Null if it can't be read. */
async function previewOf(file: PickedFile, choices?: CsvChoices): Promise<ListPreview | null> {
    const { encoding = 'utf-8', columns } = choices ?? {};
    const outcome = await previewCsv(file, encoding);
    if (outcome.kind === 'failed') {
        return null;
    }
    const { rows, decodes, likely } = outcome.preview;
    return { encoding, rows, decodes, columns: columns ?? likely };
}

/** Makes the store's import actions, which keep `job` in the state up to date. */
export function createImporter(
    storage: DeviceStorage,
    state: StateHolder,
    remove: (id: string) => Promise<void>,
): ImportActions {
    let held: HeldFile | null = null;
    let latestPreview: Promise<ListPreview | null> | null = null;
    let shownAt = 0;

    function takeHeld(): HeldFile | null {
        const taken = held;
        held = null;
        latestPreview = null;
        return taken;
    }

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

    async function run(
        { file, failedId }: HeldFile,
        expectedFormat: ImportFormat,
        choices?: CsvChoices,
    ): Promise<void> {
        const imports = state.get().dictionaries.filter(({ id, status }) => id !== SAMPLE_ID && status === 'ready');
        const name = unusedName(file.name, imports);
        const limit = storage.folder.limits?.importedDictionaries ?? Infinity;
        if (imports.length >= limit) {
            state.update({ job: { name, state: 'failed', failure: { reason: 'browserCount', limit }, preview: null } });
            return release(file);
        }

        state.update({ job: { name, state: 'running', progress: FIRST_PROGRESS, cancelling: false } });
        if (failedId) {
            // This try takes the place of the last one.
            await remove(failedId).catch(() => {});
        }
        const request = { file, expectedFormat, choices, onProgress: showProgress, isCancelled };
        const { id, outcome, listed } = await importAsDictionary(storage, name, request);
        const preview =
            outcome.kind === 'failed' && offersPreview(outcome.failure) ? await previewOf(file, choices) : null;
        if (preview) {
            held = { file, failedId: listed?.id ?? null };
        } else {
            await release(file);
        }
        const job: ImportJob =
            outcome.kind === 'imported'
                ? { name, state: 'imported', dictionaryId: id, summary: outcome.summary }
                : { name, state: 'failed', failure: outcome.failure, preview };
        const { dictionaries } = state.get();
        state.update({ dictionaries: listed ? [...dictionaries, listed] : dictionaries, job });
    }

    async function closePreview(): Promise<void> {
        const taken = takeHeld();
        const { job } = state.get();
        if (taken && job?.state === 'failed') {
            state.update({ job: { ...job, preview: null } });
            await release(taken.file);
        }
    }

    return {
        async importFile(file, expectedFormat) {
            if (state.get().job?.state === 'running') {
                return release(file);
            }
            await Promise.all([closePreview(), run({ file, failedId: null }, expectedFormat)]);
        },
        cancelImport() {
            const { job } = state.get();
            if (job?.state === 'running') {
                state.update({ job: { ...job, cancelling: true } });
            }
        },
        async previewAs(encoding) {
            if (!held) {
                return;
            }
            const request = previewOf(held.file, { encoding });
            latestPreview = request;
            const preview = await request;
            const { job } = state.get();
            if (request !== latestPreview || job?.state !== 'failed') {
                return;
            }
            state.update({ job: preview ? { ...job, preview } : { ...job, failure: { reason: 'unreadable' } } });
            if (!preview) {
                await closePreview();
            }
        },
        async importPreviewed(choices) {
            const taken = takeHeld();
            if (taken) {
                await run(taken, 'csv', choices);
            }
        },
        closePreview,
    };
}
