import { type Candidate, sharedCharacters } from '@/lookup/chinese/candidates';
import { isOffensive } from '@/lookup/offensive';
import { MEANING, type MeaningRow, toList } from '@/lookup/rows';
import type { Glossed } from '@/models/glossed';
import type { SqlDatabase } from '@/models/sql';

// Finds a compound word by word, where the dictionary words it otherwise: 岗位描述 is "job description".

/** How many translations of each word are tried, by the number of words. */
const TRIED: Record<number, number | undefined> = { 2: 6, 3: 3 };

/** The compound's own translation must have this share of the text's characters. */
const MIN_SHARED = 0.5;

const HEADWORDS = `
    SELECT entry.word, ${MEANING} AS meaning
    FROM json_each(?) wanted CROSS JOIN stardict entry ON entry.word = wanted.value COLLATE NOCASE
    WHERE entry.translation <> '' ORDER BY wanted.key`;

/** The headwords that are a translation of each of the text's words, in order. It takes at most one statement. */
export async function findCompounds(db: SqlDatabase, text: string, ofWords: Candidate[][]): Promise<Glossed[]> {
    // Letters at either end stand for themselves: 维生素C is "vitamin C".
    const [before, after] = [/^[a-z0-9]+/, /[a-z0-9]+$/].map((letters) =>
        (letters.exec(text) ?? []).map((run) => [run]),
    );
    const choices = [...before, ...ofWords.map((candidates) => candidates.map(({ entry }) => entry.word)), ...after];
    const phrases = choices
        .map((words) => words.slice(0, TRIED[choices.length] ?? 0))
        .reduce((starts, words) => starts.flatMap((start) => words.map((word) => `${start} ${word}`.trim())), ['']);
    const rows = phrases.some(Boolean) ? await db.all<MeaningRow>(HEADWORDS, [JSON.stringify(phrases)]) : [];
    return toList(
        rows.filter(
            (row) => sharedCharacters(text, row.meaning?.toLowerCase() ?? '') >= MIN_SHARED && !isOffensive(row),
        ),
    );
}
