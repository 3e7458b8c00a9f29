import { afterNoteSql, NOTE_MARK, piecesSql, roughPiecesSql } from '@/dictionary-file/sense-text';
import type { SqlDatabase } from '@/models/sql';

// What Chinese input searches: `dict_senses` has every sense of the core words, and `dict_first_senses` the first
// sense of every entry. A key only shortlists entries, and the lookup then reads their translations.

// Headwords in place of rowids would double the tables' size. VACUUM keeps the rowids of a table that has an index.
const CREATE_TABLES = `
    CREATE TABLE dict_senses (sense TEXT, cost INTEGER, entry INTEGER, PRIMARY KEY (sense, cost, entry)) WITHOUT ROWID;
    CREATE TABLE dict_first_senses (sense TEXT, entry INTEGER, PRIMARY KEY (sense, entry)) WITHOUT ROWID`;

const LETTERS = 'abcdefghijklmnopqrstuvwxyz';

/** Without it, SQLite would merge a subquery into its parent, and work out each column again at each use. */
const KEEP_SUBQUERY = 'LIMIT -1 OFFSET 0';

/** The key of a sense in `dict_senses`. Letters at its end may be the next sense's label, as in "v.走n.散步". */
export function senseKey(sense: string): string {
    return sense.replace(/[a-z]+$/, '');
}

/** The shortlist's order is rank times place. These are added to each, so that neither alone decides. */
const COST_OFFSET = { ranks: 500, places: 4 };

const FILL_SENSES = `
    INSERT OR IGNORE INTO dict_senses
    SELECT iif(piece.value GLOB '*[a-z]', rtrim(piece.value, '${LETTERS}'), piece.value),
        (core.rarity + ${COST_OFFSET.ranks}) * (piece.key + ${COST_OFFSET.places}), core.entry
    FROM (
        SELECT ${roughPiecesSql('entry.translation')} AS text, core.rarity, entry.rowid AS entry
        FROM dict_words core CROSS JOIN stardict entry
            ON entry.word = core.word COLLATE NOCASE AND entry.word = core.word COLLATE BINARY
        ${KEEP_SUBQUERY}
    ) core CROSS JOIN json_each(${piecesSql('core.text')}) piece
    WHERE piece.value NOT GLOB '${NOTE_MARK}*' AND piece.value GLOB '*[^ -~]*'
    ORDER BY 1, 2, 3`;

const FIRST_KEY_CHARACTERS = 6;
const [FIRST_HAN, LAST_HAN] = ['\u3400', '\u9fff'];
const HAN = `${FIRST_HAN}-${LAST_HAN}`;
const FIRST_KEY = new RegExp(`^(?:[${HAN}]+|[^${HAN}]+[${HAN}])`);

/**
 * The key of a sense in `dict_first_senses`: the Chinese characters that it starts with, up to six. That end is
 * several times quicker to find than the first separator. If it starts with letters, they and one character: DNA复.
 */
export function firstSenseKey(sense: string): string {
    return FIRST_KEY.exec(sense.slice(0, FIRST_KEY_CHARACTERS))?.[0].toUpperCase() ?? '';
}

const LATER_PLACES = Array.from({ length: FIRST_KEY_CHARACTERS - 1 }, (_, before) => before + 2);
const isHanAt = (place: number): string => `substr(start, ${place}, 1) BETWEEN '${FIRST_HAN}' AND '${LAST_HAN}'`;

/** `firstSenseKey` of the column `start`. */
const FIRST_KEY_SQL = `CASE
    WHEN start NOT GLOB '*[^${HAN}]*' THEN start
    WHEN start < '${FIRST_HAN}' THEN upper(substr(start, 1,
        CASE ${LATER_PLACES.map((place) => `WHEN ${isHanAt(place)} THEN ${place}`).join(' ')} END))
    ELSE substr(start, 1, CASE ${LATER_PLACES.map((place) => `WHEN NOT ${isHanAt(place)} THEN ${place - 1}`).join(' ')} END)
    END`;

/** The start of the first sense. The first two cases only save time: they cover two rows in three. */
const START = `CASE
    WHEN translation GLOB '[[]?] [^ (]*' THEN substr(translation, 5, ${FIRST_KEY_CHARACTERS})
    WHEN translation BETWEEN '${FIRST_HAN}' AND '${LAST_HAN}' THEN substr(translation, 1, ${FIRST_KEY_CHARACTERS})
    ELSE (SELECT substr(${afterNoteSql('text')}, 1, ${FIRST_KEY_CHARACTERS})
        FROM (SELECT ltrim(translation, ' .${LETTERS}&') AS text ${KEEP_SUBQUERY})) END`;

const FILL_FIRST_SENSES = `
    INSERT INTO dict_first_senses
    SELECT ${FIRST_KEY_SQL}, entry FROM (SELECT ${START} AS start, rowid AS entry FROM stardict ${KEEP_SUBQUERY})
    WHERE start BETWEEN '${FIRST_HAN}' AND '${LAST_HAN}' OR start GLOB '[A-Z0-9]*[${HAN}]*'
    ORDER BY 1`;

/** Builds the tables. It needs `dict_words`. */
export async function buildChineseSenses(db: SqlDatabase, onPage: () => void): Promise<void> {
    await db.exec(`${CREATE_TABLES}; ${FILL_SENSES}`);
    onPage();
    await db.exec(FILL_FIRST_SENSES);
}
