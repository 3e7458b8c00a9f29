import { gather, PIECE_BYTES, rewound, streamRange, type ByteStream } from '@/importing/byte-stream';
import { HEAD_BYTES } from '@/importing/csv/head';
import { fileTypeOf } from '@/importing/file-type';
import { ImportError } from '@/importing/import-error';
import { findZipMember } from '@/importing/zip/directory';
import { streamZipMember } from '@/importing/zip/stream';
import type { ByteReader, PickedFile } from '@/models/files';
import type { ImportFormat } from '@/models/import';

// Works out what a picked file holds, from its first bytes, and opens that as a stream.

export type Content = {
    format: ImportFormat;
    /** The first bytes, which the stream gives again. */
    head: Uint8Array;
    bytes: ByteStream;
    /** The unpacked size, where it is known. */
    size: number | null;
    /** The content's name in its zip, or null if there is no zip. */
    zipMember: string | null;
};

async function identify(stream: ByteStream, name: string): Promise<Omit<Content, 'size' | 'zipMember'> | 'zip'> {
    const head = await gather(stream, HEAD_BYTES);
    const type = fileTypeOf(head, name);
    if (typeof type === 'object') {
        throw new ImportError(type);
    }
    return type === 'zip' ? type : { format: type, head, bytes: rewound(head, stream) };
}

/** Opens the file, or the dictionary inside it if it is a zip. A known file of another kind is refused by name. */
export async function openContent(reader: ByteReader, { name, size }: PickedFile): Promise<Content> {
    const plain = await identify(streamRange(reader, 0, size, PIECE_BYTES), name);
    if (plain !== 'zip') {
        return { ...plain, size, zipMember: null };
    }
    if (size === null) {
        // A zip's directory is at its end.
        throw new ImportError({ reason: 'unreadable' });
    }
    const member = await findZipMember(reader, size);
    const unpacked = await identify(streamZipMember(reader, member), member.name);
    if (unpacked === 'zip') {
        throw new ImportError({ reason: 'zipContents' });
    }
    return { ...unpacked, size: member.size, zipMember: member.name };
}
