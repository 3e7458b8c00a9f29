import { entryCount } from '@/assets/sample.json';
import { lookUp, openHeadword } from '@/lookup/look-up';

import { withTestSample } from './support/dictionary';
import { TEST_SAMPLE } from './support/test-sample';
import { openSqlite } from '../scripts/node/sqlite';

test('every entry of the sample has a Chinese meaning, and every form link opens an entry', async () => {
    const db = openSqlite(TEST_SAMPLE, { readonly: true });
    const sources = withTestSample(db);
    const words = (await db.all('SELECT word FROM stardict')).map(({ word }) => word);
    const faults = [];
    for (const word of words) {
        const { entry } = await openHeadword(sources, word);
        faults.push(
            ...(entry.chinese.length > 0 ? [] : [word]),
            ...entry.forms.filter((form) => !words.includes(form.word)),
        );
    }
    expect(faults).toEqual([]);
    expect(words).toHaveLength(entryCount);
    expect((await lookUp(sources, 'lives')).entry.bases.map(({ word }) => word).sort()).toEqual(['life', 'live']);
    await db.close();
});
