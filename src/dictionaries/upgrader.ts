import { clearJournal } from '@/dictionaries/journal';
import type { DictionaryReader } from '@/dictionaries/reader';
import type { DeviceStorage } from '@/dictionaries/records';
import type { StateHolder } from '@/dictionaries/state';
import { FORMAT_VERSION, readFormatVersion } from '@/dictionary-file/schema';
import { upgradeFile } from '@/dictionary-file/upgrades';
import { failureOf, ImportError } from '@/importing/import-error';
import { SAMPLE_ID, type Dictionary } from '@/models/dictionary';
import type { StoreState, Upgrade } from '@/models/dictionary-store';
import type { DictionaryFolder } from '@/models/files';
import type { SqlDatabase, SqlValue } from '@/models/sql';

// Upgrades the installed dictionaries in the background, one at a time. A file's own version is the only
// record of what is left to do, so whatever fails or is killed is found again at the next launch.

export type Upgrader = {
    /** Works through the waiting dictionaries, the active one first. */
    start(): void;
    retry(id: string): void;
    /** Gives up on a dictionary. Resolves once its file is closed. */
    abandon(id: string): Promise<void>;
};

async function withFile(
    folder: DictionaryFolder,
    fileName: string,
    work: (db: SqlDatabase) => Promise<void>,
): Promise<void> {
    const db = await folder.openDatabase(fileName);
    try {
        await work(db);
    } finally {
        await db.close().catch(() => {});
    }
}

/**
 * Finds the imports that are not of the current format, and clears the journal of an upgrade that was killed.
 * Call it before anything is written: in a browser, that journal blocks every other database.
 */
export async function findUpgrades(
    folder: DictionaryFolder,
    reader: DictionaryReader,
    records: Dictionary[],
): Promise<StoreState['upgrades']> {
    const upgrades: StoreState['upgrades'] = {};
    for (const { id, filePath } of records.filter((record) => record.id !== SAMPLE_ID && record.status === 'ready')) {
        // A file that can't be read says so when it is searched.
        const version = (await reader.versionOf(filePath)) ?? FORMAT_VERSION;
        if (version > FORMAT_VERSION) {
            upgrades[id] = { state: 'needsNewerApp' };
        } else if (version < FORMAT_VERSION) {
            upgrades[id] = { state: 'waiting' };
            await withFile(folder, filePath, clearJournal).catch(() => {});
        }
    }
    return upgrades;
}

/** A browser runs all its SQL on one thread, where each statement of a lookup would wait for one of the upgrade. */
function yieldingTo(reader: DictionaryReader, db: SqlDatabase): SqlDatabase {
    return {
        exec: (sql) => reader.idle().then(() => db.exec(sql)),
        run: (sql, params) => reader.idle().then(() => db.run(sql, params)),
        all: <Row>(sql: string, params?: SqlValue[]) => reader.idle().then(() => db.all<Row>(sql, params)),
        close: () => db.close(),
    };
}

/** Makes the upgrader, which keeps `upgrades` in the state up to date. */
export function createUpgrader(storage: DeviceStorage, reader: DictionaryReader, state: StateHolder): Upgrader {
    let current: { id: string; ended: Promise<void> } | null = null;

    function show(id: string, upgrade: Upgrade | null): void {
        const { [id]: _replaced, ...others } = state.get().upgrades;
        state.update({ upgrades: upgrade ? { ...others, [id]: upgrade } : others });
    }

    function showProgress(id: string, fraction: number): void {
        const shown = state.get().upgrades[id];
        if (!shown) {
            throw new ImportError({ reason: 'cancelled' });
        }
        if (shown.state !== 'running' || shown.fraction !== fraction) {
            show(id, { state: 'running', fraction });
        }
    }

    async function upgrade({ id, filePath }: Dictionary): Promise<void> {
        let end: Upgrade | null = null;
        try {
            showProgress(id, 0);
            await clearJournal(storage.appDb);
            await withFile(storage.folder, filePath, async (db) => {
                const version = await readFormatVersion(db);
                if (version !== null && version < FORMAT_VERSION) {
                    await upgradeFile(yieldingTo(reader, db), version, (fraction) => showProgress(id, fraction));
                }
            });
        } catch (error) {
            end = { state: 'failed', failure: failureOf(error) };
        }
        if (state.get().upgrades[id]) {
            show(id, end);
        }
    }

    function start(): void {
        const { active, dictionaries, upgrades } = state.get();
        const next = [active, ...dictionaries].find(({ id }) => upgrades[id]?.state === 'waiting');
        if (current || !next) {
            return;
        }
        const ended = upgrade(next).then(() => {
            current = null;
            start();
        });
        current = { id: next.id, ended };
    }

    return {
        start,
        retry(id) {
            if (state.get().upgrades[id]?.state === 'failed') {
                show(id, { state: 'waiting' });
                start();
            }
        },
        async abandon(id) {
            show(id, null);
            if (current?.id === id) {
                await current.ended;
            }
        },
    };
}
