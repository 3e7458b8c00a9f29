import { normalise } from '@/dictionary-file/keys';
import type { SqlDatabase } from '@/models/sql';

// `dict_folded`: the normalised word of each headword that SQLite's ASCII-only NOCASE can't match.

/** Sized so that the JavaScript for one page stays within a frame or two on Hermes. */
const PAGE_ROWS = 1000;

/** The words that `lower()` may not normalise. The first test is the cheap one, and settles half of the rows. */
const FIND_FOLDED = `
    INSERT INTO dict_folded (word, sw)
    SELECT word, sw FROM stardict
    WHERE word <> sw COLLATE NOCASE AND (word GLOB '*[^ -~]*' OR instr(' ' || word || ' ', '  '))`;

/** Builds the table. */
export async function buildNormalisedWords(db: SqlDatabase, onPage: () => void): Promise<void> {
    await db.exec('CREATE TABLE dict_folded (word TEXT NOT NULL, sw TEXT NOT NULL, key TEXT)');
    const count = await db.run(FIND_FOLDED);
    for (let done = 0; done < count; done += PAGE_ROWS) {
        onPage();
        const [{ page }] = await db.all<{ page: string }>(
            'SELECT json_group_array(word ORDER BY rowid) AS page FROM dict_folded WHERE rowid > ? AND rowid <= ?',
            [done, done + PAGE_ROWS],
        );
        await db.run(
            'UPDATE dict_folded SET key = item.value FROM json_each(?) item WHERE dict_folded.rowid = ? + item.key',
            [JSON.stringify((JSON.parse(page) as string[]).map(normalise)), done + 1],
        );
    }
    await db.exec('CREATE INDEX dict_folded_by_key ON dict_folded (key, word)');
}
