import {
    ADVERB_PARTICLES,
    PREPOSITIONS,
    TWO_WAY_PARTICLES,
    VARIABLE_WORDS,
} from '@/dictionary-file/derived/phrase-vocabulary';
import { TRANSLATED } from '@/dictionary-file/ranks';
import type { SqlDatabase } from '@/models/sql';

// `dict_phrase_keys` has each phrase under its phrase key, which is its fixed words: "make up one's mind" is
// under "make up mind". `dict_phrase_words` has it under each later word of that key.

/** In a dictionary with more rows than this, technical terms are left to the index on `sw`. */
const MAX_ROWS_INDEXED_WHOLE = 100_000;

/** The meaning opens with a field such as [医], or with [网络] for a gloss gathered from the web. */
const TECHNICAL = `(entry.translation GLOB '[[]?]*' OR entry.translation GLOB '[[]网络]*')`;

/** The marks that part the words of a headword. A full stop is among them, which covers "sb." and "...". */
const SEPARATORS = [...'.,?!-/()…'];

const quoted = (text: string): string => `'${text.split("'").join("''")}'`;
const sqlList = (words: string[]): string => `(${words.map(quoted).join(', ')})`;

/** The words of an SQL text, as a table with the column `value`. */
const wordsOf = (text: string): string => `json_each('[' || replace(json_quote(${text}), ' ', '","') || ']')`;

const REWRITES = [['’', "'"], [".'", "'"], ...SEPARATORS.map((mark) => [mark, ' ']), [' to do sth', ' to']];

/** In "prefer A to B" both letters are placeholders. "A" is left out of the key as an article is. */
const WITHOUT_B = `iif(entry.word GLOB '* A * B' OR entry.word GLOB '* A * B[ .]*', replace(entry.word, ' B', ' sth'), entry.word)`;

/** Most headwords have no mark or capital, and are spared the rewrites. */
const SPACED_HEADWORD = `iif(entry.word GLOB '*[^a-z ]*' OR instr(entry.word, ' do sth'),
    ${REWRITES.reduce((sql, [from, to]) => `replace(${sql}, ${quoted(from)}, ${quoted(to)})`, `lower(${WITHOUT_B})`)},
    entry.word)`;

const BUILD_KEYS = `
    CREATE TABLE dict_phrase_keys (key TEXT NOT NULL, word TEXT, PRIMARY KEY (key, word)) WITHOUT ROWID;
    INSERT OR IGNORE INTO dict_phrase_keys
    SELECT (
        SELECT group_concat(value, ' ') FROM ${wordsOf(SPACED_HEADWORD)}
        WHERE value NOT IN ${sqlList(['', ...VARIABLE_WORDS])}), entry.word
    FROM stardict entry
    WHERE (instr(entry.word, ' ') OR instr(entry.word, '..') OR instr(entry.word, '…')) AND ${TRANSLATED}
        AND ((SELECT max(rowid) FROM stardict) <= ${MAX_ROWS_INDEXED_WHOLE} OR NOT ${TECHNICAL})`;

/** Particles and prepositions are in too many phrases for an unranked list of them to be of use. */
const BUILD_WORDS = `
    CREATE TABLE dict_phrase_words (part TEXT, word TEXT, PRIMARY KEY (part, word)) WITHOUT ROWID;
    INSERT OR IGNORE INTO dict_phrase_words
    SELECT part.value, phrase.word FROM dict_phrase_keys phrase, ${wordsOf('phrase.key')} part
    WHERE part.key > 0 AND part.value NOT IN ${sqlList([...ADVERB_PARTICLES, ...TWO_WAY_PARTICLES, ...PREPOSITIONS])}
    ORDER BY 1, 2`;

/** Builds both tables. */
export async function buildPhraseKeys(db: SqlDatabase, onPage: () => void): Promise<void> {
    await db.exec(BUILD_KEYS);
    onPage();
    await db.exec(BUILD_WORDS);
}
