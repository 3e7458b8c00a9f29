import { fireEvent, screen } from '@testing-library/react-native';
import { rmSync, writeFileSync } from 'node:fs';
import { AccessibilityInfo } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import { makeMutable } from 'react-native-reanimated';

import { en } from '@/i18n/en/messages';
import * as lookups from '@/lookup/look-up';
import * as typing from '@/lookup/while-typing';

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
    openSettings,
    press,
    quit,
    search,
    settle,
    stack,
    type,
    wordsOf,
} from '../support/app';
import { dictionaryPath, importedFiles } from '../support/phone';

// The Search screen: typing, results and switching dictionary.

const FRUIT = 'word,translation\napple,n. 苹果\napricot,n. 杏\nbanana,n. 香蕉\n';
const box = () => screen.getByTestId('query-input');

afterEach(() => jest.restoreAllMocks());

describe('the box', () => {
    test('is focused at launch and leaves a pinyin keyboard alone', async () => {
        await launch();
        type('fang qi');
        expect(box().props).toMatchObject({ autoFocus: true, autoCorrect: false, defaultValue: '' });
        expect(box().props.value).toBeUndefined();
        expect(box().props.maxLength).toBeUndefined();
    });

    test('selects its old text on focus, but never while it is typed in', async () => {
        await launch();
        fireEvent(box(), 'focus');
        type('h');
        expect(box().props.selectTextOnFocus).toBe(false);
        fireEvent(box(), 'blur');
        expect(box().props.selectTextOnFocus).toBe(true);
    });

    test('keeps the list clear of the keyboard', async () => {
        jest.mocked(useReanimatedKeyboardAnimation).mockReturnValue({ height: makeMutable(-300) });
        await launch();
        expect(screen.getByTestId('keyboard-spacer')).toHaveStyle({ height: 300 });
    });

    test('runs no search when empty, and asks for a word when given only punctuation', async () => {
        await launch();
        search('   ');
        await settle();
        expect(screen.queryByText('Enter a word')).not.toBeOnTheScreen();
        search('?!');
        await screen.findByText('Enter a word');
        await press('Clear');
        expect(screen.queryByText('Enter a word')).not.toBeOnTheScreen();
    });
});

describe('suggestions', () => {
    test('are fetched once typing pauses, and announced', async () => {
        const suggest = jest.spyOn(typing, 'answerWhileTyping');
        await launch();
        ['l', 'lo', 'longti'].forEach(type);
        await expectWords('suggestion', ['longtime']);
        expect(suggest.mock.calls.map(([, text]) => text)).toEqual(['longti']);
        await settle();
        expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('1 suggestion');
    });

    test('open on a tap, once for a double tap, and are as they were after Back', async () => {
        await launch();
        type('hell');
        const [hello] = await screen.findAllByTestId('suggestion');
        const before = wordsOf('suggestion');
        fireEvent.press(hello);
        fireEvent.press(hello);
        await expectEntry('hello');
        fireEvent.press(hello);
        await settle();
        expect(stack().length).toBe(2);
        goBack();
        expect(wordsOf('suggestion')).toEqual(before);
        expect(wordsOf('recent-chip')).toEqual(['hello']);
    });

    test('are phrases after a trailing space', async () => {
        await launch();
        await installDictionary(
            'take.csv',
            'word,translation,frq\ntake,vt. 拿,50\ntakeaway,n. 外卖,9000\ntake off,起飞,\n',
        );
        type('take');
        await expectWords('suggestion', ['take', 'takeaway', 'take off']);
        type('take ');
        await expectWords('suggestion', ['take', 'take off', 'takeaway']);
    });

    test('stay up while the next are fetched, but not once the box was emptied', async () => {
        await launch();
        type('longti');
        await expectWords('suggestion', ['longtime']);
        type('hell');
        expect(wordsOf('suggestion')).toEqual(['longtime']);
        await press('Clear');
        type('h');
        expect(wordsOf('suggestion')).toEqual([]);
    });

    test('never appear for text that has since changed', async () => {
        await launch();
        const slow = holdSql();
        type('hell');
        await slow.reached;
        type('longti');
        await settle();
        slow.release();
        expect((await screen.findAllByTestId('suggestion')).length).toBe(1);
        await settle();
        expect(wordsOf('suggestion')).toEqual(['longtime']);
        expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['1 suggestion']]);
    });
});

describe('results', () => {
    test('a slow lookup is dropped once the user types on', async () => {
        await launch();
        const slow = holdSql();
        search('hello');
        await slow.reached;
        type('longti');
        slow.release();
        await expectWords('suggestion', ['longtime']);
        expect(stack().length).toBe(1);
        expect(wordsOf('recent-chip')).toEqual([]);
    });

    test('a guess is no result until it is tapped', async () => {
        await launch();
        search('abandn');
        await screen.findByText('No matching word');
        expect(wordsOf('guess-row')[0]).toBe('abandon');
        expect(wordsOf('recent-chip')).toEqual([]);
        await press(/^abandon, .*放弃/);
        await expectEntry('abandon');
        goBack();
        await expectWords('recent-chip', ['abandon']);
    });

    test('an entry is read once, and is whole on the first frame of its screen', async () => {
        const reread = jest.spyOn(lookups, 'openHeadword');
        await launch();
        await openEntry('hello');
        await settle();
        expect(reread).not.toHaveBeenCalled();
    });

    test("the previous dictionary's words go when another is chosen", async () => {
        await launch();
        await installDictionary('fruit.csv', FRUIT);
        search('ap');
        await expectWords('result-row', ['apple', 'apricot']);
        openDictionaries();
        await press(/^Built-in sample/, 'radio');
        await screen.findByRole('radio', { name: /^Built-in sample/, checked: true });
        goBack();
        expect(wordsOf('result-row')).toEqual([]);
        await screen.findAllByTestId('suggestion');
        expect(wordsOf('suggestion')).not.toContain('apricot');
    });

    test.each([
        ['damaged', (path) => writeFileSync(path, 'not a database '.repeat(500))],
        ['missing', (path) => rmSync(path)],
    ])('a %s dictionary file gets a message and a way to Dictionaries', async (_, spoil) => {
        await launch();
        await installDictionary('fruit.csv', FRUIT);
        quit();
        spoil(dictionaryPath(importedFiles()[0]));
        await launch();
        type('app');
        await screen.findByText("This dictionary can't be read");
        search('apple');
        await settle();
        await press('Open Dictionaries', 'link');
        await press(/^Built-in sample/, 'radio');
        goBack();
        await screen.findByText(/^Built-in sample · /);
        await openEntry('hello');
    });

    test('a fault in the code reaches the error screen, whose retry starts afresh', async () => {
        jest.spyOn(console, 'error').mockImplementation(() => {});
        jest.spyOn(typing, 'answerWhileTyping').mockRejectedValueOnce(new TypeError('a fault'));
        await launch();
        type('hell');
        await screen.findByText('Something went wrong');
        await press('Try again');
        await openEntry('hello');
    });
});

describe('Chinese input', () => {
    const APPLES = 'word,translation\napple,"n. 苹果树的果实, 果子, 家伙, 苹果, 炸弹"\n';

    test('lists English words, and Back returns to the list', async () => {
        await launch();
        search('放弃');
        await screen.findByRole('heading', { name: 'English words' });
        const rows = wordsOf('result-row');
        await press(/^abandon,/);
        await expectEntry('abandon');
        goBack();
        expect(wordsOf('result-row')).toEqual(rows);
        expect(wordsOf('recent-chip')).toEqual(['放弃']);
    });

    test("is answered while typing, CC-CEDICT's card first, and saves no history", async () => {
        await launch();
        await installDictionary('apples.csv', APPLES);
        type('苹果');
        await expectWords('result-row', ['apple']);
        const [card] = screen.getAllByTestId(/^(chinese-term|result-row)$/);
        expect(card).toHaveTextContent(/^苹果 +píng ?guǒapple/);
        expect(box().props.defaultValue).toBe('');
        await settle();
        expect(wordsOf('recent-chip')).toEqual([]);
    });

    test('with many meanings shows the first of each pronunciation, and all on request', async () => {
        const meanings = (name) => Array.from({ length: 12 }, (_, place) => `${name} meaning ${place}`);
        const terms = ['xíng', 'háng'].map((pinyin) => ({ word: '行', pinyin, meanings: meanings(pinyin) }));
        const answer = { kind: 'chinese', query: '行', guesses: [], rows: [], terms };
        jest.spyOn(typing, 'answerWhileTyping').mockResolvedValue(answer);
        await launch();
        type('行');
        await screen.findByText(/^háng meaning 0;/);
        expect(screen.queryByText(/meaning 11/)).not.toBeOnTheScreen();
        await press('Show all meanings');
        expect(screen.getAllByText(/meaning 11$/).length).toBe(2);
    });

    test('marks the matching sense, and brings it to the start of its line', async () => {
        await launch();
        await installDictionary('apples.csv', APPLES);
        search('苹果');
        expect(await screen.findByTestId('matching-sense')).toHaveTextContent('苹果');
        expect(screen.getByTestId('result-row')).toHaveTextContent(/^applen\. …苹果,/);
    });
});

test('clearing the history empties the box and its list, and leaves the keyboard down', async () => {
    await launch();
    search('long time');
    await expectWords('recent-chip', ['long time']);
    openSettings();
    await press('Clear search history');
    await answerSheet(en.settings.clearHistoryVerb);
    await screen.findByText(en.notice.historyCleared);
    goBack();
    expect(box().props).toMatchObject({ defaultValue: '', autoFocus: false });
    expect(screen.queryByRole('button', { name: 'Clear' })).not.toBeOnTheScreen();
    expect(wordsOf('result-row')).toEqual([]);
});
