import { expect, test } from '@playwright/test';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { answerSheet, button, goBack, installDictionary, launch, openEntry, search, shown, text } from './app';
import { AI_ENDPOINT, NOTE, SITE_URL } from './site';
import { INSTRUCTION } from '../../src/ai/chat-completions';
import { numberedCsv } from '../support/fixtures';

// What leaves the app.

function isOwnFile(request) {
    const { origin, pathname, search: query } = new URL(request.url());
    const path = join(process.env.SITE_FOLDER, decodeURIComponent(pathname));
    return request.method() === 'GET' && origin === SITE_URL && query === '' && existsSync(path);
}

test("nothing is requested but the app's own files, until one request on the AI tap", async ({ page, context }) => {
    const requests = [];
    context.on('request', (request) => requests.push(request));
    const outside = () => requests.filter((request) => !isOwnFile(request));

    await launch(page);
    await search(page, 'recieve');
    await shown(page, 'guess-row').first().click();
    await expect(button(page, 'More info (AI)')).toBeEnabled();
    await goBack(page);
    await installDictionary(page, 'words.csv', `${numberedCsv(10)}long,${'长'.repeat(400)}\n`);
    await shown(page, 'open-settings').click();
    await button(page, 'Clear search history').click();
    await answerSheet(page, 'Clear history');
    await button(page, 'About').click();
    await goBack(page);
    await goBack(page);
    await openEntry(page, 'long');
    await expect(button(page, 'More info (AI)')).toBeEnabled();
    expect(requests.length).toBeGreaterThan(0);
    expect(outside().map((request) => `${request.method()} ${request.url()}`)).toEqual([]);

    await button(page, 'More info (AI)').click();
    await expect(text(page, NOTE)).toBeVisible();
    expect(outside().map((request) => request.url())).toEqual([AI_ENDPOINT]);
    expect(outside()[0].postDataJSON()).toEqual({
        model: 'loopback',
        stream: false,
        messages: [
            { role: 'system', content: INSTRUCTION },
            { role: 'user', content: `long\n${'长'.repeat(300)}` },
        ],
    });
});
