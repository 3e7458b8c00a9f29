import { wordsOf } from '../../scripts/bench/lookup-inputs';
import { dictionaryOf } from '../../test/support/dictionary';
import { LOOKUP_ROWS } from '../../test/support/lookup-rows';
import { lookUp, openHeadword } from '@/lookup/look-up';
import { suggest } from '@/lookup/suggest';

const LONG_HEADWORD = LOOKUP_ROWS.find(({ word }) => word.length > 64).word;

let db;
beforeAll(async () => {
    db = await dictionaryOf(LOOKUP_ROWS);
});
afterAll(() => db.close());

const listed = (rows) => rows.map(({ word }) => word);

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
        const result = await lookUp(db, query);
        expect([result.kind, wordsOf(result)]).toEqual([kind, words]);
    });

    test('the result carries the normalised query', async () => {
        expect((await lookUp(db, ' Give  ＵＰ ')).query).toBe('give up');
    });

    test('every headword opens by its stored spelling', async () => {
        for (const { word } of LOOKUP_ROWS) {
            expect(await openHeadword(db, word)).toMatchObject({ kind: 'exact', entry: { word } });
        }
    });

    test('opening a word that is not stored takes the usual steps', async () => {
        expect(await openHeadword(db, 'long  Time.')).toEqual(await lookUp(db, 'long time.'));
        expect((await openHeadword(db, '?')).kind).toBe('invalid');
        expect((await openHeadword(db, 'x'.repeat(9999))).query).toBe('x'.repeat(64));
    });
});

describe('did you mean', () => {
    test.each([
        ['author’s', ['author']],
        ['she’ll', ['she']],
        ['results[12]', ['results']],
        ['surreptitiously—and', ['surreptitiously', 'and']],
        ['well—and', ['well', 'and']],
        ['half-asleep,', ['half', 'asleep']],
        ['looked forward to', ['look forward to']],
        ['pushed out', ['push out']],
        ['took part in', ['take part in']],
        ['made up my mind', ["make up one's mind"]],
        ['recieve mail', ['receive', 'mail']],
        ['my fire and the useful software to photograph', ['my', 'fire', 'useful', 'software', 'photograph']],
        ['untill', ['until']],
        ['teh', ['the']],
        ['went', []],
        ['nave', []],
        ['a ban don', []],
        ['qzxqzx', []],
        ['21st', []],
        ['x'.repeat(64), []],
    ])('%j offers %j', async (query, guesses) => {
        expect((await lookUp(db, query)).guesses).toEqual(guesses);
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
        ['take part on', 'take part in'],
    ])('%j is first corrected to %j', async (query, word) => {
        expect((await lookUp(db, query)).guesses[0]).toBe(word);
    });

    test('a word without a translation is never offered', async () => {
        for (const query of ['helaaa', 'helaa[1]']) {
            expect((await lookUp(db, query)).guesses).not.toContain('helaa');
        }
    });
});

describe('form of', () => {
    test.each([
        ['went', ['go']],
        ['lives', ['life', 'live']],
        ['does', ['do', 'doe']],
        ['are', ['be']],
        ['abandoned', ['abandon']],
        ['go', []],
    ])('%j is a form of %j', async (query, bases) => {
        expect(listed((await lookUp(db, query)).entry.bases)).toEqual(bases);
    });

    test('a base comes with its gloss, and corrects a wrong lemma', async () => {
        const { bases, forms } = (await lookUp(db, 'does')).entry;
        expect(bases[0]).toEqual({ word: 'do', gloss: 'v. 做' });
        expect(forms).toEqual([{ kind: 'lemma', word: 'do' }]);
    });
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
        const result = await lookUp(db, query);
        expect([result.kind, wordsOf(result)]).toEqual(['chinese', words]);
    });

    test('a whole sense comes before hundreds of commoner words that only contain the character', async () => {
        const partial = Array.from({ length: 1000 }, (_, n) => ({ word: `w${n}`, translation: 'n. 工人', frq: n + 1 }));
        const crowded = await dictionaryOf([...partial, { word: 'person', translation: 'n. 人', frq: 700 }]);
        expect(wordsOf(await lookUp(crowded, '人')).slice(0, 3)).toEqual(['person', 'w0', 'w1']);
    });

    test('everyday phrases are found by a whole sense, after the common words that list it', async () => {
        const full = await dictionaryOf([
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
        const small = await dictionaryOf([{ word: 'desert', translation: 'n. 沙漠\nvt. 遗弃, 放弃', frq: 1 }]);
        expect((await lookUp(small, '放弃')).rows).toEqual([{ word: 'desert', gloss: 'vt. 遗弃, 放弃' }]);
    });

    test.each(['鲸鱼', 'T台', '橙%'])('%j finds nothing', async (query) => {
        expect(await lookUp(db, query)).toMatchObject({ kind: 'none', guesses: [] });
    });
});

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
        expect(listed(await suggest(db, prefix))).toEqual(words);
    });

    test('a row without a translation shows its English definition', async () => {
        expect(await suggest(db, 'helaa')).toEqual([{ word: 'helaa', gloss: 'n. crude slang' }]);
    });

    test('an exam word comes before a slightly more frequent one, by the better of the two ranks', async () => {
        const exam = await dictionaryOf([
            { word: 'cab', translation: '车', frq: 3000 },
            { word: 'cable', translation: '缆', frq: 4000, tag: 'cet4' },
            { word: 'cabin', translation: '舱', frq: 9000, bnc: 2000 },
        ]);
        expect(listed(await suggest(exam, 'ca'))).toEqual(['cable', 'cabin', 'cab']);
    });
});
