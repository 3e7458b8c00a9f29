import { RARE_RANK } from '@/dictionary-file/ranks';
import type { LookupSources } from '@/models/lookup';

// The bundled sample as a spelling list: "bread" is no mistake for "break" merely because a class list lacks it.

/** The sample's rarest forms include misspellings, such as "thier". */
const REAL_WORD = `
    SELECT (SELECT json_group_array(lower(base)) FROM dict_forms WHERE form = core.sw) AS bases
    FROM dict_words core WHERE sw = ? AND word = sw AND (rank IS NOT NULL OR +rarity <= ${RARE_RANK})`;

/** The bases of a lowercase word that the sample has, which may be none; or null if it lacks the word. */
export async function findRealWord({ bundled }: LookupSources, word: string): Promise<string[] | null> {
    const [found] = await bundled.all<{ bases: string }>(REAL_WORD, [word]);
    return found ? (JSON.parse(found.bases) as string[]) : null;
}
