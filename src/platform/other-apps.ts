import { File } from 'expo-file-system';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Platform } from 'react-native';

import type { Arrival, OtherApps } from '@/models/other-apps';
import { arrivalOfText, arrivalOfUrl } from '@/platform/arrival';
import { takeFromInbox } from '@/platform/file-copies';
import { toPickedFile } from '@/platform/picked-file';

// Links, shared text and opened files on a phone. The native modules keep the latest one until it is cleared.

/** Android recreates an Activity at once. Nobody closes the app and opens the same link again as fast. */
const RECREATION_MS = 1500;

/** Only `getSharedPayloads` is safe: expo-sharing's other readers request any text that looks like an address. */
function takeSharedText(): string | null {
    if (Platform.OS !== 'android') {
        return null;
    }
    const text = getSharedPayloads().find(({ mimeType }) => mimeType === 'text/plain');
    clearSharedPayloads();
    return text?.value ?? null;
}

/** Takes what has arrived, so that it is handled once. */
function take(url: string | null): Arrival | null {
    clearInitialURL();
    const text = takeSharedText();
    if (text !== null) {
        return arrivalOfText(text);
    }
    // On Android a file: address could only name one of this app's own files.
    return url === null ? null : arrivalOfUrl(url, Platform.OS === 'ios' ? 'file' : 'content');
}

/** Makes the one for this process. */
export function connectOtherApps(): OtherApps {
    // A recreated Activity is given the address that first opened it, again.
    let lastMount: { url: string | null; endedAt: number } = { url: null, endedAt: -Infinity };

    return {
        watch(listener) {
            function deliver(url: string | null): void {
                const arrival = take(url);
                if (arrival) {
                    listener(arrival);
                }
            }
            const url = getLinkingURL();
            const isRepeat = url === lastMount.url && Date.now() - lastMount.endedAt < RECREATION_MS;
            const subscription = addEventListener('url', (event) => deliver(event.url));
            deliver(isRepeat ? null : url);
            return () => {
                subscription.remove();
                lastMount = { url: url ?? lastMount.url, endedAt: Date.now() };
            };
        },
        accept: toPickedFile,
        decline(uri) {
            try {
                takeFromInbox(new File(uri))?.delete();
            } catch {
                // The next launch removes what is left.
            }
        },
    };
}
