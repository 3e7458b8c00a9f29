import type { FormKind } from '@/models/entry-detail';

// What English spelling alone says about the base of a word. Its answers are guesses to check against headwords.

export type Rule = {
    name: string;
    /** Matches the lowercase words that the rule may have made. */
    pattern: RegExp;
    /** What to put in place of the match. */
    base: string;
    /** What such a word is of its base. Empty for an affix that makes a new word. */
    kinds: FormKind[];
    example: [word: string, base: string];
};

export type Deinflection = { base: string; rule: Rule };

const NOUN_OR_VERB: FormKind[] = ['thirdPerson', 'plural'];

/** Likeliest first: "hoping" is "hope" before it is "hop". `before` matches what precedes the suffix. */
const SPELLING_CHANGES = [
    { change: 'yToI', before: '(..)i', base: '$1y' },
    { change: 'ieToY', before: '^(.{1,3})y', base: '$1ie' },
    { change: 'droppedE', before: '([aeiouy].*)', base: '$1e' },
    { change: 'unchanged', before: '([aeiouy].+|.[aeiouy])', base: '$1' },
    { change: 'doubled', before: '([aeiouy]([^aeiou]))\\2', base: '$1' },
] as const;

type SpellingExamples = Record<(typeof SPELLING_CHANGES)[number]['change'], Rule['example']>;

/** One rule for each way that a suffix changes the end of its base. A change without an example gets no rule. */
export function suffixRules(suffix: string, kinds: FormKind[], examples: Partial<SpellingExamples>): Rule[] {
    return SPELLING_CHANGES.flatMap(({ change, before, base }) => {
        const example = examples[change];
        const pattern = new RegExp(`${before}${suffix}$`);
        return example ? [{ name: `-${suffix}, ${change}`, pattern, base, kinds, example }] : [];
    });
}

/** The regular inflections, likeliest first. */
export const INFLECTIONS: Rule[] = [
    { name: '-ies', pattern: /(..)ies$/, base: '$1y', kinds: NOUN_OR_VERB, example: ['studies', 'study'] },
    { name: '-s', pattern: /(.[^s])s$/, base: '$1', kinds: NOUN_OR_VERB, example: ['looks', 'look'] },
    { name: '-es', pattern: /(.(?:[sxzo]|[cs]h))es$/, base: '$1', kinds: NOUN_OR_VERB, example: ['boxes', 'box'] },
    { name: '-ves for -f', pattern: /(..)ves$/, base: '$1f', kinds: ['plural'], example: ['shelves', 'shelf'] },
    { name: '-ves for -fe', pattern: /(.i)ves$/, base: '$1fe', kinds: ['plural'], example: ['knives', 'knife'] },
    ...suffixRules('ed', ['past', 'pastParticiple'], {
        yToI: ['carried', 'carry'],
        droppedE: ['hoped', 'hope'],
        unchanged: ['looked', 'look'],
        doubled: ['stopped', 'stop'],
    }),
    ...suffixRules('ing', ['presentParticiple'], {
        ieToY: ['lying', 'lie'],
        droppedE: ['hoping', 'hope'],
        unchanged: ['going', 'go'],
        doubled: ['running', 'run'],
    }),
    ...suffixRules('er', ['comparative'], {
        yToI: ['happier', 'happy'],
        droppedE: ['nicer', 'nice'],
        unchanged: ['taller', 'tall'],
        doubled: ['bigger', 'big'],
    }),
    ...suffixRules('est', ['superlative'], {
        yToI: ['happiest', 'happy'],
        droppedE: ['nicest', 'nice'],
        unchanged: ['tallest', 'tall'],
        doubled: ['biggest', 'big'],
    }),
];

/** What each rule that fits the lowercase word makes of it, in the order of the rules. */
export function deinflect(word: string, rules: Rule[] = INFLECTIONS): Deinflection[] {
    return rules
        .filter(({ pattern }) => pattern.test(word))
        .map((rule) => ({ base: word.replace(rule.pattern, rule.base), rule }));
}

/** What the lowercase word would be without a regular ending, likeliest first. */
export function regularBases(word: string): string[] {
    return deinflect(word).map(({ base }) => base);
}

const CLITIC = /(?:n't|'(?:s|d|ll|re|ve|m))$/;

/** The word without a possessive or a contraction: "author's" gives "author", and "she'll" gives "she". */
export function withoutClitic(word: string): string {
    return word.replace(CLITIC, '');
}
