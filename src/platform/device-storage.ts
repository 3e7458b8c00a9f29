import AsyncStorage from '@react-native-async-storage/async-storage';
import { Asset } from 'expo-asset';

import sampleAsset from '@/assets/sample.db';
import { entryCount, fileName } from '@/assets/sample.json';
import type { DeviceStorage } from '@/dictionaries/records';
import { copyAsset, dictionaryFolder, openAppDatabase } from '@/platform/dictionary-folder';
import { removePickerCopies } from '@/platform/picked-file';
import { migrateAppDatabase } from '@/storage/app-database';

// Everything that the app keeps on the device.

/** Opens the device's storage at launch. Rejects where it can't be had, as in a second browser tab. */
export async function openDeviceStorage(): Promise<DeviceStorage> {
    // The system also empties its temporary folder in time.
    await removePickerCopies().catch(() => {});
    const appDb = await openAppDatabase();
    await migrateAppDatabase(appDb);
    return {
        appDb,
        folder: dictionaryFolder,
        store: AsyncStorage,
        sample: { fileName, entryCount, install: () => copyAsset(Asset.fromModule(sampleAsset), fileName) },
    };
}
