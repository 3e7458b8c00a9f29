import { normalise } from '@/dictionary-file/keys';
import { TRANSLATED } from '@/dictionary-file/ranks';
import { isOffensive } from '@/lookup/offensive';
import { isHeadword, MEANING, type MeaningRow, toList } from '@/lookup/rows';
import type { Glossed } from '@/models/glossed';
import type { LookupSources } from '@/models/lookup';

// The phrases of a word, and those that go on from what was typed.

const WINDOW_ROWS = 60;

const OF_WORD = `
    SELECT entry.word, ${MEANING} AS meaning FROM (
        SELECT * FROM (SELECT word FROM dict_phrase_keys WHERE key >= ? AND key < ? LIMIT ${WINDOW_ROWS})
        UNION ALL SELECT * FROM (SELECT word FROM dict_phrase_words WHERE part = ? LIMIT ${WINDOW_ROWS})
    ) phrase CROSS JOIN stardict entry ON ${isHeadword('phrase.word')}
    ORDER BY length(entry.word)`;

const BY_PREFIX = `
    SELECT entry.word, ${MEANING} AS meaning FROM stardict entry
    WHERE entry.word COLLATE NOCASE BETWEEN ? AND ? AND ${TRANSLATED} LIMIT ${WINDOW_ROWS}`;

/** Up to 20 phrases that have the word, commonest first. */
export async function findPhrasesOf({ dictionary }: LookupSources, word: string): Promise<Glossed[]> {
    const part = normalise(word);
    const rows = await dictionary.all<MeaningRow>(OF_WORD, [part, `${part}!`, part]);
    return toList(rows.filter((row) => !isOffensive(row)));
}

/** Up to 20 phrases that start with the prefix, which is normalised words and a space, commonest first. */
export async function suggestPhrases({ dictionary }: LookupSources, prefix: string): Promise<Glossed[]> {
    const rows = await dictionary.all<MeaningRow>(BY_PREFIX, [prefix, `${prefix.trim()}!`]);
    return toList(rows.filter((row) => !isOffensive(row)));
}
