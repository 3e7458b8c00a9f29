import { describeEntry } from '@/lookup/entry/entry-detail';
import { glossOf } from '@/lookup/entry/senses';

const EMPTY = { phonetic: null, definition: null, translation: null, pos: null, tag: null, exchange: null };
const detail = (fields) => describeEntry({ word: 'run', ...EMPTY, ...fields });
const lines = (senses) => senses.map(({ part, field, text }) => [part, field, text]);

test('missing and empty fields show as nothing', () => {
    const nothing = {
        phonetic: null,
        stars: 0,
        oxford: false,
        shares: [],
        tags: [],
        chinese: [],
        english: [],
    };
    expect(detail({})).toMatchObject(nothing);
    expect(detail(Object.fromEntries(Object.keys(EMPTY).map((name) => [name, ' '])))).toMatchObject(nothing);
});

test('numbers out of range are brought into it, and tags keep their order', () => {
    expect(detail({ collins: 9, oxford: 3000, tag: ' gre  sat gre' })).toMatchObject({
        stars: 5,
        oxford: true,
        tags: ['gre', 'sat'],
    });
    expect(detail({ collins: -1 }).stars).toBe(0);
});

test('shares keep their order, name unknown codes raw and skip malformed parts', () => {
    expect(detail({ pos: 'v:54/j:40/oops/n:/z:6' }).shares).toEqual([
        { part: 'verb', label: 'v', percent: 54 },
        { part: 'adjective', label: 'j', percent: 40 },
        { part: null, label: 'z', percent: 6 },
    ]);
});

test('Chinese lines give up their part of speech and field', () => {
    const translation =
        ' vt. 经营\r\na.快的\n\n[医] 流出\nn. [计] 运行\nvt.& vi. 跑\nn. & adj. 长跑(的)\nun. 尾部\npl. 孩子\n[1] 见上';
    expect(lines(detail({ translation }).chinese)).toEqual([
        ['transitiveVerb', null, '经营'],
        ['adjective', null, '快的'],
        [null, '医', '流出'],
        ['noun', '计', '运行'],
        ['verb', null, '跑'],
        [null, null, 'n. & adj. 长跑(的)'],
        [null, null, '尾部'],
        [null, null, 'pl. 孩子'],
        [null, null, '[1] 见上'],
    ]);
});

test('English lines are labelled with or without a dot, and hard wraps are joined', () => {
    const definition =
        'n a race\ns. quick\nr fast\na moving\nv. t. To drive along\n   a road.\nimp. of Rin\nconstructor. x';
    expect(lines(detail({ definition }).english)).toEqual([
        ['noun', null, 'a race'],
        ['adjective', null, 'quick'],
        ['adverb', null, 'fast'],
        ['adjective', null, 'moving'],
        ['transitiveVerb', null, 'To drive along a road.'],
        [null, null, 'imp. of Rin'],
        [null, null, 'constructor. x'],
    ]);
});

test('a leading "a" is the article unless the word is an adjective', () => {
    expect(lines(detail({ definition: 'a short race', translation: 'n. 短跑' }).english)).toEqual([
        [null, null, 'a short race'],
    ]);
    expect(lines(detail({ definition: 'a melted', translation: 'a. 熔化的' }).english)).toEqual([
        ['adjective', null, 'melted'],
    ]);
});

test('an undecoded \\n splits senses, but not other text', () => {
    const { chinese } = detail({ translation: 'n. 跑\\nvi. 奔\\r\\n[计] 运行 C:\\new' });
    expect(chinese.map(({ text }) => text)).toEqual(['跑', '奔', '运行 C:\\new']);
});

test('a gloss is one line that prefers general senses', () => {
    expect(glossOf('n. 苹果\n[医] 苹果属\nv. 摘')).toBe('n. 苹果; v. 摘');
    expect(glossOf('[医] 结石')).toBe('[医] 结石');
    expect(glossOf('𠮷'.repeat(100))).toBe(`${'𠮷'.repeat(39)}…`);
    expect(glossOf(null)).toBe('');
});
