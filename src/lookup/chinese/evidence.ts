import { type Candidate, sharedCharacters } from '@/lookup/chinese/candidates';
import type { Query } from '@/lookup/chinese/queries';
import { fitsEnding, hasAskedPart } from '@/lookup/chinese/sense-match';

// What counts for and against a word being the translation that a teacher would give, and by how much.

/** In log-odds. A place, rank or count enters as its natural logarithm. `npm run fit:chinese` fits them. */
export const WEIGHTS = {
    /** The entry has the query as a sense. */
    sense: 0.76,
    sensePlace: -0.76,
    linePlace: -0.2,
    /** The sense is on a line such as [医]. */
    specialist: -0.26,
    /** The sense is more than the query: it has a note or other pieces. */
    widerSense: -1.63,
    /** The sense has a 的 or 地 that the query lacks, and CC-CEDICT does not give the word. */
    extraEnding: -2.06,
    /** How often the query's characters occur in the translation: its other senses are alike, so this one is central. */
    echoes: 1.22,
    /** CC-CEDICT gives the word. */
    gloss: 0.71,
    glossPlace: -0.51,
    /** Both dictionaries have it. */
    agreement: 1.18,
    /** Only CC-CEDICT has it, and this share of the query's characters is in the translation: 蛋 of 鸡蛋. */
    sharedCharacters: 1.13,
    /** The query ends in 的 or 地, and the word is an adjective or an adverb. */
    askedPart: 3.86,
    rank: -0.47,
    /** The translation's length in characters: a word with many senses is less surely this one. */
    translationLength: -0.72,
    schoolTag: 0.82,
    oxford: 0.78,
    /** The next three are for words and phrases with no rank. */
    unranked: -1.61,
    phrase: 1.47,
    definition: -0.88,
    /** An inflected form. */
    form: -0.54,
};

export type Evidence = Record<keyof typeof WEIGHTS, number>;

/** Ranks are raised by this, since the most frequent words are frequent for their many other senses. */
const RANK_OFFSET = 100;
/** What a word without a rank counts as. */
const LOWEST_RANK = 50_000;

/** The mean number of times that a character of the word is in the translation, and at least 1. */
function occurrences(word: string, translation: string): number {
    const characters = [...word];
    const total = characters.reduce((sum, character) => sum + translation.split(character).length - 1, 0);
    return Math.max(1, total / characters.length);
}

/** How much of each sign the candidate shows. */
export function evidenceOf({ entry, sense, gloss }: Candidate, query: Query): Evidence {
    const tag = entry.tag ?? '';
    const isUnranked = entry.rank === null;
    const isAskedPart = (): boolean => (sense ? fitsEnding(sense, query) : hasAskedPart(entry.meaning, query));
    return {
        sense: Number(!!sense),
        sensePlace: Math.log1p(sense?.place ?? 0),
        linePlace: Math.log1p(sense?.linePlace ?? 0),
        specialist: Number(!!sense?.isSpecialist),
        widerSense: Number(!!sense && sense.written.length > query.word.length + sense.ending.length),
        extraEnding: Number(!gloss && !!sense?.ending && sense.ending !== query.ending),
        echoes: sense ? Math.log(occurrences(query.word, entry.meaning)) : 0,
        gloss: Number(!!gloss),
        glossPlace: Math.log1p(gloss?.glossPlace ?? 0),
        agreement: Number(!!sense && !!gloss),
        sharedCharacters: sense ? 0 : sharedCharacters(query.word, entry.meaning),
        askedPart: Number(query.ending !== '' && isAskedPart()),
        rank: Math.log((entry.rank ?? LOWEST_RANK) + RANK_OFFSET),
        translationLength: Math.log(entry.meaning.length),
        schoolTag: Number(tag.includes('zk') || tag.includes('gk')),
        oxford: Number(!!entry.oxford),
        unranked: Number(isUnranked),
        phrase: Number(isUnranked && entry.word.includes(' ')),
        definition: Number(isUnranked && !!entry.hasDefinition),
        form: Number(entry.base !== null),
    };
}
