import { lookUp } from '@/lookup/look-up';

import { wordsOf } from '../../../scripts/bench/lookup-inputs';
import { sourcesOf } from '../../../test/support/dictionary';
import { LOOKUP_ROWS } from '../../../test/support/lookup-rows';

let sources;
beforeAll(async () => {
    sources = await sourcesOf(LOOKUP_ROWS);
});

describe('Chinese input', () => {
    test.each([
        ['苹果', ['apple', 'cider']],
        ['“苹 果”。', ['apple', 'cider']],
        ['放弃', ['abandon', 'go', 'waiver']],
        ['高兴', ['glad']],
        ['高兴地', ['glad']],
        ['T恤', ['T-shirt']],
    ])('%j lists %j', async (query, words) => {
        const result = await lookUp(sources, query);
        expect([result.kind, wordsOf(result)]).toEqual(['chinese', words]);
    });

    test('a whole sense comes before hundreds of commoner words that only contain the character', async () => {
        const partial = Array.from({ length: 1000 }, (_, n) => ({ word: `w${n}`, translation: 'n. 工人', frq: n + 1 }));
        const crowded = await sourcesOf([...partial, { word: 'person', translation: 'n. 人', frq: 700 }]);
        expect(wordsOf(await lookUp(crowded, '人')).slice(0, 3)).toEqual(['person', 'w0', 'w1']);
    });

    test('everyday phrases are found by a whole sense, after the common words that list it', async () => {
        const full = await sourcesOf([
            ...Array.from({ length: 20_000 }, (_, n) => ({ word: `w${n}`, translation: 'n. 词', frq: n + 1 })),
            { word: 'tend', translation: 'v. 倾向, 照顾', frq: 900 },
            { word: 'caretaker', translation: 'n. 照顾者', frq: 9000 },
            { word: 'look after', translation: '目送, 照顾' },
            { word: 'cell phone', phonetic: 'sel fəʊn', translation: 'n. 手机' },
            { word: 'hand machine', translation: '手机' },
        ]);
        expect(wordsOf(await lookUp(full, '照顾'))).toEqual(['tend', 'look after', 'caretaker']);
        expect(wordsOf(await lookUp(full, '手机'))).toEqual(['cell phone']);
    });

    test("a row's gloss is the line that has the term", async () => {
        const small = await sourcesOf([{ word: 'desert', translation: 'n. 沙漠\nvt. 遗弃, 放弃', frq: 1 }]);
        expect((await lookUp(small, '放弃')).rows).toMatchObject([{ word: 'desert', gloss: 'vt. 遗弃, 放弃' }]);
    });

    test.each(['鲸鱼', 'T台', '橙%'])('%j finds nothing', async (query) => {
        expect(await lookUp(sources, query)).toMatchObject({ kind: 'none', guesses: [] });
    });
});
