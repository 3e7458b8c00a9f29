// What English spelling alone says about the base of a word. Its answers are guesses to check against headwords.

const CLITIC = /(?:n't|'(?:s|d|ll|re|ve|m))$/;

/** Possessives that dictionaries write as "one's", and reflexives that they write as "oneself". */
const POSSESSIVE = /\b(?:my|your|his|her|its|our|their)\b(?= )/;
const REFLEXIVE = /\b(?:my|your|him|her|it|our|them)sel(?:f|ves)\b/;

/** Likeliest first: "hoping" is "hope" before it is "hop". */
const ENDINGS: [RegExp, string][] = [
    [/(..)i(?:es|ed|er|est)$/, '$1y'],
    [/(..[^s])s$/, '$1'],
    [/(.(?:[sxzo]|[cs]h))es$/, '$1'],
    [/(..)(?:ed|ing|er|est)$/, '$1e'],
    [/(...)(?:ed|ing|er|est)$/, '$1'],
    [/(..([^aeiou]))\2(?:ed|ing|er|est)$/, '$1'],
];

/** The word without a possessive or a contraction: "author's" gives "author", and "she'll" gives "she". */
export function withoutClitic(word: string): string {
    return word.replace(CLITIC, '');
}

/** What the word would be without a regular ending. */
export function regularBases(word: string): string[] {
    return ENDINGS.filter(([ending]) => ending.test(word)).map(([ending, base]) => word.replace(ending, base));
}

/** The phrase as dictionaries cite it: "make up my mind" gives "make up one's mind". */
export function citationForm(phrase: string): string {
    return phrase.replace(POSSESSIVE, "one's").replace(REFLEXIVE, 'oneself');
}
