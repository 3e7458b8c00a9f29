import { ImportError } from '@/importing/import-error';
import type { DictionaryFolder } from '@/models/files';
import type { ImportFormat } from '@/models/import';

// The limits on an import's size: the product's own, the browser's, and the free space.

const MAX_UNPACKED_BYTES = 4 * 1024 ** 3;
const SPACE_FACTOR = 3;
const MEGABYTE = 1e6;

/** Gives a check that throws if a file of that many unpacked bytes can't be imported. */
export async function measureLimits(folder: DictionaryFolder, format: ImportFormat): Promise<(size: number) => void> {
    const free = await folder.freeBytes();
    const browserLimit = format === 'sqlite' ? folder.limits?.databaseBytes : undefined;
    return (size) => {
        if (size > MAX_UNPACKED_BYTES) {
            throw new ImportError({ reason: 'tooLarge' });
        }
        if (browserLimit !== undefined && size > browserLimit) {
            throw new ImportError({ reason: 'browserSize', limitMb: Math.floor(browserLimit / MEGABYTE) });
        }
        if (size * SPACE_FACTOR > free) {
            const neededMb = Math.ceil((size * SPACE_FACTOR) / MEGABYTE);
            throw new ImportError({ reason: 'noSpace', neededMb, freeMb: Math.floor(free / MEGABYTE) });
        }
    };
}
