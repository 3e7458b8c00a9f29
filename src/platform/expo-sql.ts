import type { SQLiteDatabase, SQLiteExecuteAsyncResult, SQLiteStatement } from 'expo-sqlite';

import type { SqlDatabase, SqlValue } from '@/models/sql';

// SqlDatabase over expo-sqlite. Statements stay prepared between calls. That saves two native round
// trips a call, and lets a batch leave for SQLite at once: `runAsync` would first wait for its prepare
// step, behind the parsing that the insert is meant to overlap.

const KEPT_STATEMENTS = 32;

/** Finalizing repeats the statement's last error, which has been reported already. */
const discard = (statement: SQLiteStatement): Promise<void> => statement.finalizeAsync().catch(() => {});

/** Runs the first steps on a database that has just been opened, and closes it if they fail. */
export async function closingOnFailure<Value>(db: SqlDatabase, steps: () => Promise<Value>): Promise<Value> {
    try {
        return await steps();
    } catch (error) {
        await db.close().catch(() => {});
        throw error;
    }
}

/** Wraps an open database. The error of a statement that may write goes through `rethrowWriteError`. */
export function wrapDatabase(db: SQLiteDatabase, rethrowWriteError: (error: unknown) => Promise<never>): SqlDatabase {
    // A statement has one cursor, so it leaves this map while it runs. The oldest comes first.
    const idle = new Map<string, SQLiteStatement>();

    async function execute<Row, Value>(
        sql: string,
        params: SqlValue[],
        read: (result: SQLiteExecuteAsyncResult<Row>) => Value | Promise<Value>,
    ): Promise<Value> {
        const kept = idle.get(sql);
        idle.delete(sql);
        const statement = kept ?? (await db.prepareAsync(sql));
        let value: Value;
        try {
            value = await read(await statement.executeAsync<Row>(params));
        } catch (error) {
            await discard(statement);
            throw error;
        }
        const displaced = idle.has(sql) || idle.size < KEPT_STATEMENTS ? sql : [...idle.keys()][0];
        const spare = idle.get(displaced);
        idle.delete(displaced);
        idle.set(sql, statement);
        if (spare) {
            await discard(spare);
        }
        return value;
    }

    return {
        exec: (sql) => db.execAsync(sql).catch(rethrowWriteError),
        run: (sql, params = []) => execute(sql, params, ({ changes }) => changes).catch(rethrowWriteError),
        all: <Row>(sql: string, params: SqlValue[] = []) =>
            execute<Row, Row[]>(sql, params, (result) => result.getAllAsync()),
        async close() {
            await Promise.all([...idle.values()].map(discard));
            idle.clear();
            await db.closeAsync();
        },
    };
}
