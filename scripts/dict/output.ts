import type { ChineseTerm } from '@/models/chinese';
import type { EntryDetail, Sense } from '@/models/entry-detail';
import type { Glossed } from '@/models/glossed';
import type { LookupResult } from '@/models/lookup';

// How the dict command prints a lookup: as fields for a program, or as text for a person.

export type LookupFields = Pick<LookupResult, 'kind'> &
    Record<'words' | 'guesses' | 'bases' | 'phrases' | 'meanings', string[]>;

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
    const meanings = result.kind === 'chinese' ? result.terms.flatMap((term) => term.meanings) : [];
    return { ...fields, meanings, words: 'rows' in result ? wordsOf(result.rows) : [] };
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
        ...titled(
            'Form of',
            entry.bases.filter(({ placement }) => placement === 'before'),
        ),
        ...labelled(
            'Used as',
            entry.shares.map(({ part, label, percent }) => `${spaced(part ?? label)} ${percent}%`),
        ),
        ...[...entry.chinese, ...entry.english].map(senseText),
        ...labelled(
            'Forms',
            entry.forms.map(({ kind, word }) => `${word} (${spaced(kind)})`),
        ),
        ...labelled('Also a form of', wordsOf(entry.bases.filter(({ placement }) => placement !== 'before'))),
        ...labelled('Similar spellings', wordsOf(entry.spellings)),
    ];
}

function termText({ word, pinyin, meanings }: ChineseTerm): string {
    return `${word}  ${pinyin}  ${meanings.join('; ')}`;
}

/** A list under its heading; nothing while it is empty. */
const titled = (heading: string, rows: Glossed[]): string[] => (rows.length > 0 ? [heading, ...rowsText(rows)] : []);

function bodyText(result: LookupResult): string[] {
    switch (result.kind) {
        case 'exact':
            return entryText(result.entry);
        case 'similar':
            return titled('Similar words', result.rows);
        case 'chinese':
            return [...result.terms.map(termText), ...titled('English words', result.rows)];
        case 'none':
            return ['No matching word'];
        case 'invalid':
            return ['Enter a word'];
    }
}

/** The result as a person reads it. */
export function lookupText(result: LookupResult, phrases: Glossed[] = []): string {
    return [...titled('Did you mean', result.guesses), ...bodyText(result), ...titled('Phrases', phrases)].join('\n');
}
