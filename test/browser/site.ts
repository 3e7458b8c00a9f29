import { json } from 'node:stream/consumers';

import { buildExport, serveExport } from '../../scripts/node/web-export';

// The site under test: the web export, with a chat-completions endpoint beside it on loopback.

// The endpoint's address is compiled into the export, so a steady port lets Metro reuse its cache.
const PORT = Number(process.env.BROWSER_TEST_PORT ?? 4719);

export const SITE_URL = `http://127.0.0.1:${PORT}`;
export const AI_ENDPOINT = `${SITE_URL}/v1/chat/completions`;
export const RATE_LIMITED_WORD = 'abandon';
export const NOTE = '这是一条测试用的讲解。\n\n<b>Hello</b>, world!';

async function answerChat(request, response) {
    if (request.method !== 'POST' || SITE_URL + request.url !== AI_ENDPOINT) {
        response.writeHead(404).end();
        return;
    }
    const { messages } = await json(request);
    if (messages.at(-1).content.startsWith(`${RATE_LIMITED_WORD}\n`)) {
        response.writeHead(429).end();
        return;
    }
    response.writeHead(200, { 'content-type': 'application/json' });
    response.end(
        JSON.stringify({ model: 'loopback', choices: [{ message: { content: NOTE.replace('world', '**world**') } }] }),
    );
}

export default async function openSite() {
    const folder = await buildExport('browser-tests', {
        BUILD_VARIANT: 'development',
        AI_ENDPOINT,
        AI_MODEL: 'loopback',
        SUPPORT_EMAIL: 'support@example.com',
    });
    // The tests run in processes of their own.
    process.env.SITE_FOLDER = folder;
    const server = await serveExport(folder, PORT, answerChat);
    return server.close;
}
