// What counts for and against a phrase being the one in a text, and by how much.

/** In log-odds for each count. `npm run fit:phrases` fits them. */
export const MATCH_WEIGHTS = {
    /** A fixed word of the headword that the text has. */
    fixedWord: 2.38,
    /** The phrase opens the text, or closes it. */
    atEdge: 1.23,
    /** The first word is inflected, so a base form beats a headword such as "worked out". */
    inflectedHead: 1.17,
    /** Another word is. */
    inflectedOther: -1.05,
    /** The text has the headword's article, or a word for its "one's" or "oneself". */
    variableKept: 1.01,
    /** It has another determiner in that place, or none. */
    variableLost: -1.08,
    /** It lacks the headword's opening "be" or "to". */
    openingLost: -1.05,
    /** The headword has "my" where the text has "her", or "sb" where it has "it". */
    otherPerson: -1.99,
    /** The text has an object where the headword has "sb" or "sth" inside it. */
    objectFilled: -0.92,
    /** The headword ends in such a placeholder. */
    objectAfter: -1.04,
    /** The text has nothing where the headword has one inside it. */
    objectLost: -2.05,
    /** Words stand inside the phrase where the headword has no place for them. */
    insertion: -0.46,
    /** Those words are no object or modifier that the grammar knows. */
    oddGap: -1.72,
    /** Each word that stands inside the phrase. */
    gapWord: -0.19,
    /** The meaning opens with a field label. */
    technical: -1.01,
    /** Each doubling of the meaning's length, which grows with how much a phrase is used. */
    meaningLength: 0.34,
};

/** How many times each sign is seen. */
export type Evidence = Record<keyof typeof MATCH_WEIGHTS, number>;

const NONE = Object.fromEntries(Object.keys(MATCH_WEIGHTS).map((sign) => [sign, 0])) as Evidence;

/** A fresh count of nothing. */
export function noEvidence(): Evidence {
    return { ...NONE };
}
