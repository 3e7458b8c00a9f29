import type { AiNote } from '@/models/ai-note';
import type { SqlDatabase } from '@/models/sql';

// The cache of AI notes, in the app database. A note stays until it is refreshed or cleared.

/** The cached note for a headword, if there is one. */
export async function loadNote(appDb: SqlDatabase, word: string): Promise<AiNote | null> {
    const [note] = await appDb.all<AiNote>('SELECT word, text, model, createdAt FROM ai_note WHERE word = ?', [word]);
    return note ?? null;
}

/** Caches a note in place of the word's last one. */
export async function saveNote(appDb: SqlDatabase, { word, text, model, createdAt }: AiNote): Promise<void> {
    await appDb.run('INSERT OR REPLACE INTO ai_note (word, text, model, createdAt) VALUES (?, ?, ?, ?)', [
        word,
        text,
        model,
        createdAt,
    ]);
}

/** From now on a replaced or removed note is overwritten in the file, since notes show which words were looked up. */
export async function overwriteDeletedNotes(appDb: SqlDatabase): Promise<void> {
    await appDb.exec('PRAGMA secure_delete = ON');
}

/** Removes every note. The file is rewritten, because release 1.0 left refreshed notes in its free space. */
export async function clearNotes(appDb: SqlDatabase): Promise<void> {
    await appDb.exec('DELETE FROM ai_note; VACUUM');
}
