import { act, screen, waitFor } from '@testing-library/react-native';
import { strToU8, zipSync } from 'fflate';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Platform } from 'react-native';

import {
    closeActivity,
    expectEntry,
    goBack,
    holdSql,
    launch,
    openDictionaries,
    openEntry,
    openSettings,
    press,
    recreateActivity,
    settle,
    show,
    stack,
    startImport,
} from '../support/app';
import { databaseOf, numberedCsv } from '../support/fixtures';
import { handOver } from '../support/native/document-picker';
import { pathOf, uriOf } from '../support/native/file-system';
import { sendText, sendUrl, sharingModule } from '../support/native/other-apps';
import { importedFiles, phone, pickerCopies } from '../support/phone';
import { surroundings } from '../support/surroundings';

// Links, shared text and opened files.

const LINK = 'handydictionary://lookup/';
const QUESTION = 'Import this file as a dictionary?';
const CSV = numberedCsv(10);
const only = (platform) => (name, tests) => Platform.OS === platform && describe(name, tests);

const setClock = (time) => jest.spyOn(Date, 'now').mockReturnValue(time);
afterEach(() => Date.now.mockRestore?.());

const boxText = () => screen.getByTestId('query-input').props.defaultValue;

/** Opens a file from a chat app, and gives the original's path and the URI that the app got. */
function openWith(name, content, { uri, inbox = 'Documents/Inbox' } = {}) {
    const path = join(phone.root, 'Downloads', name);
    writeFileSync(path, content);
    uri ??= `content://com.tencent.mm.external.fileprovider/attachment/${encodeURIComponent(name)}`;
    const given = handOver({ path, uri }, inbox);
    act(() => sendUrl(given));
    return { path, given };
}

const SENDERS = [['a link', (text) => sendUrl(LINK + encodeURIComponent(text))]];
if (Platform.OS === 'android') {
    SENDERS.push(['shared text', sendText]);
}

describe.each(SENDERS)('%s', (_, send) => {
    test('runs its search from a cold start, once', async () => {
        send('hello');
        show();
        await expectEntry('hello');
        // However busy this machine is, the new Activity comes at once.
        setClock(Date.now());
        for (let time = 0; time < 2; time++) {
            await recreateActivity();
            await settle();
            expect([stack().length, boxText()]).toEqual([1, '']);
        }
    });

    test('runs its search in a running app, from any screen, and Back leads to Search', async () => {
        await launch();
        openSettings();
        for (const word of ['hello', 'run', 'run']) {
            act(() => send(word));
            await expectEntry(word);
            expect(stack()).toHaveLength(2);
        }
        goBack();
        expect(boxText()).toBe('run');
        expect(surroundings.ai.calls).toEqual([]);
    });

    test('runs again when it opens a new Activity later', async () => {
        send('hello');
        show();
        await expectEntry('hello');
        closeActivity();
        setClock(Date.now() + 5000);
        send('hello');
        show();
        await expectEntry('hello');
    });

    test.each([
        ['overlong', 'qzx'.repeat(300_000), 'qzx'.repeat(67).slice(0, 200)],
        ['SQL', "qzx'; DROP TABLE stardict; --", "qzx'; DROP TABLE stardict; --"],
        ['an address', 'https://example.com/qzx', 'https://example.com/qzx'],
    ])('is only searched for when it is %s', async (_kind, text, shown) => {
        await launch();
        act(() => send(text));
        await screen.findByText('No matching word');
        expect(boxText()).toBe(shown);
        expect(sharingModule.getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
        await openEntry('hello');
    });
});

test('a malformed link is searched for as it is, an empty one opens Search, and any other does nothing', async () => {
    await launch();
    openSettings();
    for (const url of ['handydictionary://', 'handydictionary://import/a.csv', 'handydictionary://Dictionaries', '%']) {
        act(() => sendUrl(url));
    }
    await settle();
    expect(screen.getByText('Interface language')).toBeOnTheScreen();

    act(() => sendUrl(LINK));
    await waitFor(() => expect([stack().length, boxText()]).toEqual([1, '']));
    act(() => sendUrl(`${LINK}qzx%E6%`));
    await screen.findByText('No matching word');
    expect(boxText()).toBe('qzx%E6%');
});

describe('an opened file', () => {
    test.each([
        ['我的 words #1.csv', () => CSV, undefined],
        [
            'words.db',
            () => databaseOf(`CREATE TABLE stardict (word, translation); INSERT INTO stardict VALUES ('word9', '词')`),
            'tmp/app.handydictionary-Inbox',
        ],
        ['words.zip', () => zipSync({ 'words.csv': strToU8(CSV) }), undefined],
    ])('%s is asked about at a cold start, then imported, and its original stays', async (name, content, inbox) => {
        const { path } = openWith(name, content(), { inbox });
        const before = readFileSync(path);
        show();
        await screen.findByText(QUESTION);
        expect(screen.getByText(name)).toBeOnTheScreen();
        await settle();
        expect(importedFiles()).toEqual([]);

        await press('Import');
        await press('Use this dictionary');
        await screen.findByText(new RegExp(`^${name} · `));
        await openEntry('word9');
        expect(readFileSync(path).equals(before)).toBe(true);
        expect(pickerCopies()).toEqual([]);
    });

    test.each([
        ['Cancel', () => press('Cancel')],
        ['Back', goBack],
        ['a link', () => act(() => sendUrl(LINK))],
        ['a new mount', recreateActivity],
    ])('is left alone after %s', async (_, leave) => {
        await launch();
        const { path } = openWith('words.csv', CSV);
        await screen.findByText(QUESTION);
        await leave();
        await settle();
        expect(screen.queryByText(QUESTION)).toBeNull();
        expect([...importedFiles(), ...pickerCopies()]).toEqual([]);
        expect(readFileSync(path, 'utf8')).toBe(CSV);
    });

    test('takes the place of one that was not answered, and may be opened twice', async () => {
        await launch();
        for (const name of ['first.csv', 'second.csv', 'second.csv']) {
            openWith(name, CSV);
            await screen.findByText(name);
        }
        await press('Import');
        await press('Use this dictionary');
        await screen.findByText(/^second\.csv · /);
        expect(pickerCopies()).toEqual([]);
    });

    test('waits for a running import', async () => {
        await launch();
        openDictionaries();
        const hold = holdSql((sql) => sql.includes('CREATE INDEX'));
        await startImport('first.csv', CSV);
        await hold.reached;
        openWith('second.csv', CSV);
        expect(await screen.findByRole('button', { name: 'Import' })).toBeDisabled();
        hold.release();
        await waitFor(() => expect(screen.getByRole('button', { name: 'Import' })).toBeEnabled());
        await press('Import');
        await press('Use this dictionary');
        expect(importedFiles()).toHaveLength(2);
    });

    test('that is no dictionary is refused, and one that has gone says so', async () => {
        await launch();
        openWith('photo.db', 'not a database '.repeat(100));
        await press('Import');
        await screen.findByText(/^Not a compatible dictionary file/);

        const { given } = openWith('gone.csv', CSV);
        rmSync(pathOf(given));
        await press('Import');
        await screen.findByText(/Save it/i);
        expect(importedFiles()).toEqual([]);
    });

    only('android')('on Android', () => {
        test('gets a name when its address has none', async () => {
            await launch();
            openWith('words.csv', CSV, { uri: `content://media/external/downloads/${'7'.repeat(100_000)}` });
            await press('Import');
            await press('Use this dictionary');
            await screen.findByText(/^File from another app · /);
        });
    });

    only('ios')('on iOS', () => {
        test('outlasts the launch, which removes what else is in the inbox', async () => {
            const { given: left } = openWith('left.csv', CSV);
            const { given } = openWith('words.csv', CSV);
            show();
            await screen.findByText(QUESTION);
            expect([left, given].map((uri) => existsSync(pathOf(uri)))).toEqual([false, true]);
        });

        test.each(['Import', 'Cancel'])('is never removed from outside an inbox, after %s', async (answer) => {
            const path = join(phone.root, 'Downloads/words.csv');
            writeFileSync(path, CSV);
            await launch();
            act(() => sendUrl(`${uriOf(join(phone.root, 'Documents'))}/Inbox/../../Downloads/words.csv`));
            await press(answer);
            await screen.findByText(answer === 'Import' ? 'Use this dictionary' : /^Built-in sample · /);
            await settle();
            expect(readFileSync(path, 'utf8')).toBe(CSV);
        });
    });
});
