import { chmodSync, constants, copyFileSync, existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { FORMAT_VERSION, readFormatVersion } from '@/dictionary-file/schema';
import { upgradeFile } from '@/dictionary-file/upgrades';
import type { SqlDatabase } from '@/models/sql';

import { CommandError } from './command-error';
import { openSqlite } from '../node/sqlite';

// Opens the file that `dict lookup` or `dict suggest` was given. They never change it.

const OWNER_READS_AND_WRITES = 0o600;

/** Opens a copy that disappears with the process. */
async function openTemporaryCopy(path: string): Promise<SqlDatabase> {
    const folder = mkdtempSync(join(tmpdir(), 'dict-'));
    const remove = (): void => rmSync(folder, { recursive: true, force: true });
    process.once('exit', remove);
    const copy = join(folder, 'copy.db');
    copyFileSync(path, copy, constants.COPYFILE_FICLONE);
    chmodSync(copy, OWNER_READS_AND_WRITES);
    const db = openSqlite(copy);
    await db.exec('PRAGMA journal_mode = OFF; PRAGMA synchronous = OFF; PRAGMA locking_mode = EXCLUSIVE');
    if (process.platform !== 'win32') {
        // An open file outlives its name, so not even a killed command leaves the copy behind.
        remove();
    }
    return db;
}

async function openUpgradedCopy(path: string, version: number): Promise<SqlDatabase> {
    try {
        const db = await openTemporaryCopy(path);
        await upgradeFile(db, version, () => {});
        return db;
    } catch (error) {
        throw new CommandError(
            `${path} has an older format, and a copy of it could not be upgraded in ${tmpdir()}: ${(error as Error).message}`,
        );
    }
}

async function versionOf(path: string): Promise<number | null> {
    const db = openSqlite(path, { readonly: true });
    return readFormatVersion(db).finally(db.close);
}

/** Opens a dictionary for reading. One of an older format is answered from an upgraded copy. */
export async function openDictionary(path: string, isQuiet: boolean): Promise<SqlDatabase> {
    if (!existsSync(path)) {
        throw new CommandError(`There is no file ${path}.`);
    }
    const version = await versionOf(path).catch(() => null);
    if (version === null) {
        throw new CommandError(
            `${path} is damaged or was not made by "dict import". Convert the source file with that first.`,
        );
    }
    if (version > FORMAT_VERSION) {
        throw new CommandError(`${path} was made by a newer version of this program. Update the program to read it.`);
    }
    if (version === FORMAT_VERSION) {
        return openSqlite(path, { readonly: true });
    }
    if (!isQuiet) {
        console.error(`${path} has an older format, so each run upgrades a copy. "dict import" converts it for good.`);
    }
    return openUpgradedCopy(path, version);
}
