import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/context/services-context';
import type { Answer } from '@/hooks/dictionary-queries';
import { useDictionaries } from '@/hooks/use-dictionaries';
import { findExact } from '@/lookup/look-up';
import { isFullDictionary, SAMPLE_ID, type Dictionary } from '@/models/dictionary';
import type { DictionaryStore } from '@/models/dictionary-store';
import type { Glossed } from '@/models/glossed';

// What the other installed dictionaries have for a query that one dictionary missed.

export type DictionaryHits = { dictionary: Dictionary; rows: Glossed[] };

export type OtherDictionaries = {
    /** Those with an exact hit, the largest first. */
    hits: DictionaryHits[];
    /** A larger dictionary is still being searched, so a hit is likely to follow. */
    expectsHits: boolean;
    /** A full dictionary is among those searched, so there is no fuller one to advise. */
    searchedFull: boolean;
};

const KINDS_OF_MISS: Answer['kind'][] = ['similar', 'chinese', 'none'];

/** What each of the dictionaries has, leaving out those that can't be read. */
async function searchEach(
    store: DictionaryStore,
    dictionaries: Dictionary[],
    query: string,
): Promise<DictionaryHits[]> {
    const searched: DictionaryHits[] = [];
    for (const dictionary of dictionaries) {
        const read = await store.read(dictionary.id, (sources) => findExact(sources, query));
        if (read.kind === 'read') {
            searched.push({ dictionary, rows: read.value });
        }
    }
    return searched;
}

/** The sample is cut from the full dictionary, so beside that one's hit it would only say the same again. */
function worthListing(searched: DictionaryHits[]): DictionaryHits[] {
    const hits = searched.filter(({ rows }) => rows.length > 0);
    const fullHasIt = hits.some(({ dictionary }) => isFullDictionary(dictionary));
    return hits.filter(({ dictionary }) => !fullHasIt || dictionary.id !== SAMPLE_ID);
}

/** Searches the other dictionaries once `answer` has come and is a miss, so that it is never delayed. */
export function useOtherDictionaries(dictionaryId: string, answer: Answer | null | undefined): OtherDictionaries {
    const { dictionaryStore } = useServices();
    const searchable = useDictionaries((state) => state.searchable);
    const largestFirst = [...searchable].sort((a, b) => b.entryCount - a.entryCount);
    const others = largestFirst.filter(({ id }) => id !== dictionaryId);
    const query = answer && 'query' in answer && KINDS_OF_MISS.includes(answer.kind) ? answer.query : '';

    const { data } = useQuery({
        queryKey: [dictionaryId, 'other dictionaries', query, others.map(({ id }) => id)],
        queryFn: () => searchEach(dictionaryStore, others, query),
        enabled: query !== '' && others.length > 0,
        throwOnError: true,
    });

    return {
        hits: worthListing(data ?? []),
        expectsHits: !data && largestFirst[0].id !== dictionaryId,
        searchedFull: searchable.some(isFullDictionary),
    };
}
