import * as fc from 'fast-check';

import { findPhrasesIn } from '@/lookup/phrases/find-phrases-in';

import { dictionaryOf, sourcesOf } from '../../../test/support/dictionary';

const VERBS = Object.entries({
    give: 'p:gave/d:given',
    take: 'p:took/d:taken',
    make: 'p:made/d:made',
    do: 'p:did/d:done/i:doing/3:does',
    have: 'p:had/3:has',
    bite: 'p:bit',
    can: 'p:could',
    lay: 'p:laid',
    lose: 'p:lost',
    good: 'r:better/t:best',
}).map(([word, exchange]) => ({ word, translation: 'v. 词', exchange }));

const PHRASES = `give up; give sb up; give up doing; pick up; pick sb up; pick sth up; look forward to; look forward;
    looking forward to; look forward to sth.; take into account; play a role in; pay attention to; pay attention;
    to pay attention to...; be likely to; be supposed to; get better; carry out; carried out; depend on;
    make up one's mind; make up; take advantage of; take care of; care of; let the cat out of the bag; let out;
    enjoy oneself; do one's best; do your best; do good; provide sb with sth; so...that; not only ... but also;
    prefer A to B; decide to do sth; bite off more than one can chew; cannot help; in sb's shoes; back up; a lot;
    attach importance to; credit card; read in; book in; high school; in time; he is; to go; have sth on; lay for;
    one day; take up; take up the running; to one's name; at it; the weather; fuck off; pick me up;
    take in; take the lead`
    .split(/;\s+/)
    .map((word) => ({ word, translation: '短语' }));

let sources;
const found = async (text, from = sources) => (await findPhrasesIn(from, text)).map(({ word }) => word);

beforeAll(async () => {
    sources = await sourcesOf([
        ...VERBS,
        ...PHRASES,
        { word: 'red car', translation: '[网络] 红色汽车' },
        { word: 'rule out' },
    ]);
});

test.each([
    ['an object inside', 'gave it up', 'give up'],
    ['a long object inside', 'picked her old friend up', 'pick up'],
    ['an object, and more after', 'picked the parcel up last week', 'pick up'],
    ['an object before the rest', 'took this into account', 'take into account'],
    ['an auxiliary', 'was looking forward to', 'look forward to'],
    ['a form of "be"', 'are likely to', 'be likely to'],
    ['a short form of "be"', "they're not likely to", 'be likely to'],
    ['no "be"', 'seems likely to win', 'be likely to'],
    ['a question', 'was I supposed to', 'be supposed to'],
    ['a modifier inside', 'played an important role in', 'play a role in'],
    ['a plural for the article', 'plays important roles in society', 'play a role in'],
    ['a modifier after a plain verb', 'attach great importance to', 'attach importance to'],
    ['an adverb inside', 'depends heavily on', 'depend on'],
    ['other words around', 'please get better', 'get better'],
    ['an object after', 'took advantage of them', 'take advantage of'],
    ['a set phrase before a preposition', 'took the lead in', 'take the lead'],
    ['a plain object before the same word', 'took the dog in', 'take in'],
    ['an inflected headword', 'carried out', 'carry out'],
    ['a plural noun', 'credit cards', 'credit card'],
    ["the user's placeholder", 'pay attention to sth.', 'pay attention to'],
    ["the user's other placeholder", 'depend on sb', 'depend on'],
    ["the user's placeholders inside", 'pick sb./sth. up', 'pick up'],
    ["the user's possessive", "make up sb's mind", "make up one's mind"],
    ["the dictionary's possessive", 'made up her mind', "make up one's mind"],
    ['a plural possessive', "in others' shoes", "in sb's shoes"],
    ['a reflexive', 'enjoyed themselves', 'enjoy oneself'],
    ["the dictionary's placeholders", 'provided the students with books', 'provide sb with sth'],
    ['letters as placeholders', 'I prefer tea to coffee', 'prefer A to B'],
    ['"to do sth"', 'decided to leave', 'decide to do sth'],
    ['a frame', 'so tired that he slept', 'so...that'],
    ['a frame with spaces', 'not only cheap but also good', 'not only ... but also'],
    ['an idiom', 'she let the cat out of the bag today', 'let the cat out of the bag'],
    ['"one" for the subject', 'bit off more than he could chew', 'bite off more than one can chew'],
    ['"cannot"', "couldn't help laughing", 'cannot help'],
    ['"doing" as a verb', 'was doing her best', "do one's best"],
    ['a particle as a verb', 'back it up', 'back up'],
    ['one word and "a"', 'he smokes a lot', 'a lot'],
    ['capitals and quotes', '“GAVE IT UP,”', 'give up'],
])('%s: "%s" leads with "%s"', async (_, text, headword) => {
    expect((await found(text))[0]).toBe(headword);
});

test.each([
    'she read the book in the garden',
    'a high quality school',
    'in the time that was left',
    'he is a doctor',
    'they want to go home',
    'the weather is nice',
    'my brother has a red car',
    'has a chip on his shoulder',
    'laid a foundation for',
    'she worked all day',
    "to mention Daisy's name",
    'he stared at it sadly',
    'what she gave, up to now',
    'give',
    '',
])('"%s" has no phrase', async (text) => {
    expect(await found(text)).toEqual([]);
});

test('other notations and mere pieces of a phrase are left out', async () => {
    expect(await found('took good care of')).toEqual(['take care of']);
    expect(await found('made up her mind')).toEqual(["make up one's mind"]);
    expect(await found('did her best')).toEqual(["do one's best"]);
    expect(await found('picked him up')).toEqual(['pick up', 'pick sb up']);
    expect(await found('picked it up')).toEqual(['pick up', 'pick sth up']);
    expect(await found('pay attention to sth')).toEqual(['pay attention to', 'pay attention']);
});

test('a headword leads to its plainer form, but not to its pieces or other notations', async () => {
    expect(await found('pick me up')).toEqual(['pick up', 'pick sb up']);
    expect(await found('looking forward to')).toEqual(['look forward to']);
    expect(await found('look forward to')).toEqual([]);
    expect(await found('Take care of')).toEqual([]);
});

test('each phrase of a text is found, with its gloss', async () => {
    expect(await findPhrasesIn(sources, 'gave up smoking, took up running')).toEqual([
        { word: 'give up', gloss: '短语' },
        { word: 'take up', gloss: '短语' },
    ]);
});

test('offensive and untranslated phrases are never offered', async () => {
    expect(await found('fucked off')).toEqual([]);
    expect(await found('ruled it out')).toEqual([]);
});

test('a two-column list borrows irregular forms from the bundled data', async () => {
    const list = { dictionary: await dictionaryOf(PHRASES), bundled: sources.dictionary };
    expect(await found('gave it up', list)).toEqual(['give up']);
    expect(await found('depended on them', list)).toEqual(['depend on']);
});

test.each([
    ['lose one’s temper', 'lost his temper'],
    ['Put\u00a0Off', 'put it off'],
    ['stop…from…', 'stopped him from going'],
    ["pull sb.'s leg", 'pulling my leg'],
    ['look forward to (doing) sth.', 'looked forward to the trip'],
    ['take sb./sth.  away', 'take them away'],
])('a list that writes "%s" is found in "%s"', async (word, text) => {
    expect(await found(text, await sourcesOf([{ word, translation: '短语' }, ...VERBS]))).toEqual([word]);
});

test('a large dictionary finds its technical terms without phrase keys', async () => {
    const filler = Array.from({ length: 100_000 }, (_, index) => ({ word: `w${index}`, translation: '词' }));
    const large = await sourcesOf([
        ...VERBS,
        ...filler,
        { word: 'stem cell', translation: '[医] 干细胞' },
        { word: 'sign up', translation: '[经] 签约' },
        { word: 'law of the sea', translation: '[法] 海洋法' },
    ]);
    expect(await large.dictionary.all('SELECT word FROM dict_phrase_keys')).toEqual([]);
    expect(await found('human stem cells', large)).toEqual(['stem cell']);
    expect(await found('signed me up', large)).toEqual(['sign up']);
    expect(await found('laws of the sea', large)).toEqual(['law of the sea']);
}, 30_000);

test('any text gives at most three different headwords, and never itself', async () => {
    const headwords = PHRASES.map(({ word }) => word);
    const word = fc.constantFrom(...headwords.join(' ').split(' '), 'gave', 'her', ',', '"', "'", '\\', '…', '7');
    const text = fc.oneof(
        fc.array(word, { maxLength: 20 }).map((words) => words.join(' ')),
        fc.string(),
    );
    await fc.assert(
        fc.asyncProperty(text, async (input) => {
            const words = await found(input);
            expect(words.length).toBeLessThanOrEqual(3);
            expect(words).toEqual([...new Set(words)].filter((one) => headwords.includes(one) && one !== input));
        }),
        { seed: 1, numRuns: 300 },
    );
});
