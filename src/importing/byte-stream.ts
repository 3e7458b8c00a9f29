import { ImportError } from '@/importing/import-error';
import { DiskFullError } from '@/models/disk-full';
import type { ByteReader, PickedFile } from '@/models/files';

// Reads a picked file piece by piece.

/** One piece of CSV is one step of work on the JavaScript thread. */
export const PIECE_BYTES = 128 * 1024;

/** Gives the next piece, never an empty one, or null at the end. */
export type ByteStream = () => Promise<Uint8Array | null>;

/** Handles a failed open or read: the file's provider can't serve it, unless opening had to copy it and ran out of space. */
function refuseUnreadable(error: unknown): never {
    throw error instanceof ImportError || error instanceof DiskFullError
        ? error
        : new ImportError({ reason: 'unreadable' });
}

/** Opens the file for the length of `work`. */
export async function withReader<Result>(
    file: PickedFile,
    work: (reader: ByteReader) => Promise<Result>,
): Promise<Result> {
    const reader = await file.open().catch(refuseUnreadable);
    try {
        return await work(reader);
    } finally {
        await reader.close().catch(() => {});
    }
}

/** Streams `length` bytes from `start`, or all that there is when `length` is null. Fewer is a failure. */
export function streamRange(reader: ByteReader, start: number, length: number | null, pieceBytes: number): ByteStream {
    let done = 0;
    return async () => {
        if (done === length) {
            return null;
        }
        const piece = await reader
            .read(start + done, Math.min(pieceBytes, (length ?? Infinity) - done))
            .catch(refuseUnreadable);
        if (piece.length > 0) {
            done += piece.length;
            return piece;
        }
        if (length !== null) {
            throw new ImportError({ reason: start + done === 0 ? 'unreadable' : 'incomplete' });
        }
        return null;
    };
}

/** Takes pieces until it has `length` bytes or more, or the stream ends, and joins them. */
export async function gather(stream: ByteStream, length: number): Promise<Uint8Array> {
    const pieces: Uint8Array[] = [];
    let size = 0;
    while (size < length) {
        const piece = await stream();
        if (!piece) {
            break;
        }
        pieces.push(piece);
        size += piece.length;
    }
    const joined = new Uint8Array(size);
    let offset = 0;
    for (const piece of pieces) {
        joined.set(piece, offset);
        offset += piece.length;
    }
    return joined;
}

/** The stream again from its start, after `head` was gathered from it. */
export function rewound(head: Uint8Array, rest: ByteStream): ByteStream {
    let waiting = head.length > 0;
    return async () => {
        if (!waiting) {
            return rest();
        }
        waiting = false;
        return head;
    };
}
