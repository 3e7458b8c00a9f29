// The little of SQLite that the app needs: expo-sqlite provides it on phones, better-sqlite3 on Node.

export type SqlValue = string | number | null;

/** One connection. Each call crosses to native code on a phone, and calls not awaited have no order. */
export type SqlDatabase = {
    /** Runs one or more statements that take no parameters. */
    exec(sql: string): Promise<void>;
    /** Runs one statement and gives the number of rows it changed. */
    run(sql: string, params?: SqlValue[]): Promise<number>;
    all<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
    close(): Promise<void>;
};

/** What SQLite adds to a database's name for the files that it keeps beside it. */
export const COMPANION_SUFFIXES = ['-journal', '-wal', '-shm'];
