import axios from 'axios';
import { createServer } from 'node:http';

import { INSTRUCTION } from '@/ai/chat-completions';
import { createHttpNoteService } from '@/ai/http-note-service';
import { DECLINE_MARK } from '@/ai/refusals';

let replies;
let requests;
let endpoint;
const server = createServer(async (request, response) => {
    const body = Buffer.concat(await request.toArray()).toString();
    requests.push({ headers: request.headers, body: JSON.parse(body) });
    replies.shift()(response);
});

beforeAll(async () => {
    await new Promise((listening) => server.listen(0, '127.0.0.1', listening));
    endpoint = `http://127.0.0.1:${server.address().port}/v1/chat/completions`;
});
afterAll(() => {
    server.closeAllConnections();
    server.close();
});

const sends =
    (status, body = '') =>
    (response) =>
        response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
const says = (message, finish_reason = 'stop') =>
    sends(200, { model: 'served', choices: [{ message, finish_reason }] });
const hangs = () => {};
const drops = (response) => response.destroy();
function trickles(response) {
    const timer = setInterval(() => response.write('\n'), 20);
    response.on('close', () => clearInterval(timer));
}

const NOTE = { kind: 'note', text: '说明', model: 'served' };
const GOOD = says({ content: '\n说明\n' });
const failed = (reason) => ({ kind: 'failed', reason });

function explain(planned, gloss = '跑', signal = undefined) {
    [replies, requests] = [[...planned], []];
    const timeoutMs = planned.includes(hangs) || planned.includes(trickles) ? 1000 : undefined;
    return createHttpNoteService({ endpoint, model: 'asked', timeoutMs }).explain('run', gloss, signal);
}

test('it sends only the instruction, the word and 300 characters of gloss', async () => {
    await explain([GOOD], '𠮷'.repeat(400));
    expect(requests[0].body).toEqual({
        model: 'asked',
        stream: false,
        messages: [
            { role: 'system', content: INSTRUCTION },
            { role: 'user', content: `run\n${'𠮷'.repeat(300)}` },
        ],
    });
    expect(Object.keys(requests[0].headers).filter((name) => /auth|cookie|key/.test(name))).toEqual([]);
});

test.each([
    ['a note', [GOOD], NOTE],
    ['reasoning before the note', [says({ content: '<think>想</think>再想</think>\n说明' })], NOTE],
    ['reasoning cut off', [says({ content: '<think>想' }, 'length')], failed('noExplanation')],
    ['a refusal', [says({ content: null, refusal: 'No' })], failed('noExplanation')],
    ['filtered content', [says({ content: '半句' }, 'content_filter')], failed('noExplanation')],
    ['a reply with no finish reason', [says({ content: '说明' }, null)], NOTE],
    ...['length', 'sensitive', 'insufficient_system_resource', 'network_error'].map((reason) => [
        `a reply that ends with "${reason}"`,
        [says({ content: 'run 表示跑，常见搭配有' }, reason)],
        failed('noExplanation'),
    ]),
    ['nothing but markup', [says({ content: '---\n' })], failed('noExplanation')],
    ['blank content', [says({ content: '\n\n' })], failed('noExplanation')],
    ['a body of blank lines', [sends(200, '\n\n')], failed('noExplanation')],
    ['no choices', [sends(200, { choices: [] })], failed('noExplanation')],
    ['a 429', [sends(429)], failed('rateLimited')],
    ['a 401', [sends(401)], failed('rejected')],
    ['a sign-in page sent as a 403', [sends(403, '<html>Sign in</html>')], failed('unreachable')],
    ['a body that is not JSON', [sends(200, '<html>Sign in</html>')], failed('unreachable')],
    ['a 503, then a note', [sends(503), GOOD], NOTE],
    ['a dropped connection, then a note', [drops, GOOD], NOTE],
    ['a hang, then a note', [hangs, GOOD], NOTE],
    ['two 500s', [sends(500), sends(500)], failed('unreachable')],
    ['a hang, then a reply that never ends', [hangs, trickles], failed('unreachable')],
])('%s', async (_, planned, answer) => {
    expect(await explain(planned)).toEqual(answer);
    expect(requests).toHaveLength(planned.length);
});

test.each([
    ['DeepSeek', { code: 'invalid_request_error', message: 'Content Exists Risk' }],
    ['Qwen', { code: 'data_inspection_failed', message: 'Input data may contain inappropriate content.' }],
    ['GLM', { code: '1301', message: '系统检测到输入或生成内容可能包含不安全或敏感内容' }],
    ['Kimi', { type: 'content_filter', message: 'The request was rejected because it was considered high risk' }],
    ['Doubao', { code: 'OutputTextSensitiveContentDetected', message: 'The request failed' }],
])("%s's content filter means no explanation", async (_, error) => {
    expect(await explain([sends(400, { error })])).toEqual(failed('noExplanation'));
});

test.each([
    [400, { code: 'invalid_request_error', message: 'Model Not Exist' }],
    [
        400,
        {
            code: 'invalid_parameter_error',
            message: 'parameter.enable_thinking must be set to false for non-streaming calls',
        },
    ],
    [400, {}],
    [402, { message: 'Insufficient Balance' }],
    [404, { code: 'model_not_found' }],
])('a %i with %j shows a wrong set-up, and is not retried', async (status, error) => {
    expect(await explain([sends(status, { error })])).toEqual(failed('rejected'));
    expect(requests).toHaveLength(1);
});

const SORRY = 'a. 难过的, 抱歉的, 遗憾的';

test('the model is told how to decline', () => {
    expect(INSTRUCTION).toContain(DECLINE_MARK);
});

test.each(
    [
        [DECLINE_MARK],
        [`**${DECLINE_MARK}**。`],
        ['抱歉，我无法回答这个问题。'],
        ['抱歉，我无法回答这个问题。', SORRY],
        ['**非常抱歉**，这超出了我的能力范围。'],
        ['对不起，我还没有学会回答这个问题。如果你有其他问题，我非常乐意为你提供帮助。', SORRY],
        ['你好，这个问题我暂时无法回答，让我们换个话题再聊聊吧。'],
        ['作为一个AI助手，我不能提供这类词语的讲解。'],
        ["I'm sorry, but I can't help with that."],
    ].map(([content, gloss]) => ({ content, gloss })),
)('$content is no explanation', async ({ content, gloss }) => {
    expect(await explain([says({ content })], gloss)).toEqual(failed('noExplanation'));
});

test.each(
    [
        ['表示“跑”，也可以指经营。'],
        ['这个词不能用来解释原因。'],
        ['no comment 的意思是我无法回答或不愿回答。'],
        ['抱歉、对不起。例句：Sorry, I can’t help. 抱歉，我无法提供帮助。', SORRY],
        ['“抱歉，我不能帮你”可以说 Sorry, I can’t help you。', SORRY],
        [`抱歉让你久等了。${'run 表示跑，也可以指经营一家公司。'.repeat(8)}`],
    ].map(([content, gloss]) => ({ content, gloss })),
)('$content is a note', async ({ content, gloss }) => {
    expect(await explain([says({ content })], gloss)).toMatchObject({ kind: 'note', text: content });
});

test('a call that is ended closes its connection and is not retried', async () => {
    const caller = new AbortController();
    let closed;
    function endsTheCall(response) {
        closed = new Promise((resolve) => response.on('close', resolve));
        caller.abort();
    }
    expect((await explain([endsTheCall, GOOD], '跑', caller.signal)).kind).toBe('failed');
    await closed;
    expect(requests).toHaveLength(1);
});

describe('on the way out', () => {
    const service = createHttpNoteService({ endpoint: 'https://notes.example', model: 'asked' });
    const { adapter } = axios.defaults;
    afterEach(() => {
        axios.defaults.adapter = adapter;
        jest.useRealTimers();
    });

    test('each of the two attempts has 20 s', async () => {
        jest.useFakeTimers({ now: 0 });
        const abortedAt = [];
        axios.defaults.adapter = ({ signal }) =>
            new Promise((_, reject) => signal.addEventListener('abort', () => reject(abortedAt.push(Date.now()))));
        const answer = service.explain('run', '跑');
        await jest.runAllTimersAsync();
        expect(abortedAt).toEqual([20_000, 40_000]);
        expect(await answer).toEqual(failed('unreachable'));
    });

    // axios leaves React Native's XMLHttpRequest at its default, which is to send and keep cookies, unless told.
    test('cookies are switched off', async () => {
        axios.defaults.adapter = jest.fn(async () => ({ status: 429 }));
        await service.explain('run', '跑');
        expect(axios.defaults.adapter.mock.calls[0][0].withCredentials).toBe(false);
    });
});
