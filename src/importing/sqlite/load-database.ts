import { fromHex } from '@exodus/bytes/hex.js';

import { createDecoder } from '@/importing/decoder';
import { ImportError } from '@/importing/import-error';
import { adoptLayout } from '@/importing/sqlite/layout';
import { mendEntries } from '@/importing/sqlite/rows';
import type { Tracker } from '@/importing/tracker';
import type { SqlDatabase } from '@/models/sql';

// Turns the copy of a user's database into a table of entries.

/** SQLite stores any bytes as text, so a database made from a GBK file needs the same refusal as that file. */
async function checkEncoding(db: SqlDatabase): Promise<void> {
    const [{ encoding, sample }] = await db.all<{ encoding: string; sample: string | null }>(`
        SELECT encoding, (
            SELECT group_concat(hex(translation), '0A')
            FROM (SELECT translation FROM stardict WHERE octet_length(translation) < 1000 LIMIT 200)
        ) || '0A' AS sample FROM pragma_encoding`);
    if (encoding !== 'UTF-8') {
        throw new ImportError({ reason: 'databaseNotUtf8' });
    }
    createDecoder('utf-8', { reason: 'databaseNotUtf8' }).push(fromHex(sample ?? ''));
}

/** Checks and mends the copy, and gives how many rows it holds. */
export async function loadDatabase(db: SqlDatabase, tracker: Tracker): Promise<number> {
    tracker.enter('verifying');
    await db.exec('PRAGMA trusted_schema = OFF; PRAGMA foreign_keys = OFF; PRAGMA ignore_check_constraints = ON');
    await adoptLayout(db);
    await checkEncoding(db);

    tracker.enter('verifying');
    const [{ quick_check: verdict }] = await db.all<{ quick_check: string }>('PRAGMA quick_check(1)');
    if (verdict !== 'ok') {
        throw new ImportError({ reason: 'damaged' });
    }
    return mendEntries(db, tracker);
}
