// A rough sound key: a word's consonants, with those that sound alike merged.

/** The first stands for any opening vowel. */
export const SKELETON_LETTERS = 'abdfghjklmnprstw';

const RULES: [RegExp, string][] = [
    [/\b[kgp]n/g, 'n'],
    [/\bwr/g, 'r'],
    [/\bps/g, 's'],
    [/ph|v/g, 'f'],
    [/t?ch|t(?=i[aou])|c(?=[eiy])|z/g, 's'],
    [/d?g(?=[eiy])/g, 'j'],
    [/x/g, 'ks'],
    [/[cq]/g, 'k'],
    [/\b[eiouy]/g, 'a'],
    [/\B(?:gh|[aeiouyhw])+|\d+/g, ''],
    [/([a-z])\1+/g, '$1'],
];

/**
 * The skeletons of strip keys: "fotograf" and "photograph" both give `ftgrf`. The rules run once over the
 * joined keys, which is several times quicker on Hermes than key by key. They are part of the file format.
 */
export function skeletonsOf(keys: string[]): string[] {
    return RULES.reduce((text, [pattern, sound]) => text.replace(pattern, sound), keys.join(' ')).split(' ');
}
