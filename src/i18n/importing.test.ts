import { createInstance } from 'i18next';

import { importing as en } from '@/i18n/en/importing';
import { importing as zh } from '@/i18n/zh/importing';

describe.each([
    ['en', en, 'Empty word'],
    ['zh', zh, '单词为空'],
])('in %s', (lng, importing, emptyWord) => {
    const translator = createInstance();
    translator.init({ lng, resources: { [lng]: { translation: { importing } } }, initAsync: false });
    const sentence = (failure) => translator.t(`importing.failure.${failure.reason}`, { replace: failure });

    test('a file whose rows were all skipped says why', () => {
        expect(sentence({ reason: 'allSkipped', format: 'csv', why: 'emptyWord', first: 2 })).toContain(emptyWord);
    });

    test.each([
        ...'cancelled interrupted unreadable incompatible notUtf8 databaseNotUtf8 noHeader noEntries damaged incomplete diskFull tooLarge zipContents zipUnsupported'
            .split(' ')
            .map((reason) => ({ reason })),
        ...['archive', 'spreadsheet', 'otherDictionary'].map((reason) => ({ reason, type: 'x' })),
        ...['unclosedQuote', 'damagedRow', 'rowTooLong'].map((reason) => ({ reason, line: 3 })),
        { reason: 'noSpace', neededMb: 2, freeMb: 1 },
        { reason: 'browserSize', limitMb: 400 },
        { reason: 'browserCount', limit: 3 },
        { reason: 'unexpected', detail: 'x' },
    ])('$reason, as release 1.0 stored it, reads as a sentence', (failure) => {
        expect(sentence(failure)).not.toMatch(/importing\.|{{/);
    });
});
