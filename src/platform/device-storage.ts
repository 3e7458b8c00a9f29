import AsyncStorage from '@react-native-async-storage/async-storage';
import { Asset } from 'expo-asset';

import sampleAsset from '@/assets/sample.db';
import { entryCount, fileName } from '@/assets/sample.json';
import type { DeviceStorage } from '@/dictionaries/records';
import { copyAsset, dictionaryFolder, openAppDatabase } from '@/platform/dictionary-folder';
import { closingOnFailure } from '@/platform/expo-sql';
import { removeLeftCopies } from '@/platform/file-copies';
import { migrateAppDatabase } from '@/storage/app-database';
import { overwriteDeletedNotes } from '@/storage/note-storage';

// Everything that the app keeps on the device.

/** Opens the device's storage, once a process. Rejects where it can't be had, as in a second browser tab. */
export async function openDeviceStorage(): Promise<DeviceStorage> {
    // The next launch tries again.
    await removeLeftCopies().catch(() => {});
    const appDb = await openAppDatabase();
    await closingOnFailure(appDb, async () => {
        await overwriteDeletedNotes(appDb);
        await migrateAppDatabase(appDb);
    });
    return {
        appDb,
        folder: dictionaryFolder,
        store: AsyncStorage,
        sample: { fileName, entryCount, install: () => copyAsset(Asset.fromModule(sampleAsset), fileName) },
    };
}
