import { File, FileMode } from 'expo-file-system';

import { measureLimits } from '@/importing/size-limits';
import type { PickedFile } from '@/models/files';
import { dictionaryFolder } from '@/platform/dictionary-folder';
import { rethrowWriteError } from '@/platform/disk-space';
import { newCopy, takeFromInbox } from '@/platform/file-copies';
import { openReader } from '@/platform/file-reader';

// A picked or opened file on a phone. iOS hands over a copy; Android, the user's original.

/** Null if the file can't be opened in place. Android can only do that for the URI of a document. */
function probe(file: File): { size: number | null } | null {
    try {
        const handle = file.open(FileMode.ReadOnly);
        const { size } = handle;
        handle.close();
        return { size };
    } catch {
        return null;
    }
}

async function copyOf(original: File, size: number | null): Promise<File> {
    // A copy has no progress and can't be cancelled, so a file that would be refused is refused before it.
    const checkSize = await measureLimits(dictionaryFolder, 'csv');
    checkSize(size ?? 0);
    const copy = newCopy();
    try {
        await original.copy(copy).catch(rethrowWriteError);
        return copy;
    } catch (error) {
        remove(copy);
        throw error;
    }
}

function remove(copy: File | null): void {
    if (copy?.exists) {
        copy.delete();
    }
}

/** Wraps a file that the picker or another app gave. */
export function toPickedFile(given: { uri: string; name: string; size?: number }): PickedFile {
    const original = new File(given.uri);
    const taken = takeFromInbox(original);
    const inPlace = probe(taken ?? original);
    const size = given.size || (inPlace ? inPlace.size : original.size) || null;
    // A preview and the import after it share one copy.
    let copy: Promise<File> | null = taken && Promise.resolve(taken);

    return {
        name: given.name,
        size,
        async open() {
            if (!inPlace) {
                copy ??= copyOf(original, size).catch((error: unknown) => {
                    copy = null;
                    throw error;
                });
            }
            return openReader((await copy) ?? original);
        },
        release: async () => remove((await copy?.catch(() => null)) ?? null),
    };
}
