import { FORMAT_VERSION, readFormatVersion } from '@/dictionary-file/schema';
import type { DictionaryFolder } from '@/models/files';
import type { SqlDatabase, SqlValue } from '@/models/sql';

// One read-only connection to a dictionary file.

/** Marks a failure of SQLite in one file, as against a fault in the lookup code. */
export class UnreadableError extends Error {
    readonly fileName: string;
    /** Set when the file is a dictionary of another format. */
    readonly version: number | null;

    constructor(fileName: string, version: number | null = null) {
        super(`${fileName} can't be read`);
        this.fileName = fileName;
        this.version = version;
    }
}

/** Opens a dictionary of the current format. Opening and querying reject with an `UnreadableError`. */
export async function openForReading(folder: DictionaryFolder, fileName: string): Promise<SqlDatabase> {
    const unreadable = (): Promise<never> => Promise.reject(new UnreadableError(fileName));
    const db = await folder.openDatabase(fileName).catch(unreadable);
    const running = new Set<Promise<unknown>>();
    let isClosed = false;

    function all<Row>(sql: string, params?: SqlValue[]): Promise<Row[]> {
        if (isClosed) {
            return unreadable();
        }
        const rows = db
            .all<Row>(sql, params)
            .catch(unreadable)
            .finally(() => running.delete(rows));
        running.add(rows);
        return rows;
    }

    /** A lookup that fails in one statement may still have others running. */
    async function close(): Promise<void> {
        isClosed = true;
        await Promise.allSettled(running);
        await db.close().catch(() => {});
    }

    const connection = { ...db, all, close };
    try {
        // The version comes first: an exclusive lock would keep the journal of an interrupted upgrade on the disk.
        const version = await readFormatVersion(connection);
        if (version !== FORMAT_VERSION) {
            throw new UnreadableError(fileName, version);
        }
        // Nothing else opens the file, so holding its lock saves taking it for each statement.
        await db.exec('PRAGMA query_only = ON; PRAGMA locking_mode = EXCLUSIVE').catch(unreadable);
        return connection;
    } catch (error) {
        await close();
        throw error;
    }
}
