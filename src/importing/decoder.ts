import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';

import { ImportError } from '@/importing/import-error';
import type { CsvEncoding, ImportFailure } from '@/models/import';

// Turns bytes into text, in the encoding that the user named. Nothing here guesses one.

export type Decoder = {
    push(bytes: Uint8Array): string;
    /** Fails with `cutOff` if the bytes stopped inside a character. */
    end(cutOff: ImportFailure): void;
};

/** The decoder's label for a file that starts with `head`. UTF-16 is little-endian unless its BOM says otherwise. */
export function labelOf(encoding: CsvEncoding, head: Uint8Array): string {
    return encoding === 'utf-16' && getBOMEncoding(head) === 'utf-16be' ? 'utf-16be' : encoding;
}

/** The failure for a CSV that is not in its encoding. */
export function encodingFailure(encoding: CsvEncoding): ImportFailure {
    return encoding === 'utf-8' ? { reason: 'notUtf8' } : { reason: 'wrongEncoding', encoding: encoding.toUpperCase() };
}

/** Makes a streaming decoder that drops a BOM, and fails with `invalid` on bytes that are not in the encoding. */
export function createDecoder(label: string, invalid: ImportFailure): Decoder {
    const decoder = new TextDecoder(label, { fatal: true });
    function decode(bytes: Uint8Array | undefined, failure: ImportFailure): string {
        try {
            return decoder.decode(bytes, { stream: bytes !== undefined });
        } catch {
            throw new ImportError(failure);
        }
    }
    return { push: (bytes) => decode(bytes, invalid), end: (cutOff) => void decode(undefined, cutOff) };
}

/** The start of a file as text, with U+FFFD for bytes that are not in the encoding. */
export function decodeLoosely(label: string, head: Uint8Array): string {
    return new TextDecoder(label).decode(head, { stream: true });
}
