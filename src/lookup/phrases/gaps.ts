import type { Evidence } from '@/lookup/phrases/evidence';
import { ELLIPSIS, isContent, type Token } from '@/lookup/phrases/tokens';
import { differsInPerson, isPossessive, weighVariables } from '@/lookup/phrases/variable-words';
import { introducesNoun, isParticleOrPreposition, standsForNoun } from '@/lookup/phrases/word-classes';

// The grammar of what may stand between two fixed words of a phrase.

export type Gap = {
    /** The text's words between the two. */
    words: Token[];
    /** The headword's words between them: articles and placeholders. */
    expected: Token[];
    /** The two fixed words, as the headword has them. */
    left: Token;
    right: Token;
    /** Whether the left one is the phrase's first word and may be a verb in this text. */
    afterVerb: boolean;
    /** Whether that word's form shows that it is one. */
    afterTensedVerb: boolean;
    /** Whether the right one ends the phrase, and the text goes on with a noun that it may govern. */
    governsNoun: boolean;
    /** Whether the headword ends in a placeholder, as "spend sth on sth" does. */
    takesSecondObject: boolean;
    /** Whether the phrase has three fixed words or more, which seldom meet by chance. */
    isInLongPhrase: boolean;
};

/** Verbs that take their meaning from the noun after them, which is often modified: "pay close attention". */
const LIGHT_VERBS = new Set('make take give have do get pay keep put play set lose hold catch draw'.split(' '));

const MAX_MODIFIERS = 2;

/** No object ends in such a word: "had conferred on" is not "have sth on". */
const PARTICIPLE = /..[^e]ed$/;

const INDEFINITE_ARTICLE = /^an?$/;

const PERSONAL_PRONOUNS = new Set(['me', 'you', 'him', 'it', 'us', 'them']);

const isAdverb = ({ wordClass }: Token): boolean => wordClass === 'adverb';

/** Whether the words may be one object, such as "it all" or "her old car", with any adverb or particle after it. */
function isObject(words: Token[]): boolean {
    const last = words.length - 1;
    return (
        !PARTICIPLE.test(words[last].text) &&
        words.every(({ text, wordClass }, place) => {
            if (introducesNoun(wordClass)) {
                const dangles = place === last && wordClass !== 'determiner' && text !== 'her';
                return !dangles && (place === 0 || !isContent(words[place - 1]));
            }
            if (standsForNoun(wordClass)) {
                return place === 0 || wordClass === 'placeholder' || text === 'one' || words[place - 1].text === 'of';
            }
            const joins = (text === 'of' || text === 'and' || text === 'but') && place > 0 && place < last;
            const isNoun = wordClass === 'content' && !PERSONAL_PRONOUNS.has(words[place - 1]?.text);
            return joins || isNoun || wordClass === 'adverb' || (text === 'back' && place > 0);
        })
    );
}

/** Whether the words may stand before a noun or an adjective: "an important", "very". */
function areModifiers(words: Token[]): boolean {
    const first = words.findIndex(({ wordClass }) => !introducesNoun(wordClass));
    const modifiers = first < 0 ? [] : words.slice(first);
    return (
        modifiers.filter(isContent).length <= MAX_MODIFIERS &&
        modifiers.every(
            (word, place) => isContent(word) || (isAdverb(word) && (place === 0 || place < modifiers.length - 1)),
        )
    );
}

/** Without such a sign, "high quality school" would be a use of "high school". */
function isSurelyVerb({ left, afterTensedVerb, isInLongPhrase }: Gap): boolean {
    return afterTensedVerb || isInLongPhrase || LIGHT_VERBS.has(left.text);
}

/** Whether a verb may be parted from the rest of its phrase by this object. */
function allowsObject(gap: Gap): boolean {
    const { words, right, afterVerb, governsNoun } = gap;
    if (!afterVerb || !isObject(words)) {
        return false;
    }
    const isPronoun = words.length === 1 && !isContent(words[0]);
    if (!isParticleOrPreposition(right.wordClass)) {
        return isPronoun || (words.some(isContent) && isSurelyVerb(gap));
    }
    // In "read the book in the garden", "in" belongs to the garden.
    return !governsNoun || (right.wordClass === 'particle' && isPronoun);
}

/** Whether the words may be added inside a phrase whose headword has no placeholder for them. */
function allowsInsertion(gap: Gap): boolean {
    const { words, expected, left, right } = gap;
    if (words.every(isAdverb)) {
        return gap.afterVerb || !isContent(left);
    }
    if (left.wordClass === 'be') {
        return words.every((word) => isAdverb(word) || word.wordClass === 'subject' || word.wordClass === 'pronoun');
    }
    if (isContent(right) && areModifiers(words)) {
        const hasDeterminer = introducesNoun(words[0].wordClass);
        // "in the time" is not "in time", but "put me at my ease" is "put at ease".
        const afterPreposition = isParticleOrPreposition(left.wordClass) && (!hasDeterminer || isPossessive(words[0]));
        return expected.length > 0 || afterPreposition || (gap.afterVerb && (hasDeterminer || isSurelyVerb(gap)));
    }
    return allowsObject(gap);
}

/** Whether the words may stand for the headword's "sb", "sth" or ellipsis. */
function fillsPlaceholder(gap: Gap, placeholder: Token): boolean {
    const { words, left, right } = gap;
    // In a frame such as "not only ... but also", the ellipsis stands for anything at all.
    if (placeholder.text === ELLIPSIS && !isContent(left) && !isContent(right)) {
        return true;
    }
    // "has a chip on his shoulder" is neither "have sth on" nor "have sth on sb".
    const expectsNoun = gap.takesSecondObject && !LIGHT_VERBS.has(left.text);
    const isPrepositional = right.wordClass === 'twoWayParticle' && gap.governsNoun && !expectsNoun;
    return !isPrepositional && (gap.afterVerb || !isContent(left) || !isContent(right)) && isObject(words);
}

/** Adds what the gap shows to the evidence, and says how well it follows the grammar. */
export function weighGap(gap: Gap, evidence: Evidence): 'regular' | 'odd' | 'impossible' {
    const placeholder = gap.expected.find(({ wordClass }) => wordClass === 'placeholder');
    const words = weighVariables(gap.expected, gap.words, evidence);
    if (!words) {
        return 'impossible';
    }
    evidence.gapWord += words.length;
    if (words.length === 0) {
        evidence.objectLost += Number(!!placeholder);
        return 'regular';
    }
    if (placeholder) {
        evidence.objectFilled++;
        evidence.otherPerson += Number(words.length === 1 && differsInPerson(placeholder, words[0]));
        return fillsPlaceholder({ ...gap, words }, placeholder) ? 'regular' : 'odd';
    }
    // "laid a foundation for" is about the foundation, and is no use of "lay for".
    if (gap.right.wordClass === 'preposition' && INDEFINITE_ARTICLE.test(words[0].text)) {
        return 'impossible';
    }
    evidence.insertion++;
    return allowsInsertion({ ...gap, words }) ? 'regular' : 'odd';
}
