import { splitSql } from '@/dictionary-file/split-sql';
import type { FormKind } from '@/models/entry-detail';

// Reads ECDICT's `exchange` field, such as "p:ran/d:run/i:running/3:runs". Imports and lookups both do so in SQL.

/** Its value is the base of the row's word. */
export const LEMMA_CODE = '0';

/** Its value is not a word, but the codes of what the row's word is of its lemma: "1:pd". */
export const FORM_TYPE_CODE = '1';

/** In the order of the word-forms table. */
export const FORM_CODES: [code: string, kind: FormKind][] = [
    ['p', 'past'],
    ['d', 'pastParticiple'],
    ['i', 'presentParticiple'],
    ['3', 'thirdPerson'],
    ['s', 'plural'],
    ['r', 'comparative'],
    ['t', 'superlative'],
    [LEMMA_CODE, 'lemma'],
];

/** The inflections that a string of codes names, in the order of the word-forms table. */
export function kindsOf(codes: string): FormKind[] {
    return FORM_CODES.filter(([code]) => code !== LEMMA_CODE && codes.includes(code)).map(([, kind]) => kind);
}

/** The codes of these kinds of form, as one string. */
export function codesOf(kinds: FormKind[]): string {
    return FORM_CODES.flatMap(([code, kind]) => (kinds.includes(kind) ? code : [])).join('');
}

/** SQL for a table named `pair`, with a row for each part of the field that the expression gives. */
export function pairsOf(exchange: string): string {
    return `json_each(${splitSql(exchange, '/')}) pair`;
}

/** SQL for the two halves of a `pair`. */
export const PAIR_CODE = `substr(ltrim(pair.value), 1, 1)`;
export const PAIR_VALUE = `trim(substr(ltrim(pair.value), 3))`;

/** SQL for whether a `pair` is one of these codes, a colon and a value. Any other part is malformed, and ignored. */
export function isPairOf(codes: string): string {
    return `(trim(pair.value) GLOB '[${codes}]:?*' AND pair.value NOT GLOB '*:*:*')`;
}

/** The codes whose value is a word. */
export const WORD_CODES = FORM_CODES.map(([code]) => code).join('');
