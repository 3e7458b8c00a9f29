import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { scratchFolder } from './support/scratch';

const folder = scratchFolder();
jest.setTimeout(60_000);

/** Runs the command through npm from the scratch folder, as a user would. */
function dict(args, input = '') {
    const { status, stdout, stderr } = spawnSync(
        'npm',
        ['--prefix', join(__dirname, '..'), 'run', '-s', 'dict', '--', ...args],
        {
            cwd: folder,
            input,
            encoding: 'utf8',
        },
    );
    return { status, stdout, stderr };
}
const jsonLines = ({ stdout }) =>
    stdout
        .trim()
        .split('\n')
        .map((line) => JSON.parse(line));

beforeAll(() => {
    const rows = ['go,v. 去,35,p:went', 'went,go的过去式,,0:go', '-gate,丑闻', 'long-time,长期的', 'longtime,长久的'];
    writeFileSync(join(folder, 'words.csv'), ['word,translation,frq,exchange', ...rows].join('\n'));
    dict(['import', 'words.csv', 'out.db', '--json']);
});

test('lookup prints a line for each query', () => {
    const line = (query, kind, words, bases = []) => ({
        query,
        kind,
        words,
        guesses: expect.any(Array),
        bases,
        phrases: [],
        meanings: expect.any(Array),
        ms: expect.any(Number),
    });
    expect(
        jsonLines(dict(['lookup', 'out.db', '--json', 'WENT', '-gate', 'longtime', 'long time', '去', 'qzxqzx', '--'])),
    ).toEqual([
        line('WENT', 'exact', ['went'], ['go']),
        line('-gate', 'exact', ['-gate']),
        line('longtime', 'exact', ['longtime', 'long-time']),
        line('long time', 'similar', ['long-time', 'longtime']),
        line('去', 'chinese', expect.arrayContaining(['go'])),
        line('qzxqzx', 'none', []),
        line('--', 'invalid', []),
    ]);
});

test('with no query, each line of standard input is one', () => {
    const answers = jsonLines(dict(['suggest', 'out.db', '--json'], 'g\r\n\nlongt'));
    expect(answers.map(({ query, words }) => [query, words])).toEqual([
        ['g', ['go']],
        ['', []],
        ['longt', ['longtime']],
    ]);
});

test('without --json it prints for a person', () => {
    expect(dict(['lookup', 'out.db', 'go']).stdout).toBe('go\n  (verb) 去\nForms: went (past)\n\n');
});

test('a file that is no converted dictionary gets a message', () => {
    expect(dict(['lookup', 'words.csv', 'go'])).toMatchObject({
        status: 1,
        stderr: expect.stringContaining('dict import'),
    });
});
