import { hasCurrentFormat } from '@/lookup/schema';
import type { DictionaryFolder } from '@/models/files';
import type { DictionaryRead } from '@/models/shelf';
import type { SqlDatabase, SqlValue } from '@/models/sql';

// The one connection that lookups read through. Reads and closing take turns, so that a file is never
// closed or deleted under a running statement.

export type ShelfReader = {
    /** Runs `work` on the file. If the file is unreadable and `repair` is given, runs that and tries once more. */
    read<Value>(
        fileName: string,
        work: (db: SqlDatabase) => Promise<Value>,
        repair?: () => Promise<unknown>,
    ): Promise<DictionaryRead<Value>>;
    /** Closes the connection once the reads before it have ended. */
    release(): Promise<void>;
};

/** Marks a failure of SQLite, as against a fault in the lookup code. */
class UnreadableError extends Error {}

function unreadable(): never {
    throw new UnreadableError();
}

/** Makes the reader for a folder. It opens a file on first use. */
export function createShelfReader(folder: DictionaryFolder): ShelfReader {
    let open: { fileName: string; db: SqlDatabase } | null = null;
    let turn: Promise<unknown> = Promise.resolve();

    function inTurn<Value>(task: () => Promise<Value>): Promise<Value> {
        const result = turn.then(task);
        turn = result.catch(() => {});
        return result;
    }

    async function close(): Promise<void> {
        const closing = open;
        open = null;
        await closing?.db.close().catch(() => {});
    }

    async function connect(fileName: string): Promise<SqlDatabase> {
        if (open?.fileName === fileName) {
            return open.db;
        }
        await close();
        const plain = await folder.openDatabase(fileName).catch(unreadable);
        const db = {
            ...plain,
            all: <Row>(sql: string, params?: SqlValue[]) => plain.all<Row>(sql, params).catch(unreadable),
        };
        open = { fileName, db };
        // Nothing else opens the file, so holding its lock saves taking it for each statement.
        await db.exec('PRAGMA query_only = ON; PRAGMA locking_mode = EXCLUSIVE').catch(unreadable);
        return (await hasCurrentFormat(db)) ? db : unreadable();
    }

    async function attempt<Value>(
        fileName: string,
        work: (db: SqlDatabase) => Promise<Value>,
    ): Promise<DictionaryRead<Value>> {
        try {
            return { kind: 'read', value: await work(await connect(fileName)) };
        } catch (error) {
            if (!(error instanceof UnreadableError)) {
                throw error;
            }
            await close();
            return { kind: 'unreadable' };
        }
    }

    return {
        read: (fileName, work, repair) =>
            inTurn(async () => {
                const first = await attempt(fileName, work);
                if (first.kind === 'read' || !repair) {
                    return first;
                }
                return repair().then(
                    () => attempt(fileName, work),
                    () => first,
                );
            }),
        release: () => inTurn(close),
    };
}
