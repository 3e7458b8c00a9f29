import { phoneticKeysOf } from '@/dictionary-file/phonetic-key';
import type { SqlDatabase } from '@/models/sql';

// `dict_phonetic_keys`: the core words by phonetic key and length.

/** Sized so that the JavaScript for one page stays within a frame or two on Hermes. */
const PAGE_ROWS = 2500;

const CREATE_TABLE = `
    CREATE TABLE dict_phonetic_keys (
        phonetic_key TEXT, letters INTEGER, sw TEXT, word TEXT, rarity INTEGER NOT NULL, rank INTEGER,
        PRIMARY KEY (phonetic_key, letters, sw, word)) WITHOUT ROWID`;

/** Builds the table. It needs `dict_words`. */
export async function buildPhoneticKeys(db: SqlDatabase, onPage: () => void): Promise<void> {
    await db.exec(CREATE_TABLE);
    for (let last = ''; ;) {
        const [{ page }] = await db.all<{ page: string }>(
            `SELECT json_group_array(sw) AS page
            FROM (SELECT DISTINCT sw FROM dict_words WHERE sw > ? ORDER BY sw LIMIT ${PAGE_ROWS})`,
            [last],
        );
        const stripKeys = JSON.parse(page) as string[];
        if (stripKeys.length === 0) {
            return;
        }
        const phoneticKeys = phoneticKeysOf(stripKeys);
        await db.run(
            `INSERT INTO dict_phonetic_keys
            SELECT item.value, length(sw), sw, word, rarity, round(rank)
            FROM json_each(?) item CROSS JOIN dict_words ON sw = item.key`,
            [`{${stripKeys.map((key, index) => `"${key}":"${phoneticKeys[index]}"`).join()}}`],
        );
        last = stripKeys[stripKeys.length - 1];
        onPage();
    }
}
