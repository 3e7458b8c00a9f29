import type { Evidence } from '@/lookup/phrases/evidence';
import { isContent, type Token } from '@/lookup/phrases/tokens';

// Matches a headword's articles, possessives and reflexives to the words of a text.

const PEOPLE = new Set(['sb', 'somebody', 'someone', 'me', 'you', 'him', 'her', 'us']);
const THINGS = new Set(['sth', 'something', 'it', 'this', 'that']);

/** Whether the word is like "her", "Tom's" or "others'". */
export function isPossessive({ text, wordClass }: Token): boolean {
    return wordClass === 'possessive' || /'s$|s'$/.test(text);
}

/** Whether the text's word does for the headword's article, possessive or reflexive. */
function fills(variable: Token, word: Token): boolean {
    if (variable.wordClass === 'article') {
        return word.wordClass === 'article' && (variable.text === 'the') === (word.text === 'the');
    }
    return variable.wordClass === 'possessive' ? isPossessive(word) : word.wordClass === variable.wordClass;
}

/** Whether the headword speaks of another person or thing than the text: "my" for "her", or "sb" for "it". */
export function differsInPerson(variable: Token, { text }: Token): boolean {
    if (variable.wordClass === 'placeholder') {
        return (PEOPLE.has(variable.text) && THINGS.has(text)) || (THINGS.has(variable.text) && PEOPLE.has(text));
    }
    const standsForAnyone = variable.text.endsWith("'s") || variable.text === 'oneself';
    return variable.wordClass !== 'article' && !standsForAnyone && variable.text !== text;
}

/**
 * Weighs the headword's variable words, placeholders aside, against the text's words in their place.
 * It gives the words that are left over, or null when the text lacks one that the phrase can't do without.
 */
export function weighVariables(variables: Token[], words: Token[], evidence: Evidence): Token[] | null {
    const takesObject = variables.some(({ wordClass }) => wordClass === 'placeholder');
    let rest = words;
    for (const variable of variables.filter(({ wordClass }) => wordClass !== 'placeholder')) {
        // After an object, the variable word is the last that fits: "give the man the slip".
        const fitting = rest.filter((word) => fills(variable, word));
        const kept = fitting[takesObject ? fitting.length - 1 : 0];
        // "to mention Daisy's name" is not "to one's name".
        const comesLate =
            kept && !takesObject && variable.wordClass === 'possessive' && kept !== rest[0] && isContent(rest[0]);
        if (comesLate || (!kept && variable.wordClass === 'reflexive')) {
            return null;
        }
        evidence[kept ? 'variableKept' : 'variableLost']++;
        evidence.otherPerson += Number(!!kept && differsInPerson(variable, kept));
        rest = rest.filter((word) => word !== kept);
    }
    return rest;
}
