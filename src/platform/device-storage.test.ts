import { strToU8, zipSync } from 'fflate';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Platform } from 'react-native';

import { openDictionaryStore } from '@/dictionaries/dictionary-store';
import { lookUp } from '@/lookup/look-up';
import { openDeviceStorage } from '@/platform/device-storage';
import { pickFile } from '@/platform/document-picker';
import { clearNotes, saveNote } from '@/storage/note-storage';

import { databaseOf, numberedCsv } from '../../test/support/fixtures';
import { dictionaryPath, importedFiles, offerFile, phone, pickerCopies, restartPhone } from '../../test/support/phone';

const CSV = numberedCsv(12_000);
const DATABASE = () =>
    databaseOf(`CREATE TABLE stardict (word, translation); INSERT INTO stardict VALUES ('word11999', '词')`);
const FILE_MANAGER_URI = 'content://com.example.files.provider/external/Download/words.csv';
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

test('a picker that fails rejects, and the next pick works', async () => {
    phone.offers.push(new Error("Couldn't read row 0, col -1 from CursorWindow"));
    offerFile('words.csv', CSV);
    await expect(pickFile()).rejects.toThrow('CursorWindow');
    expect((await pickFile()).name).toBe('words.csv');
});

test('releasing a file leaves a later pick of the same name whole', async () => {
    const dictionaryStore = await launch();
    offerFile('words.csv', 'first');
    const first = await pickFile();
    offerFile('words.csv', CSV);
    const second = await pickFile();
    await first.release();
    await dictionaryStore.importFile(second, 'csv');
    expect(dictionaryStore.getState().job.state).toBe('imported');
});

test('space that the system would purge counts as free', async () => {
    offerFile('words.csv', CSV);
    Object.assign(phone, { freeBytes: 1000, purgeableBytes: 5e9 });
    expect((await importOffered(await launch())).state).toBe('imported');
});

test.each([
    [0, 'diskFull'],
    [5e9, 'unexpected'],
])('an I/O error of SQLite with %i bytes left is reported as %s', async (left, reason) => {
    offerFile('words.csv', CSV);
    const dictionaryStore = await launch();
    phone.beforeCall = async (_, sql) => {
        if (sql.includes('CREATE INDEX')) {
            Object.assign(phone, { freeBytes: left, purgeableBytes: 5e9 });
            throw new Error('Error code 10: disk I/O error');
        }
    };
    expect((await importOffered(dictionaryStore)).failure.reason).toBe(reason);
});

test('a second opening of the app database leaves the first working', async () => {
    const { appDb } = await openDeviceStorage();
    await (await openDeviceStorage()).appDb.close();
    expect(await appDb.all('SELECT 1 AS one')).toEqual([{ one: 1 }]);
});

describe("a note's text in the file", () => {
    const note = (text) => ({ word: 'run', text, model: 'm', createdAt: '' });
    const LONG = '旧的讲解'.repeat(2000);
    const isInFile = () => readFileSync(join(phone.root, 'Documents/app.db')).includes('旧的讲解');

    test('is overwritten by a refresh', async () => {
        const { appDb } = await openDeviceStorage();
        await saveNote(appDb, note(LONG));
        expect(isInFile()).toBe(true);
        await saveNote(appDb, note('新'));
        expect(isInFile()).toBe(false);
    });

    test('is gone after clearing, also where release 1.0 refreshed it', async () => {
        const { appDb } = await openDeviceStorage();
        await appDb.exec('PRAGMA secure_delete = OFF');
        await saveNote(appDb, note(LONG));
        await saveNote(appDb, note('新'));
        restartPhone();
        expect(isInFile()).toBe(true);
        await clearNotes((await openDeviceStorage()).appDb);
        expect(isInFile()).toBe(false);
    });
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
        ['gives a URI that is no document', { uri: FILE_MANAGER_URI }],
        ['gives neither a document nor a size', { uri: FILE_MANAGER_URI, size: null }],
        ['gives short reads', { shortReadBytes: 4099 }],
        ['has its descriptor collected during the import', { collectedAfterReads: 1 }],
    ])('one that %s imports whole', async (_, provider) => {
        offerFile('words.csv', CSV, provider);
        expect((await importOffered(await launch())).summary).toMatchObject({ entries: 12_000, skipped: [] });
        expect(pickerCopies()).toEqual([]);
    });

    test.each([
        ['is refused before it is copied', { freeBytes: CSV.length * 2, diskFullAfterBytes: 0 }, 'noSpace'],
        ['fills the disk as it is copied', { diskFullAfterBytes: 100 }, 'diskFull'],
    ])('a file that is no document and %s leaves no copy', async (_, disk, reason) => {
        const original = offerFile('words.csv', CSV, { uri: FILE_MANAGER_URI });
        const dictionaryStore = await launch();
        Object.assign(phone, disk);
        expect((await importOffered(dictionaryStore)).failure.reason).toBe(reason);
        expect(pickerCopies()).toEqual([]);
        expect(readFileSync(original, 'utf8')).toBe(CSV);
    });

    test.each([
        ['is backed by a pipe', { size: null, pipe: true }, 'unreadable'],
        ['is no document and is backed by a pipe', { uri: FILE_MANAGER_URI, pipe: true }, 'unreadable'],
        ['gives no bytes', { shortReadBytes: 0 }, 'unreadable'],
        ['gives fewer bytes than it stated', { size: 10e6 }, 'incomplete'],
    ])('one that %s fails, with nothing kept', async (_, provider, reason) => {
        offerFile('words.csv', CSV, provider);
        expect((await importOffered(await launch())).failure).toEqual({ reason });
        expect(importedFiles()).toEqual([]);
    });
});
