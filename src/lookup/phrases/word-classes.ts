import {
    ADVERB_PARTICLES,
    ARTICLES,
    OBJECT_PLACEHOLDERS,
    POSSESSIVES,
    PREPOSITIONS,
    REFLEXIVES,
    TWO_WAY_PARTICLES,
} from '@/dictionary-file/derived/phrase-vocabulary';

// The grammatical class of a word, as far as English's closed classes and its spelling tell it.

const split = (words: string): string[] => words.split(/\s+/);

const CLOSED_CLASSES = {
    article: ARTICLES,
    possessive: POSSESSIVES,
    reflexive: REFLEXIVES,
    placeholder: OBJECT_PLACEHOLDERS,
    particle: ADVERB_PARTICLES,
    twoWayParticle: TWO_WAY_PARTICLES,
    preposition: PREPOSITIONS,
    determiner: split('this that these those some any no all every each both another much many more most such several'),
    pronoun: split('me you him it us them one everything anything nothing everyone anyone everybody anybody nobody'),
    subject: split('i he she we they there'),
    be: split("be am is are was were been being isn't aren't wasn't weren't"),
    auxiliary: split(`will would can could shall should may might must cannot won't wouldn't can't couldn't shouldn't
        don't doesn't didn't hasn't haven't hadn't`),
    conjunction: split(`and or but if because when while although though unless which who whom where whether either
        neither nor`),
    adverb: split(`not never always often also just still even quite very too so rather right straight already well
        only again ever almost soon now then here today yesterday tomorrow later`),
};

/** `content` is every word of an open class: a noun, a verb or an adjective. */
export type WordClass = keyof typeof CLOSED_CLASSES | 'content';

const CLASS_OF_WORD = new Map(
    Object.entries(CLOSED_CLASSES).flatMap(([name, words]) => words.map((word) => [word, name as WordClass] as const)),
);

/** Shorter words in -ly, such as "fly" and "ally", and these endings, are seldom adverbs. */
const ADVERB_ENDING = /...ly$/;
const NOUN_IN_LY = /(?:fami|supp|rep|app|assemb|ita|monopo|butterf)ly$/;

/** The class of a lowercase word. */
export function classOf(word: string): WordClass {
    return CLASS_OF_WORD.get(word) ?? (ADVERB_ENDING.test(word) && !NOUN_IN_LY.test(word) ? 'adverb' : 'content');
}

/** Words of the closed classes that are verbs too: "back it up", "round them off". */
const ALSO_VERBS = ['back', 'round', 'forward', 'like', 'even'];

/** Whether the word may be a verb. */
export function mayBeVerb(word: string): boolean {
    return classOf(word) === 'content' || ALSO_VERBS.includes(word);
}

/** Whether the word has the ending of a comparative or a superlative. */
export function isComparative(word: string): boolean {
    return /(?:er|est)$/.test(word);
}

/** Whether the class is that of "up", "on" or "with". */
export function isParticleOrPreposition(wordClass: WordClass): boolean {
    return wordClass === 'particle' || wordClass === 'twoWayParticle' || wordClass === 'preposition';
}

/** Whether a word of this class comes before a noun, as "the", "my" and "some" do. */
export function introducesNoun(wordClass: WordClass): boolean {
    return wordClass === 'article' || wordClass === 'possessive' || wordClass === 'determiner';
}

/** Whether a word of this class is a whole object by itself, as "him" and "sth" are. */
export function standsForNoun(wordClass: WordClass): boolean {
    return wordClass === 'pronoun' || wordClass === 'placeholder' || wordClass === 'reflexive';
}
