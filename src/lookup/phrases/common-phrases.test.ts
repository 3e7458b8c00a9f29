import { findPhrasesOf, suggestPhrases } from '@/lookup/phrases/common-phrases';

import { openSqlite } from '../../../scripts/node/sqlite';
import { addCommonPhrases } from '../../../scripts/sample/everyday-phrases';
import { dictionaryOf, importContent } from '../../../test/support/dictionary';

const RANKING = ['look for', 'put off', 'look up', 'take into account', 'look up to', 'make friends', 'look after'];

const HEADWORDS =
    `look; look about; look for; look sth up; look up; look up...; look up to; take a look; put off; put by;
    take into account; make friends; looking glass; look like shit; long-time friend; long time no see`.split(/;\s+/);

let sources;
const wordsOf = async (rows) => (await rows).map(({ word }) => word);

beforeAll(async () => {
    const { path } = await importContent('word,translation,exchange\nfriend,朋友,s:friends\n');
    const bundled = openSqlite(path);
    await addCommonPhrases(bundled, RANKING);
    const dictionary = await dictionaryOf([
        ...HEADWORDS.map((word) => ({ word, translation: '意思' })),
        { word: 'look box', translation: '[机] 观察孔' },
        { word: 'look out' },
    ]);
    sources = { dictionary, bundled };
});

describe("an entry's phrases", () => {
    test('are the ranked ones that the dictionary has, then its own, each in one notation', async () => {
        expect(await wordsOf(findPhrasesOf(sources, 'look'))).toEqual([
            'look for',
            'look up',
            'look up to',
            'look about',
            'take a look',
            'look box',
        ]);
    });

    test('have the word anywhere, also in the plural', async () => {
        expect(await findPhrasesOf(sources, 'Account')).toEqual([{ word: 'take into account', gloss: '意思' }]);
        expect(await wordsOf(findPhrasesOf(sources, 'friend'))).toEqual(['make friends', 'long-time friend']);
    });

    test('of a phrase are the longer ones', async () => {
        expect(await wordsOf(findPhrasesOf(sources, 'look up'))).toEqual(['look up to']);
        expect(await wordsOf(findPhrasesOf(sources, 'long-time'))).toEqual(['long time no see', 'long-time friend']);
    });

    test.each(['-look', 'look.', '看', '', "' OR 1 --"])('of "%s" are none', async (word) => {
        expect(await findPhrasesOf(sources, word)).toEqual([]);
    });

    test('are at most 20', async () => {
        const rows = Array.from({ length: 90 }, (_, index) => ({ word: `look n${index}`, translation: '看' }));
        expect(await findPhrasesOf({ ...sources, dictionary: await dictionaryOf(rows) }, 'look')).toHaveLength(20);
    });
});

test('a space suggests the ranked phrases that the dictionary has', async () => {
    expect(await wordsOf(suggestPhrases(sources, 'look '))).toEqual(['look for', 'look up', 'look up to']);
    expect(await wordsOf(suggestPhrases(sources, 'look up '))).toEqual(['look up to']);
    expect(await wordsOf(suggestPhrases(sources, 'put '))).toEqual(['put off']);
    expect(await suggestPhrases(sources, 'loo ')).toEqual([]);
});
