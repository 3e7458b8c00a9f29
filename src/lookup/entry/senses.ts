import type { PartOfSpeech, Sense } from '@/models/entry-detail';

// Turns stored definitions into senses, one a line, and into one-line glosses.

const GLOSS_CHARACTERS = 80;

const PARTS = new Map<string, PartOfSpeech>([
    ['n', 'noun'],
    ['v', 'verb'],
    ['vt', 'transitiveVerb'],
    ['vi', 'intransitiveVerb'],
    ['aux', 'auxiliary'],
    ['a', 'adjective'],
    ['adj', 'adjective'],
    ['s', 'adjective'],
    ['r', 'adverb'],
    ['ad', 'adverb'],
    ['adv', 'adverb'],
    ['pron', 'pronoun'],
    ['prep', 'preposition'],
    ['conj', 'conjunction'],
    ['det', 'determiner'],
    ['art', 'article'],
    ['num', 'numeral'],
    ['int', 'interjection'],
    ['interj', 'interjection'],
    ['exclam', 'interjection'],
    ['abbr', 'abbreviation'],
]);

/** Labels of several abbreviations that name one part of speech, without their punctuation. */
const JOINT_PARTS = new Map<string, PartOfSpeech>([
    ['vtvi', 'verb'],
    ['vivt', 'verb'],
    ['vti', 'verb'],
    ['vit', 'verb'],
    ['vaux', 'auxiliary'],
    ['auxv', 'auxiliary'],
]);

const CODE = `(?:${[...PARTS.keys()].join('|')})`;
/** "n.", "v. t." or "vt.& vi.". */
const LABEL = `${CODE}\\.(?:[ ,&/]*(?:${CODE}|t|i)\\.)*`;
const DOTTED_LABEL = new RegExp(`^${LABEL}`);
/** WordNet's labels come without a dot too. */
const BARE_LABEL = /^[nvasr](?= )/;
/** ECDICT's marks for "part of speech unknown". */
const EMPTY_LABEL = /^(?:un|na)\. */;
const FIELD = /^\[([\u3400-\u9fff]{1,8})\] *(?=\S)/;
/** An escape that was never decoded, where it can only mean a line break. */
const LITERAL_BREAK = new RegExp(
    `(?:\\\\r)?\\\\n(?= {3}| *(?:${CODE}\\.|pl\\.|[nvasr] |\\[|[a-z]*[\\u3400-\\u9fff]))`,
    'g',
);
const HARD_WRAP = /\r?\n {3,}/g;
/** Word lists put several parts of speech on one line: "vi.走;n.散步". A label inside a note starts nothing. */
const INLINE_LABEL = new RegExp(
    String.raw`([\u3400-\u9fff](?:…+|\.{3}|[)）\]](?= *[;；,，]))?)[;；,，、。 ]*` +
        String.raw`(?=${LABEL} *[\u3400-\u9fff(（[<….])(?![^(（\n]*[)）])`,
    'g',
);

/** The lines of a stored definition, tidied, with one part of speech on each. */
export function linesOf(text: string): string[] {
    return text
        .replace(LITERAL_BREAK, '\n')
        .replace(HARD_WRAP, ' ')
        .replace(INLINE_LABEL, '$1\n')
        .split(/[\r\n]+/)
        .map((line) => line.replace(/\s+/g, ' ').trim().replace(EMPTY_LABEL, ''))
        .filter((line) => line !== '');
}

/** A label of two different parts ("n. & adj.") stays in the text, since a sense has one part. */
export function toSense(line: string, label = DOTTED_LABEL.exec(line)?.[0] ?? ''): Sense {
    const code = label.replace(/[^a-z]/g, '');
    const rest = line.slice(label.length).trim();
    const part = (/^[^&,]/.test(rest) && (PARTS.get(code) ?? JOINT_PARTS.get(code))) || null;
    const text = part ? rest : line;
    const field = FIELD.exec(text);
    return { part, field: field?.[1] ?? null, text: text.slice(field?.[0].length ?? 0) };
}

/** The senses of a `translation`. */
export function chineseSenses(translation: string | null): Sense[] {
    return linesOf(translation ?? '').map((line) => toSense(line));
}

/**
 * The senses of a `definition`. A leading "a" is the label of an adjective, not the article, only beside
 * other labels without a dot, or when the Chinese senses have an adjective.
 */
export function englishSenses(definition: string | null, chinese: Sense[]): Sense[] {
    const lines = linesOf(definition ?? '');
    const labels = lines.map((line) => BARE_LABEL.exec(line)?.[0]);
    const labelled = labels.some((label) => label && label !== 'a') || chinese.some(({ part }) => part === 'adjective');
    return lines.map((line, index) => toSense(line, labelled ? labels[index] : undefined));
}

/** The meanings on one line. Specialist senses show only when there is no other. */
export function glossOf(meaning: string | null): string {
    const lines = linesOf(meaning ?? '');
    const general = lines.filter((line) => !FIELD.test(line));
    return shorten((general.length > 0 ? general : lines).join('; '));
}

/** The text, cut to the length of a gloss. */
export function shorten(gloss: string): string {
    if (gloss.length <= GLOSS_CHARACTERS) {
        return gloss;
    }
    return `${gloss.slice(0, GLOSS_CHARACTERS - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}
