import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/context/services-context';
import type { Routes } from '@/screens/routes';

// Leads what other apps hand over to its screen.

/** Searches for arriving text and asks about arriving files. `navigation` is null until the stack is ready. */
export function useArrivals(navigation: NavigationContainerRef<Routes> | null): void {
    const { otherApps } = useServices();
    useEffect(() => {
        if (!navigation) {
            return;
        }
        return otherApps.watch((arrival) => {
            if (arrival.kind === 'file') {
                navigation.navigate('OpenedFile', arrival.file);
                return;
            }
            const params: Routes['Search'] = { startedAt: Date.now(), query: arrival.query || undefined };
            navigation.dispatch(StackActions.popTo('Search', params));
        });
    }, [navigation, otherApps]);
}
