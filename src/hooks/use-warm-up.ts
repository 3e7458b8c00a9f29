import { useEffect } from 'react';

import { useServices } from '@/context/services-context';
import { lookUp } from '@/lookup/look-up';

// Spares the user's first search the opening of the files and the preparing of the statements.

/** Long enough for the search box to be drawn first. */
const DELAY_MS = 100;

/** Makes one lookup that nobody sees, shortly after launch. A fault will show again in a real one. */
export function useWarmUp(): void {
    const { dictionaryStore } = useServices();
    useEffect(() => {
        const timer = setTimeout(() => {
            const { id } = dictionaryStore.getState().answering;
            dictionaryStore.read(id, (sources) => lookUp(sources, 'words')).catch(() => {});
        }, DELAY_MS);
        return () => clearTimeout(timer);
    }, [dictionaryStore]);
}
