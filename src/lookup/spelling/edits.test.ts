import * as fc from 'fast-check';

import { editCostFrom } from '@/lookup/spelling/edit-cost';
import { editsOf, isOneEditFrom } from '@/lookup/spelling/edits';
import { WEIGHTS } from '@/lookup/spelling/weights';

const SEEDED = { seed: 20, numRuns: 500 };

const short = fc.string({ unit: fc.constantFrom(...'abe'), maxLength: 5 });

test('testing for one edit agrees with listing them', () => {
    fc.assert(
        fc.property(short, short, (a, b) => expect(isOneEditFrom(a, b)).toBe(editsOf(a).includes(b))),
        { ...SEEDED, numRuns: 2000 },
    );
});

test('giving up early on a limit never loses a cost within it', () => {
    fc.assert(
        fc.property(short, short, (typed, key) => {
            const cost = editCostFrom(typed, WEIGHTS.edits)(key, Infinity);
            expect([cost, cost - 1].map((limit) => editCostFrom(typed, WEIGHTS.edits)(key, limit))).toEqual([
                cost,
                Infinity,
            ]);
        }),
        { ...SEEDED, numRuns: 2000 },
    );
});
