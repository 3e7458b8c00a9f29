import { createImporter } from '@/dictionaries/importer';
import { createReader } from '@/dictionaries/reader';
import { installSample, recoverRecords, tidyAway, type DeviceStorage } from '@/dictionaries/records';
import { holdState } from '@/dictionaries/state';
import { createUpgrader, findUpgrades } from '@/dictionaries/upgrader';
import { SAMPLE_ID, type Dictionary } from '@/models/dictionary';
import type { DictionaryStore } from '@/models/dictionary-store';
import { loadDictionaries, saveDictionary } from '@/storage/dictionary-storage';
import { loadSettings, saveSetting } from '@/storage/settings-storage';

// The dictionary store: the state that the screens subscribe to, and the actions that change it.

/**
 * Opens the dictionary store. It recovers from an interrupted import, delete or upgrade, and installs the sample
 * if need be. Upgrades then run in the background.
 */
export async function openDictionaryStore(storage: DeviceStorage): Promise<DictionaryStore> {
    const [saved, settings] = await Promise.all([loadDictionaries(storage.appDb), loadSettings(storage.store)]);
    const reader = createReader(storage.folder, {
        fileName: storage.sample.fileName,
        reinstall: () => installSample(storage, state.get().dictionaries[0]),
    });
    const upgrades = await findUpgrades(storage.folder, reader, saved);
    const dictionaries = await recoverRecords(storage, saved);
    const state = holdState({ dictionaries, upgrades, job: null, activeId: settings.activeDictionaryId });
    const upgrader = createUpgrader(storage, reader, state);
    upgrader.start();

    async function remove(id: string): Promise<void> {
        const record = state.get().dictionaries.find((listed) => listed.id === id);
        if (!record || id === SAMPLE_ID) {
            return;
        }
        const deleting: Dictionary = { ...record, status: 'deleting' };
        await saveDictionary(storage.appDb, deleting);
        state.update({ dictionaries: state.get().dictionaries.filter((listed) => listed.id !== id) });
        await upgrader.abandon(id);
        await reader.release(record.filePath);
        await tidyAway(storage, deleting);
    }

    return {
        getState: state.get,
        subscribe: state.subscribe,
        async read(id, work) {
            const record = state.get().searchable.find((listed) => listed.id === id);
            return record ? reader.read(record.filePath, work) : { kind: 'unreadable' };
        },
        async activate(id) {
            if (state.get().dictionaries.some((record) => record.id === id && record.status === 'ready')) {
                await saveSetting(storage.store, 'activeDictionaryId', id);
                state.update({ activeId: id });
            }
        },
        remove,
        retryUpgrade: upgrader.retry,
        ...createImporter(storage, state, remove),
    };
}
