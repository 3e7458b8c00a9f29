import { createContext, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';

import { useNotify, type NoticeName } from '@/context/notice-context';
import { useRequired } from '@/context/required-context';
import { useServices } from '@/context/services-context';
import { saveHistory, withQuery, type HistoryItem } from '@/storage/history-storage';

// The recent searches. The screen shows only what has been saved, and says so when a save fails.

type History = { queries: string[]; remember(query: string): void; forget(query: string): void; clear(): void };

const HistoryContext = createContext<History | null>(null);

/** Provides the history, starting from what was stored. */
export function HistoryProvider({ stored, children }: PropsWithChildren<{ stored: HistoryItem[] }>): ReactNode {
    const { store } = useServices();
    const notify = useNotify();
    const [items, setItems] = useState(stored);
    // Each change waits for the one before, so that none is lost.
    const saved = useRef(Promise.resolve(stored));

    function change(edit: (before: HistoryItem[]) => HistoryItem[], success?: NoticeName): void {
        saved.current = saved.current.then(async (before) => {
            const after = edit(before);
            try {
                await saveHistory(store, after);
            } catch {
                notify('historyNotSaved');
                return before;
            }
            setItems(after);
            if (success) {
                notify(success);
            }
            return after;
        });
    }

    const history: History = {
        queries: items.map((item) => item.query),
        remember: (query) => change((before) => withQuery(before, query, new Date())),
        forget: (query) => change((before) => before.filter((item) => item.query !== query)),
        clear: () => change(() => [], 'historyCleared'),
    };
    return <HistoryContext value={history}>{children}</HistoryContext>;
}

/** The recent searches, newest first, and the ways to change them. */
export function useHistory(): History {
    return useRequired(HistoryContext);
}
