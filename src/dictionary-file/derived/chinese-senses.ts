import { afterNoteSql, NOTE_MARK, piecesSql, roughPiecesSql } from '@/dictionary-file/sense-text';
import type { SqlDatabase } from '@/models/sql';

// What Chinese input searches: the table `dict_senses` has every sense of the core words, and the index
// `dict_first_senses` the start of every entry's first sense. They only shortlist: the lookup reads the translations.

// `entry` is a rowid, which halves the table's size. VACUUM keeps the rowids of a table that has an index.
const CREATE_SENSES = `
    CREATE TABLE dict_senses (sense TEXT, cost INTEGER, entry INTEGER, PRIMARY KEY (sense, cost, entry)) WITHOUT ROWID`;

const LETTERS = 'abcdefghijklmnopqrstuvwxyz';

/** The key of a sense in `dict_senses`. Letters at its end may be the next sense's label, as in "v.走n.散步". */
export function senseKey(sense: string): string {
    return sense.replace(/[a-z]+$/, '');
}

/** The shortlist's order is rank times place. These are added to each, so that neither alone decides. */
const COST_OFFSET = { ranks: 500, places: 4 };

/** The subquery's LIMIT keeps SQLite from merging it, which would work out `text` again at each use. */
const FILL_SENSES = `
    INSERT OR IGNORE INTO dict_senses
    SELECT iif(substr(piece.value, -1) < '~', rtrim(piece.value, '${LETTERS}'), piece.value),
        (core.rarity + ${COST_OFFSET.ranks}) * (piece.key + ${COST_OFFSET.places}), core.entry
    FROM (
        SELECT ${roughPiecesSql('entry.translation')} AS text, core.rarity, entry.rowid AS entry
        FROM dict_words core CROSS JOIN stardict entry
            ON entry.word = core.word COLLATE NOCASE AND entry.word = core.word COLLATE BINARY
        LIMIT -1 OFFSET 0
    ) core CROSS JOIN json_each(${piecesSql('core.text')}) piece
    WHERE piece.value > '~' OR (octet_length(piece.value) > length(piece.value) AND piece.value NOT GLOB '${NOTE_MARK}*')
    ORDER BY 1, 2, 3`;

const START_CHARACTERS = 5;
const [FIRST_HAN, LAST_HAN] = ['\u3400', '\u9fff'];

/**
 * SQL for the start of a row's first sense, after its label and its note. The first three cases only save time.
 * An index on it is built in half the time of a table, and finding where each sense ends would cost as much again.
 */
export const FIRST_SENSE_START = `lower(CASE
    WHEN translation GLOB '[[]?] [^ (]*' THEN substr(translation, 5, ${START_CHARACTERS})
    WHEN translation BETWEEN '${FIRST_HAN}' AND '${LAST_HAN}' THEN substr(translation, 1, ${START_CHARACTERS})
    WHEN translation GLOB '?. [${FIRST_HAN}-${LAST_HAN}]*' THEN substr(translation, 4, ${START_CHARACTERS})
    ELSE substr(${afterNoteSql('translation', `ltrim(translation, ' .${LETTERS}&')`)}, 1, ${START_CHARACTERS}) END)`;

/** The ranges of `FIRST_SENSE_START` for a sense: the sense itself, or the sense and anything but a Chinese character. */
export function firstSenseRanges(sense: string): [from: string, to: string][] {
    const start = [...sense].slice(0, START_CHARACTERS);
    if (start.length === START_CHARACTERS) {
        return [[start.join(''), start.join('')]];
    }
    return [
        [sense, `${sense}\u33ff`],
        [`${sense}\uff00`, `${sense}\uffef`],
    ];
}

/** An index outlives the removal of the derived tables, so a second build finds it there. */
const INDEX_FIRST_SENSES = `
    DROP INDEX IF EXISTS dict_first_senses;
    CREATE INDEX dict_first_senses ON stardict (${FIRST_SENSE_START})`;

/** Builds both. It needs `dict_words`. */
export async function buildChineseSenses(db: SqlDatabase, onPage: () => void): Promise<void> {
    await db.exec(`${CREATE_SENSES}; ${FILL_SENSES}`);
    onPage();
    await db.exec(INDEX_FIRST_SENSES);
}
