import {
    ADVERB_PARTICLES,
    PREPOSITIONS,
    TWO_WAY_PARTICLES,
    VARIABLE_WORDS,
} from '@/dictionary-file/derived/phrase-vocabulary';
import { TRANSLATED } from '@/dictionary-file/ranks';
import { splitSql } from '@/dictionary-file/split-sql';
import type { SqlDatabase } from '@/models/sql';

// `dict_phrase_keys` has each phrase under its phrase key, which is its fixed words: "make up one's mind" is
// under "make up mind". `dict_phrase_words` has it under each later word of that key.

/** In a dictionary with more rows than this, technical terms are left to the index on `sw`. */
const MAX_ROWS_INDEXED_WHOLE = 100_000;

/** The meaning opens with a field such as [医], or with [网络] for a gloss gathered from the web. */
const TECHNICAL = `(entry.translation GLOB '[[]?]*' OR entry.translation GLOB '[[]网络]*')`;

/** The marks that part the words of a headword. A full stop is among them, which covers "sb." and "...". */
const SEPARATORS = [...'.,?!-/()'];

/** What a headword is written with, and what its key takes in that place. "sb.'s" must go before the full stop. */
const REWRITES = [[".'", "'"], ...SEPARATORS.map((mark) => [mark, ' ']), [' to do sth', ' to']];

const quoted = (text: string): string => `'${text.split("'").join("''")}'`;
const sqlList = (words: string[]): string => `(${words.map(quoted).join(', ')})`;

/** The words of an SQL text, as a table with the column `value`. */
const wordsOf = (text: string): string => `json_each(${splitSql(text, ' ')})`;

/** SQL for the phrase key of an SQL text. Most headwords have no mark or capital, and are spared the rewrites. */
function phraseKeyOf(text: string): string {
    // In "prefer A to B" both letters are placeholders. "A" is left out as an article is.
    const withoutB = `iif(${text} || ' ' GLOB '* A * B[ .]*', replace(${text}, ' B', ' sth'), ${text})`;
    const rewritten = REWRITES.reduce(
        (sql, [from, to]) => `replace(${sql}, ${quoted(from)}, ${quoted(to)})`,
        `lower(${withoutB})`,
    );
    const spaced = `iif(${text} GLOB '*[^a-z ]*' OR instr(${text}, ' do sth'), ${rewritten}, ${text})`;
    const leftOut = sqlList(['', ...VARIABLE_WORDS]);
    return `(SELECT group_concat(value, ' ') FROM ${wordsOf(spaced)} WHERE value NOT IN ${leftOut})`;
}

/** The keys of the phrases among the rows of `from`, which has the `stardict` row `entry` and the SQL text. */
const addKeys = (text: string, from: string): string => `
    INSERT OR IGNORE INTO dict_phrase_keys SELECT ${phraseKeyOf(text)}, entry.word FROM ${from}
    WHERE (instr(${text}, ' ') OR instr(${text}, '..')) AND ${TRANSLATED}
        AND ((SELECT max(rowid) FROM stardict) <= ${MAX_ROWS_INDEXED_WHOLE} OR NOT ${TECHNICAL})`;

/** Headwords with curly apostrophes, odd spaces or the like are keyed by their normalised form too. */
const BUILD_KEYS = `
    CREATE TABLE dict_phrase_keys (key TEXT NOT NULL, word TEXT, PRIMARY KEY (key, word)) WITHOUT ROWID;
    ${addKeys('entry.word', 'stardict entry')};
    ${addKeys('folded.key', 'dict_folded folded CROSS JOIN stardict entry ON entry.word = folded.word COLLATE NOCASE')}`;

/** Particles and prepositions are in too many phrases for an unranked list of them to be of use. */
const BUILD_WORDS = `
    CREATE TABLE dict_phrase_words (part TEXT, word TEXT, PRIMARY KEY (part, word)) WITHOUT ROWID;
    INSERT OR IGNORE INTO dict_phrase_words
    SELECT part.value, phrase.word FROM dict_phrase_keys phrase, ${wordsOf('phrase.key')} part
    WHERE part.key > 0 AND part.value NOT IN ${sqlList([...ADVERB_PARTICLES, ...TWO_WAY_PARTICLES, ...PREPOSITIONS])}
    ORDER BY 1, 2`;

/** Builds both tables. It needs `dict_folded`. */
export async function buildPhraseKeys(db: SqlDatabase, onPage: () => void): Promise<void> {
    await db.exec(BUILD_KEYS);
    onPage();
    await db.exec(BUILD_WORDS);
}
