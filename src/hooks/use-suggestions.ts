import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/context/services-context';
import { readDictionary, type Unreadable } from '@/hooks/dictionary-queries';
import { answerWhileTyping } from '@/lookup/while-typing';
import type { TypingAnswer } from '@/models/lookup';

// What shows under the box while the user types.

const TYPING_PAUSE_MS = 150;

type Suggested = TypingAnswer | Unreadable | null;

/** The answer to the text once typing pauses. The last one stays up until the next has come; null without text. */
export function useSuggestions(dictionaryId: string, text: string): Suggested {
    const { dictionaryStore } = useServices();
    const isBlank = text.trim() === '';
    const { data } = useQuery<Suggested>({
        queryKey: [dictionaryId, 'suggestions', text],
        // The next keystroke changes the key, which aborts this query during its pause.
        async queryFn({ signal }) {
            await new Promise((resolve) => setTimeout(resolve, TYPING_PAUSE_MS));
            return signal.aborted
                ? null
                : readDictionary(dictionaryStore, dictionaryId, (sources) => answerWhileTyping(sources, text));
        },
        initialData: isBlank ? null : undefined,
        placeholderData: (previous, query) => (query?.queryKey[0] === dictionaryId ? previous : undefined),
        throwOnError: true,
    });
    return data ?? null;
}
