import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { lookUp } from '@/lookup/look-up';
import { loadNote } from '@/storage/note-storage';

import {
    alter,
    killWhileWriting,
    RELEASED_DEVICE,
    RELEASED_IMPORTS,
    releasedPath,
    rowsIn,
} from './support/released-device';
import { createRig, upgradesEnded } from './support/store-rig';
import { openSqlite } from '../scripts/node/sqlite';

// A failure, a full disk and a kill at every step of the first launch on what release 1.0 stored.

const [FRUIT, SPARE, ACTIVE] = RELEASED_IMPORTS;
const entriesIn = (path) => rowsIn(path, 'SELECT rowid, * FROM stardict');

/** The released device with only its active import. Each of the others would go through the same steps again. */
let device;
beforeAll(() => {
    device = createRig(RELEASED_DEVICE);
    const others = `UPDATE dictionary SET status = 'deleting' WHERE id IN ('${FRUIT.id}', '${SPARE.id}')`;
    alter(join(device.root, 'app.db'), others);
});

async function expectNextLaunchToFinish(rig) {
    const dictionaryStore = await rig.launch();
    await upgradesEnded(dictionaryStore);
    const { answering, searchable } = dictionaryStore.getState();
    expect(answering).toMatchObject(ACTIVE);
    const read = await dictionaryStore.read(answering.id, (sources) => lookUp(sources, '灯笼'));
    expect(read.value.rows[0].word).toBe('lantern');
    expect(await loadNote(rig.appDb, 'weave')).not.toBeNull();
    expect(rig.items).toEqual(RELEASED_DEVICE.items);

    await rig.end();
    expect(Object.keys(rig.files()).sort()).toEqual(searchable.map(({ filePath }) => filePath).sort());
    expect(entriesIn(rig.pathOf(ACTIVE))).toEqual(entriesIn(releasedPath(ACTIVE)));
    expect(rowsIn(rig.pathOf(ACTIVE), 'PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
}

const diskFull = () => Promise.reject(new Error('database or disk is full'));

/** Each gives what a call does, from how many calls have passed since the faulty one. */
const FAULTS = {
    failure: (since) => (since === 0 ? Promise.reject(new Error('disk I/O error')) : undefined),
    'full disk': (since, name) => (['exec', 'run', 'install'].includes(name) ? diskFull() : undefined),
    kill: (since, name, ended) => new Promise(() => ended()),
};

test.each(Object.keys(FAULTS))(
    'after a %s at any step, the next launch finishes the upgrade',
    async (fault) => {
        let step = 0;
        for (let reached = true; reached; step++) {
            const rig = createRig(device);
            let calls = 0;
            await new Promise((ended) => {
                rig.beforeCall = async (name) =>
                    calls++ >= step ? FAULTS[fault](calls - 1 - step, name, ended) : undefined;
                rig.launch().then(upgradesEnded).then(ended, ended);
            });
            reached = calls > step;
            rig.beforeCall = async () => {};
            await expectNextLaunchToFinish(rig);
        }
        expect(step).toBeGreaterThan(30);
    },
    180_000,
);

test('a disk that fills inside a statement is named, and trying again finishes', async () => {
    const rig = createRig(device);
    let pages = 1;
    function connect(path) {
        const db = openSqlite(path);
        // SQLite takes a limit below the file's size as that size.
        void db.exec(`PRAGMA max_page_count = ${pages}`);
        return db;
    }
    const dictionaryStore = await rig.launch({ connect });
    await upgradesEnded(dictionaryStore);
    expect(dictionaryStore.getState()).toMatchObject({
        upgrades: { [ACTIVE.id]: { state: 'failed', failure: { reason: 'diskFull' } } },
        answering: { id: 'sample' },
    });

    pages = 1000;
    dictionaryStore.retryUpgrade(ACTIVE.id);
    await upgradesEnded(dictionaryStore);
    expect(dictionaryStore.getState().answering.id).toBe(ACTIVE.id);
    await expectNextLaunchToFinish(rig);
});

test('a damaged file is named, and the other dictionaries are upgraded', async () => {
    const rig = createRig(RELEASED_DEVICE);
    writeFileSync(rig.pathOf(ACTIVE), readFileSync(rig.pathOf(ACTIVE)).fill(0, 8192));
    const dictionaryStore = await rig.launch();
    await upgradesEnded(dictionaryStore);
    expect(dictionaryStore.getState().upgrades).toEqual({
        [ACTIVE.id]: { state: 'failed', failure: { reason: 'damaged' } },
    });
    await rig.end();
});

describe.each([
    ['after it changed the file', true],
    ['before it changed the file', false],
])('a kill inside a statement, %s,', (_, isHot) => {
    /** As in a browser: while one database has a journal, no other can be written. */
    function shareOneJournal(rig) {
        const hasJournal = (folder) => readdirSync(join(rig.root, folder)).some((name) => name.endsWith('-journal'));
        rig.beforeCall = async (name, sql) => {
            const isBlocked = /^(INSERT INTO|DELETE FROM) dictionary /.test(sql)
                ? hasJournal('dictionaries')
                : /^DROP/.test(sql) && hasJournal('.');
            if (isBlocked) {
                throw new Error('unable to open database file');
            }
        };
    }

    test("leaves a dictionary's journal, which is cleared before anything is written", async () => {
        const rig = createRig(RELEASED_DEVICE);
        killWhileWriting(rig.pathOf(ACTIVE), isHot);
        expect(readFileSync(rig.pathOf(ACTIVE)).equals(readFileSync(releasedPath(ACTIVE)))).toBe(!isHot);
        shareOneJournal(rig);
        await expectNextLaunchToFinish(rig);
    });

    test("leaves the app database's journal, which is cleared before an upgrade", async () => {
        const rig = createRig(device);
        await upgradesEnded(await rig.launch());
        await rig.end();
        writeFileSync(rig.pathOf(ACTIVE), readFileSync(releasedPath(ACTIVE)));
        // A failed import's record is saved at each launch, which would clear the journal by chance.
        alter(join(rig.root, 'app.db'), `DELETE FROM dictionary WHERE status = 'failed'`);
        killWhileWriting(join(rig.root, 'app.db'), isHot);
        shareOneJournal(rig);
        await expectNextLaunchToFinish(rig);
    });
});
