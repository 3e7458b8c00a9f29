import { deinflect, regularBases, type Rule, suffixRules } from '@/lookup/deinflection';

// The prefixes and suffixes that writers add freely, making words that no dictionary lists.

/** Shorter remains are too often words by chance. */
const MIN_ROOT_LETTERS = 3;

const PREFIXED = `un-skim re-skim non-stick pre-load post-game mis-tap dis-invite de-clutter over-think under-fill
    out-code co-write anti-spam sub-task super-fast multi-tap inter-app semi-dark micro-task auto-save`;

const prefixRule = ([prefix, root]: string[]): Rule => ({
    name: `${prefix}-`,
    pattern: new RegExp(`^${prefix}`),
    base: '',
    kinds: [],
    example: [prefix + root, root],
});

export const AFFIXES: Rule[] = [
    ...suffixRules('able', [], {
        yToI: ['copiable', 'copy'],
        droppedE: ['swipable', 'swipe'],
        unchanged: ['clickable', 'click'],
        doubled: ['skimmable', 'skim'],
    }),
    ...suffixRules('ability', [], {
        droppedE: ['sharability', 'share'],
        unchanged: ['walkability', 'walk'],
        doubled: ['skimmability', 'skim'],
    }),
    ...suffixRules('ish', [], {
        droppedE: ['purplish', 'purple'],
        unchanged: ['soonish', 'soon'],
        doubled: ['biggish', 'big'],
    }),
    ...suffixRules('ness', [], { yToI: ['bugginess', 'buggy'], unchanged: ['awesomeness', 'awesome'] }),
    ...suffixRules('ly', [], { yToI: ['snappily', 'snappy'], unchanged: ['performantly', 'performant'] }),
    ...suffixRules('less', [], { unchanged: ['passwordless', 'password'] }),
    ...suffixRules('ful', [], { unchanged: ['screenful', 'screen'] }),
    ...suffixRules('like', [], { unchanged: ['gamelike', 'game'] }),
    ...suffixRules('ment', [], { unchanged: ['enablement', 'enable'] }),
    ...suffixRules('i[sz]e', [], { droppedE: ['templatize', 'template'], unchanged: ['productise', 'product'] }),
    ...suffixRules('is[mt]', [], { droppedE: ['lifestylism', 'lifestyle'], unchanged: ['vinylist', 'vinyl'] }),
    ...suffixRules('ify', [], { droppedE: ['gamify', 'game'], unchanged: ['cloudify', 'cloud'] }),
    ...PREFIXED.split(/\s+/).map((example) => prefixRule(example.split('-'))),
];

function withoutAffix(word: string): string[] {
    return deinflect(word, AFFIXES).flatMap(({ base }) => (base.length >= MIN_ROOT_LETTERS ? base : []));
}

/** What the lowercase word may be made from, each with how many parts come off: "unskimmable" is "skim" with two. */
export function rootsOf(word: string): Map<string, number> {
    const once = withoutAffix(word);
    const twice = [...once, ...regularBases(word)].flatMap(withoutAffix);
    return new Map([...twice.map((root) => [root, 2] as const), ...once.map((root) => [root, 1] as const)]);
}
