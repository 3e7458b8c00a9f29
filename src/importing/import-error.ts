import { DiskFullError } from '@/models/disk-full';
import type { ImportFailure } from '@/models/import';

// Carries an expected failure out of the import's depths; `failureOf` turns it back into data.

export class ImportError extends Error {
    readonly failure: ImportFailure;

    constructor(failure: ImportFailure) {
        super(failure.reason);
        this.failure = failure;
    }
}

// Native modules pass on only the text of an error. SQLite's own words and Node's codes are never translated.
const DISK_FULL = /disk is full|ENOSPC|EDQUOT/i;
const DAMAGED = /malformed|not a database|unsupported file format/i;

/** The failure to show for anything that an import threw. */
export function failureOf(error: unknown): ImportFailure {
    if (error instanceof ImportError) {
        return error.failure;
    }
    const detail = (error as Error | null)?.message ?? String(error);
    if (DAMAGED.test(detail)) {
        return { reason: 'damaged' };
    }
    return error instanceof DiskFullError || DISK_FULL.test(detail)
        ? { reason: 'diskFull' }
        : { reason: 'unexpected', detail };
}
