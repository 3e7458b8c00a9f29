import { ImportError } from '@/importing/import-error';
import type { ImportProgress, ImportStage, SkippedRows, SkipReason } from '@/models/import';

// An import's running state: its progress, its skipped rows, and whether it has been cancelled.

export type ImportWatcher = { onProgress(progress: ImportProgress): void; isCancelled(): boolean };

export type Tracker = {
    /** Reports progress, or throws if the import is cancelled. Every step calls it. */
    step(change: Partial<ImportProgress>): void;
    /** Starts a stage whose length isn't known yet. */
    enter(stage: ImportStage): void;
    skip(reason: SkipReason, first: number, count?: number): void;
    skipped(): SkippedRows[];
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

/** Makes the tracker for one import. */
export function createTracker(watcher: ImportWatcher): Tracker {
    let progress = FIRST_PROGRESS;
    const skipped = new Map<SkipReason, SkippedRows>();

    function step(change: Partial<ImportProgress>): void {
        if (watcher.isCancelled()) {
            throw new ImportError({ reason: 'cancelled' });
        }
        progress = { ...progress, ...change };
        watcher.onProgress(progress);
    }

    return {
        step,
        enter: (stage) => step({ stage, fraction: null }),
        skip(reason, first, count = 1) {
            const before = skipped.get(reason);
            skipped.set(reason, {
                reason,
                count: (before?.count ?? 0) + count,
                first: before?.first ?? first,
                words: [],
            });
        },
        skipped: () => [...skipped.values()].sort((a, b) => a.first - b.first),
    };
}
