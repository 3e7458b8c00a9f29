import type { Alignment } from '@/lookup/phrases/alignment';
import { isContent, type Token } from '@/lookup/phrases/tokens';

// Of the phrases that claim the same words of a text, decides which are worth listing after the best.

export type Scored = Alignment & { score: number };

/** A phrase that shares a word with a better one is listed only within this many log-odds of it. */
const MAX_RIVAL_DEFICIT = 3;

const lastOf = ({ places }: Scored): number => places[places.length - 1];

/** Whether a phrase on the very same words as a better one adds nothing to it, as "look at..." after "look at". */
function isOtherNotation({ evidence }: Scored, { evidence: better }: Scored): boolean {
    const fitsCloser = evidence.objectFilled > better.objectFilled || evidence.variableKept > better.variableKept;
    const isOtherForm = evidence.inflectedHead !== better.inflectedHead;
    // "take one's time" means more than "take time", and learners do leave such words out.
    const isFuller = better.variableKept === 0 && evidence.variableLost > better.variableLost;
    return evidence.otherPerson + evidence.openingLost > 0 || !(fitsCloser || isOtherForm || isFuller);
}

/**
 * Whether a phrase on some of a better one's words means nothing by itself there, as "care of" in "take care of".
 * One that lacks a single word may: "ask for" in "ask for it", and "take off" in "take a day off".
 */
function isMerePiece(piece: Scored, whole: Scored, tokens: Token[]): boolean {
    const [missing, ...others] = whole.places.filter((place) => !piece.places.includes(place));
    if (
        others.length > 0 ||
        missing === whole.places[0] ||
        piece.word.startsWith('be ') ||
        piece.evidence.openingLost
    ) {
        return true;
    }
    return missing === lastOf(whole) ? isContent(tokens[missing]) : tokens[lastOf(piece)].wordClass !== 'particle';
}

/** Whether the phrase takes for its object the noun of a set phrase, as "take in" would in "took the lead in". */
function splitsSetPhrase(phrase: Scored, other: Scored, tokens: Token[]): boolean {
    return (
        phrase.places.length === 2 &&
        tokens[lastOf(phrase)].wordClass !== 'particle' &&
        other.places[0] === phrase.places[0] &&
        lastOf(other) === lastOf(phrase) - 1 &&
        isContent(tokens[lastOf(other)]) &&
        other.evidence.variableLost + other.evidence.technical === 0
    );
}

/** The phrases by score, except that one which splits a set phrase comes last. */
export function inOrder(phrases: Scored[], tokens: Token[]): Scored[] {
    const splits = (phrase: Scored): number => Number(phrases.some((other) => splitsSetPhrase(phrase, other, tokens)));
    return [...phrases].sort((a, b) => splits(a) - splits(b) || b.score - a.score || (a.word < b.word ? -1 : 1));
}

/** Whether a better phrase already explains the words of this one. */
export function isOutdone(phrase: Scored, better: Scored, tokens: Token[]): boolean {
    const shared = phrase.places.filter((place) => better.places.includes(place)).length;
    if (phrase.word === better.word || shared === 0) {
        return phrase.word === better.word;
    }
    if (shared === phrase.places.length) {
        return shared === better.places.length ? isOtherNotation(phrase, better) : isMerePiece(phrase, better, tokens);
    }
    // A verb may go with either of two particles, as in "got back in", but has only one noun for its object.
    if (phrase.places[0] === better.places[0]) {
        return isContent(tokens[lastOf(phrase)]);
    }
    return phrase.evidence.insertion > 0 || better.score - phrase.score > MAX_RIVAL_DEFICIT;
}
