import { classOf } from '@/lookup/phrases/word-classes';

// The small words that hold a sentence together, and that nobody pastes a sentence to look up.

/** Whether the lowercase word is an article, pronoun, auxiliary, conjunction, particle or preposition. */
export function isFiller(word: string): boolean {
    return !['content', 'adverb'].includes(classOf(word));
}

/** The words that are no filler, or all of them when none is. */
export function withoutFiller(words: string[]): string[] {
    const kept = words.filter((word) => !isFiller(word.toLowerCase()));
    return kept.length > 0 ? kept : words;
}
