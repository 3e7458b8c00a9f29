// What a lookup gives to the screens and the dict command.

export const EXAM_TAGS = ['zk', 'gk', 'cet4', 'cet6', 'ky', 'toefl', 'ielts', 'gre'] as const;

export type ExamTag = (typeof EXAM_TAGS)[number];

export type PartOfSpeech =
    | 'noun'
    | 'verb'
    | 'transitiveVerb'
    | 'intransitiveVerb'
    | 'auxiliary'
    | 'adjective'
    | 'adverb'
    | 'pronoun'
    | 'preposition'
    | 'conjunction'
    | 'determiner'
    | 'article'
    | 'numeral'
    | 'interjection'
    | 'abbreviation'
    | 'infinitive'
    | 'negation';

export type FormKind =
    | 'past'
    | 'pastParticiple'
    | 'presentParticiple'
    | 'thirdPerson'
    | 'plural'
    | 'comparative'
    | 'superlative'
    | 'lemma';

/** A headword as stored, with a one-line gloss (empty when the row has no meaning at all). */
export type Glossed = { word: string; gloss: string };

/** One line of a definitions block. `field` is a subject label such as 医, without its brackets. */
export type Sense = { part: PartOfSpeech | null; field: string | null; text: string };

/** A share of the word's use. `part` is null for an unknown code, which is shown as `label`. */
export type PartShare = { part: PartOfSpeech | null; label: string; percent: number };

export type WordForm = { kind: FormKind; word: string };

/** An entry ready to show: a missing field is null, zero, false or an empty list. */
export type EntryDetail = {
    word: string;
    /** In IPA letters, without the slashes. */
    phonetic: string | null;
    shares: PartShare[];
    /** Collins stars, 0 to 5. */
    stars: number;
    oxford: boolean;
    /** Tag codes in stored order; those outside `EXAM_TAGS` are shown raw. */
    tags: string[];
    /** The stored Chinese definition, which the AI note sends as the gloss. */
    translation: string;
    chinese: Sense[];
    english: Sense[];
    forms: WordForm[];
    /** Other headwords with the same strip key. */
    spellings: Glossed[];
    /** The words that this one is a form of. */
    bases: Glossed[];
};

/** `query` is the normalised input, as history keeps it. `guesses` are headwords as stored. */
export type LookupResult = { query: string; guesses: string[] } & (
    | { kind: 'exact'; entry: EntryDetail }
    | { kind: 'similar' | 'chinese'; rows: Glossed[] }
    | { kind: 'none' }
    | { kind: 'invalid' }
);
