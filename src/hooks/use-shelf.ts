import { useSyncExternalStore } from 'react';

import { useServices } from '@/context/services-context';
import type { ShelfState } from '@/models/shelf';

// The shelf's state, one part at a time, so that an import's progress redraws only what shows it.

/** One part of the shelf's state. `select` must not build a new object. */
export function useShelf<Part>(select: (state: ShelfState) => Part): Part {
    const { shelf } = useServices();
    return useSyncExternalStore(shelf.subscribe, () => select(shelf.getState()));
}
