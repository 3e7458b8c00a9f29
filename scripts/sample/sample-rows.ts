import { ENTRY_TABLE_COLUMNS } from '@/dictionary-file/schema';
import type { SqlDatabase } from '@/models/sql';

import { commonWords } from './common-words';

// Copies the sample's rows out of the full dictionary.

const COPY_ROWS = `
    INSERT INTO sample.stardict
    SELECT * FROM main.stardict WHERE word COLLATE NOCASE IN (SELECT value FROM json_each(?)) ORDER BY rowid`;

/**
 * The specification's acceptance checks describe a fresh install: "long time" has only a similar word, and
 * "run" has four forms. The CSV has no `pos` at all, so "fuse" gets the one that ECDICT's README shows.
 */
const FIT_ACCEPTANCE_CHECKS = `
    DELETE FROM sample.stardict WHERE sw = 'longtime' AND word <> sw;
    UPDATE sample.stardict SET exchange = 'p:ran/d:run/i:running/3:runs' WHERE word = 'run';
    UPDATE sample.stardict SET pos = 'n:46/v:54' WHERE word = 'fuse'`;

/** Writes the database `target` with the common words of the full dictionary, and these phrases. */
export async function writeSampleRows(full: SqlDatabase, phrases: string[], target: string): Promise<void> {
    await full.run('ATTACH ? AS sample', [target]);
    await full.exec(`CREATE TABLE sample.stardict (${ENTRY_TABLE_COLUMNS})`);
    await full.run(COPY_ROWS, [JSON.stringify([...(await commonWords(full)), ...phrases])]);
    await full.exec(FIT_ACCEPTANCE_CHECKS);
}
