import { INFLECTION_CODES } from '@/lookup/exchange';
import { normalise } from '@/lookup/keys';
import { SENSES, UNRANKED_RARITY } from '@/lookup/reverse';
import { MARKED, RANK, TRANSLATED } from '@/lookup/rows';
import { skeletonsOf } from '@/lookup/skeleton';
import { ALPHABET } from '@/lookup/slips';
import type { SqlDatabase } from '@/models/sql';

// Builds the tables that lookups need beside `stardict`. docs/lookup.md describes them.

/** The most headwords that are ranked, corrected to by sound and found from Chinese, forms aside. */
export const MAX_CORE_WORDS = 100_000;

/** The most unranked phrases that are found from Chinese, shortest first. */
const MAX_PHRASES = 50_000;

/** With fewer ranked words than this, the ranks don't cover a learner's needs and unranked words count too. */
const ENOUGH_RANKED_WORDS = 20_000;

/** An inflected form is taken to be this many times rarer than its base. */
const FORM_RARITY = 3;

/** Sized so that the JavaScript for one page stays within a frame or two on Hermes. */
const FOLDED_PAGE_ROWS = 1000;
const SOUNDS_PAGE_ROWS = 2500;

const CREATE_TABLES = `
    CREATE TABLE dict_folded (word TEXT NOT NULL, sw TEXT NOT NULL, key TEXT);
    CREATE TABLE dict_forms (
        form TEXT COLLATE NOCASE, base TEXT COLLATE NOCASE, PRIMARY KEY (form, base)) WITHOUT ROWID;
    CREATE TABLE dict_senses (senses BLOB NOT NULL, rank REAL, word TEXT NOT NULL, sw TEXT NOT NULL);
    CREATE TABLE dict_phrases (sense TEXT, word TEXT, PRIMARY KEY (sense, word)) WITHOUT ROWID;
    CREATE TABLE dict_words (
        sw TEXT, word TEXT, key TEXT NOT NULL, rank REAL, rarity INTEGER NOT NULL, PRIMARY KEY (sw, word)) WITHOUT ROWID;
    CREATE TABLE dict_sounds (
        skeleton TEXT, size INTEGER, sw TEXT, word TEXT, rarity INTEGER NOT NULL,
        PRIMARY KEY (skeleton, size, sw, word)) WITHOUT ROWID`;

/** The words that `lower()` may not normalise. The first test is the cheap one, and settles half of the rows. */
const FIND_FOLDED = `
    INSERT INTO dict_folded (word, sw)
    SELECT word, sw FROM stardict
    WHERE word <> sw COLLATE NOCASE AND (word GLOB '*[^ -~]*' OR instr(' ' || word || ' ', '  '))`;

/** A link counts whichever of its two rows names it. */
const FILL_FORMS = `
    INSERT OR IGNORE INTO dict_forms
    SELECT iif(pair.value GLOB '0*', entry.word, trim(substr(pair.value, 3))) AS form,
        iif(pair.value GLOB '0*', trim(substr(pair.value, 3)), entry.word) AS base
    FROM stardict entry, json_each('[' || replace(json_quote(entry.exchange), '/', '","') || ']') pair
    WHERE entry.exchange <> '' AND pair.value GLOB '[0${INFLECTION_CODES.join('')}]:?*' AND form <> base COLLATE NOCASE`;

const RANKED = `(entry.frq > 0 OR entry.bnc > 0 OR ${MARKED})`;

const FILL_RANKED = `
    INSERT INTO dict_senses
    SELECT ${SENSES}, rank, word, sw FROM (
        SELECT translation, ${RANK} AS rank, word, sw FROM stardict entry
        WHERE ${RANKED} AND ${TRANSLATED}
        ORDER BY rank LIMIT ${MAX_CORE_WORDS})`;

/** Without ranks, the best sign of an everyday word is that it is a single word with many senses. */
const FILL_UNRANKED = `
    INSERT INTO dict_senses
    SELECT ${SENSES}, NULL, word, sw FROM (
        SELECT translation, word, sw FROM stardict entry
        WHERE ${TRANSLATED} AND ${RANKED} IS NOT TRUE
        ORDER BY word <> sw COLLATE BINARY, instr(translation, '. ') NOT BETWEEN 2 AND 7,
            octet_length(replace(replace(translation, ',', ''), char(10), '')) - octet_length(translation),
            length(word)
        LIMIT ?)`;

const PARTICLES = ' about after at away back by down for from in into of off on out over through to up with ';
const LAST_WORD = `substr(word, length(rtrim(word, '${ALPHABET}')) + 1)`;

/** Phrases have no ranks. The everyday ones end in a particle ("look after") or have a phonetic ("cell phone"). */
const FILL_PHRASES = `
    INSERT OR IGNORE INTO dict_phrases
    SELECT sense.value, phrase.word
    FROM (
        SELECT word, translation FROM stardict entry
        WHERE instr(word, ' ') AND unicode(translation) <> unicode('[') AND ${RANKED} IS NOT TRUE
            AND (phonetic <> '' OR instr('${PARTICLES}', ' ' || ${LAST_WORD} || ' '))
        ORDER BY length(word) LIMIT ${MAX_PHRASES}
    ) phrase, json_each('[' || replace(json_quote(CAST(${SENSES} AS TEXT)), '|', '","') || ']') sense
    WHERE sense.value > '~'`;

const FILL_WORDS = `
    INSERT INTO dict_words
    SELECT sw, word, lower(word), rank, round(coalesce(rank, ${UNRANKED_RARITY})) FROM dict_senses
    ORDER BY sw, word`;

const ADD_FORMS = `
    INSERT INTO dict_words
    SELECT entry.sw, entry.word, lower(entry.word), NULL, round(base.rank * ${FORM_RARITY})
    FROM dict_forms link
        CROSS JOIN dict_words base ON base.key = lower(link.base) AND base.rank IS NOT NULL
        CROSS JOIN stardict entry ON entry.word = link.form COLLATE NOCASE
    WHERE ${TRANSLATED}
    ON CONFLICT DO UPDATE SET rarity = min(rarity, excluded.rarity)`;

const INDEX_WORDS = `
    UPDATE dict_words SET key = folded.key FROM dict_folded folded
    WHERE dict_words.sw = folded.sw AND dict_words.word = folded.word;
    CREATE INDEX dict_words_by_key ON dict_words (key, rank) WHERE rank IS NOT NULL;
    CREATE INDEX dict_folded_by_key ON dict_folded (key, word)`;

async function fillFolded(db: SqlDatabase, onPage: () => void): Promise<void> {
    const count = await db.run(FIND_FOLDED);
    for (let done = 0; done < count; done += FOLDED_PAGE_ROWS) {
        onPage();
        const [{ page }] = await db.all<{ page: string }>(
            'SELECT json_group_array(word ORDER BY rowid) AS page FROM dict_folded WHERE rowid > ? AND rowid <= ?',
            [done, done + FOLDED_PAGE_ROWS],
        );
        await db.run(
            'UPDATE dict_folded SET key = item.value FROM json_each(?) item WHERE dict_folded.rowid = ? + item.key',
            [JSON.stringify((JSON.parse(page) as string[]).map(normalise)), done + 1],
        );
    }
}

async function fillSenses(db: SqlDatabase, onRanked: () => void): Promise<void> {
    const ranked = await db.run(FILL_RANKED);
    if (ranked < ENOUGH_RANKED_WORDS) {
        onRanked();
        await db.run(FILL_UNRANKED, [MAX_CORE_WORDS - ranked]);
    }
}

async function fillSounds(db: SqlDatabase, onPage: () => void): Promise<void> {
    for (let last = ''; ;) {
        const [{ page }] = await db.all<{ page: string }>(
            `SELECT json_group_array(sw) AS page
            FROM (SELECT DISTINCT sw FROM dict_words WHERE sw > ? ORDER BY sw LIMIT ${SOUNDS_PAGE_ROWS})`,
            [last],
        );
        const keys = JSON.parse(page) as string[];
        if (keys.length === 0) {
            return;
        }
        const skeletons = skeletonsOf(keys);
        await db.run(
            `INSERT INTO dict_sounds
            SELECT item.value, length(sw), sw, word, rarity FROM json_each(?) item CROSS JOIN dict_words ON sw = item.key`,
            [`{${keys.map((key, index) => `"${key}":"${skeletons[index]}"`).join()}}`],
        );
        last = keys[keys.length - 1];
        onPage();
    }
}

/** Call it once the rows and their indexes are in. `onStep` may throw to cancel. */
export async function buildSideTables(db: SqlDatabase, onStep: (fraction: number) => void): Promise<void> {
    const steps: ((onPause: () => void) => Promise<unknown>)[] = [
        () => db.exec(CREATE_TABLES),
        (onPause) => fillFolded(db, onPause),
        () => db.exec(FILL_FORMS),
        (onPause) => fillSenses(db, onPause),
        () => db.exec(FILL_PHRASES),
        () => db.exec(`${FILL_WORDS}; ${INDEX_WORDS}`),
        () => db.exec(ADD_FORMS),
        (onPause) => fillSounds(db, onPause),
    ];
    for (const [index, step] of steps.entries()) {
        const report = (): void => onStep(index / steps.length);
        report();
        await step(report);
    }
    onStep(1);
}
