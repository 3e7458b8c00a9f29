import type { Asset } from 'expo-asset';
import { backupDatabaseAsync, deleteDatabaseAsync, deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DictionaryFolder } from '@/models/files';
import type { SqlDatabase } from '@/models/sql';
import { freeBytes, rethrowWriteError } from '@/platform/disk-space';
import { wrapDatabase } from '@/platform/expo-sql';

// The databases in a browser. expo-sqlite has six file slots there: the app database, its journal, the
// sample and three imports. It can't write a file as bytes, so a picked database passes through memory.

/** Opens the app's own database. Call it before any other. */
export async function openAppDatabase(): Promise<SqlDatabase> {
    return wrapDatabase(await openDatabaseAsync('app.db'), rethrowWriteError);
}

/**
 * A private window copies the whole file each time that it grows, so small writes would take many seconds. SQLite
 * writes a backup in the page size that the destination already has, and the result still has the source's.
 */
const PREPARE_COPY = 'PRAGMA journal_mode = OFF; PRAGMA page_size = 65536; PRAGMA user_version = 0';

async function storeBytes(name: string, content: Blob | Response): Promise<void> {
    const sourceDatabase = await deserializeDatabaseAsync(new Uint8Array(await content.arrayBuffer()), {
        useNewConnection: true,
    });
    try {
        const destDatabase = await openDatabaseAsync(name);
        await destDatabase
            .execAsync(PREPARE_COPY)
            .then(() => backupDatabaseAsync({ sourceDatabase, destDatabase }))
            .catch(rethrowWriteError)
            .finally(() => destDatabase.closeAsync());
    } finally {
        await sourceDatabase.closeAsync();
    }
}

export const dictionaryFolder: DictionaryFolder = {
    limits: { databaseBytes: 400e6, importedDictionaries: 3 },
    async openDatabase(name) {
        const db = wrapDatabase(await openDatabaseAsync(name), rethrowWriteError);
        await db.exec('PRAGMA temp_store = MEMORY');
        return db;
    },
    async createFile(name) {
        const pieces: BlobPart[] = [];
        return {
            write: async (bytes) => void pieces.push(bytes as BlobPart),
            finish: () => storeBytes(name, new Blob(pieces.splice(0))),
            abandon: async () => void pieces.splice(0),
        };
    },
    async remove(name) {
        // A journal that an ended upgrade left would hold the one spare slot for good.
        await deleteDatabaseAsync(`${name}-journal`);
        await deleteDatabaseAsync(name);
    },
    freeBytes,
};

/** Copies a bundled database into the folder. */
export async function copyAsset(asset: Asset, name: string): Promise<void> {
    await storeBytes(name, await fetch(asset.uri));
}
