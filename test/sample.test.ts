import { lookUp } from '@/lookup/look-up';

import { entryCount } from '../assets/sample.json';
import { SAMPLE_PATH, withBundled } from '../scripts/node/lookup-sources';
import { openSqlite } from '../scripts/node/sqlite';

// The real sample, which `npm ci` builds from ECDICT.

const ECDICT_ENTRIES = 770_611;

const sources = withBundled(openSqlite(SAMPLE_PATH, { readonly: true }));
afterAll(() => Promise.all(Object.values(sources).map((db) => db.close())));

test('it holds at most a tenth of ECDICT, and its manifest says how much', async () => {
    expect(await sources.dictionary.all('SELECT count(*) AS count FROM stardict')).toEqual([{ count: entryCount }]);
    expect(entryCount).toBeLessThanOrEqual(ECDICT_ENTRIES / 10);
});

test.each([
    ['exam and frequent words', ['able', 'need', 'company', 'anonymity', 'mournfully']],
    ['their forms', ['companies', 'needed', 'were', 'gotten']],
    ['everyday phrases', ['give up', 'look after', 'come up with']],
    ['contractions', ["don't", "you'll", "there's"]],
])('it opens %s', async (_, words) => {
    for (const word of words) {
        expect(await lookUp(sources, word)).toMatchObject({ kind: 'exact', entry: { word } });
    }
});

test('"fuse" has its parts of speech', async () => {
    expect((await lookUp(sources, 'fuse')).entry.shares).toMatchObject([
        { part: 'noun', percent: 46 },
        { part: 'verb', percent: 54 },
    ]);
});
