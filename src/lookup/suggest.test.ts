import { suggest } from '@/lookup/suggest';

import { sourcesOf } from '../../test/support/dictionary';
import { LOOKUP_ROWS } from '../../test/support/lookup-rows';

let sources;
beforeAll(async () => {
    sources = await sourcesOf(LOOKUP_ROWS);
});

const listed = (rows) => rows.map(({ word }) => word);

describe('suggestions', () => {
    test.each([
        ['hel', ['Hel', 'help', 'hello', 'helmet', 'hela', 'helo', 'helaa']],
        ['US', ['US', 'us', 'useful', 'usb', 'usefully']],
        [' Long  T', ['long time']],
        ['a\u2006ban', ['abandon', 'abandoned']],
        ['DÉ', ['déjà vu']],
        ['dv', ['ＤＶＤ']],
        ["o'", ['o’clock']],
        ['饺', ['饺子']],
        ['-', ['-gate']],
        ['%', []],
        ['T恤', []],
        [' ', []],
    ])('%j suggests %j', async (prefix, words) => {
        expect(listed(await suggest(sources, prefix))).toEqual(words);
    });

    test('a row without a translation shows its English definition', async () => {
        expect(await suggest(sources, 'helaa')).toEqual([{ word: 'helaa', gloss: 'n. crude slang' }]);
    });

    test('an exam word comes before a slightly more frequent one, by the better of the two ranks', async () => {
        const exam = await sourcesOf([
            { word: 'cab', translation: '车', frq: 3000 },
            { word: 'cable', translation: '缆', frq: 4000, tag: 'cet4' },
            { word: 'cabin', translation: '舱', frq: 9000, bnc: 2000 },
        ]);
        expect(listed(await suggest(exam, 'ca'))).toEqual(['cable', 'cabin', 'cab']);
    });
});

test('a trailing space puts the phrases after the word and ahead of longer words', async () => {
    const put = await sourcesOf([
        { word: 'put', translation: 'v. 放', frq: 100 },
        { word: 'putty', translation: 'n. 油灰', frq: 9000 },
        { word: 'put off', translation: '推迟' },
    ]);
    expect(listed(await suggest(put, 'put'))).toEqual(['put', 'putty', 'put off']);
    for (const input of ['put ', 'Put\u3000']) {
        expect(listed(await suggest(put, input))).toEqual(['put', 'put off', 'putty']);
    }
});

test('a slur comes last, however frequent, and even when it is what was typed so far', async () => {
    const marked = await sourcesOf([
        { word: 'zob', translation: 'n. <蔑>外地人', frq: 100 },
        { word: 'zobar', translation: 'n. 小船' },
    ]);
    for (const input of ['zo', 'zob', 'z o']) {
        expect(listed(await suggest(marked, input))).toEqual(['zobar', 'zob']);
    }
});
