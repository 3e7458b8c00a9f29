import * as fc from 'fast-check';

import { stripKey } from '@/dictionary-file/keys';
import { INSERT_ROWS } from '@/importing/csv/insert';

import { importResult, withReads } from '../../../test/support/dictionary';
import { numberedCsv } from '../../../test/support/fixtures';

const CLEAN =
    'word,phonetic,translation,collins,frq\npear,peə,n. 梨,2,7310\nwalk,wɔːk,"v. 走, 步行\\nn. 散步",5,358\nhot dog,,热狗,,\n';
const ROWS = [
    { word: 'pear', sw: 'pear', phonetic: 'peə', translation: 'n. 梨', collins: 2, frq: 7310 },
    { word: 'walk', sw: 'walk', phonetic: 'wɔːk', translation: 'v. 走, 步行\nn. 散步', collins: 5, frq: 358 },
    { word: 'hot dog', sw: 'hotdog', translation: '热狗' },
];
const separatedBy = (separator) => CLEAN.replace(/,(?! )/g, separator);

test.each([
    ['clean', CLEAN],
    ['by Excel, with a BOM, CRLF and empty rows', `\ufeff${CLEAN},,,,\n\n , ,\n`.replace(/\n/g, '\r\n')],
    ['with CR line ends and no last one', CLEAN.trim().replace(/\n/g, '\r')],
    ['with semicolons', `sep=;\n${separatedBy(';')}`],
    ['with tabs', separatedBy('\t')],
    ['with spaces after the commas', separatedBy(', ')],
    ['with title rows', `我的"四级"生词,,,,\nword list, with translation\n\n${CLEAN}`],
    ['from a chat, in a code fence', `\`\`\`csv\n${CLEAN}\`\`\`\n`],
    ['with a header in capitals', CLEAN.replace('word,phonetic,translation', '"WORD",Phonetic,Translation')],
    ['with a real line break in a cell', CLEAN.replace('\\n', '\r\n')],
    ['with a short row', CLEAN.replace('热狗,,', '热狗')],
    ['with a separator ending each line', CLEAN.replace(/\n/g, ',\n')],
    ['with spreadsheet numbers', CLEAN.replace('2,7310', '2.0,"7,310"').replace('热狗,,', '热狗,n/a,#REF!')],
    ['with spaces around a word', CLEAN.replace('pear', ' pear\u3000')],
    ['with unknown columns, and its own sw', CLEAN.replace(/^(?=.)/gm, 'sw,note,')],
    ['as two files joined', CLEAN.replace('hot dog', `\ufeff${CLEAN.split('\n')[0]}\nhot dog`)],
    [
        'with its columns in another order',
        'frq,translation,word,collins,phonetic\n7310,n. 梨,pear,2,peə\n358,"v. 走, 步行\\nn. 散步",walk,5,wɔːk\n,热狗,hot dog',
    ],
])('a table saved %s gives the same rows', async (_, csv) => {
    const { rows, entries, skipped, files } = await importResult(csv);
    expect({ rows, entries, skipped, files }).toEqual({ rows: ROWS, entries: 3, skipped: [], files: ['out.db'] });
});

test('every column is stored, and escapes are decoded in each text one', async () => {
    const csv =
        'word,phonetic,definition,translation,pos,collins,oxford,tag,bnc,frq,exchange\nC:\\\\new,b\\\\d,a\\nb, 甲\\r\\n乙,n:100,1,TRUE,zk gk,0,4,s:x\\\\';
    expect((await importResult(csv)).rows).toEqual([
        {
            word: 'C:\\new',
            sw: 'cnew',
            phonetic: 'b\\d',
            definition: 'a\nb',
            translation: ' 甲\r\n乙',
            pos: 'n:100',
            collins: 1,
            oxford: 1,
            tag: 'zk gk',
            bnc: 0,
            frq: 4,
            exchange: 's:x\\',
        },
    ]);
});

test('any table is stored as it was written, whichever form its rows cross in', async () => {
    const text = fc.string({
        unit: fc.constantFrom('a', '词', ',', '"', '"",', ':', '\\', '\t', ' ', '😀'),
        maxLength: 5,
    });
    const sometimes = (value) => fc.option(value, { freq: 2, nil: '' });
    const rank = fc.constantFrom('', 0, 0, 7);
    const row = fc.record({
        word: fc.string({ unit: fc.constantFrom('a', 'B', '1', ' ', '-', '=', '"', 'é', '词'), maxLength: 4 }),
        translation: text,
        phonetic: sometimes(text),
        tag: fc.constantFrom('', '', '', 'gk'),
        bnc: rank,
        frq: rank,
    });
    const rows = fc
        .sample(row, { seed: 20270106, numRuns: 3000 })
        .map((fields, at) => ({ ...fields, word: `${fields.word}${at}x`.trim() }));
    const unique = [...new Map(rows.map((fields) => [fields.word, fields])).values()];
    const quoted = (cell) => (/[",]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell);
    const lines = unique.map((fields) =>
        Object.values(fields).map((cell) => quoted(String(cell).replaceAll('\\', '\\\\'))),
    );
    const filled = (fields) => Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== ''));
    const stored = await importResult([Object.keys(unique[0]), ...lines].join('\n'));
    expect(stored.rows).toEqual(unique.map((fields) => filled({ ...fields, sw: stripKey(fields.word) })));
});

test('skipped rows are counted by reason, each with its first row as a spreadsheet numbers it, and its words', async () => {
    const lines = [
        'word,translation',
        'us,我们',
        'US,美国',
        ',无词',
        '\u200b,无词',
        '"a\nb",换行',
        'a\\nb,换行',
        'pear,梨,梨树',
        'us,我们',
        'US,美国',
        'word,词',
        '007,零零七',
    ];
    const { rows, entries, skipped } = await importResult(lines.join('\n'));
    expect(rows.map(({ word, translation }) => word + translation)).toEqual([
        'us我们',
        'US美国',
        'word词',
        '007零零七',
    ]);
    expect(entries).toBe(4);
    expect(skipped).toEqual([
        { reason: 'emptyWord', count: 2, first: 4, words: [] },
        { reason: 'lineBreakInWord', count: 2, first: 6, words: ['a b'] },
        { reason: 'extraCells', count: 1, first: 8, words: ['pear'] },
        { reason: 'repeatedWord', count: 2, first: 9, words: ['us', 'US'] },
    ]);
});

const GBK_PEAR = Buffer.from([0xc0, 0xe6, 0x0a]);
const bytes = (...parts) => Buffer.concat(parts.map((part) => Buffer.from(part)));

test.each([
    ['GBK', bytes('word,translation\npear,', GBK_PEAR), { reason: 'notUtf8' }],
    ['GBK far into the file', bytes(numberedCsv(9000), 'pear,', GBK_PEAR), { reason: 'notUtf8' }],
    ['UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le'), { reason: 'notUtf8' }],
    ['UTF-16 with no BOM', Buffer.from('word,translation\npear,li', 'utf16le'), { reason: 'notUtf8' }],
    ['no header', 'pear,梨\nwalk,走\n', { reason: 'noHeader' }],
    ['nothing', '', { reason: 'noEntries' }],
    ['only a header', 'word,translation\n,\n', { reason: 'noEntries' }],
    ['an unclosed quote', `${CLEAN}fig,"无花果\nplum,李子\n`, { reason: 'unclosedQuote', line: 5 }],
    ['a character cut in half', bytes(CLEAN, 'fig,无').subarray(0, -1), { reason: 'damagedRow', line: 5 }],
    ['the zeros of an unfinished download', bytes(CLEAN, 'fig,', Buffer.alloc(99)), { reason: 'damagedRow', line: 5 }],
    ['a row over 1 MiB', `${CLEAN}fig,${'x'.repeat(2 ** 21)}`, { reason: 'rowTooLong', line: 5 }],
])('a file with %s fails, and leaves nothing', async (_, content, failure) => {
    expect(await importResult(content)).toEqual({ failure, files: [] });
});

test('rows go in 5,000 at a time, and the file is read on while a batch is inserted', async () => {
    const batches = [];
    let onRead = () => {};
    async function insert(db, sql, params) {
        if (batches.length === 0) {
            // The first batch ends only once another piece has been read.
            await new Promise((resolve) => (onRead = resolve));
        }
        batches.push(await db.run(sql, params));
    }
    const { entries } = await importResult(numberedCsv(32_000), ({ folder, file }) => ({
        file: withReads(file, (read, ...place) => read(...place).finally(() => onRead())),
        folder: {
            ...folder,
            async openDatabase(name) {
                const db = await folder.openDatabase(name);
                return {
                    ...db,
                    run: (sql, params) => (sql === INSERT_ROWS ? insert(db, sql, params) : db.run(sql, params)),
                };
            },
        },
    }));
    expect(entries).toBe(32_000);
    expect(batches).toEqual([...Array(6).fill(5000), 2000]);
});
