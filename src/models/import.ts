// What an import is told, and what it reports as it runs and when it ends.

/** The two kinds of content; a zip counts as what it holds. */
export type ImportFormat = 'csv' | 'sqlite';

export const CSV_ENCODINGS = ['utf-8', 'gbk', 'utf-16'] as const;

export type CsvEncoding = (typeof CSV_ENCODINGS)[number];

/** Where a list keeps its entries. Columns and rows are numbered from 1, as in a spreadsheet. */
export type CsvColumns = { word: number; translation: number; fromRow: number };

/** What the user says about a CSV. Without `columns`, its header must name them. */
export type CsvChoices = { encoding: CsvEncoding; columns?: CsvColumns };

export type CsvPreview = {
    /** The file's first rows, blank ones too, each with the same number of cells. */
    rows: string[][];
    likely: CsvColumns;
    /** False if the bytes are not text in this encoding. The rows then show U+FFFD, and an import would fail. */
    decodes: boolean;
};

export type PreviewOutcome = { kind: 'previewed'; preview: CsvPreview } | { kind: 'failed'; failure: ImportFailure };

export type ImportStage = 'checking' | 'reading' | 'copying' | 'keying' | 'indexing' | 'ranking' | 'verifying';

export type ImportProgress = {
    stage: ImportStage;
    rows: number;
    /** Unpacked bytes read so far. */
    bytes: number;
    totalBytes: number | null;
    /** How far this stage is, from 0 to 1; null where that can't be known. */
    fraction: number | null;
    /** Whether the content is unpacked from a zip as it is read. */
    zipped: boolean;
    /** An estimate for the whole import; null until there is enough to go by. */
    secondsLeft: number | null;
};

export type SkipReason = 'emptyWord' | 'lineBreakInWord' | 'extraCells' | 'repeatedWord';

export type SkippedRows = {
    reason: SkipReason;
    count: number;
    /** A CSV's row, as a spreadsheet numbers it, or a database's row id. */
    first: number;
    /** The first few of their words, cut short if they are long. */
    words: string[];
};

/** A column that was not imported, numbered from 1. Its name is empty if it has none. */
export type IgnoredColumn = { number: number; name: string };

/** Plain data of a bounded size, so that it can be stored as JSON. */
export type ImportSummary = {
    format: ImportFormat;
    entries: number;
    /** How many of the entries have no Chinese meaning. */
    untranslated: number;
    /** How many rows repeated a word and added something to its entry. */
    merged: number;
    skipped: SkippedRows[];
    ignoredColumns: IgnoredColumn[];
    /** The file that was taken from a zip, or null if there was no zip. */
    zipMember: string | null;
};

/** How many rows were skipped, for whatever reason. */
export function skippedCount({ skipped }: ImportSummary): number {
    return skipped.reduce((sum, { count }) => sum + count, 0);
}

/**
 * Each reason has a message under `importing.failure`, which takes the other fields as its values.
 * Failures are stored with their dictionary's record, so a reason or a field must keep its name.
 */
export type ImportFailure =
    | {
          reason:
              | 'cancelled'
              | 'interrupted'
              | 'unreadable'
              | 'incompatible'
              | 'notUtf8'
              | 'databaseNotUtf8'
              | 'noHeader'
              | 'noEntries'
              | 'damaged'
              | 'incomplete'
              | 'diskFull'
              | 'tooLarge'
              | 'liveWal'
              | 'webPage'
              | 'lfsPointer'
              | 'zipContents'
              | 'zipUnsupported';
      }
    | { reason: 'archive' | 'spreadsheet' | 'document' | 'picture' | 'otherDictionary'; type: string }
    /** `line` is the row as a spreadsheet numbers it. */
    | { reason: 'unclosedQuote' | 'strayQuote' | 'damagedRow' | 'cutOff' | 'rowTooLong'; line: number }
    | { reason: 'entryTooLong'; word: string }
    | { reason: 'wrongEncoding'; encoding: string }
    | { reason: 'noMeanings'; format: ImportFormat }
    | { reason: 'allSkipped'; format: ImportFormat; why: SkipReason; first: number }
    | { reason: 'noSpace'; neededMb: number; freeMb: number }
    | { reason: 'browserSize'; limitMb: number }
    | { reason: 'browserCount'; limit: number }
    | { reason: 'unexpected'; detail: string };

/** Whether choosing the columns or the encoding could cure the failure. */
export function offersPreview(failure: ImportFailure): boolean {
    if ('format' in failure) {
        return failure.format === 'csv';
    }
    return ['noHeader', 'notUtf8', 'wrongEncoding'].includes(failure.reason);
}

export type ImportOutcome = { kind: 'imported'; summary: ImportSummary } | { kind: 'failed'; failure: ImportFailure };
