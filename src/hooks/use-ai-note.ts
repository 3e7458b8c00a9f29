import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { plainText } from '@/ai/plain-text';
import { useNotify } from '@/context/notice-context';
import { useServices } from '@/context/services-context';
import type { AiAnswer, AiFailure, AiNote, AiNoteService } from '@/models/ai-note';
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

type CallEnd = AiAnswer | { kind: 'aborted' };

/** The note's state, or null for the moment that it takes to read the saved one. Nothing is sent before `ask`. */
export function useAiNote(word: string, gloss: string): AiNoteState | null {
    const { appDb, noteService, noteCalls, watchOffline } = useServices();
    const client = useQueryClient();
    const notify = useNotify();
    const [isOffline, setOffline] = useState(false);
    useEffect(() => watchOffline(setOffline), [watchOffline]);

    const savedKey = ['saved note', word];
    const saved = useQuery({ queryKey: savedKey, queryFn: () => loadNote(appDb, word) });

    async function fetchNote(service: AiNoteService, signal: AbortSignal): Promise<CallEnd> {
        const answer = await service.explain(word, gloss, signal);
        if (signal.aborted) {
            return { kind: 'aborted' };
        }
        if (answer.kind === 'failed') {
            return answer;
        }
        const note: AiNote = { word, text: answer.text, model: answer.model, createdAt: new Date().toISOString() };
        await saveNote(appDb, note).catch(() => notify('noteNotSaved'));
        client.setQueryData(savedKey, note);
        return answer;
    }
    // A query, not a mutation: a second tap, or the entry opened again, joins the call that is under way.
    const call = useQuery({
        queryKey: ['note call', word],
        queryFn: () => noteService && noteCalls.run((signal) => fetchNote(noteService, signal)),
        enabled: false,
    });

    if (saved.isPending) {
        return null;
    }
    const offline = isOffline ? 'offline' : null;
    return {
        text: saved.data ? plainText(saved.data.text) : null,
        obstacle: noteService ? offline : 'noService',
        isAsking: call.isFetching,
        failure: !call.isFetching && call.data?.kind === 'failed' ? call.data.reason : null,
        wasAnswered: call.data?.kind === 'note',
        ask: () => void call.refetch({ cancelRefetch: false }),
    };
}
