import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { lookUp } from '@/lookup/look-up';

import { fileOf } from '../../test/support/dictionary';
import { databaseOf, numberedCsv } from '../../test/support/fixtures';
import { createRig } from '../../test/support/store-rig';

let rig;
let dictionaryStore;
beforeEach(async () => {
    rig = createRig();
    dictionaryStore = await rig.launch();
});
afterEach(() => rig.end());

const listed = () => dictionaryStore.getState().dictionaries.map(({ name, status }) => `${name}:${status}`);
const find = (word) =>
    dictionaryStore.read(
        dictionaryStore.getState().answering.id,
        async (sources) => (await lookUp(sources, word)).kind,
    );

async function importFile(content, name = 'words.csv') {
    await dictionaryStore.importFile(await fileOf(content, name), 'csv');
    return dictionaryStore.getState().job;
}

test('an import is listed with its count, and is searched only once it is active', async () => {
    const { dictionaryId } = await importFile(numberedCsv(3));
    expect(dictionaryStore.getState().dictionaries[1]).toMatchObject({
        name: 'words.csv',
        sourceType: 'csv',
        entryCount: 3,
        status: 'ready',
    });
    expect(await find('word2')).not.toEqual({ kind: 'read', value: 'exact' });
    await dictionaryStore.activate(dictionaryId);
    expect(await find('word2')).toEqual({ kind: 'read', value: 'exact' });

    await dictionaryStore.remove(dictionaryId);
    await dictionaryStore.remove('sample');
    expect(listed()).toEqual([':ready']);
    expect(await find('hello')).toEqual({ kind: 'read', value: 'exact' });
});

test('a refused file leaves the list unchanged; a later failure leaves a row that cannot be activated', async () => {
    await importFile('pear,梨');
    await importFile(databaseOf('CREATE TABLE other (x)'));
    expect(listed()).toEqual([':ready']);

    await importFile('word,translation\npear,"梨', 'cut.csv');
    dictionaryStore = await rig.launch();
    expect(listed()).toEqual([':ready', 'cut.csv:failed']);
    const failed = dictionaryStore.getState().dictionaries[1];
    expect(failed.failure).toEqual({ reason: 'unclosedQuote', line: 2 });
    await dictionaryStore.activate(failed.id);
    expect(dictionaryStore.getState().active.id).toBe('sample');
});

test('a second import is ignored while one runs, and Cancel is acknowledged at once', async () => {
    const [first, second] = [await fileOf(numberedCsv(9), 'first.csv'), await fileOf(numberedCsv(9), 'second.csv')];
    second.release = jest.fn(async () => {});
    const running = [dictionaryStore.importFile(first, 'csv'), dictionaryStore.importFile(second, 'csv')];
    dictionaryStore.cancelImport();
    expect(dictionaryStore.getState().job).toMatchObject({ name: 'first.csv', state: 'running', cancelling: true });
    await Promise.all(running);
    expect(dictionaryStore.getState().job).toEqual({
        name: 'first.csv',
        state: 'failed',
        failure: { reason: 'cancelled' },
        preview: null,
    });
    expect(second.release).toHaveBeenCalled();
});

test("a browser's number of dictionaries is a clear refusal", async () => {
    dictionaryStore = await rig.launch({ limits: { importedDictionaries: 1, databaseBytes: 1e6 } });
    await importFile(numberedCsv(1));
    expect((await importFile(numberedCsv(1))).failure).toEqual({ reason: 'browserCount', limit: 1 });
});

test('a lost file is unreadable, while a fault in the reading code is thrown', async () => {
    await expect(
        dictionaryStore.read(dictionaryStore.getState().answering.id, () => Promise.reject(new TypeError('fault'))),
    ).rejects.toThrow('fault');
    await dictionaryStore.activate((await importFile(numberedCsv(1))).dictionaryId);
    rmSync(join(rig.root, 'dictionaries', dictionaryStore.getState().active.filePath));
    expect(await find('word0')).toEqual({ kind: 'unreadable' });
});

test('an update with a new sample replaces the old one', async () => {
    dictionaryStore = await rig.launch({ sampleName: 'sample-new.db' });
    expect(Object.keys(rig.files())).toEqual(['sample-new.db']);
    expect(await find('hello')).toEqual({ kind: 'read', value: 'exact' });
});

test('any ready dictionary can be read, and deleting one leaves the others open', async () => {
    const { dictionaryId: first } = await importFile('word,translation\nquince,榅桲');
    const { dictionaryId: second } = await importFile(numberedCsv(1));
    const kindIn = async (id, word) => (await dictionaryStore.read(id, (sources) => lookUp(sources, word))).value?.kind;
    expect([await kindIn(first, 'quince'), await kindIn(second, 'quince')]).toEqual(['exact', 'none']);

    await dictionaryStore.remove(first);
    const calls = [];
    rig.beforeCall = async (name) => calls.push(name);
    expect([await kindIn(first, 'quince'), await kindIn(second, 'word0')]).toEqual([undefined, 'exact']);
    expect(calls).not.toContain('openDatabase');
});

test('a file is not closed under the statements that a failed lookup left running', async () => {
    const { dictionaryId } = await importFile(numberedCsv(1));
    const events = [];
    rig.beforeCall = async (name, sql) => {
        await (sql === 'SELECT 1' ? new Promise((resolve) => setTimeout(resolve, 20)) : null);
        events.push(sql ?? name);
    };
    const read = await dictionaryStore.read(dictionaryId, ({ dictionary }) =>
        Promise.all([dictionary.all('SELECT 1'), dictionary.all('SELECT * FROM missing')]),
    );
    expect(read).toEqual({ kind: 'unreadable' });
    expect(events.slice(-2)).toEqual(['SELECT 1', 'close']);
});

describe("the sample's file", () => {
    let installs;
    beforeEach(async () => {
        await dictionaryStore.activate((await importFile(numberedCsv(1))).dictionaryId);
        installs = 0;
        rig.beforeCall = async (name) => (installs += name === 'install');
    });

    test.each([
        ['lost', (path) => rmSync(path)],
        ['overwritten', (path) => writeFileSync(path, 'no database')],
        ['zeroed past its schema', (path) => writeFileSync(path, readFileSync(path).fill(0, 8192))],
    ])('is put back when it is %s, even if another dictionary is searched', async (_, damage) => {
        damage(rig.pathOf(dictionaryStore.getState().dictionaries[0]));
        const read = await dictionaryStore.read(dictionaryStore.getState().active.id, ({ bundled }) =>
            bundled.all(`SELECT word FROM stardict WHERE word = 'hello'`),
        );
        expect(read).toEqual({ kind: 'read', value: [{ word: 'hello' }] });
        expect(installs).toBe(1);
    });

    test('is left alone when the other dictionary is the damaged one', async () => {
        writeFileSync(rig.pathOf(dictionaryStore.getState().active), 'no database');
        expect(await find('word0')).toEqual({ kind: 'unreadable' });
        expect(installs).toBe(0);
    });

    test('is not copied again and again when a fresh copy fails too', async () => {
        for (let tries = 0; tries < 3; tries++) {
            const read = await dictionaryStore.read('sample', ({ bundled }) => bundled.all('SELECT * FROM missing'));
            expect(read).toEqual({ kind: 'unreadable' });
        }
        expect(installs).toBe(1);
    });
});
