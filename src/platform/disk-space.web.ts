import { DiskFullError } from '@/models/disk-full';

// A browser's free space: what is left of the site's quota.

/** SQLITE_IOERR and SQLITE_FULL. The first is all that SQLite learns when the browser refuses a write. */
const REFUSED_WRITE = /Error code (10|13):/;

/** The bytes that the app may use, as far as the browser tells. */
export async function freeBytes(): Promise<number> {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
}

/** Rethrows the error of a failed write, as a DiskFullError if the browser refused it. */
export async function rethrowWriteError(error: unknown): Promise<never> {
    throw REFUSED_WRITE.test(String(error)) ? new DiskFullError(error) : error;
}
