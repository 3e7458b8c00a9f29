import { rmSync } from 'node:fs';
import { join } from 'node:path';

import { lookUp } from '@/lookup/look-up';

import { fileOf } from '../../test/support/dictionary';
import { databaseOf, numberedCsv } from '../../test/support/fixtures';
import { createRig } from '../../test/support/shelf-rig';

let rig;
let shelf;
beforeEach(async () => {
    rig = createRig();
    shelf = await rig.launch();
});
afterEach(() => rig.end());

const listed = () => shelf.getState().dictionaries.map(({ name, status }) => `${name}:${status}`);
const find = (word) => shelf.readActive(async (db) => (await lookUp(db, word)).kind);

async function importFile(content, name = 'words.csv') {
    await shelf.importFile(await fileOf(content, name), 'csv');
    return shelf.getState().job;
}

test('an import is listed with its count, and is searched only once it is active', async () => {
    const { dictionaryId } = await importFile(numberedCsv(3));
    expect(shelf.getState().dictionaries[1]).toMatchObject({
        name: 'words.csv',
        sourceType: 'csv',
        entryCount: 3,
        status: 'ready',
    });
    expect(await find('word2')).not.toEqual({ kind: 'read', value: 'exact' });
    await shelf.activate(dictionaryId);
    expect(await find('word2')).toEqual({ kind: 'read', value: 'exact' });

    await shelf.remove(dictionaryId);
    await shelf.remove('sample');
    expect(listed()).toEqual([':ready']);
    expect(await find('hello')).toEqual({ kind: 'read', value: 'exact' });
});

test('a refused file leaves the list unchanged; a later failure leaves a row that cannot be activated', async () => {
    await importFile('pear,梨');
    await importFile(databaseOf('CREATE TABLE other (x)'));
    expect(listed()).toEqual([':ready']);

    await importFile('word,translation\npear,"梨', 'cut.csv');
    shelf = await rig.launch();
    expect(listed()).toEqual([':ready', 'cut.csv:failed']);
    const failed = shelf.getState().dictionaries[1];
    expect(failed.failure).toEqual({ reason: 'unclosedQuote', line: 2 });
    await shelf.activate(failed.id);
    expect(shelf.getState().active.id).toBe('sample');
});

test('a second import is ignored while one runs, and Cancel is acknowledged at once', async () => {
    const [first, second] = [await fileOf(numberedCsv(9), 'first.csv'), await fileOf(numberedCsv(9), 'second.csv')];
    second.release = jest.fn(async () => {});
    const running = [shelf.importFile(first, 'csv'), shelf.importFile(second, 'csv')];
    shelf.cancelImport();
    expect(shelf.getState().job).toMatchObject({ name: 'first.csv', state: 'running', cancelling: true });
    await Promise.all(running);
    expect(shelf.getState().job).toEqual({ name: 'first.csv', state: 'failed', failure: { reason: 'cancelled' } });
    expect(second.release).toHaveBeenCalled();
});

test("a browser's number of dictionaries is a clear refusal", async () => {
    shelf = await rig.launch({ limits: { importedDictionaries: 1, databaseBytes: 1e6 } });
    await importFile(numberedCsv(1));
    expect((await importFile(numberedCsv(1))).failure).toEqual({ reason: 'browserCount', limit: 1 });
});

test('a lost file is unreadable, while a fault in the reading code is thrown', async () => {
    await expect(shelf.readActive(() => Promise.reject(new TypeError('fault')))).rejects.toThrow('fault');
    await shelf.activate((await importFile(numberedCsv(1))).dictionaryId);
    rmSync(join(rig.root, 'dictionaries', shelf.getState().active.filePath));
    expect(await find('word0')).toEqual({ kind: 'unreadable' });
});

test('an update with a new sample replaces the old one', async () => {
    shelf = await rig.launch({ sampleName: 'sample-new.db' });
    expect(Object.keys(rig.files())).toEqual(['sample-new.db']);
    expect(await find('hello')).toEqual({ kind: 'read', value: 'exact' });
});
