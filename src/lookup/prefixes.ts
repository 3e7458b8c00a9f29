import { TRANSLATED } from '@/dictionary-file/ranks';
import { isOffensive } from '@/lookup/offensive';
import { isHeadword, MAX_ROWS, MEANING, type MeaningRow } from '@/lookup/rows';
import type { SqlDatabase } from '@/models/sql';

// Headwords by how they start: frequent words first, then the rest alphabetically.

/** Sorts after every character, so it closes the range of a prefix. */
const LAST_CHARACTER = '\u{10ffff}';

/** Twice a list, since its frequent words may come again and its untranslated ones move to the end. */
const WINDOW_ROWS = MAX_ROWS * 2;

const COLUMNS = `entry.word, ${MEANING} AS meaning, iif(${TRANSLATED}, 0, 1) AS untranslated,
    EXISTS (SELECT 1 FROM dict_words core WHERE core.sw = +entry.sw COLLATE BINARY AND core.word = +entry.word COLLATE BINARY) AS isCore`;

/** `key` is the headword's normalised form. `isCore` is 1 for a common word or a form of one. */
export type PrefixRow = MeaningRow & { key: string; isCore: number };

function frequent(column: 'key' | 'sw', order: string): string {
    return `SELECT ${COLUMNS}, 0 AS tier, hit.place, hit.key
        FROM (
            SELECT word, key, ${order} AS place FROM dict_words
            WHERE ${column} BETWEEN ? AND ? AND rank IS NOT NULL ORDER BY place, key LIMIT ${MAX_ROWS}
        ) hit CROSS JOIN stardict entry ON ${isHeadword('hit.word')}`;
}

const BY_WORD = `
    ${frequent('key', 'rank')}
    UNION ALL SELECT * FROM (
        SELECT ${COLUMNS}, 1, 0, lower(entry.word) FROM stardict entry
        WHERE entry.word COLLATE NOCASE BETWEEN ? AND ? ORDER BY entry.word COLLATE NOCASE LIMIT ${WINDOW_ROWS})
    UNION ALL SELECT * FROM (
        SELECT ${COLUMNS}, 1, 0, folded.key
        FROM dict_folded folded CROSS JOIN stardict entry ON ${isHeadword('folded.word')}
        WHERE folded.key BETWEEN ? AND ? ORDER BY folded.key LIMIT ${WINDOW_ROWS})
    ORDER BY untranslated, tier, place, key`;

const BY_STRIP_KEY = `
    ${frequent('sw', 'iif(sw = ?, 0, rank)')}
    UNION ALL SELECT * FROM (
        SELECT ${COLUMNS}, 1, entry.sw, lower(entry.word) FROM stardict entry
        WHERE entry.sw COLLATE NOCASE BETWEEN ? AND ? ORDER BY entry.sw COLLATE NOCASE LIMIT ${WINDOW_ROWS})
    ORDER BY untranslated, tier, place, key`;

/** Slurs and obscenities move to the end. */
function offensiveLast(rows: PrefixRow[]): PrefixRow[] {
    const offensive = rows.filter(isOffensive);
    return [...rows.filter((row) => !offensive.includes(row)), ...offensive];
}

/** Headwords whose normalised form starts with the prefix, in order, with repeats. */
export async function findByPrefix(db: SqlDatabase, prefix: string): Promise<PrefixRow[]> {
    const range = [prefix, prefix + LAST_CHARACTER];
    return offensiveLast(await db.all(BY_WORD, [...range, ...range, ...range]));
}

/** Headwords whose strip key starts with this one, in order, with repeats. */
export async function findByKeyPrefix(db: SqlDatabase, key: string): Promise<PrefixRow[]> {
    const range = [key, key + LAST_CHARACTER];
    return offensiveLast(await db.all(BY_STRIP_KEY, [key, ...range, ...range]));
}
