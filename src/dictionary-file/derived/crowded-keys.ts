import type { SqlDatabase } from '@/models/sql';

// `dict_crowded`: the best few headwords of each strip key that very many share, as "A型", "A级" and
// "A股" share "a". A lookup reads these in place of sorting them all. ECDICT itself has no such key.

/** A strip key with more headwords than this is crowded. */
export const CROWD_SIZE = 64;

/** A list of similar words, and the exact hit that may be among them. */
export const SAME_KEY_ROWS = 21;

/** The spec's order for headwords with one strip key: by `frq`, unranked last, then by word. */
export const SAME_KEY_ORDER = 'iif(frq > 0, frq, NULL) NULLS LAST, word COLLATE NOCASE, word COLLATE BINARY';

/** The strip key that stands this many rows further on in the index, among those that meet the condition. */
const keyPastCrowd = (condition: string): string =>
    `(SELECT sw FROM stardict WHERE ${condition} COLLATE NOCASE ORDER BY sw COLLATE NOCASE LIMIT 1 OFFSET ${CROWD_SIZE})`;

/** Striding through the index lands on every crowded key, in a fifth of the time of counting each key's rows. */
const CROWDED_KEYS = `
    WITH RECURSIVE stride (landed) AS (
        SELECT '' UNION ALL SELECT ${keyPastCrowd('sw > landed')} FROM stride WHERE landed NOTNULL)
    SELECT landed AS sw FROM stride WHERE landed > '' AND ${keyPastCrowd('sw = landed')} NOTNULL`;

const BUILD_TABLE = `
    CREATE TABLE dict_crowded (sw TEXT, word TEXT, PRIMARY KEY (sw, word)) WITHOUT ROWID;
    INSERT INTO dict_crowded
    SELECT entry.sw, entry.word
    FROM (${CROWDED_KEYS}) crowd CROSS JOIN stardict entry ON entry.rowid IN (
        SELECT rowid FROM stardict WHERE sw = crowd.sw COLLATE NOCASE ORDER BY ${SAME_KEY_ORDER} LIMIT ${SAME_KEY_ROWS})`;

/** Builds the table. */
export function buildCrowdedKeys(db: SqlDatabase): Promise<void> {
    return db.exec(BUILD_TABLE);
}
