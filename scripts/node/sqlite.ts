import Database from 'better-sqlite3';

import type { SqlDatabase, SqlValue } from '@/models/sql';

// SqlDatabase over better-sqlite3, on the calling thread.

/** Opens a database file. Like the app's adapter, it keeps statements prepared. */
export function openSqlite(path: string, options?: Database.Options): SqlDatabase {
    const db = new Database(path, options);
    // Defensive mode forbids `journal_mode = OFF`, which phones allow.
    db.unsafeMode();
    const prepared = new Map<string, Database.Statement<SqlValue[]>>();
    function statementOf(sql: string): Database.Statement<SqlValue[]> {
        const statement = prepared.get(sql) ?? db.prepare<SqlValue[]>(sql);
        prepared.set(sql, statement);
        return statement;
    }
    return {
        exec: async (sql) => void db.exec(sql),
        run: async (sql, params = []) => statementOf(sql).run(...params).changes,
        all: async <Row>(sql: string, params: SqlValue[] = []) => statementOf(sql).all(...params) as Row[],
        close: async () => void db.close(),
    };
}
