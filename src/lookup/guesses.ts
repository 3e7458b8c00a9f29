import type { SqlDatabase } from '@/models/sql';

import { correct } from './corrections';
import { stripKey, unaccent } from './keys';
import { MAX_GUESSES } from './rank-corrections';
import { RANK, TRANSLATED } from './rows';
import { citationForm, regularBases, withoutClitic } from './stems';

// "Did you mean" for a query that is no headword: base forms, the words of a pasted run, and corrections.

/** A run of letters, with its inner hyphens and apostrophes. */
const WORD = /[a-z]+(?:['-][a-z]+)*/g;
/** From the first letter to the last: the query without the quotes, marks or numbers around it. */
const BARE = /[a-z](?:.*[a-z])?/;
/** A stray digit among letters is a slip of the finger, not a break between words. */
const SINGLE_RUN = /^[a-z]+(?:\d[a-z]+)?$/;
const PHRASE = /^[a-z' -]+$/;

const BASES = `SELECT form, base FROM json_each(?) token CROSS JOIN dict_forms ON form = token.value`;

const HEADWORDS = `
    SELECT entry.word FROM json_each(?) wanted CROSS JOIN stardict entry ON entry.sw = wanted.value COLLATE NOCASE
    WHERE ${TRANSLATED} ORDER BY ${RANK} NULLS LAST, entry.word COLLATE BINARY DESC`;

type Bases = (text: string) => string[];
type Headword = (text: string) => string | undefined;

function unique(texts: (string | undefined)[]): string[] {
    return [...new Set(texts)].filter((text): text is string => Boolean(text));
}

/** Gives a text with one of its words, each in turn, put into its base form. */
async function loadBases(db: SqlDatabase, query: string): Promise<Bases> {
    const tokens = JSON.stringify(unique(query.split(/[^a-z]+/)));
    const links = await db.all<{ form: string; base: string }>(BASES, [tokens]);
    const basesOf = (token: string): string[] => {
        const known = links.filter(({ form }) => unaccent(form) === token).map(({ base }) => unaccent(base));
        return known.length > 0 ? known : regularBases(token);
    };
    return (text) =>
        [...text.matchAll(/[a-z]+/g)].flatMap(({ 0: token, index }) =>
            basesOf(token).map((base) => text.slice(0, index) + base + text.slice(index + token.length)),
        );
}

/** Gives the stored spelling of a text: as written if there is one, else with hyphens for spaces or the reverse. */
async function loadHeadwords(db: SqlDatabase, texts: string[]): Promise<Headword> {
    const rows = await db.all<{ word: string }>(HEADWORDS, [JSON.stringify(unique(texts.map(stripKey)))]);
    const spaced = (text: string): string => text.replace(/\b[ -]+\b/g, ' ');
    const stored = rows.map(({ word }) => ({ word, plain: unaccent(word), loose: spaced(unaccent(word)) }));
    return (text) => {
        const loose = spaced(text);
        return (stored.find((row) => row.plain === text) ?? stored.find((row) => row.loose === loose))?.word;
    };
}

/** Of too many words, keeps the first and the longest, which are the ones that a reader stumbles on. */
function hardest(words: string[], count: number): string[] {
    const longest = words.slice(1).sort((a, b) => b.length - a.length);
    const kept = [words[0], ...longest].slice(0, Math.max(count, 0));
    return words.filter((word) => kept.includes(word));
}

/** The chips for a miss, in three statements. `respelt` says that some headword has the query's strip key. */
export async function guess(db: SqlDatabase, query: string, respelt: boolean): Promise<string[]> {
    const bare = BARE.exec(unaccent(query))?.[0];
    if (!bare) {
        return [];
    }
    const basesOf = await loadBases(db, bare);
    const readingsOf = (text: string): string[] => {
        const stem = withoutClitic(text);
        return unique([text, stem, ...basesOf(stem)].flatMap((reading) => [reading, citationForm(reading)]));
    };
    const words = unique(bare.match(WORD) ?? []);
    const partsOf = (word: string): string[] => withoutClitic(word).split('-');
    const texts = unique([bare, ...words, ...words.flatMap(partsOf)]);
    const headwordOf = await loadHeadwords(db, texts.flatMap(readingsOf));
    const firstReading = (text: string): string | undefined => readingsOf(text).map(headwordOf).find(Boolean);

    const whole = unique(readingsOf(bare).map(headwordOf));
    if (SINGLE_RUN.test(bare) && !headwordOf(bare)) {
        const [likeliest, ...others] = (await correct(db, stripKey(bare))).words;
        return unique([likeliest, whole[0], ...others]).slice(0, MAX_GUESSES);
    }
    // A word that is only spaced or hyphenated differently ("a ban don") is not a run of words.
    if (respelt && /^[a-z]+(?:[ _-]+[a-z]+)+$/.test(bare) && bare === query) {
        return whole.slice(0, MAX_GUESSES);
    }
    const pieces = words.flatMap((word) => (firstReading(word) ? word : partsOf(word)));
    const unknown = respelt ? undefined : pieces.find((piece) => !firstReading(piece));
    const mayBePhrase = !respelt && whole.length === 0 && PHRASE.test(bare) && pieces.length > 1;
    const corrected = await correct(db, stripKey(unknown ?? ''), mayBePhrase ? stripKey(bare) : '');
    const leading = unique([...whole, corrected.phrases[0]]).slice(0, 2);
    const known = unique(pieces.map((piece) => (piece === unknown ? corrected.words[0] : firstReading(piece))));
    const rest = known.filter((word, place) => !leading.includes(word) && (place === 0 || word.length > 1));
    return [...leading, ...hardest(rest, MAX_GUESSES - leading.length)];
}
