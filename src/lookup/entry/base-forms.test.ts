import { lookUp } from '@/lookup/look-up';

import { sourcesOf } from '../../../test/support/dictionary';

// The links copy the kinds of fault that ECDICT has. The glosses are model-written.
const row = (word, frq, exchange, translation = 'n. 词', fields = {}) => ({
    word,
    frq,
    exchange,
    translation,
    ...fields,
});
const ROWS = [
    row('go', 35, 'p:went/d:gone'),
    row('GO', 0),
    row('went', 0, '0:go/1:p', 'go的过去式'),
    row('life', 110, 's:lives'),
    row('live', 210, '3:lives/i:living'),
    row('lives', 0, '0:life/1:s'),
    row('do', 18, '3:does'),
    row('doe', 12000, 's:does'),
    row('does', 0, '0:doe/1:s'),
    row('be', 2),
    row('was', 0, '', 'be的过去式'),
    row('encounter', 2500, 'p:encountered/d:encountered', 'vt. 遇见\nn. 相遇', {
        phonetic: "in'kaunt\u04d9",
        collins: 3,
        oxford: 1,
        tag: 'cet4 ky',
    }),
    row('encountered', 0, '0:encounter/1:dp'),
    row('build', 400, 'i:building'),
    row('building', 500, '0:build/1:i'),
    row('see', 60, 'p:saw'),
    row('saw', 7000),
    row('will', 40, 'i:willing'),
    row('willing', 1500),
    row('numb', 9300, 'r:number'),
    row('number', 200, '0:numb/1:r'),
    row('bathe', 7500, 'i:bathing'),
    row('bathing', 12000, '0:bthe/1:i/i:bathing'),
    row('color', 400),
    row('colore', 0),
    row('colored', 5000, '0:colore/1:dp'),
    row('bias', 3900),
    row('biases', 0, '0:biase/1:s3', 'n. 偏见( bias的名词复数 )'),
    row('zorbed', 0, '0:zorbe/1:p'),
    row('sample', 1300, 's:samples'),
    row('suffer', 1000),
    row('samples', 0, '0:sample/1:s3', 'n. 样品（suffer的复数形式）'),
    row('aid', 1600, 's:aids'),
    row('AIDS', 1800, '0:aid/1:s3'),
    row('new', 80),
    row('news', 570),
    row('put', 150, 'd:put/0:put/1:dp/p:put/i:putting/3:puts'),
    row('putting green', 0),
    row('run', 200, '3:runs/i:/d:run/x:y/p/s:a:b/0:run/1:pd/p:ran/p:ran'),
    row('ran', 0),
    row('carry', 300, 'p:carried/d:carried'),
    row('take', 60, 'p:took'),
    ...'carry out|carried out|take place|took place|look for|looking for|live room|living room|human right|human rights'
        .split('|')
        .map((phrase) => row(phrase, 0)),
];

let sources;
beforeAll(async () => {
    sources = await sourcesOf(ROWS);
});

const entryOf = async (query) => (await lookUp(sources, query)).entry;

test.each([
    ['went', ['go: past, before']],
    ['lives', ['life: plural, before', 'live: thirdPerson, before']],
    ['does', ['do: thirdPerson, before', 'doe: plural, footnote']],
    ['was', ['be: past, before']],
    ['building', ['build: presentParticiple, after']],
    ['saw', ['see: past, before']],
    ['willing', ['will: presentParticiple, after']],
    ['number', ['numb: comparative, footnote']],
    ['colored', ['color: past pastParticiple, after']],
    ['biases', ['bias: plural, before']],
    ['samples', ['sample: plural, before']],
    ['aids', ['aid: plural, before']],
    ['carried out', ['carry out: past pastParticiple, after']],
    ['took place', ['take place: past, after']],
    ['looking for', ['look for: presentParticiple, after']],
    ['human rights', ['human right: plural, after']],
    ['living room', []],
    ['news', []],
    ['go', []],
])('%j is a form of %j', async (query, bases) => {
    const shown = (await entryOf(query)).bases.map(
        (base) => `${base.word}: ${base.kinds.join(' ')}, ${base.placement}`,
    );
    expect(shown).toEqual(bases);
});

test('a base comes with its phonetic, marks and whole meaning', async () => {
    expect((await entryOf('encountered')).bases).toEqual([
        {
            word: 'encounter',
            gloss: 'vt. 遇见; n. 相遇',
            kinds: ['past', 'pastParticiple'],
            placement: 'before',
            phonetic: expect.stringContaining('kauntə'),
            stars: 3,
            oxford: true,
            tags: ['cet4', 'ky'],
            chinese: [
                { part: 'transitiveVerb', field: null, text: '遇见' },
                { part: 'noun', field: null, text: '相遇' },
            ],
        },
    ]);
});

test.each([
    ['does', ['do']],
    ['bathing', ['bathe']],
    ['colored', ['color']],
    ['biases', ['bias']],
    ['number', ['numb']],
    ['zorbed', []],
    ['put', []],
])('the lemma of %j is %j', async (query, lemmas) => {
    const { forms } = await entryOf(query);
    expect(forms.filter(({ kind }) => kind === 'lemma').map(({ word }) => word)).toEqual(lemmas);
});

test('a form is a link unless it is the headword itself or would find nothing', async () => {
    expect((await entryOf('put')).forms.map(({ word, isLink }) => [word, isLink])).toEqual([
        ['put', false],
        ['put', false],
        ['putting', true],
        ['puts', false],
    ]);
    expect((await lookUp(sources, 'putting')).kind).toBe('similar');
});

test('forms come in table order, without malformed pairs, repeats or form types', async () => {
    expect((await entryOf('run')).forms.map(({ kind, word }) => [kind, word])).toEqual([
        ['past', 'ran'],
        ['pastParticiple', 'run'],
        ['thirdPerson', 'runs'],
    ]);
});
