import { DiskFullError } from '@/models/disk-full';

// A browser's free space: what is left of the site's quota.

const PROBE_NAME = 'space-probe';
const PROBE_BYTES = 1e6;

/** The bytes that the app may use, as far as the browser tells. */
export async function freeBytes(): Promise<number> {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
}

/** Tries a small write. Chromium's estimate is the same however full the disk is, so that sites can't track it. */
async function isQuotaSpent(): Promise<boolean> {
    const root = await navigator.storage.getDirectory();
    try {
        const probe = await (await root.getFileHandle(PROBE_NAME, { create: true })).createWritable();
        await probe.write(new Uint8Array(PROBE_BYTES)).finally(() => probe.abort().catch(() => {}));
        return false;
    } catch (error) {
        return error instanceof DOMException && error.name === 'QuotaExceededError';
    } finally {
        await root.removeEntry(PROBE_NAME).catch(() => {});
    }
}

/** Rethrows the error of a failed write, as a DiskFullError if the quota is spent. SQLite only says "I/O error". */
export async function rethrowWriteError(error: unknown): Promise<never> {
    throw (await isQuotaSpent().catch(() => false)) ? new DiskFullError(error) : error;
}
