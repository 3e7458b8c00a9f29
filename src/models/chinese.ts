import type { Glossed } from '@/models/glossed';

// What Chinese input finds.

/** `match` is where the matching sense starts and ends in `gloss`; null when only CC-CEDICT gives the word. */
export type ChineseRow = Glossed & { match: [start: number, end: number] | null };

/** A word of CC-CEDICT in simplified characters, with tone marks on its pinyin. Each pronunciation is a term. */
export type ChineseTerm = { word: string; pinyin: string; meanings: string[] };

/** At least one of the two lists has something in it. */
export type ChineseAnswer = { rows: ChineseRow[]; terms: ChineseTerm[] };
