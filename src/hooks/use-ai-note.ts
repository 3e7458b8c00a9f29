import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useNotify } from '@/context/notice-context';
import { useServices } from '@/context/services-context';
import type { AiFailure, AiNote, AiNoteService } from '@/models/ai-note';
import { loadNote, saveNote } from '@/storage/note-storage';

// One word's AI note: the saved one, and the call that fetches another.

export type AiNoteState = {
    text: string | null;
    /** Why a note can't be asked for. */
    obstacle: 'noService' | 'offline' | null;
    isAsking: boolean;
    failure: AiFailure | null;
    /** A note has just come, as against one that was saved earlier. */
    wasAnswered: boolean;
    ask(): void;
};

/** The note's state, or null for the moment that it takes to read the saved one. Nothing is sent before `ask`. */
export function useAiNote(word: string, gloss: string): AiNoteState | null {
    const { appDb, noteService, watchOffline } = useServices();
    const client = useQueryClient();
    const notify = useNotify();
    const [isOffline, setOffline] = useState(false);
    useEffect(() => watchOffline(setOffline), [watchOffline]);

    const savedKey = ['saved note', word];
    const saved = useQuery({ queryKey: savedKey, queryFn: () => loadNote(appDb, word) });

    async function fetchNote(service: AiNoteService): Promise<AiFailure | null> {
        const answer = await service.explain(word, gloss);
        if (answer.kind === 'failed') {
            return answer.reason;
        }
        const note: AiNote = { word, text: answer.text, model: answer.model, createdAt: new Date().toISOString() };
        await saveNote(appDb, note).catch(() => notify('noteNotSaved'));
        client.setQueryData(savedKey, note);
        return null;
    }
    // A query, not a mutation: a second tap, or the entry opened again, joins the call that is under way.
    const call = useQuery({
        queryKey: ['note call', word],
        queryFn: () => noteService && fetchNote(noteService),
        enabled: false,
    });

    if (saved.isPending) {
        return null;
    }
    const offline = isOffline ? 'offline' : null;
    return {
        text: saved.data?.text ?? null,
        obstacle: noteService ? offline : 'noService',
        isAsking: call.isFetching,
        failure: call.isFetching ? null : (call.data ?? null),
        wasAnswered: call.data === null,
        ask: () => void call.refetch({ cancelRefetch: false }),
    };
}
