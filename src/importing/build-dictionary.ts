import { buildDerivedTables } from '@/dictionary-file/derived-tables';
import { stampFormat } from '@/dictionary-file/schema';
import type { ByteStream } from '@/importing/byte-stream';
import { loadCsv } from '@/importing/csv/load-csv';
import { ImportError } from '@/importing/import-error';
import { indexEntries, verifyEntries } from '@/importing/indexes';
import type { Source } from '@/importing/source';
import { copyDatabase } from '@/importing/sqlite/copy';
import { loadDatabase } from '@/importing/sqlite/load-database';
import type { Tracker } from '@/importing/tracker';
import type { DictionaryFolder } from '@/models/files';
import type { SqlDatabase } from '@/models/sql';

// Writes one dictionary file from a source: load the rows, index them, rank them, verify.

// A file that fails halfway is deleted, so it needs no journal. Sorts use two more threads.
const BUILD_SETTINGS = `
    PRAGMA page_size = 8192; PRAGMA journal_mode = OFF; PRAGMA synchronous = OFF; PRAGMA locking_mode = EXCLUSIVE;
    PRAGMA cache_size = -8000; PRAGMA threads = 2`;

async function finish(db: SqlDatabase, rows: number, tracker: Tracker): Promise<number> {
    if (rows === 0) {
        throw new ImportError({ reason: 'noEntries' });
    }
    const entries = rows - (await indexEntries(db, tracker));
    tracker.step({ stage: 'ranking', rows: entries, fraction: 0 });
    await buildDerivedTables(db, (fraction) => tracker.step({ fraction }));

    tracker.enter('verifying');
    await verifyEntries(db, entries);
    // This last commit flushes the whole file to the disk, before anything calls it ready.
    await db.exec('PRAGMA synchronous = FULL');
    await stampFormat(db);
    return entries;
}

/** Builds `fileName` from the source's `bytes`, and gives its number of entries. It closes the file either way. */
export async function buildDictionary(
    source: Source,
    bytes: ByteStream,
    target: { folder: DictionaryFolder; fileName: string },
    tracker: Tracker,
): Promise<number> {
    if (source.format === 'sqlite') {
        await copyDatabase(bytes, await target.folder.createFile(target.fileName));
    }
    const db = await target.folder.openDatabase(target.fileName);
    try {
        await db.exec(BUILD_SETTINGS);
        const rows = await (source.format === 'csv'
            ? loadCsv(db, bytes, source.layout, tracker)
            : loadDatabase(db, tracker));
        return await finish(db, rows, tracker);
    } finally {
        await db.close();
    }
}
