import { act, configure, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { setTimeout as pause } from 'node:timers/promises';
import { Platform } from 'react-native';
import { StyleCollection } from 'react-native-css/native';

import createApp from '@/App';

import { offerFile, phone, restartPhone } from './phone';
import { surroundings } from './surroundings';

// Uses the whole app as a person would, on the stand-in phone and with its real styles.

jest.mock('@/ai/http-note-service', () => ({
    createHttpNoteService: () => jest.requireActual('./surroundings').surroundings.ai,
}));
jest.mock('@/platform/build-settings', () => ({
    get buildSettings() {
        return jest.requireActual('./surroundings').surroundings.build;
    },
}));

jest.setTimeout(120_000);
configure({ asyncUtilTimeout: 30_000 });
StyleCollection.inject(JSON.parse(process.env.PHONE_STYLES).sheet);

beforeEach(() => {
    // The app runs on real files and timers, so its updates come when they come.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    jest.clearAllMocks();
});

/** Mounts the app, in a new process unless one is running. */
export function show() {
    const App = (phone.app ??= createApp());
    return render(<App />);
}

export async function launch() {
    show();
    await screen.findByTestId('query-input');
}

export function quit() {
    screen.unmount();
    restartPhone();
}

export async function relaunch() {
    quit();
    await launch();
}

/** Destroys Android's Activity and leaves the process running. */
export function closeActivity() {
    surroundings.activity = null;
    screen.unmount();
}

/** Makes a new Activity in the running process. It gets the address that opened the last one. */
export async function recreateActivity() {
    closeActivity();
    await pause(0);
    surroundings.activity = { keepsScreenOn: false };
    phone.linkingUrl = phone.activityUrl;
    show();
    await screen.findByTestId('query-input', { includeHiddenElements: true });
}

export async function press(name, role = 'button') {
    fireEvent.press(await screen.findByRole(role, { name }));
}

export const type = (text) => fireEvent.changeText(screen.getByTestId('query-input'), text);

export function search(text) {
    type(text);
    fireEvent(screen.getByTestId('query-input'), 'submitEditing', { nativeEvent: { text } });
}

/** The screens of the stack, bottom first. */
export const stack = () => screen.UNSAFE_root.findAllByType('RNSScreen');

/** The header's back button, or a swipe from the edge. */
export const goBack = () =>
    act(() =>
        stack()
            .at(-1)
            .props.onDismissed({ nativeEvent: { dismissCount: 1 } }),
    );

/** The first line of each element with this test ID. */
export const wordsOf = (testID) =>
    screen.queryAllByTestId(testID).map((element) => within(element).getAllByText(/\S/)[0].props.children);

export const expectWords = (testID, words) => waitFor(() => expect(wordsOf(testID)).toEqual(words));

export const expectEntry = (word) => expectWords('headword', [word]);

export async function openEntry(word) {
    search(word);
    await expectEntry(word);
}

export async function visit(...words) {
    for (const word of words) {
        await openEntry(word);
        goBack();
    }
}

export const openDictionaries = () => fireEvent.press(screen.getByTestId('dictionary-label'));

export const openSettings = () => fireEvent.press(screen.getByTestId('open-settings'));

/** Starts an import from the Dictionaries screen. */
export async function startImport(name, content, button = 'Import CSV') {
    offerFile(name, content);
    await press(button);
}

/** Imports a CSV from the Search screen, activates it, and is back on Search. */
export async function installDictionary(name, content) {
    openDictionaries();
    await startImport(name, content);
    await press('Use this dictionary');
    await screen.findByText(new RegExp(`^${name} · `));
}

/** Answers the action sheet, which is native on iOS. */
export async function answerSheet(option) {
    if (Platform.OS === 'ios') {
        const { options, choose } = await waitFor(() => surroundings.sheet ?? Promise.reject(new Error('No sheet')));
        expect(options).toContain(option);
        surroundings.sheet = null;
        act(() => choose(options.indexOf(option)));
        return;
    }
    // The sheet drops a press made while it opens.
    const button = await screen.findByRole('button', { name: option });
    await waitFor(() => {
        if (screen.queryByRole('button', { name: option })) {
            fireEvent.press(button);
            throw new Error('The sheet is still open');
        }
    });
}

/** Holds up the next SQL call that `matches`, until `release`. `reached` resolves when it is waiting. */
export function holdSql(matches = () => true) {
    const hold = {};
    const released = new Promise((resolve) => (hold.release = resolve));
    hold.reached = new Promise((resolve) => {
        phone.beforeCall = async (name, sql) => {
            if (matches(sql, name)) {
                phone.beforeCall = async () => {};
                resolve();
                await released;
            }
        };
    });
    return hold;
}

/** Long enough for the typing pause and a read, before a test asserts that something did not happen. */
export const settle = () => pause(400);

/** Makes every later save of history or a setting fail. */
export function fillKeyValueStore() {
    phone.items.set = () => {
        throw new Error('disk full');
    };
}
