import { newRecord, tidyAway, type DeviceStorage } from '@/dictionaries/records';
import { runImport, type ImportRequest } from '@/importing/import-job';
import type { Dictionary } from '@/models/dictionary';
import type { ImportFormat, ImportOutcome } from '@/models/import';
import { saveDictionary } from '@/storage/dictionary-storage';

// Runs the import job for the app, with a record that follows it from start to end.

export type RecordedImport = {
    id: string;
    outcome: ImportOutcome;
    /** The row that the list gains. A refused file adds none. */
    listed: Dictionary | null;
};

/** Imports a file as a new dictionary. Never rejects. */
export async function importAsDictionary(
    storage: DeviceStorage,
    name: string,
    request: Omit<ImportRequest, 'folder' | 'fileName' | 'onStart' | 'publish'>,
): Promise<RecordedImport> {
    const id = `${Date.now().toString(36)}-${Math.random().toString(36).slice(2, 10)}`;
    const filePath = `${id}.db`;
    const saved: { record: Dictionary | null } = { record: null };
    async function save(record: Dictionary): Promise<void> {
        await saveDictionary(storage.appDb, record);
        saved.record = record;
    }
    const draft = (sourceType: ImportFormat): Dictionary => newRecord({ id, name, sourceType, filePath });

    const outcome = await runImport({
        ...request,
        folder: storage.folder,
        fileName: filePath,
        onStart: (format) => save(draft(format)),
        publish: (summary) => save({ ...draft(summary.format), entryCount: summary.entries, status: 'ready', summary }),
    });
    if (outcome.kind === 'imported' || !saved.record) {
        return { id, outcome, listed: saved.record };
    }
    // A database shows that it is no dictionary only once it is copied, but that is still a refusal.
    const refused = outcome.failure.reason === 'incompatible';
    const ended: Dictionary = { ...saved.record, status: refused ? 'deleting' : 'failed', failure: outcome.failure };
    await tidyAway(storage, ended);
    return { id, outcome, listed: refused ? null : ended };
}
