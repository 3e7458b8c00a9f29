import { unaccent } from '@/dictionary-file/keys';
import { classOf, type WordClass } from '@/lookup/phrases/word-classes';

// Splits a text, or a headword, into words with their classes.

export type Token = {
    text: string;
    wordClass: WordClass;
    /** Counts up at each comma, full stop or the like. */
    clause: number;
};

export const ELLIPSIS = '...';

/** A plural possessive, a word with its inner apostrophes, an ellipsis, or a mark that ends a clause. */
const PIECE = /[a-z]+s'(?= [a-z])|[a-z0-9]+(?:'[a-z]+)*|\.{2,}|[.,;:!?—]/g;
const ABBREVIATION_STOP = /\b(sb|sth|mr|mrs|ms|dr|st|prof)\.(?!\.)/g;
/** Textbooks write two objects as capitals: "prefer A to B". */
const A_AND_B = / A( .+ )B\b/;
const STARTS_WORD = /^[a-z0-9]/;

/** The words of the text, lowercase. An ellipsis stands for anything, as "sth" does. */
export function tokenise(text: string): Token[] {
    const tokens: Token[] = [];
    let clause = 0;
    const plain = unaccent(text.replace(A_AND_B, ' sth$1sth')).replace(ABBREVIATION_STOP, '$1');
    for (const piece of plain.match(PIECE) ?? []) {
        if (STARTS_WORD.test(piece)) {
            tokens.push({ text: piece, wordClass: classOf(piece), clause });
        } else if (piece.length > 1) {
            tokens.push({ text: ELLIPSIS, wordClass: 'placeholder', clause });
        } else {
            clause++;
        }
    }
    return tokens;
}

/** Whether the token is a noun, a verb or an adjective. */
export function isContent({ wordClass }: Token): boolean {
    return wordClass === 'content';
}

/** Whether a phrase key leaves the token out. */
export function isVariable({ wordClass }: Token): boolean {
    return (
        wordClass === 'article' ||
        wordClass === 'possessive' ||
        wordClass === 'reflexive' ||
        wordClass === 'placeholder'
    );
}

/** The word after this place, unless a comma or the like comes first. */
export function nextInClause(tokens: Token[], place: number): Token | undefined {
    return tokens[place + 1]?.clause === tokens[place].clause ? tokens[place + 1] : undefined;
}

/** Whether the word comes straight after "the", "my" or the like, which makes it no verb. */
export function followsDeterminer(tokens: Token[], place: number): boolean {
    const previous = tokens[place - 1];
    return previous?.wordClass === 'article' || (previous?.wordClass === 'possessive' && previous.text !== 'her');
}
