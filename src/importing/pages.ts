import type { SqlDatabase } from '@/models/sql';

// Walks a table in pages that are bounded in rows and in bytes, so that memory stays flat and no step is long.

/** About 15 ms of decoding on Hermes. A row that is larger gets a page of its own. */
const PAGE_BYTES = 512 * 1024;

/** The rows whose ids are above `after`, up to and including `last`. */
export type Page = { after: number; last: number; rows: number };

export type Paging = {
    table: string;
    /** SQL for the size of a row. */
    bytes: string;
    mostRows: number;
};

/** SQL for the bytes that these columns hold. SQLite knows them without reading the values. */
export function bytesIn(columns: readonly string[]): string {
    return columns.map((name) => `ifnull(octet_length(${name}), 0)`).join(' + ');
}

/** Gives `work` each page in turn. It may change or delete that page's rows. */
export async function forEachPage(db: SqlDatabase, paging: Paging, work: (page: Page) => Promise<void>): Promise<void> {
    const measure = `
        SELECT count(*) AS rows, max(id) AS last, total(size) AS size
        FROM (SELECT rowid AS id, ${paging.bytes} AS size FROM ${paging.table} WHERE rowid > ? ORDER BY rowid LIMIT ?)`;
    for (let after = -1, limit = paging.mostRows; ;) {
        const [{ rows, last, size }] = await db.all<{ rows: number; last: number; size: number }>(measure, [
            after,
            limit,
        ]);
        if (rows === 0) {
            return;
        }
        if (size <= PAGE_BYTES || rows === 1) {
            await work({ after, last, rows });
            after = last;
        }
        // Aiming a fifth short spares most pages a second try.
        limit = Math.max(1, Math.min(paging.mostRows, Math.floor((0.8 * rows * PAGE_BYTES) / (size + 1))));
    }
}
