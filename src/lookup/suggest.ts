import { hasChinese, normalise, stripKey, tidy } from '@/dictionary-file/keys';
import { readInput } from '@/lookup/input';
import { findByKeyPrefix, findByPrefix } from '@/lookup/prefixes';
import { toList } from '@/lookup/rows';
import type { Glossed } from '@/models/glossed';
import type { LookupSources } from '@/models/lookup';

// Suggestions while the user types.

/** Up to 20 headwords: the typed word, then frequent words that start with it, then the rest alphabetically. */
export async function suggest({ dictionary: db }: LookupSources, input: string): Promise<Glossed[]> {
    const typed = readInput(input);
    const prefix = normalise(typed);
    if (!prefix) {
        return [];
    }
    const rows = await findByPrefix(db, prefix);
    if (rows.length > 0) {
        const same = rows.filter(({ key }) => key === prefix);
        return toList([...same.filter(({ word }) => tidy(word) === typed), ...same, ...rows]);
    }
    const key = stripKey(prefix);
    return key && !hasChinese(prefix) ? toList(await findByKeyPrefix(db, key)) : [];
}
