import * as fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { gzipSync } from 'node:zlib';

import { importResult, withReads } from '../../test/support/dictionary';
import { databaseOf, numberedCsv } from '../../test/support/fixtures';

const CSV = Buffer.from('word,translation,frq\npear,"n. 梨, 梨树",7310\nwalk,"v. 走\nn. 散步",358\ncafé,咖啡馆,\n');
const DATABASE = databaseOf(`
    PRAGMA page_size = 512;
    CREATE TABLE stardict (word TEXT COLLATE NOCASE UNIQUE, translation TEXT, frq INTEGER);
    INSERT INTO stardict VALUES ('pear', '梨', 7310), ('walk', '走', 358), ('café', '咖啡馆', NULL)`);
const ZIP = zipSync({ 'words.csv': CSV });

const latin1 = (text) => Buffer.from(text.padEnd(40, '\x01'), 'latin1');
const withFolder =
    (fields) =>
    ({ folder }) => ({ folder: { ...folder, ...fields } });

describe.each(['csv', 'sqlite'])('when %s is expected', (expectedFormat) => {
    test.each([
        ['a CSV', CSV, 'csv'],
        ['a database', DATABASE, 'sqlite'],
        ['a zip', ZIP, 'csv'],
    ])('%s imports', async (_, content, format) => {
        expect(await importResult(content, () => ({ expectedFormat }))).toMatchObject({ format, entries: 3 });
    });

    test.each([
        ['7z', 'archive', latin1('7z\xbc\xaf\x27\x1c')],
        ['rar', 'archive', latin1('Rar!\x1a\x07')],
        ['gz', 'archive', gzipSync(CSV)],
        ['xls', 'spreadsheet', latin1('\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1')],
        ['pdf', 'document', latin1('%PDF-1.7\n%\xe2\xe3')],
        ['docx', 'document', zipSync({ 'word/document.xml': CSV })],
        ['png', 'picture', latin1('\x89PNG\r\n')],
        ['jpg', 'picture', latin1('\xff\xd8\xff\xe0')],
        ['heif', 'picture', latin1('\0\0\0\x18ftypheic')],
        [undefined, 'webPage', '\ufeff\n\n\n<!DOCTYPE html>\n<html><td>word,translation</td>'],
        [undefined, 'webPage', '<html lang="zh">'],
        [undefined, 'webPage', 'From: <Saved by Blink>\r\n'],
        [undefined, 'lfsPointer', 'version https://git-lfs.github.com/spec/v1\noid sha256:00\nsize 9\n'],
        ['mdx', 'otherDictionary', Buffer.concat([Buffer.from([0, 0, 2, 10]), Buffer.from('<Dictionary ', 'utf16le')])],
    ])('a %s file is refused as %s', async (type, reason, content) => {
        expect(await importResult(content, () => ({ expectedFormat }))).toEqual({
            failure: { reason, type },
            files: [],
        });
    });
});

test.each(['', 'some notes'])('when a database is expected, %j is no compatible file', async (content) => {
    expect((await importResult(content, () => ({ expectedFormat: 'sqlite' }))).failure).toEqual({
        reason: 'incompatible',
    });
});

test('an old Word file is told from an old Excel file by its name', async () => {
    const { failure } = await importResult(latin1('\xd0\xcf\x11\xe0'), ({ file }) => ({
        file: { ...file, name: '生词.DOC' },
    }));
    expect(failure).toEqual({ reason: 'document', type: 'doc' });
});

test.each(['BMW', 'GIF', '<b>bold</b>', 'version'])('a list that starts with %j is still a list', async (word) => {
    expect((await importResult(`${word},词\nword,translation\n`)).entries).toBe(1);
});

test('the picked file is left to the caller', async () => {
    const release = jest.fn();
    expect((await importResult(CSV, ({ file }) => ({ file: { ...file, release } }))).entries).toBe(3);
    expect(release).not.toHaveBeenCalled();
});

describe('free space', () => {
    const csv = numberedCsv(20_000);
    const needed = Buffer.byteLength(csv) * 3;

    test.each([
        ['a CSV', csv],
        ['a zip', zipSync({ 'words.csv': strToU8(csv) })],
    ])('%s needs three times its unpacked size, before anything starts', async (_, content) => {
        const onStart = jest.fn();
        const short = await importResult(content, (request) => ({
            ...withFolder({ freeBytes: async () => needed - 1 })(request),
            onStart,
        }));
        expect(short.failure).toEqual({ reason: 'noSpace', neededMb: 2, freeMb: 1 });
        expect(onStart).not.toHaveBeenCalled();
        expect((await importResult(content, withFolder({ freeBytes: async () => needed }))).entries).toBe(20_000);
    });

    test('with no size known, space is checked as it goes and progress has no total', async () => {
        const onProgress = jest.fn();
        const result = await importResult(csv, (request) => ({
            ...withFolder({ freeBytes: async () => needed - 1 })(request),
            file: { ...request.file, size: null },
            onProgress,
        }));
        expect(result).toMatchObject({ failure: { reason: 'noSpace' }, files: [] });
        expect(onProgress).toHaveBeenLastCalledWith(
            expect.objectContaining({ stage: 'reading', totalBytes: null, fraction: null }),
        );
    });

    test('a file over 4 GiB is refused', async () => {
        const { failure } = await importResult(csv, ({ file }) => ({ file: { ...file, size: 2 ** 32 + 1 } }));
        expect(failure).toEqual({ reason: 'tooLarge' });
    });

    test("a browser's limit holds for databases alone", async () => {
        const inBrowser = withFolder({ limits: { databaseBytes: 50, importedDictionaries: 3 } });
        expect((await importResult(DATABASE, inBrowser)).failure.reason).toBe('browserSize');
        expect((await importResult(CSV, inBrowser)).entries).toBe(3);
    });
});

test('reads of any length give the same rows', async () => {
    const { rows } = await importResult(CSV);
    for (const most of [1, 2, 7]) {
        const trickling = ({ file }) => ({
            file: withReads(file, (read, at, length) => read(at, Math.min(length, most))),
        });
        expect((await importResult(CSV, trickling)).rows).toEqual(rows);
        expect((await importResult(ZIP, trickling)).rows).toEqual(rows);
    }
});

test.each([
    ['CSV', CSV],
    ['database', DATABASE],
    ['zip', ZIP],
])(
    'a mutated %s imports or gets a clear error',
    async (kind, original) => {
        const place = fc.nat(original.length - 1);
        const { rows } = await importResult(original);
        await fc.assert(
            fc.asyncProperty(
                fc.array(fc.tuple(place, fc.nat(255)), { minLength: 1, maxLength: 4 }),
                fc.option(place, { freq: 2 }),
                async (changes, cut) => {
                    const mutated = Buffer.from(original);
                    changes.forEach(([at, byte]) => (mutated[at] = byte));
                    const result = await importResult(mutated.subarray(0, cut ?? undefined));
                    if (result.failure) {
                        expect(result.failure).not.toMatchObject({ reason: 'unexpected' });
                        expect(result.files).toEqual([]);
                        return;
                    }
                    expect(result.rows).toHaveLength(result.entries);
                    // Only a zip has a checksum.
                    if (kind === 'zip') {
                        expect(result.rows).toEqual(rows);
                    }
                },
            ),
            { seed: 20270106, numRuns: 150 },
        );
    },
    30_000,
);
