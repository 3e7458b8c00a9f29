import { expect, test } from '@playwright/test';
import { cpSync } from 'node:fs';
import { join } from 'node:path';

import { answerSheet, button, goBack, launch, openDictionaries, openEntry, shown, startImport, text } from './app';
import { storeDevice, usedSlots } from './file-slots';
import { zh } from '../../src/i18n/zh/messages';
import { alter, killWhileWriting, RELEASED_DEVICE, RELEASED_IMPORTS } from '../support/released-device';

// The first launch on what release 1.0 stored, with all three of the browser's imports in use. That leaves one
// file slot for every journal. The stored language is Chinese.

const ACTIVE = RELEASED_IMPORTS.at(-1);

/** A copy of the released device, after `change` has had its folder and its active dictionary's file. */
function changedDevice(change) {
    const root = test.info().outputPath('device');
    cpSync(RELEASED_DEVICE.root, root, { recursive: true });
    change(join(root, 'dictionaries', ACTIVE.filePath), root);
    return { ...RELEASED_DEVICE, root };
}

async function expectEverythingUpgraded(page) {
    await expect(shown(page, 'dictionary-label')).toHaveText('words.csv · 12 个词条');
    await expect(shown(page, 'recent-chip')).toHaveText(['weave', 'lantern']);
    await openEntry(page, 'crêpe');
    await goBack(page, zh);
    await openDictionaries(page);
    await expect(page.getByRole('radio')).toHaveCount(5);
    await expect(page.getByText(/升级/).filter({ visible: true })).toHaveCount(0);
    await page.getByRole('radio', { name: /^fruit\.db/ }).click();
    await goBack(page, zh);
    await expect(shown(page, 'dictionary-label')).toContainText('fruit.db');
    await openEntry(page, 'quince');
    await goBack(page, zh);
}

test('three imports are upgraded, and one can then be replaced', async ({ page }) => {
    expect(await storeDevice(page, RELEASED_DEVICE)).toBe(5);
    await launch(page);
    await expectEverythingUpgraded(page);

    await openDictionaries(page);
    await button(page, '删除 fruit.db').click();
    await answerSheet(page, zh.dictionaries.delete);
    await expect(page.getByRole('radio')).toHaveCount(4);
    await startImport(page, 'new.csv', 'word,translation\npear,梨\n', zh.dictionaries.import.csv);
    await expect(text(page, zh.job.imported)).toBeVisible();
    expect(await usedSlots(page)).toBe(5);
});

for (const isHot of [true, false]) {
    test(`an upgrade killed ${isHot ? 'after' : 'before'} it changed the file is finished`, async ({ page }) => {
        const device = changedDevice((path, root) => {
            // The app database is migrated before any upgrade starts.
            alter(join(root, 'app.db'), 'ALTER TABLE dictionary ADD COLUMN summary TEXT; PRAGMA user_version = 2');
            killWhileWriting(path, isHot);
        });
        expect(await storeDevice(page, device)).toBe(6);
        await launch(page);
        await expectEverythingUpgraded(page);
        expect(await usedSlots(page)).toBe(5);
    });
}

test('a file from a newer app says so, and the sample answers', async ({ page }) => {
    await storeDevice(
        page,
        changedDevice((path) => alter(path, 'PRAGMA user_version = 99')),
    );
    await launch(page);
    await expect(shown(page, 'dictionary-label')).toContainText('words.csv 需要更新版本的应用');
    await openEntry(page, 'hello');
    await goBack(page, zh);
    await openDictionaries(page);
    await expect(text(page, zh.dictionaries.upgrade.needsNewerApp)).toBeVisible();
});
