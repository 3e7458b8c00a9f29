import { stripKey } from '@/dictionary-file/keys';
import { findHeadwords } from '@/lookup/guesses/headwords';
import { isUnbroken } from '@/lookup/guesses/paste';
import type { CandidateRow } from '@/lookup/spelling/candidate-rows';
import { editsOf } from '@/lookup/spelling/edits';
import { findMissCandidates, isCorrectable } from '@/lookup/spelling/miss-candidates';
import { byEdits, rankCorrections } from '@/lookup/spelling/rank-corrections';
import type { SqlDatabase } from '@/models/sql';

// One mistake in a text of several words. Each function takes one statement at most.

/** The headword that the whole text may have been meant for, and the one for its misspelt word. */
export type TextCorrections = { phrase?: string; word?: string };

/** The text's strip key after each edit of `suspect`, which is one of its words or all of it. */
function editedKeys(text: string, suspect: string): string[] {
    const at = ` ${text} `.replace(/[_-]/g, ' ').indexOf(` ${suspect.replace(/[_-]/g, ' ')} `);
    const [before, middle, after] = [text.slice(0, at), suspect, text.slice(at + suspect.length)].map(stripKey);
    const canEdit = at >= 0 && isUnbroken(text) && isCorrectable(middle);
    return canEdit ? editsOf(middle).map((edit) => before + edit + after) : [];
}

function likeliest(text: string, keys: string[], rows: CandidateRow[]): string | undefined {
    const key = stripKey(text);
    const edited = rows.filter((row) => keys.includes(row[1]));
    return rankCorrections(key, byEdits(key, edited))[0]?.word;
}

/** For a text whose words all exist, as in "take pert in". */
export async function correctKnownWords(db: SqlDatabase, text: string): Promise<TextCorrections> {
    const keys = editedKeys(text, text);
    return keys.length > 0 ? { phrase: likeliest(text, keys, (await findHeadwords(db, [], keys)).rows) } : {};
}

/** For a text with words that don't exist. Only the first is corrected. */
export async function correctUnknownWord(db: SqlDatabase, text: string, unknown: string[]): Promise<TextCorrections> {
    const key = stripKey(unknown[0]);
    if (!isCorrectable(key)) {
        return {};
    }
    const keys = editedKeys(text, unknown.length === 1 ? unknown[0] : text);
    const { candidates, keyed } = await findMissCandidates(db, key, keys);
    return { phrase: likeliest(text, keys, keyed), word: rankCorrections(key, candidates)[0]?.word };
}
