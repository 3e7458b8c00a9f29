import { type Candidate, LEFT_OUT } from '@/lookup/phrases/candidates';
import { isVariable, type Token, tokenise } from '@/lookup/phrases/tokens';

// A candidate's headword, read as fixed words that stand in the text and variable words between them.

/** A fixed word of the headword, with the variable words before it and its place in the text. */
export type Anchor = { word: Token; before: Token[]; place: number; isInflected: boolean };

export type Pattern = {
    anchors: Anchor[];
    /** The variable words after the last fixed one. */
    after: Token[];
    /** Whether the text lacks the headword's opening "be" or "to". */
    lacksOpening: boolean;
};

const TO_DO_SOMETHING = / to do sth/i;

/** Null when the headword parts its words elsewhere than the text, as "a part" and "ap art" share a strip key. */
export function patternOf({ word, places }: Candidate, tokens: Token[]): Pattern | null {
    const anchors: Anchor[] = [];
    let before: Token[] = [];
    for (const token of tokenise(word.replace(TO_DO_SOMETHING, ' to sth'))) {
        if (isVariable(token)) {
            before.push(token);
        } else {
            const place = places[anchors.length];
            anchors.push({ word: token, before, place, isInflected: tokens[place]?.text !== token.text });
            before = [];
        }
    }
    const lacksOpening = places[0] === LEFT_OUT;
    return anchors.length === places.length
        ? { anchors: anchors.slice(Number(lacksOpening)), after: before, lacksOpening }
        : null;
}
