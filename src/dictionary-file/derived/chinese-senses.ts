import { RANKED } from '@/dictionary-file/ranks';
import type { SqlDatabase } from '@/models/sql';

// `dict_senses` and `dict_phrases`: what Chinese input searches.

/** The most unranked phrases that are found from Chinese, shortest first. */
const MAX_PHRASES = 50_000;

export const SEARCHED_CHARACTERS = 300;
const SENSE_ENDS = [...' \n\r,;.()]>，；、。（）'];

/** SQL for `dict_senses.senses`: the translation with a bar around every sense. A blob is quicker to search. */
const SENSES = `CAST('|' || ${SENSE_ENDS.reduce(
    (text, end) => `replace(${text}, '${end}', '|')`,
    `replace(lower(substr(translation, 1, ${SEARCHED_CHARACTERS})), '\\n', '|')`,
)} || '|' AS BLOB)`;

const CREATE_TABLES = `
    CREATE TABLE dict_senses (senses BLOB NOT NULL, rarity REAL NOT NULL, word TEXT NOT NULL);
    CREATE TABLE dict_phrases (sense TEXT, word TEXT, PRIMARY KEY (sense, word)) WITHOUT ROWID`;

const FILL_SENSES = `
    INSERT INTO dict_senses
    SELECT ${SENSES}, coalesce(core.rank, core.rarity), core.word
    FROM dict_words core CROSS JOIN stardict entry
        ON entry.word = core.word COLLATE NOCASE AND entry.word = core.word COLLATE BINARY
    ORDER BY 2, entry.rowid`;

const PARTICLES = ' about after at away back by down for from in into of off on out over through to up with ';
const LAST_WORD = `substr(word, length(rtrim(word, 'abcdefghijklmnopqrstuvwxyz')) + 1)`;

/** Phrases have no ranks. The everyday ones end in a particle ("look after") or have a phonetic ("cell phone"). */
const FILL_PHRASES = `
    INSERT OR IGNORE INTO dict_phrases
    SELECT sense.value, phrase.word
    FROM (
        SELECT word, translation FROM stardict entry
        WHERE instr(word, ' ') AND unicode(translation) <> unicode('[') AND ${RANKED} IS NOT TRUE
            AND (phonetic <> '' OR instr('${PARTICLES}', ' ' || ${LAST_WORD} || ' '))
        ORDER BY length(word) LIMIT ${MAX_PHRASES}
    ) phrase, json_each('[' || replace(json_quote(CAST(${SENSES} AS TEXT)), '|', '","') || ']') sense
    WHERE sense.value > '~'`;

/** Builds the tables. It needs `dict_words`. */
export function buildChineseSenses(db: SqlDatabase): Promise<void> {
    return db.exec(`${CREATE_TABLES}; ${FILL_SENSES}; ${FILL_PHRASES}`);
}
