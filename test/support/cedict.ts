import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { scratchFolder } from './scratch';
import { openSqlite } from '../../scripts/node/sqlite';
import { addCedict } from '../../scripts/sample/cedict';

// Bundled data for tests, made by the real build from a few entries.

/** Each line is an entry as CC-CEDICT's text file writes it: `traditional simplified [pin1 yin1] /meaning/meaning/`. */
export async function cedictOf(text) {
    const entries = [...text.matchAll(/(\S+) (\S+) \[(.+?)\] \/(.+)\//g)].map(
        ([, traditional, simplified, pinyin, english]) => ({
            traditional,
            simplified,
            pinyin,
            english: english.split('/'),
        }),
    );
    const path = join(scratchFolder(), 'cedict.json');
    writeFileSync(path, JSON.stringify(entries));
    const db = openSqlite(':memory:');
    await addCedict(db, path);
    return db;
}
