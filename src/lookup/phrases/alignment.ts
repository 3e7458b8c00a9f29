import { type Candidate, LEFT_OUT } from '@/lookup/phrases/candidates';
import { type Evidence, noEvidence } from '@/lookup/phrases/evidence';
import { differsInPerson, fills, weighGap } from '@/lookup/phrases/gaps';
import { isContent, isVariable, type Token, tokenise } from '@/lookup/phrases/tokens';
import { introducesNoun, isParticleOrPreposition, standsForNoun } from '@/lookup/phrases/word-classes';

// Lays a candidate's headword over the text, and counts what fits and what does not.

/** A fixed word of the headword, with the variable words before it and its place in the text. */
type Anchor = { word: Token; before: Token[]; place: number };

/** The headword's fixed words, and the variable words after the last. */
type Pattern = { anchors: Anchor[]; after: Token[] };

/** `places` has the tokens that the phrase's fixed words stand at. */
export type Alignment = Candidate & { evidence: Evidence };

const TO_DO_SOMETHING = / to do sth/i;
const WEB_GLOSS = '[网络]';
/** In a shorter phrase, such as "one day", "one" is a number and not the subject. */
const MIN_WORDS_WITH_SUBJECT = 4;

/** Null when the headword parts its words elsewhere than the text, as "a part" and "ap art" share a strip key. */
function patternOf({ word, places }: Candidate): Pattern | null {
    const anchors: Anchor[] = [];
    let before: Token[] = [];
    for (const token of tokenise(word.replace(TO_DO_SOMETHING, ' to sth'))) {
        if (isVariable(token)) {
            before.push(token);
        } else {
            anchors.push({ word: token, before, place: places[anchors.length] });
            before = [];
        }
    }
    return anchors.length === places.length
        ? { anchors: anchors.filter(({ place }) => place !== LEFT_OUT), after: before }
        : null;
}

/** Weighs the variable words at one end of the headword, and gives how many words of the text they take. */
function weighEnd(variables: Token[], neighbour: Token | undefined, evidence: Evidence): number | null {
    const variable = variables.find(({ wordClass }) => wordClass !== 'placeholder');
    if (!variable) {
        evidence.objectAfter += Math.min(variables.length, 1);
        return 0;
    }
    if (neighbour && fills(variable, neighbour)) {
        evidence.variableKept++;
        evidence.otherPerson += Number(differsInPerson(variable, neighbour));
        return 1;
    }
    evidence.variableLost++;
    return variable.wordClass === 'reflexive' ? null : 0;
}

function startsNoun(token: Token | undefined): boolean {
    const wordClass = token?.wordClass;
    return !!wordClass && (wordClass === 'content' || introducesNoun(wordClass) || standsForNoun(wordClass));
}

/** Whether the word comes straight after "the", "my" or the like, which makes it no verb. */
function followsDeterminer(tokens: Token[], place: number): boolean {
    const previous = tokens[place - 1];
    return previous?.wordClass === 'article' || (previous?.wordClass === 'possessive' && previous.text !== 'her');
}

/** False when a gap can't be part of the phrase. `isWhole` says that the phrase opens and closes the text. */
function weighGaps({ anchors }: Pattern, tokens: Token[], isWhole: boolean, evidence: Evidence): boolean {
    const [head] = anchors;
    const headText = tokens[head.place].text;
    const mayBeVerb = head.word.wordClass === 'content' && !followsDeterminer(tokens, head.place);
    return anchors.slice(1).every(({ word: right, before: expected, place }, index) => {
        const left = anchors[index];
        const next = tokens[place + 1]?.clause === tokens[place].clause ? tokens[place + 1] : undefined;
        const crossesClause = tokens[left.place].clause !== tokens[place].clause && left.word.clause === right.clause;
        const afterVerb = index === 0 && mayBeVerb;
        const gap = {
            words: tokens.slice(left.place + 1, place),
            expected,
            left: left.word,
            right,
            afterVerb,
            afterTensedVerb: afterVerb && headText !== head.word.text && !headText.endsWith('s'),
            governsNoun: index === anchors.length - 2 && startsNoun(next),
            isInLongPhrase: anchors.length > 2,
        };
        const fit = crossesClause ? 'impossible' : weighGap(gap, evidence);
        evidence.oddGap += Number(fit === 'odd');
        // Whoever selects just a verb and the end of its phrase means that phrase, whatever stands between them.
        return (
            fit === 'regular' || (fit === 'odd' && isWhole && afterVerb && (gap.afterTensedVerb || !isContent(right)))
        );
    });
}

/** Whether two words are only grammar that the data happens to list: "he is", "to go", "have been". */
function isMereGrammar(head: Token, second: Anchor): boolean {
    const opensClause = head.wordClass === 'subject' || head.wordClass === 'pronoun' || head.text === 'to';
    const isVerbGroup = head.wordClass === 'auxiliary' || second.word.wordClass === 'be' || second.word.text === 'not';
    return second.before.length === 0 && (opensClause || isVerbGroup) && !head.text.startsWith('can');
}

/** Whether the words are more likely to have met by chance in a longer text than to be the phrase. */
function isChanceMeeting({ meaning }: Candidate, { anchors }: Pattern, tokens: Token[], evidence: Evidence): boolean {
    const [head, second] = anchors;
    if (meaning?.startsWith(WEB_GLOSS)) {
        return true;
    }
    if (anchors.length !== 2) {
        return false;
    }
    // "the book in" has no verb for the phrasal verb "book in".
    const isNounBeforeParticle =
        followsDeterminer(tokens, head.place) &&
        head.before.length === 0 &&
        second.word.wordClass !== 'preposition' &&
        isParticleOrPreposition(second.word.wordClass);
    return isMereGrammar(head.word, second) || isNounBeforeParticle || evidence.variableLost + evidence.objectLost > 0;
}

/** Whether a word that differs from the headword's can't do so there. */
function hasImpossibleForm(anchors: Anchor[], inflected: boolean[]): boolean {
    const isInfinitive = anchors[0].word.text === 'to' && inflected[1];
    const hasSubjectForOne = anchors.some(({ word }, index) => word.text === 'one' && inflected[index]);
    return isInfinitive || (hasSubjectForOne && anchors.length < MIN_WORDS_WITH_SUBJECT);
}

/** Null when the text can't be a use of the phrase. */
export function align(candidate: Candidate, tokens: Token[]): Alignment | null {
    const pattern = patternOf(candidate);
    if (!pattern) {
        return null;
    }
    const { anchors, after } = pattern;
    const [first, last] = [anchors[0].place, anchors[anchors.length - 1].place];
    const evidence = noEvidence();
    const takenBefore = weighEnd(anchors[0].before, tokens[first - 1], evidence);
    const takenAfter = weighEnd(after, tokens[last + 1], evidence);
    if (takenBefore === null || takenAfter === null) {
        return null;
    }
    // One fixed word makes a phrase only with "a" or "oneself": "a lot", "enjoyed themselves".
    if (anchors.length === 1 && takenAfter === 0 && (takenBefore === 0 || anchors[0].before[0].text !== 'a')) {
        return null;
    }
    const [opens, closes] = [first === takenBefore, last + takenAfter === tokens.length - 1];
    const inflected = anchors.map(({ word, place }) => word.text !== tokens[place].text);
    const isWhole = opens && closes;
    if (hasImpossibleForm(anchors, inflected) || !weighGaps(pattern, tokens, isWhole, evidence)) {
        return null;
    }
    const meaning = candidate.meaning ?? '';
    evidence.fixedWord = anchors.length;
    evidence.atEdge = Number(opens) + Number(closes);
    evidence.inflectedHead = Number(inflected[0]);
    evidence.inflectedOther = inflected.slice(1).filter(Boolean).length;
    evidence.variableLost += candidate.places.length - anchors.length;
    evidence.technical = Number(meaning.startsWith('['));
    evidence.meaningLength = Math.log2(1 + meaning.length);

    return !isWhole && isChanceMeeting(candidate, pattern, tokens, evidence)
        ? null
        : { ...candidate, places: anchors.map(({ place }) => place), evidence };
}
