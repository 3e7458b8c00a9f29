import type { SqlDatabase } from '@/models/sql';

// The format of a dictionary file. docs/import.md describes it.

/** "ECDI": marks a file that an import finished. */
const APPLICATION_ID = 0x45434449;

/** Raise it, with a migration, whenever the tables or the keys change. */
const FORMAT_VERSION = 2;

/** The columns of `stardict` in a file that the app lays out itself. */
export const ENTRY_TABLE_COLUMNS = `
    word TEXT NOT NULL, sw TEXT NOT NULL, phonetic TEXT, definition TEXT, translation TEXT, pos TEXT,
    collins INTEGER, oxford INTEGER, tag TEXT, bnc INTEGER, frq INTEGER, exchange TEXT`;

/** Marks the file as a finished dictionary of the current format. */
export async function stampFormat(db: SqlDatabase): Promise<void> {
    await db.exec(`PRAGMA application_id = ${APPLICATION_ID}; PRAGMA user_version = ${FORMAT_VERSION}`);
}

/** Whether the file is a finished dictionary of the current format. Rejects if it is no database. */
export async function hasCurrentFormat(db: SqlDatabase): Promise<boolean> {
    const [stamp] = await db.all<{ application_id: number; user_version: number }>(
        'SELECT * FROM pragma_application_id, pragma_user_version',
    );
    return stamp.application_id === APPLICATION_ID && stamp.user_version === FORMAT_VERSION;
}
