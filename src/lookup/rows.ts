import { glossOf } from '@/lookup/senses';
import type { Glossed } from '@/models/lookup';

// What the statements share. Every fragment names the `stardict` row `entry`.

/** The length of every list of words. */
export const MAX_ROWS = 20;

/** A word ranked past this, with no tag or star, is rare. */
export const RARE_RANK = 20_000;

/** The start of a row's meaning: enough for a gloss. */
export const MEANING = `substr(coalesce(nullif(entry.translation, ''), entry.definition), 1, 200)`;

/** Rows without a translation are mostly crude slang: they come last in lists and are never guessed. */
export const TRANSLATED = `coalesce(entry.translation, '') <> ''`;

/** Whether the row has a tag, a star or the Oxford mark. */
export const MARKED = `(entry.tag <> '' OR entry.collins > 0 OR entry.oxford > 0)`;

/** The better of the row's two corpus ranks, or NULL. */
export const CORPUS_RANK = `CASE
    WHEN entry.frq > 0 AND entry.bnc > 0 THEN min(entry.frq, entry.bnc)
    WHEN entry.frq > 0 THEN entry.frq WHEN entry.bnc > 0 THEN entry.bnc END`;

/** How frequent the word is, lowest first, with exam words favoured. NULL without a rank, tag or star. */
export const RANK = `coalesce(${CORPUS_RANK},
        CASE WHEN entry.collins > 1 THEN ${RARE_RANK} / entry.collins / entry.collins WHEN ${MARKED} THEN ${RARE_RANK} END
    ) / CASE WHEN instr(entry.tag, 'cet') THEN 4.0 WHEN entry.tag <> '' THEN 2.0 ELSE 1.0 END`;

/** The condition that `entry` is the very headword that an SQL expression gives, through the index on `word`. */
export function isHeadword(expression: string): string {
    return `entry.word = ${expression} COLLATE NOCASE AND entry.word = ${expression} COLLATE BINARY`;
}

export type MeaningRow = { word: string; meaning: string | null };

/** The first rows as a list, each headword once. */
export function toList(rows: MeaningRow[]): Glossed[] {
    return [...new Map(rows.map((row) => [row.word, row.meaning]))]
        .slice(0, MAX_ROWS)
        .map(([word, meaning]) => ({ word, gloss: glossOf(meaning) }));
}
