// The phonetic key: a word's consonants, with those that sound alike merged.

/** The first stands for any opening vowel. */
export const PHONETIC_KEY_LETTERS = 'abdfghklmnprstw';

const RULES: [RegExp, string][] = [
    [/([a-z])\1+/g, '$1'],
    [/\b[kgp]n/g, 'n'],
    [/\bwr/g, 'r'],
    [/\bps/g, 's'],
    [/ph|v/g, 'f'],
    [/t?ch|t(?=i[aou])|s?c(?=[eiy])|z/g, 's'],
    [/dg|j/g, 'g'],
    [/xs?/g, 'ks'],
    [/c[kq]?|q/g, 'k'],
    [/\b[eiouy]/g, 'a'],
    [/\B(?:gh|[aeiouyhw])+|\d+/g, ''],
];

/**
 * The phonetic keys of strip keys: "fotograf" and "photograph" both give `ftgrf`. The rules run once over the
 * joined keys, which is several times quicker on Hermes than key by key. They are part of the file format.
 */
export function phoneticKeysOf(keys: string[]): string[] {
    return RULES.reduce((text, [pattern, sound]) => text.replace(pattern, sound), keys.join(' ')).split(' ');
}
