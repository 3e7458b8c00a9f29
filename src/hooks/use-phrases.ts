import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/context/services-context';
import { findPhrasesOf } from '@/lookup/phrases/common-phrases';
import type { Glossed } from '@/models/glossed';

// An entry's phrases, which are read after the entry shows so that they never delay it.

/** The word's phrases, commonest first; undefined while they are read. */
export function usePhrases(dictionaryId: string, word: string): Glossed[] | undefined {
    const { dictionaryStore } = useServices();
    return useQuery({
        queryKey: [dictionaryId, 'phrases', word],
        async queryFn() {
            const read = await dictionaryStore.read(dictionaryId, (sources) => findPhrasesOf(sources, word));
            return read.kind === 'read' ? read.value : [];
        },
        throwOnError: true,
    }).data;
}
