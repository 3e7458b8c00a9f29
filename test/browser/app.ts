import { expect } from '@playwright/test';

import { en } from '../../src/i18n/en/messages';

// Uses the app in the browser as a person would. Screens under the top one stay in the page, hidden.

export const shown = (page, testId) => page.getByTestId(testId).filter({ visible: true });

export const text = (page, content) => page.getByText(content, { exact: true }).filter({ visible: true });

export const button = (page, name) => page.getByRole('button', { name, exact: true });

export async function launch(page) {
    await page.goto('/');
    await expect(shown(page, 'query-input')).toBeFocused();
}

export async function search(page, query) {
    await shown(page, 'query-input').fill(query);
    await shown(page, 'query-input').press('Enter');
}

export async function openEntry(page, word) {
    await search(page, word);
    await expect(shown(page, 'headword')).toHaveText(word);
}

export const goBack = (page, messages = en) => button(page, messages.app.back).click();

export async function visit(page, ...words) {
    for (const word of words) {
        await openEntry(page, word);
        await goBack(page);
    }
}

export const openDictionaries = (page) => shown(page, 'dictionary-label').click();

/** Starts an import from the Dictionaries screen, through the browser's picker. */
export async function startImport(page, name, content, label = 'Import CSV') {
    const chooser = page.waitForEvent('filechooser');
    await button(page, label).click();
    await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

/** Imports a CSV from the Search screen, activates it, and is back on Search. */
export async function installDictionary(page, name, content) {
    await openDictionaries(page);
    await startImport(page, name, content);
    await button(page, 'Use this dictionary').click();
    await expect(shown(page, 'dictionary-label')).toContainText(name);
}

/** The action sheet drops a click made while it opens, so this clicks until it has gone. */
export async function answerSheet(page, option) {
    const choice = page.getByRole('dialog').getByRole('button', { name: option, exact: true });
    await expect(choice).toBeVisible();
    await expect(async () => {
        if (await choice.isVisible()) {
            await choice.click({ timeout: 1000 });
        }
        await expect(choice).toBeHidden({ timeout: 1000 });
    }).toPass();
}

/** Puts a finger on an element, runs `gesture` with a function that slides it sideways, and lifts it. */
export async function touch(page, element, gesture) {
    const { x, y, width, height } = await element.boundingBox();
    const session = await page.context().newCDPSession(page);
    const send = (type, touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
    const at = (offset) => [{ x: x + width * 0.7 + offset, y: y + height / 2 }];
    await send('touchStart', at(0));
    await gesture((offset) => send('touchMove', at(offset)));
    await send('touchEnd', []);
}

/**
 * Lets the next import read its file only as far as `limit` bytes, until the returned function is called.
 * This is how a test gets to look at an import that is halfway.
 */
export async function holdReading(page, limit) {
    const gate = await page.evaluateHandle((heldFrom) => {
        const { promise, resolve } = Promise.withResolvers();
        const { slice } = Blob.prototype;
        File.prototype.slice = function (start, end) {
            const piece = slice.call(this, start, end);
            return start < heldFrom ? piece : { arrayBuffer: () => promise.then(() => piece.arrayBuffer()) };
        };
        return { open: resolve };
    }, limit);
    return () => gate.evaluate(({ open }) => open());
}
