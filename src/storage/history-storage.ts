import type { KeyValueStore } from '@/models/key-value';

// The recent searches, newest first, as one JSON list.

export type HistoryItem = { query: string; lastSearchedAt: string };

const KEY = 'v1/history';
const KEPT_ITEMS = 6;

function isItem(value: Partial<HistoryItem> | null): value is HistoryItem {
    return typeof value?.query === 'string' && value.query !== '' && typeof value.lastSearchedAt === 'string';
}

/** Keeps the first of each query, and no more than fit. */
function tidy(items: HistoryItem[]): HistoryItem[] {
    return items
        .filter((item, index) => items.findIndex(({ query }) => query === item.query) === index)
        .slice(0, KEPT_ITEMS);
}

/** Reads what can be read of the history. Never rejects. */
export async function loadHistory(store: KeyValueStore): Promise<HistoryItem[]> {
    try {
        const stored: unknown = JSON.parse((await store.getItem(KEY)) ?? '[]');
        return Array.isArray(stored) ? tidy(stored.filter(isItem)) : [];
    } catch {
        return [];
    }
}

/** Replaces the stored history. */
export function saveHistory(store: KeyValueStore, items: HistoryItem[]): Promise<void> {
    return store.setItem(KEY, JSON.stringify(items));
}

/** The history with an already normalised query at its top. */
export function withQuery(items: HistoryItem[], query: string, now: Date): HistoryItem[] {
    return tidy([{ query, lastSearchedAt: now.toISOString() }, ...items]);
}
