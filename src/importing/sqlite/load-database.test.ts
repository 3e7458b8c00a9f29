import { readFileSync } from 'node:fs';

import { openSqlite } from '../../../scripts/node/sqlite';
import { importContent, importResult } from '../../../test/support/dictionary';
import { databaseOf, numberedCsv } from '../../../test/support/fixtures';

const ROWS = [
    { word: 'long-time', sw: 'longtime', translation: '长期的' },
    { word: 'long time', sw: 'longtime', translation: '很久' },
    { word: 'café', sw: 'cafe', translation: '咖啡馆' },
];
const FILL = `INSERT INTO stardict (word, translation) VALUES ('long-time', '长期的'), ('long time', '很久'), ('café', '咖啡馆');`;
const tableOf = (columns, after = '') => databaseOf(`CREATE TABLE stardict ${columns}; ${FILL} ${after}`);

const UPSTREAM = databaseOf(`
    CREATE TABLE stardict (id INTEGER PRIMARY KEY AUTOINCREMENT NOT NULL UNIQUE, word VARCHAR(64) COLLATE NOCASE NOT NULL UNIQUE,
        sw VARCHAR(64) COLLATE NOCASE NOT NULL DEFAULT(''), translation TEXT, collins INTEGER, detail TEXT);
    CREATE UNIQUE INDEX by_id ON stardict (id);
    CREATE INDEX by_key ON stardict (sw, word COLLATE NOCASE);
    ${FILL} UPDATE stardict SET sw = replace(replace(word, '-', ''), ' ', '')`);

test.each([
    ["ECDICT's layout, with its own keys", UPSTREAM],
    ['two untyped columns', tableOf('(word, translation)')],
    ['two typed columns', tableOf('(word TEXT, translation TEXT)')],
    ['names in capitals', databaseOf(`CREATE TABLE STARDICT (Word TEXT, Translation TEXT); ${FILL}`)],
    ['an empty sw', tableOf('(word TEXT, translation TEXT, sw TEXT)', `UPDATE stardict SET sw = '' WHERE rowid = 1`)],
    ['a unique sw', tableOf('(word TEXT, translation TEXT, sw TEXT UNIQUE)', 'UPDATE stardict SET sw = word')],
    [
        'a unique index on sw',
        tableOf('(word TEXT, translation TEXT, sw TEXT)', 'CREATE UNIQUE INDEX keyed ON stardict (sw COLLATE NOCASE)'),
    ],
    ['a generated sw', tableOf('(word TEXT, translation TEXT, sw TEXT AS (upper(word)))')],
    ['a check on sw', tableOf('(word TEXT, translation TEXT, sw TEXT CHECK (sw IS NULL))')],
    ['no row ids', tableOf('(word TEXT PRIMARY KEY, translation TEXT) WITHOUT ROWID')],
    [
        'huge and negative row ids',
        tableOf('(word TEXT, translation TEXT)', 'UPDATE stardict SET rowid = (rowid - 2) << 60'),
    ],
    ['a strict table', tableOf('(word TEXT, translation TEXT) STRICT')],
    [
        'text stored as blobs',
        tableOf(
            '(word TEXT, translation TEXT)',
            'UPDATE stardict SET word = CAST(word AS BLOB), translation = CAST(translation AS BLOB)',
        ),
    ],
    [
        'indexes with our names',
        tableOf(
            '(word TEXT, translation TEXT, sw TEXT)',
            'CREATE INDEX stardict_sw ON stardict (word COLLATE NOCASE); CREATE INDEX dict_words ON stardict (length(word))',
        ),
    ],
    [
        'other tables',
        tableOf(
            '(word, translation)',
            `CREATE TABLE json_each (x); CREATE TABLE "a""b" (x); CREATE VIRTUAL TABLE texts USING fts5 (x); ANALYZE`,
        ),
    ],
    [
        "Android's own collation",
        tableOf(
            '(word TEXT COLLATE RTRIM UNIQUE, translation TEXT)',
            `PRAGMA writable_schema = ON; UPDATE sqlite_master SET sql = replace(sql, 'RTRIM', 'LOCALIZED')`,
        ),
    ],
    ['WAL mode', Buffer.from(tableOf('(word, translation)')).fill(2, 18, 20)],
])('a database with %s gives the same rows', async (_, database) => {
    const { rows, failure, skipped, files } = await importResult(database);
    expect({ failure, skipped, files }).toEqual({ skipped: [], files: ['out.db'] });
    expect(rows).toHaveLength(ROWS.length);
    expect(rows).toEqual(expect.arrayContaining(ROWS));
});

test("the file's useful indexes are kept, and no others are built", async () => {
    const names = (await importResult(UPSTREAM)).schema.map(({ name }) => name);
    expect(names).toContain('by_key');
    expect(names.filter((name) => /^(stardict_|by_id)/.test(name))).toEqual([]);
});

test("the file's triggers and views never run, and are not kept", async () => {
    const { rows, schema } = await importResult(
        tableOf(
            '(word TEXT, translation TEXT, sw TEXT)',
            `CREATE TRIGGER wipe AFTER UPDATE ON stardict BEGIN DELETE FROM stardict; END;
            CREATE VIEW pragma_table_xinfo AS WITH RECURSIVE loop AS (SELECT 1 UNION ALL SELECT 1 FROM loop) SELECT * FROM loop`,
        ),
    );
    expect(rows).toEqual(ROWS);
    expect(schema.filter(({ type }) => type === 'trigger' || type === 'view')).toEqual([]);
});

test.each(['TEXT', 'INTEGER', 'INTEGER NOT NULL'])(
    'numbers in %s columns are read as a spreadsheet wrote them',
    async (type) => {
        const { rows } = await importResult(
            databaseOf(`CREATE TABLE stardict (word TEXT, sw TEXT, translation TEXT, collins ${type}, oxford ${type}, frq ${type}, bnc ${type});
            INSERT INTO stardict VALUES ('pear', 'pear', 'C:\\new', '3.0', 'TRUE', '2,182', '')`),
        );
        expect(rows).toEqual([{ word: 'pear', sw: 'pear', translation: 'C:\\new', collins: 3, oxford: 1, frq: 2182 }]);
    },
);

test.each(['(word, translation)', '(word TEXT, translation TEXT)'])(
    'bad rows of a table %s are skipped and counted',
    async (columns) => {
        const more = `INSERT INTO stardict VALUES (NULL, '无'), (' ', '无'), ('a' || char(10) || 'b', '换行'), ('café', '咖啡馆'), ('CAFÉ', '大写'), (7, 7)`;
        const { entries, skipped, rows } = await importResult(tableOf(columns, more));
        expect(rows).toEqual([
            ...ROWS,
            { word: 'CAFÉ', sw: 'cafe', translation: '大写' },
            { word: '7', sw: '7', translation: '7' },
        ]);
        expect(entries).toBe(5);
        expect(skipped).toMatchObject([
            { reason: 'emptyWord', count: 2, first: 4 },
            { reason: 'lineBreakInWord', count: 1, first: 6 },
            { reason: 'repeatedWord', count: 1, first: 7 },
        ]);
    },
);

describe.each([
    ['an index', 'word TEXT', 'CREATE INDEX by_word ON stardict (word COLLATE NOCASE)'],
    ['a unique constraint', 'word TEXT COLLATE NOCASE UNIQUE', ''],
])('with %s that is stale', (_, word, index) => {
    const sound = databaseOf(`CREATE TABLE stardict (${word}, translation TEXT); ${index};
        INSERT INTO stardict VALUES ('fig', '无花果'), ('lime', '青柠'), ('pear', '梨')`);
    /** The table's page comes before the index's, so this changes only the table. */
    const renamed = (to) => Buffer.from(sound).fill(to, sound.indexOf('lime'), sound.indexOf('lime') + 4);

    test('every word is found', async () => {
        const db = openSqlite((await importContent(renamed('yuzu'))).path);
        expect(await db.all(`SELECT translation FROM stardict WHERE word = 'yuzu' COLLATE NOCASE`)).toEqual([
            { translation: '青柠' },
        ]);
        expect(await db.all('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
    });

    test('a repeat that it hid is merged', async () => {
        expect(await importResult(renamed('pear'))).toMatchObject({ entries: 2, merged: 1 });
    });
});

const MANY_ROWS = `WITH RECURSIVE n (i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < 6000)
    INSERT INTO stardict (word, translation) SELECT 'word' || i, '词' FROM n`;

test.each([
    ['translation', 10, 'c0e6'],
    ['translation', 6003, 'b0a1'],
    ['word', 5500, '61e9'],
    ['definition', 6003, 'e6a2'],
])('bytes that are not UTF-8 are found in the %s of row %i', async (column, row, hex) => {
    const database = tableOf(
        '(word TEXT, translation TEXT, definition TEXT)',
        `${MANY_ROWS}; UPDATE stardict SET ${column} = CAST(x'${hex}' AS TEXT) WHERE rowid = ${row}`,
    );
    expect(await importResult(database)).toEqual({ failure: { reason: 'databaseNotUtf8' }, files: [] });
});

test('rows too long to share a page are all kept', async () => {
    const { rows } = await importResult(
        tableOf(
            '(word TEXT, translation TEXT)',
            `UPDATE stardict SET translation = translation || hex(zeroblob(300000))`,
        ),
    );
    expect(rows.map(({ sw, translation }) => [sw, translation.length > 600_000])).toEqual(
        ROWS.map(({ sw }) => [sw, true]),
    );
});

test('the summary names the columns that are not used', async () => {
    expect((await importResult(UPSTREAM)).ignoredColumns).toEqual([{ number: 6, name: 'detail' }]);
});

test('a converted dictionary imports again unchanged, over several pages', async () => {
    const converted = readFileSync((await importContent(numberedCsv(11_000))).path);
    const { entries, rows } = await importResult(converted);
    expect(entries).toBe(11_000);
    expect(rows.at(-1)).toEqual({ word: 'word10999', sw: 'word10999', translation: 'n. 第10999个词' });
});

test.each([
    ['no stardict table', databaseOf('CREATE TABLE words (word, translation)'), 'incompatible'],
    ['no translation column', databaseOf('CREATE TABLE stardict (word, meaning)'), 'incompatible'],
    [
        'a view named stardict',
        databaseOf(`CREATE VIEW stardict AS SELECT 'a' AS word, '甲' AS translation`),
        'incompatible',
    ],
    [
        'a virtual table named stardict',
        databaseOf(`CREATE VIRTUAL TABLE stardict USING fts5 (word, translation); ${FILL}`),
        'incompatible',
    ],
    ['no rows', databaseOf('CREATE TABLE stardict (word, translation)'), 'noEntries'],
    [
        'GBK text',
        tableOf('(word, translation)', `UPDATE stardict SET translation = CAST(x'c0e6' AS TEXT)`),
        'databaseNotUtf8',
    ],
    [
        'UTF-16 text',
        databaseOf(`PRAGMA encoding = 'UTF-16le'; CREATE TABLE stardict (word, translation); ${FILL}`),
        'databaseNotUtf8',
    ],
    ['its last pages missing', UPSTREAM.subarray(0, 8192), 'incomplete'],
    ['its last byte missing', UPSTREAM.subarray(0, -1), 'incomplete'],
    ['half a header', UPSTREAM.subarray(0, 50), 'incomplete'],
    ['a page of zeros', Buffer.from(UPSTREAM).fill(0, 4096, 8192), 'damaged'],
])('a database with %s fails, and leaves nothing', async (_, database, reason) => {
    expect(await importResult(database)).toEqual({ failure: { reason }, files: [] });
});
