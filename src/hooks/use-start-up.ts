import { useEffect, useState } from 'react';

// Runs the app's start-up once, and again on request if it failed.

type StartUp<Value> = { state: 'starting' } | { state: 'ready'; value: Value } | { state: 'failed'; error: unknown };

/** The state of `start`, which must keep its identity, and the function that tries it again. */
export function useStartUp<Value>(start: () => Promise<Value>): [StartUp<Value>, () => void] {
    const [startUp, setStartUp] = useState<StartUp<Value>>({ state: 'starting' });
    const isStarting = startUp.state === 'starting';

    useEffect(() => {
        if (!isStarting) {
            return;
        }
        start().then(
            (value) => setStartUp({ state: 'ready', value }),
            (error: unknown) => setStartUp({ state: 'failed', error }),
        );
    }, [isStarting, start]);

    return [startUp, () => setStartUp({ state: 'starting' })];
}
