import { importResult } from '../../test/support/dictionary';
import { numberedCsv } from '../../test/support/fixtures';

const HEADER = 'word,phonetic,translation,definition,frq';
const importRows = (...rows) => importResult([HEADER, ...rows].join('\n'));

test('a repeat adds its new lines of meaning and fills empty cells, and the first value stays', async () => {
    const result = await importRows(
        'saw,,n. 锯\\nv. 锯开,a tool,0',
        'pear,peə,,,7',
        'saw,sɔː,v. 锯开\\nn. 谚语,a saying,35',
        'Saw,,电锯惊魂,,',
        'pear,per,梨,,9',
        'saw,sɑː,see的过去式,,1',
    );
    expect(result.rows).toEqual([
        {
            word: 'saw',
            sw: 'saw',
            phonetic: 'sɔː',
            translation: 'n. 锯\nv. 锯开\nn. 谚语\nsee的过去式',
            definition: 'a tool\na saying',
            frq: 35,
        },
        { word: 'pear', sw: 'pear', phonetic: 'peə', translation: '梨', frq: 7 },
        { word: 'Saw', sw: 'saw', translation: '电锯惊魂' },
    ]);
    expect(result).toMatchObject({ entries: 3, merged: 3, skipped: [], untranslated: 0 });
});

test('only a repeat that adds nothing is skipped, and the earliest are named', async () => {
    const result = await importRows(
        'saw,,锯\\n谚语,,',
        'fig,,无花果,,',
        '',
        'saw,, 谚语,,0',
        'fig,,无花果,,',
        'saw,,看见,,',
        'saw,,看见,,',
        'fig,,,,',
    );
    expect(result).toMatchObject({
        entries: 2,
        merged: 1,
        skipped: [{ reason: 'repeatedWord', count: 4, first: 5, words: ['saw', 'fig'] }],
    });
});

test('a list that is in the file twice gives the rows of one', async () => {
    const once = await importResult(numberedCsv(6000));
    expect(await importResult(numberedCsv(6000).repeat(2))).toMatchObject({
        rows: once.rows,
        schema: once.schema,
        merged: 0,
        skipped: [{ count: 6000, first: 6003, words: ['word0', 'word1', 'word2'] }],
    });
});

test('a word with more rows than a page holds keeps them all, in order', async () => {
    const senses = Array.from({ length: 1300 }, (_, at) => `第${at}义`);
    const { rows, merged } = await importRows(...[...senses, ...senses].map((sense) => `set,,${sense},,`));
    expect([rows[0].translation, merged]).toEqual([senses.join('\n'), 1299]);
});

test('repeats that would make an endless entry are refused', async () => {
    const result = await importRows(...['甲', '乙', '丙'].map((sense) => `n.,,${sense}${'x'.repeat(400_000)},,`));
    expect(result).toEqual({ failure: { reason: 'entryTooLong', word: 'n.' }, files: [] });
});
