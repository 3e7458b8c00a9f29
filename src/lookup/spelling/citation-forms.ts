import { stripKey, unaccent } from '@/dictionary-file/keys';
import { RANK, TRANSLATED } from '@/dictionary-file/ranks';
import { citationForm, regularBases, withoutClitic } from '@/lookup/deinflection';
import type { SqlDatabase } from '@/models/sql';

// The headwords that a piece of running text stands for: itself, or itself with a word in its base form.

const BASES = `SELECT form, base FROM json_each(?) token CROSS JOIN dict_forms ON form = token.value`;

const HEADWORDS = `
    SELECT entry.word FROM json_each(?) wanted CROSS JOIN stardict entry ON entry.sw = wanted.value COLLATE NOCASE
    WHERE ${TRANSLATED} ORDER BY ${RANK} NULLS LAST, entry.word COLLATE BINARY DESC`;

const TOKEN = /[a-z]+/g;

/** Without repeats and without the missing. */
export function distinct(texts: (string | undefined)[]): string[] {
    return [...new Set(texts)].filter((text): text is string => Boolean(text));
}

/** The ways that a dictionary might list each text, closest first. */
async function spellOut(db: SqlDatabase, texts: string[]): Promise<string[][]> {
    const tokens = distinct(texts.join(' ').match(TOKEN) ?? []);
    const links = await db.all<{ form: string; base: string }>(BASES, [JSON.stringify(tokens)]);
    const basesOf = (token: string): string[] => [
        ...links.filter(({ form }) => unaccent(form) === token).map(({ base }) => unaccent(base)),
        ...regularBases(token),
    ];
    return texts.map((text) => {
        const stem = withoutClitic(text);
        const based = [...stem.matchAll(TOKEN)].flatMap(({ 0: token, index }) =>
            basesOf(token).map((base) => stem.slice(0, index) + base + stem.slice(index + token.length)),
        );
        return distinct([text, stem, ...based].flatMap((reading) => [reading, citationForm(reading)]));
    });
}

function spaced(text: string): string {
    return text.replace(/\b[ -]+\b/g, ' ');
}

/**
 * The stored headwords for each lowercase, unaccented text, closest first, in two statements.
 * A reading matches as it is written or, failing that, with hyphens for spaces or the reverse.
 */
export async function findCitationForms(db: SqlDatabase, texts: string[]): Promise<Map<string, string[]>> {
    const readings = await spellOut(db, texts);
    const keys = distinct(readings.flat().map(stripKey));
    const rows = await db.all<{ word: string }>(HEADWORDS, [JSON.stringify(keys)]);
    // Later entries of a map win, so the most frequent spelling goes last.
    const words = rows.map(({ word }) => word).reverse();
    const plain = new Map(words.map((word) => [unaccent(word), word]));
    const loose = new Map(words.map((word) => [spaced(unaccent(word)), word]));
    const stored = (reading: string): string | undefined => plain.get(reading) ?? loose.get(spaced(reading));
    return new Map(texts.map((text, index) => [text, distinct(readings[index].map(stored))]));
}
