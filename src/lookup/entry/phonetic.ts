// Shows a stored phonetic in IPA. ECDICT's come from several sources, each with its own stand-ins and debris.

type Rule = [pattern: RegExp, replacement: string];

const DEBRIS: Rule[] = [
    // "(?@)" is what remains of a sign for the American pronunciation.
    [/\(\?@\)|[[\]/=\d\ue000-\uf8ff]|IPA:/g, ''],
    [/\s+/g, ' '],
    [/；|，/g, '; '],
    [/（/g, '('],
    [/）/g, ')'],
    [/\(r(?= |$)/g, '(r)'],
];

const LETTERS: Rule[] = [
    [/[\u04d9ɵ]/g, 'ə'],
    [/[\u0454\u03b5]/g, 'ɛ'],
    [/\^/g, 'ɡ'],
    [/\\+/g, 'ɜ'],
    [/c/g, 'k'],
    [/ly(?=$|[;.,])/g, 'li'],
    [/ə\?/g, 'əu'],
    [/\?/g, ''],
    [/ ?: ?/g, 'ː'],
    [/ɒ(?=[ːiɪ])/g, 'ɔ'],
];

/** Text with IPA's own stress marks is spared these, since a dot there parts syllables and "aj" may be meant. */
const ASCII_NOTATION: Rule[] = [
    // One source has "j" for the vowel of "foot", which shows where no vowel follows it.
    [/j(?![aeiouyæɑɒɔəɚɛɜɝɪʊʌj(])|([aɑə])j(?=[əi])/g, '$1u'],
    [/jj/g, 'ju'],
    [/\.(?=[^ ])/g, ','],
];

/** A comma is a secondary stress, except where it parts two pronunciations. */
const MARKS: Rule[] = [
    [/['’´ˊʹ]+/g, 'ˈ'],
    [/^ ?ˈ?,+ ?(?!ˈ)/, 'ˌ'],
    [/[.,] |,(?=[-ˈˌ,]|$)/g, ';'],
    [/^([^; ]*ˈ[^; ]*),(?=[^,; ]+-(?:;|$))/, '$1;'],
    [/ *;[; ]*/g, '; '],
    [/,/g, 'ˌ'],
    [/ˈːˈ?/g, 'ːˈ'],
    [/[ˈˌ]*([ˈˌ]) ?/g, '$1'],
    [/^[; ]+|[;ˈˌ ]+$/g, ''],
];

const RULES = {
    forIpa: [...DEBRIS, ...LETTERS, ...MARKS],
    forAscii: [...DEBRIS, ...LETTERS, ...ASCII_NOTATION, ...MARKS],
};

/** The phonetic in IPA without its slashes, or null. A bare ending such as "-kli" tells nothing, except of a suffix. */
export function toIpa(word: string, phonetic: string | null): string | null {
    if (!phonetic) {
        return null;
    }
    const rules = /[ˈˌ]/.test(phonetic) ? RULES.forIpa : RULES.forAscii;
    const ipa = rules.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), phonetic);
    return ipa === '' || (ipa.startsWith('-') && !word.startsWith('-')) ? null : ipa;
}
