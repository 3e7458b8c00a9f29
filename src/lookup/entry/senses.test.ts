import { chineseSenses } from '@/lookup/entry/senses';

const read = (translation) => chineseSenses(translation).map(({ part, text }) => `${part}: ${text}`);

test.each([
    ['vi.走;n.散步', ['intransitiveVerb: 走', 'noun: 散步']],
    ['v.放弃n.放纵，任性', ['verb: 放弃', 'noun: 放纵，任性']],
    ['n. 水 vt.& vi. 给…浇水', ['noun: 水', 'verb: 给…浇水']],
    ['n. 书(册)；vt. 预订（座位）', ['noun: 书(册)', 'transitiveVerb: 预订（座位）']],
    ['vt. 照顾... adj. 小心的', ['transitiveVerb: 照顾...', 'adjective: 小心的']],
])('several parts of speech on one line are several senses: %j', (translation, senses) => {
    expect(read(translation)).toEqual(senses);
});

test.each(['n. 名词（缩写为 n. 或 N）', 'n. 维生素a.', 'n. 上午 a.m.', 'n. 罗伊诉韦德案 Roe v. Wade'])(
    'an abbreviation that is no label starts no sense: %j',
    (translation) => expect(read(translation)).toHaveLength(1),
);
