import type { Asset } from 'expo-asset';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import type { DictionaryFolder } from '@/models/files';
import { COMPANION_SUFFIXES, type SqlDatabase } from '@/models/sql';
import { wrapDatabase } from '@/platform/expo-sql';

// The databases on a phone, in the app's document directory.

// Asked for at each use: the path changes when iOS updates the app.
const directory = (): Directory => new Directory(Paths.document, 'dictionaries');

/** Opens the app's own database. Call it before any other. */
export async function openAppDatabase(): Promise<SqlDatabase> {
    directory().create({ idempotent: true });
    const db = wrapDatabase(await openDatabaseAsync('app.db', {}, Paths.document.uri));
    // One setting for the whole process. Android has no default place for a large sort's files.
    const cachePath = decodeURIComponent(Paths.cache.uri.replace(/^file:\/\//, ''));
    await db.exec(`PRAGMA temp_store_directory = '${cachePath.split("'").join("''")}'`);
    return db;
}

export const dictionaryFolder: DictionaryFolder = {
    async openDatabase(name) {
        const db = wrapDatabase(await openDatabaseAsync(name, {}, directory().uri));
        // expo-sqlite is built to sort in memory, which a large index would exhaust.
        await db.exec('PRAGMA temp_store = FILE');
        return db;
    },
    async createFile(name) {
        const file = new File(directory(), name);
        file.create();
        const handle = file.open(FileMode.WriteOnly);
        const close = async (): Promise<void> => handle.close();
        return { write: async (bytes) => handle.writeBytes(bytes), finish: close, abandon: close };
    },
    async remove(name) {
        // The journals go first: a database left without them is only removed again.
        for (const suffix of [...COMPANION_SUFFIXES, '']) {
            const file = new File(directory(), name + suffix);
            if (file.exists) {
                file.delete();
            }
        }
    },
    freeBytes: async () => Paths.availableDiskSpace,
};

/** Copies a bundled database into the folder. */
export async function copyAsset(asset: Asset, name: string): Promise<void> {
    // In a release build this unpacks the asset from the app itself.
    const { localUri, uri } = await asset.downloadAsync();
    await new File(localUri ?? uri).copy(new File(directory(), name), { overwrite: true });
}
