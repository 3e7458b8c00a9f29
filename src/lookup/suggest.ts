import { hasChinese, normalise, stripKey, tidy } from '@/dictionary-file/keys';
import { endsWithSpace, readInput } from '@/lookup/input';
import { isOffensive } from '@/lookup/offensive';
import { suggestPhrases } from '@/lookup/phrases/common-phrases';
import { findByKeyPrefix, findByPrefix, type PrefixRow } from '@/lookup/prefixes';
import { MAX_ROWS, toList } from '@/lookup/rows';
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

/** The phrases that go on from these words: the common ones first, then the rest alphabetically. */
async function findContinuations(sources: LookupSources, words: string): Promise<Glossed[]> {
    const common = await suggestPhrases(sources, `${words} `);
    return common.length < MAX_ROWS
        ? [...common, ...toList(await findByPrefix(sources.dictionary, `${words} `))]
        : common;
}

/** The suggestions, and how promising they are. */
export async function findSuggestions(sources: LookupSources, input: string): Promise<Suggestions> {
    const typed = readInput(input);
    const prefix = normalise(typed);
    const found = prefix ? await findRows(sources, prefix) : [];
    const phrases = found.length > 0 && endsWithSpace(input) ? await findContinuations(sources, prefix) : [];
    const same = found.filter((row) => row.key === prefix && !isOffensive(row));
    const typedWord = toList([...same.filter(({ word }) => tidy(word) === typed), ...same]);
    const rows = [...typedWord, ...phrases, ...toList(found)];
    const isPhraseStart = ({ key }: PrefixRow): boolean => prefix.includes(' ') && key.startsWith(prefix);
    return {
        rows: [...new Map(rows.map((row) => [row.word, row])).values()].slice(0, MAX_ROWS),
        completesCommonWord: found.some((row) => row.key !== prefix && (row.isCore || isPhraseStart(row))),
    };
}

/**
 * Up to 20 headwords: the typed word, its phrases if a space follows it, the frequent words that start with it,
 * and then the rest alphabetically.
 */
export async function suggest(sources: LookupSources, input: string): Promise<Glossed[]> {
    return (await findSuggestions(sources, input)).rows;
}
