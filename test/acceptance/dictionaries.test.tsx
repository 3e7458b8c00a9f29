import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { zipSync } from 'fflate';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import {
    answerSheet,
    expectWords,
    fillKeyValueStore,
    goBack,
    holdSql,
    installDictionary,
    launch,
    openDictionaries,
    openEntry,
    press,
    quit,
    relaunch,
    settle,
    stack,
    startImport,
    wordsOf,
} from '../support/app';
import { databaseOf, numberedCsv } from '../support/fixtures';
import { dictionaryPath, importedFiles, phone } from '../support/phone';
import { alter } from '../support/released-device';
import { surroundings } from '../support/surroundings';

// The Dictionaries screen and the import's progress screen.

async function launchToDictionaries() {
    await launch();
    openDictionaries();
}

async function startHeldImport(name = 'words.csv', content = numberedCsv(50)) {
    const hold = holdSql((sql) => /CREATE INDEX/.test(sql));
    await startImport(name, content);
    await hold.reached;
    await screen.findByText('Building indexes');
    return hold;
}

test('the link to the full dictionary opens the file, and outlasts a cancelled import and a small list', async () => {
    await launchToDictionaries();
    expect(screen.getByText(/^Download ecdict\.csv/)).toBeOnTheScreen();
    expect(screen.getByText(/ecdict\.mini\.csv is only a preview/)).toBeOnTheScreen();
    expect(screen.getByText(/a word list of your own/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Delete/ })).not.toBeOnTheScreen();
    expect(screen.queryByText(/^A browser holds/)).not.toBeOnTheScreen();

    const hold = await startHeldImport();
    await press('Cancel');
    hold.release();
    await press('Back to Dictionaries');
    const database = databaseOf("CREATE TABLE stardict (word, translation); INSERT INTO stardict VALUES ('one', '一')");
    await startImport('one.db', database, 'Import SQLite');
    await press('Back to Dictionaries');
    const name = /^one\.db, 1 entry, SQLite · \w+ \d+, \d{4}, \d+:\d\d\s[AP]M$/;
    expect(screen.getByRole('radio', { name })).not.toBeChecked();

    openURL.mockResolvedValue(true);
    await press(/^Download in the browser/, 'link');
    expect(openURL).toHaveBeenCalledWith(surroundings.build.dictionaryUrl);
});

test('the link goes once a full dictionary is installed', async () => {
    await launch();
    await installDictionary('ecdict.csv', numberedCsv(1));
    quit();
    alter(dictionaryPath('../app.db'), `UPDATE dictionary SET entryCount = 770611 WHERE name = 'ecdict.csv'`);
    await launchToDictionaries();
    expect(screen.queryByText('Get the full dictionary')).not.toBeOnTheScreen();
});

test('a zip says that unpacking is quicker, and the summary names the file that was taken from it', async () => {
    await launchToDictionaries();
    const hold = await startHeldImport('lists.zip', zipSync({ 'lists/all.csv': Buffer.from(numberedCsv(50)) }));
    expect(screen.getByText(/Unpacking it first/)).toBeOnTheScreen();
    expect(screen.getByText('Time left')).toBeOnTheScreen();
    hold.release();
    await screen.findByText(/all\.csv$/);
});

test('cancelling the picker changes nothing', async () => {
    await launchToDictionaries();
    await press('Import CSV');
    await settle();
    expect(stack().length).toBe(2);
});

test('an import goes on, with the screen awake, while the user looks words up', async () => {
    await launchToDictionaries();
    const hold = await startHeldImport();
    expect(screen.getByRole('progressbar').props.accessibilityValue?.now).toBeUndefined();
    expect(screen.queryByText(/Unpacking it first/)).not.toBeOnTheScreen();

    goBack();
    expect(screen.getByRole('button', { name: 'Import CSV' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Import SQLite' })).toBeDisabled();
    goBack();
    await openEntry('hello');
    expect(surroundings.wakeLocks.size).toBe(1);

    goBack();
    openDictionaries();
    await press('words.csv, Building indexes');
    hold.release();
    await screen.findByText('Dictionary ready');
    await waitFor(() => expect(surroundings.wakeLocks.size).toBe(0));
});

test('an import that ends unseen gives a notice, and its result can still be read', async () => {
    await launchToDictionaries();
    const hold = await startHeldImport();
    goBack();
    goBack();
    hold.release();
    await screen.findByText('The import has finished. Choose it in Dictionaries.');
    openDictionaries();
    await press('Result of the last import');
    await screen.findByRole('button', { name: 'Use this dictionary' });
});

test('an import cut short by the system is listed as failed, and can be deleted', async () => {
    await launchToDictionaries();
    await startHeldImport();
    await relaunch();
    openDictionaries();
    expect(screen.getByRole('radio', { name: /^words\.csv, The app was closed/ })).toBeDisabled();
    await press('Delete words.csv');
    await answerSheet('Delete');
    await expectWords('dictionary-row', ['Built-in sample']);
});

test('too little space is refused with its figures', async () => {
    await launchToDictionaries();
    phone.freeBytes = 1000;
    await startImport('words.csv', numberedCsv(500));
    await screen.findByText(/^Not enough storage\. This import needs \d+ MB, and \d+ MB is free\.$/);
});

test('a swipe asks first, and Cancel keeps the dictionary', async () => {
    await launch();
    await installDictionary('words.csv', numberedCsv(3));
    openDictionaries();
    const swipe = () => act(() => void screen.UNSAFE_getByType(Swipeable).props.onSwipeableWillOpen('left'));

    swipe();
    await answerSheet('Cancel');
    await settle();
    expect(wordsOf('dictionary-row')).toEqual(['Built-in sample', 'words.csv']);
    expect(importedFiles()).toHaveLength(1);

    swipe();
    await answerSheet('Delete');
    await expectWords('dictionary-row', ['Built-in sample']);
});

test('a choice or a delete that cannot be saved is shown, and nothing changes', async () => {
    await launch();
    await installDictionary('words.csv', numberedCsv(3));
    openDictionaries();
    fillKeyValueStore();
    phone.beforeCall = () => Promise.reject(new Error('database or disk is full'));

    fireEvent.press(screen.getByRole('radio', { name: /^Built-in sample/ }));
    await screen.findByText("Couldn't switch dictionary");
    await press('Delete words.csv');
    await answerSheet('Delete');
    await screen.findByText("Couldn't delete the dictionary");
    expect(screen.getByRole('radio', { name: /^words\.csv/ })).toBeChecked();
});
