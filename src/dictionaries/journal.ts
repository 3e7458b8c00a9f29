import type { SqlDatabase } from '@/models/sql';

// A browser has one file slot for the journals of all its databases. A write that is killed leaves its
// journal in that slot, and no other database can then be written.

/**
 * Undoes a write that was cut short, and removes its journal. Reading alone would not do: SQLite ignores a
 * journal that holds no change yet. Leaving the PERSIST mode deletes either kind, and needs no free space.
 */
export function clearJournal(db: SqlDatabase): Promise<void> {
    return db.exec('PRAGMA journal_mode = PERSIST; PRAGMA journal_mode = DELETE');
}
