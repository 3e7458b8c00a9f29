import { act, fireEvent, screen } from '@testing-library/react-native';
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
    visit,
    wordsOf,
} from '../support/app';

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
