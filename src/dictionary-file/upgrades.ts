import { buildDerivedTables, SORT_SETTINGS } from '@/dictionary-file/derived-tables';
import { stampFormat } from '@/dictionary-file/schema';
import type { SqlDatabase } from '@/models/sql';

// How a file of each older format reaches the current one, in place.
//
// Each statement commits by itself and the version is raised last, so a file that is interrupted keeps its
// old version and starts again from the top. A step must therefore be safe to repeat. It must also leave no
// transaction open between calls, since a browser has one journal for all its databases.

/** `onProgress` takes a fraction from 0 to 1, and may throw to stop the work. */
type UpgradeStep = (db: SqlDatabase, onProgress: (fraction: number) => void) => Promise<void>;

/** Indexes on `stardict` stay, since an imported database may have given its own any name. */
async function dropDerivedTables(db: SqlDatabase): Promise<void> {
    const tables = await db.all<{ name: string }>(
        `SELECT name FROM sqlite_master WHERE type = 'table' AND name GLOB 'dict_*'`,
    );
    for (const { name } of tables) {
        await db.exec(`DROP TABLE "${name}"`);
    }
}

/** By the version that a file has: all the steps that take it to the current one. */
export const UPGRADES: Record<number, UpgradeStep[]> = {
    // Release 1.0. Its entries, strip keys and indexes still hold.
    1: [dropDerivedTables, buildDerivedTables],
};

/** Brings a file of an older `version` to the current format. */
export async function upgradeFile(
    db: SqlDatabase,
    version: number,
    onProgress: (fraction: number) => void,
): Promise<void> {
    await db.exec(SORT_SETTINGS);
    for (const step of UPGRADES[version]) {
        await step(db, onProgress);
    }
    await stampFormat(db);
}
