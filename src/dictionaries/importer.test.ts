import { fileOf } from '../../test/support/dictionary';
import { numberedCsv } from '../../test/support/fixtures';
import { createRig } from '../../test/support/store-rig';

// The preview step, the picked file's release, and what stays with an imported dictionary.

/** "pear,梨" and "fig,无花果" in GBK. */
const GBK_LIST = Buffer.from('pear,\xc0\xe6\nfig,\xce\xde\xbb\xa8\xb9\xfb\n', 'latin1');
const COLUMNS = { word: 1, translation: 2, fromRow: 1 };

let rig;
let dictionaryStore;
beforeEach(async () => {
    rig = createRig();
    dictionaryStore = await rig.launch();
});
afterEach(() => rig.end());

const job = () => dictionaryStore.getState().job;
const imports = () => dictionaryStore.getState().dictionaries.slice(1);

async function pick(content) {
    const file = { ...(await fileOf(content, 'list.csv')), release: jest.fn(async () => {}) };
    await dictionaryStore.importFile(file, 'csv');
    return file;
}

test('a list is held and previewed, and is imported only when the user confirms', async () => {
    const file = await pick(GBK_LIST);
    expect(job()).toMatchObject({ failure: { reason: 'notUtf8' }, preview: { encoding: 'utf-8', decodes: false } });

    await dictionaryStore.previewAs('gbk');
    expect(job().preview).toMatchObject({ decodes: true, columns: COLUMNS });
    expect(job().preview.rows[1]).toEqual(['fig', '无花果']);
    expect(imports()).toEqual([]);
    expect(file.release).not.toHaveBeenCalled();

    const choices = { encoding: 'gbk', columns: COLUMNS };
    await Promise.all([dictionaryStore.importPreviewed(choices), dictionaryStore.importPreviewed(choices)]);
    expect(imports()).toMatchObject([{ name: 'list.csv', status: 'ready', entryCount: 2 }]);
    expect(file.release).toHaveBeenCalledTimes(1);
});

test.each([
    ['the user leaves', () => dictionaryStore.closePreview()],
    ['another file is picked', () => pick(numberedCsv(1))],
])('the held file is released when %s', async (_, goOn) => {
    const file = await pick('pear,梨');
    await goOn();
    expect(file.release).toHaveBeenCalledTimes(1);
    expect(job().preview ?? null).toBeNull();

    await dictionaryStore.importPreviewed({ encoding: 'utf-8', columns: COLUMNS });
    await dictionaryStore.closePreview();
    expect(file.release).toHaveBeenCalledTimes(1);
});

test('a failure that no choice could cure releases the file at once', async () => {
    const file = await pick('word,translation\npear,"梨');
    expect(job()).toMatchObject({ state: 'failed', preview: null });
    expect(file.release).toHaveBeenCalledTimes(1);
});

test('a list picked with Import SQLite is no compatible dictionary, and gets no preview', async () => {
    await dictionaryStore.importFile(await fileOf('pear,梨'), 'sqlite');
    expect(job()).toMatchObject({ failure: { reason: 'incompatible' }, preview: null });
});

test('the last encoding chosen shows, however slowly the one before it is read', async () => {
    const file = await pick(GBK_LIST);
    const { open } = file;
    file.open = jest
        .fn(open)
        .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 30)).then(open));
    await Promise.all([dictionaryStore.previewAs('utf-16'), dictionaryStore.previewAs('gbk')]);
    expect(job().preview.encoding).toBe('gbk');
});

test('a file that has gone since it was picked says so', async () => {
    const file = await pick(GBK_LIST);
    file.open = () => Promise.reject(new Error('ENOENT'));
    await dictionaryStore.previewAs('gbk');
    expect(job()).toMatchObject({ failure: { reason: 'unreadable' }, preview: null });
    expect(file.release).toHaveBeenCalledTimes(1);
});

test('a wrong choice comes back to the preview as it was, and the next try replaces its failed row', async () => {
    await pick('pear,梨,\nfig,无花果,');
    const wrong = { ...COLUMNS, word: 3 };
    await dictionaryStore.importPreviewed({ encoding: 'utf-8', columns: wrong });
    expect(job()).toMatchObject({ state: 'failed', preview: { columns: wrong } });
    expect(imports()).toMatchObject([{ status: 'failed' }]);

    await dictionaryStore.importPreviewed({ encoding: 'utf-8', columns: COLUMNS });
    dictionaryStore = await rig.launch();
    expect(imports()).toMatchObject([{ name: 'list.csv', status: 'ready' }]);
});

test('the summary stays with its dictionary', async () => {
    await pick('word,translation\npear,梨\n,无');
    const { summary } = job();
    expect(summary).toMatchObject({ entries: 1, skipped: [{ reason: 'emptyWord', first: 3 }] });
    dictionaryStore = await rig.launch();
    expect(imports()[0].summary).toEqual(summary);
});

test('imports of one file are numbered, and keep their names when another is deleted', async () => {
    for (let copy = 0; copy < 3; copy++) {
        await pick(numberedCsv(1));
    }
    await dictionaryStore.remove(imports()[0].id);
    dictionaryStore = await rig.launch();
    expect(imports().map(({ name }) => name)).toEqual(['list.csv (2)', 'list.csv (3)']);
});
