// How much each sign says that a phrase is an everyday one, in log-odds. `npm run fit:phrases` fits the weights.
// A count or a rank is weighed for each doubling, and any other sign is there or not.

/** The signs in the headword's own words. */
export const WORD_WEIGHTS = {
    /** The rank of its rarest word, and of its commonest. */
    rarestWord: -0.14,
    commonestWord: -0.04,
    /** For each of the two school syllabuses that has all of its words. */
    schoolLevel: 0.53,
    /** For each word. */
    length: -0.23,
    capital: -1.14,
    /** It has "sb", "sth" or an ellipsis. */
    placeholder: -1.7,
    possessive: 0.32,
    /** A verb with a particle, a preposition or an article after it. */
    verbFirst: 0.15,
    articleFirst: -0.13,
    prepositionFirst: 0.33,
    prepositionLast: 0.37,
    onlyContentWords: -0.5,
    noContentWord: -0.19,
};

export const EVERYDAY_WEIGHTS = {
    ...WORD_WEIGHTS,
    phonetic: -0.61,
    /** It has a star, a tag or the Oxford mark. */
    marked: 1.1,
    /** Every line of its meaning has a field label. */
    onlyTechnical: -0.94,
    onlyFromWeb: -0.19,
    /** The count of its senses without such a label. */
    generalSenses: -0.12,
    /** It is a whole gloss in CC-CEDICT; how many times; and how many times it stands anywhere in one. */
    isGloss: 0.69,
    asGloss: 0.36,
    inGlosses: 0.18,
    /** ECDICT's English definitions use it, and how many times. */
    isInDefinitions: 0.92,
    inDefinitions: -0.05,
    /** How many headwords differ from it only by placeholders, and how many start with it. */
    variants: 0.1,
    longerPhrases: -0.07,
};

export type Signs = Record<keyof typeof EVERYDAY_WEIGHTS, number>;
