import { utf8toStringLoose } from '@exodus/bytes/utf8.js';

import { gather, streamRange } from '@/importing/byte-stream';
import { ImportError } from '@/importing/import-error';
import type { ByteReader } from '@/models/files';
import type { ImportFailure } from '@/models/import';

// Finds the dictionary in a zip through its central directory. fflate's streaming reader never
// looks there, yet it is the only place where every zip states its sizes and checksums.

export type ZipMember = {
    name: string;
    /** Where the packed bytes start in the zip. */
    offset: number;
    packedSize: number;
    size: number;
    crc: number;
    deflated: boolean;
};

type Listed = Omit<ZipMember, 'deflated'> & { method: number; encrypted: boolean };

const SIGNATURE = { local: 0x04034b50, listed: 0x02014b50, end: 0x06054b50, end64: 0x06064b50, locator: 0x07064b50 };
const RECORD_BYTES = { local: 30, listed: 46, end: 22, end64: 56, locator: 20 };
const METHOD = { stored: 0, deflated: 8 };
const MAX_COMMENT_BYTES = 0xffff;
const MAX_DIRECTORY_BYTES = 1024 * 1024;
/** Stands in a 32-bit field whose value is in the zip64 record. */
const SEE_ZIP64 = 0xffffffff;

const CLUTTER = /\/$|^__MACOSX\/|(^|\/)(\.[^/]*|thumbs\.db|desktop\.ini)$/i;
const DICTIONARY_NAME = /\.(csv|tsv|db|db3|sqlite|sqlite3)$/i;
const TEXT_NAME = /(^|\/)(?!readme|licen[cs]e)[^/]*\.txt$/i;

/** Office files are zips too. Each is known by a part that it always has. */
const OFFICE_PARTS = new Map<string, ImportFailure>([
    ['xl/workbook.xml', { reason: 'spreadsheet', type: 'xlsx' }],
    ['META-INF/manifest.xml', { reason: 'spreadsheet', type: 'ods' }],
    ['Index/Document.iwa', { reason: 'spreadsheet', type: 'numbers' }],
    ['word/document.xml', { reason: 'document', type: 'docx' }],
    ['ppt/presentation.xml', { reason: 'document', type: 'pptx' }],
]);

const uint32 = (view: DataView, at: number): number => view.getUint32(at, true);
const uint16 = (view: DataView, at: number): number => view.getUint16(at, true);
const uint64 = (view: DataView, at: number): number => uint32(view, at) + uint32(view, at + 4) * 2 ** 32;

function expectSignature(view: DataView, at: number, signature: number): void {
    if (uint32(view, at) !== signature) {
        throw new ImportError({ reason: 'damaged' });
    }
}

/** Reads a stretch of the zip. Like a DataView, it throws a RangeError outside its bounds. */
type ReadView = (offset: number, length: number) => Promise<DataView>;

async function readDirectory(read: ReadView, zipSize: number): Promise<DataView> {
    const tailBytes = Math.min(zipSize, RECORD_BYTES.locator + RECORD_BYTES.end + MAX_COMMENT_BYTES);
    const tail = await read(zipSize - tailBytes, tailBytes);
    let end = tailBytes - RECORD_BYTES.end;
    while (end >= 0 && uint32(tail, end) !== SIGNATURE.end) {
        end--;
    }
    if (end < 0) {
        throw new ImportError({ reason: 'incomplete' });
    }
    let [length, offset] = [uint32(tail, end + 12), uint32(tail, end + 16)];
    const locator = end - RECORD_BYTES.locator;
    if (locator >= 0 && uint32(tail, locator) === SIGNATURE.locator) {
        const end64 = await read(uint64(tail, locator + 8), RECORD_BYTES.end64);
        expectSignature(end64, 0, SIGNATURE.end64);
        [length, offset] = [uint64(end64, 40), uint64(end64, 48)];
    }
    if (length > MAX_DIRECTORY_BYTES) {
        throw new ImportError({ reason: 'zipContents' });
    }
    return read(offset, length);
}

function listMembers(directory: DataView): Listed[] {
    const members: Listed[] = [];
    for (let at = 0; at < directory.byteLength;) {
        expectSignature(directory, at, SIGNATURE.listed);
        const nameAt = at + RECORD_BYTES.listed;
        const extraAt = nameAt + uint16(directory, at + 28);
        const commentAt = extraAt + uint16(directory, at + 30);

        // The zip64 field, id 1, holds in this order those of the three values that did not fit.
        let field = extraAt;
        while (field + 4 <= commentAt && uint16(directory, field) !== 1) {
            field += 4 + uint16(directory, field + 2);
        }
        let wideAt = field - 4;
        const [size, packedSize, offset] = [24, 20, 42]
            .map((place) => uint32(directory, at + place))
            .map((value) => (value === SEE_ZIP64 ? uint64(directory, (wideAt += 8)) : value));

        members.push({
            name: utf8toStringLoose(new Uint8Array(directory.buffer, nameAt, extraAt - nameAt)),
            encrypted: (uint16(directory, at + 8) & 1) === 1,
            method: uint16(directory, at + 10),
            crc: uint32(directory, at + 16),
            size,
            packedSize,
            offset,
        });
        at = commentAt + uint16(directory, at + 32);
    }
    return members;
}

function chooseMember(members: Listed[]): Listed {
    const [officeFile] = members.flatMap(({ name }) => OFFICE_PARTS.get(name) ?? []);
    if (officeFile) {
        throw new ImportError(officeFile);
    }
    const files = members.filter(({ name }) => !CLUTTER.test(name));
    // Names matter only to pass over a readme, a licence or a program beside the dictionary.
    const named = [DICTIONARY_NAME, TEXT_NAME].map((pattern) => files.filter(({ name }) => pattern.test(name)));
    const candidates = files.length > 1 ? (named.find((some) => some.length > 0) ?? []) : files;
    if (candidates.length === 0) {
        throw new ImportError({ reason: 'zipContents' });
    }
    const member = candidates.reduce((largest, other) => (other.size > largest.size ? other : largest));
    if (files.some(({ name, size }) => name === `${member.name}-wal` && size > 0)) {
        throw new ImportError({ reason: 'liveWal' });
    }
    if (member.encrypted || !Object.values(METHOD).includes(member.method)) {
        throw new ImportError({ reason: 'zipUnsupported' });
    }
    return member;
}

/** Locates the zip's CSV or database; the largest, if it has several. */
export async function findZipMember(reader: ByteReader, zipSize: number): Promise<ZipMember> {
    const read: ReadView = async (offset, length) => {
        if (offset + length > zipSize) {
            throw new RangeError('Past the end of the zip');
        }
        return new DataView((await gather(streamRange(reader, offset, length, length), length)).buffer);
    };
    try {
        const { name, offset, method, packedSize, size, crc } = chooseMember(
            listMembers(await readDirectory(read, zipSize)),
        );
        const local = await read(offset, RECORD_BYTES.local);
        expectSignature(local, 0, SIGNATURE.local);
        const headerBytes = RECORD_BYTES.local + uint16(local, 26) + uint16(local, 28);
        return { name, offset: offset + headerBytes, packedSize, size, crc, deflated: method === METHOD.deflated };
    } catch (error) {
        throw (error as Error).name === 'RangeError' ? new ImportError({ reason: 'damaged' }) : error;
    }
}
