import { phoneticKeysOf } from '@/dictionary-file/phonetic-key';
import type { SqlDatabase } from '@/models/sql';

// `dict_sounds`: the core words by phonetic key and length.

/** Sized so that the JavaScript for one page stays within a frame or two on Hermes. */
const PAGE_ROWS = 2500;

const CREATE_TABLE = `
    CREATE TABLE dict_sounds (
        skeleton TEXT, size INTEGER, sw TEXT, word TEXT, rarity INTEGER NOT NULL,
        PRIMARY KEY (skeleton, size, sw, word)) WITHOUT ROWID`;

/** Builds the table. It needs `dict_words`. */
export async function buildPhoneticKeys(db: SqlDatabase, onPage: () => void): Promise<void> {
    await db.exec(CREATE_TABLE);
    for (let last = ''; ;) {
        const [{ page }] = await db.all<{ page: string }>(
            `SELECT json_group_array(sw) AS page
            FROM (SELECT DISTINCT sw FROM dict_words WHERE sw > ? ORDER BY sw LIMIT ${PAGE_ROWS})`,
            [last],
        );
        const keys = JSON.parse(page) as string[];
        if (keys.length === 0) {
            return;
        }
        const skeletons = phoneticKeysOf(keys);
        await db.run(
            `INSERT INTO dict_sounds
            SELECT item.value, length(sw), sw, word, rarity FROM json_each(?) item CROSS JOIN dict_words ON sw = item.key`,
            [`{${keys.map((key, index) => `"${key}":"${skeletons[index]}"`).join()}}`],
        );
        last = keys[keys.length - 1];
        onPage();
    }
}
