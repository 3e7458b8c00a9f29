import { MAX_CORE_WORDS } from '@/dictionary-file/derived/core-words';
import { buildDerivedTables } from '@/dictionary-file/derived-tables';
import { stripKey } from '@/dictionary-file/keys';
import { lookUp } from '@/lookup/look-up';
import { suggest } from '@/lookup/suggest';

import { wordsOf } from '../../scripts/bench/lookup-inputs';
import { openSqlite } from '../../scripts/node/sqlite';
import { sourcesOf, withTestSample } from '../../test/support/dictionary';
import { LOOKUP_ROWS } from '../../test/support/lookup-rows';

const QUERIES = [
    'hello',
    'Us',
    'teh',
    'does',
    'dvd',
    'long_time',
    'abando',
    'recieve',
    'look forwrd to',
    '苹果',
    'hello你好',
    'took part in it',
    'look ',
    'h?llo',
];

/** A `stardict` table as someone else's file may have it, without derived tables. */
async function foreignTable(collation, rows) {
    const db = openSqlite(':memory:');
    await db.exec(`
        CREATE TABLE stardict (id INTEGER PRIMARY KEY, word VARCHAR(64) COLLATE ${collation}, sw COLLATE ${collation},
            translation, definition, frq, exchange, tag, phonetic, pos, collins, oxford, bnc);
        CREATE INDEX one ON stardict (word COLLATE NOCASE);
        CREATE INDEX two ON stardict (sw COLLATE NOCASE, word COLLATE NOCASE)`);
    const cells = rows.map((row) => [
        row.word,
        stripKey(row.word),
        row.translation,
        row.definition,
        row.frq,
        row.exchange,
        row.tag,
    ]);
    await db.run(
        `INSERT INTO stardict (id, word, sw, translation, definition, frq, exchange, tag)
        SELECT 9000000000000000000 - key * 7, value->>0, value->>1, value->>2, value->>3, value->>4, value->>5, value->>6
        FROM json_each(?)`,
        [JSON.stringify(cells)],
    );
    return db;
}

async function built(collation, rows) {
    const db = await foreignTable(collation, rows);
    await buildDerivedTables(db, () => {});
    await db.exec('PRAGMA query_only = ON');
    return withTestSample(db);
}

const listed = (rows) => rows.map(({ word }) => word);

/** Each statement that the work runs, with its database. */
async function statementsOf(sources, work) {
    const statements = [];
    const watch = (db) => ({ ...db, all: (sql, params) => statements.push([sql, params, db]) && db.all(sql, params) });
    await work({ dictionary: watch(sources.dictionary), bundled: watch(sources.bundled) });
    return statements;
}

describe.each(['BINARY', 'NOCASE'])('a table with %s columns', (collation) => {
    let sources;
    beforeAll(async () => {
        sources = await built(collation, LOOKUP_ROWS);
    });

    test('answers as an imported CSV does', async () => {
        const imported = await sourcesOf(LOOKUP_ROWS);
        for (const query of QUERIES) {
            expect(await lookUp(sources, query)).toEqual(await lookUp(imported, query));
            expect(await suggest(sources, query.slice(0, 2))).toEqual(await suggest(imported, query.slice(0, 2)));
        }
    });

    test('is read only through indexes', async () => {
        const statements = await statementsOf(sources, async (watched) => {
            for (const query of QUERIES) {
                await lookUp(watched, query);
                await suggest(watched, query);
            }
        });
        const steps = [];
        for (const [sql, params, db] of statements) {
            steps.push(...(await db.all(`EXPLAIN QUERY PLAN ${sql}`, params)).map(({ detail }) => detail));
        }
        const onTables = steps.filter((step) =>
            /^(SCAN|SEARCH) (stardict|entry|core|folded|(?:dict_|cedict|common_)\w*)\b/.test(step),
        );
        const unindexed = onTables.filter((step) => !/^SEARCH (?!.*AUTOMATIC).*\((?:\w+|<expr>)[=>]\?/.test(step));
        expect(onTables.length).toBeGreaterThan(QUERIES.length);
        expect([...new Set(unindexed)]).toEqual([]);
    });

    test('takes at most three statements for a hit and five for a one-word miss', async () => {
        for (const query of [...QUERIES.filter((one) => !one.includes(' ')), 'recieve—and—authors’—fier']) {
            const { kind } = await lookUp(sources, query);
            const statements = await statementsOf(sources, (watched) => lookUp(watched, query));
            expect(statements.length).toBeLessThanOrEqual(kind === 'exact' ? 3 : 5);
        }
    });
});

test('a two-column dictionary has corrections, Chinese lookup, bases and alphabetical suggestions', async () => {
    const sources = await sourcesOf(LOOKUP_ROWS.map(({ word, translation }) => ({ word, translation })));
    expect(listed((await lookUp(sources, 'acomodate')).guesses)).toEqual(['accommodate']);
    expect(listed((await lookUp(sources, 'pushed out')).guesses)).toEqual(['push out']);
    expect(listed((await lookUp(sources, 'teh')).guesses)).toEqual([]);
    expect(wordsOf(await lookUp(sources, '放弃'))).toEqual(['abandon', 'go']);
    expect((await lookUp(sources, 'went')).entry.bases).toMatchObject([{ word: 'go' }]);
    expect((await suggest(sources, 'hel')).map(({ word }) => word).join()).toBe(
        'Hel,hela,hello,helmet,helo,help,helaa',
    );
});

test('past the cap, single words with many senses stay in the core and the rest are still found', async () => {
    const filler = Array.from({ length: MAX_CORE_WORDS }, (_, index) => ({ word: `w${index}`, translation: '词' }));
    const sources = await built('BINARY', [
        { word: 'ice cream', translation: '冰淇淋' },
        ...filler,
        { word: 'accommodate', translation: 'vt. 容纳, 适应' },
    ]);
    expect(await sources.dictionary.all('SELECT count(*) AS count FROM dict_phonetic_keys')).toEqual([
        { count: MAX_CORE_WORDS },
    ]);
    expect(wordsOf(await lookUp(sources, '容纳'))).toEqual(['accommodate']);
    expect(wordsOf(await lookUp(sources, '冰淇淋'))).toEqual(['ice cream']);
    expect(listed((await lookUp(sources, 'ice creem')).guesses)[0]).toBe('ice cream');
}, 30_000);

test('every headword that needs folding is found, on either side of a page', async () => {
    const words = Array.from({ length: 2001 }, (_, index) => `É\t${index}`).concat(' lead', 'trail ', 'del\x7f', '㎒');
    const sources = await built(
        'NOCASE',
        words.map((word) => ({ word, translation: '词' })),
    );
    for (const [query, index] of [
        ['é 0', 0],
        ['é 999', 999],
        ['é 1000', 1000],
        ['é 2000', 2000],
        ['lead', 2001],
        ['trail', 2002],
        ['del', 2003],
        ['mhz', 2004],
    ]) {
        expect(await lookUp(sources, query)).toMatchObject({ kind: 'exact', entry: { word: words[index] } });
    }
});

test('an exchange field with quotes and backslashes stays text', async () => {
    const sources = await built('BINARY', [
        { word: 'ox', translation: '牛', exchange: 'p:"/d:a\\/\\/s:oxen/i:\n' },
        { word: 'oxen', translation: '牛' },
    ]);
    expect((await lookUp(sources, 'oxen')).entry.bases).toMatchObject([{ word: 'ox' }]);
});

test('progress rises to 1, and throwing from it stops the build', async () => {
    const fractions = [];
    await buildDerivedTables(await foreignTable('BINARY', LOOKUP_ROWS), (fraction) => fractions.push(fraction));
    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);

    const db = await foreignTable('BINARY', LOOKUP_ROWS);
    const cancel = (fraction) => {
        if (fraction > 0.5) {
            throw new Error('cancelled');
        }
    };
    await expect(buildDerivedTables(db, cancel)).rejects.toThrow('cancelled');
    expect(await db.all(`SELECT 1 FROM sqlite_master WHERE name = 'dict_phonetic_keys'`)).toEqual([]);
});
