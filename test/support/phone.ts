import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { device, endProcess, IOS_INBOX, removeDevice, resetDevice } from './native/device';

// The stand-in phone, for tests under the phone presets. Each test of a file that imports this starts
// on a fresh install.

beforeEach(resetDevice);
afterAll(removeDevice);

/** `phone.items` is AsyncStorage; `phone.freeBytes` and `phone.beforeCall` can be set. */
export const phone = device;

/** Ends the app, keeping what it stored, so that it can be launched again. */
export const restartPhone = endProcess;

/**
 * Saves a file in Downloads for the user to pick next, and gives its path. `provider` sets how Android
 * serves it: `uri`, `size`, `unmeasurable`, `pipe`, `shortReadBytes` or `collectedAfterReads`.
 */
export function offerFile(name, content, provider = {}) {
    const path = join(device.root, 'Downloads', name);
    writeFileSync(path, content);
    device.offers.push({ path, ...provider });
    return path;
}

export const dictionaryPath = (name = '') => join(device.root, 'Documents/dictionaries', name);

/** The files in the dictionaries folder, the sample aside. */
export function importedFiles() {
    return existsSync(dictionaryPath())
        ? readdirSync(dictionaryPath()).filter((name) => !name.startsWith('sample-'))
        : [];
}

/** The copies of picked and opened files, in iOS's inboxes and the app's cache. */
export const pickerCopies = () =>
    [IOS_INBOX, 'Documents/Inbox', 'Library/Caches/picked']
        .map((folder) => join(device.root, folder))
        .filter((folder) => existsSync(folder))
        .flatMap((folder) => readdirSync(folder));
