import type { ImportFailure } from '@/models/import';

// Tells what a file is by its first bytes; names and MIME types can't be trusted.

const SIGNATURE_BYTES = 256;

/** Each signature is matched against the first bytes, read as Latin-1. */
const REFUSED: [signature: RegExp, failure: ImportFailure][] = [
    [/^7z\xbc\xaf\x27\x1c/, { reason: 'archive', type: '7z' }],
    [/^Rar!\x1a\x07/, { reason: 'archive', type: 'rar' }],
    [/^\x1f\x8b/, { reason: 'archive', type: 'gz' }],
    [/^BZh\d1AY&SY/, { reason: 'archive', type: 'bz2' }],
    [/^\xfd7zXZ\0/, { reason: 'archive', type: 'xz' }],
    [/^%PDF-\d/, { reason: 'document', type: 'pdf' }],
    [/^{\\rtf/, { reason: 'document', type: 'rtf' }],
    [/^\x89PNG/, { reason: 'picture', type: 'png' }],
    [/^\xff\xd8\xff/, { reason: 'picture', type: 'jpg' }],
    [/^GIF8[79]a/, { reason: 'picture', type: 'gif' }],
    [/^RIFF[^]{4}WEBP/, { reason: 'picture', type: 'webp' }],
    [/^\0[^]{3}ftyp(hei|hev|mif|avi)/, { reason: 'picture', type: 'heif' }],
    [/^BM[^]{4}\0{4}/, { reason: 'picture', type: 'bmp' }],
    [/^(II\*\0|MM\0\*)/, { reason: 'picture', type: 'tiff' }],
    [/^(\xef\xbb\xbf)?\s*(<\?xml[^>]*>\s*)?<(!doctype html|!--|html|head|meta|script)[\s>]/i, { reason: 'webPage' }],
    // Chrome and Safari save a page together with its pictures, as MHTML and as a web archive.
    [/^From: <Saved by |^bplist00[^]*Web(Main|Sub)/, { reason: 'webPage' }],
    [/^version https:\/\/git-lfs\./, { reason: 'lfsPointer' }],
    [/^\0\0[^]{2}<\0?(D\0?i\0?c|L\0?i\0?b|Z\0?D\0?B)/, { reason: 'otherDictionary', type: 'mdx' }],
];

/** What can be imported, or the refusal for a known file that can't. Anything unknown is tried as CSV. */
export function fileTypeOf(head: Uint8Array, name: string): 'sqlite' | 'zip' | 'csv' | ImportFailure {
    const start = String.fromCharCode(...head.subarray(0, SIGNATURE_BYTES));
    if (start.startsWith('SQLite format 3\0')) {
        return 'sqlite';
    }
    if (/^PK(\x03\x04|\x05\x06|\x07\x08)/.test(start)) {
        return 'zip';
    }
    if (start.startsWith('\xd0\xcf\x11\xe0')) {
        // Word and Excel once shared this container, so here only the name can tell.
        return /\.(docx?|wps)$/i.test(name)
            ? { reason: 'document', type: 'doc' }
            : { reason: 'spreadsheet', type: 'xls' };
    }
    return REFUSED.find(([signature]) => signature.test(start))?.[1] ?? 'csv';
}
