import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { STAND_IN_TEXT } from '@/ai/stand-in-note-service';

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
    relaunch,
    search,
    startImport,
    visit,
    wordsOf,
} from '../support/app';
import { databaseOf, numberedCsv } from '../support/fixtures';
import { importedFiles, pickerCopies } from '../support/phone';
import { setOnline, surroundings } from '../support/surroundings';

// The specification's twelve acceptance checks, on the real sample.

jest.mock('@/assets/sample.json', () => jest.requireActual('../../assets/sample.json'));
jest.mock('../support/test-sample', () => ({ TEST_SAMPLE: require.resolve('../../assets/sample.db') }));

const label = () => screen.getByTestId('dictionary-label');

test('check 1: a fresh install with no network opens "hello" and remembers it', async () => {
    setOnline(false);
    await launch();
    await openEntry('hello');
    expect(screen.getByText('/həˈləu/')).toBeOnTheScreen();
    expect(screen.getByText(/喂/)).toBeOnTheScreen();
    expect(screen.getByText('an expression of greeting')).toBeOnTheScreen();
    goBack();
    await expectWords('recent-chip', ['hello']);
});

test('check 2: "long time" and "long-time" both list "longtime" under Similar words', async () => {
    await launch();
    for (const query of ['long time', 'long-time']) {
        search(query);
        await screen.findByText(`No exact match for “${query}”.`);
        expect(screen.getByRole('heading', { name: 'Similar words' })).toBeOnTheScreen();
        expect(wordsOf('result-row')).toEqual(['longtime']);
        expect(screen.getByTestId('result-row')).toHaveTextContent(/长时间的/);
    }
});

test('check 3: a seventh search drops the oldest', async () => {
    await launch();
    await visit('abandon', 'ability', 'abroad', 'absorb', 'go', 'hello');
    await expectWords('recent-chip', ['hello', 'go', 'absorb', 'abroad', 'ability', 'abandon']);
    await visit('run');
    await expectWords('recent-chip', ['run', 'hello', 'go', 'absorb', 'abroad', 'ability']);
});

test('check 4: a repeated search moves to the front', async () => {
    await launch();
    await visit('run', 'hello', 'go', 'run');
    await expectWords('recent-chip', ['run', 'go', 'hello']);
});

test('check 5: "qzxqzx" finds nothing, links to Dictionaries and is not remembered', async () => {
    await launch();
    await visit('hello');
    search('qzxqzx');
    await screen.findByText('No matching word');
    await press('Open Dictionaries', 'link');
    await screen.findByRole('button', { name: 'Import CSV' });
    await relaunch();
    expect(wordsOf('recent-chip')).toEqual(['hello']);
});

test('check 6: a CSV of 100,000 rows imports with progress and becomes searchable', async () => {
    await launch();
    openDictionaries();
    const indexing = holdSql((sql) => /CREATE INDEX/i.test(sql));
    await startImport('words.csv', `${numberedCsv(99_998)},no word\nword7,n. 第7个词\n`);
    await indexing.reached;
    await screen.findByText('Building indexes');
    expect(screen.getByText(/^(99,99\d|100,000)$/)).toBeOnTheScreen();
    expect(screen.getByText(/^(\d\.\d MB) of \1$/)).toBeOnTheScreen();
    indexing.release();

    await screen.findByText('Dictionary ready');
    expect(screen.getByText('Empty word')).toBeOnTheScreen();
    expect(screen.getByText('first at row 100000')).toBeOnTheScreen();
    expect(screen.getByText(/^word7\sfirst at row 100001$/)).toBeOnTheScreen();
    await press('Use this dictionary');
    await screen.findByText('words.csv · 99,998 entries');
    await openEntry('word54321');
    expect(screen.getByText('第54321个词')).toBeOnTheScreen();
});

test('check 7: cancelling halfway leaves no ready dictionary and no file', async () => {
    await launch();
    openDictionaries();
    let batches = 0;
    const halfway = holdSql((sql, call) => call === 'run' && /INTO stardict/.test(sql) && ++batches === 4);
    await startImport('words.csv', numberedCsv(40_000));
    await halfway.reached;
    expect(importedFiles()).not.toEqual([]);

    await press('Cancel');
    expect(screen.getByText('Cancelling…')).toBeOnTheScreen();
    halfway.release();
    await press('Back to Dictionaries');
    expect(screen.getByRole('radio', { name: /^words.csv, Import cancelled/ })).toBeDisabled();
    expect(screen.getByRole('radio', { name: /^Built-in sample/ })).toBeChecked();
    expect([...importedFiles(), ...pickerCopies()]).toEqual([]);
});

test('check 8: a database without a stardict table is refused and the list is unchanged', async () => {
    await launch();
    openDictionaries();
    await startImport('notes.db', databaseOf('CREATE TABLE notes (text)'), 'Import SQLite');
    await screen.findByText('Not a compatible dictionary file');
    await press('Back to Dictionaries');
    expect(wordsOf('dictionary-row')).toEqual(['Built-in sample']);
    expect(importedFiles()).toEqual([]);
});

test('check 9: deleting the active dictionary makes the sample active', async () => {
    await launch();
    const sampleLabel = label().props.children;
    await installDictionary('words.csv', numberedCsv(3));
    expect(label()).toHaveTextContent('words.csv · 3 entries');

    openDictionaries();
    await press('Delete words.csv');
    await answerSheet('Delete');
    await expectWords('dictionary-row', ['Built-in sample']);
    expect(screen.getByRole('radio', { name: /^Built-in sample/ })).toBeChecked();
    goBack();
    expect(label()).toHaveTextContent(sampleLabel);
    await waitFor(() => expect(importedFiles()).toEqual([]));
});

test('check 10: the AI note needs internet once, then shows offline', async () => {
    setOnline(false);
    await launch();
    await openEntry('hello');
    expect(await screen.findByRole('button', { name: 'Needs internet' })).toBeDisabled();

    act(() => setOnline(true));
    await press('More info (AI)');
    await screen.findByText(STAND_IN_TEXT);
    expect(screen.getByText('AI explanation — may contain errors')).toBeOnTheScreen();

    act(() => setOnline(false));
    await relaunch();
    await openEntry('hello');
    await screen.findByText(STAND_IN_TEXT);
    expect(surroundings.ai.calls).toHaveLength(1);
});

test('check 11: the four forms of "run" are listed, and "running" opens', async () => {
    await launch();
    await openEntry('run');
    const rows = screen.getAllByTestId('form-row');
    expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
        'Past, ran',
        'Past participle, run',
        'Present participle, running',
        'Third person, runs',
    ]);
    fireEvent.press(rows[2]);
    await expectEntry('running');
});

test('check 12: HTTP 429 gets its message and is not cached', async () => {
    surroundings.ai.reply = '429';
    await launch();
    await openEntry('hello');
    await press('More info (AI)');
    await screen.findByText('Too many requests, try later');

    await relaunch();
    await openEntry('hello');
    await screen.findByRole('button', { name: 'More info (AI)' });
    expect(screen.queryByText('AI explanation — may contain errors')).not.toBeOnTheScreen();
});
