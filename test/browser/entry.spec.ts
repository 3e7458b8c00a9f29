import { expect, test } from '@playwright/test';

import { button, goBack, installDictionary, launch, openEntry, shown, text } from './app';

// An entry on the real sample: what needs a real layout, real scrolling and real fingers.

test.beforeEach(({ page }) => launch(page));

const scrollTo = (page, top) => shown(page, 'entry-page').evaluate((list, to) => (list.scrollTop = to), top);
const topOf = async (element) => (await element.boundingBox()).y;
const wordIn = (page, word) => shown(page, 'english-sense').getByText(word, { exact: true }).first();

test('a tap on a word of a definition opens it, and Back returns to the same place', async ({ page }) => {
    await openEntry(page, 'take');
    await expect(button(page, 'More info (AI)')).toBeAttached();
    await scrollTo(page, 200);
    const word = wordIn(page, 'interruption');
    const place = await word.boundingBox();
    await word.tap();
    await expect(shown(page, 'headword')).toHaveText('interruption');
    await goBack(page);
    await expect.poll(() => word.boundingBox()).toEqual(place);
});

test('a definition is one sentence to a screen reader, and can be copied', async ({ page }) => {
    await openEntry(page, 'hello');
    await expect(wordIn(page, 'greeting')).toBeVisible();
    const sentence = shown(page, 'english-sense');
    expect(await sentence.ariaSnapshot()).toBe('- text: an expression of greeting');

    const { x, y, width, height } = await sentence.boundingBox();
    await page.mouse.move(x + 1, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(x + width - 1, y + height / 2, { steps: 5 });
    await page.mouse.up();
    expect(await page.evaluate(() => String(getSelection()))).toBe('an expression of greeting');
    await expect(shown(page, 'headword')).toHaveText('hello');
});

test('the meaning of a common word fits the first screen of a small phone', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    for (const word of ['take', 'good', 'make']) {
        await openEntry(page, word);
        await expect(shown(page, 'chinese-sense').last()).toBeInViewport({ ratio: 1 });
        await goBack(page);
    }
});

test('the header takes the word once it has scrolled away', async ({ page }) => {
    const title = page.locator('h1:not([data-testid])').filter({ visible: true });
    await openEntry(page, 'look');
    await expect(title).toHaveText('Entry');
    await scrollTo(page, 200);
    await expect(title).toHaveText('look');
    await scrollTo(page, 0);
    await expect(title).toHaveText('Entry');
});

test("an inflected form shows its base's marks, and leads to it", async ({ page }) => {
    await openEntry(page, 'encountered');
    await expect(shown(page, 'base-card')).toContainText(/encounter.*遭遇.*Collins.*CET-4/);
    await button(page, /^past of encounter \(or past participle\)/).tap();
    await expect(shown(page, 'headword')).toHaveText('encounter');
});

test('the plural of "aid" says so before it says AIDS, and "numb" is a footnote to "number"', async ({ page }) => {
    await openEntry(page, 'aid');
    await button(page, 'Plural, aids').tap();
    await expect(shown(page, 'base-card')).toContainText(/^plural of aid/);
    expect(await topOf(shown(page, 'base-card'))).toBeLessThan(await topOf(text(page, 'Chinese definitions')));

    await button(page, 'New search').click();
    await openEntry(page, 'number');
    await expect(button(page, 'Also: comparative of numb')).toBeVisible();
    await expect(shown(page, 'base-card')).toHaveCount(0);
});

test('a form that equals its headword is no button', async ({ page }) => {
    await openEntry(page, 'put');
    await expect(page.getByRole('group', { name: 'Past, put' })).toBeVisible();
    await expect(page.getByRole('button', { name: /, put$/ })).toHaveCount(0);
});

test('more phrases unfold under the first, which stay where they are', async ({ page }) => {
    await openEntry(page, 'look');
    const rows = shown(page, 'phrase-row');
    const more = page.getByRole('button', { name: /^\d+ more phrases$/ });
    await more.scrollIntoViewIfNeeded();
    const place = await rows.first().boundingBox();
    await more.tap();
    await expect(rows.nth(10)).toBeAttached();
    expect(await rows.first().boundingBox()).toEqual(place);
    await rows.filter({ hasText: /^look after/ }).tap();
    await expect(shown(page, 'headword')).toHaveText('look after');
});

test('an entry is never drawn empty', async ({ page }) => {
    await page.evaluate(() => {
        const count = (selector) => document.querySelectorAll(selector).length;
        new MutationObserver(() => {
            window.wasEmpty ||= count('[aria-label="New search"]') > count('[data-testid=headword]');
        }).observe(document.body, { childList: true, subtree: true });
    });
    await openEntry(page, 'run');
    await button(page, 'Past, ran').tap();
    await expect(shown(page, 'headword')).toHaveText('ran');
    expect(await page.evaluate(() => window.wasEmpty)).toBe(false);
});

test('the chip of a headword over 64 characters opens its entry', async ({ page }) => {
    const long = `methionyl${'threonyl'.repeat(9)}`;
    await installDictionary(page, 'long.csv', `word,translation\n${long},n. 肌联蛋白\n`);
    await shown(page, 'query-input').fill('meth');
    await shown(page, 'suggestion').tap();
    await goBack(page);
    await shown(page, 'recent-chip').tap();
    await expect(shown(page, 'headword')).toHaveText(long);
});
