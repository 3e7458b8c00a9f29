import { strToU8, zipSync } from 'fflate';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { Platform } from 'react-native';

import { openDictionaryStore } from '@/dictionaries/dictionary-store';
import { lookUp } from '@/lookup/look-up';
import { openDeviceStorage } from '@/platform/device-storage';
import { pickFile } from '@/platform/document-picker';

import { databaseOf, numberedCsv } from '../../test/support/fixtures';
import { dictionaryPath, importedFiles, offerFile, phone, pickerCopies, restartPhone } from '../../test/support/phone';

const CSV = numberedCsv(12_000);
const DATABASE = () =>
    databaseOf(`CREATE TABLE stardict (word, translation); INSERT INTO stardict VALUES ('word11999', '词')`);
const onAndroid = (name, tests) => Platform.OS === 'android' && describe(name, tests);

const launch = async () => openDictionaryStore(await openDeviceStorage());
const kindOf = async (dictionaryStore, word) =>
    (await dictionaryStore.read(dictionaryStore.getState().answering.id, (sources) => lookUp(sources, word))).value
        ?.kind;

async function importOffered(dictionaryStore) {
    await dictionaryStore.importFile(await pickFile(), 'csv');
    return dictionaryStore.getState().job;
}

test('the sample works at the first launch, and is put back if its file is lost or damaged', async () => {
    const { active } = (await launch()).getState();
    for (const harm of [() => {}, rmSync, (path) => writeFileSync(path, 'not a database '.repeat(100))]) {
        restartPhone();
        harm(dictionaryPath(active.filePath));
        expect(await kindOf(await launch(), 'hello')).toBe('exact');
    }
});

test.each([
    ['a CSV', () => CSV],
    ['a database', DATABASE],
    ['a zip', () => zipSync({ 'words.csv': strToU8(CSV) })],
])('%s imports, outlasts a restart and can be deleted while in use', async (_, content) => {
    const original = offerFile('我的 words%20#1.bin', content());
    const before = readFileSync(original);
    let dictionaryStore = await launch();
    await dictionaryStore.activate((await importOffered(dictionaryStore)).dictionaryId);
    expect(readFileSync(original).equals(before)).toBe(true);
    expect(pickerCopies()).toEqual([]);
    expect(phone.handles.size).toBe(0);

    restartPhone();
    dictionaryStore = await launch();
    const reading = kindOf(dictionaryStore, 'word11999');
    await dictionaryStore.remove(dictionaryStore.getState().active.id);
    expect(await reading).toBe('exact');
    expect(importedFiles()).toEqual([]);
});

test('a batch leaves for SQLite before the next piece is parsed, through one prepared statement', async () => {
    const calls = [];
    offerFile('words.csv', numberedCsv(30_000));
    const dictionaryStore = await launch();
    phone.beforeCall = async (name, sql) => void (sql.includes('INSERT INTO stardict') && calls.push(name));
    await importOffered(dictionaryStore);
    expect(calls).toEqual(['prepare', ...Array(6).fill('run')]);
});

test('index sorts go to files, not to memory', async () => {
    const db = await (await openDeviceStorage()).folder.openDatabase('any.db');
    expect(await db.all('PRAGMA temp_store')).toEqual([{ temp_store: 1 }]);
});

test('overlapping uses of one statement each get their own rows, and a failure keeps its message', async () => {
    const { appDb } = await openDeviceStorage();
    const rows = (json) => appDb.all('SELECT value FROM json_each(?)', [json]);
    await rows('[0]');
    expect(await Promise.all([rows('[1, 2]'), rows('[3]')])).toEqual([[{ value: 1 }, { value: 2 }], [{ value: 3 }]]);
    await expect(rows('[')).rejects.toThrow('malformed JSON');
    for (let number = 0; number < 40; number++) {
        expect(await appDb.all(`SELECT ${number} AS number`)).toEqual([{ number }]);
    }
    expect(await rows('[]')).toEqual([]);
});

test('cancelled and overlapping picks give nothing', async () => {
    offerFile('words.csv', CSV);
    const [first, second] = await Promise.all([pickFile(), pickFile()]);
    expect([first.name, second, await pickFile()]).toEqual(['words.csv', null, null]);
});

test('a disk that fills during the copy says so and leaves no file', async () => {
    offerFile('words.db', DATABASE());
    phone.diskFullAfterBytes = 100;
    expect((await importOffered(await launch())).failure).toEqual({ reason: 'diskFull' });
    expect([...importedFiles(), ...pickerCopies()]).toEqual([]);
});

test('the launch after an ended import removes its file and the picker copy, never the original', async () => {
    const original = offerFile('words.csv', CSV);
    const dictionaryStore = await launch();
    await new Promise((ended) => {
        phone.beforeCall = async (_, sql) => sql.includes('CREATE INDEX') && new Promise(() => ended());
        void importOffered(dictionaryStore);
    });
    restartPhone();
    expect(importedFiles()).toHaveLength(1);

    const { dictionaries } = (await launch()).getState();
    expect(dictionaries[1]).toMatchObject({ name: 'words.csv', status: 'failed', failure: { reason: 'interrupted' } });
    expect([...importedFiles(), ...pickerCopies()]).toEqual([]);
    expect(existsSync(original)).toBe(true);
});

onAndroid("Android's document providers", () => {
    test.each([
        ['states no size', { size: null }],
        ['states a size of 0', { size: 0 }],
        ['has no size at all', { size: null, unmeasurable: true }],
        ['gives short reads', { shortReadBytes: 4099 }],
        ['has its descriptor collected during the import', { collectedAfterReads: 1 }],
    ])('one that %s imports whole', async (_, provider) => {
        offerFile('words.csv', CSV, provider);
        expect((await importOffered(await launch())).summary).toMatchObject({ entries: 12_000, skipped: [] });
    });

    test.each([
        ['is backed by a pipe', { size: null, pipe: true }, 'unreadable'],
        ['gives no bytes', { shortReadBytes: 0 }, 'unreadable'],
        ['gives fewer bytes than it stated', { size: 10e6 }, 'incomplete'],
    ])('one that %s fails, with nothing kept', async (_, provider, reason) => {
        offerFile('words.csv', CSV, provider);
        expect((await importOffered(await launch())).failure).toEqual({ reason });
        expect(importedFiles()).toEqual([]);
    });
});
