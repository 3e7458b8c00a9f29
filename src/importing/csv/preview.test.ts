import { zipSync } from 'fflate';

import { previewCsv } from '@/importing/csv/preview';
import { offersPreview } from '@/models/import';

import { fileOf, importResult } from '../../../test/support/dictionary';
import { databaseOf, gbkOf, numberedCsv, utf16Of } from '../../../test/support/fixtures';

const ENTRIES = [
    { word: 'pear', sw: 'pear', translation: 'n. 梨' },
    { word: 'walk', sw: 'walk', translation: 'v. 走,步行;n. 散步' },
];
const PLAIN = 'pear,n. 梨\nwalk,"v. 走,步行;n. 散步"\n';
const TABBED = 'pear\tn. 梨\r\nwalk\tv. 走,步行;n. 散步\r\n';

const previewOf = async (content, encoding = 'utf-8') => (await previewCsv(await fileOf(content), encoding)).preview;
const importWith = (content, encoding, columns) => importResult(content, () => ({ choices: { encoding, columns } }));

test.each([
    ['no header', PLAIN, 'utf-8', [1, 2, 1]],
    ['word,meaning', `word,meaning\n${PLAIN}`, 'utf-8', [1, 2, 2]],
    ['word,释义', `word,释义\n${PLAIN}`, 'utf-8', [1, 2, 2]],
    [
        'a header that comes again',
        `english,chinese\n${PLAIN.replace('walk', 'english,chinese\nwalk')}`,
        'utf-8',
        [1, 2, 2],
    ],
    ['a title and a Chinese header, in GBK', gbkOf(`我的生词\n\n单词,释义\n${PLAIN}`), 'gbk', [1, 2, 4]],
    ['our header, in GBK', gbkOf(`word,translation\n${PLAIN}`), 'gbk', [1, 2, 2]],
    ['tabs, under flashcard settings', `#separator:tab\n#html:false\n${TABBED}`, 'utf-8', [1, 2, 3]],
    ['UTF-16', utf16Of(TABBED), 'utf-16', [1, 2, 1]],
    ['big-endian UTF-16', utf16Of(TABBED).swap16(), 'utf-16', [1, 2, 1]],
    ['semicolons and spaces', 'pear ; n. 梨\nwalk ; "v. 走,步行;n. 散步"', 'utf-8', [1, 2, 1]],
    ['the meaning first', 'n. 梨\tpear\nv. 走,步行;n. 散步\twalk', 'utf-8', [2, 1, 1]],
    [
        'numbers, units and phonetics around the word',
        '1E+00\tUnit 1\t第一课\t[peə]\tpear\tn. 梨\n2E+00\tUnit 2\t第二课\t[wɔːk]\twalk\tv. 走,步行;n. 散步',
        'utf-8',
        [5, 6, 1],
    ],
    ['a zip around it', zipSync({ 'list.csv': gbkOf(PLAIN) }), 'gbk', [1, 2, 1]],
])(
    'a list with %s is refused, then imports with the likely columns',
    async (_, content, encoding, [word, translation, fromRow]) => {
        const refused = await importResult(content);
        expect([offersPreview(refused.failure), refused.files]).toEqual([true, []]);

        const preview = await previewOf(content, encoding);
        expect(preview).toMatchObject({ likely: { word, translation, fromRow }, decodes: true });
        expect(await importWith(content, encoding, preview.likely)).toMatchObject({ rows: ENTRIES, skipped: [] });
    },
);

test('it shows twenty rows, numbered as the import numbers them and all of one width', async () => {
    const { rows } = await previewOf(`title\n\n"a\nb",甲,note\n${numberedCsv(9000)}`);
    expect(rows).toHaveLength(20);
    expect(rows.slice(0, 3)).toEqual([
        ['title', '', ''],
        ['', '', ''],
        ['a\nb', '甲', 'note'],
    ]);
});

test('a list of bare words still gets two different columns', async () => {
    expect((await previewOf('pear\nwalk')).likely).toEqual({ word: 1, translation: 2, fromRow: 1 });
});

test.each([
    ['GBK as UTF-8', gbkOf(PLAIN), 'utf-8', { reason: 'notUtf8' }],
    ['UTF-16 as GBK', utf16Of(PLAIN), 'gbk', { reason: 'wrongEncoding', encoding: 'GBK' }],
])('reading %s shows that it does not decode, and is refused', async (_, content, encoding, failure) => {
    const { rows, decodes, likely } = await previewOf(content, encoding);
    expect([decodes, rows.join().includes('\ufffd')]).toEqual([false, true]);
    expect(await importWith(content, encoding, likely)).toEqual({ failure, files: [] });
});

test('GBK is read across the pieces of a long file, by its header alone', async () => {
    const { rows } = await importWith(gbkOf(numberedCsv(12_000)), 'gbk');
    expect(rows.filter(({ translation }, at) => translation === `n. 第${at}个词`)).toHaveLength(12_000);
});

test("the user's columns overrule the header, whose other fields still count", async () => {
    const result = await importWith('word,phonetic,translation,definition,例句\npear,peə,li,梨,吃梨,多余', 'utf-8', {
        word: 1,
        translation: 4,
        fromRow: 1,
    });
    expect(result.rows).toEqual([{ word: 'pear', sw: 'pear', phonetic: 'peə', translation: '梨' }]);
    expect(result.ignoredColumns.map(({ number, name }) => name || number)).toEqual(['translation', '例句', 6]);
});

test.each([
    [{ word: 1, translation: 9, fromRow: 1 }, 'noMeanings'],
    [{ word: 9, translation: 2, fromRow: 1 }, 'allSkipped'],
    [{ word: 1, translation: 2, fromRow: 9 }, 'noEntries'],
])('choosing %j is refused', async (columns, reason) => {
    expect(await importWith(PLAIN, 'utf-8', columns)).toMatchObject({ failure: { reason }, files: [] });
});

test('a database has no preview', async () => {
    const outcome = await previewCsv(await fileOf(databaseOf('CREATE TABLE words (word)')), 'utf-8');
    expect(outcome).toEqual({ kind: 'failed', failure: { reason: 'incompatible' } });
    expect(offersPreview({ reason: 'noMeanings', format: 'sqlite' })).toBe(false);
});
