import { copyFileSync, cpSync, mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import manifest from '@/assets/sample.json';
import { openDictionaryStore } from '@/dictionaries/dictionary-store';
import { migrateAppDatabase } from '@/storage/app-database';

import { scratchFolder } from './scratch';
import { TEST_SAMPLE } from './test-sample';
import { folderAt } from '../../scripts/node/files';
import { openSqlite } from '../../scripts/node/sqlite';

// A dictionary store on real files, whose every call to a file, a database or the store first passes `rig.beforeCall`.

export function createRig(copyOf) {
    const root = scratchFolder();
    const dictionaries = join(root, 'dictionaries');
    mkdirSync(dictionaries);
    if (copyOf) {
        cpSync(copyOf.root, root, { recursive: true });
    }
    /** What the running app has open. */
    const opened = [];

    /** The object with its methods watched, and so on for the connections and handles that they give. */
    function watched(target) {
        const wrap =
            (name, method) =>
            async (...args) => {
                await rig.beforeCall(name, ...args);
                const result = await method(...args);
                const close = result?.close ?? result?.abandon;
                if (!close) {
                    return result;
                }
                opened.push(close);
                return watched(result);
            };
        return Object.fromEntries(
            Object.entries(target).map(([name, value]) => [
                name,
                typeof value === 'function' ? wrap(name, value) : value,
            ]),
        );
    }

    const rig = {
        root,
        items: new Map(copyOf?.items),
        beforeCall: async (name, ...args) => {},
        pathOf: ({ filePath }) => join(dictionaries, filePath),
        watched,
        /** Each file of the dictionaries folder, with its bytes. */
        files: () =>
            Object.fromEntries(
                readdirSync(dictionaries).map((name) => [name, readFileSync(join(dictionaries, name), 'latin1')]),
            ),
        /** Ends the running app, if any, as the system would. */
        end: () => Promise.all(opened.splice(0).map((close) => close())),
        async launch({ sampleName = manifest.fileName, limits, connect = openSqlite } = {}) {
            await rig.end();
            rig.appDb = openSqlite(join(root, 'app.db'));
            opened.push(rig.appDb.close);
            await migrateAppDatabase(watched(rig.appDb));
            return openDictionaryStore({
                appDb: watched(rig.appDb),
                folder: watched({ ...folderAt(dictionaries, connect), limits }),
                store: watched({
                    getItem: (key) => rig.items.get(key) ?? null,
                    setItem: (key, value) => void rig.items.set(key, value),
                }),
                sample: watched({
                    fileName: sampleName,
                    entryCount: manifest.entryCount,
                    install: () => copyFileSync(TEST_SAMPLE, join(dictionaries, sampleName)),
                }),
            });
        },
    };
    return rig;
}

/** Resolves once no upgrade is waiting or running. */
export function upgradesEnded(dictionaryStore) {
    const isBusy = ({ state }) => state === 'waiting' || state === 'running';
    return new Promise((resolve) => {
        const check = () => Object.values(dictionaryStore.getState().upgrades).some(isBusy) || resolve();
        dictionaryStore.subscribe(check);
        check();
    });
}

/** Holds up the rig's next call that `matches`, until `release`. `reached` resolves when it is waiting. */
export function holdCall(rig, matches) {
    const hold = {};
    const released = new Promise((resolve) => (hold.release = resolve));
    hold.reached = new Promise((resolve) => {
        rig.beforeCall = async (name, first) => {
            if (matches(String(first), name)) {
                rig.beforeCall = async () => {};
                resolve();
                await released;
            }
        };
    });
    return hold;
}
