import { FORM_TYPE_CODE, isPairOf, PAIR_CODE, PAIR_VALUE, pairsOf, WORD_CODES } from '@/dictionary-file/exchange';
import { RANK } from '@/dictionary-file/ranks';
import type { HeadColumns } from '@/lookup/entry/entry-detail';
import { MAX_ROWS, MEANING, type MeaningRow } from '@/lookup/rows';
import type { Entry } from '@/models/entry';
import type { SqlDatabase } from '@/models/sql';

// Every row that an entry links to, in one statement: its forms, its bases and the words offered in its place.

/** A pair of the entry's `exchange`. `isFound` is 1 when a headword starts with its value. */
export type Pair = { code: string; value: string; isFound: number };

/** A headword that may be a base. `codes` are those of its link in `dict_forms`, or null without one. */
export type LinkedRow = MeaningRow & HeadColumns & { rank: number | null; codes: string | null; place: number | null };

/** A word of the headword, with the text on either side of it. */
export type Slot = [before: string, word: string, after: string];

export type Links = { pairs: Pair[]; rows: LinkedRow[] };

const PAIRS = `
    SELECT json_group_array(json_object('code', ${PAIR_CODE}, 'value', ${PAIR_VALUE}, 'isFound', EXISTS (
        SELECT 1 FROM stardict WHERE word COLLATE NOCASE BETWEEN ${PAIR_VALUE} AND ${PAIR_VALUE} || char(0x10ffff))))
    FROM ${pairsOf('?')} WHERE ${isPairOf(WORD_CODES + FORM_TYPE_CODE)}`;

const ROWS = `
    SELECT json_group_array(json_object(
        'word', entry.word, 'meaning', ${MEANING}, 'rank', ${RANK}, 'codes', wanted.codes, 'place', wanted.place,
        'phonetic', entry.phonetic, 'collins', entry.collins, 'oxford', entry.oxford, 'tag', entry.tag,
        'translation', entry.translation))
    FROM (
        SELECT * FROM (
            SELECT (slot.value->>0) || base || (slot.value->>2) AS word, codes, slot.key AS place
            FROM json_each(?) slot CROSS JOIN dict_forms ON form = slot.value->>1 LIMIT ${MAX_ROWS})
        UNION ALL
        SELECT value, NULL, NULL FROM json_each(?)
    ) wanted CROSS JOIN stardict entry ON entry.word = wanted.word COLLATE NOCASE`;

const LINKS = `SELECT (${PAIRS}) AS pairs, (${ROWS}) AS rows`;

/**
 * The entry's pairs, and two sets of headwords in any case: those made by putting a slot's word in a base form
 * that the dictionary lists, with the slot's `place`, and those among `words`.
 */
export async function findLinks(db: SqlDatabase, { exchange }: Entry, slots: Slot[], words: string[]): Promise<Links> {
    const [{ pairs, rows }] = await db.all<Record<keyof Links, string>>(LINKS, [
        exchange,
        JSON.stringify(slots),
        JSON.stringify(words),
    ]);
    return { pairs: JSON.parse(pairs) as Pair[], rows: JSON.parse(rows) as LinkedRow[] };
}
