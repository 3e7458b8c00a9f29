import type { PartOfSpeech } from '@/models/entry-detail';

// The four main parts of speech have colours of their own.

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
