import { INFLECTION_CODES } from '@/dictionary-file/exchange';
import type { SqlDatabase } from '@/models/sql';

// `dict_forms`: each inflected form with its base form, from the whole dictionary.

const CREATE_TABLE = `
    CREATE TABLE dict_forms (
        form TEXT COLLATE NOCASE, base TEXT COLLATE NOCASE, PRIMARY KEY (form, base)) WITHOUT ROWID`;

/** A link counts whichever of its two rows names it. */
const FILL_FORMS = `
    INSERT OR IGNORE INTO dict_forms
    SELECT iif(pair.value GLOB '0*', entry.word, trim(substr(pair.value, 3))) AS form,
        iif(pair.value GLOB '0*', trim(substr(pair.value, 3)), entry.word) AS base
    FROM stardict entry, json_each('[' || replace(json_quote(entry.exchange), '/', '","') || ']') pair
    WHERE entry.exchange <> '' AND pair.value GLOB '[0${INFLECTION_CODES.join('')}]:?*' AND form <> base COLLATE NOCASE`;

/** Builds the table. */
export function buildWordForms(db: SqlDatabase): Promise<void> {
    return db.exec(`${CREATE_TABLE}; ${FILL_FORMS}`);
}
