import { deinflect } from '@/lookup/deinflection';
import type { Slot } from '@/lookup/entry/links';
import type { Entry } from '@/models/entry';
import type { FormKind } from '@/models/entry-detail';

// What a headword's own text says that its bases may be, before the dictionary is asked.

/** `slot` is the place among `slotsOf` of the word that a rule changed, or null for a base that a note names. */
export type BaseCandidate = { word: string; kinds: FormKind[]; slot: number | null };

/** How a translation names its base: "go的过去式", "be的现在时复数", "( outrace的过去式和过去分词 )". */
const NAMED_BASE =
    /(?:^|[^a-z' -]) *([a-z][a-z'-]*) ?的((?:过去|现在|(?:名词)?复数|单数|第[一二三]人称|三单|比较级|最高级|ing)[\u4e00-\u9fff、]*)/gi;

const NAMED_KINDS: [note: RegExp, kind: FormKind][] = [
    [/过去(?!分词)/, 'past'],
    [/过去分词/, 'pastParticiple'],
    [/现在分词|ing/, 'presentParticiple'],
    [/第三人称|三单/, 'thirdPerson'],
    [/^(?:名词)?复数/, 'plural'],
    [/比较级/, 'comparative'],
    [/最高级/, 'superlative'],
];

/** The words that a translation says its headword is a form of. */
export function namedBases(translation: string): string[] {
    return [...translation.matchAll(NAMED_BASE)].map(([, base]) => base);
}

/** The place among the slots of the headword as a whole. */
export const WHOLE_SLOT = 0;

/** The places where a headword may be inflected: as a whole and, in a phrase, its first and last words. */
export function slotsOf(word: string): Slot[] {
    const [, first, middle, last] = /^(\S+)( .* | )(\S+)$/.exec(word) ?? [];
    const whole: Slot = ['', word, ''];
    return first ? [whole, ['', first, middle + last], [first + middle, last, '']] : [whole];
}

/** The bases that the translation names, and then those that the regular inflections give. */
export function baseCandidates({ word, translation }: Entry): BaseCandidate[] {
    const slots = slotsOf(word);
    const isPhrase = slots.length > 1;
    // In a phrase, such a note is about one of its words.
    const notes = isPhrase ? [] : [...(translation ?? '').matchAll(NAMED_BASE)];
    return [
        ...notes.map(([, base, note]) => ({
            word: base,
            kinds: NAMED_KINDS.filter(([pattern]) => pattern.test(note)).map(([, kind]) => kind),
            slot: null,
        })),
        ...slots.flatMap(([before, inflected, after], slot) =>
            deinflect(isPhrase && slot === WHOLE_SLOT ? '' : inflected.toLowerCase()).map(({ base, rule }) => ({
                word: before + base + after,
                kinds: rule.kinds,
                slot,
            })),
        ),
    ];
}
