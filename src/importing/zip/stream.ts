import { buf as crc32 } from 'crc-32';
import { Inflate } from 'fflate';

import { PIECE_BYTES, streamRange, type ByteStream } from '@/importing/byte-stream';
import { ImportError } from '@/importing/import-error';
import type { ZipMember } from '@/importing/zip/directory';
import type { ByteReader } from '@/models/files';

// Unpacks one member of a zip as a stream, checking its size and checksum.

/** Small, since memory and the time between yields both follow the compression ratio. */
const PACKED_PIECE_BYTES = 32 * 1024;

function inflated(packed: ByteStream): ByteStream {
    const ready: Uint8Array[] = [];
    const inflater = new Inflate((piece) => {
        // Repetitive text unpacks a thousandfold, and is handed on no faster than a plain file would be.
        for (let start = 0; start < piece.length; start += PIECE_BYTES) {
            ready.push(piece.subarray(start, start + PIECE_BYTES));
        }
    });
    let ended = false;
    return async () => {
        while (ready.length === 0 && !ended) {
            const piece = await packed();
            ended = piece === null;
            try {
                inflater.push(piece ?? new Uint8Array(0), ended);
            } catch {
                throw new ImportError({ reason: 'damaged' });
            }
        }
        return ready.shift() ?? null;
    };
}

/** Streams the member's bytes. The last piece is given only if the checksum holds. */
export function streamZipMember(reader: ByteReader, member: ZipMember): ByteStream {
    const packed = streamRange(reader, member.offset, member.packedSize, PACKED_PIECE_BYTES);
    const unpacked = member.deflated ? inflated(packed) : packed;
    let size = 0;
    let crc = 0;
    return async () => {
        const piece = await unpacked();
        if (piece) {
            size += piece.length;
            crc = crc32(piece, crc);
        }
        const atEnd = !piece || size >= member.size;
        if (atEnd && (size !== member.size || crc >>> 0 !== member.crc)) {
            throw new ImportError({ reason: 'damaged' });
        }
        return piece;
    };
}
