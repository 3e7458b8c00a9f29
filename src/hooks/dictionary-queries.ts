import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';

import { openHeadword } from '@/lookup/look-up';
import type { DictionaryStore } from '@/models/dictionary-store';
import type { LookupResult, LookupSources } from '@/models/lookup';

// Reads of a dictionary, as react-query holds them. Every key starts with the dictionary, so none answers for another.

export type Unreadable = { kind: 'unreadable' };

export type Answer = LookupResult | Unreadable;

export type ExactAnswer = Extract<Answer, { kind: 'exact' }>;

/** Every answer that is shown as a list or a message, not as an entry. */
export type InexactAnswer = Exclude<Answer, ExactAnswer>;

/** An answer is fetched before its screen opens, and has to stay in the cache until that screen is drawn. */
const HANDOVER_MS = 500;

/** What `work` finds in a dictionary, or that its file can't be read. */
export async function readDictionary<Value>(
    store: DictionaryStore,
    dictionaryId: string,
    work: (sources: LookupSources) => Promise<Value>,
): Promise<Value | Unreadable> {
    const read = await store.read(dictionaryId, work);
    return read.kind === 'read' ? read.value : read;
}

/** The query for what an Entry or Matches screen shows. A fault in the code goes to the error boundary. */
export function answerQuery(store: DictionaryStore, dictionaryId: string, word: string): UseQueryOptions<Answer> {
    return queryOptions<Answer>({
        queryKey: [dictionaryId, 'answer', word],
        queryFn: () => readDictionary(store, dictionaryId, (sources) => openHeadword(sources, word)),
        gcTime: HANDOVER_MS,
        throwOnError: true,
    });
}
