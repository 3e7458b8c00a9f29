import { screen } from '@testing-library/react-native';

import { launch, openDictionaries, press } from '../support/app';
import { phone } from '../support/phone';

// The system's file picker.

test('a picker that fails says so', async () => {
    await launch();
    openDictionaries();
    phone.offers.push(new Error('No Activity found to handle Intent'));
    await press('Import CSV');
    await screen.findByText(/^Couldn't get the file/);
});
