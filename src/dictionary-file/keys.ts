// The two keys that stored words and queries are both matched by.

const PLAIN_ASCII = /^[ -~]*$/;
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\u0000-\u0008\u000e-\u001f\u007f-\u009f]/gu;
const APOSTROPHES = /[\u2018\u2019\u201b\u02bc\u2032\u00b4]/g;
const HYPHENS = /[\u2010-\u2013\u2212]/g;
const ACCENTS = /[\u0300-\u036f]/g;
const NOT_IN_KEY = /[^a-z0-9]+/g;
const HAN = /[\u3007\u3400-\u9fff]|[\ud840-\ud8bf][\udc00-\udfff]/;

/** Latin letters that Unicode does not split into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i' };
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** Folds compatibility forms, curly apostrophes and Unicode hyphens, and drops invisible characters. */
export function fold(text: string): string {
    if (PLAIN_ASCII.test(text)) {
        return text;
    }
    // Apostrophes go twice: NFKC turns ´ into a space and an accent, and ŉ into a curly apostrophe and n.
    const composed = text.replace(INVISIBLE, '').replace(APOSTROPHES, "'").normalize('NFKC');
    return composed.replace(APOSTROPHES, "'").replace(HYPHENS, '-');
}

/** Folded, trimmed and single-spaced, with its case kept. */
export function tidy(text: string): string {
    return fold(text).replace(/\s+/g, ' ').trim();
}

/** The form that exact matching compares: folded, trimmed, single-spaced and lowercase. */
export function normalise(text: string): string {
    const lower = tidy(text).toLowerCase();
    return PLAIN_ASCII.test(lower) ? lower : lower.normalize('NFC');
}

/** Folded and lowercase, without accents. */
export function unaccent(text: string): string {
    if (PLAIN_ASCII.test(text)) {
        return text.toLowerCase();
    }
    const bare = fold(text).toLowerCase().normalize('NFD').replace(ACCENTS, '');
    return bare.replace(SPECIAL_LETTERS, (letter) => PLAIN_LETTERS[letter]);
}

/** The strip key: only a–z and 0–9, with accents dropped. */
export function stripKey(text: string): string {
    return unaccent(text).replace(NOT_IN_KEY, '');
}

/**
 * The strip keys of words that hold no line break. Hermes pays for each use of a pattern, so this takes a
 * third of the time of going word by word: it leaves `stripKey` only the marks and accented letters.
 */
export function stripKeys(words: string[]): string[] {
    const joined = words.join('\n').toLowerCase().split(' ').join('').split('-').join('');
    return words.length > 0 ? joined.replace(/[^a-z0-9\n]+/g, stripKey).split('\n') : [];
}

/** Whether the text has a Chinese character. */
export function hasChinese(text: string): boolean {
    return HAN.test(text);
}
