import { ENTRY_TABLE_COLUMNS } from '@/dictionary-file/schema';
import type { ByteStream } from '@/importing/byte-stream';
import type { CsvLayout } from '@/importing/csv/layout';
import { createCsvParser } from '@/importing/csv/parser';
import { createRowReader, INSERT_ROWS, rowsAsJson } from '@/importing/csv/rows';
import { createDecoder, encodingFailure } from '@/importing/decoder';
import { ImportError } from '@/importing/import-error';
import type { Tracker } from '@/importing/tracker';
import type { SqlDatabase, SqlValue } from '@/models/sql';

// Streams a CSV into a new `stardict` table. Each batch crosses to SQLite as one JSON string, and is
// inserted there, as one transaction, while the next is parsed.

const BATCH_ROWS = 5000;

/** Very long rows end a batch early, to keep memory flat. */
const BATCH_CHARS = 4 * 1024 * 1024;

/** Loads the rows, and gives how many were inserted. */
export async function loadCsv(
    db: SqlDatabase,
    bytes: ByteStream,
    layout: CsvLayout,
    tracker: Tracker,
): Promise<number> {
    await db.exec(`CREATE TABLE stardict (${ENTRY_TABLE_COLUMNS})`);
    const read = createRowReader(layout, tracker);

    // Rows become JSON a piece of the file at a time, so that no step holds the thread for long.
    let rows: SqlValue[][] = [];
    let batch = { parts: [] as string[], rows: 0, chars: 0 };
    const fullBatches: string[] = [];
    let total = 0;
    let inserting: Promise<unknown> = Promise.resolve();

    function pack(last: boolean): void {
        if (rows.length > 0) {
            const part = rowsAsJson(rows);
            batch = { parts: [...batch.parts, part], rows: batch.rows + rows.length, chars: batch.chars + part.length };
            total += rows.length;
            rows = [];
        }
        if (batch.rows === BATCH_ROWS || batch.chars > BATCH_CHARS || (last && batch.rows > 0)) {
            fullBatches.push(`[${batch.parts.join(',')}]`);
            batch = { parts: [], rows: 0, chars: 0 };
        }
    }

    async function insertPacked(last: boolean): Promise<void> {
        pack(last);
        for (const json of fullBatches.splice(0)) {
            await inserting;
            inserting = db.run(INSERT_ROWS, [json]);
            // Its failure is met at the next await; until then it must not count as unhandled.
            inserting.catch(() => {});
        }
        tracker.step({ rows: total });
    }

    const parser = createCsvParser(layout.separator, (cells, line, text) => {
        const row = read(cells, line, text);
        if (row && batch.rows + rows.push(row) === BATCH_ROWS) {
            pack(false);
        }
    });
    const decoder = createDecoder(layout.label, encodingFailure(layout.encoding));
    try {
        for (let piece = await bytes(); piece; piece = await bytes()) {
            const text = decoder.push(piece);
            // Zeros are what an interrupted download leaves, and SQLite would cut a string at them.
            const zero = text.indexOf('\0');
            parser.push(zero === -1 ? text : text.slice(0, zero));
            if (zero !== -1) {
                throw new ImportError({ reason: 'damagedRow', line: parser.line() });
            }
            await insertPacked(false);
        }
        decoder.end({ reason: 'damagedRow', line: parser.line() });
        parser.end();
        await insertPacked(true);
    } finally {
        // A statement can't be interrupted, and the file can't be closed under it.
        await inserting;
    }
    return total;
}
