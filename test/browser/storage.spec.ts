import { expect, test } from '@playwright/test';

import { button, goBack, holdReading, launch, openDictionaries, openEntry, shown, startImport, text } from './app';
import { NOTE, SITE_URL } from './site';
import { en } from '../../src/i18n/en/messages';
import { databaseOf, numberedCsv } from '../support/fixtures';

// The browser's own storage: when it fills, and when notes are cleared from it.

const DATABASE = () =>
    databaseOf(`CREATE TABLE stardict (word, translation);
        WITH RECURSIVE counted(number) AS (SELECT 1 UNION ALL SELECT number + 1 FROM counted WHERE number < 200000)
        INSERT INTO stardict SELECT 'word' || number, '词' FROM counted`);

for (const [name, content] of [
    ['words.csv', () => numberedCsv(200_000)],
    ['words.db', DATABASE],
]) {
    test(`storage that fills during the import of ${name} says so, and the app goes on`, async ({ page, context }) => {
        await launch(page);
        await openDictionaries(page);
        const release = await holdReading(page, 1e6);
        await startImport(page, name, content());
        await expect(
            text(page, name.endsWith('csv') ? en.importing.stage.reading : en.importing.stage.copying),
        ).toBeVisible();

        const session = await context.newCDPSession(page);
        const { usage } = await session.send('Storage.getUsageAndQuota', { origin: SITE_URL });
        await session.send('Storage.overrideQuotaForOrigin', { origin: SITE_URL, quotaSize: usage + 1e6 });
        await release();
        await expect(page.getByRole('alert')).toHaveText(en.importing.failure.diskFull);

        await goBack(page);
        await goBack(page);
        await openEntry(page, 'hello');
    });
}

test('notes can be cleared while every file slot but the spare one is in use', async ({ page }) => {
    await launch(page);
    await openDictionaries(page);
    for (const name of ['a.csv', 'b.csv', 'c.csv']) {
        await startImport(page, name, numberedCsv(10));
        await expect(button(page, 'Use this dictionary')).toBeVisible();
        await goBack(page);
    }
    await goBack(page);
    await openEntry(page, 'hello');
    await button(page, 'More info (AI)').click();
    await expect(text(page, NOTE)).toBeVisible();
    await goBack(page);
    await shown(page, 'open-settings').click();
    await button(page, 'Clear AI notes cache').click();
    await expect(text(page, 'AI notes cleared')).toBeVisible();

    await launch(page);
    await openEntry(page, 'hello');
    await expect(button(page, 'More info (AI)')).toBeEnabled();
});
