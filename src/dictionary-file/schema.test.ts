import { createHash } from 'node:crypto';

import { dictionaryOf } from '../../test/support/dictionary';
import { LOOKUP_ROWS } from '../../test/support/lookup-rows';

// Lookups in a file that a released version wrote depend on its tables, keys, ranks and phonetic keys staying as they are.

test('what the importer writes changes only with the format version', async () => {
    const db = await dictionaryOf(LOOKUP_ROWS);
    const digest = createHash('sha256');
    for (const { name } of await db.all(`SELECT name FROM sqlite_master WHERE type = 'table' ORDER BY name`)) {
        const rows = await db.all(`SELECT * FROM ${name}`);
        digest.update(name + rows.map((row) => JSON.stringify(row)).sort());
    }
    digest.update(JSON.stringify(await db.all(`SELECT sql FROM sqlite_master WHERE type = 'index' ORDER BY name`)));
    const [{ user_version: version }] = await db.all('PRAGMA user_version');
    expect({ version, digest: digest.digest('hex').slice(0, 16) }).toEqual({ version: 2, digest: 'aa6754b508473f21' });
});
