import { fitChoices } from './choice-model';

test('a sign that is right three times in four gets the log of those odds, and an unseen one keeps its prior', () => {
    const choice = (signIsRight) => [
        { signs: { seen: 1, unseen: 0 }, isRight: signIsRight },
        { signs: { seen: 0, unseen: 0 }, isRight: !signIsRight },
    ];
    const fitting = { prior: { seen: 0, unseen: -2 }, spreadOf: () => 100, wanted: 'any' };
    const weights = fitChoices([true, true, true, false].map(choice), fitting);
    expect(weights).toEqual({ seen: expect.closeTo(Math.log(3), 1), unseen: -2 });
});
