// Tells a model's refusal, or a provider's content filter, from a note and from other errors.

/** What the model is told to answer when it has nothing to say. */
export const DECLINE_MARK = 'NO_EXPLANATION';

/** A note has three paragraphs and two examples, so a longer reply is never only an apology. */
const SHORT_REPLY_CHARACTERS = 120;

const CHINESE = /[\u4e00-\u9fff]/;
const ENGLISH_REFUSAL = /sorry|apolog|can['’]t|cannot|unable/i;
const OPENING_APOLOGY = /^(?:[你您]好|很|非常|十分|实在|真|[，！,!\s])*(?:抱歉|对不起|不好意思|遗憾)/;
const APOLOGY_AS_MEANING = /歉|对不起|不好意思|遗憾|原谅/;

/** "I can't answer" in the first sentence, before any English or quotation that it could be translating. */
const OWN_INABILITY =
    /^(?:AI|[^A-Za-z“"「：:。])*?(?:无法|不能|没法|没办法|不便|没有?学[会习])[^。，]{0,12}(?:回答|提供|解释|讲解|协助|帮|处理|生成|讨论|满足)/;

/** Whether a reply declines to explain. `gloss` tells a note about "sorry" from the model saying sorry. */
export function isRefusal(reply: string, gloss: string): boolean {
    if (reply.includes(DECLINE_MARK)) {
        return true;
    }
    if (reply.length > SHORT_REPLY_CHARACTERS) {
        return false;
    }
    if (!CHINESE.test(reply)) {
        return ENGLISH_REFUSAL.test(reply);
    }
    const isAboutItself = /我|AI|模型|助手|抱歉|对不起/.test(OWN_INABILITY.exec(reply)?.[0] ?? '');
    return isAboutItself || (OPENING_APOLOGY.test(reply) && !APOLOGY_AS_MEANING.test(gloss));
}

/** How providers name their content filter in the code, type or message of an error. */
const FILTER_NAMES = [
    /content exists risk/i, // DeepSeek
    /data_?inspection_?failed/i, // Qwen
    /^1301$/, // GLM
    /SensitiveContent/, // Doubao
    /content_(?:filter|policy)/, // Kimi, OpenAI and Azure
];

/** Whether an error's body says that a content filter stopped the request. */
export function isFiltered(body: unknown): boolean {
    type Fields = { code?: unknown; type?: unknown; message?: unknown };
    const reply = body as (Fields & { error?: Fields }) | null;
    const { code, type, message } = reply?.error ?? reply ?? {};
    return [code, type, message].some((field) => FILTER_NAMES.some((name) => name.test(String(field))));
}
