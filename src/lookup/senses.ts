import type { PartOfSpeech, Sense } from '@/models/lookup';

// Turns stored definitions into senses, one a line, and into one-line glosses.

const PARTS = new Map<string, PartOfSpeech>([
    ['n', 'noun'],
    ['v', 'verb'],
    ['vt', 'transitiveVerb'],
    ['vi', 'intransitiveVerb'],
    ['a', 'adjective'],
    ['adj', 'adjective'],
    ['s', 'adjective'],
    ['r', 'adverb'],
    ['adv', 'adverb'],
]);

/** The senses of a `translation` or `definition`. */
export function parseSenses(text: string | null): Sense[] {
    return (text ?? '')
        .replace(/\r?\n {3}/g, ' ')
        .split(/[\r\n]+/)
        .map((line) => line.trim())
        .filter(Boolean)
        .map((line) => {
            const [, label = '', rest = ''] = /^([a-z]+)[. ]\s*(.+)$/.exec(line) ?? [];
            const part = PARTS.get(label) ?? null;
            return { part, field: null, text: part ? rest : line };
        });
}

/** The meanings on one line. */
export function glossOf(text: string | null): string {
    return (text ?? '').replace(/\s+/g, ' ').trim().slice(0, 80);
}
