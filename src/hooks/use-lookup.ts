import { useRef } from 'react';

import { useHistory } from '@/context/history-context';
import { useServices } from '@/context/services-context';
import { useEscalate } from '@/hooks/use-escalate';
import { lookUp, openHeadword } from '@/lookup/look-up';
import type { LookupResult, LookupSources } from '@/models/lookup';

// Runs lookups on the active dictionary. Only the latest one is answered, and only searches go into history.

export type Answer = LookupResult | { kind: 'unreadable' };

export type ExactAnswer = Extract<Answer, { kind: 'exact' }>;

/** Every answer that is shown as a list or a message, not as an entry. */
export type InexactAnswer = Exclude<Answer, ExactAnswer>;

/** Each gives null when a later lookup, `abandon` or a change of dictionary has overtaken it. */
type Lookup = {
    /** Searches for what the user typed. */
    search(input: string): Promise<Answer | null>;
    /** Searches for a headword that was offered: a suggestion or a guess. */
    accept(word: string): Promise<Answer | null>;
    /** Opens a headword from a result or an entry, which is not a new search. */
    follow(word: string): Promise<Answer | null>;
    abandon(): void;
};

const KINDS_WITH_RESULTS: Answer['kind'][] = ['exact', 'similar', 'chinese'];

/** The lookups of one screen. */
export function useLookup(): Lookup {
    const { dictionaryStore } = useServices();
    const { remember } = useHistory();
    const escalate = useEscalate();
    const latestTurn = useRef(0);

    async function run(
        work: (sources: LookupSources) => Promise<LookupResult>,
        isSearch: boolean,
    ): Promise<Answer | null> {
        const turn = ++latestTurn.current;
        const dictionaryId = dictionaryStore.getState().active.id;
        const read = await dictionaryStore.read(dictionaryId, work).catch(escalate);
        if (!read || turn !== latestTurn.current || dictionaryId !== dictionaryStore.getState().active.id) {
            return null;
        }
        if (read.kind === 'unreadable') {
            return read;
        }
        if (isSearch && KINDS_WITH_RESULTS.includes(read.value.kind)) {
            remember(read.value.query);
        }
        return read.value;
    }

    return {
        search: (input) => run((sources) => lookUp(sources, input), true),
        accept: (word) => run((sources) => openHeadword(sources, word), true),
        follow: (word) => run((sources) => openHeadword(sources, word), false),
        abandon: () => void ++latestTurn.current,
    };
}
