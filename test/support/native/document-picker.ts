import { copyFileSync, mkdirSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { Platform } from 'react-native';

import { device, IOS_INBOX } from './device';
import { uriOf } from './file-system';

// expo-document-picker's native module. iOS gives a copy in the app's inbox, and Android a
// `content://` URI for the user's original.

/** The URI that the app gets for a file. `offer.uri` is an Android provider's own. */
export function handOver(offer, inbox = IOS_INBOX) {
    const name = basename(offer.path);
    if (Platform.OS === 'ios') {
        mkdirSync(join(device.root, inbox), { recursive: true });
        const copy = join(device.root, inbox, name);
        copyFileSync(offer.path, copy);
        return uriOf(copy);
    }
    const uri =
        offer.uri ?? `content://com.android.providers.downloads.documents/document/msf%3A${device.documents.size}`;
    device.documents.set(uri, offer);
    return uri;
}

export const documentPickerModule = {
    async getDocumentAsync({ type, copyToCacheDirectory }) {
        if (device.picking) {
            throw new Error('Different document picking in progress');
        }
        if (copyToCacheDirectory || !type.includes('*/*')) {
            throw new Error('This would copy the file before the space check, or grey out CSVs');
        }
        device.picking = true;
        await setImmediate();
        device.picking = false;
        const offer = device.offers.shift();
        if (!offer) {
            return { canceled: true, assets: null };
        }
        if (offer instanceof Error) {
            throw offer;
        }
        const size = offer.size === undefined ? statSync(offer.path).size : offer.size;
        return { canceled: false, assets: [{ uri: handOver(offer), name: basename(offer.path), size }] };
    },
};
