import type { EntryDetail, Sense } from '@/models/entry-detail';
import type { Glossed } from '@/models/glossed';
import type { LookupResult } from '@/models/lookup';

// How the dict command prints a lookup: as fields for a program, or as text for a person.

export type LookupFields = Pick<LookupResult, 'kind'> &
    Record<'words' | 'guesses' | 'bases' | 'phrases' | 'meanings', string[]>;

const HEADINGS: Record<Exclude<LookupResult['kind'], 'exact'>, string> = {
    similar: 'Similar words',
    chinese: 'English words',
    none: 'No matching word',
    invalid: 'Enter a word',
};

const wordsOf = (rows: Glossed[]): string[] => rows.map(({ word }) => word);
const spaced = (name: string): string => name.replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);
const labelled = (label: string, items: string[]): string[] =>
    items.length > 0 ? [`${label}: ${items.join(', ')}`] : [];

/** The result as the fields of a JSON line. `phrases` are those of an exact hit's entry. */
export function lookupFields(result: LookupResult, phrases: Glossed[] = []): LookupFields {
    const fields = {
        kind: result.kind,
        words: [],
        guesses: wordsOf(result.guesses),
        bases: [],
        phrases: wordsOf(phrases),
        meanings: [],
    };
    if (result.kind === 'exact') {
        const { word, spellings, bases } = result.entry;
        return { ...fields, words: [word, ...wordsOf(spellings)], bases: wordsOf(bases) };
    }
    return { ...fields, words: 'rows' in result ? wordsOf(result.rows) : [] };
}

/** One line a word, with the glosses lined up. */
export function rowsText(rows: Glossed[]): string[] {
    const width = Math.max(...rows.map(({ word }) => word.length));
    return rows.map(({ word, gloss }) => `  ${word.padEnd(width)}  ${gloss}`);
}

function senseText({ part, field, text }: Sense): string {
    return `  ${part ? `(${spaced(part)}) ` : ''}${field ? `[${field}] ` : ''}${text}`;
}

function entryText(entry: EntryDetail): string[] {
    const marks = [entry.phonetic && `/${entry.phonetic}/`, '★'.repeat(entry.stars), entry.oxford && 'Oxford core'];
    return [
        [entry.word, ...marks, entry.tags.join(' ')].filter(Boolean).join('  '),
        ...labelled('Form of', wordsOf(entry.bases)),
        ...labelled(
            'Used as',
            entry.shares.map(({ part, label, percent }) => `${spaced(part ?? label)} ${percent}%`),
        ),
        ...[...entry.chinese, ...entry.english].map(senseText),
        ...labelled(
            'Forms',
            entry.forms.map(({ kind, word }) => `${word} (${spaced(kind)})`),
        ),
        ...labelled('Similar spellings', wordsOf(entry.spellings)),
    ];
}

/** The result as a person reads it. */
export function lookupText(result: LookupResult, phrases: Glossed[] = []): string {
    const body =
        result.kind === 'exact'
            ? entryText(result.entry)
            : [HEADINGS[result.kind], ...rowsText('rows' in result ? result.rows : [])];
    return [
        ...labelled('Did you mean', wordsOf(result.guesses)),
        ...body,
        ...labelled('Phrases', wordsOf(phrases)),
    ].join('\n');
}
