import { lookUp } from '@/lookup/look-up';

import { sourcesOf } from '../../../test/support/dictionary';
import { LOOKUP_ROWS } from '../../../test/support/lookup-rows';

let sources;
beforeAll(async () => {
    sources = await sourcesOf(LOOKUP_ROWS);
});

const listed = (rows) => rows.map(({ word }) => word);

describe('form of', () => {
    test.each([
        ['went', ['go']],
        ['lives', ['life', 'live']],
        ['does', ['do', 'doe']],
        ['are', ['be']],
        ['abandoned', ['abandon']],
        ['go', []],
    ])('%j is a form of %j', async (query, bases) => {
        expect(listed((await lookUp(sources, query)).entry.bases)).toEqual(bases);
    });

    test('a base comes with its gloss, and corrects a wrong lemma', async () => {
        const { bases, forms } = (await lookUp(sources, 'does')).entry;
        expect(bases[0]).toEqual({ word: 'do', gloss: 'v. 做' });
        expect(forms).toEqual([{ kind: 'lemma', word: 'do' }]);
    });
});
