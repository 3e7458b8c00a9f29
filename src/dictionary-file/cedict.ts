import type { ChineseTerm } from '@/models/chinese';

// How CC-CEDICT is stored in the sample's file. scripts/sample/cedict.ts writes it.

/**
 * - `cedict`: each normalised simplified word, with its pronunciations packed into `terms`, the usual one first.
 * - `cedict_simplified`: traditional characters, and the words that can't be converted character by character.
 * - `cedict_phrases`: the glosses of several words, as `headwordsIn` gives them, with how many Chinese words have each.
 */
export const CEDICT_TABLES = `
    CREATE TABLE cedict (word TEXT PRIMARY KEY, terms TEXT NOT NULL) WITHOUT ROWID;
    CREATE TABLE cedict_simplified (written TEXT PRIMARY KEY, simplified TEXT NOT NULL) WITHOUT ROWID;
    CREATE TABLE cedict_phrases (phrase TEXT PRIMARY KEY, uses INTEGER NOT NULL) WITHOUT ROWID`;

/** One line a pronunciation: its pinyin and its meanings, with tabs between them. */
export function packTerms(terms: Omit<ChineseTerm, 'word'>[]): string {
    return terms.map(({ pinyin, meanings }) => [pinyin, ...meanings].join('\t')).join('\n');
}

/** Reads what `packTerms` wrote. */
export function unpackTerms(word: string, packed: string): ChineseTerm[] {
    return packed.split('\n').map((line) => {
        const [pinyin, ...meanings] = line.split('\t');
        return { word, pinyin, meanings };
    });
}

const NOTES = /\([^()]*\)/g;
/** What a headword lacks: "lit.", the "to" of a verb, and closing marks. */
const TRIMMINGS = /^(?:(?:lit|fig)\. )?(?:to )?|[!?. ]+$/g;
/** "Beijing, capital of China". */
const NAME_WITH_DESCRIPTION = /^([A-Z][^,]*),.*/;
const HEADWORD = /^[a-z0-9][a-z0-9'.-]*(?: [a-z0-9'.-]+){0,6}$/;
/** What a headword may or may not have: "be interested", "a lot", "look after sb". */
const OPTIONAL_WORDS = /^(?:be|an?|the) | (?:sb|sth)$/g;

/** The English headwords that a meaning may name, in lowercase: for each gloss in it, the fullest spelling first. */
export function headwordsIn(meaning: string): string[][] {
    return meaning
        .replace(NOTES, '')
        .split(';')
        .map((gloss) => gloss.trim().replace(NAME_WITH_DESCRIPTION, '$1').replace(TRIMMINGS, ''))
        .map((gloss) => gloss.replace(/ +/g, ' ').toLowerCase())
        .filter((gloss) => HEADWORD.test(gloss))
        .map((gloss) => [...new Set([gloss, gloss.replace(OPTIONAL_WORDS, '')])]);
}
