import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { cpSync } from 'node:fs';
import { join } from 'node:path';

import { expectWords, goBack, holdSql, launch, openDictionaries, openEntry } from '../support/app';
import { phone } from '../support/phone';
import { RELEASED_DEVICE } from '../support/released-device';

// The first launch on a phone that release 1.0 was used on.

beforeEach(() => {
    cpSync(RELEASED_DEVICE.root, join(phone.root, 'Documents'), { recursive: true });
    RELEASED_DEVICE.items.forEach((value, key) => phone.items.set(key, value));
    phone.items.set('v1/uiLanguage', 'en');
    phone.items.set('v1/aiEnabled', 'true');
});

test('the sample answers during the upgrade, as the label says, and then all is as it was', async () => {
    const hold = holdSql((sql) => /CREATE TABLE dict_/.test(sql));
    await launch();
    await hold.reached;
    await screen.findByText('Updating words.csv (0%). The built-in sample answers for now.');
    await expectWords('recent-chip', ['weave', 'lantern']);
    await openEntry('hello');
    goBack();
    openDictionaries();
    expect(screen.getByRole('progressbar', { name: /^Updating/ })).toBeOnTheScreen();
    expect(screen.getAllByText('Waiting to be updated')).toHaveLength(2);
    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(/^words\.csv, 12 entries/);
    goBack();

    hold.release();
    await screen.findByText('words.csv · 12 entries');
    await openEntry('weave');
    await screen.findByText('多指织布。');
});

test('a full disk is named, and Try again finishes the upgrade', async () => {
    phone.beforeCall = async (_, sql) => {
        if (/CREATE TABLE dict_/.test(sql)) {
            throw new Error('database or disk is full');
        }
    };
    await launch();
    await screen.findByText("Couldn't update words.csv. The built-in sample answers for now.");
    openDictionaries();
    await waitFor(() => expect(screen.getAllByText(/^Not enough storage to update it/)).toHaveLength(3));

    phone.beforeCall = async () => {};
    fireEvent.press(screen.getAllByRole('button', { name: 'Try again' }).at(-1));
    goBack();
    await screen.findByText('words.csv · 12 entries');
});
