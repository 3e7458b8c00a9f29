import type { Evidence } from '@/lookup/phrases/evidence';
import type { Pattern } from '@/lookup/phrases/pattern';
import { followsDeterminer, isContent, nextInClause, type Token } from '@/lookup/phrases/tokens';
import { isComparative, isParticleOrPreposition } from '@/lookup/phrases/word-classes';

// Tells when a text has a phrase's words in order, but is no use of the phrase.

/** In a shorter phrase, such as "one day", "one" is a number and not the subject. */
const MIN_WORDS_WITH_SUBJECT = 4;

const isPersonal = ({ wordClass }: Token): boolean => wordClass === 'subject' || wordClass === 'pronoun';

/** Whether the text has a word in a form that the phrase can't take. */
export function hasImpossibleForm({ anchors, after }: Pattern, tokens: Token[]): boolean {
    const inflected = anchors.filter(({ isInflected }) => isInflected);
    const last = anchors[anchors.length - 1];
    return (
        // "do her best" is not "do good".
        inflected.some(({ place }) => isComparative(tokens[place].text)) ||
        (anchors.length < MIN_WORDS_WITH_SUBJECT && inflected.some(({ word }) => word.text === 'one')) ||
        // "to getting up" is not "to get up".
        (anchors[0].word.text === 'to' && anchors[1]?.isInflected) ||
        // In "What are you doing", "doing" stands for no other verb.
        (after[0]?.text === 'doing' &&
            (isPersonal(last.word) || last.word.wordClass === 'conjunction') &&
            tokens[last.place + 1]?.text !== 'doing')
    );
}

/** The data lists pairs such as "he is", "to go", "and that", "have been", "at it" and "see you". */
function isMereGrammar(first: Token, second: Token): boolean {
    const opensClause = isPersonal(first) || first.text === 'to' || first.text === 'and';
    const endsInObject = isPersonal(second) && (second.text !== 'it' || !isContent(first));
    return opensClause || endsInObject || second.wordClass === 'be' || second.text === 'not';
}

function isChancePair({ anchors: [head, second] }: Pattern, tokens: Token[]): boolean {
    const { text, wordClass } = second.word;
    // "the book in" has no verb for the phrasal verb "book in".
    const lacksVerb = followsDeterminer(tokens, head.place) && head.before.length === 0;
    // In "in one basket", "one" belongs to the basket.
    const next = nextInClause(tokens, second.place);
    const opensNoun =
        isParticleOrPreposition(head.word.wordClass) &&
        (text === 'one' || wordClass === 'determiner') &&
        !!next &&
        isContent(next);
    return (
        (isMereGrammar(head.word, second.word) && second.before.length === 0) ||
        (lacksVerb && (wordClass === 'particle' || wordClass === 'twoWayParticle')) ||
        opensNoun
    );
}

/** Whether, inside a longer text, the words are more likely to have met by chance than to be the phrase. */
export function isChanceMeeting(pattern: Pattern, tokens: Token[], evidence: Evidence): boolean {
    const lacksWord = evidence.variableLost + evidence.objectLost > 0;
    if (pattern.anchors.length === 2) {
        return lacksWord || isChancePair(pattern, tokens);
    }
    // A plural or a modifier may replace an article. With neither, "took up running" is not "take up the running".
    return evidence.variableLost > 0 && evidence.gapWord + evidence.inflectedOther === 0;
}
