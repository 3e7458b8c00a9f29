import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useHistory } from '@/context/history-context';
import { useServices } from '@/context/services-context';
import { answerQuery, readDictionary, type Answer } from '@/hooks/dictionary-queries';
import { readInput } from '@/lookup/input';
import { lookUp, openHeadword } from '@/lookup/look-up';

// Runs the lookups that the user asks for. Only the latest one is answered, and only searches go into history.

export type LookupRequest = {
    dictionaryId: string;
    text: string;
    /**
     * `typed` text is cut to 64 characters, while an `offered` word (a suggestion, a guess or a recent search) is taken
     * whole. Both are searches. A `linked` word, in a result or an entry, is not.
     */
    origin: 'typed' | 'offered' | 'linked';
};

/** An answer, and the address under which a screen finds it in the cache. */
export type Found = { dictionaryId: string; word: string; answer: Answer };

type Lookup = {
    /** Calls `onFound` unless a later lookup or `abandon` has overtaken this one, or its screen has closed. */
    run(request: LookupRequest, onFound: (found: Found) => void): void;
    abandon(): void;
};

const KINDS_WITH_RESULTS: Answer['kind'][] = ['exact', 'similar', 'chinese'];

/** The lookups of one screen. */
export function useLookup(): Lookup {
    const { dictionaryStore } = useServices();
    const { remember } = useHistory();
    const client = useQueryClient();

    async function find({ dictionaryId, text, origin }: LookupRequest): Promise<Found> {
        const look = origin === 'typed' ? lookUp : openHeadword;
        const answer = await readDictionary(dictionaryStore, dictionaryId, (sources) => look(sources, text));
        // The spelling that was asked for, not the headword: "aids" and "AIDS" show one entry in two ways.
        const word = origin === 'typed' ? readInput(text) : text;
        // The screen that opens next finds its answer here, so it is whole on its first frame.
        await client.query({
            ...answerQuery(dictionaryStore, dictionaryId, word),
            queryFn: () => answer,
            staleTime: 0,
        });
        return { dictionaryId, word, answer };
    }
    const { mutate, reset } = useMutation({ mutationFn: find, networkMode: 'always', gcTime: 0, throwOnError: true });

    return {
        run: (request, onFound) =>
            mutate(request, {
                onSuccess(found) {
                    const { answer } = found;
                    if (request.origin !== 'linked' && 'query' in answer && KINDS_WITH_RESULTS.includes(answer.kind)) {
                        remember(answer.query);
                    }
                    onFound(found);
                },
            }),
        abandon: reset,
    };
}
