// A row of any list of words.

/** A headword as stored, with a one-line gloss (empty when the row has no meaning at all). */
export type Glossed = { word: string; gloss: string };
