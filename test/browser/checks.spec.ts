import { expect, test } from '@playwright/test';

import {
    answerSheet,
    button,
    goBack,
    holdReading,
    installDictionary,
    launch,
    openDictionaries,
    openEntry,
    search,
    shown,
    startImport,
    text,
    visit,
} from './app';
import { NOTE, RATE_LIMITED_WORD } from './site';
import { databaseOf, numberedCsv } from '../support/fixtures';

// The specification's twelve acceptance checks.

test.beforeEach(({ page }) => launch(page));

/** The names of the databases in the browser's storage. SQLite keeps each at the start of one of its pooled files. */
const storedDatabases = (page) =>
    page.evaluate(async () => {
        const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
        const files = await Promise.all((await Array.fromAsync(pool.values())).map((handle) => handle.getFile()));
        const heads = await Promise.all(files.map((file) => file.slice(0, 512).text()));
        return heads
            .map((head) => head.split('\0')[0])
            .filter((name) => name.endsWith('.db'))
            .sort();
    });

test('check 1: a fresh install with no network opens "hello" and remembers it', async ({ page, context }) => {
    await context.setOffline(true);
    await openEntry(page, 'hello');
    for (const content of ['/həˈləu/', '喂, 嘿', 'an expression of greeting']) {
        await expect(text(page, content)).toBeVisible();
    }
    await goBack(page);
    await expect(shown(page, 'recent-chip')).toHaveText(['hello']);
});

test('check 2: "long time" and "long-time" both list "longtime" under Similar words', async ({ page }) => {
    for (const query of ['long time', 'long-time']) {
        await search(page, query);
        await expect(text(page, `No exact match for “${query}”.`)).toBeVisible();
        await expect(page.getByRole('heading', { name: 'Similar words' })).toBeVisible();
        await expect(shown(page, 'result-row')).toHaveText([/^longtime.*长时间的/]);
    }
});

test('check 3: a seventh search drops the oldest', async ({ page }) => {
    await visit(page, 'abandon', 'ability', 'abroad', 'absorb', 'go', 'hello', 'run');
    await expect(shown(page, 'recent-chip')).toHaveText(['run', 'hello', 'go', 'absorb', 'abroad', 'ability']);
});

test('check 4: a repeated search moves to the front', async ({ page }) => {
    await visit(page, 'run', 'hello', 'go', 'run');
    await expect(shown(page, 'recent-chip')).toHaveText(['run', 'go', 'hello']);
});

test('check 5: "qzxqzx" finds nothing, links to Dictionaries and is not remembered', async ({ page }) => {
    await visit(page, 'hello');
    await search(page, 'qzxqzx');
    await expect(text(page, 'No matching word')).toBeVisible();
    await page.getByRole('link', { name: 'Open Dictionaries' }).click();
    await expect(button(page, 'Import CSV')).toBeVisible();
    await goBack(page);
    await expect(shown(page, 'recent-chip')).toHaveText(['hello']);
});

test('check 6: a CSV of 100,000 rows imports with progress and becomes searchable', async ({ page }) => {
    await openDictionaries(page);
    const resume = await holdReading(page, 2_000_000);
    await startImport(page, 'words.csv', `${numberedCsv(99_998)},no word\nword7,n. 第7个词\n`);
    await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^[1-9]\d?$/);
    await expect(text(page, /^[\d.]+ [KM]B of 2\.\d MB$/)).toBeVisible();
    await resume();

    await expect(text(page, '99,998')).toBeVisible();
    await button(page, 'Use this dictionary').click();
    await expect(shown(page, 'dictionary-label')).toHaveText('words.csv · 99,998 entries');
    await page.reload();
    await openEntry(page, 'word54321');
    await expect(text(page, '第54321个词')).toBeVisible();
});

test('check 7: cancelling halfway leaves no ready dictionary and no file', async ({ page }) => {
    const before = await storedDatabases(page);
    await openDictionaries(page);
    const resume = await holdReading(page, 1_400_000);
    await startImport(page, 'words.csv', numberedCsv(100_000));
    await expect.poll(() => storedDatabases(page)).toHaveLength(before.length + 1);

    await button(page, 'Cancel').click();
    await resume();
    await button(page, 'Back to Dictionaries').click();
    await expect(page.getByRole('radio', { name: /^words.csv, Import cancelled/ })).toBeDisabled();
    await expect(page.getByRole('radio', { name: /^Built-in sample/ })).toBeChecked();
    expect(await storedDatabases(page)).toEqual(before);
});

test('check 8: a database without a stardict table is refused and the list is unchanged', async ({ page }) => {
    await openDictionaries(page);
    await startImport(page, 'notes.db', databaseOf('CREATE TABLE notes (text)'), 'Import SQLite');
    await expect(text(page, 'Not a compatible dictionary file')).toBeVisible();
    await button(page, 'Back to Dictionaries').click();
    await expect(shown(page, 'dictionary-row')).toHaveText([/Built-in sample/]);
});

test('check 9: deleting the active dictionary makes the sample active', async ({ page }) => {
    const sampleLabel = await shown(page, 'dictionary-label').textContent();
    await installDictionary(page, 'words.csv', numberedCsv(3));
    await openDictionaries(page);
    await button(page, 'Delete words.csv').click();
    await answerSheet(page, 'Delete');
    await expect(page.getByRole('radio', { name: /^Built-in sample/ })).toBeChecked();
    await goBack(page);
    await expect(shown(page, 'dictionary-label')).toHaveText(sampleLabel);
});

test('check 10: the AI note needs internet once, then shows offline', async ({ page, context }) => {
    await context.setOffline(true);
    await openEntry(page, 'hello');
    await expect(button(page, 'Needs internet')).toBeDisabled();

    await context.setOffline(false);
    await button(page, 'More info (AI)').click();
    await expect(text(page, 'AI explanation — may contain errors')).toBeVisible();
    await expect(text(page, NOTE)).toBeVisible();

    await launch(page);
    await context.setOffline(true);
    await openEntry(page, 'hello');
    await expect(text(page, NOTE)).toBeVisible();
});

test('check 11: the four forms of "run" are listed, and "running" opens', async ({ page }) => {
    await openEntry(page, 'run');
    const forms = [/^Pastran/, /^Past participlerun/, /^Present participlerunning/, /^Third personruns/];
    await expect(shown(page, 'form-row')).toHaveText(forms);
    await button(page, 'Present participle, running').click();
    await expect(shown(page, 'headword')).toHaveText('running');
});

test('check 12: HTTP 429 gets its message and is not cached', async ({ page }) => {
    await openEntry(page, RATE_LIMITED_WORD);
    await button(page, 'More info (AI)').click();
    await expect(text(page, 'Too many requests, try later')).toBeVisible();

    await launch(page);
    await openEntry(page, RATE_LIMITED_WORD);
    await expect(button(page, 'More info (AI)')).toBeVisible();
    await expect(text(page, 'AI explanation — may contain errors')).toHaveCount(0);
});
