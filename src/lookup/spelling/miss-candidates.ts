import { PHONETIC_KEY_LETTERS, phoneticKeysOf } from '@/dictionary-file/phonetic-key';
import { regularBases } from '@/lookup/deinflection';
import { rootsOf } from '@/lookup/spelling/affixes';
import {
    asJson,
    basesWithCodes,
    type CandidateRow,
    LISTED_FORMS,
    parseRows,
    WITH_STRIP_KEYS,
} from '@/lookup/spelling/candidate-rows';
import { dropsOf, editsOf, swapsOf } from '@/lookup/spelling/edits';
import { byDerivation, byEdits, type Candidate } from '@/lookup/spelling/rank-corrections';
import type { SqlDatabase } from '@/models/sql';

// What a word that is no headword may have been meant for, gathered in one statement.

/** The work grows with the length, and a longer run of letters is no attempt at a word. */
const MAX_LETTERS = 28;
const MAX_SOUND_ALIKES = 200;
/** A shorter phonetic key is two edits from too many words to tell anything. */
const MIN_LONG_PHONETIC_KEY = 4;

/** How many letters a sound-alike may have fewer or more than the typed word. */
const LETTERS_APART = { fewer: 3, more: 4, moreWithOtherSound: 2 };

/** Sound-alikes are shortlisted by rarity plus `rarityFloor`, multiplied by these factors and their length's gap. */
const SHORTLIST = { rarityFloor: 2000, otherSoundFactor: 20, otherFirstLetterFactor: 20 };

/** Core words with one of the phonetic keys (the first is the typed word's), or with a syllable more. */
const SOUND_ALIKES = `
    SELECT * FROM (
        SELECT word, sw, rarity, rank FROM (
            SELECT alike.*, typed, sound.key > 0 AS is_other_sound
            FROM input, json_each(input.sounds) sound CROSS JOIN dict_phonetic_keys alike ON phonetic_key = sound.value
                AND letters BETWEEN length(typed) - ${LETTERS_APART.fewer}
                    AND length(typed) + iif(sound.key, ${LETTERS_APART.moreWithOtherSound}, ${LETTERS_APART.more})
            UNION ALL
            SELECT alike.*, typed, 1
            FROM input CROSS JOIN dict_phonetic_keys alike ON phonetic_key > opening AND phonetic_key < opening || '{'
            WHERE letters BETWEEN length(typed) + 1 AND length(typed) + ${LETTERS_APART.more} AND phonetic_key GLOB pattern)
        ORDER BY (rarity + ${SHORTLIST.rarityFloor}) * (1 + abs(letters - length(typed)))
            * iif(is_other_sound, ${SHORTLIST.otherSoundFactor}, 1)
            * iif(unicode(sw) = unicode(typed), 1, ${SHORTLIST.otherFirstLetterFactor})
        LIMIT ${MAX_SOUND_ALIKES})`;

const CANDIDATES = `
    WITH input (typed, keys, bases, sounds, opening, pattern) AS (VALUES (?, ?, ?, ?, ?, ?))
    SELECT ${asJson(WITH_STRIP_KEYS)} AS keyed, ${asJson(SOUND_ALIKES)} AS alike, ${asJson(LISTED_FORMS)} AS listed,
        (SELECT json_group_array(base) FROM input CROSS JOIN dict_forms ON form = typed) AS linked`;

/** Whether a strip key is worth correcting. */
export function isCorrectable(key: string): boolean {
    return key.length <= MAX_LETTERS && /[a-z].*[a-z]/.test(key);
}

/** The parameters of `SOUND_ALIKES`. */
function soundsLike(typed: string): [sounds: string, opening: string | null, pattern: string] {
    const [sound] = phoneticKeysOf([typed]);
    const twoShorter = sound.length > MIN_LONG_PHONETIC_KEY ? dropsOf(sound).flatMap(dropsOf) : [];
    return [
        JSON.stringify([...new Set([sound, ...editsOf(sound, PHONETIC_KEY_LETTERS), ...twoShorter])]),
        sound.length >= MIN_LONG_PHONETIC_KEY ? sound.slice(0, 2) : null,
        `${[...sound].join('*')}*`,
    ];
}

export type MissCandidates = {
    candidates: Candidate[];
    /** The headwords with the typed strip key or one of the other keys, among others. */
    keyed: CandidateRow[];
    /** The words that list the typed one as a form. */
    linkedBases: string[];
};

/** Headwords one edit from the strip key `typed`, core words that sound like it, and its bases and their forms. */
export async function findMissCandidates(db: SqlDatabase, typed: string, otherKeys: string[]): Promise<MissCandidates> {
    const bases = regularBases(typed);
    const roots = rootsOf(typed);
    const edits = [typed, ...editsOf(typed), ...new Set(swapsOf(typed).flatMap(swapsOf))];
    const [found] = await db.all<Record<'keyed' | 'alike' | 'listed' | 'linked', string>>(CANDIDATES, [
        typed,
        JSON.stringify([...edits, ...bases, ...roots.keys(), ...otherKeys]),
        basesWithCodes(typed),
        ...soundsLike(typed),
    ]);
    const keyed = parseRows(found.keyed);
    const spelt = (word: string): CandidateRow[] => keyed.filter((row) => row[0] === word);
    const candidates = [
        ...byDerivation(parseRows(found.listed), 'listedForm'),
        ...byDerivation(bases.flatMap(spelt), 'inflection'),
        ...[...roots].flatMap(([root, parts]) => byDerivation(spelt(root), parts === 1 ? 'affix' : 'twoAffixes')),
        ...byEdits(typed, [...keyed, ...parseRows(found.alike)]),
    ];
    return { candidates, keyed, linkedBases: JSON.parse(found.linked) as string[] };
}
