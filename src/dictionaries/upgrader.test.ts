import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import manifest from '@/assets/sample.json';
import { FORMAT_VERSION } from '@/dictionary-file/schema';
import { UPGRADES } from '@/dictionary-file/upgrades';
import { lookUp } from '@/lookup/look-up';
import { suggest } from '@/lookup/suggest';
import { loadHistory } from '@/storage/history-storage';
import { loadNote } from '@/storage/note-storage';
import { loadSettings } from '@/storage/settings-storage';

import { fileOf } from '../../test/support/dictionary';
import { numberedCsv } from '../../test/support/fixtures';
import {
    alter,
    RELEASED_CSV,
    RELEASED_DEVICE,
    RELEASED_IMPORTS,
    releasedPath,
    rowsIn,
} from '../../test/support/released-device';
import { createRig, holdCall, upgradesEnded } from '../../test/support/store-rig';

// Opens what release 1.0 stored. test/upgrade-faults.test.ts has the failures.

const [FRUIT, SPARE, ACTIVE] = RELEASED_IMPORTS;

let rig;
let dictionaryStore;
beforeEach(() => (rig = createRig(RELEASED_DEVICE)));
afterEach(() => rig.end());

const kindIn = async ({ id }, word) => (await dictionaryStore.read(id, (sources) => lookUp(sources, word))).value?.kind;

async function launchAndUpgrade() {
    dictionaryStore = await rig.launch();
    await upgradesEnded(dictionaryStore);
}

/** Launches, and stops halfway through the first upgrade. */
async function launchAndHold() {
    const hold = holdCall(rig, (sql) => /CREATE TABLE/.test(sql));
    dictionaryStore = await rig.launch();
    await hold.reached;
    return hold;
}

test('every older format has a way to the current one', () => {
    expect(Object.keys(UPGRADES).map(Number)).toEqual(Array.from({ length: FORMAT_VERSION - 1 }, (_, at) => at + 1));
});

test('the records, entries, note, history and settings are all there, beside the new sample', async () => {
    await launchAndUpgrade();
    const { dictionaries, answering, upgrades } = dictionaryStore.getState();
    expect(dictionaries).toMatchObject([
        { id: 'sample', filePath: manifest.fileName, entryCount: manifest.entryCount },
        FRUIT,
        SPARE,
        { name: 'cut.csv', status: 'failed', failure: { reason: 'unclosedQuote', line: 2 } },
        ACTIVE,
    ]);
    expect([answering.id, upgrades]).toEqual([ACTIVE.id, {}]);
    expect(Object.keys(rig.files()).sort()).toEqual(
        [...RELEASED_IMPORTS.map(({ filePath }) => filePath), manifest.fileName].sort(),
    );
    expect([await kindIn(FRUIT, 'quince'), await kindIn(dictionaries[0], 'run')]).toEqual(['exact', 'exact']);

    const store = { getItem: async (key) => rig.items.get(key) };
    expect((await loadHistory(store)).map(({ query }) => query)).toEqual(['weave', 'lantern']);
    expect(await loadSettings(store)).toEqual({ aiEnabled: false, uiLanguage: 'zh', activeDictionaryId: ACTIVE.id });
    expect(await loadNote(rig.appDb, 'weave')).toMatchObject({ text: '多指织布。' });

    await rig.end();
    for (const record of RELEASED_IMPORTS) {
        const entriesIn = (path) => rowsIn(path, 'SELECT rowid, * FROM stardict');
        expect(entriesIn(rig.pathOf(record))).toEqual(entriesIn(releasedPath(record)));
    }
});

test.each([
    ['CSV', ACTIVE, () => readFileSync(RELEASED_CSV)],
    ['database', FRUIT, () => readFileSync(releasedPath(FRUIT))],
])('an upgraded %s has the derived tables and the answers of a new import', async (_, upgraded, content) => {
    await launchAndUpgrade();
    await dictionaryStore.importFile(await fileOf(content()), 'csv');
    const queries = 'wove|Zephyr|CREPE|crêpe|tidepool|lant|lanturn|weaves in|灯笼|quince|seafig|榅桲'.split('|');

    async function everythingIn(sources) {
        const found = await sources.dictionary.all(
            `SELECT type, name, sql FROM sqlite_master WHERE tbl_name GLOB 'dict_*' ORDER BY name`,
        );
        for (const { name } of found.filter(({ type }) => type === 'table')) {
            found.push((await sources.dictionary.all(`SELECT count(*) AS count FROM ${name}`))[0]);
        }
        for (const query of queries) {
            found.push(await lookUp(sources, query), await suggest(sources, query.slice(0, 2)));
        }
        return found;
    }

    const fresh = await dictionaryStore.read(dictionaryStore.getState().job.dictionaryId, everythingIn);
    expect(fresh.value).toContainEqual(expect.objectContaining({ kind: 'exact' }));
    expect(await dictionaryStore.read(upgraded.id, everythingIn)).toEqual(fresh);
});

test('the launch does not wait: the sample answers until the active dictionary, which goes first, is ready', async () => {
    const hold = await launchAndHold();
    const { active, answering, searchable, upgrades } = dictionaryStore.getState();
    expect([active.id, answering.id, searchable]).toEqual([ACTIVE.id, 'sample', [answering]]);
    expect(RELEASED_IMPORTS.map(({ id }) => upgrades[id].state)).toEqual(['waiting', 'waiting', 'running']);
    expect([await kindIn(answering, 'hello'), await kindIn(ACTIVE, 'weave')]).toEqual(['exact', undefined]);

    const fractions = [];
    dictionaryStore.subscribe(() => fractions.push(dictionaryStore.getState().upgrades[ACTIVE.id]?.fraction ?? 1));
    hold.release();
    await upgradesEnded(dictionaryStore);
    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect(new Set(fractions).size).toBeGreaterThan(3);
    expect(await kindIn(dictionaryStore.getState().answering, 'harbour')).toBe('exact');
});

test('an upgrade starts no statement while a lookup is under way', async () => {
    const hold = await launchAndHold();
    const calls = [];
    await dictionaryStore.read('sample', async () => {
        rig.beforeCall = async (name) => calls.push(name);
        hold.release();
        await new Promise((resolve) => setTimeout(resolve, 50));
        expect(calls).toEqual([]);
    });
    await upgradesEnded(dictionaryStore);
    expect(calls).toContain('exec');
});

test('a later launch writes nothing to the dictionaries', async () => {
    await launchAndUpgrade();
    const files = rig.files();
    dictionaryStore = await rig.launch();
    expect(dictionaryStore.getState().upgrades).toEqual({});
    expect(rig.files()).toEqual(files);
});

test.each([
    ['is being upgraded', ACTIVE],
    ['is waiting', SPARE],
])('a dictionary that %s can be deleted', async (_, deleted) => {
    const hold = await launchAndHold();
    const removal = dictionaryStore.remove(deleted.id);
    await new Promise((resolve) => setTimeout(resolve, 20));
    expect(dictionaryStore.getState().dictionaries).not.toContainEqual(expect.objectContaining(deleted));
    // An open file is not removed.
    expect(deleted.filePath in rig.files()).toBe(deleted === ACTIVE);

    hold.release();
    await Promise.all([removal, upgradesEnded(dictionaryStore)]);
    expect(rig.files()).not.toHaveProperty([deleted.filePath]);
    expect(dictionaryStore.getState().upgrades).toEqual({});
    expect(await kindIn(FRUIT, 'quince')).toBe('exact');
});

test('an import can run, and be searched, in the middle of an upgrade', async () => {
    const hold = await launchAndHold();
    await dictionaryStore.importFile(await fileOf(numberedCsv(2)), 'csv');
    await dictionaryStore.activate(dictionaryStore.getState().job.dictionaryId);
    expect(await kindIn(dictionaryStore.getState().answering, 'word1')).toBe('exact');
    hold.release();
    await upgradesEnded(dictionaryStore);
    expect(await kindIn(ACTIVE, 'harbour')).toBe('exact');
});

test("no journal outlasts a call, so a browser's one slot for them is free for the app database", async () => {
    const journals = [];
    rig.beforeCall = async () =>
        journals.push(...readdirSync(join(rig.root, 'dictionaries')).filter((name) => name.endsWith('-journal')));
    await launchAndUpgrade();
    expect(dictionaryStore.getState().upgrades).toEqual({});
    expect(journals).toEqual([]);
});

test('a file from a newer app is left alone, and stays the active one', async () => {
    alter(rig.pathOf(ACTIVE), `PRAGMA user_version = ${FORMAT_VERSION + 1}`);
    const bytes = rig.files()[ACTIVE.filePath];
    await launchAndUpgrade();
    dictionaryStore.retryUpgrade(ACTIVE.id);
    const { active, answering, upgrades } = dictionaryStore.getState();
    expect([active.id, answering.id]).toEqual([ACTIVE.id, 'sample']);
    expect(upgrades).toEqual({ [ACTIVE.id]: { state: 'needsNewerApp' } });
    expect(rig.files()[ACTIVE.filePath] === bytes).toBe(true);
});
