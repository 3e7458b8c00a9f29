import { answerWhileTyping } from '@/lookup/while-typing';

import { sourcesOf } from '../../test/support/dictionary';

const listed = (rows) => rows.map(({ word }) => word);

// With this many ranked words, the unranked ones count as obscure.
const RANKED = Array.from({ length: 20_000 }, (_, n) => ({ word: `w${n}`, translation: 'n. 词', frq: 1000 + n }));

let sources;
beforeAll(async () => {
    sources = await sourcesOf([
        ...RANKED,
        { word: 'useful', translation: 'a. 有用的', frq: 900 },
        { word: 'usefullness', translation: 'n. 有用' },
        { word: 'receive', translation: 'v. 收到', frq: 500 },
        { word: 'give', translation: 'v. 给', frq: 50, exchange: 'p:gave' },
        { word: 'give up', translation: '放弃' },
    ]);
}, 30_000);

test.each([
    ['the start of a common word', 'rec', ['receive'], undefined],
    ['the start of a phrase', 'give u', ['give up'], undefined],
    ['no headword', 'recieve', [], 'receive'],
    ['only obscure headwords', 'usefull', ['usefullness'], 'useful'],
    ['a phrase in other words', 'gave it up', [], 'give up'],
    ['nothing', ' ', [], undefined],
])('for %s, %j suggests %j and first guesses %j', async (_, input, rows, guess) => {
    const answer = await answerWhileTyping(sources, input);
    expect([answer.kind, listed(answer.rows), answer.guesses[0]?.word]).toEqual(['suggestions', rows, guess]);
});

test('Chinese input gets its English words', async () => {
    expect(await answerWhileTyping(sources, '收到')).toMatchObject({ kind: 'chinese', rows: [{ word: 'receive' }] });
});
