import { zipSync } from 'fflate';

import { lookUp } from '@/lookup/look-up';
import { loadNote, saveNote } from '@/storage/note-storage';

import { fileOf } from './support/dictionary';
import { databaseOf, numberedCsv } from './support/fixtures';
import { createRig } from './support/store-rig';

// A failure, a cancel and a kill at every step of an import, a delete and a sample update.

const NOTE = { word: 'word1', text: '说明', model: 'test', createdAt: '2027-01-06T00:00:00.000Z' };
const DATABASE = databaseOf(
    `CREATE TABLE stardict (word, translation); INSERT INTO stardict VALUES ('pear', '梨'), ('fig', '无花果')`,
);

const importing = (content) => async (dictionaryStore, rig) =>
    dictionaryStore.importFile(rig.watched(await fileOf(content, 'new')), 'csv');
const ACTIONS = {
    'importing a CSV': importing('word,translation\npear,梨\npear,重复\nfig,无花果'),
    'importing a zipped database': importing(zipSync({ 'stardict.db': DATABASE })),
    deleting: (dictionaryStore) =>
        dictionaryStore.remove(dictionaryStore.getState().dictionaries.find(({ name }) => name === 'spare').id),
    'updating the sample': (_, rig) => rig.launch({ sampleName: 'sample-new.db' }),
};

/** Each gives what the faulty step does. `ended` tells the test that the app is gone. */
const FAULTS = {
    failure: () => Promise.reject(new Error('database or disk is full')),
    cancel: async (dictionaryStore) => dictionaryStore.cancelImport(),
    kill: (_, ended) => new Promise(() => ended()),
};

let before;
let kept;
beforeAll(async () => {
    before = createRig();
    const dictionaryStore = await before.launch();
    await dictionaryStore.importFile(await fileOf(numberedCsv(2), 'spare'), 'csv');
    await dictionaryStore.importFile(await fileOf(numberedCsv(2), 'kept'), 'csv');
    await dictionaryStore.activate(dictionaryStore.getState().job.dictionaryId);
    await saveNote(before.appDb, NOTE);
    before.items.set('v1/history', '["word1"]');
    kept = dictionaryStore.getState().active;
    await before.end();
});

async function expectNothingLostOrLeft(rig) {
    const dictionaryStore = await rig.launch();
    const { dictionaries, active } = dictionaryStore.getState();
    const ready = dictionaries.filter(({ status }) => status === 'ready');
    expect(active).toEqual(kept);
    expect(rig.files()[kept.filePath] === before.files()[kept.filePath]).toBe(true);
    expect(rig.items).toEqual(before.items);
    expect(await loadNote(rig.appDb, NOTE.word)).toEqual(NOTE);
    expect(Object.keys(rig.files()).sort()).toEqual(ready.map(({ filePath }) => filePath).sort());
    expect(await rig.appDb.all(`SELECT 1 FROM dictionary WHERE status IN ('importing', 'deleting')`)).toEqual([]);

    for (const { id, name, entryCount } of ready) {
        await dictionaryStore.activate(id);
        const word = { '': 'hello', new: 'fig' }[name] ?? 'word1';
        const read = await dictionaryStore.read(dictionaryStore.getState().answering.id, async (sources) => [
            (await lookUp(sources, word)).kind,
            (await sources.dictionary.all('SELECT 1 FROM stardict')).length,
        ]);
        expect(read.value).toEqual(['exact', name === '' ? entryCount : 2]);
    }
    await rig.end();
}

const cases = Object.keys(ACTIONS).flatMap((action) =>
    Object.keys(FAULTS).flatMap((fault) =>
        fault === 'cancel' && !action.startsWith('importing') ? [] : [[fault, action]],
    ),
);

test.each(cases)(
    'a %s at any step of %s loses nothing and leaves nothing',
    async (fault, action) => {
        let step = 0;
        for (let reached = true; reached; step++) {
            const rig = createRig(before);
            const dictionaryStore = await rig.launch();
            let calls = 0;
            await new Promise((ended) => {
                rig.beforeCall = async () =>
                    calls++ === step || (fault === 'kill' && calls > step)
                        ? FAULTS[fault](dictionaryStore, ended)
                        : undefined;
                ACTIONS[action](dictionaryStore, rig).then(ended, ended);
            });
            reached = calls > step;
            rig.beforeCall = async () => {};
            if (fault === 'cancel') {
                // The clean-up doesn't wait for the next launch.
                expect(Object.keys(rig.files())).toHaveLength(
                    dictionaryStore.getState().job.state === 'imported' ? 4 : 3,
                );
            }
            await expectNothingLostOrLeft(rig);
        }
        expect(step).toBeGreaterThan(3);
    },
    60_000,
);
