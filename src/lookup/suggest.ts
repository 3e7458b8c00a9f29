import type { Entry } from '@/models/entry';
import type { Glossed } from '@/models/lookup';
import type { SqlDatabase } from '@/models/sql';

import { normalise } from './keys';
import { glossOf } from './senses';

// Suggestions while the user types.

/** Up to 20 headwords that start with the input. */
export async function suggest(db: SqlDatabase, input: string): Promise<Glossed[]> {
    const prefix = normalise(input);
    if (!prefix) {
        return [];
    }
    const rows = await db.all<Entry>(
        `SELECT word, translation FROM stardict WHERE word COLLATE NOCASE BETWEEN ? AND ?
         ORDER BY word COLLATE NOCASE LIMIT 20`,
        [prefix, `${prefix}\u{10ffff}`],
    );
    return rows.map((row) => ({ word: row.word, gloss: glossOf(row.translation) }));
}
