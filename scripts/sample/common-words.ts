import { LEMMA_CODE } from '@/dictionary-file/exchange';
import { CORPUS_RANK, MARKED, TRANSLATED } from '@/dictionary-file/ranks';
import type { SqlDatabase } from '@/models/sql';

// The rules that choose the sample's words. Each is a condition on a `stardict` row named `entry`.

/** Words up to this rank in either corpus count as frequent. */
const FREQUENT_RANK = 23_000;

/** An irregular form is wanted when its base form is ranked this high. */
const IRREGULAR_BASE_RANK = 5000;

/** One word, with a phonetic: misspellings and rarities in the data have none. */
const IS_SPOKEN_WORD = `entry.phonetic <> '' AND entry.word NOT GLOB '*[ -]*'`;

/** SQL for whether `word` is a headword whose row, named `entry` in its turn, meets the condition. */
const isHeadwordWhere = (word: string, condition: string): string =>
    `lower(${word}) IN (SELECT lower(word) FROM stardict entry WHERE ${condition})`;

const RULES = {
    examOrStarred: MARKED,
    frequent: `${CORPUS_RANK} <= ${FREQUENT_RANK}`,
    /** "mournfully": a ranked adverb of a frequent word. */
    adverb: `entry.word GLOB '*ly' AND ${CORPUS_RANK} NOTNULL
        AND ${isHeadwordWhere('substr(entry.word, 1, length(entry.word) - 2)', `${CORPUS_RANK} <= ${FREQUENT_RANK}`)}`,
    /** "you'll": the corpora split these, so most have no rank. */
    contraction: `${IS_SPOKEN_WORD} AND entry.word GLOB '[a-z]*''[stlrvdm]*'`,
    /** "were", "gotten": forms that only their own row links to a base form. */
    irregularForm: `${IS_SPOKEN_WORD} AND (entry.translation GLOB '[a-z]*的过去*' AND entry.word NOT GLOB '*ed'
        OR entry.word COLLATE NOCASE IN (
        SELECT link.form FROM dict_forms link WHERE ${isHeadwordWhere('link.base', `${CORPUS_RANK} <= ${IRREGULAR_BASE_RANK}`)}))`,
};

const ANY_RULE = Object.values(RULES)
    .map((rule) => `(${rule})`)
    .join(' OR ');

/** The words that a rule chooses, then the forms and the base forms that their own rows list. */
const COMMON_WORDS = `
    WITH chosen AS (SELECT word FROM stardict entry WHERE ${TRANSLATED} AND (${ANY_RULE}))
    SELECT word FROM chosen
    UNION SELECT form FROM dict_forms WHERE base IN chosen AND codes <> '${LEMMA_CODE}'
    UNION SELECT base FROM dict_forms WHERE form IN chosen AND instr(codes, '${LEMMA_CODE}')`;

/** The sample's words in a full dictionary. A few of the forms may be no headword. */
export async function commonWords(full: SqlDatabase): Promise<string[]> {
    return (await full.all<{ word: string }>(COMMON_WORDS)).map(({ word }) => word);
}
