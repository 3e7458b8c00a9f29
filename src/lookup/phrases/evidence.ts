// What counts for and against a phrase being the one in a text, and by how much.

/** In log-odds for each count. `npm run fit:phrases` fits them. */
export const MATCH_WEIGHTS = {
    /** A fixed word of the headword that the text has. */
    fixedWord: 3,
    /** The phrase opens the text, or closes it. */
    atEdge: 1,
    /** The first word is inflected. */
    inflectedHead: -0.3,
    /** Another word is. */
    inflectedOther: -1,
    /** The text has the headword's article, or a word for its "one's" or "oneself". */
    variableKept: 1,
    /** It has another determiner in that place, or none, or lacks the headword's opening "be" or "to". */
    variableLost: -1,
    /** The text has an object where the headword has "sb" or "sth" inside it. */
    objectFilled: -0.7,
    /** The headword ends in such a placeholder. */
    objectAfter: -0.5,
    /** The text has nothing where the headword has one inside it. */
    objectLost: -2,
    /** Words stand inside the phrase where the headword has no place for them. */
    insertion: -0.5,
    /** Each word that stands inside the phrase. */
    gapWord: -0.2,
    /** The meaning opens with a field label. */
    technical: -1,
    /** Each doubling of the meaning's length, which grows with how much a phrase is used. */
    meaningLength: 0.2,
};

/** How many times each sign is seen. */
export type Evidence = Record<keyof typeof MATCH_WEIGHTS, number>;

const NONE = Object.fromEntries(Object.keys(MATCH_WEIGHTS).map((sign) => [sign, 0])) as Evidence;

/** A fresh count of nothing. */
export function noEvidence(): Evidence {
    return { ...NONE };
}
