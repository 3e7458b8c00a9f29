import { deinflect } from '@/lookup/deinflection';
import { AFFIXES, rootsOf } from '@/lookup/spelling/affixes';

test.each(AFFIXES)('the rule $name gives the root of its example', (rule) => {
    const [word, base] = rule.example;
    expect(deinflect(word, AFFIXES)).toContainEqual({ base, rule });
});

test('two parts may come off, and one of them may be an inflection', () => {
    expect(rootsOf('unskimmable').get('skim')).toBe(2);
    expect(rootsOf('reskimmed').get('skim')).toBe(2);
    expect(rootsOf('redo').size).toBe(0);
});
