import { RANK } from '@/dictionary-file/ranks';
import { MEANING, type MeaningRow } from '@/lookup/rows';
import type { Entry } from '@/models/entry';
import type { SqlDatabase } from '@/models/sql';

// "Form of": the words that a headword is an inflection of.

/** How a translation names its base: "go的过去式", "be的现在时复数", "( outrace的过去式和过去分词 )". */
const NAMED_BASE = /(?:^|[^a-z' -]) *([a-z][a-z'-]*) ?的(?:过去|现在|复数|单数|第[一二三]人称|比较级|最高级|ing)/gi;

const BASES = `
    SELECT entry.word, ${MEANING} AS meaning, ${RANK} AS rank
    FROM (SELECT base FROM dict_forms WHERE form = ? UNION SELECT value FROM json_each(?)) link
        CROSS JOIN stardict entry ON entry.word = link.base COLLATE NOCASE
    WHERE entry.word <> ? COLLATE NOCASE
    ORDER BY rank NULLS LAST, entry.word COLLATE BINARY DESC`;

export type Base = MeaningRow & { rank: number | null };

/** The words that a translation says its headword is a form of. */
export function namedBases(translation: string): string[] {
    return [...translation.matchAll(NAMED_BASE)].map((match) => match[1]);
}

/** The bases that the rows link to the entry or that its translation names, most frequent first. */
export async function findBases(db: SqlDatabase, { word, translation }: Entry): Promise<Base[]> {
    const bases = await db.all<Base>(BASES, [word, JSON.stringify(namedBases(translation ?? '')), word]);
    // Links ignore case, but "went" is a form of "go" and not of "GO" as well.
    const names = bases.map((base) => base.word.toLowerCase());
    return bases.filter((_, place) => names.indexOf(names[place]) === place);
}
