import { LEMMA_CODE } from '@/dictionary-file/exchange';
import { phoneticKeysOf } from '@/dictionary-file/phonetic-key';
import { RARE_RANK } from '@/dictionary-file/ranks';
import { asJson, basesWithCodes, type CandidateRow, LISTED_FORMS, parseRows } from '@/lookup/spelling/candidate-rows';
import { editsOf, isOneEditFrom, swapsOf } from '@/lookup/spelling/edits';
import { byDerivation, byEdits, type Candidate, isSeveralWords } from '@/lookup/spelling/rank-corrections';
import type { SqlDatabase } from '@/models/sql';

// What a rare headword may be a misspelling of. An exact hit must stay quick, so only common words are searched.

/** Edits in these first letters are tried one by one. Later ones leave them alone, so one range holds them all. */
const HEAD_LETTERS = 4;
/** How many letters a sound-alike may have fewer or more than the typed word. */
const LETTERS_APART = 2;
const MAX_SOUND_ALIKES = 10;
/** A form that so frequent a word lists is taken as right. The data's misspelt forms hang on rarer words. */
const TRUSTED_RARITY = 10_000;

/** One edit leaves either the last letter alone, or all but the last two. */
const NEAR_IN_SPELLING = `
    SELECT word, sw, rarity, rank FROM input, json_each(input.keys) edit CROSS JOIN dict_words ON sw = edit.value
    WHERE +rarity <= ${RARE_RANK}
    UNION ALL
    SELECT word, sw, rarity, rank FROM input CROSS JOIN dict_words ON sw >= head AND sw < head || '{'
    WHERE +rarity <= ${RARE_RANK} AND abs(length(sw) - length(typed)) <= 1
        AND (substr(sw, -1) = substr(typed, -1) OR instr(sw, substr(typed, 1, length(typed) - 2)) = 1)`;

const SAME_SOUND = `
    SELECT word, sw, rarity, rank FROM input CROSS JOIN dict_phonetic_keys ON phonetic_key = sound
        AND letters BETWEEN length(typed) - ${LETTERS_APART} AND length(typed) + ${LETTERS_APART}
    WHERE +rarity <= ${RARE_RANK} ORDER BY rarity LIMIT ${MAX_SOUND_ALIKES}`;

/** Only of a ranked word or a listed form: a small dictionary's core holds its unranked words too. */
const OWN_RARITY = `
    SELECT min(rarity) FROM input CROSS JOIN dict_words ON sw = typed
    WHERE +key = typed AND (rank IS NOT NULL
        OR EXISTS (SELECT 1 FROM dict_forms WHERE form = typed AND codes <> '${LEMMA_CODE}'))`;

const unlessTrusted = (part: string): string => `iif(own.rarity <= ${TRUSTED_RARITY}, '[]', ${asJson(part)})`;

const CANDIDATES = `
    WITH input (typed, keys, head, sound, bases) AS (VALUES (?, ?, ?, ?, ?)), own (rarity) AS (${OWN_RARITY})
    SELECT ${unlessTrusted(NEAR_IN_SPELLING)} AS near, ${unlessTrusted(SAME_SOUND)} AS alike,
        ${unlessTrusted(LISTED_FORMS)} AS listed, own.rarity
    FROM own`;

export type HitCandidates = {
    candidates: Candidate[];
    /** The typed word's own rarity, or null if nothing tells it. */
    rarity: number | null;
};

/**
 * Common words one edit from the lowercase word or with its sound, the forms that its base lists in its place, and
 * the phrases among `sameKey`, which are the headwords with its strip key.
 */
export async function findHitCandidates(db: SqlDatabase, typed: string, sameKey: string[]): Promise<HitCandidates> {
    const [head, tail] = [typed.slice(0, HEAD_LETTERS), typed.slice(HEAD_LETTERS)];
    const [found] = await db.all<Record<'near' | 'alike' | 'listed', string> & Pick<HitCandidates, 'rarity'>>(
        CANDIDATES,
        [
            typed,
            JSON.stringify([...editsOf(head).map((edit) => edit + tail), ...swapsOf(typed)]),
            tail ? head : null,
            phoneticKeysOf([typed])[0],
            basesWithCodes(typed),
        ],
    );
    const common = [...parseRows(found.near).filter(([, key]) => isOneEditFrom(typed, key)), ...parseRows(found.alike)];
    const spaced = sameKey.filter((word) => isSeveralWords(word));
    const isOtherWord = ([, key]: CandidateRow): boolean => key !== typed;
    return {
        candidates: [
            ...byDerivation(parseRows(found.listed).filter(isOtherWord), 'listedForm'),
            ...byEdits(typed, [
                ...common.filter(isOtherWord),
                ...spaced.map((word): CandidateRow => [word, typed, null, 0]),
            ]),
        ],
        rarity: found.rarity,
    };
}
