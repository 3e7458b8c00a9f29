import type { SqlDatabase } from '@/models/sql';

// The app's own database, which holds dictionary records and AI notes.

/** Step N takes the database from version N to N + 1. Released steps never change. */
const MIGRATIONS = [
    `CREATE TABLE dictionary (
        id TEXT PRIMARY KEY, name TEXT NOT NULL, sourceType TEXT NOT NULL, filePath TEXT NOT NULL,
        entryCount INTEGER NOT NULL, importedAt TEXT NOT NULL, status TEXT NOT NULL, failure TEXT
    );
    CREATE TABLE ai_note (word TEXT PRIMARY KEY, text TEXT NOT NULL, model TEXT NOT NULL, createdAt TEXT NOT NULL);`,
    'ALTER TABLE dictionary ADD COLUMN summary TEXT;',
];

/** Brings the app database up to the current version, one transaction a step. */
export async function migrateAppDatabase(db: SqlDatabase): Promise<void> {
    const [{ user_version: version }] = await db.all<{ user_version: number }>('PRAGMA user_version');
    for (let step = version; step < MIGRATIONS.length; step++) {
        await db.exec(`BEGIN; ${MIGRATIONS[step]} PRAGMA user_version = ${step + 1}; COMMIT`);
    }
}
