import { parseArgs } from 'node:util';

import { CSV_ENCODINGS, type CsvChoices, type CsvColumns } from '@/models/import';

import { CommandError } from './command-error';

// Reads what follows `dict import`.

const OPTIONS = {
    json: { type: 'boolean' },
    word: { type: 'string' },
    translation: { type: 'string' },
    'from-row': { type: 'string' },
    encoding: { type: 'string' },
} as const;

function parse(args: string[]): ReturnType<typeof parseArgs<{ options: typeof OPTIONS; allowPositionals: true }>> {
    try {
        return parseArgs({ args, options: OPTIONS, allowPositionals: true });
    } catch (error) {
        throw new CommandError((error as Error).message);
    }
}

function numberOf(option: string, value: string): number {
    if (!/^[1-9]\d{0,8}$/.test(value)) {
        throw new CommandError(`--${option} takes a number from 1, not "${value}".`);
    }
    return Number(value);
}

function columnsOf(word?: string, translation?: string, fromRow?: string): CsvColumns | undefined {
    if ([word, translation, fromRow].every((value) => value === undefined)) {
        return undefined;
    }
    if (word === undefined || translation === undefined) {
        throw new CommandError('To choose the columns, give both --word and --translation.');
    }
    if (word === translation) {
        throw new CommandError('--word and --translation must be different columns.');
    }
    return {
        word: numberOf('word', word),
        translation: numberOf('translation', translation),
        fromRow: numberOf('from-row', fromRow ?? '1'),
    };
}

/** The file operands, and the choices if any were made. */
export function readImportArguments(args: string[]): { files: string[]; choices?: CsvChoices } {
    const { values, positionals: files } = parse(args);
    const columns = columnsOf(values.word, values.translation, values['from-row']);
    const encoding = CSV_ENCODINGS.find((name) => name === (values.encoding ?? 'utf-8').toLowerCase());
    if (!encoding) {
        throw new CommandError(`--encoding takes ${CSV_ENCODINGS.join(', ')}, not "${values.encoding}".`);
    }
    return columns || values.encoding ? { files, choices: { encoding, columns } } : { files };
}
