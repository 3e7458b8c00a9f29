import type { Asset } from 'expo-asset';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import type { DictionaryFolder } from '@/models/files';
import { COMPANION_SUFFIXES, type SqlDatabase } from '@/models/sql';
import { freeBytes, rethrowWriteError } from '@/platform/disk-space';
import { closingOnFailure, wrapDatabase } from '@/platform/expo-sql';

// The databases on a phone, in the app's document directory.

// Asked for at each use: the path changes when iOS updates the app.
const directory = (): Directory => new Directory(Paths.document, 'dictionaries');

async function open(name: string, folder: Directory, setting: string): Promise<SqlDatabase> {
    // Without a connection of its own, a second opening would share the first one's handle, and end it.
    const opened = await openDatabaseAsync(name, { useNewConnection: true }, folder.uri).catch(rethrowWriteError);
    const db = wrapDatabase(opened, rethrowWriteError);
    await closingOnFailure(db, () => db.exec(setting));
    return db;
}

/** Runs a step that writes, whether it throws or rejects. */
async function writing<Value>(step: () => Value | Promise<Value>): Promise<Value> {
    try {
        return await step();
    } catch (error) {
        return rethrowWriteError(error);
    }
}

/** Opens the app's own database. Call it before any other. */
export async function openAppDatabase(): Promise<SqlDatabase> {
    directory().create({ idempotent: true });
    // One setting for the whole process. Android has no default place for a large sort's files.
    const cachePath = decodeURIComponent(Paths.cache.uri.replace(/^file:\/\//, ''));
    return open('app.db', Paths.document, `PRAGMA temp_store_directory = '${cachePath.split("'").join("''")}'`);
}

export const dictionaryFolder: DictionaryFolder = {
    // expo-sqlite is built to sort in memory, which a large index would exhaust.
    openDatabase: (name) => open(name, directory(), 'PRAGMA temp_store = FILE'),
    async createFile(name) {
        const file = new File(directory(), name);
        await writing(() => file.create());
        const handle = file.open(FileMode.WriteOnly);
        const close = (): Promise<void> => writing(() => handle.close());
        return { write: (bytes) => writing(() => handle.writeBytes(bytes)), finish: close, abandon: close };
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
    freeBytes,
};

/** Copies a bundled database into the folder. */
export async function copyAsset(asset: Asset, name: string): Promise<void> {
    // In a release build this unpacks the asset from the app itself.
    const { localUri, uri } = await asset.downloadAsync();
    await new File(localUri ?? uri).copy(new File(directory(), name), { overwrite: true }).catch(rethrowWriteError);
}
