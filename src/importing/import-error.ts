import type { ImportFailure } from '@/models/import';

// Carries an expected failure out of the import's depths; `failureOf` turns it back into data.

export class ImportError extends Error {
    readonly failure: ImportFailure;

    constructor(failure: ImportFailure) {
        super(failure.reason);
        this.failure = failure;
    }
}

// Native modules pass on only the text of SQLite's and the system's errors.
const DISK_FULL = /disk is full|no space left|enough space|out of space|ENOSPC|EDQUOT|quota/i;
const DAMAGED = /malformed|not a database|unsupported file format/i;

/** The failure to show for anything that an import threw. */
export function failureOf(error: unknown): ImportFailure {
    if (error instanceof ImportError) {
        return error.failure;
    }
    const detail = (error as Error | null)?.message ?? String(error);
    if (DISK_FULL.test(detail)) {
        return { reason: 'diskFull' };
    }
    return DAMAGED.test(detail) ? { reason: 'damaged' } : { reason: 'unexpected', detail };
}
