import type { Glossed } from '@/models/glossed';

// An entry as the screens and the dict command show it.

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

/** One line of a definitions block. `field` is a subject label such as 医, without its brackets. */
export type Sense = { part: PartOfSpeech | null; field: string | null; text: string };

/** A share of the word's use. `part` is null for an unknown code, which is shown as `label`. */
export type PartShare = { part: PartOfSpeech | null; label: string; percent: number };

/** A row of the forms table. It is no link when it is the headword itself, or when looking it up finds nothing. */
export type WordForm = { kind: FormKind; word: string; isLink: boolean };

/**
 * Where a base stands against the entry's own meaning: `before` for a mere inflection ("encountered"), `after` for
 * a word in its own right ("building"), and a `footnote` for an unlikely reading ("number" as a form of "numb").
 */
export type BasePlacement = 'before' | 'after' | 'footnote';

/** A word that the entry is a form of, with its own phonetic, marks and meaning. */
export type BaseForm = Glossed &
    Pick<EntryDetail, 'phonetic' | 'stars' | 'oxford' | 'tags' | 'chinese'> & {
        /** What the entry is of this base, with `plural` first. Never `lemma`; empty when unknown. */
        kinds: FormKind[];
        placement: BasePlacement;
    };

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
    /** The words that this one is a form of, likeliest first. */
    bases: BaseForm[];
};
