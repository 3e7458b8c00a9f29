import { isPairOf, LEMMA_CODE, PAIR_CODE, PAIR_VALUE, pairsOf, WORD_CODES } from '@/dictionary-file/exchange';
import type { SqlDatabase } from '@/models/sql';

// `dict_forms`: each inflected form with its base form, from the whole dictionary. Either may lack an entry.

/** `codes` has the code of each pair that links the two: the base's "p" and "d", say, and the form's own "0". */
const CREATE_TABLE = `
    CREATE TABLE dict_forms (
        form TEXT COLLATE NOCASE, base TEXT COLLATE NOCASE, codes TEXT NOT NULL, PRIMARY KEY (form, base)) WITHOUT ROWID`;

/** A link counts whichever of its two rows names it. */
const FILL_FORMS = `
    INSERT INTO dict_forms
    SELECT iif(${PAIR_CODE} = '${LEMMA_CODE}', entry.word, ${PAIR_VALUE}) AS form,
        iif(${PAIR_CODE} = '${LEMMA_CODE}', ${PAIR_VALUE}, entry.word) AS base, ${PAIR_CODE}
    FROM stardict entry, ${pairsOf('entry.exchange')}
    WHERE entry.exchange <> '' AND ${isPairOf(WORD_CODES)} AND ${PAIR_VALUE} <> entry.word COLLATE NOCASE
    ON CONFLICT DO UPDATE SET codes = codes || excluded.codes`;

/** Builds the table. */
export function buildWordForms(db: SqlDatabase): Promise<void> {
    return db.exec(`${CREATE_TABLE}; ${FILL_FORMS}`);
}
