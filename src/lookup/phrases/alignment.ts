import type { Candidate } from '@/lookup/phrases/candidates';
import { type Evidence, noEvidence } from '@/lookup/phrases/evidence';
import { hasImpossibleForm, isChanceMeeting } from '@/lookup/phrases/false-matches';
import { weighGap } from '@/lookup/phrases/gaps';
import { type Pattern, patternOf } from '@/lookup/phrases/pattern';
import { followsDeterminer, isContent, nextInClause, type Token } from '@/lookup/phrases/tokens';
import { weighVariables } from '@/lookup/phrases/variable-words';
import { introducesNoun, mayBeVerb, standsForNoun } from '@/lookup/phrases/word-classes';

// Lays a candidate's headword over the text, and counts what fits and what does not.

/** `places` has the tokens that the phrase's fixed words stand at. */
export type Alignment = Candidate & { evidence: Evidence };

/** The label of a meaning that was gathered from the web. Many such headwords are no set phrase. */
const WEB_GLOSS = '[网络]';

/** Weighs the variable words at one end of the headword, and gives how many words of the text they take. */
function weighEnd(variables: Token[], neighbour: Token | undefined, evidence: Evidence): number | null {
    const words = neighbour ? [neighbour] : [];
    const rest = weighVariables(variables, words, evidence);
    evidence.objectAfter += Number(
        variables.length > 0 && variables.every(({ wordClass }) => wordClass === 'placeholder'),
    );
    return rest && words.length - rest.length;
}

/** Whether the text goes on with a noun for this word to govern. In "turned it down last week" it does not. */
function governsNoun({ wordClass }: Token, next: Token | undefined): boolean {
    const isBareNoun = !!next && (isContent(next) || standsForNoun(next.wordClass));
    return (!!next && introducesNoun(next.wordClass)) || (isBareNoun && wordClass !== 'particle');
}

/** False when a gap can't be part of the phrase. `isWhole` says that the phrase opens and closes the text. */
function weighGaps({ anchors, after }: Pattern, tokens: Token[], isWhole: boolean, evidence: Evidence): boolean {
    const [head] = anchors;
    const opensWithVerb = mayBeVerb(head.word.text) && !followsDeterminer(tokens, head.place);
    const isTensed = head.isInflected && !tokens[head.place].text.endsWith('s');
    return anchors.slice(1).every(({ word: right, before: expected, place }, index) => {
        const left = anchors[index];
        if (tokens[left.place].clause !== tokens[place].clause && left.word.clause === right.clause) {
            return false;
        }
        const afterVerb = index === 0 && opensWithVerb;
        const endsPhrase = index === anchors.length - 2;
        const gap = {
            words: tokens.slice(left.place + 1, place),
            expected,
            left: left.word,
            right,
            afterVerb,
            afterTensedVerb: afterVerb && isTensed,
            governsNoun: endsPhrase && governsNoun(right, nextInClause(tokens, place)),
            takesSecondObject: after.length > 0,
            isInLongPhrase: anchors.length > 2,
        };
        const fit = weighGap(gap, evidence);
        evidence.oddGap += Number(fit === 'odd');
        // Whoever selects just a verb and the end of its phrase means that phrase, whatever stands between them.
        const isMeant = isWhole && afterVerb && (isTensed || !isContent(right)) && evidence.variableLost === 0;
        return fit === 'regular' || (fit === 'odd' && isMeant);
    });
}

/** Null when the text can't be a use of the phrase. */
export function align(candidate: Candidate, tokens: Token[]): Alignment | null {
    const pattern = patternOf(candidate, tokens);
    if (!pattern || hasImpossibleForm(pattern, tokens)) {
        return null;
    }
    const { anchors, after, lacksOpening } = pattern;
    const [head, last] = [anchors[0], anchors[anchors.length - 1]];
    const evidence = noEvidence();
    const takenBefore = weighEnd(head.before, tokens[head.place - 1], evidence);
    const takenAfter = weighEnd(after, tokens[last.place + 1], evidence);
    if (takenBefore === null || takenAfter === null) {
        return null;
    }
    // One fixed word makes a phrase only with "a" or "oneself": "a lot", "enjoyed themselves".
    const isCompleted = (takenBefore > 0 && head.before[0].text === 'a') || after[0]?.wordClass === 'reflexive';
    if (head === last && !isCompleted) {
        return null;
    }
    const meaning = candidate.meaning ?? '';
    evidence.fixedWord = anchors.length;
    evidence.atEdge = Number(head.place === takenBefore) + Number(last.place + takenAfter === tokens.length - 1);
    evidence.inflectedHead = Number(head.isInflected);
    evidence.inflectedOther = anchors.slice(1).filter(({ isInflected }) => isInflected).length;
    evidence.openingLost = Number(lacksOpening);
    evidence.technical = Number(meaning.startsWith('['));
    evidence.meaningLength = Math.log2(1 + meaning.length);

    const isWhole = evidence.atEdge === 2;
    if (!weighGaps(pattern, tokens, isWhole, evidence)) {
        return null;
    }
    if (!isWhole && (meaning.startsWith(WEB_GLOSS) || isChanceMeeting(pattern, tokens, evidence))) {
        return null;
    }
    return { ...candidate, places: anchors.map(({ place }) => place), evidence };
}
