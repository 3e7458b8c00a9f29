import { deinflect, INFLECTIONS, regularBases, withoutClitic } from '@/lookup/deinflection';

test.each(INFLECTIONS)('the rule $name gives the base of its example', (rule) => {
    const [word, base] = rule.example;
    expect(deinflect(word)).toContainEqual({ base, rule });
});

test('the likelier base comes first', () => {
    expect(regularBases('hoping')).toEqual(['hope', 'hop']);
});

test.each(['thing', 'bed', 'glass', 'is', 'her', ''])('%j has no ending to remove', (word) => {
    expect(regularBases(word)).toEqual([]);
});

test('possessives and contractions come off', () => {
    expect(["author's", "she'll", "didn't", "o'clock"].map(withoutClitic)).toEqual(['author', 'she', 'did', "o'clock"]);
});
