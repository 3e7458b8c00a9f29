import { secondsLeft } from '@/importing/time-left';
import { FIRST_PROGRESS } from '@/importing/tracker';

import { importResult } from '../../test/support/dictionary';
import { databaseOf, numberedCsv } from '../../test/support/fixtures';

const halfRead = { ...FIRST_PROGRESS, stage: 'reading', bytes: 50, totalBytes: 100, fraction: 0.5 };

afterEach(() => jest.restoreAllMocks());

test('there is no estimate in the first moments, or while a file of unknown size is read', () => {
    expect(secondsLeft('csv', halfRead, 0.2)).toBeNull();
    expect(secondsLeft('csv', { ...halfRead, totalBytes: null, fraction: null }, 60)).toBeNull();
    expect(secondsLeft('sqlite', FIRST_PROGRESS, 60)).toBeNull();
});

test('the stages still to come are counted, and weigh less beside unpacking', () => {
    const [plain, zipped] = [false, true].map((isZipped) => secondsLeft('csv', { ...halfRead, zipped: isZipped }, 60));
    expect(zipped).toBeGreaterThan(60);
    expect(plain).toBeGreaterThan(zipped);
});

test.each([
    ['CSV', numberedCsv(12_000)],
    ['database', databaseOf(`CREATE TABLE stardict (word, translation); INSERT INTO stardict VALUES ('pear', '梨')`)],
])('through the import of a %s, the share left never grows and ends near nothing', async (_, content) => {
    const now = jest.spyOn(Date, 'now').mockReturnValue(0);
    const estimates = [];
    function onProgress(progress) {
        estimates.push(progress.secondsLeft);
        now.mockReturnValue(100_000);
    }
    await importResult(content, () => ({ onProgress }));
    const known = estimates.slice(estimates.findIndex((seconds) => seconds !== null));
    expect(known).toEqual([...known].sort((a, b) => b - a));
    expect(known.at(-1)).toBeGreaterThan(0);
    expect(known.at(-1)).toBeLessThan(10);
});
