import * as fc from 'fast-check';

import { createCsvParser, MAX_ROW_BYTES } from '@/importing/csv/parser';
import { failureOf } from '@/importing/import-error';

const SEEDED = { seed: 20270106, numRuns: 500 };

function parse(...pieces) {
    const rows = [];
    const parser = createCsvParser(',', (cells, line) => rows.push([line, ...cells]));
    try {
        pieces.forEach(parser.push);
        parser.end();
    } catch (error) {
        rows.push(failureOf(error));
    }
    return rows;
}

test.each([
    [
        'mixed line ends',
        'a,b\r\nc\rd\ne',
        [
            [1, 'a', 'b'],
            [2, 'c'],
            [3, 'd'],
            [4, 'e'],
        ],
    ],
    ['quoted cells', '"a,b","say ""hi""","",c', [[1, 'a,b', 'say "hi"', '', 'c']]],
    [
        'line breaks in a cell',
        'a,"b\r\n\r\nc",d\ne',
        [
            [1, 'a', 'b\n\nc', 'd'],
            [2, 'e'],
        ],
    ],
    ['a quote inside a cell', 'a,5" x 7",b', [[1, 'a', '5" x 7"', 'b']]],
    ['text after a closing quote', 'a,"OK, fine" 的意思,b', [[1, 'a', '"OK, fine" 的意思', 'b']]],
    ['spaces around quotes', 'a, "b, c" ,d', [[1, 'a', 'b, c', 'd']]],
    [
        'a last separator',
        '"a",\n"b"',
        [
            [1, 'a', ''],
            [2, 'b'],
        ],
    ],
    ['a quote never closed', 'a\nb,"c\nd', [[1, 'a'], { reason: 'unclosedQuote', line: 2 }]],
    ["a quote that a later row's would close", 'a,"b\nc,d\ne,"f, g"\n', [{ reason: 'unclosedQuote', line: 1 }]],
])('reads %s', (_, text, rows) => {
    expect(parse(text)).toEqual(rows);
});

test('the row limit counts bytes, over all of the lines of a row', () => {
    const tooLong = [[1, 'a'], { reason: 'rowTooLong', line: 2 }];
    expect(parse(`a\n${'x'.repeat(MAX_ROW_BYTES)}\n`)).toHaveLength(2);
    expect(parse(`a\n${'x'.repeat(MAX_ROW_BYTES)}\n`)[1][1]).toHaveLength(MAX_ROW_BYTES);
    expect(parse(`a\n${'x'.repeat(MAX_ROW_BYTES + 1)}\n`)).toEqual(tooLong);
    expect(parse(`a\n${'词'.repeat(MAX_ROW_BYTES / 2)}\n`)).toEqual(tooLong);
    expect(parse(`a\n"${'line\n'.repeat(MAX_ROW_BYTES / 4)}`)).toEqual(tooLong);
});

test('a row as long as the limit, of quoted and plain cells by turns, is read whole', () => {
    const pairs = Math.floor(MAX_ROW_BYTES / 5);
    const [[, ...cells]] = parse('"",a,'.repeat(pairs));
    expect(cells.filter((cell) => cell === 'a')).toHaveLength(pairs);
    expect(cells).toHaveLength(pairs * 2 + 1);
});

test('any text gives the same rows wherever it is cut', () => {
    const pieces = fc.array(fc.string({ unit: fc.constantFrom('a', '词', ',', '"', '\n', '\r', ' '), maxLength: 5 }), {
        maxLength: 15,
    });
    fc.assert(
        fc.property(pieces, (cut) => void expect(parse(...cut)).toEqual(parse(cut.join('')))),
        SEEDED,
    );
});

test('any table that is written as CSV reads back the same', () => {
    const cell = fc.string({ unit: fc.constantFrom('a', '词', ',', '"', '\n', ' ', '\\') });
    const table = fc.array(fc.array(cell, { minLength: 1 }), { minLength: 1 });
    fc.assert(
        fc.property(table, fc.constantFrom('\n', '\r\n', '\r'), (rows, lineEnd) => {
            const quote = (text) => (/[",\n]/.test(text) ? `"${text.replace(/"/g, '""')}"` : text);
            const text = rows.map((row) => row.map(quote).join(',') + lineEnd).join('');
            expect(parse(text).map((row) => row.slice(1))).toEqual(rows);
        }),
        SEEDED,
    );
});
