import type { SqlDatabase } from '@/models/sql';

// Builds the tables that lookups need beside `stardict`.

/** Call it once the rows and their indexes are in. `onStep` may throw to cancel. */
export async function buildSideTables(db: SqlDatabase, onStep: (fraction: number) => void): Promise<void> {
    onStep(0);
    await db.exec('CREATE TABLE dict_common AS SELECT word, sw, frq FROM stardict WHERE frq > 0');
    onStep(1);
}
