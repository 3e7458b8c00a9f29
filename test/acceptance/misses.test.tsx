import { fireEvent, screen } from '@testing-library/react-native';
import { cpSync } from 'node:fs';
import { join } from 'node:path';

import * as dictionaries from '@/models/dictionary';

import {
    answerSheet,
    expectEntry,
    expectWords,
    goBack,
    holdSql,
    installDictionary,
    launch,
    openDictionaries,
    openEntry,
    press,
    search,
    settle,
    stack,
    startImport,
    type,
    visit,
    wordsOf,
} from '../support/app';
import { phone } from '../support/phone';
import { RELEASED_DEVICE } from '../support/released-device';

// What shows when there is no exact hit: guesses, the other dictionaries, and the way to the full one.

const CLASS_LIST = 'word,translation,frq\nuseful,a. 有用的,900\nusefully,ad. 有用地,\nusefulish,a. 还算有用的,\n';
const FULL = 'word,definition,translation\nhello,,int. 哈罗\nzymurgy,the chemistry of brewing,n. 酿造学\n';
const ADVICE = /The full dictionary may have it/;

// A real full dictionary has half a million entries.
beforeEach(() => jest.spyOn(dictionaries, 'isFullDictionary').mockImplementation(({ name }) => name === 'full.csv'));
afterEach(() => jest.restoreAllMocks());

async function importOnly(name, content) {
    openDictionaries();
    await startImport(name, content);
    await press('Back to Dictionaries');
    goBack();
}

describe('guesses', () => {
    test('are rows with meanings, and "No matching word" is then one quiet line with its link', async () => {
        await launch();
        search('abandn');
        expect(await screen.findByText('No matching word')).toHaveStyle({ fontSize: 14 });
        expect(screen.getAllByTestId('guess-row')[0]).toHaveTextContent(/^abandon.*放弃/);
        expect(screen.getByRole('link', { name: 'Open Dictionaries' })).toBeOnTheScreen();
        search('qzxqzx');
        await screen.findByRole('heading', { name: 'No matching word' });
    });

    test('show while typing, without a verdict or a place in history', async () => {
        await launch();
        type('abandn');
        expect((await screen.findAllByTestId('guess-row'))[0]).toHaveTextContent(/^abandon/);
        expect(screen.queryByText('No matching word')).not.toBeOnTheScreen();
        await press('Look it up');
        await screen.findByText('No matching word');
        expect(wordsOf('recent-chip')).toEqual([]);
    });

    test('never repeat a word of the list beside them', async () => {
        await launch();
        await installDictionary('class.csv', CLASS_LIST);
        search('usefu');
        await screen.findByText('Similar words');
        expect(wordsOf('result-row')).toContain('useful');
        expect(wordsOf('guess-row')).toEqual([]);
        search('usefull');
        await expectWords('result-row', ['usefully']);
        expect(wordsOf('guess-row')).toEqual(['useful']);
    });
});

describe('the full dictionary', () => {
    test('is advised on every miss, and offered at home, until it is installed', async () => {
        await launch();
        for (const query of ['qzxqzx', 'abandn', 'long time']) {
            search(query);
            await screen.findByText(ADVICE);
            await press('Clear');
        }
        await installDictionary('class.csv', CLASS_LIST);
        expect(screen.getByText('Get the full dictionary')).toBeOnTheScreen();

        await installDictionary('full.csv', FULL);
        expect(screen.queryByText('Get the full dictionary')).not.toBeOnTheScreen();
        search('qzxqzx');
        await screen.findByText('“qzxqzx” is not in this dictionary. Check the spelling.');
        expect(screen.queryByText(/full(er)? dictionary/)).not.toBeOnTheScreen();
    });
});

describe('the other dictionaries', () => {
    test('list their exact hits under their names, and a hit opens there', async () => {
        await launch();
        await installDictionary('class.csv', CLASS_LIST);
        search('hello');
        await screen.findByRole('heading', { name: 'In Built-in sample' });
        expect(screen.getByText('No matching word')).toBeOnTheScreen();
        expect(wordsOf('recent-chip')).toEqual([]);
        await press(/^hello, /);
        await expectEntry('hello');
        expect(screen.getByText('In Built-in sample')).toBeOnTheScreen();
    });

    test("leave out the sample's copy of the full dictionary's hit", async () => {
        await launch();
        await importOnly('full.csv', FULL);
        await installDictionary('class.csv', CLASS_LIST);
        search('hello');
        await screen.findByRole('heading', { name: 'In full.csv' });
        expect(wordsOf('other-dictionary-row')).toEqual(['hello']);
    });

    test("never delay the active dictionary's answer", async () => {
        await launch();
        await importOnly('full.csv', FULL);
        await visit('hello');
        // The sample is open by now, so the next file to be opened is the other dictionary's.
        const slow = holdSql((sql) => /query_only/.test(sql));
        search('zymurgy');
        await slow.reached;
        await screen.findByText('No matching word');
        expect(wordsOf('other-dictionary-row')).toEqual([]);
        slow.release();
        await expectWords('other-dictionary-row', ['zymurgy']);
    });

    test('leave no screen and no row behind once deleted', async () => {
        await launch();
        await importOnly('full.csv', FULL);
        search('zymurgy');
        await press(/^zymurgy, /);
        await expectEntry('zymurgy');
        // Each screen redraws once more after its first frame, and a press on a replaced element is lost.
        await settle();
        fireEvent.press(screen.getByText('brewing'));
        await screen.findByRole('link', { name: 'Open Dictionaries' });
        await settle();
        await press('Open Dictionaries', 'link');
        await screen.findByRole('button', { name: 'Import CSV' });
        expect(stack().length).toBe(4);
        await press('Delete full.csv');
        await answerSheet('Delete');
        await expectWords('dictionary-row', ['Built-in sample']);
        await settle();
        expect(stack().length).toBe(2);
        goBack();
        expect(screen.getByText('No matching word')).toBeOnTheScreen();
        expect(wordsOf('other-dictionary-row')).toEqual([]);
    });
});

describe('when an upgrade ends', () => {
    async function launchUpgrading() {
        cpSync(RELEASED_DEVICE.root, join(phone.root, 'Documents'), { recursive: true });
        RELEASED_DEVICE.items.forEach((value, key) => phone.items.set(key, value));
        phone.items.set('v1/uiLanguage', 'en');
        const upgrade = holdSql((sql) => /CREATE TABLE dict_/.test(sql));
        await launch();
        await upgrade.reached;
        return upgrade;
    }

    test("the sample's miss gives way to the upgraded dictionary's word", async () => {
        const upgrade = await launchUpgrading();
        search('weave');
        await screen.findByText(ADVICE);
        upgrade.release();
        expect((await screen.findAllByTestId('suggestion'))[0]).toHaveTextContent(/^weave/);
        expect(screen.queryByText(ADVICE)).not.toBeOnTheScreen();
    });

    test('an entry that is being read stays, and says that it is from the sample', async () => {
        const upgrade = await launchUpgrading();
        await openEntry('hello');
        expect(screen.queryByText('In Built-in sample')).not.toBeOnTheScreen();
        upgrade.release();
        await screen.findByText('In Built-in sample');
        await expectEntry('hello');
    });
});
