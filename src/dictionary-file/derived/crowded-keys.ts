import type { SqlDatabase } from '@/models/sql';

// `dict_crowded`: the best few headwords of each strip key that very many share, as "A型", "A级" and
// "A股" share "a". A lookup reads these in place of sorting them all. ECDICT itself has no such key.

/** A strip key with more headwords than this is crowded. */
export const CROWD_SIZE = 64;

/** A list of similar words, and the exact hit that may be among them. */
export const SAME_KEY_ROWS = 21;

/** The spec's order for headwords with one strip key: by `frq`, unranked last, then by word. */
export const SAME_KEY_ORDER = 'iif(frq > 0, frq, NULL) NULLS LAST, word COLLATE NOCASE, word COLLATE BINARY';

const BUILD_TABLE = `
    CREATE TABLE dict_crowded (sw TEXT, word TEXT, PRIMARY KEY (sw, word)) WITHOUT ROWID;
    INSERT INTO dict_crowded
    SELECT entry.sw, entry.word
    FROM (
        SELECT sw FROM stardict WHERE sw > '' COLLATE NOCASE GROUP BY sw COLLATE NOCASE HAVING count(*) > ${CROWD_SIZE}
    ) crowd CROSS JOIN stardict entry ON entry.rowid IN (
        SELECT rowid FROM stardict WHERE sw = crowd.sw COLLATE NOCASE ORDER BY ${SAME_KEY_ORDER} LIMIT ${SAME_KEY_ROWS})`;

/** Builds the table. */
export function buildCrowdedKeys(db: SqlDatabase): Promise<void> {
    return db.exec(BUILD_TABLE);
}
