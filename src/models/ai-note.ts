// The optional AI note: what the service answers and what the cache keeps.

export type AiFailure = 'unreachable' | 'noExplanation' | 'rateLimited';

export type AiAnswer = { kind: 'note'; text: string; model: string } | { kind: 'failed'; reason: AiFailure };

export type AiNoteService = {
    /** Sends the headword and the start of its Chinese gloss. Never rejects. */
    explain(word: string, gloss: string): Promise<AiAnswer>;
};

export type AiNote = { word: string; text: string; model: string; createdAt: string };
