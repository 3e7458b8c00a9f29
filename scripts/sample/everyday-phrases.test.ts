import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { everydayPhrases } from './everyday-phrases';
import { dictionaryOf } from '../../test/support/dictionary';
import { scratchFolder } from '../../test/support/scratch';

test('a phrase that other texts use ranks first; technical terms and other notations are left out', async () => {
    const cedict = join(scratchFolder(), 'cedict.json');
    writeFileSync(cedict, JSON.stringify([{ english: ['to give up (hope); to abandon'] }]));
    const full = await dictionaryOf([
        ...['give', 'up', 'over', 'out', 'valve'].map((word) => ({ word, translation: '词', frq: 100 })),
        { word: 'emit', translation: '发出', definition: 'v give out, as of breath' },
        ...['give over', 'give out', 'give sth up', 'give up'].map((word) => ({ word, translation: '短语' })),
        { word: 'over valve', translation: '[机] 阀' },
    ]);
    expect(await everydayPhrases(full, cedict, 10)).toEqual(['give up', 'give out', 'give over']);
    expect(await everydayPhrases(full, cedict, 1)).toEqual(['give up']);
});
