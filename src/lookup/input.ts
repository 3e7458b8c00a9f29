import { tidy } from '@/dictionary-file/keys';

// Reads what the user typed or pasted.

const MAX_QUERY_CHARACTERS = 64;
/** A paste is cut here before it is folded, so that its size costs nothing. */
const MAX_INPUT_UNITS = 4096;

/** Whether the input ends with a space, which asks for the phrases that go on from it. */
export function endsWithSpace(input: string): boolean {
    return /\s/.test(input.slice(-1));
}

/** What the user typed, tidied and cut to 64 characters. */
export function readInput(input: string): string {
    return Array.from(tidy(input.slice(0, MAX_INPUT_UNITS)))
        .slice(0, MAX_QUERY_CHARACTERS)
        .join('')
        .trim();
}
