import type { PartOfSpeech } from '@/models/entry-detail';

// How parts of speech are marked: by the abbreviations that textbooks print, and the four main ones by colour.

/** The same in both of the interface's languages, as in the glosses of every list. */
export const PART_ABBREVIATIONS: Record<PartOfSpeech, string> = {
    noun: 'n.',
    verb: 'v.',
    transitiveVerb: 'vt.',
    intransitiveVerb: 'vi.',
    auxiliary: 'aux.',
    adjective: 'adj.',
    adverb: 'adv.',
    pronoun: 'pron.',
    preposition: 'prep.',
    conjunction: 'conj.',
    determiner: 'det.',
    article: 'art.',
    numeral: 'num.',
    interjection: 'int.',
    abbreviation: 'abbr.',
    infinitive: 'inf.',
    negation: 'neg.',
};

const CLASSES: Partial<Record<PartOfSpeech, string>> = {
    noun: 'text-noun',
    verb: 'text-verb',
    transitiveVerb: 'text-verb',
    intransitiveVerb: 'text-verb',
    auxiliary: 'text-verb',
    adjective: 'text-adjective',
    adverb: 'text-adverb',
};

/** The class that colours a part's name. */
export function colourOfPart(part: PartOfSpeech | null): string {
    return (part && CLASSES[part]) ?? 'text-ink-quiet';
}
