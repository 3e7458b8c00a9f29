import { buildDerivedTables, SORT_SETTINGS } from '@/dictionary-file/derived-tables';
import { stampFormat } from '@/dictionary-file/schema';
import { loadCsv } from '@/importing/csv/load-csv';
import { ImportError } from '@/importing/import-error';
import { ensureIndex, verifyEntries } from '@/importing/indexes';
import { mergeRepeats } from '@/importing/repeats';
import type { Source } from '@/importing/source';
import { copyDatabase } from '@/importing/sqlite/copy';
import { loadDatabase } from '@/importing/sqlite/load-database';
import type { Tally } from '@/importing/tally';
import type { Tracker } from '@/importing/tracker';
import type { DictionaryFolder } from '@/models/files';
import type { ImportFormat, ImportSummary } from '@/models/import';
import type { SqlDatabase } from '@/models/sql';

// Writes one dictionary file from a source: load the rows, index them, rank them, verify.

// A file that fails halfway is deleted, so it needs no journal.
const BUILD_SETTINGS = `
    PRAGMA page_size = 8192; PRAGMA journal_mode = OFF; PRAGMA synchronous = OFF; PRAGMA locking_mode = EXCLUSIVE;
    ${SORT_SETTINGS}`;

/** The characters that `hasChinese` looks for. */
const HAS_CHINESE_GLOB = '*[\u3400-\u9fff\u3007\u{20000}-\u{3ffff}]*';

/** A number is no meaning, and a spreadsheet that can't save Chinese writes a question mark for each character. */
const FIND_A_MEANING = `
    SELECT 1 FROM stardict
    WHERE translation GLOB '${HAS_CHINESE_GLOB}' OR trim(definition) <> ''
        OR (translation GLOB '*[^0-9 .,+-]*' AND NOT instr(translation, '?'))
    LIMIT 1`;

const COUNT_UNTRANSLATED = `SELECT count(*) AS untranslated FROM stardict WHERE (translation GLOB '${HAS_CHINESE_GLOB}') IS NOT TRUE`;

type Counts = Pick<ImportSummary, 'entries' | 'untranslated' | 'merged'>;

/** Fails if the loaded rows would make a dictionary with nothing to look up. */
async function refuseEmpty(db: SqlDatabase, rows: number, format: ImportFormat, tally: Tally): Promise<void> {
    if (rows === 0) {
        const [commonest] = tally.skipped().sort((a, b) => b.count - a.count);
        throw new ImportError(
            commonest
                ? { reason: 'allSkipped', format, why: commonest.reason, first: commonest.first }
                : { reason: 'noEntries' },
        );
    }
    if ((await db.all(FIND_A_MEANING)).length === 0) {
        throw new ImportError({ reason: 'noMeanings', format });
    }
}

async function finish(db: SqlDatabase, rows: number, tracker: Tracker, tally: Tally): Promise<Counts> {
    tracker.enter('indexing');
    await ensureIndex(db, 'word');
    tracker.step({ fraction: 0.4 });
    const { removed, merged } = await mergeRepeats(db, tracker, tally);
    const entries = rows - removed;
    tracker.step({ rows: entries, fraction: 0.6 });
    await ensureIndex(db, 'sw');

    tracker.step({ stage: 'ranking', fraction: 0 });
    await buildDerivedTables(db, (fraction) => tracker.step({ fraction }));

    tracker.enter('verifying');
    await verifyEntries(db, entries);
    const [{ untranslated }] = await db.all<{ untranslated: number }>(COUNT_UNTRANSLATED);
    // This last commit flushes the whole file to the disk, before anything calls it ready.
    await db.exec('PRAGMA synchronous = FULL');
    await stampFormat(db);
    return { entries, untranslated, merged };
}

/** Builds `fileName` from the source, and counts its entries. It closes the file either way. */
export async function buildDictionary(
    source: Source,
    target: { folder: DictionaryFolder; fileName: string },
    tracker: Tracker,
    tally: Tally,
): Promise<Counts> {
    if (source.format === 'sqlite') {
        await copyDatabase(source.bytes, await target.folder.createFile(target.fileName));
    }
    const db = await target.folder.openDatabase(target.fileName);
    try {
        await db.exec(BUILD_SETTINGS);
        const rows = await (source.format === 'csv'
            ? loadCsv(db, source, tracker, tally)
            : loadDatabase(db, tracker, tally));
        await refuseEmpty(db, rows, source.format, tally);
        return await finish(db, rows, tracker, tally);
    } finally {
        await db.close();
    }
}
