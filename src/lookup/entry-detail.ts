import type { Entry } from '@/models/entry';
import type { EntryDetail, Glossed } from '@/models/lookup';

import { parseForms } from './exchange';
import { parseSenses } from './senses';

// Makes a stored row ready to show.

const MAX_STARS = 5;

/** The entry as the screen shows it. */
export function toEntryDetail(entry: Entry, spellings: Glossed[], bases: Glossed[]): EntryDetail {
    return {
        word: entry.word,
        phonetic: entry.phonetic || null,
        shares: [],
        stars: Math.min(Math.max(entry.collins ?? 0, 0), MAX_STARS),
        oxford: (entry.oxford ?? 0) > 0,
        tags: [...new Set(entry.tag?.match(/\S+/g))],
        translation: entry.translation ?? '',
        chinese: parseSenses(entry.translation),
        english: parseSenses(entry.definition),
        forms: parseForms(entry.word, entry.exchange),
        spellings,
        bases,
    };
}
