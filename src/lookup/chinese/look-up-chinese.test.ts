import { MAX_CORE_WORDS } from '@/dictionary-file/derived/core-words';
import { lookUp } from '@/lookup/look-up';

import { wordsOf } from '../../../scripts/bench/lookup-inputs';
import { openSqlite } from '../../../scripts/node/sqlite';
import { cedictOf } from '../../../test/support/cedict';
import { dictionaryOf, importContent } from '../../../test/support/dictionary';

// The entries of both dictionaries are model-written, in the formats of the real ones.

const CEDICT = `
    錢 钱 [qian2] /cash; money/
    雞蛋 鸡蛋 [ji1 dan4] /(hen's) egg/
    高鐵 高铁 [gao1 tie3] /high-speed train/
    吃飯 吃饭 [chi1 fan4] /to eat/
    放棄 放弃 [fang4 qi4] /to give up; to abandon/
    圖書館 图书馆 [tu2 shu1 guan3] /public library; library/
    目的地 目的地 [mu4 di4 di4] /destination/
    目的 目的 [mu4 di4] /aim/
    成功 成功 [cheng2 gong1] /to succeed; success/
    迅速 迅速 [xun4 su4] /quick/
    重要 重要 [zhong4 yao4] /weighty/
    提高 提高 [ti2 gao1] /to make better; to improve/
    很 很 [hen3] /very/
    不 不 [bu4] /not/
    我 我 [wo3] /me/
    了 了 [le5] /(marks a change)/
    工作 工作 [gong1 zuo4] /job/
    描述 描述 [miao2 shu4] /description/
    叔叔 叔叔 [shu1 shu5] /younger uncle/
    洗衣機 洗衣机 [xi3 yi1 ji1] /laundry machine/
    黑人 黑人 [hei1 ren2] /black person/an illegal/
    中國人 中国人 [Zhong1 guo2 ren2] /a Chinese national/
    T恤 T恤 [T xu4] /tee/
    卡拉OK 卡拉OK [ka3 la1 O K] /karaoke/
    維生素 维生素 [wei2 sheng1 su4] /vitamin/
    普遍 普遍 [pu3 bian4] /general/`;

const ranked = (word, frq, translation, fields = {}) => ({ word, frq, translation, ...fields });
const unranked = (word, translation, fields = {}) => ({ word, translation, ...fields });

const ROWS = [
    ranked('money', 230, 'n. 金钱, 财富, 钱'),
    ranked('rhino', 9000, 'n. 钱, 犀牛'),
    ranked('egg', 1400, 'n. 蛋, 卵'),
    ranked('eat', 540, 'v. 吃'),
    ranked('dinette', 30000, 'n. 供吃饭的小间'),
    ranked('highchair', 30000, 'n. 高脚椅(小孩, 吃饭, 用的)'),
    ranked('abandon', 2100, 'vt. 放弃, 抛弃', { exchange: 'p:abandoned' }),
    ranked('desert', 900, 'n. 沙漠\nvt. 遗弃, 逃离, 擅离职守, 抛下不管, 放弃'),
    ranked('waiver', 800, 'n. 自动放弃'),
    unranked('abandoned', 'v. 放弃( abandon的过去式 )', { exchange: '0:abandon/1:p' }),
    unranked('give up', '停止, 放弃'),
    ranked('library', 2000, 'n. 图书馆'),
    unranked('labrary', 'n. 图书馆'),
    ranked('bookstore', 7000, 'n. 书馆'),
    ranked('destination', 3700, 'n. 目的地'),
    ranked('aim', 900, 'n. 目的'),
    ranked('success', 780, 'n. 成功'),
    ranked('successful', 1000, 'a. 成功的'),
    ranked('successfully', 3200, 'adv. 成功'),
    ranked('quick', 1300, 'a. 迅速的'),
    ranked('quickly', 1400, 'adv. 很快地'),
    ranked('importance', 200, 'n. 重要'),
    ranked('important', 270, 'a. 重要的'),
    ranked('unimportant', 9000, 'a. 不重要的'),
    ranked('improve', 870, 'v. 改善, 提高'),
    ranked('me', 60, 'pron. 我'),
    ranked('job', 240, 'n. 工作'),
    ranked('description', 2100, 'n. 描述'),
    unranked('job description', '工作说明'),
    ranked('uncle', 3000, 'n. 叔父'),
    ranked('machine', 1000, 'n. 机器'),
    unranked('washing machine', '洗衣机'),
    unranked('washing-machine', 'n. 洗衣机'),
    ranked('AI', 3000, 'abbr. 人工智能'),
    unranked('artificial intelligence', 'n. 人工智能'),
    ranked('color', 500, 'n. 颜色'),
    ranked('colour', 600, 'n. 颜色'),
    ranked('hue', 9000, 'n. 颜色'),
    unranked('glasses', 'n. 眼镜；玻璃（glass的复数）', { exchange: '0:glass/1:s' }),
    ranked('water', 220, 'vt. 给...浇水'),
    ranked('T-shirt', 5000, 'n. 汗衫, T恤'),
    ranked('karaoke', 15000, 'n. 伴唱'),
    ranked('OK', 900, 'a. 好的'),
    ranked('vitamin', 4000, 'n. 维生素'),
    unranked('vitamin C', '维生素丙'),
    unranked('vitamin E', '[医] 生育酚, 维生素E'),
    ranked('tocopherol', 30000, 'n. 维生素E'),
    ranked('ubiquitous', 9000, 'a. 无所不在的'),
    ranked('general', 700, 'a. 普遍的'),
    ranked('reluctant', 4000, 'a. 不愿意的'),
    ranked('unwilling', 3000, 'a. 不愿意的'),
    unranked('black person', '黑人'),
    ranked('illegal', 2300, 'a. 非法的'),
    ranked('negro', 16000, 'n. 黑人'),
    ranked('markedword', 900, 'n. 黑人, 外乡客', { definition: 'n. (ethnic slur) a name for a people', tag: 'gre' }),
    ranked('unmarkedword', 30000, 'n. 黑人'),
    ranked('Chinese', 1100, 'n. 中文, 中国人'),
    ranked('ass', 4200, 'n. 驴, 屁股'),
    ranked('bottom', 1500, 'n. 底部, 屁股'),
    ranked('cock', 9000, 'n. 公鸡'),
];

let bundled, sources;
beforeAll(async () => {
    bundled = await cedictOf(CEDICT);
    sources = { dictionary: await dictionaryOf(ROWS), bundled };
});

const listed = async (query, from = sources) => wordsOf(await lookUp(from, query));
const withRows = async (rows) => ({ dictionary: await dictionaryOf(rows), bundled });

describe('Chinese input', () => {
    test.each([
        ['words on which both dictionaries agree come first', '钱', ['money', 'rhino']],
        ['even ahead of more frequent ones', '放弃', ['abandon', 'give up', 'desert']],
        ['CC-CEDICT gives a word that the dictionary words otherwise', '鸡蛋', ['egg']],
        ["or the last word of a gloss, if that has the query's characters", '叔叔', ['uncle']],
        ['a sense or a note that only mentions the term is no translation', '吃饭', ['eat']],
        ['spaces and marks are ignored', '“吃 饭”。', ['eat']],
        ['a sense with a gap is found by its main piece', '浇水', ['water']],
        ['or as it is written', '给…浇水', ['water']],
        ['地 asks for an adverb', '成功地', ['successfully', 'success', 'successful']],
        ["which may be made from CC-CEDICT's adjective", '迅速地', ['quickly', 'quick']],
        ['的 asks for an adjective', '成功的', ['successful', 'success', 'successfully']],
        ['unless it is part of the word', '目的地', ['destination']],
        ['an abbreviation goes last', '人工智能', ['artificial intelligence', 'AI']],
        ['so does another spelling', '颜色', ['color', 'hue', 'colour']],
        ['a repeat with a hyphen is left out', '洗衣机', ['washing machine']],
        ['a plural with a sense of its own stays', '眼镜', ['glasses']],
        ['a word of degree asks for an adjective', '很重要', ['important', 'importance']],
        ['a grammar word is left out', '提高了', ['improve']],
        ['a negation is not', '不重要', ['unimportant']],
        ['a compound is found word by word', '工作描述', ['job description']],
        ['also with a letter in it', '维生素C', ['vitamin C']],
        ['and leads when it has the sense too', '维生素E', ['vitamin E', 'tocopherol']],
        ['slurs are left out, marked or not', '黑人', ['black person']],
        ['but the plain word for a people stays', '中国人', ['Chinese']],
        ['a marked slur is left out for any word', '外乡客', []],
        ['a word with a coarse sense is not offered for it', '屁股', ['bottom']],
        ['but for its main sense', '驴', ['ass']],
        ['as the bird is', '公鸡', ['cock']],
    ])('%s: %s', async (_, query, words) => {
        expect(await listed(query)).toEqual(words);
    });

    test("traditional characters are converted, in CC-CEDICT's words and in others", async () => {
        expect((await lookUp(sources, '圖書館')).terms).toMatchObject([{ word: '图书馆' }]);
        expect((await listed('圖書館'))[0]).toBe('library');
        expect(await listed('書館')).toEqual(['bookstore']);
    });

    test('a meaning shows although no headword says it', async () => {
        expect(await lookUp(sources, '高铁')).toMatchObject({
            kind: 'chinese',
            rows: [],
            terms: [{ word: '高铁', pinyin: 'gāo tiě', meanings: ['high-speed train'] }],
        });
    });

    test('a sentence gives each of its words, in order', async () => {
        const { rows, terms } = await lookUp(sources, '我放弃了工作，去图书馆。');
        expect(terms.map(({ word }) => word)).toEqual(['我', '放弃', '工作', '图书馆']);
        expect(rows.slice(0, 4).map(({ word }) => word)).toEqual(['me', 'abandon', 'job', 'library']);
    });

    test('the card never gives the opposite of a negated word', async () => {
        expect((await lookUp(sources, '不重要')).terms).toEqual([]);
    });

    test('a row highlights the matching sense, and keeps it in sight', async () => {
        const { rows } = await lookUp(sources, '放弃');
        expect(rows.map(({ gloss, match }) => [gloss, gloss.slice(...match)])).toEqual([
            ['vt. 放弃, 抛弃', '放弃'],
            ['停止, 放弃', '放弃'],
            ['vt. …放弃', '放弃'],
        ]);
        expect((await lookUp(sources, '鸡蛋')).rows).toEqual([{ word: 'egg', gloss: 'n. 蛋, 卵', match: null }]);
    });

    test.each(['鲸鱼', 'T台', '橙%', "鲸'); --", '鲸"\\', '(鲸)', '鲸...', '𠮷'])('%j finds nothing', async (query) => {
        expect(await lookUp(sources, query)).toMatchObject({ kind: 'none', guesses: [] });
    });
});

describe('input with English in it', () => {
    test.each([
        ['ubiquitous（普遍的）', ['ubiquitous', 'general']],
        ['reluctant adj. 不愿意的', ['reluctant', 'unwilling']],
        ['12. reluctant [rɪˈlʌktənt] a.不愿意的', ['reluctant', 'unwilling']],
        ['不愿意的 reluctant', ['reluctant', 'unwilling']],
        ['give up/ɡɪv ʌp/放弃', ['give up', 'abandon', 'desert']],
        ['reluctent 不愿意的', ['unwilling', 'reluctant']],
        ['ubiquitous adj. 鲸', ['ubiquitous']],
        ['give up sth. 放弃某物', ['give up', 'abandon', 'desert']],
        ['t 恤', ['T-shirt']],
        ['卡拉OK', ['karaoke']],
    ])('%j lists %j', async (query, words) => {
        expect(await listed(query)).toEqual(words);
    });
});

describe('the sense index', () => {
    test('finds every sense of a class list, however it is punctuated', async () => {
        const list = await withRows([
            unranked('walk', 'vi.走;n.散步'),
            unranked('run', 'v.跑步n.路程'),
            unranked('happy', 'adj 高兴的、快乐的/幸福的　满意的'),
            unranked('interest', '【名】兴趣！（使）感兴趣。<美>利息'),
            unranked('affect', '影响'),
            unranked('effect', '效果，影响'),
        ]);
        const senses = {
            walk: '走 散步',
            run: '跑步 路程',
            happy: '高兴 快乐的 幸福 满意',
            interest: '兴趣 感兴趣 利息',
            'affect,effect': '影响',
        };
        for (const [words, queries] of Object.entries(senses)) {
            for (const query of queries.split(' ')) {
                expect([query, (await listed(query, list)).join()]).toEqual([query, words]);
            }
        }
        expect([await listed('美', list), await listed('使', list)]).toEqual([[], []]);
    });

    test('finds entries outside the core by their first sense, and stays bounded in a crowd', async () => {
        const crowd = Array.from({ length: MAX_CORE_WORDS }, (_, n) => ranked(`w${n}`, n + 2, 'n. 词'));
        const rare = {
            'spring festival': [' 春节', '春节'],
            'tooth bulb': ['[医] 牙胚, 牙蕾', '牙胚'],
            roestone: ['n. [地]鲕粒岩,鱼卵石', '鲕粒岩'],
            symmography: ['vt.& vi. <美>绕线；编图', '绕线'],
            'parity circuit': ['[计] 奇偶校验生成电路', '奇偶校验生成电路'],
            'DNA replication': ['[化] DNA复制', 'dna复制'],
        };
        const full = await withRows([
            ...crowd,
            ranked('library', 1, 'n. 图书馆'),
            unranked('labrary', 'n. 图书馆'),
            unranked('parity tree', '[计] 奇偶校验生成树'),
            ...Object.entries(rare).map(([word, [translation]]) => unranked(word, translation)),
        ]);
        for (const [word, [, query]] of Object.entries(rare)) {
            expect(await listed(query, full)).toEqual([word]);
        }
        expect(await listed('图书馆', full)).toEqual(['library']);
        expect((await listed('词', full)).slice(0, 3)).toEqual(['w0', 'w1', 'w2']);
    }, 30_000);

    test('still points at the right entries after deletions and a VACUUM', async () => {
        const { path } = await importContent('word,translation\na,甲\na,甲\nb,乙\nb,乙\nc,丙\n');
        const dictionary = openSqlite(path);
        await dictionary.exec(`DELETE FROM stardict WHERE word = 'a'; VACUUM`);
        expect(await listed('丙', { dictionary, bundled })).toEqual(['c']);
    });
});
