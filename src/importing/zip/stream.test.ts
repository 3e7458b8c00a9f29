import { strToU8, Zip, ZipDeflate, zipSync } from 'fflate';

import { importResult } from '../../../test/support/dictionary';
import { databaseOf, numberedCsv } from '../../../test/support/fixtures';

const CSV = strToU8(numberedCsv(9000));
const NOTE = strToU8('note');
const ZIP = Buffer.from(zipSync({ 'words.csv': CSV }));
const DIRECTORY_AT = ZIP.lastIndexOf('PK\x01\x02');

/** A zip written as a stream states no sizes before its data. */
function streamedZip() {
    const pieces = [];
    const zip = new Zip((_, piece) => pieces.push(piece));
    const member = new ZipDeflate('words.csv');
    zip.add(member);
    member.push(CSV, true);
    zip.end();
    return Buffer.concat(pieces);
}

/** The zip with its member's size in a zip64 field, after a field of another kind. */
function withZip64Size(size) {
    const wide = Buffer.alloc(8);
    wide.writeBigUInt64LE(BigInt(size));
    const end = Buffer.from(ZIP.subarray(-22));
    const listed = Buffer.concat([ZIP.subarray(DIRECTORY_AT, -22), Buffer.from([9, 9, 1, 0, 7, 1, 0, 8, 0]), wide]);
    listed.writeUInt32LE(0xffffffff, 24);
    listed.writeUInt16LE(17, 30);
    end.writeUInt32LE(listed.length, 12);
    return Buffer.concat([ZIP.subarray(0, DIRECTORY_AT), listed, end]);
}

function changed(zip, at, value) {
    return Buffer.from(zip).fill(value, at, at + 1);
}

test.each([
    ['deflated', ZIP],
    ['stored', zipSync({ 'words.csv': [CSV, { level: 0 }] })],
    ['written as a stream', streamedZip()],
    ['with zip64 sizes', withZip64Size(CSV.length)],
    ['with a comment', Buffer.concat([changed(ZIP, ZIP.length - 2, 4), NOTE])],
    ['made on a Mac', zipSync({ 词典: { 生词: CSV, '.DS_Store': NOTE }, __MACOSX: { '._生词': NOTE } })],
    ['with a text list and a readme', zipSync({ 'README.txt': Buffer.concat([CSV, CSV]), 'list.txt': CSV })],
    ['with a readme', zipSync({ 'README.txt': NOTE, LICENSE: NOTE, 'words.CSV': CSV })],
])('a zip %s imports whole', async (_, zip) => {
    expect(await importResult(zip)).toMatchObject({ format: 'csv', entries: 9000, skipped: [] });
});

test('of several dictionaries the largest is imported, and named', async () => {
    const zip = zipSync({
        'main/mini.csv': strToU8(numberedCsv(2)),
        'main/词表.csv': CSV,
        'main/lemmas.txt': Buffer.concat([CSV, CSV]),
    });
    expect(await importResult(zip)).toMatchObject({ entries: 9000, zipMember: 'main/词表.csv' });
});

test('a zipped database imports, with progress in unpacked bytes', async () => {
    const database = databaseOf(
        `CREATE TABLE stardict (word, translation); INSERT INTO stardict VALUES ('pear', '梨')`,
    );
    const onProgress = jest.fn();
    const { format, rows } = await importResult(zipSync({ 'stardict.db': database }), () => ({ onProgress }));
    expect({ format, rows }).toEqual({ format: 'sqlite', rows: [{ word: 'pear', sw: 'pear', translation: '梨' }] });
    expect(onProgress).toHaveBeenLastCalledWith(
        expect.objectContaining({ bytes: database.length, totalBytes: database.length, zipped: true }),
    );
});

const STORED = zipSync({ 'words.csv': [CSV, { level: 0 }] });

test.each([
    ['no dictionary', zipSync({ 'a.py': NOTE, 'README.md': NOTE }), { reason: 'zipContents' }],
    ["a database's live -wal", zipSync({ 'a.db': CSV, 'a.db-wal': NOTE }), { reason: 'liveWal' }],
    ['nothing', zipSync({}), { reason: 'zipContents' }],
    ['another zip', zipSync({ 'a.zip': ZIP }), { reason: 'zipContents' }],
    ['a workbook', zipSync({ 'xl/workbook.xml': NOTE }), { reason: 'spreadsheet', type: 'xlsx' }],
    ['a password', changed(ZIP, DIRECTORY_AT + 8, 1), { reason: 'zipUnsupported' }],
    ['Deflate64', changed(ZIP, DIRECTORY_AT + 10, 9), { reason: 'zipUnsupported' }],
    ['over 4 GiB', withZip64Size(2 ** 32 + 1), { reason: 'tooLarge' }],
    ['more than it states', withZip64Size(1000), { reason: 'damaged' }],
    ['less than it states', withZip64Size(CSV.length + 1), { reason: 'damaged' }],
    ['no end', ZIP.subarray(0, -30), { reason: 'incomplete' }],
    ['a changed letter', changed(STORED, 100_000, 'x'), { reason: 'damaged' }],
    ['a changed byte that is not UTF-8', changed(STORED, 100_000, 0xff), { reason: 'damaged' }],
    [
        'a CSV that is not UTF-8',
        zipSync({ 'a.csv': Buffer.concat([CSV, Buffer.from([0xff, 10])]) }),
        { reason: 'notUtf8' },
    ],
])('a zip with %s fails, and leaves nothing', async (_, zip, failure) => {
    expect(await importResult(zip)).toEqual({ failure, files: [] });
});
