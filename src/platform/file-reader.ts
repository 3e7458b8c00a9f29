import { FileMode, type File, type FileHandle } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import type { ByteReader } from '@/models/files';

// Reads a file on a phone, a piece at a time.

/** Opens a reader. */
export async function openReader(file: File): Promise<ByteReader> {
    // Reads are synchronous, and Android stops timers in the background. Awaiting a trivial native call
    // before each read is what lets the screen draw and hear Cancel.
    const idle = await openDatabaseAsync(':memory:', { useNewConnection: true });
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
            await idle.isInTransactionAsync();
            try {
                return readAt(offset, length);
            } catch {
                // On Android the handle doesn't keep its content descriptor alive, so the garbage
                // collector can close that in the middle of a long read.
                closeHandle();
                return readAt(offset, length);
            }
        },
        close: () => idle.closeAsync().finally(closeHandle),
    };
}
