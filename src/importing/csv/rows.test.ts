import { importResult, withReads } from '../../../test/support/dictionary';
import { numberedCsv } from '../../../test/support/fixtures';

const meanings = ({ rows }) => Object.fromEntries(rows.map(({ word, translation }) => [word, translation]));
const ranked = (count) =>
    ['word,translation,frq', ...Array.from({ length: count }, (_, at) => `word${at},词,${at}`)].join('\n');

describe('a short last row', () => {
    test.each(['fi', 'fig,', 'fig,无花', 'fig,"无花果"'])('with no line end, %j, is a cut', async (last) => {
        expect(await importResult(`${ranked(100)}\n${last}`)).toEqual({
            failure: { reason: 'cutOff', line: 102 },
            files: [],
        });
    });

    test.each([
        ['has its line end', `${ranked(100)}\nfig,无花果\n`, 101],
        ['follows too few rows to tell', `${ranked(99)}\nfig,无花果`, 100],
        ['follows another short row', `${ranked(150).replace('词,70', '词')}\nfig,无花果`, 151],
        ['is a code fence', `${ranked(100)}\n\`\`\``, 100],
    ])('that %s is none', async (_, csv, entries) => {
        expect((await importResult(csv)).entries).toBe(entries);
    });

    test('is a cut in a list with no header too, and blank lines do not hide it', async () => {
        const choices = { encoding: 'utf-8', columns: { word: 1, translation: 2, fromRow: 1 } };
        const csv = `${ranked(100).replace('word,translation,frq', '\n')}\nfi`;
        expect((await importResult(csv, () => ({ choices }))).failure.reason).toBe('cutOff');
    });
});

test('in a list sorted with its header, all rows from the first entry on count', async () => {
    const result = await importResult('我的生词,\nfig,无花果\nlime,\n,无词\nword,translation\nyam,山药');
    expect(meanings(result)).toEqual({ fig: '无花果', lime: undefined, yam: '山药' });
    expect(result.skipped).toMatchObject([{ reason: 'emptyWord', first: 4 }]);
});

describe('two stray quotes', () => {
    test.each([
        ['between tabs', 'word\ttranslation\nfig\t无花果\nid.\t" 同上\nlime\t青柠\nfoot\t12"\n'],
        ['in rows next to each other', 'word\ttranslation\nfig\t无花果\nid.\t" 同上\nfoot\t12"\n'],
        ['in the words', 'word\ttranslation\nfig\t无花果\n"tis\t它是\nlime\t青柠\n12"\t一英尺\n'],
        ['between commas', 'word,translation\nfig,无花果\nid.," 同上\nlime,青柠\nfoot,英尺 12"\n'],
    ])('%s are refused', async (_, csv) => {
        expect(await importResult(csv)).toEqual({ failure: { reason: 'strayQuote', line: 3 }, files: [] });
    });

    test.each([
        ['\t', 'v.\t走\nn.\t散步'],
        ['\t', '走\n\twalk home 走回家'],
        [',', '走\nwalk out,退场'],
        [',', '走\nwalk out, 退场\nwalk off, 走开'],
    ])('with %j, a real cell of %j is kept', async (separator, cell) => {
        expect(meanings(await importResult(`word${separator}translation\nwalk${separator}"${cell}"\n`))).toEqual({
            walk: cell,
        });
    });
});

test('columns that hold no field are ignored and named, an unnamed one only if it is used', async () => {
    const result = await importResult(
        'word,,translation,笔记,sw,,\nfig,,无花果,,,,\nlime,,青柠,,,,\npear,,梨,,,重点,\n',
    );
    expect(result).toMatchObject({ entries: 3, skipped: [] });
    expect(result.ignoredColumns).toEqual([
        { number: 4, name: '笔记' },
        { number: 6, name: '' },
    ]);
});

describe('a second header takes over', () => {
    test.each([
        ['fewer columns', 'word,translation\nwalk,走'],
        ['as many, in another order', 'Translation,备注,Word\n走,,walk'],
        ['a Chinese name where the meaning was', 'word,TRANSLATION,备注\nwalk,走,常用'],
    ])('with %s', async (_, second) => {
        const { rows, skipped } = await importResult(`word,phonetic,translation\nfig,,无花果\nlime,,青柠\n${second}`);
        expect({ last: rows.slice(2), skipped }).toEqual({
            last: [{ word: 'walk', sw: 'walk', translation: '走' }],
            skipped: [],
        });
    });

    test('wherever a piece of the file ends inside it', async () => {
        const first = numberedCsv(2000);
        const csv = `${first}translation,word\n走,walk\n`;
        for (const into of [0, 3, 11, 16]) {
            const end = Buffer.byteLength(first) + into;
            const result = await importResult(csv, ({ file }) => ({
                file: withReads(file, (read, at, length) => read(at, at < end ? end - at : length)),
            }));
            expect(result.rows.slice(2000)).toEqual([{ word: 'walk', sw: 'walk', translation: '走' }]);
        }
    });
});

test('entries with no Chinese meaning are imported, and counted apart', async () => {
    const csv = 'word,translation,definition\nfig，无花果\nlime,n. ??\nplum,,a fruit\npear,梨\nzero,〇\nrare,𠮷';
    expect(await importResult(csv)).toMatchObject({ entries: 6, untranslated: 3, skipped: [] });
});

test.each([
    ['empty meanings', 'fig,\nlime, '],
    ['question marks for meanings', 'fig,n. ???\nlime,??'],
    ['numbers for meanings', 'fig,1\nlime,2'],
])('a file with only %s is refused', async (_, rows) => {
    expect(await importResult(`word,translation\n${rows}`)).toEqual({
        failure: { reason: 'noMeanings', format: 'csv' },
        files: [],
    });
});

test('a file with only English definitions imports', async () => {
    expect(await importResult('word,translation,definition\nplum,,a fruit')).toMatchObject({
        entries: 1,
        untranslated: 1,
    });
});

test('a file whose rows were all skipped gives the commonest reason', async () => {
    const { failure } = await importResult('word,translation\n,无词\nfig,无花果,果\nlime,青柠,果');
    expect(failure).toEqual({ reason: 'allSkipped', format: 'csv', why: 'extraCells', first: 3 });
});

test('the summary names the first three words, and cuts a long one short', async () => {
    const rows = ['x'.repeat(500), 'fig', 'lime', 'plum'].map((word) => `${word},词,多余`);
    const { skipped } = await importResult(['word,translation', 'pear,梨', ...rows].join('\n'));
    expect(skipped).toEqual([
        { reason: 'extraCells', count: 4, first: 3, words: [`${'x'.repeat(40)}…`, 'fig', 'lime'] },
    ]);
});
