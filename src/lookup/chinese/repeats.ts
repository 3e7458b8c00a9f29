import type { Candidate } from '@/lookup/chinese/candidates';
import { namedBases } from '@/lookup/entry/base-candidates';
import { isOneEditFrom } from '@/lookup/spelling/edits';

// Abbreviations, inflected forms and other spellings add nothing to the word that they repeat.

/** Shorter words that are one letter apart are seldom the same word. */
const MIN_MISSPELT_LETTERS = 5;

/** What phrases that are the same may differ in: "the spring festival", "artificial intelligence (AI)". */
const EXTRAS = /^(?:the|an?|to|be) | \(.*|[^a-z0-9\u0080-\uffff]/g;
const BRITISH = /(?<=..)our|(?<=...[iy])s(?=e|ation)|(?<=[tb])re$|ll/g;
const AMERICAN: Record<string, string> = { our: 'or', s: 'z', re: 'er', ll: 'l' };

/** ECDICT has some ordinary words in capitals, and their exam tags tell them. */
function isAbbreviation({ entry, sense }: Candidate): boolean {
    return sense?.part === 'abbreviation' || (!entry.tag && /^[^a-z ]{2,}s?$|^[a-z]{1,4}\.$/.test(entry.word));
}

/**
 * The candidates in the same order, but with abbreviations and other spellings last, and without the forms and
 * misspellings of better words. A form that CC-CEDICT gives is the usual word, and stays: "chopsticks".
 */
export function withoutRepeats(candidates: Candidate[]): Candidate[] {
    const words = new Set(candidates.map(({ entry }) => entry.word.toLowerCase()));
    const keys = new Set<string>();
    const trustedKeys: string[] = [];
    const spellings = new Set<string>();
    const first: Candidate[] = [];
    const last: Candidate[] = [];
    for (const candidate of candidates) {
        const { entry, sense, gloss } = candidate;
        const key = entry.word.toLowerCase().replace(EXTRAS, '');
        // A note after the sense is about another: "glasses" is 眼镜, and also a plural of 玻璃.
        const named = gloss || !sense ? [] : namedBases(sense.line.slice(0, sense.start + sense.written.length));
        const bases = gloss ? [] : named.concat(entry.base ?? []);
        // ECDICT has misspellings among its rare headwords: "labrary".
        const isRare = !gloss && !entry.isCore;
        const isRepeat =
            keys.has(key) ||
            (isRare && key.length >= MIN_MISSPELT_LETTERS && trustedKeys.some((known) => isOneEditFrom(key, known))) ||
            bases.some((base) => base !== entry.word && words.has(base.toLowerCase()));
        if (!isRepeat) {
            const spelling = key.replace(BRITISH, (letters) => AMERICAN[letters]);
            (spellings.has(spelling) || named.length > 0 || isAbbreviation(candidate) ? last : first).push(candidate);
            keys.add(key);
            trustedKeys.push(...(isRare ? [] : [key]));
            spellings.add(spelling);
        }
    }
    return [...first, ...last];
}
