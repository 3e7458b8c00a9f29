import { lookUp } from '@/lookup/look-up';

import { sourcesOf } from '../../test/support/dictionary';
import { LOOKUP_ROWS } from '../../test/support/lookup-rows';

let sources;
beforeAll(async () => {
    sources = await sourcesOf(LOOKUP_ROWS);
});

const listed = (rows) => rows.map(({ word }) => word);

describe('did you mean', () => {
    test.each([
        ['author’s', ['author']],
        ['she’ll', ['she']],
        ['results[12]', ['results']],
        ['surreptitiously—and', ['surreptitiously', 'and']],
        ['well—and', ['well', 'and']],
        ['half-asleep,', ['half', 'asleep']],
        ['looked forward to', ['look forward to']],
        ['pushed out', ['push out']],
        ['took part in', ['take part in']],
        ['made up my mind', ["make up one's mind"]],
        ['recieve mail', ['receive', 'mail']],
        ['my fire and the useful software to photograph', ['my', 'fire', 'useful', 'software', 'photograph']],
        ['untill', ['until']],
        ['teh', ['the']],
        ['went', []],
        ['nave', []],
        ['a ban don', []],
        ['qzxqzx', []],
        ['21st', []],
        ['x'.repeat(64), []],
    ])('%j offers %j', async (query, guesses) => {
        expect(listed((await lookUp(sources, query)).guesses)).toEqual(guesses);
    });

    test.each([
        ['recieve', 'receive'],
        ['“Recieve,”', 'receive'],
        ['usefull', 'useful'],
        ['wierd', 'weird'],
        ['acomodate', 'accommodate'],
        ['fotograf', 'photograph'],
        ['documtation', 'documentation'],
        ['w0rd', 'word'],
        ['abandonned', 'abandoned'],
        ['cassowarry', 'cassowary'],
        ['look forwrd to', 'look forward to'],
        ['take part on', 'take part in'],
    ])('%j is first corrected to %j', async (query, word) => {
        expect(listed((await lookUp(sources, query)).guesses)[0]).toBe(word);
    });

    test('a word without a translation is never offered', async () => {
        for (const query of ['helaaa', 'helaa[1]']) {
            expect(listed((await lookUp(sources, query)).guesses)).not.toContain('helaa');
        }
    });
});
