// What corrections are ranked by. A cost is in tenths of a natural logarithm of odds: 7 more is half as likely.
// scripts/fit/spelling.ts fits WEIGHTS to half of two lists of real misspellings.

/** The cost of each way in which a typed word differs from the one that was meant. */
const EDIT_COSTS = {
    replaced: 58,
    replacedVowel: 53,
    /** Vowels that often spell one sound, such as "a" and "e". */
    replacedCloseVowel: 39,
    replacedSameSound: 30,
    replacedSoundAlike: 34,
    replacedNeighbourKey: 39,
    missing: 20,
    missingVowel: 30,
    missingE: 28,
    extra: 43,
    extraVowel: 45,
    extraDouble: 22,
    extraFinalE: 14,
    swapped: 26,
    swappedVowels: 26,
    swappedAcross: 54,
    firstLetter: 18,
};

const WORD_COSTS = {
    /** For each tenfold rise of the word's rarity. */
    tenfoldRarity: 20,
    /** A word outside the core, beyond what the rarest word in it costs. */
    outsideCore: 12,
    /** The typed letters with a space or an apostrophe: "time stamp" for "timestamp". It stands for the rarity too. */
    sameLetters: 124,
    capitalOrMark: 10,
    /** An inflected form, whose rarity is only estimated from its base's. */
    estimatedRarity: 6,
    /** One of the two ends in "s", and the other does not. */
    otherNumber: 8,
    otherLastLetter: 10,
    otherSound: 6,
    /** The percentage of its edits that a word with the same sound pays, so that "fotograf" reaches "photograph". */
    sameSoundPercent: 80,
    /** In place of edits: the form that the typed word's base lists, as "taught" is for "teached". */
    listedForm: 4,
};

/** What it costs to take a rare headword as meant, beyond its rarity. A cheaper correction is offered above it. */
const HEADWORD_COSTS = {
    always: -26,
    noPhonetic: 25,
    noDefinition: 47,
    /** It has both a phonetic and a note such as "learn的过去式", and its base lists no regular form in its place. */
    spokenForm: -31,
    /** Its first sense is a name, an abbreviation or a term of one field. */
    specialised: -1,
};

/** Set by judgement: lists of misspellings have too few answers of these kinds to fit them to. */
export const UNFITTED_COSTS = {
    /** In place of edits: the typed word without its regular ending. */
    inflection: 70,
    /** In place of edits: the typed word without a prefix or a suffix, and without two. */
    affix: 85,
    twoAffixes: 115,
    /** As `sameLetters`, for a phrase that starts with a word of grammar: "a lot". */
    sameLettersAfterFiller: 70,
    /** Two words run together, beyond the rarity of both. */
    missingSpace: 45,
};

export const WEIGHTS = { edits: EDIT_COSTS, words: WORD_COSTS, headword: HEADWORD_COSTS };

export type EditCosts = typeof EDIT_COSTS;

export type Weights = typeof WEIGHTS;
