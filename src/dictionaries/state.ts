import type { Dictionary } from '@/models/dictionary';
import type { StoreState } from '@/models/dictionary-store';

// The dictionary store's state: the facts that its actions change, and what follows from them.

type Facts = Pick<StoreState, 'dictionaries' | 'upgrades' | 'job'> & { activeId: string | null };

export type StateHolder = {
    get(): StoreState;
    update(change: Partial<Facts>): void;
    subscribe(listener: () => void): () => void;
};

function derive({ dictionaries, upgrades, job, activeId }: Facts, before: Dictionary[]): StoreState {
    const [sample] = dictionaries;
    const ready = dictionaries.filter(({ status }) => status === 'ready');
    const active = ready.find(({ id }) => id === activeId) ?? sample;
    const searchable = ready.filter(({ id }) => !upgrades[id]);
    const isSame = searchable.length === before.length && searchable.every((record, index) => record === before[index]);
    return {
        dictionaries,
        upgrades,
        job,
        active,
        answering: searchable.includes(active) ? active : sample,
        searchable: isSame ? before : searchable,
    };
}

/** Holds the state, and tells its subscribers of each change. */
export function holdState(first: Facts): StateHolder {
    const listeners = new Set<() => void>();
    let facts = first;
    let state = derive(facts, []);
    return {
        get: () => state,
        update(change) {
            facts = { ...facts, ...change };
            state = derive(facts, state.searchable);
            listeners.forEach((listener) => listener());
        },
        subscribe(listener) {
            listeners.add(listener);
            return () => void listeners.delete(listener);
        },
    };
}
