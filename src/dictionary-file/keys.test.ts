import * as fc from 'fast-check';

import { hasChinese, normalise, stripKey, stripKeys } from '@/dictionary-file/keys';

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

    test('Chinese characters are told from other scripts', () => {
        expect(['T恤', '𠮷', 'привет', '，', '😀'].map(hasChinese)).toEqual([true, true, false, false, false]);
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
