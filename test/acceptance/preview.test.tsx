import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { existsSync } from 'node:fs';
import { Platform } from 'react-native';

import { expectWords, goBack, launch, openDictionaries, press, relaunch, startImport } from '../support/app';
import { GBK_LIST } from '../support/gbk-list';
import { importedFiles, offerFile, pickerCopies } from '../support/phone';

// The preview of a list without the header or the encoding, and the summary that its dictionary keeps.

const group = (name) => within(screen.getByLabelText(name));
const chosenIn = (name) => group(name).getByRole('radio', { checked: true });
const rows = () => screen.getAllByTestId('preview-row').map(({ props }) => props['aria-label']);
const confirmButton = () => screen.getByRole('button', { name: 'Import this list' });

async function preview(content) {
    await launch();
    openDictionaries();
    await startImport('list.csv', content);
    await screen.findByRole('button', { name: 'Import this list' });
}

test('the message stays, the likely choices are made, and only the confirmation imports', async () => {
    await preview(GBK_LIST);
    expect(screen.getByText(/not UTF-8/)).toBeOnTheScreen();
    expect(confirmButton()).toBeDisabled();

    await press('GBK', 'radio');
    await waitFor(() => expect(confirmButton()).toBeEnabled());
    expect(chosenIn('Word column')).toHaveAccessibleName('Column 2: harbour');
    expect(rows().slice(1, 3)).toEqual(['Row 2, left out: 单词, 释义', 'Row 3: harbour, n. 港湾, 避风处']);
    expect(importedFiles()).toEqual([]);
    expect(pickerCopies()).toHaveLength(Platform.OS === 'ios' ? 1 : 0);

    await press('Import this list');
    await screen.findByText('Dictionary ready');
    expect(pickerCopies()).toEqual([]);

    await relaunch();
    openDictionaries();
    expect(screen.queryByText('Rows skipped')).not.toBeOnTheScreen();
    await press('Import summary of list.csv');
    for (const line of ['lantern first at row 7', 'No Chinese meaning', 'Ignored columns']) {
        expect(screen.getByText(line)).toBeOnTheScreen();
    }
});

test("choosing the other role's column swaps the two, and the first row stays within the file", async () => {
    await preview('pear,梨\nfig,无花果');
    expect(screen.getByRole('button', { name: 'Start a row earlier' })).toBeDisabled();
    fireEvent.press(group('Word column').getByRole('radio', { name: /^Column 2/ }));
    await press('Start a row later');
    expect(rows()).toEqual(['Row 1, left out: 梨, pear', 'Row 2: 无花果, fig']);
    expect(screen.getByRole('button', { name: 'Start a row later' })).toBeDisabled();
});

test('a list of bare words cannot be confirmed, and says why', async () => {
    await preview('pear\nfig\n');
    expect(screen.getByText(/only one column/)).toBeOnTheScreen();
    expect(confirmButton()).toBeDisabled();
});

test("going back imports nothing, and removes the picker's copy but not the original", async () => {
    await launch();
    openDictionaries();
    const original = offerFile('list.csv', 'pear,梨');
    await press('Import CSV');
    await screen.findByRole('button', { name: 'Import this list' });
    goBack();
    await expectWords('dictionary-row', ['Built-in sample']);
    await waitFor(() => expect(pickerCopies()).toEqual([]));
    expect(existsSync(original)).toBe(true);
});
