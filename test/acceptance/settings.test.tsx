import { fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import {
    answerSheet,
    expectWords,
    fillKeyValueStore,
    goBack,
    launch,
    openEntry,
    openSettings,
    press,
    relaunch,
    settle,
    show,
    visit,
    wordsOf,
} from '../support/app';
import { phone } from '../support/phone';
import { surroundings } from '../support/surroundings';

// Settings, About, the language and start-up.

/** The native switch's state, found by its native label. Android calls the value `on`. */
function isSwitchedOn(label) {
    const { accessibilityLabel, on, value } = screen.getByLabelText(label).props;
    expect(accessibilityLabel).toBe(label);
    return on ?? value;
}

async function launchToSettings() {
    await launch();
    openSettings();
}

test('history is cleared only after a confirmation', async () => {
    await launch();
    await visit('hello');
    for (const [answer, chips] of [
        ['Cancel', ['hello']],
        ['Clear history', []],
    ]) {
        openSettings();
        await press('Clear search history');
        await answerSheet(answer);
        await settle();
        goBack();
        await expectWords('recent-chip', chips);
    }
    await relaunch();
    expect(wordsOf('recent-chip')).toEqual([]);
});

test('clearing the history empties the search box too, without raising the keyboard', async () => {
    await launch();
    await visit('hello');
    openSettings();
    await press('Clear search history');
    await answerSheet('Clear history');
    await screen.findByText('Search history cleared');
    goBack();
    expect(screen.queryByRole('button', { name: 'Clear' })).toBeNull();
    expect(screen.getByTestId('query-input').props).toMatchObject({ defaultValue: '', autoFocus: false });
});

test.each([
    ['zh', '输入英文或中文'],
    ['fr', 'English or Chinese'],
])('the first launch on a "%s" device reads "%s"', async (language, placeholder) => {
    surroundings.language = language;
    await launch();
    expect(screen.getByPlaceholderText(placeholder)).toBeOnTheScreen();
});

test('the language and the AI switch apply at once and outlast a restart', async () => {
    await launchToSettings();
    fireEvent.press(screen.getByText('AI notes'));
    await press('中文', 'radio');
    await screen.findByText('界面语言');

    await relaunch();
    await openEntry('abandon');
    for (const text of ['高考', '四级', '六级', '考研', '托福', '牛津核心词', '过去分词']) {
        expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(screen.getByLabelText('及物动词')).toBeOnTheScreen();
    goBack();
    openSettings();
    expect(isSwitchedOn('AI 讲解')).toBe(false);
});

test('a setting that cannot be saved is taken back, with a notice', async () => {
    await launchToSettings();
    fillKeyValueStore();
    fireEvent(screen.getByLabelText('AI notes'), 'valueChange', false);
    await press('中文', 'radio');
    await screen.findByText("Couldn't save the setting");
    expect(isSwitchedOn('AI notes')).toBe(true);
    expect(screen.getByRole('radio', { name: 'English' })).toBeChecked();
});

test('Feedback opens the mail app, or shows the address where there is none', async () => {
    await launchToSettings();
    openURL.mockRejectedValue(new Error('No Activity found to handle Intent'));
    await press(/^Feedback/);
    expect(openURL).toHaveBeenCalledWith('mailto:support@example.com?subject=Handy%20Dictionary%201.2.3');
    await screen.findByText('No mail app opened. You can write to support@example.com');
});

test('Feedback says so when the build has no address', async () => {
    surroundings.build.supportEmail = null;
    await launchToSettings();
    expect(screen.getByRole('button', { name: 'Feedback, This build has no support address.' })).toBeDisabled();
});

test("About gives the version, ECDICT's credit and licence, and the sample's source", async () => {
    await launchToSettings();
    await press('About');
    for (const text of ['Version 1.2.3', /skywind3000\) and its contributors/, /hereby granted/, /ECDICT's own exam/]) {
        expect(screen.getByText(text)).toBeOnTheScreen();
    }
});

describe('start-up', () => {
    test.each([
        ['nonsense', () => '{"not": ['],
        ['an error', () => Promise.reject(new Error('Row too big to fit into CursorWindow'))],
    ])('goes on when stored settings and history give %s', async (_, read) => {
        phone.items.get = read;
        await launch();
        expect(screen.getByText(/^Built-in sample · /)).toBeOnTheScreen();
        await visit('hello');
        await expectWords('recent-chip', ['hello']);
    });

    test.each(['temp_store', 'CREATE TABLE', 'FROM dictionary'])(
        'closes what it opened, and offers a retry, when "%s" fails',
        async (failing) => {
            phone.beforeCall = async (_, sql) => sql.includes(failing) && Promise.reject(new Error('disk I/O error'));
            const reload = jest.fn();
            globalThis.expo.reloadAppAsync = reload;
            show();
            await screen.findByText("The dictionary couldn't start");
            await settle();
            expect(hideSplashScreen).toHaveBeenCalled();
            expect(phone.databases.size).toBe(0);

            await press('Try again');
            expect(reload).toHaveBeenCalled();
            phone.beforeCall = async () => {};
            await relaunch();
            await openEntry('hello');
        },
    );
});
