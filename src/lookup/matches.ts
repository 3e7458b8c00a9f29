import { CORPUS_RANK, MARKED, RANK } from '@/dictionary-file/ranks';
import { isHeadword, MAX_ROWS, MEANING, type MeaningRow } from '@/lookup/rows';
import { type Entry, NUMBER_COLUMNS, TEXT_COLUMNS } from '@/models/entry';
import type { SqlDatabase } from '@/models/sql';

// Steps 1 and 2 of a lookup in one statement: an exact hit needs the rows of step 2 too, as its other spellings.

export type Match = Entry & MeaningRow & { exact: number; marked: number | null; corpusRank: number | null };

const ENTRY_COLUMNS = ['word', 'sw', ...TEXT_COLUMNS, ...NUMBER_COLUMNS].map((name) => `entry.${name}`).join(', ');

const MATCHES = `
    SELECT ${ENTRY_COLUMNS}, ${MEANING} AS meaning, ${MARKED} AS marked, ${CORPUS_RANK} AS corpusRank, found.exact
    FROM (
        SELECT rowid AS at, 1 AS exact FROM stardict WHERE word = ? COLLATE NOCASE
        UNION ALL
        SELECT entry.rowid, 1 FROM dict_folded folded CROSS JOIN stardict entry ON ${isHeadword('folded.word')}
        WHERE folded.key = ?
        UNION ALL
        SELECT * FROM (
            SELECT rowid, 0 FROM stardict WHERE sw = ? COLLATE NOCASE
            ORDER BY iif(frq > 0, frq, NULL) NULLS LAST, word COLLATE NOCASE, word COLLATE BINARY LIMIT ${MAX_ROWS + 1})
    ) found CROSS JOIN stardict entry ON entry.rowid = found.at
    ORDER BY iif(found.exact, ${RANK}, iif(entry.frq > 0, entry.frq, NULL)) NULLS LAST,
        entry.word COLLATE NOCASE, entry.word COLLATE BINARY`;

/**
 * `exact` has the headwords that normalise to the query, most frequent first. `sameKey` has those with its
 * strip key, by `frq` and then by word; an empty key matches nothing.
 */
export async function findMatches(
    db: SqlDatabase,
    query: string,
    key: string,
): Promise<{ exact: Match[]; sameKey: Match[] }> {
    const rows = await db.all<Match>(MATCHES, [query, query, key || null]);
    return { exact: rows.filter((row) => row.exact), sameKey: rows.filter((row) => !row.exact) };
}
