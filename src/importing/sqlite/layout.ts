import { ENTRY_TABLE_COLUMNS } from '@/dictionary-file/schema';
import { ImportError } from '@/importing/import-error';
import { listIndexes, quoteName, usefulIndexes, type TableIndex } from '@/importing/indexes';
import type { Tally } from '@/importing/tally';
import { NUMBER_COLUMNS, TEXT_COLUMNS } from '@/models/entry';
import type { SqlDatabase } from '@/models/sql';

// Gives a copied database the layout that lookups expect. A table like ECDICT's own stays where it is,
// with its indexes, which are checked later; any other is rewritten.

type Column = { name: string; spelled: string; type: string; required: number; hidden: number; pk: number };

const COLUMN_TYPES = new Map<string, 'TEXT' | 'INTEGER'>([
    ...['word', 'sw', ...TEXT_COLUMNS].map((name) => [name, 'TEXT'] as const),
    ...NUMBER_COLUMNS.map((name) => [name, 'INTEGER'] as const),
]);

/** Declared types that have each affinity, by SQLite's rules. */
const AFFINITY = { TEXT: /^(?!.*INT).*(CHAR|CLOB|TEXT)/i, INTEGER: /INT/i };
const OWN_COLLATION = /\bCOLLATE\W+(?!NOCASE|BINARY)\w/i;

/** Removes all but `stardict`, so that none of the file's triggers, views or virtual tables ever runs. */
async function removeOtherObjects(db: SqlDatabase): Promise<void> {
    // These own no pages. DROP would need a virtual table's module, and run its code.
    await db.exec(`
        PRAGMA writable_schema = ON;
        DELETE FROM sqlite_master WHERE type IN ('trigger', 'view') OR coalesce(rootpage, 0) = 0;
        PRAGMA writable_schema = RESET`);
    const others = await db.all<{ name: string }>(
        `SELECT name FROM sqlite_master WHERE type = 'table' AND lower(name) NOT IN ('stardict', 'sqlite_sequence')`,
    );
    for (const { name } of others) {
        await db.exec(`DROP TABLE ${quoteName(name)}`);
    }
}

function columnFits({ name, spelled, type, required, hidden }: Column): boolean {
    const wanted = COLUMN_TYPES.get(name);
    if (hidden || name === 'rowid') {
        return false;
    }
    // Results are keyed by a column's name as the table spells it.
    return !wanted || (spelled === name && AFFINITY[wanted].test(type) && !(wanted === 'INTEGER' && required));
}

function constraintFits({ isBuiltIn, columns }: TableIndex): boolean {
    return !isBuiltIn || columns === 'word' || !columns?.split(',').some((name) => COLUMN_TYPES.has(name));
}

/** Whether the table has row ids that JavaScript can count with, and no collation that SQLite lacks. */
async function tableFits(db: SqlDatabase): Promise<boolean> {
    const [{ sql, withoutRowid }] = await db.all<{ sql: string; withoutRowid: number }>(`
        SELECT sql, EXISTS (SELECT 1 FROM pragma_index_info(master.name)) AS withoutRowid
        FROM sqlite_master AS master WHERE type = 'table' AND lower(name) = 'stardict'`);
    if (withoutRowid || OWN_COLLATION.test(sql)) {
        return false;
    }
    const outliers = await db.all('SELECT 1 FROM stardict WHERE rowid < 0 OR rowid > 2147483647 LIMIT 1');
    return outliers.length === 0;
}

function listColumns(db: SqlDatabase): Promise<Column[]> {
    return db.all<Column>(
        `SELECT lower(name) AS name, name AS spelled, type, "notnull" AS required, hidden, pk FROM pragma_table_xinfo('stardict')`,
    );
}

/** Copies the rows into a table of our own layout, which leaves the file's indexes behind. */
export async function rewriteTable(db: SqlDatabase): Promise<void> {
    const kept = (await listColumns(db))
        .map(({ name }) => name)
        .filter((name) => COLUMN_TYPES.has(name) && name !== 'sw');
    const values = kept.map((name) => (name === 'word' ? `coalesce(word, '')` : name));
    await db.exec(`
        CREATE TABLE rewritten (${ENTRY_TABLE_COLUMNS});
        INSERT INTO rewritten (sw, ${kept.join(', ')}) SELECT '', ${values.join(', ')} FROM stardict NOT INDEXED;
        DROP TABLE stardict;
        ALTER TABLE rewritten RENAME TO stardict`);
}

/** Leaves one table, `stardict`, with every column of an entry and no index that lookups won't use. */
export async function adoptLayout(db: SqlDatabase, tally: Tally): Promise<void> {
    await removeOtherObjects(db);
    const columns = await listColumns(db);
    const has = (wanted: string): boolean => columns.some(({ name }) => name === wanted);
    if (!has('word') || !has('translation')) {
        throw new ImportError({ reason: 'incompatible' });
    }
    columns.forEach(({ name, spelled, pk }, at) => {
        if (!COLUMN_TYPES.has(name) && !pk) {
            tally.ignoreColumn(at + 1, spelled);
        }
    });

    const indexes = await listIndexes(db);
    if (!columns.every(columnFits) || !indexes.every(constraintFits) || !(await tableFits(db))) {
        await rewriteTable(db);
        return;
    }
    const useful = usefulIndexes(indexes);
    const changes = [
        ...indexes
            .filter((index) => !index.isBuiltIn && !useful.includes(index))
            .map(({ name }) => `DROP INDEX ${quoteName(name)}`),
        ...[...COLUMN_TYPES]
            .filter(([name]) => !has(name))
            .map(([name, type]) => `ALTER TABLE stardict ADD COLUMN ${name} ${type}`),
    ];
    for (const change of changes) {
        await db.exec(change);
    }
}
