import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { useNotify } from '@/context/notice-context';
import { useServices } from '@/context/services-context';
import type { Routes } from '@/screens/routes';

// Tells of an import's end, whichever screen or mount started it.

/** Shows a notice when the import ends while its own screen is not on top. */
export function useImportNotice(navigation: NavigationContainerRef<Routes> | null): void {
    const { dictionaryStore } = useServices();
    const notify = useNotify();
    useEffect(() => {
        let before = dictionaryStore.getState().job?.state;
        return dictionaryStore.subscribe(() => {
            const now = dictionaryStore.getState().job?.state;
            if (before === 'running' && now !== 'running' && navigation?.getCurrentRoute()?.name !== 'Import') {
                notify(now === 'imported' ? 'importReady' : 'importFailed');
            }
            before = now;
        });
    }, [dictionaryStore, navigation, notify]);
}
