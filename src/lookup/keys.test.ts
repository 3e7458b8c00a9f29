import * as fc from 'fast-check';

import { hasChinese, normalise, readInput, stripKey, stripKeys } from '@/lookup/keys';
import { skeletonsOf } from '@/lookup/skeleton';
import { slipCostFrom } from '@/lookup/slip-cost';
import { isSlipOf, slipsOf } from '@/lookup/slips';

const SEEDED = { seed: 20, numRuns: 500 };
const AWKWARD = [...'aZ9 -\t\u00a0\u00ad\u200b\u2006\u0301\u030cJİıßẞﬁ㎒ŉ´’″Σé中Ａ\u0085\0'];
const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: fc.constantFrom(...AWKWARD) }));

describe('keys', () => {
    test.each([
        ['  Give \t UP ', 'give up', 'giveup'],
        ['long-time', 'long-time', 'longtime'],
        ['ＵＳＢ', 'usb', 'usb'],
        ['ﬁre', 'fire', 'fire'],
        ['soft\u00adware', 'software', 'software'],
        ['\u200bapple\u00a0', 'apple', 'apple'],
        ['we’re', "we're", 'were'],
        ['e\u2011mail', 'e-mail', 'email'],
        ['Nai\u0308ve', 'naïve', 'naive'],
        ['Encyclopædia Straße', 'encyclopædia straße', 'encyclopaediastrasse'],
        ['привет', 'привет', ''],
    ])('%j normalises to %j and strips to %j', (text, normal, key) => {
        expect([normalise(text), stripKey(text)]).toEqual([normal, key]);
    });

    test('for printable ASCII the strip key is the lowercase letters and digits', () => {
        const kept = (text) => [...text.toLowerCase()].filter((character) => /[a-z0-9]/.test(character)).join('');
        fc.assert(
            fc.property(fc.string(), (text) => expect(stripKey(text)).toBe(kept(text))),
            SEEDED,
        );
    });

    test('normalising twice changes neither key', () => {
        fc.assert(
            fc.property(anyText, (text) => {
                expect(normalise(normalise(text))).toBe(normalise(text));
                expect(stripKey(normalise(text))).toBe(stripKey(text));
            }),
            SEEDED,
        );
    });

    test('input is cut to 64 whole characters after its spaces are collapsed', () => {
        expect(readInput(`${' '.repeat(100)}hello`)).toBe('hello');
        expect(readInput('a'.repeat(1_000_000))).toBe('a'.repeat(64));
        expect(readInput('𠮷'.repeat(70))).toBe('𠮷'.repeat(64));
        expect(readInput(`${'a'.repeat(63)} b`)).toBe('a'.repeat(63));
    });

    test('Chinese characters are told from other scripts', () => {
        expect(['T恤', '𠮷', 'привет', '，', '😀'].map(hasChinese)).toEqual([true, true, false, false, false]);
    });
});

describe('slips', () => {
    const short = fc.string({ unit: fc.constantFrom(...'abe'), maxLength: 5 });

    test('testing for one slip agrees with listing them', () => {
        fc.assert(
            fc.property(short, short, (a, b) => expect(isSlipOf(a, b)).toBe(slipsOf(a).includes(b))),
            { ...SEEDED, numRuns: 2000 },
        );
    });

    test('giving up early on a limit never loses a cost within it', () => {
        fc.assert(
            fc.property(short, short, (typed, key) => {
                const cost = slipCostFrom(typed)(key, Infinity);
                expect([cost, cost - 1].map((limit) => slipCostFrom(typed)(key, limit))).toEqual([cost, Infinity]);
            }),
            { ...SEEDED, numRuns: 2000 },
        );
    });

    test('a key has the same skeleton alone as among others', () => {
        const key = fc.string({ unit: fc.constantFrom(...'aeckghnpstw1'), maxLength: 6 });
        fc.assert(
            fc.property(fc.array(key, { minLength: 1 }), (keys) =>
                expect(skeletonsOf(keys)).toEqual(keys.flatMap((one) => skeletonsOf([one]))),
            ),
            SEEDED,
        );
    });

    test('skeletons stay as stored files have them', () => {
        const keys = ['photograph', 'fotograf', 'knowledge', 'success', 'exception', 'weight', 'mp3'];
        expect(skeletonsOf(keys)).toEqual(['ftgrf', 'ftgrf', 'nlg', 'sss', 'akspsn', 'wt', 'mp']);
    });
});

test('keys made together are the same as keys made one by one', () => {
    const unit = fc.oneof(
        fc.constantFrom(...'aZ9 -_.ßİＡﬁé\u0301\u200b\u212a词'),
        fc.string({ unit: 'binary', maxLength: 1 }),
    );
    const words = fc.array(fc.string({ unit }).filter((word) => !word.includes('\n')));
    fc.assert(
        fc.property(words, (list) => void expect(stripKeys(list)).toEqual(list.map(stripKey))),
        SEEDED,
    );
});
