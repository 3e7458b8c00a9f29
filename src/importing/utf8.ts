import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

import { ImportError } from '@/importing/import-error';
import type { ImportFailure } from '@/models/import';

// Strict, streaming UTF-8. Other encodings can't be told apart safely, so they are refused.

export type Utf8Decoder = {
    push(bytes: Uint8Array): string;
    /** Fails with `cutOff` if the bytes stopped inside a character. */
    end(cutOff: ImportFailure): void;
};

/** Makes a decoder that drops a BOM and fails with `invalid` on anything but UTF-8. */
export function createUtf8Decoder(invalid: ImportFailure): Utf8Decoder {
    const decoder = new TextDecoder('utf-8', { fatal: true });
    function decode(bytes: Uint8Array | undefined, failure: ImportFailure): string {
        try {
            return decoder.decode(bytes, { stream: bytes !== undefined });
        } catch {
            throw new ImportError(failure);
        }
    }
    return { push: (bytes) => decode(bytes, invalid), end: (cutOff) => void decode(undefined, cutOff) };
}
