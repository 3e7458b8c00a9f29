import type { ByteStream } from '@/importing/byte-stream';
import { ImportError } from '@/importing/import-error';
import type { ByteWriter } from '@/models/files';

// Copies a picked database into the dictionaries folder. All later work is on the copy.

// Places in SQLite's file header: https://www.sqlite.org/fileformat.html#the_database_header
const HEADER = { bytes: 100, pageSize: 16, journalModes: 18, changeCount: 24, pageCount: 28, validFor: 92 };
const ROLLBACK_JOURNAL = 1;

/** Fails if the file is shorter than its header says. SQLite itself reads a cut page as zeros. */
export function checkDatabaseLength(head: Uint8Array, size: number): void {
    if (head.length < HEADER.bytes) {
        throw new ImportError({ reason: 'incomplete' });
    }
    const header = new DataView(head.buffer, head.byteOffset);
    const pageSize = header.getUint16(HEADER.pageSize) === 1 ? 65536 : header.getUint16(HEADER.pageSize);
    const countHolds = header.getUint32(HEADER.changeCount) === header.getUint32(HEADER.validFor);
    const pages = countHolds ? header.getUint32(HEADER.pageCount) : Math.ceil(size / pageSize);
    if (size < pages * pageSize) {
        throw new ImportError({ reason: 'incomplete' });
    }
}

/** Writes the stream, whose first piece holds the header, as a database that needs no WAL beside it. */
export async function copyDatabase(bytes: ByteStream, writer: ByteWriter): Promise<void> {
    try {
        const head = (await bytes()) ?? new Uint8Array(0);
        await writer.write(head.fill(ROLLBACK_JOURNAL, HEADER.journalModes, HEADER.journalModes + 2));
        let size = head.length;
        for (let piece = await bytes(); piece; piece = await bytes()) {
            await writer.write(piece);
            size += piece.length;
        }
        checkDatabaseLength(head, size);
        await writer.finish();
    } catch (error) {
        await writer.abandon().catch(() => {});
        throw error;
    }
}
