import { createContext, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';

import { useNotify } from '@/context/notice-context';
import { useRequired } from '@/context/required-context';
import { useServices } from '@/context/services-context';
import { saveHistory, withQuery, type HistoryItem } from '@/storage/history-storage';

// The recent searches. The screen shows only what has been saved, and says so when a save fails.

type History = {
    queries: string[];
    /** Grows each time the history is cleared, so that Search can drop the word that is still in its box. */
    timesCleared: number;
    remember(query: string): void;
    forget(query: string): void;
    clear(): void;
};

const HistoryContext = createContext<History | null>(null);

/** Provides the history, starting from what was stored. */
export function HistoryProvider({ stored, children }: PropsWithChildren<{ stored: HistoryItem[] }>): ReactNode {
    const { store } = useServices();
    const notify = useNotify();
    const [items, setItems] = useState(stored);
    const [timesCleared, setTimesCleared] = useState(0);
    // Each change waits for the one before, so that none is lost.
    const saved = useRef(Promise.resolve(stored));

    function change(edit: (before: HistoryItem[]) => HistoryItem[], onSaved?: () => void): void {
        saved.current = saved.current.then(async (before) => {
            const after = edit(before);
            try {
                await saveHistory(store, after);
            } catch {
                notify('historyNotSaved');
                return before;
            }
            setItems(after);
            onSaved?.();
            return after;
        });
    }

    const history: History = {
        queries: items.map((item) => item.query),
        timesCleared,
        remember: (query) => change((before) => withQuery(before, query, new Date())),
        forget: (query) => change((before) => before.filter((item) => item.query !== query)),
        clear: () =>
            change(
                () => [],
                () => {
                    setTimesCleared((times) => times + 1);
                    notify('historyCleared');
                },
            ),
    };
    return <HistoryContext value={history}>{children}</HistoryContext>;
}

/** The recent searches, newest first, and the ways to change them. */
export function useHistory(): History {
    return useRequired(HistoryContext);
}
