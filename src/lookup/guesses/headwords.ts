import { stripKey, unaccent } from '@/dictionary-file/keys';
import { regularBases, withoutClitic } from '@/lookup/deinflection';
import { distinct } from '@/lookup/guesses/offer';
import { asJson, type CandidateRow, parseRows, WITH_STRIP_KEYS } from '@/lookup/spelling/candidate-rows';
import type { SqlDatabase } from '@/models/sql';

// The headword that a piece of running text stands for: itself, or its base form.

const HEADWORDS = `
    WITH input (keys, forms) AS (VALUES (?, ?))
    SELECT ${asJson(WITH_STRIP_KEYS)} AS keyed, (
        SELECT json_group_array(json_array(wanted.value, entry.word))
        FROM input, json_each(input.forms) wanted CROSS JOIN dict_forms ON form = wanted.value
            CROSS JOIN stardict entry ON entry.word = base COLLATE NOCASE AND entry.word = base COLLATE BINARY) AS links`;

export type Headwords = {
    /** Every headword with one of the strip keys that were searched. */
    rows: CandidateRow[];
    /** The headword that is written like the text, or else the one that it is a form of. */
    headwordOf(text: string): string | undefined;
    /** The words that the text may be a form of. */
    basesOf(text: string): string[];
};

const spaced = (text: string): string => text.replace(/\b[ _-]+\b/g, ' ');

/** The most frequent row that is written like the lowercase text: exactly, or else with other hyphens. */
export function writtenLike(text: string, rows: CandidateRow[]): string | undefined {
    const key = stripKey(text);
    const words = rows
        .filter((row) => row[1] === key)
        .sort((a, b) => (a[2] ?? Number.MAX_VALUE) - (b[2] ?? Number.MAX_VALUE) || (a[0] < b[0] ? 1 : -1))
        .map(([word]) => word);
    return (
        words.find((word) => unaccent(word) === text) ??
        words.find((word) => spaced(unaccent(word)) === spaced(text)) ??
        words.find((word) => unaccent(word) === text.replace(/-/g, ''))
    );
}

/** The ways that a dictionary might list the text, closest first. */
function spellingsOf(text: string): string[] {
    const word = withoutClitic(text);
    return distinct([text, word, ...regularBases(word)]);
}

/** The headwords for some lowercase, unaccented texts and for some more strip keys, in one statement. */
export async function findHeadwords(db: SqlDatabase, texts: string[], otherKeys: string[] = []): Promise<Headwords> {
    const spellings = new Map(texts.map((text) => [text, spellingsOf(text)]));
    const keys = distinct([...spellings.values()].flat().map(stripKey)).concat(otherKeys);
    const [found] = await db.all<Record<'keyed' | 'links', string>>(HEADWORDS, [
        JSON.stringify(keys),
        JSON.stringify(texts),
    ]);
    const rows = parseRows(found.keyed);
    const links = JSON.parse(found.links) as [form: string, base: string][];
    const linked = (text: string): string[] => links.filter(([form]) => form === text).map(([, base]) => base);
    const written = (text: string): string[] =>
        distinct(spellings.get(text)?.map((one) => writtenLike(one, rows)) ?? []);
    return {
        rows,
        headwordOf: (text) => writtenLike(text, rows) ?? linked(text)[0] ?? written(text)[0],
        basesOf: (text) => [...linked(text), ...written(text)],
    };
}
