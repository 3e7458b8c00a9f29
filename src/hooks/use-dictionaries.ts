import { useSyncExternalStore } from 'react';

import { useServices } from '@/context/services-context';
import type { StoreState } from '@/models/dictionary-store';

// The dictionary store's state, one part at a time, so that an import's progress redraws only what shows it.

/** One part of the dictionary store's state. `select` must not build a new object. */
export function useDictionaries<Part>(select: (state: StoreState) => Part): Part {
    const { dictionaryStore } = useServices();
    return useSyncExternalStore(dictionaryStore.subscribe, () => select(dictionaryStore.getState()));
}
