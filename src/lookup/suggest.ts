import { hasChinese, normalise, stripKey, tidy } from '@/dictionary-file/keys';
import { readInput } from '@/lookup/input';
import { findByKeyPrefix, findByPrefix, type PrefixRow } from '@/lookup/prefixes';
import { toList } from '@/lookup/rows';
import type { Glossed } from '@/models/glossed';
import type { LookupSources } from '@/models/lookup';

// Suggestions while the user types.

type Suggestions = {
    rows: Glossed[];
    /** Whether the input is the start of a common word or of a phrase, so that the user is likely to type on. */
    completesCommonWord: boolean;
};

async function findRows({ dictionary }: LookupSources, prefix: string): Promise<PrefixRow[]> {
    const rows = await findByPrefix(dictionary, prefix);
    const key = stripKey(prefix);
    return rows.length === 0 && key && !hasChinese(prefix) ? findByKeyPrefix(dictionary, key) : rows;
}

/** The suggestions, and how promising they are. */
export async function findSuggestions(sources: LookupSources, input: string): Promise<Suggestions> {
    const typed = readInput(input);
    const prefix = normalise(typed);
    const rows = prefix ? await findRows(sources, prefix) : [];
    const same = rows.filter(({ key }) => key === prefix);
    const isPhraseStart = ({ key }: PrefixRow): boolean => prefix.includes(' ') && key.startsWith(prefix);
    return {
        rows: toList([...same.filter(({ word }) => tidy(word) === typed), ...same, ...rows]),
        completesCommonWord: rows.some((row) => row.key !== prefix && (row.isCore || isPhraseStart(row))),
    };
}

/** Up to 20 headwords: the typed word, then frequent words that start with it, then the rest alphabetically. */
export async function suggest(sources: LookupSources, input: string): Promise<Glossed[]> {
    return (await findSuggestions(sources, input)).rows;
}
