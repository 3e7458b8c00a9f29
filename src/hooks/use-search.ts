import { useEffect, useEffectEvent, useState } from 'react';

import { useHistory } from '@/context/history-context';
import type { InexactAnswer } from '@/hooks/dictionary-queries';
import { useDictionaries } from '@/hooks/use-dictionaries';
import { useLookup, type Found, type LookupRequest } from '@/hooks/use-lookup';
import { useSuggestions } from '@/hooks/use-suggestions';
import type { TypingAnswer } from '@/models/lookup';

// The state of the Search screen: what is in the box, and what is shown under it.

type Search = {
    /** Text that was put into the box, not typed. `serial` changes each time. */
    preset: { text: string; serial: number };
    text: string;
    dictionaryId: string;
    shown: InexactAnswer | TypingAnswer | null;
    /** Whether `shown` answers a search that was submitted, as against text that is still being typed. */
    isSubmitted: boolean;
    type(text: string): void;
    submit(text: string): void;
    /** Puts an earlier query into the box and searches for it. */
    repeat(query: string): void;
    /** Opens a word from what is shown, which stays as it is. */
    pick(request: LookupRequest): void;
};

/** A search session, which starts with a search for `firstQuery`. `open` gets what needs a screen of its own. */
export function useSearch(firstQuery: string, open: (found: Found) => void): Search {
    const lookup = useLookup();
    const dictionaryId = useDictionaries((state) => state.answering.id);
    const [preset, setPreset] = useState({ text: firstQuery, serial: 0 });
    const [text, setText] = useState(firstQuery);
    const [submitted, setSubmitted] = useState<Found | null>(null);

    function fillBox(content: string): void {
        setPreset({ text: content, serial: preset.serial + 1 });
        setText(content);
    }

    // Clearing the history also drops the last search, which would otherwise stay in the box.
    const { timesCleared } = useHistory();
    const [clearsSeen, setClearsSeen] = useState(timesCleared);
    if (clearsSeen !== timesCleared) {
        setClearsSeen(timesCleared);
        fillBox('');
        setSubmitted(null);
    }

    // An answer belongs to its dictionary: under another, the box's text gets that one's suggestions.
    const result = submitted?.dictionaryId === dictionaryId ? submitted.answer : null;
    const suggested = useSuggestions(dictionaryId, result ? '' : text);

    function search(input: string, origin: LookupRequest['origin']): void {
        if (input.trim() === '') {
            return;
        }
        lookup.run({ dictionaryId, text: input, origin }, (found) => {
            setSubmitted(found);
            if (found.answer.kind === 'exact') {
                open(found);
            }
        });
    }

    const start = useEffectEvent(() => search(firstQuery, 'typed'));
    useEffect(() => start(), []);

    return {
        preset,
        text,
        dictionaryId,
        shown: result?.kind === 'exact' ? null : (result ?? suggested),
        isSubmitted: result !== null,
        type(typed) {
            lookup.abandon();
            setText(typed);
            setSubmitted(null);
        },
        submit: (input) => search(input, 'typed'),
        repeat(query) {
            fillBox(query);
            search(query, 'offered');
        },
        pick: (request) => lookup.run(request, open),
    };
}
