import Database from 'better-sqlite3';

import type { SqlDatabase, SqlValue } from '@/models/sql';

// SqlDatabase over better-sqlite3, on the calling thread.

/** Opens a database file. Like expo-sqlite, it prepares each statement anew. */
export function openSqlite(path: string, options?: Database.Options): SqlDatabase {
    const db = new Database(path, options);
    // Defensive mode forbids `journal_mode = OFF`, which phones allow.
    db.unsafeMode();
    return {
        exec: async (sql) => void db.exec(sql),
        run: async (sql, params = []) => db.prepare(sql).run(params).changes,
        all: async <Row>(sql: string, params: SqlValue[] = []) => db.prepare<SqlValue[], Row>(sql).all(...params),
        close: async () => void db.close(),
    };
}
