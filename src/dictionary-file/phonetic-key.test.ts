import * as fc from 'fast-check';

import { phoneticKeysOf } from '@/dictionary-file/phonetic-key';

const SEEDED = { seed: 20, numRuns: 500 };

test('a key has the same phonetic key alone as among others', () => {
    const key = fc.string({ unit: fc.constantFrom(...'aeckghnpstw1'), maxLength: 6 });
    fc.assert(
        fc.property(fc.array(key, { minLength: 1 }), (keys) =>
            expect(phoneticKeysOf(keys)).toEqual(keys.flatMap((one) => phoneticKeysOf([one]))),
        ),
        SEEDED,
    );
});

test('phonetic keys stay as stored files have them', () => {
    const keys = ['photograph', 'fotograf', 'knowledge', 'success', 'exception', 'weight', 'mp3'];
    expect(phoneticKeysOf(keys)).toEqual(['ftgrf', 'ftgrf', 'nlg', 'sss', 'akspsn', 'wt', 'mp']);
});
