import { Paths } from 'expo-file-system';
import { getFreeDiskStorageAsync } from 'expo-file-system/legacy';

import { DiskFullError } from '@/models/disk-full';

// A phone's free space.

/** Both systems refuse an app's writes a little before the space is all gone. */
const NEARLY_FULL_BYTES = 32e6;

/** The bytes that the app may use. Only the legacy call counts what iOS would purge to make space. */
export const freeBytes = (): Promise<number> => getFreeDiskStorageAsync();

/**
 * Rethrows the error of a failed write, as a DiskFullError if the disk is nearly full. The space is measured
 * because iOS words its errors in the user's language and passes on no code.
 */
export async function rethrowWriteError(error: unknown): Promise<never> {
    // Each figure can count space that a write doesn't get: iOS's purgeable space, and Android's reserve.
    const left = Math.min(await freeBytes().catch(() => Infinity), Paths.availableDiskSpace ?? Infinity);
    throw left < NEARLY_FULL_BYTES ? new DiskFullError(error) : error;
}
