import { splitSql } from '@/dictionary-file/split-sql';

// How a translation divides into senses. The index splits it in SQL and the lookup in JavaScript, both by these tables.

/** Only this much of a translation is searched. */
export const SEARCHED_CHARACTERS = 300;

/** What ends a sense. The full stop also ends a label, as in "vi.走;n.散步". */
const SEPARATORS = [...' \n,;./!，；、。！？\u3000'];
/** The brackets around notes and labels, which are no part of a sense: (使)变厚, [医], <美>. */
const NOTE_BRACKETS = ['()', '（）', '[]', '<>', '【】', '〈〉'];
/** The gap for an object, as in 给…浇水. ECDICT writes it as three full stops, and NFKC turns "…" into those. */
const GAP = '…';

const escaped = (characters: string[]): string => characters.join('').replace(/[[\]()]/g, '\\$&');
const NOTE = NOTE_BRACKETS.map(([open, close]) => `${escaped([open])}[^${escaped([close])}]*${escaped([close])}`);
const NOTES = new RegExp(NOTE.join('|'), 'g');
const SENSES = new RegExp(`(?:${NOTE.join('|')}|\\.{3}|[^${escaped(SEPARATORS)}])+`, 'g');
const GAPS = new RegExp(`(?:\\.{3}|${GAP})+`);

/** A sense with its notes, as it is written at `start` in its line. */
export type WrittenSense = { written: string; start: number };

/** The senses of one line of a translation. Labels such as "n" are among them. */
export function splitSenses(line: string): WrittenSense[] {
    return [...line.matchAll(SENSES)].map((match) => ({ written: match[0], start: match.index }));
}

/** What a sense says, in lowercase and without its notes: one piece, or the pieces around its gaps. */
export function piecesOf(written: string): string[] {
    return written.replace(NOTES, '').toLowerCase().split(GAPS).filter(Boolean);
}

/** The longest piece of a sense with gaps, or the last of the longest. */
export function mainPiece(pieces: string[]): string {
    return pieces.reduce((main, piece) => (piece.length >= main.length ? piece : main), '');
}

/** In SQL, a bar goes between pieces, and a note is a piece that starts with this mark. */
export const NOTE_MARK = '^';

type Replacement = [from: string, to: string];

const ALL_MARKS: Replacement[] = [
    ...[...SEPARATORS, GAP, '\r', '\\n'].map((mark): Replacement => [mark, '|']),
    ...NOTE_BRACKETS.flatMap(([open, close]): Replacement[] => [
        [open, `|${NOTE_MARK}`],
        [close, '|'],
    ]),
];
/** Most of ECDICT's translations have no others. */
const USUAL_MARKS: Replacement[] = [
    [', ', '|'],
    ['. ', '|'],
    ['; ', '|'],
    ['\n', '|'],
    ['] ', '|'],
    ['[', `|${NOTE_MARK}`],
];

const replaced = (text: string, replacements: Replacement[]): string =>
    replacements.reduce((sql, [from, to]) => `replace(${sql}, '${from}', '${to}')`, text);

/** SQL for a translation in lowercase with its usual marks replaced, which saves `piecesSql` most of its work. */
export function roughPiecesSql(translation: string): string {
    return replaced(`lower(substr(${translation}, 1, ${SEARCHED_CHARACTERS}))`, USUAL_MARKS);
}

/** SQL for a JSON array of the pieces of a column that `roughPiecesSql` made. */
export function piecesSql(rough: string): string {
    const barred = `iif(${rough} GLOB '*[^\u3400-\u9fffa-z|${NOTE_MARK}]*', ${replaced(rough, ALL_MARKS)}, ${rough})`;
    return splitSql(barred, '|');
}

/** SQL for `unlabelled`, which is `text` without its label, and without the note that it may start with. */
export function afterNoteSql(text: string, unlabelled: string): string {
    const cases = NOTE_BRACKETS.map(
        ([open, close]) => `WHEN ${open.charCodeAt(0)} THEN ltrim(substr(${text}, instr(${text}, '${close}') + 1))`,
    );
    return `CASE unicode(${unlabelled}) ${cases.join(' ')} ELSE ${unlabelled} END`;
}
