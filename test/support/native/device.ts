import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

// The state of the stand-in phone, which the stand-ins for its native modules share. It lives on the
// global object, so that it outlasts `jest.resetModules`.

export const IOS_INBOX = 'tmp/app.handydictionary-Inbox';

function freshState() {
    // The space stands for the characters that a file URI escapes.
    const root = mkdtempSync(join(tmpdir(), 'phone container-'));
    for (const folder of ['Documents', 'Library/Caches', IOS_INBOX, 'Downloads']) {
        mkdirSync(join(root, folder), { recursive: true });
    }
    return {
        root,
        freeBytes: 50e9,
        /** What iOS would delete to make space. Only some of its figures count it. */
        purgeableBytes: 0,
        diskFullAfterBytes: Infinity,
        /** AsyncStorage's items. */
        items: new Map(),
        /** What the picker gives next, in order. With none, the user cancels; an error is thrown. */
        offers: [],
        picking: false,
        /** Android's document providers, by `content://` URI. */
        documents: new Map(),
        /** The app's root component, for as long as its process lives. */
        app: null,
        /** What expo-linking and expo-sharing keep until it is cleared. */
        linkingUrl: null,
        sharedText: null,
        /** The address that opened Android's Activity. */
        activityUrl: null,
        databases: new Set(),
        handles: new Set(),
        /** Awaited before each asynchronous SQLite call, with its name and its SQL. */
        beforeCall: async (name, sql) => {},
    };
}

export const device = (globalThis.standInDevice ??= {});

/** Ends the app as the system would: its connections and handles close, and its files stay. */
export function endProcess() {
    [...(device.databases ?? []), ...(device.handles ?? [])].forEach((open) => open.drop());
    Object.assign(device, { picking: false, app: null, linkingUrl: null, sharedText: null, activityUrl: null });
}

export function removeDevice() {
    endProcess();
    if (device.root) {
        rmSync(device.root, { recursive: true, force: true });
    }
}

/** A phone with the app freshly installed. */
export function resetDevice() {
    removeDevice();
    Object.assign(device, freshState());
}
