import { useEffect, useState } from 'react';

// Runs the app's start-up.

type StartUp<Value> = { state: 'starting' } | { state: 'ready'; value: Value } | { state: 'failed'; error: unknown };

/** The state of `start`, which must keep its identity. */
export function useStartUp<Value>(start: () => Promise<Value>): StartUp<Value> {
    const [startUp, setStartUp] = useState<StartUp<Value>>({ state: 'starting' });
    useEffect(() => {
        start().then(
            (value) => setStartUp({ state: 'ready', value }),
            (error: unknown) => setStartUp({ state: 'failed', error }),
        );
    }, [start]);
    return startUp;
}
