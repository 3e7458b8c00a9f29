import { CROWD_SIZE, SAME_KEY_ORDER, SAME_KEY_ROWS } from '@/dictionary-file/derived/crowded-keys';
import { CORPUS_RANK, MARKED, RANK } from '@/dictionary-file/ranks';
import { isHeadword, MEANING, type MeaningRow } from '@/lookup/rows';
import { type Entry, NUMBER_COLUMNS, TEXT_COLUMNS } from '@/models/entry';
import type { SqlDatabase } from '@/models/sql';

// Steps 1 and 2 of a lookup in one statement: an exact hit needs the rows of step 2 too, as its other spellings.

export type Match = Entry & MeaningRow & { exact: number; marked: number | null; corpusRank: number | null };

const ENTRY_COLUMNS = ['word', 'sw', ...TEXT_COLUMNS, ...NUMBER_COLUMNS].map((name) => `entry.${name}`).join(', ');

/** The rows with a strip key: all of them or, of a crowd, some that include the best. */
const WITH_STRIP_KEY = `
    SELECT * FROM (SELECT rowid FROM stardict WHERE sw = ? COLLATE NOCASE LIMIT ${CROWD_SIZE})
    UNION ALL
    SELECT entry.rowid FROM dict_crowded crowd CROSS JOIN stardict entry ON ${isHeadword('crowd.word')} WHERE crowd.sw = ?`;

const MATCHES = `
    SELECT ${ENTRY_COLUMNS}, ${MEANING} AS meaning, ${MARKED} AS marked, ${CORPUS_RANK} AS corpusRank, found.exact
    FROM (
        SELECT rowid AS at, 1 AS exact FROM stardict WHERE word = ? COLLATE NOCASE
        UNION ALL
        SELECT entry.rowid, 1 FROM dict_folded folded CROSS JOIN stardict entry ON ${isHeadword('folded.word')}
        WHERE folded.key = ?
        UNION ALL
        SELECT * FROM (
            SELECT rowid, 0 FROM stardict WHERE rowid IN (${WITH_STRIP_KEY})
            ORDER BY ${SAME_KEY_ORDER} LIMIT ${SAME_KEY_ROWS})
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
    const rows = await db.all<Match>(MATCHES, [query, query, key || null, key]);
    return { exact: rows.filter((row) => row.exact), sameKey: rows.filter((row) => !row.exact) };
}
