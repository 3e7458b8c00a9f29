import { findExact, lookUp, openHeadword } from '@/lookup/look-up';

import { wordsOf } from '../../scripts/bench/lookup-inputs';
import { sourcesOf } from '../../test/support/dictionary';
import { LOOKUP_ROWS } from '../../test/support/lookup-rows';

const LONG_HEADWORD = LOOKUP_ROWS.find(({ word }) => word.length > 64).word;

let sources;
beforeAll(async () => {
    sources = await sourcesOf(LOOKUP_ROWS);
});

describe('the three steps', () => {
    test.each([
        ['  HeLLo ', 'exact', ['hello']],
        ['give   up', 'exact', ['give up']],
        ['my', 'exact', ['my', 'my-']],
        ['long time', 'exact', ['long time', 'longtime', 'long-time']],
        ['-gate', 'exact', ['-gate']],
        ['null', 'exact', ['null']],
        ['constructor', 'exact', ['constructor']],
        ['US', 'exact', ['US', 'us']],
        ['Us', 'exact', ['us', 'US']],
        ['ＵＳ', 'exact', ['US', 'us']],
        ['ﬁre', 'exact', ['fire']],
        ['soft\u00adware', 'exact', ['software']],
        ['\u200bapple\u00a0', 'exact', ['apple']],
        ['we’re', 'exact', ["we're", 'were']],
        ['DE\u0301JÀ VU', 'exact', ['déjà vu']],
        ["o'clock", 'exact', ['o’clock']],
        ['dvd', 'exact', ['ＤＶＤ']],
        ['two spaces', 'exact', ['two  spaces']],
        ['饺子', 'exact', ['饺子']],
        ['long_time', 'similar', ['longtime', 'long time', 'long-time']],
        ['stateoftheart', 'similar', ['state-of-the-art']],
        ['a\u2006ban\u2006don', 'similar', ['abandon']],
        ['naïve', 'similar', ['naive']],
        ['café', 'similar', ['cafe']],
        ['deja vu', 'similar', ['déjà vu']],
        ['“word?”', 'similar', ['word']],
        ['archi- tectures', 'similar', ['architectures']],
        ['hel%o', 'similar', ['helo']],
        ['abando', 'similar', ['abandon', 'abandoned']],
        ['he', 'similar', ['help', 'hello', 'helmet', 'Hel', 'hela', 'helo', 'helaa']],
        [LONG_HEADWORD, 'similar', [LONG_HEADWORD]],
        ['hello你好', 'similar', ['hello']],
        ['привет', 'none', []],
        ["'; drop table stardict;--", 'none', []],
        ['h_llo', 'none', []],
        ['', 'invalid', []],
        ['%', 'invalid', []],
        ['...', 'invalid', []],
        ['😀\ud800\0', 'invalid', []],
    ])('%j is %s: %j', async (query, kind, words) => {
        const result = await lookUp(sources, query);
        expect([result.kind, wordsOf(result)]).toEqual([kind, words]);
    });

    test('the result carries the normalised query', async () => {
        expect((await lookUp(sources, ' Give  ＵＰ ')).query).toBe('give up');
    });

    test('every headword opens by its stored spelling', async () => {
        for (const { word } of LOOKUP_ROWS) {
            expect(await openHeadword(sources, word)).toMatchObject({ kind: 'exact', entry: { word } });
        }
    });

    test('opening a word that is not stored takes the usual steps', async () => {
        expect(await openHeadword(sources, 'long  Time.')).toEqual(await lookUp(sources, 'long time.'));
        expect((await openHeadword(sources, '?')).kind).toBe('invalid');
        expect((await openHeadword(sources, 'x'.repeat(9999))).query).toBe('x'.repeat(64));
    });
});

test('of thousands of headwords with one strip key, the best by frq and then by word are listed', async () => {
    const crowd = Array.from({ length: 3000 }, (_, n) => ({
        word: `a${String.fromCharCode(0x6000 - n)}`,
        translation: '词',
    }));
    const crowded = await sourcesOf([
        ...crowd,
        { word: 'A型', translation: '型', frq: 9 },
        { word: 'a.', translation: '甲' },
    ]);
    const byWord = crowd.map(({ word }) => word).sort();
    expect(wordsOf(await lookUp(crowded, 'a-'))).toEqual(['A型', 'a.', ...byWord.slice(0, 18)]);
    expect(wordsOf(await lookUp(crowded, 'a.'))).toEqual(['a.', 'A型', ...byWord.slice(0, 19)]);
});

test.each([
    [' ＵＳ ', ['us', 'US']],
    ['long_time', []],
    ['...', []],
])('step 1 alone finds for %j: %j', async (query, words) => {
    expect((await findExact(sources, query)).map(({ word }) => word)).toEqual(words);
});
