import { PHONETIC_KEY_LETTERS, phoneticKeysOf } from '@/dictionary-file/phonetic-key';
import { TRANSLATED } from '@/dictionary-file/ranks';
import { dropsOf, editsOf, swapsOf } from '@/lookup/spelling/edits';
import { type Candidate, rankCorrections } from '@/lookup/spelling/rank-corrections';
import type { SqlDatabase } from '@/models/sql';

// Corrected spellings: SQL gathers the candidates in one statement, and rankCorrections orders them.

/** The work grows with the length, and a longer run of letters is no attempt at a word. */
const MAX_KEY_LETTERS = 28;
const MAX_SOUND_ALIKES = 200;
/** A shorter skeleton is two edits from too many words to tell anything. */
const MIN_LONG_SKELETON_LETTERS = 4;

/**
 * Headwords a slip away anywhere in the dictionary, then the likeliest core words that sound about the same:
 * those with one of the given skeletons (the first is the typed one), and those with a syllable more.
 */
const CANDIDATES = `
    WITH input (typed, opening, pattern) AS (VALUES (?, ?, ?))
    SELECT json_group_array(json_array(word, sw, rarity)) AS candidates FROM (
        SELECT entry.word, entry.sw, core.rarity
        FROM json_each(?) slip
            CROSS JOIN stardict entry ON entry.sw = slip.value COLLATE NOCASE
            LEFT JOIN dict_words core ON core.sw = entry.sw AND core.word = entry.word
        WHERE core.rarity IS NOT NULL OR ${TRANSLATED}
        UNION ALL
        SELECT * FROM (
            SELECT word, sw, rarity FROM (
                SELECT word, sw, rarity, size, typed, sound.key > 0 AS edited
                FROM input CROSS JOIN json_each(?) sound CROSS JOIN dict_sounds ON skeleton = sound.value
                    AND size BETWEEN length(typed) - 3 AND length(typed) + iif(sound.key, 2, 4)
                UNION ALL
                SELECT word, sw, rarity, size, typed, 1
                FROM input CROSS JOIN dict_sounds ON skeleton > opening AND skeleton < opening || '{'
                WHERE size BETWEEN length(typed) + 1 AND length(typed) + 4 AND skeleton GLOB pattern)
            ORDER BY (rarity + 2000) * iif(edited, 20, 1) * (1 + abs(size - length(typed)))
                * iif(unicode(sw) = unicode(typed), 1, 20)
            LIMIT ${MAX_SOUND_ALIKES}))`;

/** The strip key of a phrase, split around the part where the slip may be. */
export type PhraseKey = [before: string, suspect: string, after: string];

function isCorrectable(key: string): boolean {
    return key.length <= MAX_KEY_LETTERS && /[a-z].*[a-z]/.test(key);
}

/** The headwords with one of these keys, or that `typed` may be a misspelling of. Some come twice. */
async function findCandidates(db: SqlDatabase, typed: string, keys: string[] = []): Promise<Candidate[]> {
    const slips = typed ? [typed, ...editsOf(typed), ...new Set(swapsOf(typed).flatMap(swapsOf)), ...keys] : keys;
    if (slips.length === 0) {
        return [];
    }
    const [skeleton] = phoneticKeysOf([typed]);
    const long = skeleton.length >= MIN_LONG_SKELETON_LETTERS;
    const sounds = typed ? [skeleton, ...editsOf(skeleton, PHONETIC_KEY_LETTERS)] : [];
    const shorter = skeleton.length > MIN_LONG_SKELETON_LETTERS ? dropsOf(skeleton).flatMap(dropsOf) : [];
    const [{ candidates }] = await db.all<{ candidates: string }>(CANDIDATES, [
        typed,
        long ? skeleton.slice(0, 2) : null,
        `${[...skeleton].join('*')}*`,
        JSON.stringify(slips),
        JSON.stringify([...new Set([...sounds, ...shorter])]),
    ]);
    return JSON.parse(candidates) as Candidate[];
}

/** Corrections, likeliest first, of a word's strip key (which may be empty) and of the phrase around it. */
export async function correct(
    db: SqlDatabase,
    wordKey: string,
    [before, suspect, after]: PhraseKey = ['', '', ''],
): Promise<{ words: string[]; phrases: string[] }> {
    const typed = isCorrectable(wordKey) ? wordKey : '';
    const phraseSlips = isCorrectable(suspect) ? editsOf(suspect).map((slip) => before + slip + after) : [];
    const candidates = await findCandidates(db, typed, phraseSlips);
    const phrases = candidates.filter(([, key]) => phraseSlips.includes(key));
    return {
        words: typed ? rankCorrections(typed, candidates) : [],
        phrases: rankCorrections(before + suspect + after, phrases),
    };
}
