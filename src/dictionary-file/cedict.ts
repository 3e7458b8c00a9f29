import type { ChineseTerm } from '@/models/chinese';

// How CC-CEDICT is stored in the sample's file. scripts/sample/cedict.ts writes it.

/**
 * - `cedict`: each normalised simplified word, with its pronunciations packed into `terms`, the usual one first.
 * - `cedict_simplified`: traditional characters, and the words that can't be converted character by character.
 */
export const CEDICT_TABLES = `
    CREATE TABLE cedict (word TEXT PRIMARY KEY, terms TEXT NOT NULL) WITHOUT ROWID;
    CREATE TABLE cedict_simplified (written TEXT PRIMARY KEY, simplified TEXT NOT NULL) WITHOUT ROWID`;

/** One line a pronunciation: its pinyin and its meanings, with tabs between them. */
export function packTerms(terms: Omit<ChineseTerm, 'word'>[]): string {
    return terms.map(({ pinyin, meanings }) => [pinyin, ...meanings].join('\t')).join('\n');
}

/** Reads what `packTerms` wrote. Letters in Chinese words are written as capitals: T恤. */
export function unpackTerms(word: string, packed: string): ChineseTerm[] {
    return packed.split('\n').map((line) => {
        const [pinyin, ...meanings] = line.split('\t');
        return { word: word.toUpperCase(), pinyin, meanings };
    });
}
