import { useCallback, useState } from 'react';

// An error boundary sees only what is thrown while rendering.

/** The function that hands an unexpected rejection to the error boundary, and gives null in the result's place. */
export function useEscalate(): (error: unknown) => null {
    const [, setState] = useState(null);
    return useCallback((error) => {
        setState(() => {
            throw error;
        });
        return null;
    }, []);
}
