import type { Entry } from '@/models/entry';
import type { LookupResult } from '@/models/lookup';
import type { SqlDatabase } from '@/models/sql';

import { toEntryDetail } from './entry-detail';
import { normalise, stripKey } from './keys';
import { glossOf } from './senses';

// The lookup order: exact match, equal strip key, then strip-key prefix.

const COLUMNS = 'word, sw, phonetic, definition, translation, pos, collins, oxford, tag, bnc, frq, exchange';

/** Looks up what the user typed. */
export async function lookUp(db: SqlDatabase, input: string): Promise<LookupResult> {
    const query = normalise(input).slice(0, 64).trim();
    if (!/[\p{L}\p{N}]/u.test(query)) {
        return { query, guesses: [], kind: 'invalid' };
    }
    return openHeadword(db, query);
}

/** Opens a stored headword, or looks it up if there is none. */
export async function openHeadword(db: SqlDatabase, word: string): Promise<LookupResult> {
    const query = normalise(word);
    const [entry] = await db.all<Entry>(
        `SELECT ${COLUMNS} FROM stardict WHERE word = ? COLLATE NOCASE ORDER BY word <> ? COLLATE BINARY`,
        [word, word],
    );
    if (entry) {
        return { query, guesses: [], kind: 'exact', entry: toEntryDetail(entry, [], []) };
    }
    const key = stripKey(query);
    for (const end of key ? [key, `${key}{`] : []) {
        const found = await db.all<Entry>(
            `SELECT word, translation FROM stardict WHERE sw COLLATE NOCASE BETWEEN ? AND ?
             ORDER BY nullif(frq, 0) NULLS LAST, word COLLATE NOCASE LIMIT 20`,
            [key, end],
        );
        if (found.length > 0) {
            const rows = found.map((row) => ({ word: row.word, gloss: glossOf(row.translation) }));
            return { query, guesses: [], kind: 'similar', rows };
        }
    }
    return { query, guesses: [], kind: 'none' };
}
