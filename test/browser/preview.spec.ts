import { expect, test } from '@playwright/test';

import { button, goBack, launch, openDictionaries, openEntry, shown, startImport, text } from './app';
import { GBK_LIST } from '../support/gbk-list';

// Importing a list that has neither the header nor the encoding. access.spec.ts checks the preview's access.

const chosen = (page, group) => page.getByRole('radiogroup', { name: group }).getByRole('radio', { checked: true });

test.beforeEach(async ({ page }) => {
    await launch(page);
    await openDictionaries(page);
});

test("Chinese Excel's list imports once the user picks its encoding, and keeps its summary", async ({ page }) => {
    await startImport(page, 'unit-3.csv', GBK_LIST);
    await expect(page.getByRole('alert').first()).toContainText('not UTF-8');
    await expect(button(page, 'Import this list')).toBeDisabled();

    await page.getByRole('radio', { name: 'GBK' }).click();
    await expect(chosen(page, 'Word column')).toHaveText('2 · harbour');
    await expect(chosen(page, 'Meaning column')).toContainText('3 · n. 港湾');
    await expect(text(page, 'Start at row 3')).toBeVisible();
    await button(page, 'Import this list').click();
    await button(page, 'Use this dictionary').click();
    await openEntry(page, 'lantern');
    await expect(text(page, '灯笼')).toBeVisible();

    await launch(page);
    await openDictionaries(page);
    await button(page, 'Import summary of unit-3.csv').click();
    await expect(page.getByText(/^lantern\s+first at row 7$/)).toBeVisible();
});

test('the keyboard can make every choice', async ({ page }) => {
    await startImport(page, 'list.csv', 'pear,梨,水果\nfig,无花果,水果\n');
    await page.getByRole('radiogroup', { name: 'Meaning column' }).getByRole('radio').last().press('Enter');
    await button(page, 'Start a row later').press('Enter');
    await expect(shown(page, 'preview-row').first()).toHaveAccessibleName('Row 1, left out: pear, 水果');
    await button(page, 'Import this list').press('Enter');
    await button(page, 'Use this dictionary').click();
    await expect(shown(page, 'dictionary-label')).toHaveText('list.csv · 1 entry');
});

test('leaving the preview imports nothing', async ({ page }) => {
    await startImport(page, 'list.csv', 'pear,梨\n');
    await expect(button(page, 'Import this list')).toBeEnabled();
    await goBack(page);
    await expect(shown(page, 'dictionary-row')).toHaveCount(1);
    await button(page, 'Result of the last import').click();
    await expect(text(page, "Couldn't import this file")).toBeVisible();
});
