import { ENTRY_TABLE_COLUMNS } from '@/dictionary-file/schema';
import type { ByteStream } from '@/importing/byte-stream';
import { INSERT_ROWS, membersOf, type PendingRows } from '@/importing/csv/insert';
import type { CsvLayout } from '@/importing/csv/layout';
import { createCsvParser } from '@/importing/csv/parser';
import { createRowReader } from '@/importing/csv/rows';
import { createDecoder, encodingFailure } from '@/importing/decoder';
import { ImportError } from '@/importing/import-error';
import type { Tally } from '@/importing/tally';
import type { Tracker } from '@/importing/tracker';
import type { SqlDatabase } from '@/models/sql';

// Streams a CSV into a new `stardict` table. Each batch crosses to SQLite as one JSON string, and is
// inserted there, as one transaction, while the next is parsed.

const BATCH_ROWS = 5000;

/** Very long rows end a batch early, to keep memory flat. */
const BATCH_CHARS = 1024 * 1024;

/** The strings made from this much at a time are small enough for the garbage collector's quick path. */
const PARSED_BYTES = 64 * 1024;

/** Loads the rows, and gives how many were inserted. */
export async function loadCsv(
    db: SqlDatabase,
    { bytes, layout }: { bytes: ByteStream; layout: CsvLayout },
    tracker: Tracker,
    tally: Tally,
): Promise<number> {
    await db.exec(`CREATE TABLE stardict (${ENTRY_TABLE_COLUMNS})`);

    const pending: PendingRows = { count: 0, words: [], items: [], lastRow: -1 };
    let batch = { parts: [] as string[], rows: 0, chars: 0 };
    let total = 0;
    let inserting: Promise<unknown> = Promise.resolve();

    async function sendBatch(): Promise<void> {
        const json = `{${batch.parts.join()}}`;
        batch = { parts: [], rows: 0, chars: 0 };
        await inserting;
        inserting = db.run(INSERT_ROWS, [json]);
        // Its failure is met at the next await; until then it must not count as unhandled.
        inserting.catch(() => {});
    }

    /** Rows become JSON a piece of the file at a time, so that no step holds the thread for long. */
    async function packPending(): Promise<void> {
        for (let start = 0; start < pending.count;) {
            const rows = Math.min(pending.count - start, BATCH_ROWS - batch.rows);
            const part = membersOf(pending, start, start + rows);
            start += rows;
            batch = { parts: [...batch.parts, part], rows: batch.rows + rows, chars: batch.chars + part.length };
            total += rows;
            if (batch.rows === BATCH_ROWS || batch.chars > BATCH_CHARS) {
                await sendBatch();
            }
        }
        pending.count = 0;
        tracker.step({ rows: total });
    }

    const reader = createRowReader(layout, tally, pending);
    const parser = createCsvParser(layout.separator, reader.read, reader.readLast);
    const decoder = createDecoder(layout.label, encodingFailure(layout.encoding));

    function parse(text: string): void {
        // Zeros are what an interrupted download leaves, and SQLite would cut a string at them.
        const zero = text.indexOf('\0');
        reader.lookAhead(text);
        parser.push(zero === -1 ? text : text.slice(0, zero));
        if (zero !== -1) {
            throw new ImportError({ reason: 'damagedRow', line: parser.row() });
        }
    }

    try {
        for (let piece = await bytes(); piece; piece = await bytes()) {
            for (let start = 0; start < piece.length; start += PARSED_BYTES) {
                parse(decoder.push(piece.subarray(start, start + PARSED_BYTES)));
                await packPending();
            }
        }
        decoder.end({ reason: 'damagedRow', line: parser.row() });
        parser.end();
        await packPending();
        if (batch.rows > 0) {
            await sendBatch();
        }
    } finally {
        // A statement can't be interrupted, and the file can't be closed under it.
        await inserting;
    }
    return total;
}
