import { gather, rewound, streamRange, type ByteStream } from '@/importing/byte-stream';
import { findCsvHeader, HEADER_SEARCH_BYTES, type CsvHeader } from '@/importing/csv/header';
import { fileTypeOf } from '@/importing/file-type';
import { ImportError } from '@/importing/import-error';
import { checkDatabaseLength } from '@/importing/sqlite/copy';
import { findZipMember } from '@/importing/zip/directory';
import { streamZipMember } from '@/importing/zip/stream';
import type { ByteReader } from '@/models/files';
import type { ImportFormat } from '@/models/import';

// Works out what a picked file holds, from its first bytes, and opens that as a stream.

/** One piece of CSV is one step of work on the JavaScript thread. */
const PIECE_BYTES = 128 * 1024;

export type Source = {
    bytes: ByteStream;
    /** The unpacked size, where it is known. */
    size: number | null;
    zipped: boolean;
} & ({ format: 'csv'; header: CsvHeader } | { format: 'sqlite' });

async function identify(
    stream: ByteStream,
    size: number | null,
    zipped: boolean,
    expectedFormat: ImportFormat,
): Promise<Source | 'zip'> {
    const head = await gather(stream, HEADER_SEARCH_BYTES);
    const content = { bytes: rewound(head, stream), size, zipped };
    const type = fileTypeOf(head);
    if (typeof type === 'object') {
        throw new ImportError(type);
    }
    if (type === 'zip') {
        return type;
    }
    if (type === 'sqlite') {
        checkDatabaseLength(head, size ?? Infinity);
        return { ...content, format: type };
    }
    try {
        return { ...content, format: type, header: findCsvHeader(head) };
    } catch (error) {
        // Advice about CSV headers and encodings would puzzle someone who meant to pick a database.
        throw expectedFormat === 'sqlite' ? new ImportError({ reason: 'incompatible' }) : error;
    }
}

/** Opens the file's content, or refuses it. Either button takes either format. */
export async function openSource(
    reader: ByteReader,
    size: number | null,
    expectedFormat: ImportFormat,
): Promise<Source> {
    const plain = await identify(streamRange(reader, 0, size, PIECE_BYTES), size, false, expectedFormat);
    if (plain !== 'zip') {
        return plain;
    }
    if (size === null) {
        // A zip's directory is at its end.
        throw new ImportError({ reason: 'unreadable' });
    }
    const member = await findZipMember(reader, size);
    const unpacked = await identify(streamZipMember(reader, member), member.size, true, expectedFormat);
    if (unpacked === 'zip') {
        throw new ImportError({ reason: 'zipContents' });
    }
    return unpacked;
}
