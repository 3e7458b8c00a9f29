import axios, { type AxiosResponse } from 'axios';

import { answerOf, chatRequest } from '@/ai/chat-completions';
import type { AiNoteService } from '@/models/ai-note';

// AiNoteService over HTTP. It holds no key: a provider's key belongs in the operator's proxy.

const TIMEOUT_MS = 20_000;

export type HttpNoteOptions = { endpoint: string; model: string; timeoutMs?: number };

/** Makes the service. It retries once after a timeout, a network error or a 5xx. */
export function createHttpNoteService({ endpoint, model, timeoutMs = TIMEOUT_MS }: HttpNoteOptions): AiNoteService {
    /** The response, or null if none came in time or the caller gave up. */
    async function post(body: object, signal?: AbortSignal): Promise<AxiosResponse<unknown> | null> {
        if (signal?.aborted) {
            return null;
        }
        // axios's own timeout is only an idle timer on iOS.
        const deadline = new AbortController();
        const abort = (): void => deadline.abort();
        const timer = setTimeout(abort, timeoutMs);
        signal?.addEventListener('abort', abort);
        try {
            // Phones send and keep cookies unless told not to, and a cookie could follow the user.
            return await axios.post(endpoint, body, {
                signal: deadline.signal,
                validateStatus: null,
                withCredentials: false,
            });
        } catch {
            return null;
        } finally {
            clearTimeout(timer);
            signal?.removeEventListener('abort', abort);
        }
    }

    return {
        async explain(word, gloss, signal) {
            const body = chatRequest(model, word, gloss);
            const first = await post(body, signal);
            const response = first && first.status < 500 ? first : await post(body, signal);
            return response
                ? answerOf(response.status, response.data, { model, gloss })
                : { kind: 'failed', reason: 'unreachable' };
        },
    };
}
