import {
    bytesOf,
    excerptOf,
    ignoredColumnsOf,
    reasonOf,
    skippedRowsOf,
    summaryOf,
    timeLeftOf,
} from '@/i18n/dictionary-text';
import { en } from '@/i18n/en/messages';
import { createTranslator } from '@/i18n/i18n';
import { zh } from '@/i18n/zh/messages';

jest.mock('expo-localization', () => ({}));

// As on Hermes.
const { PluralRules } = Intl;
beforeAll(() => delete Intl.PluralRules);
afterAll(() => Object.assign(Intl, { PluralRules }));

const flatten = (node, path = '') =>
    typeof node === 'string'
        ? [[path, node]]
        : Object.entries(node).flatMap(([key, child]) => flatten(child, path ? `${path}.${key}` : key));

const valuesByKey = (messages) =>
    Object.fromEntries(flatten(messages).map(([key, text]) => [key, (text.match(/(?<={{)\w+/g) ?? []).sort()]));

test('both languages have the same keys, which take the same values', () => {
    expect(valuesByKey(zh)).toEqual(valuesByKey(en));
});

test('nothing in the Chinese interface is left in English but names and units', () => {
    const withoutChinese = flatten(zh).filter(([, text]) => !/\p{Script=Han}/u.test(text));
    const words = withoutChinese.flatMap(([, text]) => text.replace(/{{.*?}}/g, '').match(/[a-z]+/gi) ?? []);
    expect(words.sort()).toEqual(['CSV', 'GRE', 'KB', 'MB', 'SQLite']);
});

test.each([
    ['en', 1, 'a.csv · 1 entry'],
    ['en', 0, 'a.csv · 0 entries'],
    ['en', 770_607, 'a.csv · 770,607 entries'],
    ['zh', 1, 'a.csv · 1 个词条'],
    ['zh', 770_607, 'a.csv · 770,607 个词条'],
])('%s counts %i without plural rules', (language, entryCount, text) => {
    expect(summaryOf({ sourceType: 'csv', name: 'a.csv', entryCount }, createTranslator(language).t)).toBe(text);
});

test.each([
    [0, null, '0 KB'],
    [1, 4200, '1 KB of 5 KB'],
    [1_250_000, 65_933_428, '1.3 MB of 65.9 MB'],
    [2_000_000, null, '2.0 MB'],
])('%i bytes of %p read "%s"', (bytes, totalBytes, text) => {
    expect(bytesOf({ bytes, totalBytes }, createTranslator('en').t)).toBe(text);
});

test("the user's own text is not taken for a template", () => {
    const { t } = createTranslator('en');
    const detail = '$t(app.name) {{reason}} <b>&$&';
    expect(reasonOf({ reason: 'unexpected', detail }, t)).toBe(`The import failed: ${detail}`);
});

test.each([
    [null, 'Estimating…'],
    [0, 'About 5 s'],
    [41, 'About 45 s'],
    [56, 'About 1 min'],
    [400, 'About 7 min'],
])('%p seconds left read "%s"', (secondsLeft, text) => {
    expect(timeLeftOf({ secondsLeft }, createTranslator('en').t)).toBe(text);
});

test('a summary names its first skipped words and its ignored columns', () => {
    const { t } = createTranslator('en');
    expect(skippedRowsOf({ words: ['fig', 'pear'], count: 9, first: 4 }, t)).toBe('fig, pear…\nfirst at row 4');
    expect(skippedRowsOf({ words: [], count: 9, first: 4 }, t)).toBe('first at row 4');
    const columns = [
        { number: 3, name: 'unit' },
        { number: 4, name: '' },
    ];
    expect(ignoredColumnsOf(columns, t)).toBe('unit, column 4');
});

test.each([
    [' a\r\n b ', 'a b'],
    ['abcd', 'abc…'],
    ['𠮷𠮷𠮷', '𠮷𠮷𠮷'],
    ['𠮷𠮷𠮷𠮷', '𠮷𠮷𠮷…'],
])('the cell %p starts "%s"', (cell, text) => {
    expect(excerptOf(cell, 3)).toBe(text);
});
