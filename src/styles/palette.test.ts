import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { PALETTES } from '@/styles/palette';

jest.mock('react-native', () => ({}));

const [lightCss, darkCss] = readFileSync(join(__dirname, '../../global.css'), 'utf8').split('prefers-color-scheme');

const camelCase = (name) => name.replace(/-(\w)/g, (_, letter) => letter.toUpperCase());
const tokensOf = (css) =>
    Object.fromEntries([...css.matchAll(/--color-([\w-]+): (#\w+)/g)].map(([, name, hex]) => [camelCase(name), hex]));
const TOKENS = { light: tokensOf(lightCss), dark: tokensOf(lightCss + darkCss) };

function luminance(hex) {
    const [red, green, blue] = hex
        .match(/\w\w/g)
        .map((pair) => parseInt(pair, 16) / 255)
        .map((share) => (share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
    const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
    return (lighter + 0.05) / (darker + 0.05);
}

const TEXT = ['ink', 'inkSoft', 'inkQuiet', 'brand', 'danger', 'noun', 'verb', 'adjective', 'adverb'];
const PAIRS = [
    ...TEXT.flatMap((text) => [
        [text, 'canvas', 4.5],
        [text, 'surface', 4.5],
    ]),
    ['inkQuiet', 'field', 4.5],
    ['onFill', 'brandFill', 4.5],
    ['fieldLine', 'canvas', 3],
    ['star', 'canvas', 3],
];

describe.each(['light', 'dark'])('%s', (scheme) => {
    const tokens = TOKENS[scheme];

    test('the palette repeats global.css', () => {
        expect(tokens).toMatchObject(PALETTES[scheme]);
    });

    test('colours meet WCAG AA on their grounds', () => {
        expect(PAIRS.filter(([front, back, least]) => !(contrast(tokens[front], tokens[back]) >= least))).toEqual([]);
    });
});
