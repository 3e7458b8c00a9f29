import type { DocumentPickerAsset } from 'expo-document-picker';

import type { PickedFile } from '@/models/files';

// A picked file in a browser, which makes no copy of it.

/** Wraps what the picker gave. */
export function toPickedFile({ uri, name, file }: DocumentPickerAsset): PickedFile {
    const blob = file as Blob;
    return {
        name,
        size: blob.size,
        open: async () => ({
            read: async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
            close: async () => {},
        }),
        release: async () => URL.revokeObjectURL(uri),
    };
}
