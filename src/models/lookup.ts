import type { ChineseAnswer } from '@/models/chinese';
import type { EntryDetail } from '@/models/entry-detail';
import type { Glossed } from '@/models/glossed';
import type { SqlDatabase } from '@/models/sql';

// What a lookup reads, and what it gives to the screens and the dict command.

export type LookupSources = {
    /** The dictionary that is searched. */
    dictionary: SqlDatabase;
    /** The sample's file, which also holds the data that works with every dictionary, such as CC-CEDICT. */
    bundled: SqlDatabase;
};

/** `query` is the normalised input, as history keeps it. `guesses` are words that the user may have meant. */
export type LookupResult = { query: string; guesses: Glossed[] } & (
    | { kind: 'exact'; entry: EntryDetail }
    | { kind: 'similar'; rows: Glossed[] }
    | ({ kind: 'chinese' } & ChineseAnswer)
    | { kind: 'none' }
    | { kind: 'invalid' }
);

/** What shows while the user types. A guess may also be among the `rows`. */
export type TypingAnswer =
    { kind: 'suggestions'; rows: Glossed[]; guesses: Glossed[] } | Extract<LookupResult, { kind: 'chinese' }>;
