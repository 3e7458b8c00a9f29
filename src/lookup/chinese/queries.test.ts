import { readQueries } from '@/lookup/chinese/queries';

import { cedictOf } from '../../../test/support/cedict';

// The entries are model-written, in CC-CEDICT's format.

async function read(entries, text) {
    const [queries] = await readQueries(await cedictOf(entries), [text]);
    return queries;
}

describe("CC-CEDICT's meanings", () => {
    test.each([
        ['a pet/CL:隻|只[zhi1],條|条[tiao2]', ['a pet']],
        ['a pet (CL:隻|只[zhi1])/Taiwan pr. [ci4]/also written 辭|辞[ci2]', ['a pet']],
        ['see also 辭|辞[ci2]/(Tw) see 字[zi4]/(bound form) a line', ['a line']],
        ['abbr. for 詞語|词语[ci2 yu3], wording', ['wording']],
        ['a verse (abbr. for 詩詞|诗词[shi1 ci2] (old))', ['a verse']],
        ['half a 兩|两[liang3]', ['half a 两']],
        ['(derog.) foreigner/Jap; Nip/to fuck (vulgar)', ['(derog.) foreigner']],
        ['dick; penis', ['penis']],
        ['cock; rooster', ['cock; rooster']],
    ])('%j shows as %j', async (english, meanings) => {
        const { whole } = await read(`詞 词 [ci2] /${english}/`, '词');
        expect(whole.terms).toEqual([{ word: '词', pinyin: 'cí', meanings }]);
    });

    test('the usual pronunciation comes first, and a surname is left out', async () => {
        const entries = `
            跑 跑 [Pao3] /surname Pao/
            跑 跑 [pao2] /to scrape/to dig/
            跑 跑 [pao3] /to race/`;
        expect((await read(entries, '跑')).whole.terms.map(({ pinyin }) => pinyin)).toEqual(['pǎo', 'páo']);
    });

    test('a word that only points at another takes its meanings', async () => {
        const entries = `
            女孩 女孩 [nu:3 hai2] /lass/
            女孩兒 女孩儿 [nu:3 hai2 r5] /erhua variant of 女孩[nu:3 hai2]/`;
        expect((await read(entries, '女孩兒')).whole.terms).toEqual([
            { word: '女孩儿', pinyin: 'nǚ háir', meanings: ['lass'] },
        ]);
    });
});

test('a character that is also a simplified one is converted only in the words that need it', async () => {
    const entries = `
        乾 乾 [qian2] /heaven/
        乾 干 [gan1] /arid/
        乾杯 干杯 [gan1 bei1] /bottoms up/
        乾坤 乾坤 [qian2 kun1] /the cosmos/`;
    const words = await Promise.all(['乾杯', '乾坤', '乾'].map(async (text) => (await read(entries, text)).whole.word));
    expect(words).toEqual(['干杯', '乾坤', '乾']);
});

test.each([
    ['研究生命', ['研究', '生命']],
    ['遇到了', ['遇到']],
])('%s is divided into the fewest and most even words, apart from grammar words', async (text, words) => {
    const entries = '研究 研究生 生命 命 遇 遇到 到了 了'.split(' ').map((word) => `${word} ${word} [a1] /a meaning/`);
    expect((await read(entries.join('\n'), text)).inside.map(({ word }) => word)).toEqual(words);
});
