import { join } from 'node:path';

import { lookUp, openHeadword } from '@/lookup/look-up';

import { entryCount } from '../assets/sample.json';
import { openSqlite } from '../scripts/node/sqlite';

test('every entry of the sample has a Chinese meaning, and every form link opens an entry', async () => {
    const db = openSqlite(join(__dirname, '../assets/sample.db'), { readonly: true });
    const words = (await db.all('SELECT word FROM stardict')).map(({ word }) => word);
    const faults = [];
    for (const word of words) {
        const { entry } = await openHeadword(db, word);
        faults.push(
            ...(entry.chinese.length > 0 ? [] : [word]),
            ...entry.forms.filter((form) => !words.includes(form.word)),
        );
    }
    expect(faults).toEqual([]);
    expect(words).toHaveLength(entryCount);
    expect((await lookUp(db, 'lives')).entry.bases.map(({ word }) => word).sort()).toEqual(['life', 'live']);
    await db.close();
});
