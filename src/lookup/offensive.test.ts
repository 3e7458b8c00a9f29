import { isOffensive, USAGE_NOTE } from '@/lookup/offensive';

import { dictionaryOf } from '../../test/support/dictionary';

describe('isOffensive', () => {
    test.each(['fuck', 'Fucking', 'piss off', 'bullshitter', 'assholes', 'Negroes', 'Jap', 'son of a bitch'])(
        '%j is on the word list',
        (word) => expect(isOffensive({ word, meaning: null })).toBe(true),
    );

    test.each([
        ...['cock', 'class', 'Dick', 'cocktail', 'analysis', 'sex', 'rape', 'Scunthorpe', 'feckless', 'trafficker'],
        ...['shiitake', 'squawking', 'Japan', 'japes', 'niggardly', 'assess', 'retard', 'chink'],
    ])('%j is spared', (word) => expect(isOffensive({ word, meaning: 'n. 词' })).toBe(false));

    test.each([
        ['n. <蔑>某地人', true],
        ['a. <美俚><粗>讨厌的', true],
        ['[俚语、粗俗语]笨蛋', true],
        ['n. <英, 贬>某国人', true],
        ['n. 某地人（对某地人的蔑称）', true],
        ['n. 猫咪；〈侮辱〉娘娘腔', false],
        ['a. (贬)爱管闲事的', false],
        ['n. (贬)乡巴佬', false],
        ['n. (粗)花呢', false],
        ['interj. 呸(表示申斥、轻蔑)', false],
    ])('a label counts when it is on the first sense and means taboo: %j', (meaning, offensive) => {
        expect(isOffensive({ word: 'word', meaning })).toBe(offensive);
    });

    test("the English definition's mark counts when it is on the only sense", async () => {
        const db = await dictionaryOf([
            { word: 'marked', translation: 'n. 某地人', definition: 'n. (ethnic slur) a name for a people' },
            { word: 'mixed', translation: 'n. 铲子', definition: 'n. a tool\nn. (ethnic slur) a name for a people' },
            { word: 'plain', translation: 'n. 进攻', definition: 'n. an offensive in a war' },
            { word: 'bare', translation: 'n. 词' },
        ]);
        const rows = await db.all(`SELECT word, translation || ${USAGE_NOTE} AS meaning FROM stardict entry`);
        expect(rows.filter(isOffensive).map(({ word }) => word)).toEqual(['marked']);
    });
});
