import { getDocumentAsync } from 'expo-document-picker';

import type { PickedFile } from '@/models/files';
import { toPickedFile } from '@/platform/picked-file';

// The system's file picker.

let picksUnderWay = 0;

/** Lets the user choose a file. Null when picking is cancelled or already under way; rejects on any other failure. */
export async function pickFile(): Promise<PickedFile | null> {
    // The picker's own "in progress" error can't be trusted: Android gives it for good once a picker failed to open.
    const isSecondTap = picksUnderWay++ > 0;
    try {
        // Android greys out CSVs under any narrower type, and a copy would come before the space check.
        const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false, base64: false });
        return assets?.[0] ? toPickedFile(assets[0]) : null;
    } catch (error) {
        if (isSecondTap) {
            return null;
        }
        throw error;
    } finally {
        picksUnderWay--;
    }
}
