import { expect, test } from '@playwright/test';

import {
    answerSheet,
    button,
    goBack,
    installDictionary,
    launch,
    openDictionaries,
    openEntry,
    search,
    shown,
    startImport,
    text,
    touch,
    visit,
} from './app';
import { databaseOf, numberedCsv } from '../support/fixtures';

// What needs real fingers, keys and tabs.

test.beforeEach(({ page }) => launch(page));

test('a long press removes a chip and opens nothing; a tap repeats the search', async ({ page }) => {
    await visit(page, 'go', 'run', 'hello');
    await touch(page, button(page, 'run'), () => expect(button(page, 'run').locator('..')).toHaveCSS('opacity', '0.3'));
    await expect(shown(page, 'recent-chip')).toHaveText(['hello', 'go']);
    await button(page, 'go').tap();
    await expect(shown(page, 'headword')).toHaveText('go');
    await goBack(page);
    await expect(shown(page, 'query-input')).toHaveValue('go');
    await expect(shown(page, 'recent-chip')).toHaveText(['go', 'hello']);
});

test('a swipe asks before it deletes, and does not choose the dictionary', async ({ page }) => {
    await openDictionaries(page);
    await startImport(page, 'words.csv', numberedCsv(3));
    await button(page, 'Back to Dictionaries').click();
    const row = page.getByRole('radio', { name: /^words.csv/ });
    const rest = await row.boundingBox();
    const steps = [-15, -40, -80, -120, -160];

    await touch(page, row, async (slide) => {
        for (const offset of steps) {
            await slide(offset);
        }
    });
    await answerSheet(page, 'Cancel');
    await expect.poll(() => row.boundingBox()).toEqual(rest);

    await page.mouse.move(rest.x + 220, rest.y + 30);
    await page.mouse.down();
    await page.mouse.move(rest.x + 60, rest.y + 30, { steps: 10 });
    await page.mouse.up();
    await answerSheet(page, 'Cancel');
    await expect.poll(() => row.boundingBox()).toEqual(rest);
    await expect(row).not.toBeChecked();

    await row.tap();
    await expect(row).toBeChecked();
});

test('suggestions do not disturb a pinyin composition', async ({ page }) => {
    const keyboard = await page.context().newCDPSession(page);
    const compose = (letters) =>
        keyboard.send('Input.imeSetComposition', {
            text: letters,
            selectionStart: letters.length,
            selectionEnd: letters.length,
        });
    await compose('a ban don');
    await expect(shown(page, 'suggestion').first()).toContainText('abandon');
    await compose('fang qi');
    await keyboard.send('Input.insertText', { text: '放弃' });
    await expect(shown(page, 'query-input')).toHaveValue('放弃');
    await expect(shown(page, 'chinese-term')).toContainText(/fàng ?qì/);
    await expect(shown(page, 'matching-sense').first()).toHaveText('放弃');

    await compose('le');
    await keyboard.send('Input.insertText', { text: '了' });
    await expect(shown(page, 'query-input')).toHaveValue('放弃了');
    await expect(shown(page, 'query-input')).toBeFocused();
    await expect(shown(page, 'recent-chip')).toHaveCount(0);
    await page.keyboard.press('Enter');
    await expect(shown(page, 'recent-chip')).toHaveText(['放弃了']);
});

test('Back returns to the list where it was scrolled to', async ({ page }) => {
    await shown(page, 'query-input').fill('a');
    await expect(shown(page, 'suggestion')).toHaveCount(20);
    const last = shown(page, 'suggestion').last();
    await last.scrollIntoViewIfNeeded();
    const place = await last.boundingBox();
    await last.click();
    await goBack(page);
    await expect.poll(() => last.boundingBox()).toEqual(place);
});

test('the next word can be typed straight over the last', async ({ page }) => {
    await openEntry(page, 'hello');
    await button(page, 'New search').click();
    await expect(shown(page, 'query-input')).toBeFocused();
    await page.keyboard.type('xyz');
    await button(page, 'Clear').click();
    await expect(shown(page, 'query-input')).toBeFocused();
    await page.keyboard.type('run');
    await expect(shown(page, 'query-input')).toHaveValue('run');
});

test('the keyboard alone works links, buttons and radios', async ({ page }) => {
    await search(page, 'qzxqzx');
    await page.getByRole('link', { name: 'Open Dictionaries' }).press('Enter');
    await button(page, 'Back').press('Enter');
    await shown(page, 'open-settings').press('Space');
    await page.getByRole('radio', { name: '中文' }).press('Enter');
    await expect(text(page, '界面语言')).toBeVisible();
});

test('the AI switch takes a tap on itself or on its row', async ({ page }) => {
    await shown(page, 'open-settings').click();
    const toggle = page.getByRole('switch', { name: 'AI notes' });
    await toggle.click();
    await expect(toggle).not.toBeChecked();
    await text(page, 'AI notes').click();
    await expect(toggle).toBeChecked();
});

test("a database imports, and the browser's limits are stated", async ({ page }) => {
    await installDictionary(page, 'words.csv', numberedCsv(3));
    await openDictionaries(page);
    await expect(text(page, /^A browser holds up to 3 imported dictionaries.* 400 MB/)).toBeVisible();
    const database = databaseOf("CREATE TABLE stardict (word, translation); INSERT INTO stardict VALUES ('one', '一')");
    await startImport(page, 'one.db', database, 'Import SQLite');
    await button(page, 'Use this dictionary').click();
    await openEntry(page, 'one');
    await goBack(page);
    await search(page, 'word1');
    await expect(text(page, 'No matching word')).toBeVisible();
});

test('a second tab says what to do, and starts once the first is closed', async ({ page, context }) => {
    const second = await context.newPage();
    await second.goto('/');
    await expect(text(second, /open in another tab/)).toBeVisible();
    await page.close();
    await expect(async () => {
        await button(second, 'Try again').click({ timeout: 1000 });
        await expect(shown(second, 'query-input')).toBeVisible({ timeout: 5000 });
    }).toPass({ timeout: 30_000 });
    await openEntry(second, 'hello');
});
