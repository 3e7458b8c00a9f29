import { lookUp } from '@/lookup/look-up';

import { watchedSources } from '../../scripts/bench/recording';
import { dictionaryOf, sourcesOf } from '../../test/support/dictionary';
import { LOOKUP_ROWS } from '../../test/support/lookup-rows';

// The glosses are model-written.
const row = (word, frq, exchange, fields = {}) => ({ word, frq, exchange, translation: 'n. 词', ...fields });
const unranked = (words) => words.split('|').map((word) => row(word));
const ROWS = [
    ...LOOKUP_ROWS,
    row('give', 90, 'p:gave'),
    row('teach', 600, 'p:taught/d:taught'),
    row('occur', 700, 'p:occurred'),
    row('potato', 2200, 's:potatoes'),
    row('thy', 10000, 'r:thier'),
    row('thier', 0, '0:thy/1:r'),
    row('occured', 0, '0:occure/1:pd', { phonetic: 'əkɜːd', definition: 'v. happened', translation: 'occur的过去式' }),
    row('potatos', 0, '0:potato/1:s'),
    row('belt', 2300, 's:belts'),
    row('pelt', 12000, 's:pelts', { definition: 'n. an animal skin' }),
    row('pelts', 0, '0:pelt/1:s', { phonetic: 'pelts', definition: 'n. an animal skin' }),
    row('Past.', 0, '', { translation: '[医] 菌名' }),
    row('Hal', 0, '', { translation: 'n. 人名' }),
    row('shit', 3000),
    ...'their an in it up people most past government header parse skim follow fellow nation action front shirt id by allot'
        .split(' ')
        .map((word, place) => row(word, 30 + place * 40)),
    ...unranked('taught|occurred|potatoes|belts|gave|rave it up|in front|infront|a lot|alot|well-known'),
];

let sources;
beforeAll(async () => {
    const dictionary = await dictionaryOf(ROWS);
    sources = { dictionary, bundled: dictionary };
});

const guessesFor = async (query, from = sources) => (await lookUp(from, query)).guesses.map(({ word }) => word);

describe.each([
    [
        'pastes',
        [
            ['author’s', ['author']],
            ['she’ll', ['she']],
            ['results[12]', ['results']],
            ['half-asleep,', ['half', 'asleep']],
            ['past.', ['past']],
            ['govern-\nment[3]', ['government']],
            ['well-\nknown[3]', ['well-known']],
            ['parseTableHeader', ['parse', 'table', 'header']],
            ['parseTableById', ['parse', 'table', 'id']],
            ['21st', []],
        ],
    ],
    [
        'running text',
        [
            ['surreptitiously—and', ['surreptitiously']],
            ['an apple in the cider', ['apple', 'cider']],
            ['and—the', ['and', 'the']],
            ['pushed out', ['push out']],
            ['gave it up', ['give up']],
            ['recieve mail', ['receive', 'mail']],
            ['half-aslep', ['half', 'asleep']],
            ['fire fires and the useful software to photograph', ['fire', 'useful', 'software', 'photograph']],
            ['a ban don', []],
        ],
    ],
    [
        'unknown letters',
        [
            ['f?llow', ['follow', 'fellow']],
            ['“F？llow?”', ['follow', 'fellow']],
            ['*tion', ['nation', 'action', 'documentation']],
            ['follow?', ['follow']],
            ['sh*t', ['shirt']],
            ['q?q', []],
        ],
    ],
    [
        'correct words and noise',
        [
            ['went', []],
            ['nave', []],
            ['pelts', []],
            ['Hal', []],
            ['qzxqzx', []],
            ['x'.repeat(64), []],
        ],
    ],
])('%s', (_, cases) => {
    test.each(cases)('%j offers %j', async (query, guesses) => {
        expect(await guessesFor(query)).toEqual(guesses);
    });
});

test.each([
    ['recieve', 'receive'],
    ['“Recieve,”', 'receive'],
    ['usefull', 'useful'],
    ['wierd', 'weird'],
    ['acomodate', 'accommodate'],
    ['fotograf', 'photograph'],
    ['documtation', 'documentation'],
    ['w0rd', 'word'],
    ['abandonned', 'abandoned'],
    ['cassowarry', 'cassowary'],
    ['look forwrd to', 'look forward to'],
    ['looked forwrd to', 'look forward to'],
    ['well-knwon', 'well-known'],
    ['took', 'take'],
    ['teached', 'taught'],
    ['skimmable', 'skim'],
    ['unskimmable', 'skim'],
    ['usefulsoftware', 'useful'],
])('%j is first corrected to %j', async (query, word) => {
    expect((await guessesFor(query))[0]).toBe(word);
});

test.each([
    ['untill', 'until'],
    ['teh', 'the'],
    ['thier', 'their'],
    ['occured', 'occurred'],
    ['potatos', 'potatoes'],
    ['infront', 'in front'],
    ['alot', 'a lot'],
])('the headword %j opens, offers %j, and does not lead with a base', async (query, word) => {
    const { entry, guesses } = await lookUp(sources, query);
    expect([entry.word, guesses[0]]).toEqual([query, { word, gloss: 'n. 词' }]);
    expect(entry.bases.filter(({ placement }) => placement !== 'footnote')).toEqual([]);
});

test.each([
    ['helaa', ['helaaa', 'helaa[1]']],
    ['shit', ['shitt', 'useful shit', 's?it']],
])('%j is never offered', async (word, queries) => {
    for (const query of queries) {
        expect(await guessesFor(query)).not.toContain(word);
    }
});

test('input without a space takes at most five statements, and an exact hit three', async () => {
    for (const query of ['recieve[3]', 'half-aslep', 'parseTabelHeader', 'f?llow', 'teached', 'thier', 'give up']) {
        let statements = 0;
        const { kind } = await lookUp(
            watchedSources(sources, () => statements++),
            query,
        );
        expect([query, statements <= (kind === 'exact' ? 3 : 5)]).toEqual([query, true]);
    }
});

describe('a two-column class list', () => {
    let classList;
    beforeAll(async () => {
        const words = ['fellow', 'go', 'accommodate', 'useful', 'push'];
        classList = { ...sources, dictionary: await dictionaryOf(words.map((word) => ({ word, translation: '词' }))) };
    });

    test.each([
        ['follow', []],
        ['useful follow', ['useful']],
        ['went', ['go']],
        ['pushed', ['push']],
        ['acomodate', ['accommodate']],
        ['f?llow', ['fellow']],
    ])('%j offers %j', async (query, guesses) => {
        expect(await guessesFor(query, classList)).toEqual(guesses);
    });
});

test('a strip key that very many headwords share still gives its word', async () => {
    const crowd = Array.from({ length: 300 }, (_, index) => row(`fire${String.fromCharCode(0x4e00 + index)}`));
    const dictionary = await dictionaryOf([...crowd, row('fire', 600)]);
    expect((await guessesFor('fier', { ...sources, dictionary }))[0]).toBe('fire');
    expect(await guessesFor('fire’s', { ...sources, dictionary })).toEqual(['fire']);
    expect((await dictionary.all('SELECT word FROM dict_words')).length).toBeLessThan(30);
});

test('an abbreviation that is typed in capitals is not doubted, although the data has it in lowercase', async () => {
    const small = await sourcesOf([
        { word: 'use', translation: 'v. 用', frq: 90 },
        { word: 'usb', translation: 'abbr. 通用串行总线' },
        ...Array.from({ length: 20_000 }, (_, n) => ({ word: `w${n}`, translation: 'n. 词', frq: 1000 + n })),
    ]);
    expect(await lookUp(small, 'USB')).toMatchObject({ kind: 'exact', guesses: [] });
    expect(await lookUp(small, 'usb')).toMatchObject({ kind: 'exact', guesses: [{ word: 'use' }] });
}, 30_000);
