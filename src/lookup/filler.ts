// The small words that hold a sentence together, and that nobody pastes a sentence to look up.

const FILLER = new Set(
    `a an the this that these those some any no not
    i me my we us our you your he him his she her it its they them their one's oneself sb sth
    am is are was were be been being do does did has have had will would shall should can could may might must
    and or but so if as than then there here who what which when how very too
    about after at away back by down for from in into of off on out over through to up with`.split(/\s+/),
);

/** Whether the lowercase word is an article, pronoun, auxiliary, conjunction, particle or common preposition. */
export function isFiller(word: string): boolean {
    return FILLER.has(word);
}
