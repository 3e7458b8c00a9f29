import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
    expectWords,
    fillKeyValueStore,
    launch,
    openEntry,
    press,
    relaunch,
    search,
    type,
    visit,
    wordsOf,
} from '../support/app';
import { setTheme } from '../support/surroundings';

// The recent searches.

test('history keeps the normalised query across a restart, and a tap repeats it', async () => {
    await launch();
    search('  Long   TIME ');
    await expectWords('recent-chip', ['long time']);
    await relaunch();
    await press('long time');
    await expectWords('result-row', ['longtime']);
    expect(screen.getByTestId('query-input').props.defaultValue).toBe('long time');
});

// iOS puts `defaultValue` back into the box when its text's size or colour changes.
test.each([
    ['the text size', () => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 3 } })],
    ['the theme', () => setTheme('dark')],
])("a change of %s keeps what was typed over a chip's word", async (_, change) => {
    const defaultValue = () => screen.getByTestId('query-input').props.defaultValue;
    await launch();
    search('long time');
    await press('long time');
    type('long ago');
    // Changing it with each key would break pinyin composition.
    expect(defaultValue()).toBe('long time');
    act(change);
    type('long ago and');
    expect(defaultValue()).toBe('long ago');
});

test("a long press, or a screen reader's action, removes a chip", async () => {
    await launch();
    await visit('go', 'run', 'hello');
    await expectWords('recent-chip', ['hello', 'run', 'go']);
    act(() =>
        fireGestureHandler(getByGestureTestId('hold run'), [
            { state: State.BEGAN },
            { state: State.ACTIVE },
            { state: State.END },
        ]),
    );
    fireEvent(screen.getByRole('button', { name: 'go' }), 'accessibilityAction');
    await expectWords('recent-chip', ['hello']);
    await relaunch();
    expect(wordsOf('recent-chip')).toEqual(['hello']);
});

test('a save that fails is shown, and the entry still opens', async () => {
    await launch();
    fillKeyValueStore();
    await openEntry('hello');
    await screen.findByText("Couldn't save the search history");
});
