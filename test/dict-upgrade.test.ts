import { spawnSync } from 'node:child_process';
import { chmodSync, copyFileSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { FORMAT_VERSION } from '@/dictionary-file/schema';

import { alter, RELEASED_CSV, RELEASED_IMPORTS, releasedPath } from './support/released-device';
import { scratchFolder } from './support/scratch';

// `dict lookup` and `dict suggest` on files of other formats.

const RELEASED = releasedPath(RELEASED_IMPORTS.at(-1));
const [folder, temporary] = [scratchFolder(), scratchFolder()];
const [oldFile, newFile] = [join(folder, 'old.db'), join(folder, 'new.db')];
jest.setTimeout(120_000);

function dict(...args) {
    return spawnSync(process.execPath, ['--require', 'tsx/cjs', 'scripts/dict.ts', ...args], {
        cwd: join(__dirname, '..'),
        env: { ...process.env, TMPDIR: temporary },
        encoding: 'utf8',
    });
}

function answers(command, path, queries) {
    const { stdout, stderr } = dict(command, path, '--json', ...queries);
    expect(stderr).toBe('');
    return stdout
        .trim()
        .split('\n')
        .map((line) => ({ ...JSON.parse(line), ms: 0 }));
}

beforeAll(() => {
    copyFileSync(RELEASED, oldFile);
    chmodSync(oldFile, 0o444);
    dict('import', RELEASED_CSV, newFile);
});

test.each([
    ['lookup', ['weave', 'wove', 'tidepool', 'lanturn', '灯笼'], { words: ['weave'], phrases: ['weave in'] }],
    ['suggest', ['lan', 'tide '], { words: ['lantern'] }],
])('%s answers on a read-only file of release 1.0 as on a new one, and leaves no trace', (command, queries, first) => {
    const found = answers(command, oldFile, queries);
    expect(found[0]).toMatchObject(first);
    expect(found).toEqual(answers(command, newFile, queries));
    expect(readFileSync(oldFile).equals(readFileSync(RELEASED))).toBe(true);
    expect(readdirSync(folder).sort()).toEqual(['new.db', 'old.db']);
    expect(readdirSync(temporary).filter((name) => name.startsWith('dict-'))).toEqual([]);
});

test('a person is told how to convert the file for good', () => {
    expect(dict('suggest', oldFile, 'lan')).toMatchObject({
        status: 0,
        stderr: expect.stringContaining('dict import'),
    });
});

test('a newer file is refused as such', () => {
    const newer = join(scratchFolder(), 'newer.db');
    copyFileSync(newFile, newer);
    alter(newer, `PRAGMA user_version = ${FORMAT_VERSION + 1}`);
    expect(dict('lookup', newer, 'weave')).toMatchObject({
        status: 1,
        stderr: expect.stringContaining('newer version'),
    });
});
