import Database from 'better-sqlite3';
import { spawnSync } from 'node:child_process';
import { chmodSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { gbkOf } from './support/fixtures';
import { scratchFolder } from './support/scratch';
import { readImportArguments } from '../scripts/dict/import-arguments';

jest.setTimeout(60_000);

const LIST = 'word,translation,note\ngo,去\nwent,\ngo,走\ngo,去\n,无词\n';

let folder;
beforeEach(() => {
    folder = scratchFolder();
    writeFileSync(join(folder, 'words.csv'), LIST);
});

/** Runs the command through npm from the scratch folder, as a user would. */
function dictImport(...args) {
    const command = ['--prefix', join(__dirname, '..'), 'run', '-s', 'dict', '--', 'import', ...args];
    const { status, stdout, stderr } = spawnSync('npm', command, { cwd: folder, encoding: 'utf8' });
    return { status, stdout, stderr };
}

const refusal = (pattern) => ({ status: 1, stdout: '', stderr: expect.stringMatching(pattern) });

test('it prints its counts, and refuses to replace a file', () => {
    expect(dictImport('words.csv', 'out.db', '--json')).toEqual({
        status: 0,
        stdout: '{"entries":2,"skipped":2,"untranslated":1}\n',
        stderr: '',
    });
    const before = readFileSync(join(folder, 'out.db'));
    expect(dictImport('words.csv', 'out.db')).toEqual(refusal(/already exists/));
    expect(readFileSync(join(folder, 'out.db')).equals(before)).toBe(true);
});

test('without --json it prints the whole summary', () => {
    expect(dictImport('words.csv', 'out.db').stdout.split('\n')).toEqual([
        expect.stringMatching(/^Imported 2 entries into .*out\.db$/),
        'No Chinese meaning: 1',
        'Repeats joined to their word: 1',
        'Skipped 1: Repeated word (first at row 5): go',
        'Skipped 1: Empty word (first at row 6)',
        'Ignored columns: note',
        '',
    ]);
});

test('a failed import gives the message and writes nothing', () => {
    writeFileSync(join(folder, 'words.csv'), 'word,translation\ngo,"去');
    expect(dictImport('words.csv', 'out.db', '--json')).toEqual(refusal(/row 2/));
    expect(readdirSync(folder)).toEqual(['words.csv']);
});

test("one's own list is refused with the options that import it", () => {
    writeFileSync(join(folder, 'words.csv'), gbkOf('序号,单词,释义\n1,pear,梨\n'));
    expect(dictImport('words.csv', 'out.db')).toEqual(refusal(/not UTF-8[^]*--encoding/));
    const options = '--encoding GBK --word 2 --translation=3 --from-row 2 --json'.split(' ');
    expect(JSON.parse(dictImport(...options, 'words.csv', 'out.db').stdout)).toEqual({
        entries: 1,
        skipped: 0,
        untranslated: 0,
    });
});

test.each([
    ['--word 1', /both/],
    ['--from-row 2', /both/],
    ['--word 0 --translation 2', /from 1/],
    ['--word 1 --translation B', /from 1/],
    ['--word 2 --translation 2', /different/],
    ['--encoding big5', /utf-8, gbk, utf-16/],
    ['--words 1', /--words/],
])('the options %j get a message', (options, message) => {
    expect(() => readImportArguments(['a.csv', 'a.db', ...options.split(' ')])).toThrow(message);
});

// Permissions don't bind root.
(process.getuid() === 0 ? test.skip : test)("a folder that can't be written gets a message", () => {
    mkdirSync(join(folder, 'locked'));
    chmodSync(join(folder, 'locked'), 0o555);
    expect(dictImport('words.csv', 'locked/out.db')).toEqual(refusal(/can't be written/));
});

test("a file that SQLite can't make gets a message", () => {
    // The name is legal, but that of the hidden partial file is too long.
    expect(dictImport('words.csv', `${'x'.repeat(250)}.db`)).toEqual(refusal(/unable to open/));
});

test('a database with rows still in its -wal is refused until its program closes it', () => {
    const db = new Database(join(folder, 'live.db'));
    db.exec(`PRAGMA journal_mode = WAL; CREATE TABLE stardict (word, translation); INSERT INTO stardict VALUES ('go', '去');
        PRAGMA wal_checkpoint(TRUNCATE); INSERT INTO stardict VALUES ('pear', '梨')`);
    expect(dictImport('live.db', 'out.db')).toEqual(refusal(/-wal file beside it\. Close/));
    db.close();
    expect(JSON.parse(dictImport('live.db', 'out.db', '--json').stdout).entries).toBe(2);
});
