// The two keys that stored words and queries are both matched by.

const PLAIN_ASCII = /^[ -~]*$/;
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\u0000-\u0008\u000e-\u001f\u007f]/gu;
const APOSTROPHES = /[\u2018\u2019\u201b\u02bc\u2032\u00b4]/g;
const HYPHENS = /[\u2010-\u2013\u2212]/g;
const NOT_IN_KEY = /[^a-z0-9]+/g;

/** Folds compatibility forms, curly apostrophes and Unicode hyphens, and drops invisible characters. */
export function fold(text: string): string {
    if (PLAIN_ASCII.test(text)) {
        return text;
    }
    return text.replace(APOSTROPHES, "'").normalize('NFKC').replace(INVISIBLE, '').replace(HYPHENS, '-');
}

/** The form that exact matching compares: folded, trimmed, single-spaced and lowercase. */
export function normalise(text: string): string {
    return fold(text).replace(/\s+/g, ' ').trim().toLowerCase();
}

/** The strip key: only a–z and 0–9, with accents dropped. The import calls it for every row. */
export function stripKey(text: string): string {
    const unaccented = PLAIN_ASCII.test(text) ? text : fold(text).normalize('NFD');
    return unaccented.toLowerCase().replace(NOT_IN_KEY, '');
}
