import { normalise } from '@/dictionary-file/keys';
import { TRANSLATED } from '@/dictionary-file/ranks';
import { isOffensive } from '@/lookup/offensive';
import { tokenise } from '@/lookup/phrases/tokens';
import { firstNotations } from '@/lookup/phrases/variants';
import { isHeadword, MAX_ROWS, MEANING, type MeaningRow, toList } from '@/lookup/rows';
import type { Glossed } from '@/models/glossed';
import type { LookupSources } from '@/models/lookup';
import type { SqlDatabase, SqlValue } from '@/models/sql';

// The phrases of a word, and those that go on from what was typed. The bundled file has the ranking of common
// phrases, and the dictionary that is searched says which of them it has.

/** More than a list, since the dictionary may lack some of them. */
const RANKED_ROWS = MAX_ROWS * 2;

/** How many of the dictionary's own phrases are read from each of its two tables. */
const UNRANKED_ROWS = 40;

const rankedList = (from: string): string =>
    `SELECT json_group_array(phrase) AS phrases FROM (SELECT phrase FROM ${from} ORDER BY place LIMIT ${RANKED_ROWS})`;

const RANKED_BY_WORD = rankedList('common_phrase_words WHERE part = ?');
const RANKED_BY_PREFIX = rankedList('common_phrases WHERE phrase > ? AND phrase < ?');

const PRESENT = `
    SELECT entry.word, ${MEANING} AS meaning, wanted.key AS place
    FROM json_each(?) wanted CROSS JOIN stardict entry ON entry.word = wanted.value COLLATE NOCASE
    WHERE ${TRANSLATED}`;

/** Past the ranked phrases, those without a field label come first, and short ones before long ones. */
const PRESENT_THEN_OWN = `
    ${PRESENT}
    UNION ALL
    SELECT entry.word, ${MEANING}, ${RANKED_ROWS} + iif(entry.translation GLOB '[[]*', 1000, 0) + length(entry.word)
    FROM (
        SELECT * FROM (SELECT word FROM dict_phrase_keys WHERE key >= ? AND key < ? LIMIT ${UNRANKED_ROWS})
        UNION SELECT * FROM (SELECT word FROM dict_phrase_words WHERE part = ? LIMIT ${UNRANKED_ROWS})
    ) own CROSS JOIN stardict entry ON ${isHeadword('own.word')}
    ORDER BY place, word`;

/** Sorts straight after a space, so it closes the range of the texts that go on from some words. */
const AFTER_SPACE = '!';

/** The ranked phrases as a JSON array. */
async function ranked(bundled: SqlDatabase, sql: string, params: SqlValue[]): Promise<string> {
    const [{ phrases }] = await bundled.all<{ phrases: string }>(sql, params);
    return phrases;
}

const rankedAfter = (bundled: SqlDatabase, words: string): Promise<string> =>
    ranked(bundled, RANKED_BY_PREFIX, [`${words} `, words + AFTER_SPACE]);

/** The first rows that pass the test and are fit to offer. It reads no more of them than a list needs. */
function offered(rows: MeaningRow[], passes: (word: string) => boolean): Glossed[] {
    const kept: MeaningRow[] = [];
    for (const row of rows) {
        if (kept.length < MAX_ROWS && passes(row.word) && !isOffensive(row)) {
            kept.push(row);
        }
    }
    return toList(kept);
}

/** Up to 20 phrases that have the word, commonest first. For a phrase, they are the longer ones that start with it. */
export async function findPhrasesOf({ dictionary, bundled }: LookupSources, headword: string): Promise<Glossed[]> {
    const words = tokenise(headword)
        .map(({ text }) => text)
        .join(' ');
    // An affix or an abbreviation, such as "-ship" or "a.m.", is not the word that its letters spell.
    if (!words || words !== normalise(headword).replace(/\b-\b/g, ' ')) {
        return [];
    }
    const common = await (words.includes(' ') ? rankedAfter(bundled, words) : ranked(bundled, RANKED_BY_WORD, [words]));
    const rows = await dictionary.all<MeaningRow>(PRESENT_THEN_OWN, [common, words, words + AFTER_SPACE, words]);
    const isFirstNotation = firstNotations();
    // The entry itself is not one of its phrases, in any notation.
    isFirstNotation(headword);
    return offered(rows, isFirstNotation);
}

/** Up to 20 common phrases that start with the prefix, which is normalised words and a space, commonest first. */
export async function suggestPhrases({ dictionary, bundled }: LookupSources, prefix: string): Promise<Glossed[]> {
    const common = await rankedAfter(bundled, prefix.trim());
    const rows = await dictionary.all<MeaningRow>(`${PRESENT} ORDER BY place`, [common]);
    return offered(rows, () => true);
}
