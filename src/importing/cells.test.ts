import { decodeEscapes, readNumber } from '@/importing/cells';

test.each([
    ['a\\nb\\r\\nc', 'a\nb\r\nc'],
    ['C:\\\\new\\nD:', 'C:\\new\nD:'],
    ['\\\\\\n', '\\\n'],
    ['b\\:d\\', 'b\\:d\\'],
])('decodes %j in one pass', (written, text) => {
    expect(decodeEscapes(written)).toBe(text);
});

test.each([
    [3, ['3', '03', '3.0', '3,0', '3.00', ' 3 ', '+3', '３']],
    [2182, ['2,182', '2.182', '2 182', '2\u00a0182', '2’182', '2,182.00', '2.182,00', '2.182E+03']],
    [1234567, ['1,234,567']],
    [1, ['TRUE', 'true']],
    [0, ['FALSE', '0', '0.000']],
    [null, ['n/a', '#N/A', '-', ' ', '3.5', '-1', '0x10', '1e400', 'constructor', '9'.repeat(30)]],
])('reads %s however it is written', (value, cells) => {
    expect(cells.map(readNumber)).toEqual(cells.map(() => value));
});
