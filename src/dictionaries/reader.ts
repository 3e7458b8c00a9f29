import { openForReading, UnreadableError } from '@/dictionaries/connection';
import { FORMAT_VERSION } from '@/dictionary-file/schema';
import type { DictionaryRead } from '@/models/dictionary-store';
import type { DictionaryFolder } from '@/models/files';
import type { LookupSources } from '@/models/lookup';
import type { SqlDatabase } from '@/models/sql';

// The connections that lookups read through, one a file. Reads and closing take turns, so that a file is never
// closed or deleted under a running lookup.

type Work<Value> = (sources: LookupSources) => Promise<Value>;

/** The sample's file, which every lookup reads, and how to put it back. */
type SampleFile = { fileName: string; reinstall(): Promise<unknown> };

export type DictionaryReader = {
    /** The file's format, or null if it is unreadable. A current file stays open for the lookups to come. */
    versionOf(fileName: string): Promise<number | null>;
    /** Runs `work` on the file. If it is the sample that fails, reinstalls that and tries once more. */
    read<Value>(fileName: string, work: Work<Value>): Promise<DictionaryRead<Value>>;
    /** Closes the file once the reads before it have ended. */
    release(fileName: string): Promise<void>;
    /** Resolves once the reads that have been asked for have ended. */
    idle(): Promise<unknown>;
};

/** Makes the reader for a folder. It opens a file on first use. */
export function createReader(folder: DictionaryFolder, sample: SampleFile): DictionaryReader {
    const open = new Map<string, SqlDatabase>();
    let turn: Promise<unknown> = Promise.resolve();
    /** A fresh copy has failed too, so copying it again at every keystroke would not help. */
    let isSampleBeyondRepair = false;

    function inTurn<Value>(task: () => Promise<Value>): Promise<Value> {
        const result = turn.then(task);
        turn = result.catch(() => {});
        return result;
    }

    async function connect(fileName: string): Promise<SqlDatabase> {
        const db = open.get(fileName) ?? (await openForReading(folder, fileName));
        open.set(fileName, db);
        return db;
    }

    async function close(fileName: string): Promise<void> {
        const db = open.get(fileName);
        open.delete(fileName);
        await db?.close();
    }

    /** Gives the name of the file that failed, closed, in place of a value. */
    async function attempt<Value>(fileName: string, work: Work<Value>): Promise<{ value: Value } | { failed: string }> {
        try {
            const sources = { dictionary: await connect(fileName), bundled: await connect(sample.fileName) };
            return { value: await work(sources) };
        } catch (error) {
            if (!(error instanceof UnreadableError)) {
                throw error;
            }
            await close(error.fileName);
            return { failed: error.fileName };
        }
    }

    async function read<Value>(fileName: string, work: Work<Value>): Promise<DictionaryRead<Value>> {
        const isSampleAtFault = (outcome: object): boolean => 'failed' in outcome && outcome.failed === sample.fileName;
        let outcome = await attempt(fileName, work);
        if (isSampleAtFault(outcome) && !isSampleBeyondRepair && (await reinstallSample())) {
            outcome = await attempt(fileName, work);
            isSampleBeyondRepair = isSampleAtFault(outcome);
        }
        return 'value' in outcome ? { kind: 'read', value: outcome.value } : { kind: 'unreadable' };
    }

    function reinstallSample(): Promise<boolean> {
        return sample.reinstall().then(
            () => true,
            () => false,
        );
    }

    return {
        versionOf: (fileName) =>
            inTurn(() => connect(fileName)).then(
                () => FORMAT_VERSION,
                (error: UnreadableError) => error.version,
            ),
        read: (fileName, work) => inTurn(() => read(fileName, work)),
        release: (fileName) => inTurn(() => close(fileName)),
        idle: () => turn,
    };
}
