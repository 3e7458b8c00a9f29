import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
    expectWords,
    launch,
    openDictionaries,
    openEntry,
    openSettings,
    press,
    recreateActivity,
    relaunch,
    startImport,
    visit,
} from '../support/app';
import { numberedCsv } from '../support/fixtures';
import { importedFiles, phone } from '../support/phone';
import { surroundings } from '../support/surroundings';

// Android mounts the app again, in the same process, when the font size or the language changes.

test('an import outlasts a new mount before each of its statements, with the screen kept on', async () => {
    await launch();
    const darkMounts = [];
    let mounts = 0;
    let isMounting = false;
    phone.beforeCall = async (name, sql) => {
        // A mount's own statements, if it has any, must not wait for it.
        if (isMounting || name === 'prepare') {
            return;
        }
        isMounting = true;
        await recreateActivity();
        await waitFor(() => expect(surroundings.activity.keepsScreenOn).toBe(true), { timeout: 2000 }).catch(() =>
            darkMounts.push(sql),
        );
        mounts++;
        isMounting = false;
    };
    openDictionaries();
    await startImport('words.csv', numberedCsv(6000));
    await waitFor(() => screen.getByText('The import has finished. Choose it in Dictionaries.'), { timeout: 110_000 });
    phone.beforeCall = async () => {};

    expect(mounts).toBeGreaterThan(10);
    expect(darkMounts).toEqual([]);
    await waitFor(() => expect(surroundings.activity.keepsScreenOn).toBe(false));
    expect([...phone.databases].filter(({ path }) => path.endsWith('app.db'))).toHaveLength(1);

    await relaunch();
    expect(importedFiles()).toHaveLength(1);
    openDictionaries();
    await press(/^words\.csv/, 'radio');
    await waitFor(() => expect(screen.getByRole('radio', { name: /^words\.csv/ })).toBeChecked());
    await recreateActivity();
    await openEntry('word5999');
});

test('a new mount has the history and settings as they are now', async () => {
    await launch();
    await visit('hello');
    await expectWords('recent-chip', ['hello']);
    openSettings();
    fireEvent.press(screen.getByText('AI notes'));
    await press('中文', 'radio');
    await screen.findByText('界面语言');

    await recreateActivity();
    await visit('run');
    await expectWords('recent-chip', ['run', 'hello']);
    openSettings();
    const { on, value } = screen.getByLabelText('AI 讲解').props;
    expect(on ?? value).toBe(false);
});

test("a new mount follows the device's new language, unless one was chosen", async () => {
    await launch();
    surroundings.language = 'zh';
    await recreateActivity();
    expect(screen.getByPlaceholderText('输入英文或中文')).toBeOnTheScreen();
});
