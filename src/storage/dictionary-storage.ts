import type { Dictionary } from '@/models/dictionary';
import type { SqlDatabase } from '@/models/sql';

// The records of installed dictionaries, in the app database.

type Row = Omit<Dictionary, 'failure'> & { failure: string | null };

/** Every record, whatever its status, in the order of their first saving. */
export async function loadDictionaries(appDb: SqlDatabase): Promise<Dictionary[]> {
    const rows = await appDb.all<Row>('SELECT * FROM dictionary ORDER BY rowid');
    return rows.map((row) => ({ ...row, failure: row.failure === null ? null : JSON.parse(row.failure) }));
}

/** Adds or updates a record in one atomic statement. */
export async function saveDictionary(appDb: SqlDatabase, dictionary: Dictionary): Promise<void> {
    const { id, name, sourceType, filePath, entryCount, importedAt, status, failure } = dictionary;
    await appDb.run(
        `INSERT INTO dictionary (id, name, sourceType, filePath, entryCount, importedAt, status, failure)
        VALUES (?, ?, ?, ?, ?, ?, ?, ?)
        ON CONFLICT (id) DO UPDATE SET filePath = excluded.filePath, entryCount = excluded.entryCount,
            importedAt = excluded.importedAt, status = excluded.status, failure = excluded.failure`,
        [id, name, sourceType, filePath, entryCount, importedAt, status, failure && JSON.stringify(failure)],
    );
}

/** Removes a record. Its file must be gone first. */
export async function forgetDictionary(appDb: SqlDatabase, id: string): Promise<void> {
    await appDb.run('DELETE FROM dictionary WHERE id = ?', [id]);
}
