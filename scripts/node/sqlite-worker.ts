import { isMainThread, parentPort, Worker } from 'node:worker_threads';

import type { SqlDatabase, SqlValue } from '@/models/sql';

import { openSqlite } from './sqlite';

// SqlDatabase on a thread of its own, as on a phone, so that parsing overlaps inserting.
// The worker runs this same file.

type Call = { id: number; path: string; method: keyof SqlDatabase; sql: string; params?: SqlValue[] };
type Reply = { id: number; value?: unknown; error?: string };

let spare: Worker | undefined;

const startWorker = (): Worker => new Worker(__filename, { resourceLimits: { maxYoungGenerationSizeMb: 4 } });

/** Starts the next database's worker now, so that it boots while the caller loads its other modules. */
export function warmUpWorker(): void {
    spare = startWorker();
    spare.unref();
}

/** Opens a database file in a worker of its own, which ends when the database is closed. */
export function openSqliteInWorker(path: string): SqlDatabase {
    const worker = spare ?? startWorker();
    spare = undefined;
    worker.ref();
    const waiting = new Map<number, (reply: Reply) => void>();
    let lastId = 0;
    let crash: string | undefined;
    worker.on('message', (reply: Reply) => waiting.get(reply.id)?.(reply));
    function fail(message: string): void {
        crash ??= message;
        waiting.forEach((settle, id) => settle({ id, error: crash }));
    }
    worker.on('error', (error) => fail(String(error.message ?? error)));
    worker.on('exit', () => fail('The database thread ended.'));

    async function call<Value>(method: Call['method'], sql = '', params?: SqlValue[]): Promise<Value> {
        const id = ++lastId;
        worker.postMessage({ id, path, method, sql, params } satisfies Call);
        const reply = crash ? { id, error: crash } : await new Promise<Reply>((settle) => waiting.set(id, settle));
        waiting.delete(id);
        if (reply.error !== undefined) {
            throw new Error(reply.error);
        }
        return reply.value as Value;
    }

    return {
        exec: (sql) => call('exec', sql),
        run: (sql, params) => call('run', sql, params),
        all: (sql, params) => call('all', sql, params),
        close: () => call<void>('close').finally(() => worker.terminate()),
    };
}

if (!isMainThread && require.main === module) {
    let db: SqlDatabase | undefined;
    parentPort?.on('message', async ({ id, path, method, sql, params }: Call) => {
        try {
            // Opened here, a file that can't be made fails its first call with SQLite's message.
            db ??= openSqlite(path);
            parentPort?.postMessage({ id, value: await db[method](sql, params) } satisfies Reply);
        } catch (error) {
            parentPort?.postMessage({ id, error: (error as Error).message } satisfies Reply);
        }
    });
}
