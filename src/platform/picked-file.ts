import type { DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import type { ByteReader, PickedFile } from '@/models/files';

// A picked file on a phone. iOS hands over a copy in the app's inbox; Android, the user's original.

function createReader(file: File, nextTurn: () => Promise<unknown>, onClose: () => Promise<void>): ByteReader {
    let handle: FileHandle | null = null;

    function closeHandle(): void {
        const closing = handle;
        handle = null;
        closing?.close();
    }

    function readAt(offset: number, length: number): Uint8Array {
        handle ??= file.open(FileMode.ReadOnly);
        handle.offset = offset;
        return handle.readBytes(length);
    }

    return {
        async read(offset, length) {
            await nextTurn();
            try {
                return readAt(offset, length);
            } catch {
                // On Android the handle doesn't keep its content descriptor alive, so the garbage
                // collector can close that in the middle of a long read.
                closeHandle();
                return readAt(offset, length);
            }
        },
        close: () => onClose().finally(closeHandle),
    };
}

/** The size that the file itself has, for a provider that stated none. */
function measure(file: File): number | null {
    try {
        const handle = file.open(FileMode.ReadOnly);
        const { size } = handle;
        handle.close();
        return size || null;
    } catch {
        return null;
    }
}

/** Wraps what the picker gave. */
export function toPickedFile({ uri, name, size }: DocumentPickerAsset): PickedFile {
    const file = new File(uri);
    return {
        name,
        size: size || measure(file),
        async open() {
            // Reads are synchronous, and Android stops timers in the background. Awaiting a trivial
            // native call before each read is what lets the screen draw and hear Cancel.
            const idle = await openDatabaseAsync(':memory:', { useNewConnection: true });
            return createReader(
                file,
                () => idle.isInTransactionAsync(),
                () => idle.closeAsync(),
            );
        },
        async release() {
            if (Platform.OS === 'ios' && file.exists) {
                file.delete();
            }
        },
    };
}

/** Removes the picker's copies that an ended import left in the inbox. */
export async function removePickerCopies(): Promise<void> {
    if (Platform.OS !== 'ios') {
        return;
    }
    const temporary = new Directory(Paths.document.parentDirectory, 'tmp');
    for (const inbox of temporary.list()) {
        if (inbox instanceof Directory && inbox.name.endsWith('-Inbox')) {
            inbox.list().forEach((copy) => copy.delete());
        }
    }
}
