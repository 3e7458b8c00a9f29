import { useEffect, useState } from 'react';

import { useServices } from '@/context/services-context';
import { useDictionaries } from '@/hooks/use-dictionaries';
import { useEscalate } from '@/hooks/use-escalate';
import { suggest } from '@/lookup/suggest';
import type { DictionaryRead } from '@/models/dictionary-store';
import type { Glossed } from '@/models/glossed';

// Suggestions for what is being typed.

const TYPING_PAUSE_MS = 150;

/** The latest suggestions from the active dictionary, which stay up while the next are fetched; null without text. */
export function useSuggestions(text: string): DictionaryRead<Glossed[]> | null {
    const { dictionaryStore } = useServices();
    const escalate = useEscalate();
    const dictionaryId = useDictionaries((state) => state.active.id);
    const [found, setFound] = useState<{ dictionaryId: string; read: DictionaryRead<Glossed[]> } | null>(null);
    const isBlank = text.trim() === '';

    useEffect(() => {
        if (isBlank) {
            return;
        }
        let isWanted = true;
        const timer = setTimeout(async () => {
            const read = await dictionaryStore.read(dictionaryId, (sources) => suggest(sources, text)).catch(escalate);
            if (read && isWanted) {
                setFound({ dictionaryId, read });
            }
        }, TYPING_PAUSE_MS);
        return () => {
            isWanted = false;
            clearTimeout(timer);
        };
    }, [dictionaryStore, escalate, dictionaryId, text, isBlank]);

    if (found && (isBlank || found.dictionaryId !== dictionaryId)) {
        setFound(null);
        return null;
    }
    return found?.read ?? null;
}
