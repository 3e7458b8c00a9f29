import { regularBases, withoutClitic } from '@/lookup/deinflection';
import { isVariable, type Token } from '@/lookup/phrases/tokens';
import { isComparative, isParticleOrPreposition } from '@/lookup/phrases/word-classes';
import { isHeadword, MEANING, type MeaningRow } from '@/lookup/rows';
import type { LookupSources } from '@/models/lookup';
import type { SqlDatabase } from '@/models/sql';

// The phrases whose fixed words stand in a text in order, each word as written or in a base form.

/** `places` has the token of each fixed word. `LEFT_OUT` is for an opening "be" or "to" that the text lacks. */
export type Candidate = MeaningRow & { places: number[] };

export const LEFT_OUT = -1;

/** The most words between two fixed words. */
const MAX_GAP_WORDS = 5;
/** The most words of a technical term that is looked for. */
const MAX_TERM_WORDS = 4;

/** These three bound the work on any text and dictionary. Ordinary text stays far below them. */
const MAX_WALK_STEPS = 300;
const MAX_PHRASES_PER_KEY = 12;
const MAX_CANDIDATES = 60;

/** Whether a phrase key is this SQL text, or goes on from it after a space. "!" sorts straight after the space. */
const opensKey = (words: string): string =>
    `EXISTS (SELECT 1 FROM dict_phrase_keys WHERE key >= ${words} AND key < ${words} || '!')`;

/**
 * - `form` has what each token may stand for.
 * - `walk` joins forms into keys from left to right, and drops a key as soon as no phrase opens with it.
 * - `keyed` has the phrases with those keys, longest first. One word is enough only with "a" or "oneself".
 * - `term` has strip keys, for the technical terms that have no phrase key.
 *
 * The first row is no phrase: its `places` is null when the dictionary knows no word's forms.
 */
const CANDIDATES = `
    WITH RECURSIVE
    given (place, text) AS MATERIALIZED (SELECT value->>0, value->>1 FROM json_each(?)),
    form (place, text) AS MATERIALIZED (
        SELECT * FROM given UNION SELECT place, lower(base) FROM given CROSS JOIN dict_forms link ON link.form = text),
    opening (words, places) AS (VALUES ('', ''), ('be ', '${LEFT_OUT},'), ('to ', '${LEFT_OUT},')),
    walk (words, size, place, places) AS (
        SELECT words || text, 1, place, places || place FROM form CROSS JOIN opening WHERE ${opensKey('words || text')}
        UNION ALL
        SELECT words || ' ' || text, size + 1, form.place, places || ',' || form.place
        FROM walk CROSS JOIN form ON form.place BETWEEN walk.place + 1 AND walk.place + ${MAX_GAP_WORDS + 1}
        WHERE ${opensKey(`words || ' ' || text`)}
        LIMIT ${MAX_WALK_STEPS}),
    keyed (word, places) AS (
        SELECT phrase.value, places
        FROM walk CROSS JOIN json_each((
            SELECT json_group_array(word) FROM (
                SELECT word FROM dict_phrase_keys WHERE key = words LIMIT ${MAX_PHRASES_PER_KEY}))) phrase
        WHERE size > 1 OR phrase.value LIKE 'a %' OR phrase.value LIKE '%self%'
        ORDER BY size DESC LIMIT ${MAX_CANDIDATES}),
    term (sw, places) AS (
        SELECT text || (rest.value->>1), rest.value->>2
        FROM json_each(?) rest CROSS JOIN form ON place = rest.value->>0)
    SELECT NULL AS word, NULL AS meaning, (SELECT min(form) FROM dict_forms WHERE form > '') AS places
    UNION ALL
    SELECT entry.word, ${MEANING}, places FROM keyed CROSS JOIN stardict entry ON ${isHeadword('keyed.word')}
    UNION ALL
    SELECT entry.word, ${MEANING}, places
    FROM term CROSS JOIN stardict entry ON entry.rowid IN (
        SELECT rowid FROM stardict WHERE sw = term.sw COLLATE NOCASE LIMIT ${MAX_PHRASES_PER_KEY})
    WHERE instr(entry.word, ' ') AND entry.translation GLOB '[[]*'
    LIMIT ${MAX_CANDIDATES * 2}`;

const BASES = `SELECT form, lower(base) AS base FROM json_each(?) CROSS JOIN dict_forms ON form = value`;

const CANNOT = ['cannot', "can't", "couldn't"];
const SHORT_BE = /'(?:s|m|re)$/;

/** The fixed words that the token may be: itself, and what spelling alone says that it is a form of. */
function spellingsOf(token: Token): string[] {
    const { text, wordClass } = token;
    if (isVariable(token)) {
        // A headword's "doing" stands for any verb, but a text's may be the verb "do".
        return text === 'doing' ? ['do'] : [];
    }
    if (wordClass === 'be') {
        return [...new Set([text, withoutClitic(text), 'be'])];
    }
    if (CANNOT.includes(text)) {
        return CANNOT;
    }
    if (text.includes("'")) {
        return [...new Set([text, withoutClitic(text), ...(SHORT_BE.test(text) ? ['be'] : [])])];
    }
    // Dictionaries write "one" for the subject: "bite off more than one can chew".
    if (wordClass === 'subject' || text === 'you') {
        return [text, 'one'];
    }
    // A phrase's words are hardly ever compared, while "letter" and "forest" would give "let" and "for".
    return wordClass === 'content' && !isComparative(text) ? [text, ...regularBases(text)] : [text];
}

type Rest = [start: number, stripKey: string, places: string];

/** What may follow the word at `start` in a phrase without a key: the next few words, or a particle further on. */
function restsAfter(tokens: Token[], spellings: string[][], start: number): Rest[] {
    const rests: Rest[] = [];
    let [between, places] = ['', `${start}`];
    for (let place = start + 1; place < tokens.length && place <= start + MAX_GAP_WORDS; place++) {
        const token = tokens[place];
        if (place < start + MAX_TERM_WORDS) {
            places += isVariable(token) ? '' : `,${place}`;
            rests.push(...spellings[place].map((last): Rest => [start, between + last, places]));
            between += token.text;
        }
        if (place > start + 1 && isParticleOrPreposition(token.wordClass)) {
            rests.push([start, token.text, `${start},${place}`]);
        }
    }
    return rests;
}

async function search(
    db: SqlDatabase,
    tokens: Token[],
    spellings: string[][],
): Promise<{ candidates: Candidate[]; knowsForms: boolean }> {
    const given = spellings.flatMap((texts, place) => texts.map((text) => [place, text]));
    const rests = tokens.flatMap(({ wordClass }, start) =>
        wordClass === 'content' ? restsAfter(tokens, spellings, start) : [],
    );
    const [first, ...rows] = await db.all<MeaningRow & { places: string }>(CANDIDATES, [
        JSON.stringify(given),
        JSON.stringify(rests),
    ]);
    return {
        candidates: rows.map((row) => ({ ...row, places: row.places.split(',').map(Number) })),
        knowsForms: first.places !== null,
    };
}

/** It takes one statement, or three for a word list that has no forms of its own and borrows the bundled ones. */
export async function findCandidates({ dictionary, bundled }: LookupSources, tokens: Token[]): Promise<Candidate[]> {
    const spellings = tokens.map(spellingsOf);
    const { candidates, knowsForms } = await search(dictionary, tokens, spellings);
    if (knowsForms) {
        return candidates;
    }
    const links = await bundled.all<{ form: string; base: string }>(BASES, [JSON.stringify(spellings.flat())]);
    const borrowed = spellings.map((texts) =>
        links.filter(({ form, base }) => texts.includes(form) && !texts.includes(base)).map(({ base }) => base),
    );
    if (borrowed.flat().length === 0) {
        return candidates;
    }
    const widened = spellings.map((texts, place) => [...texts, ...borrowed[place]]);
    return (await search(dictionary, tokens, widened)).candidates;
}
