import { createServer } from 'node:http';

import { INSTRUCTION } from '@/ai/chat-completions';
import { createHttpNoteService } from '@/ai/http-note-service';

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

function explain(planned, gloss = '跑') {
    [replies, requests] = [[...planned], []];
    const timeoutMs = planned.includes(hangs) || planned.includes(trickles) ? 1000 : undefined;
    return createHttpNoteService({ endpoint, model: 'asked', timeoutMs }).explain('run', gloss);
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
    ['a 400', [sends(400, { error: {} })], failed('noExplanation')],
    ['blank content', [says({ content: '\n\n' })], failed('noExplanation')],
    ['a body of blank lines', [sends(200, '\n\n')], failed('noExplanation')],
    ['no choices', [sends(200, { choices: [] })], failed('noExplanation')],
    ['a 429', [sends(429)], failed('rateLimited')],
    ['a 401', [sends(401)], failed('unreachable')],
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
