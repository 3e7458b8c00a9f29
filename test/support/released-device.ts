import Database from 'better-sqlite3';
import { copyFileSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

// What release 1.0 left on a device: its sample, three imports and a failed one, a note, history and settings.

const FIXTURES = join(__dirname, '../fixtures/release-1.0');
const root = join(FIXTURES, 'device');

/** `createRig` takes it. */
export const RELEASED_DEVICE = {
    root,
    items: new Map(Object.entries(JSON.parse(readFileSync(join(root, 'async-storage.json'), 'utf8')))),
};

/** The list that both "words.csv" dictionaries were imported from. */
export const RELEASED_CSV = join(FIXTURES, 'words.csv');

/** The rows that a query gives in a database file. */
export function rowsIn(path, sql) {
    const db = new Database(path, { readonly: true });
    try {
        return db.prepare(sql).all();
    } finally {
        db.close();
    }
}

export const RELEASED_RECORDS = rowsIn(join(root, 'app.db'), 'SELECT * FROM dictionary ORDER BY rowid');

/** fruit.db, then words.csv twice. The last is the active one. */
export const RELEASED_IMPORTS = RELEASED_RECORDS.filter(({ id, status }) => id !== 'sample' && status === 'ready');

export const releasedPath = ({ filePath }) => join(root, 'dictionaries', filePath);

/** Changes a database file. */
export function alter(path, sql) {
    const db = new Database(path);
    db.unsafeMode().exec(sql).close();
}

/**
 * Leaves a database as a kill in the middle of a write does, with its journal beside it. If `isHot`, the file
 * itself is already half changed, so that only the journal can mend it.
 */
export function killWhileWriting(path, isHot) {
    const scratch = `${path}.scratch`;
    copyFileSync(path, scratch);
    const db = new Database(scratch);
    const [table] = db.prepare(`SELECT name FROM sqlite_master WHERE name IN ('stardict', 'dictionary')`).pluck().all();
    db.exec(`PRAGMA cache_size = ${isHot ? 1 : 100}; BEGIN; CREATE TABLE filler (bytes)`);
    if (isHot) {
        db.exec(`DELETE FROM ${table}; INSERT INTO filler VALUES (zeroblob(1000000))`);
    }
    copyFileSync(scratch, path);
    copyFileSync(`${scratch}-journal`, `${path}-journal`);
    db.close();
    rmSync(scratch);
}
