import { fold, hasChinese, normalise } from '@/dictionary-file/keys';
import type { SkipReason } from '@/models/import';

// Turns cells, as ECDICT and spreadsheets write them, into stored values.

const ESCAPES: Record<string, string> = { '\\n': '\n', '\\r': '\r', '\\\\': '\\' };

/** Decodes ECDICT's `\n`, `\r` and `\\` in one pass. Any other backslash is text. */
export function decodeEscapes(text: string): string {
    if (text.includes('\\\\')) {
        return text.replace(/\\[nr\\]/g, (escape) => ESCAPES[escape]);
    }
    // With no escaped backslash the two can't overlap, and Hermes is much quicker without a callback.
    return text.replaceAll('\\n', '\n').replaceAll('\\r', '\r');
}

const GROUPED = /^([1-9]\d{0,2}(?:([,. '])\d{3})(?:\2\d{3})*)(?:[.,]0+)?$/;
const DECIMAL = /^\+?\d+(?:[.,]\d*)?(?:e\+?\d+)?$/;
const TRUTHS = new Map([
    ['true', 1],
    ['false', 0],
]);

/** Reads a whole number written as `3`, `3.0`, `2,182`, `2.182E+03` or `TRUE`; null if it is none. */
export function readNumber(cell: string): number | null {
    const plain = Number(cell) >>> 0;
    if (String(plain) === cell) {
        return plain;
    }
    const text = fold(cell).trim().toLowerCase();
    const digits = GROUPED.exec(text)?.[1].replace(/\D/g, '') ?? text;
    const value = DECIMAL.test(digits) ? Number(digits.replace(',', '.')) : TRUTHS.get(text);
    return value !== undefined && Number.isSafeInteger(value) ? value : null;
}

export const isBlank = (cell: string): boolean => cell.trim() === '';

/** Whether the cell could be an English word or phrase, and not a number, a phonetic in brackets or a meaning. */
export function isEnglishWord(cell: string): boolean {
    return /[a-z]/i.test(cell) && !/^\s*[[/]/.test(cell) && !hasChinese(cell) && Number.isNaN(Number(cell));
}

/** Why a row with this word can't be an entry, if it can't. */
export function wordFault(word: string): SkipReason | null {
    if (!/^[!-~]/.test(word) && normalise(word) === '') {
        return 'emptyWord';
    }
    return word.includes('\n') || word.includes('\r') ? 'lineBreakInWord' : null;
}
