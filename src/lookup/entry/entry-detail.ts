import { toIpa } from '@/lookup/entry/phonetic';
import { chineseSenses, englishSenses } from '@/lookup/entry/senses';
import type { Entry } from '@/models/entry';
import type { BaseForm, EntryDetail, PartOfSpeech, PartShare } from '@/models/entry-detail';
import type { Glossed } from '@/models/glossed';

// Makes a stored row ready to show.

const MAX_STARS = 5;

/** The codes of the `pos` column, which differ from the labels inside definitions. */
const SHARE_PARTS = new Map<string, PartOfSpeech>([
    ['n', 'noun'],
    ['v', 'verb'],
    ['j', 'adjective'],
    ['r', 'adverb'],
    ['a', 'pronoun'],
    ['p', 'pronoun'],
    ['c', 'conjunction'],
    ['d', 'determiner'],
    ['i', 'preposition'],
    ['m', 'numeral'],
    ['u', 'interjection'],
    ['t', 'infinitive'],
    ['x', 'negation'],
]);

function parseShares(pos: string): PartShare[] {
    return pos.split('/').flatMap((pair) => {
        const [, label, percent] = /^([^:\s]+) *: *(\d+(?:\.\d+)?)%?$/.exec(pair.trim()) ?? [];
        return label ? [{ part: SHARE_PARTS.get(label) ?? null, label, percent: Number(percent) }] : [];
    });
}

/** The columns that an entry and its bases both show. */
export type HeadColumns = Pick<Entry, 'word' | 'phonetic' | 'collins' | 'oxford' | 'tag' | 'translation'>;

/** The phonetic, marks and Chinese meaning of a row. */
export function describeHead(row: HeadColumns): Omit<BaseForm, keyof Glossed | 'kinds' | 'placement'> {
    return {
        phonetic: toIpa(row.word, row.phonetic),
        stars: Math.min(Math.max(row.collins ?? 0, 0), MAX_STARS),
        oxford: (row.oxford ?? 0) > 0,
        tags: [...new Set(row.tag?.match(/\S+/g))],
        chinese: chineseSenses(row.translation),
    };
}

/** What the row says without reference to other rows, as the entry screen shows it. */
export function describeEntry(entry: Entry): Omit<EntryDetail, 'forms' | 'spellings' | 'bases'> {
    const head = describeHead(entry);
    return {
        ...head,
        word: entry.word,
        shares: parseShares(entry.pos ?? ''),
        translation: entry.translation ?? '',
        english: englishSenses(entry.definition, head.chinese),
    };
}
