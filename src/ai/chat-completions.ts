import type { AiAnswer } from '@/models/ai-note';

// The chat-completions protocol: what is sent for a note, and what a reply means.

const GLOSS_CHARACTERS = 300;

export const INSTRUCTION =
    '你是一位英语老师。用户会给出一个英语词条和它的中文释义。' +
    '请用中文写 3 到 5 个简短的段落，讲解它的用法和常见搭配，并给出两个附中文翻译的例句。' +
    '只输出纯文本，不要使用 Markdown。';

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

/** What a reply means. `body` is parsed JSON, or the text of a body that isn't JSON. */
export function answerOf(status: number, body: unknown, model: string): AiAnswer {
    if (status === 429) {
        return { kind: 'failed', reason: 'rateLimited' };
    }
    // DeepSeek and Qwen report filtered content as 400.
    if (status === 400) {
        return { kind: 'failed', reason: 'noExplanation' };
    }
    // Text that isn't JSON comes from something in the way, such as a Wi-Fi sign-in page.
    if (status >= 300 || (typeof body === 'string' && body.trim() !== '')) {
        return { kind: 'failed', reason: 'unreachable' };
    }
    const reply = body as ChatReply | null;
    const choice = reply?.choices?.[0];
    const content = choice?.message?.content;
    const refused = choice?.finish_reason === 'content_filter' || Boolean(choice?.message?.refusal);
    // Some servers leave the model's reasoning in, ended or cut off.
    const text =
        typeof content === 'string'
            ? content
                  .replace(/^[^]*<\/think>/, '')
                  .replace(/<think>[^]*/, '')
                  .trim()
            : '';
    if (refused || text === '') {
        return { kind: 'failed', reason: 'noExplanation' };
    }
    return { kind: 'note', text, model: typeof reply?.model === 'string' ? reply.model : model };
}
