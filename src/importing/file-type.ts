import type { ImportFailure } from '@/models/import';

// Tells what a file is by its first bytes; names and MIME types can't be trusted.

/** Each signature is matched against the first bytes, read as Latin-1. */
const REFUSED: [signature: RegExp, failure: ImportFailure][] = [
    [/^7z\xbc\xaf\x27\x1c/, { reason: 'archive', type: '7z' }],
    [/^Rar!\x1a\x07/, { reason: 'archive', type: 'rar' }],
    [/^\x1f\x8b/, { reason: 'archive', type: 'gz' }],
    [/^BZh\d1AY&SY/, { reason: 'archive', type: 'bz2' }],
    [/^\xfd7zXZ\0/, { reason: 'archive', type: 'xz' }],
    [/^\xd0\xcf\x11\xe0/, { reason: 'spreadsheet', type: 'xls' }],
    [/^\0\0[^]{2}<\0?(D\0?i\0?c|L\0?i\0?b|Z\0?D\0?B)/, { reason: 'otherDictionary', type: 'mdx' }],
];

/** What can be imported, or the refusal for a known file that can't. Anything unknown is tried as CSV. */
export function fileTypeOf(head: Uint8Array): 'sqlite' | 'zip' | 'csv' | ImportFailure {
    const start = String.fromCharCode(...head.subarray(0, 16));
    if (start === 'SQLite format 3\0') {
        return 'sqlite';
    }
    if (/^PK(\x03\x04|\x05\x06|\x07\x08)/.test(start)) {
        return 'zip';
    }
    return REFUSED.find(([signature]) => signature.test(start))?.[1] ?? 'csv';
}
