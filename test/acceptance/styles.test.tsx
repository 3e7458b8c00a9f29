import { StyleCollection } from 'react-native-css/native';

import { launch, visit } from '../support/app';

// Guards patches/react-native-css: as published, the library keeps every element that was ever drawn.

test('a closed screen leaves nothing subscribed to its styles', async () => {
    await launch();
    await visit('hello', 'run');
    expect(StyleCollection.styles('text-headword').observers.size).toBe(0);
    expect(StyleCollection.styles('text-input').observers.size).toBe(1);
});
