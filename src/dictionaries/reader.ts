import { hasCurrentFormat } from '@/dictionary-file/schema';
import type { DictionaryRead } from '@/models/dictionary-store';
import type { DictionaryFolder } from '@/models/files';
import type { LookupSources } from '@/models/lookup';
import type { SqlDatabase, SqlValue } from '@/models/sql';

// The connections that lookups read through, one a file. Reads and closing take turns, so that a file is never
// closed or deleted under a running statement.

type SourceFiles = Record<keyof LookupSources, string>;

export type DictionaryReader = {
    /** Runs `work` on the file. If the file is unreadable and `repair` is given, runs that and tries once more. */
    read<Value>(
        files: SourceFiles,
        work: (sources: LookupSources) => Promise<Value>,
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
export function createReader(folder: DictionaryFolder): DictionaryReader {
    const open = new Map<string, SqlDatabase>();
    let turn: Promise<unknown> = Promise.resolve();

    function inTurn<Value>(task: () => Promise<Value>): Promise<Value> {
        const result = turn.then(task);
        turn = result.catch(() => {});
        return result;
    }

    async function close(): Promise<void> {
        const closing = [...open.values()];
        open.clear();
        await Promise.all(closing.map((db) => db.close().catch(() => {})));
    }

    async function connect(fileName: string): Promise<SqlDatabase> {
        const connected = open.get(fileName);
        if (connected) {
            return connected;
        }
        const plain = await folder.openDatabase(fileName).catch(unreadable);
        const db = {
            ...plain,
            all: <Row>(sql: string, params?: SqlValue[]) => plain.all<Row>(sql, params).catch(unreadable),
        };
        open.set(fileName, db);
        // Nothing else opens the file, so holding its lock saves taking it for each statement.
        await db.exec('PRAGMA query_only = ON; PRAGMA locking_mode = EXCLUSIVE').catch(unreadable);
        return (await hasCurrentFormat(db)) ? db : unreadable();
    }

    async function attempt<Value>(
        files: SourceFiles,
        work: (sources: LookupSources) => Promise<Value>,
    ): Promise<DictionaryRead<Value>> {
        try {
            return {
                kind: 'read',
                value: await work({
                    dictionary: await connect(files.dictionary),
                    bundled: await connect(files.bundled),
                }),
            };
        } catch (error) {
            if (!(error instanceof UnreadableError)) {
                throw error;
            }
            await close();
            return { kind: 'unreadable' };
        }
    }

    return {
        read: (files, work, repair) =>
            inTurn(async () => {
                const first = await attempt(files, work);
                if (first.kind === 'read' || !repair) {
                    return first;
                }
                return repair().then(
                    () => attempt(files, work),
                    () => first,
                );
            }),
        release: () => inTurn(close),
    };
}
