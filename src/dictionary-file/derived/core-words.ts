import { LEMMA_CODE } from '@/dictionary-file/exchange';
import { RANK, RANKED, RARE_RANK, TRANSLATED } from '@/dictionary-file/ranks';
import type { SqlDatabase } from '@/models/sql';

// `dict_words`: the core, which is the common words and their inflected forms, with how rare each is.

/** The most headwords in the core, forms aside. */
export const MAX_CORE_WORDS = 100_000;

/** With fewer ranked words than this, the ranks don't cover a learner's needs and unranked words count too. */
const ENOUGH_RANKED_WORDS = 20_000;

/** An inflected form is taken to be this many times rarer than its base. */
const FORM_RARITY = 3;

/** Unranked words take ranks past the rare ones, this many apart. */
const UNRANKED_STEP = 5;

/** Of very many headwords with one strip key, only the best few may be in the core. */
const OUTSIDE_CROWD = `(entry.sw NOT IN (SELECT sw FROM dict_crowded) OR (entry.sw, entry.word) IN dict_crowded)`;

/** `key` is the normalised word. `rarity` is the rank, or an estimate of it for a form or an unranked word. */
const CREATE_TABLE = `
    CREATE TABLE dict_words (
        sw TEXT, word TEXT, key TEXT NOT NULL, rank REAL, rarity INTEGER NOT NULL, PRIMARY KEY (sw, word)) WITHOUT ROWID`;

const ADD_RANKED = `
    INSERT INTO dict_words
    SELECT sw, word, lower(word), rank, round(rank) FROM (
        SELECT ${RANK} AS rank, word, sw FROM stardict entry
        WHERE ${RANKED} AND ${TRANSLATED} AND ${OUTSIDE_CROWD}
        ORDER BY rank LIMIT ${MAX_CORE_WORDS})
    ORDER BY sw, word`;

/** Without ranks, the best sign of an everyday word is that it is a single word with many senses. */
const ADD_UNRANKED = `
    INSERT INTO dict_words
    SELECT sw, word, lower(word), NULL, ${RARE_RANK} + ${UNRANKED_STEP} * (? + row_number() OVER ()) FROM (
        SELECT word, sw FROM stardict entry
        WHERE ${TRANSLATED} AND ${RANKED} IS NOT TRUE AND ${OUTSIDE_CROWD}
        ORDER BY word <> sw COLLATE BINARY, instr(translation, '. ') NOT BETWEEN 2 AND 7,
            octet_length(replace(replace(translation, ',', ''), char(10), '')) - octet_length(translation),
            length(word)
        LIMIT ?)`;

/** Only forms that their base lists: those that merely name a lemma include misspellings, such as "potatos". */
const ADD_FORMS = `
    INSERT INTO dict_words
    SELECT entry.sw, entry.word, lower(entry.word), NULL, round(base.rank * ${FORM_RARITY})
    FROM dict_forms link
        CROSS JOIN dict_words base ON base.key = lower(link.base) AND base.rank IS NOT NULL
        CROSS JOIN stardict entry ON entry.word = link.form COLLATE NOCASE
    WHERE link.codes <> '${LEMMA_CODE}' AND ${TRANSLATED}
    ON CONFLICT DO UPDATE SET rarity = min(rarity, excluded.rarity);
    CREATE INDEX dict_words_by_rarity ON dict_words (rarity)`;

const INDEX_WORDS = `
    UPDATE dict_words SET key = folded.key FROM dict_folded folded
    WHERE dict_words.sw = folded.sw AND dict_words.word = folded.word;
    CREATE INDEX dict_words_by_key ON dict_words (key, rank) WHERE rank IS NOT NULL`;

/** Builds the table, without the forms. It needs `dict_crowded` and `dict_folded`. */
export async function buildCoreWords(db: SqlDatabase, onPage: () => void): Promise<void> {
    await db.exec(CREATE_TABLE);
    const ranked = await db.run(ADD_RANKED);
    if (ranked < ENOUGH_RANKED_WORDS) {
        onPage();
        await db.run(ADD_UNRANKED, [ranked, MAX_CORE_WORDS - ranked]);
    }
    await db.exec(INDEX_WORDS);
}

/** Adds the inflected forms of the ranked words. It needs `dict_forms`. */
export function addCoreForms(db: SqlDatabase): Promise<void> {
    return db.exec(ADD_FORMS);
}
