import { ImportError } from '@/importing/import-error';
import { secondsLeft } from '@/importing/time-left';
import type { ImportFormat, ImportProgress, ImportStage } from '@/models/import';

// An import's running state: its progress, and whether it has been cancelled.

export type ImportWatcher = { onProgress(progress: ImportProgress): void; isCancelled(): boolean };

export type Tracker = {
    /** Reports progress, or throws if the import is cancelled. Every step calls it. */
    step(change: Partial<ImportProgress>): void;
    /** Starts a stage whose length isn't known yet. */
    enter(stage: ImportStage): void;
};

export const FIRST_PROGRESS: ImportProgress = {
    stage: 'checking',
    rows: 0,
    bytes: 0,
    totalBytes: null,
    fraction: null,
    zipped: false,
    secondsLeft: null,
};

/** Makes the tracker for one import, whose clock starts now. */
export function createTracker(watcher: ImportWatcher, format: ImportFormat): Tracker {
    const startedAt = Date.now();
    let progress = FIRST_PROGRESS;

    function step(change: Partial<ImportProgress>): void {
        if (watcher.isCancelled()) {
            throw new ImportError({ reason: 'cancelled' });
        }
        progress = { ...progress, ...change };
        progress.secondsLeft = secondsLeft(format, progress, (Date.now() - startedAt) / 1000);
        watcher.onProgress(progress);
    }

    return { step, enter: (stage) => step({ stage, fraction: null }) };
}
