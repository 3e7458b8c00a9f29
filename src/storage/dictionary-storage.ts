import type { Dictionary } from '@/models/dictionary';
import type { SqlDatabase } from '@/models/sql';

// The records of installed dictionaries, in the app database.

type StoredDictionary = Omit<Dictionary, 'failure' | 'summary'> & Record<'failure' | 'summary', string | null>;

const toJson = (value: object | null): string | null => value && JSON.stringify(value);
const fromJson = <Value>(json: string | null): Value | null => (json === null ? null : JSON.parse(json));

/** Every record, whatever its status, in the order of their first saving. */
export async function loadDictionaries(appDb: SqlDatabase): Promise<Dictionary[]> {
    const rows = await appDb.all<StoredDictionary>('SELECT * FROM dictionary ORDER BY rowid');
    return rows.map((row) => ({ ...row, failure: fromJson(row.failure), summary: fromJson(row.summary) }));
}

/** Adds or updates a record in one atomic statement. */
export async function saveDictionary(appDb: SqlDatabase, dictionary: Dictionary): Promise<void> {
    const { id, name, sourceType, filePath, entryCount, importedAt, status, failure, summary } = dictionary;
    await appDb.run(
        `INSERT INTO dictionary (id, name, sourceType, filePath, entryCount, importedAt, status, failure, summary)
        VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)
        ON CONFLICT (id) DO UPDATE SET filePath = excluded.filePath, entryCount = excluded.entryCount,
            importedAt = excluded.importedAt, status = excluded.status, failure = excluded.failure,
            summary = excluded.summary`,
        [id, name, sourceType, filePath, entryCount, importedAt, status, toJson(failure), toJson(summary)],
    );
}

/** Removes a record. Its file must be gone first. */
export async function forgetDictionary(appDb: SqlDatabase, id: string): Promise<void> {
    await appDb.run('DELETE FROM dictionary WHERE id = ?', [id]);
}
