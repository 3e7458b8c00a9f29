// The optional AI note: what the service answers and what the cache keeps.

/** `rejected` is the service refusing the request itself, as with a wrong model or key. */
export type AiFailure = 'unreachable' | 'noExplanation' | 'rateLimited' | 'rejected';

export type AiAnswer = { kind: 'note'; text: string; model: string } | { kind: 'failed'; reason: AiFailure };

export type AiNoteService = {
    /** Sends the headword and the start of its Chinese gloss. Once `signal` aborts, it sends no more and ends. Never rejects. */
    explain(word: string, gloss: string, signal?: AbortSignal): Promise<AiAnswer>;
};

export type AiNote = { word: string; text: string; model: string; createdAt: string };
