import { ImportError } from '@/importing/import-error';
import { adoptLayout, rewriteTable } from '@/importing/sqlite/layout';
import { mendEntries } from '@/importing/sqlite/rows';
import type { Tally } from '@/importing/tally';
import type { Tracker } from '@/importing/tracker';
import type { SqlDatabase } from '@/models/sql';

// Turns the copy of a user's database into a table of entries.

/** SQLite's words for an index that disagrees with its table. It reports damaged pages first, and in other words. */
const STALE_INDEX =
    /^(row \d+ missing from|wrong # of entries in|non-unique entry in|row \d+ values differ from) index /;

/** The first fault that SQLite finds in the pages, or between the table and its indexes. */
async function findFault(db: SqlDatabase): Promise<string | null> {
    const [{ integrity_check: verdict }] = await db.all<{ integrity_check: string }>('PRAGMA integrity_check(1)');
    return verdict === 'ok' ? null : verdict;
}

/** Checks and mends the copy, and gives how many rows it holds. */
export async function loadDatabase(db: SqlDatabase, tracker: Tracker, tally: Tally): Promise<number> {
    tracker.enter('checking');
    await db.exec('PRAGMA trusted_schema = OFF; PRAGMA foreign_keys = OFF; PRAGMA ignore_check_constraints = ON');
    await adoptLayout(db, tally);
    const [{ encoding }] = await db.all<{ encoding: string }>('PRAGMA encoding');
    if (encoding !== 'UTF-8') {
        throw new ImportError({ reason: 'databaseNotUtf8' });
    }

    tracker.enter('checking');
    let fault = await findFault(db);
    if (fault !== null && STALE_INDEX.test(fault)) {
        await rewriteTable(db);
        tracker.enter('checking');
        fault = await findFault(db);
    }
    if (fault !== null) {
        throw new ImportError({ reason: 'damaged' });
    }
    return mendEntries(db, tracker, tally);
}
