import Database from 'better-sqlite3';
import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import { setImmediate } from 'node:timers/promises';

import { device } from './device';
import { pathOf } from './file-system';

// expo-sqlite's native module, on real SQLite, behaving as its Kotlin and Swift do. Only the
// asynchronous calls exist, since the synchronous ones would hold a phone's JavaScript thread.

async function crossOver(name, sql = '') {
    await setImmediate();
    await device.beforeCall(name, sql);
}

class NativeStatement {
    async runAsync(database, params) {
        await crossOver('run', this.sql);
        database.ensureOpen();
        if (!this.prepared) {
            throw new Error('Access to closed resource');
        }
        // Strings are bound up to their first NUL, and on iOS every number is a double.
        const values = Object.values(params).map((value) => (typeof value === 'string' ? value.split('\0')[0] : value));
        try {
            this.failure = null;
            if (!this.prepared.reader) {
                const { changes, lastInsertRowid } = this.prepared.run(values);
                return { changes, lastInsertRowId: lastInsertRowid, firstRowValues: [] };
            }
            const [first = [], ...rest] = this.prepared.raw().all(values);
            this.rest = rest;
            return { changes: 0, lastInsertRowId: 0, firstRowValues: first };
        } catch (error) {
            this.failure = new Error(`Error code ${error.code}: ${error.message}`);
            throw this.failure;
        }
    }

    async getAllAsync(database) {
        database.ensureOpen();
        return this.rest.splice(0);
    }

    async getColumnNamesAsync() {
        return this.prepared.columns().map(({ name }) => name);
    }

    async finalizeAsync(database) {
        database.ensureOpen();
        this.prepared = null;
        // sqlite3_finalize repeats the statement's last error.
        if (this.failure) {
            throw this.failure;
        }
    }
}

class NativeDatabase {
    constructor(databasePath, { useNewConnection = false } = {}) {
        this.path = databasePath === ':memory:' ? databasePath : pathOf(databasePath);
        if (!useNewConnection && [...device.databases].some(({ path }) => path === this.path)) {
            throw new Error(`A shared handle on ${databasePath}: closing or collecting either would end both`);
        }
        this.db = new Database(this.path);
        this.db.unsafeMode();
        this.db.pragma('temp_store = MEMORY');
        device.databases.add(this);
    }

    ensureOpen() {
        if (!this.db.open) {
            throw new Error('Access to closed resource');
        }
    }

    drop() {
        device.databases.delete(this);
        this.db.close();
    }

    async initAsync() {}

    async isInTransactionAsync() {
        await crossOver('isInTransaction');
        this.ensureOpen();
        return this.db.inTransaction;
    }

    async execAsync(sql) {
        await crossOver('exec', sql);
        this.ensureOpen();
        this.db.exec(sql);
    }

    async prepareAsync(statement, sql) {
        await crossOver('prepare', sql);
        this.ensureOpen();
        Object.assign(statement, { sql, prepared: this.db.prepare(sql) });
    }

    async closeAsync() {
        await crossOver('close');
        this.ensureOpen();
        this.drop();
    }
}

export const sqliteModule = {
    NativeDatabase,
    NativeStatement,
    async ensureDatabasePathExistsAsync(databasePath) {
        if (databasePath !== ':memory:') {
            mkdirSync(dirname(pathOf(databasePath)), { recursive: true });
        }
    },
};
