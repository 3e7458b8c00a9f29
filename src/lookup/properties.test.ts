import * as fc from 'fast-check';

import { lookUp } from '@/lookup/look-up';
import { editsOf } from '@/lookup/spelling/edits';
import { suggest } from '@/lookup/suggest';

import { wordsOf } from '../../scripts/bench/lookup-inputs';
import { referenceFor } from '../../scripts/bench/lookup-reference';
import { sourcesOf } from '../../test/support/dictionary';
import { LOOKUP_ROWS } from '../../test/support/lookup-rows';

// Seeded random dictionaries and queries. Three letters make collisions of case, spacing and prefix common.

const listed = (rows) => rows.map(({ word }) => word);
const text = (maxLength) => fc.string({ unit: fc.constantFrom(..."aabbAB1 -'%_"), minLength: 1, maxLength });
const rank = fc.constantFrom(0, 0, 0, 0, 5, 5, 70, 30000);
const row = fc.record({ word: text(6).map((word) => word.trim().replace(/ +/g, ' ')), frq: rank, bnc: rank });

function randomRows(seed) {
    const rows = fc.sample(row, { seed, numRuns: 600 }).filter(({ word }) => word);
    return [...new Map(rows.map((one) => [one.word, { ...one, translation: '词' }])).values()];
}

describe.each([1, 2, 3])('random dictionary %i', (seed) => {
    const rows = randomRows(seed);
    const queries = fc.sample(text(7), { seed: seed + 100, numRuns: 300 });
    let sources;
    beforeAll(async () => {
        sources = await sourcesOf(rows);
    });

    test('the three steps agree with a naive version', async () => {
        const agrees = referenceFor(rows);
        const kinds = new Set();
        for (const query of queries) {
            const result = await lookUp(sources, query);
            kinds.add(result.kind);
            expect([query, agrees(query, result)]).toEqual([query, true]);
        }
        expect([...kinds].sort()).toEqual(['exact', 'invalid', 'none', 'similar']);
    });

    test('suggestions are the typed word, then by rank, then alphabetical', async () => {
        for (const prefix of queries.map((query) => query.trim().replace(/ +/g, ' ').toLowerCase()).filter(Boolean)) {
            const placeOf = ({ word, frq, bnc }) => {
                const best = word.toLowerCase() === prefix ? 0 : Math.min(frq || 99999, bnc || 99999);
                return `${String(best).padStart(5, '0')} ${word.toLowerCase()}`;
            };
            const starting = rows.filter(({ word }) => word.toLowerCase().startsWith(prefix));
            if (starting.length > 0) {
                const found = (await suggest(sources, prefix)).map(({ word }) => rows.find((one) => one.word === word));
                expect(found.map(placeOf)).toEqual(starting.map(placeOf).sort().slice(0, 20));
            }
        }
    });
});

describe('any input', () => {
    let sources;
    beforeAll(async () => {
        sources = await sourcesOf(LOOKUP_ROWS);
    });

    test('any spacing, hyphenation or case of a headword reaches it', async () => {
        const headword = fc.constantFrom(
            ...LOOKUP_ROWS.map(({ word }) => word).filter((word) => /^[a-z -]{1,20}$/i.test(word)),
        );
        const gaps = fc.array(fc.constantFrom('', '', ' ', '-', '\u2006', '\u2011'), { minLength: 20, maxLength: 20 });
        await fc.assert(
            fc.asyncProperty(headword, gaps, fc.nat(), async (word, between, upper) => {
                const letters = [...word.replace(/[ -]/g, '')];
                const typed = letters.map(
                    (letter, at) => ((upper >> at) & 1 ? letter.toUpperCase() : letter) + between[at],
                );
                expect(wordsOf(await lookUp(sources, typed.join('')))).toContain(word);
            }),
            { seed: 4, numRuns: 300 },
        );
    });

    test('every edit of a word offers it', async () => {
        for (const edit of editsOf('helmet')) {
            expect([edit, listed((await lookUp(sources, edit)).guesses)]).toEqual([
                edit,
                expect.arrayContaining(['helmet']),
            ]);
        }
    });

    test('nothing throws, and lists hold distinct headwords within their limits', async () => {
        const stored = LOOKUP_ROWS.map(({ word }) => word);
        const piece = fc.oneof(
            fc.constantFrom(...stored, ...' -\'"\\%*[|—的苹\0\ud800'),
            fc.string({ unit: 'binary', maxLength: 3 }),
        );
        await fc.assert(
            fc.asyncProperty(fc.array(piece), fc.constantFrom('', ' '), async (pieces, gap) => {
                const result = await lookUp(sources, pieces.join(gap));
                const suggested = (await suggest(sources, pieces.join(gap))).map(({ word }) => word);
                for (const [words, limit] of [
                    [listed(result.guesses), 5],
                    [wordsOf(result), 21],
                    [suggested, 20],
                ]) {
                    expect([...new Set(words)].filter((word) => stored.includes(word)).slice(0, limit)).toEqual(words);
                }
            }),
            { seed: 5, numRuns: 400 },
        );
    });
});

test('a rare headword one edit from a common word offers it, wherever the edit is', async () => {
    const edits = [...new Set(editsOf('receive', 'ex'))];
    const sources = await sourcesOf(
        [{ word: 'receive', frq: 500 }, { word: 'recxxve' }, ...edits.map((word) => ({ word }))].map((one) => ({
            ...one,
            translation: '词',
        })),
    );
    for (const edit of edits) {
        expect([edit, await lookUp(sources, edit)]).toMatchObject([
            edit,
            { kind: 'exact', guesses: [{ word: 'receive' }] },
        ]);
    }
    expect(listed((await lookUp(sources, 'recxxve')).guesses)).toEqual([]);
});
