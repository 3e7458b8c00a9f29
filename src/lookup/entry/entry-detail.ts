import { parseForms } from '@/dictionary-file/exchange';
import { chineseSenses, englishSenses } from '@/lookup/entry/senses';
import type { Entry } from '@/models/entry';
import type { EntryDetail, PartOfSpeech, PartShare } from '@/models/entry-detail';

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

/** ECDICT writes four IPA letters with Cyrillic, Greek or ASCII stand-ins. */
function toIpa(phonetic: string): string {
    return phonetic
        .trim()
        .replace(/^\/([^/]*)\/$|^\[([^[\]]*)\]$/, '$1$2')
        .replace(/\u04d9/g, 'ə')
        .replace(/[\u0454\u03b5]/g, 'ɛ')
        .replace(/\^/g, 'ɡ')
        .replace(/\\+/g, 'ɜ');
}

function parseShares(pos: string): PartShare[] {
    return pos.split('/').flatMap((pair) => {
        const [, label, percent] = /^([^:\s]+) *: *(\d+(?:\.\d+)?)%?$/.exec(pair.trim()) ?? [];
        return label ? [{ part: SHARE_PARTS.get(label) ?? null, label, percent: Number(percent) }] : [];
    });
}

/** What the row itself says, as the entry screen shows it. */
export function describeEntry(entry: Entry): Omit<EntryDetail, 'spellings' | 'bases'> {
    const chinese = chineseSenses(entry.translation);
    return {
        word: entry.word,
        phonetic: toIpa(entry.phonetic ?? '') || null,
        shares: parseShares(entry.pos ?? ''),
        stars: Math.min(Math.max(entry.collins ?? 0, 0), MAX_STARS),
        oxford: (entry.oxford ?? 0) > 0,
        tags: [...new Set(entry.tag?.match(/\S+/g))],
        translation: entry.translation ?? '',
        chinese,
        english: englishSenses(entry.definition, chinese),
        forms: parseForms(entry.word, entry.exchange),
    };
}
