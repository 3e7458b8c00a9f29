import { plainText } from '@/ai/plain-text';
import { DECLINE_MARK, isFiltered, isRefusal } from '@/ai/refusals';
import type { AiAnswer, AiFailure } from '@/models/ai-note';

// The chat-completions protocol: what is sent for a note, and what a reply means.

const GLOSS_CHARACTERS = 300;

export const INSTRUCTION =
    '你是一位英语老师。用户会给出一个英语词条和它的中文释义。' +
    '请用中文写 3 到 5 个简短的段落，讲解它的用法和常见搭配，并给出两个附中文翻译的例句。' +
    '只输出纯文本，不要使用 Markdown。' +
    `如果无法讲解这个词条，只回复 ${DECLINE_MARK}。`;

type ChatRequest = { model: string; stream: false; messages: { role: 'system' | 'user'; content: string }[] };

type ChatReply = {
    model?: unknown;
    choices?: { finish_reason?: unknown; message?: { content?: unknown; refusal?: unknown } }[];
};

/** The whole body of a request: the fixed instruction, the headword and the start of its gloss. */
export function chatRequest(model: string, word: string, gloss: string): ChatRequest {
    const excerpt = [...gloss].slice(0, GLOSS_CHARACTERS).join('');
    return {
        model,
        stream: false,
        messages: [
            { role: 'system', content: INSTRUCTION },
            { role: 'user', content: `${word}\n${excerpt}` },
        ],
    };
}

/** Why a reply holds no completion, or null if it may hold one. */
function failureOf(status: number, body: unknown): AiFailure | null {
    if (status === 429) {
        return 'rateLimited';
    }
    if (isFiltered(body)) {
        return 'noExplanation';
    }
    // A web page comes from something in the way, such as a Wi-Fi sign-in.
    const isText = typeof body === 'string' && body.trim() !== '';
    if (status >= 400 && status < 500 && status !== 408 && !(isText && body.trimStart().startsWith('<'))) {
        return 'rejected';
    }
    return status >= 300 || isText ? 'unreachable' : null;
}

/** Some servers leave the model's reasoning in, ended or cut off. */
function withoutReasoning(content: string): string {
    return content
        .replace(/^[^]*<\/think>/, '')
        .replace(/<think>[^]*/, '')
        .trim();
}

/** What a reply means. `body` is parsed JSON, or the text of a body that isn't JSON. */
export function answerOf(status: number, body: unknown, asked: { model: string; gloss: string }): AiAnswer {
    const failure = failureOf(status, body);
    if (failure) {
        return { kind: 'failed', reason: failure };
    }
    const reply = body as ChatReply | null;
    const choice = reply?.choices?.[0];
    const content = choice?.message?.content;
    const text = typeof content === 'string' ? withoutReasoning(content) : '';
    const shown = plainText(text);
    // Servers add reasons of their own for stopping early, so only the one for a finished reply is known.
    const isFinished = (choice?.finish_reason || 'stop') === 'stop';
    if (!isFinished || choice?.message?.refusal || shown === '' || isRefusal(shown, asked.gloss)) {
        return { kind: 'failed', reason: 'noExplanation' };
    }
    return { kind: 'note', text, model: typeof reply?.model === 'string' ? reply.model : asked.model };
}
