import type { FormKind, WordForm } from '@/models/entry-detail';

// Reads ECDICT's `exchange` field, such as "p:ran/d:run/i:running/3:runs".

/** In the order of the word-forms table. Code 1 names a form type, not a word, so it has no row. */
const FORM_CODES: [code: string, kind: FormKind][] = [
    ['p', 'past'],
    ['d', 'pastParticiple'],
    ['i', 'presentParticiple'],
    ['3', 'thirdPerson'],
    ['s', 'plural'],
    ['r', 'comparative'],
    ['t', 'superlative'],
    ['0', 'lemma'],
];

/** The codes whose value is an inflected form of the row's word. */
export const INFLECTION_CODES = FORM_CODES.filter(([, kind]) => kind !== 'lemma').map(([code]) => code);

/** The forms of a word. Malformed pairs, repeats and a lemma that is the word itself are left out. */
export function parseForms(word: string, exchange: string | null): WordForm[] {
    const pairs = (exchange ?? '').split('/').map((pair) => pair.split(':').map((half) => half.trim()));
    return FORM_CODES.flatMap(([code, kind]) => {
        const words = pairs.filter((pair) => pair.length === 2 && pair[0] === code).map((pair) => pair[1]);
        return [...new Set(words)]
            .filter((form) => form !== '' && (kind !== 'lemma' || form.toLowerCase() !== word.toLowerCase()))
            .map((form) => ({ kind, word: form }));
    });
}
