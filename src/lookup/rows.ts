import { glossOf } from '@/lookup/entry/senses';
import { USAGE_NOTE } from '@/lookup/offensive';
import type { Glossed } from '@/models/glossed';

// What the statements share. Every fragment names the `stardict` row `entry`.

/** The length of every list of words. */
export const MAX_ROWS = 20;

/** The start of a row's meaning: enough for a gloss, and for telling whether the word is offensive. */
export const MEANING = `substr(coalesce(nullif(entry.translation, ''), entry.definition), 1, 200) || ${USAGE_NOTE}`;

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
