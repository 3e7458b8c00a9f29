import { unaccent } from '@/dictionary-file/keys';

// Reads the words out of input that may have been copied from a page, with whatever came along.

/** The letters of "21st" and "1920s" are no word. */
const NUMBER_ENDING = /(\b\d+)(?:st|nd|rd|th|'?s)\b/g;
/** A hyphen at the end of a line, whose line break has become a space. */
const LINE_END_HYPHEN = /([a-z])- (?=[a-z])/g;
/** Where a capital starts a new word: "parse|Http|Header" and "XML|Parser", but not "i|Phone". */
const INNER_CAPITAL = /([A-Za-z][a-z](?=[A-Z][A-Za-z])|[A-Z]{2}(?=[A-Z][a-z]{2}))/g;
/** From the first letter to the last. */
const FIRST_TO_LAST_LETTER = /[a-z](?:.*[a-z])?/;

/** The input in plain lowercase letters, without the quotes, marks or numbers around it. */
export function bareText(typed: string): string {
    const text = unaccent(typed).replace(NUMBER_ENDING, '$1').replace(LINE_END_HYPHEN, '$1-');
    return FIRST_TO_LAST_LETTER.exec(text)?.[0] ?? '';
}

/** The input with an underscore between words that are joined by capitals. */
export function partAtCapitals(typed: string): string {
    return typed.replace(INNER_CAPITAL, '$1_');
}

/** Whether a bare text is several words with nothing between them but spaces, hyphens or underscores. */
export function isUnbroken(text: string): boolean {
    return /^[a-z']+(?:[ _-]+[a-z']+)+$/.test(text);
}
