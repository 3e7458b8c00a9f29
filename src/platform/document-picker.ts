import { getDocumentAsync } from 'expo-document-picker';

import type { PickedFile } from '@/models/files';
import { toPickedFile } from '@/platform/picked-file';

// The system's file picker.

/** Lets the user choose a file. Null when picking is cancelled, denied or already under way. */
export async function pickFile(): Promise<PickedFile | null> {
    // Android greys out CSVs under any narrower type, and a copy would come before the space check.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false, base64: false }).catch(
        () => null,
    );
    const asset = result?.assets?.[0];
    return asset ? toPickedFile(asset) : null;
}
