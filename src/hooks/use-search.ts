import { useState } from 'react';

import { useDictionaries } from '@/hooks/use-dictionaries';
import { useLookup, type Answer, type InexactAnswer } from '@/hooks/use-lookup';
import { useSuggestions } from '@/hooks/use-suggestions';
import type { Glossed } from '@/models/glossed';

// The state of the Search screen: what is in the box, and what is shown under it.

type Search = {
    /** Text that was put into the box, not typed. `serial` changes each time. */
    preset: { text: string; serial: number };
    text: string;
    shown: InexactAnswer | { kind: 'suggestions'; rows: Glossed[] } | null;
    type(text: string): void;
    submit(text: string): void;
    /** Puts an earlier query into the box and searches for it. */
    repeat(query: string): void;
    accept(word: string): void;
    follow(word: string): void;
};

/** A search session. `open` gets the answers that need a screen of their own, while the list stays as it is. */
export function useSearch(open: (answer: Answer | null) => void): Search {
    const lookup = useLookup();
    const dictionaryId = useDictionaries((state) => state.active.id);
    const [preset, setPreset] = useState({ text: '', serial: 0 });
    const [text, setText] = useState('');
    const [submitted, setSubmitted] = useState<{ dictionaryId: string; answer: Answer } | null>(null);

    // An answer belongs to its dictionary: under another, the box's text gets that one's suggestions.
    const result = submitted?.dictionaryId === dictionaryId ? submitted.answer : null;
    const suggested = useSuggestions(result ? '' : text);

    function shown(): Search['shown'] {
        if (result) {
            return result.kind === 'exact' ? null : result;
        }
        return suggested?.kind === 'read' ? { kind: 'suggestions', rows: suggested.value } : suggested;
    }

    async function submit(input: string): Promise<void> {
        if (input.trim() === '') {
            return;
        }
        const answer = await lookup.search(input);
        if (!answer) {
            return;
        }
        setSubmitted({ dictionaryId, answer });
        if (answer.kind === 'exact') {
            open(answer);
        }
    }

    return {
        preset,
        text,
        shown: shown(),
        type(typed) {
            lookup.abandon();
            setText(typed);
            setSubmitted(null);
        },
        submit,
        repeat(query) {
            setPreset(({ serial }) => ({ text: query, serial: serial + 1 }));
            setText(query);
            void submit(query);
        },
        accept: (word) => lookup.accept(word).then(open),
        follow: (word) => lookup.follow(word).then(open),
    };
}
