import { guessOneWord } from '@/lookup/guesses/one-word';
import { partAtCapitals } from '@/lookup/guesses/paste';
import { guessSeveralWords } from '@/lookup/guesses/several-words';
import { fillUnknownLetters } from '@/lookup/guesses/unknown-letters';
import type { Glossed } from '@/models/glossed';
import type { LookupSources } from '@/models/lookup';

// "Did you mean" for input that is no headword. guesses/exact-hit.ts has the guesses for input that is one.

/** Gives null when the input is not of its kind. */
type Strategy = (sources: LookupSources, typed: string, hasSameKey: boolean) => Promise<Glossed[] | null>;

const STRATEGIES: Strategy[] = [fillUnknownLetters, guessOneWord, guessSeveralWords];

/** `typed` keeps the input's case. `hasSameKey` says that a headword has its strip key. */
export async function guess(sources: LookupSources, typed: string, hasSameKey: boolean): Promise<Glossed[]> {
    const text = hasSameKey ? typed : partAtCapitals(typed);
    for (const strategy of STRATEGIES) {
        const guesses = await strategy(sources, text, hasSameKey);
        if (guesses) {
            return guesses;
        }
    }
    return [];
}
