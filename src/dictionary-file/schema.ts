import type { SqlDatabase } from '@/models/sql';

// The format of a dictionary file. docs/formats.md describes it.

/** "ECDI": marks a file that an import finished. */
const APPLICATION_ID = 0x45434449;

/** Raise it whenever the tables or the keys change, and say in upgrades.ts how older files catch up. */
export const FORMAT_VERSION = 2;

/** The columns of `stardict` in a file that the app lays out itself. */
export const ENTRY_TABLE_COLUMNS = `
    word TEXT NOT NULL, sw TEXT NOT NULL, phonetic TEXT, definition TEXT, translation TEXT, pos TEXT,
    collins INTEGER, oxford INTEGER, tag TEXT, bnc INTEGER, frq INTEGER, exchange TEXT`;

/** Marks the file as a finished dictionary of the current format. */
export async function stampFormat(db: SqlDatabase): Promise<void> {
    await db.exec(`PRAGMA application_id = ${APPLICATION_ID}; PRAGMA user_version = ${FORMAT_VERSION}`);
}

/** The format of a finished dictionary, or null for any other database. Rejects if the file is no database. */
export async function readFormatVersion(db: SqlDatabase): Promise<number | null> {
    const [stamp] = await db.all<{ application_id: number; user_version: number }>(
        'SELECT * FROM pragma_application_id, pragma_user_version',
    );
    return stamp.application_id === APPLICATION_ID && stamp.user_version > 0 ? stamp.user_version : null;
}
