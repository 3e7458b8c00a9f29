import { stripKeys } from '@/dictionary-file/keys';
import { readNumber } from '@/importing/cells';
import type { Columns } from '@/importing/csv/columns';
import type { SqlValue } from '@/models/sql';

// How rows cross to SQLite: as the members of one JSON object. `json_each` gives a member's name and value
// for next to nothing, while each item of an array costs a call, so a row is sent in its shortest form:
//
//   "0 pear": meaning
//   "2 pear": [meaning, phonetic, definition, exchange]
//   "4 pear": [those four, row, bnc, frq, tag, pos, collins, oxford]
//
// The digit names the form; 1 and 3 are like 0 and 2, with `bnc` and `frq` 0 and not empty. SQLite makes the
// strip key of a word that has only letters, digits, spaces and hyphens. Any other brings its own: "0=cafe café".

const FORM = { meaning: 0, texts: 2, full: 4 };
const ZERO_RANKS = 1;
const FORM_PREFIXES = ['0 ', '1 ', '2 ', '3 ', '4 '];

const item = (index: number): string => `cells->>'$[${index}]'`;
const inTexts = (index: number, otherwise = 'NULL'): string =>
    `iif(form >= ${FORM.texts}, ${item(index)}, ${otherwise})`;
const inFull = (index: number, otherwise = 'NULL'): string => `iif(form = ${FORM.full}, ${item(index)}, ${otherwise})`;
const UNRANKED = `iif(form & ${ZERO_RANKS}, 0, NULL)`;

const VALUES = {
    word: 'substr(name, gap + 1)',
    // A space straight after the digit means that the word brought no key.
    sw: `iif(gap = 2, lower(replace(replace(substr(name, 3), ' ', ''), '-', '')), substr(name, 3, gap - 3))`,
    translation: inTexts(0, 'cells'),
    phonetic: inTexts(1),
    definition: inTexts(2),
    exchange: inTexts(3),
    // The row id is the row's number, so that a repeated word's row is known after loading. NULL takes the next one.
    rowid: inFull(4),
    bnc: inFull(5, UNRANKED),
    frq: inFull(6, UNRANKED),
    tag: inFull(7),
    pos: inFull(8),
    collins: inFull(9),
    oxford: inFull(10),
};

/** This text can only be a row's middle item: no value is an empty string, and quotes in a string are escaped. */
const WITH_COLONS = `replace(?, ',"",', ':')`;

/** Inserts one object of rows. OFFSET keeps SQLite from repeating the subquery's work for each column. */
export const INSERT_ROWS = `
    INSERT INTO stardict (${Object.keys(VALUES).join(', ')})
    SELECT ${Object.values(VALUES).join(', ')}
    FROM (
        SELECT key AS name, unicode(key) - ${'0'.charCodeAt(0)} AS form, instr(key, ' ') AS gap, value AS cells
        FROM json_each(${WITH_COLONS}) LIMIT -1 OFFSET 0
    )`;

/**
 * Rows on their way to JSON. Hermes pays for each call of a built-in, so they are converted together, and
 * the arrays are written over from the start rather than emptied and grown again.
 */
export type PendingRows = {
    count: number;
    words: string[];
    /** Three for each row: its member's name, an empty string that becomes the colon, and its value. */
    items: (SqlValue | SqlValue[])[];
    /** The number of the row that was added last. */
    lastRow: number;
};

export type RowWriter = (word: string, cells: string[], row: number) => void;

function numberOf(cell: string | undefined): number | null {
    if (cell === '0') {
        return 0;
    }
    return cell ? readNumber(cell) : null;
}

/** Makes the function that adds a row of these columns. It is written out column by column, for Hermes. */
export function createRowWriter({ places }: Columns, pending: PendingRows): RowWriter {
    const { translation, phonetic, definition, exchange, bnc, frq, tag, pos, collins, oxford } = places;

    return (word, cells, row) => {
        const rank = cells[bnc] || '';
        let form = rank === '0' ? ZERO_RANKS : FORM.meaning;
        let value: SqlValue | SqlValue[] = cells[translation] || null;
        const isFull =
            row !== pending.lastRow + 1 ||
            (rank !== '' && rank !== '0') ||
            rank !== (cells[frq] || '') ||
            cells[tag] ||
            cells[pos] ||
            cells[collins] ||
            cells[oxford];
        if (isFull || cells[phonetic] || cells[definition] || cells[exchange]) {
            form += FORM.texts;
            value = [value, cells[phonetic] || null, cells[definition] || null, cells[exchange] || null];
            if (isFull) {
                form = FORM.full;
                value.push(row, numberOf(rank), numberOf(cells[frq]), cells[tag] || null, cells[pos] || null);
                value.push(numberOf(cells[collins]), numberOf(cells[oxford]));
            }
        }
        const { words, items } = pending;
        const index = pending.count++;
        words[index] = word;
        items[index * 3] = FORM_PREFIXES[form] + word;
        items[index * 3 + 1] = '';
        items[index * 3 + 2] = value;
        pending.lastRow = row;
    };
}

/** The indexes of the words whose strip keys SQLite can't make, found by one search through all of them. */
function unusualWords(words: string[]): number[] {
    const usualRun = /[A-Za-z0-9 \n-]*/y;
    const joined = words.join('\n');
    const found: number[] = [];
    let index = -1;
    let wordEnd = -1;
    while (usualRun.test(joined) && usualRun.lastIndex < joined.length) {
        for (const foundAt = usualRun.lastIndex; wordEnd < foundAt;) {
            wordEnd += words[++index].length + 1;
        }
        found.push(index);
        usualRun.lastIndex = wordEnd;
    }
    return found;
}

/** The pending rows from index `start` up to `end`, as members for `INSERT_ROWS`. */
export function membersOf(pending: PendingRows, start: number, end: number): string {
    const words = pending.words.slice(start, end);
    const items = pending.items.slice(start * 3, end * 3);
    const unusual = unusualWords(words);
    stripKeys(unusual.map((index) => words[index])).forEach((key, at) => {
        const index = unusual[at];
        items[index * 3] = `${(items[index * 3] as string)[0]}=${key} ${words[index]}`;
    });
    return JSON.stringify(items).slice(1, -1);
}
