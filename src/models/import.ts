// What an import reports as it runs and when it ends.

/** The two kinds of content; a zip counts as what it holds. */
export type ImportFormat = 'csv' | 'sqlite';

export type ImportStage = 'checking' | 'reading' | 'copying' | 'keying' | 'indexing' | 'ranking' | 'verifying';

export type ImportProgress = {
    stage: ImportStage;
    rows: number;
    /** Unpacked bytes read so far. */
    bytes: number;
    totalBytes: number | null;
    /** How far this stage is, from 0 to 1; null where that can't be known. */
    fraction: number | null;
};

export type SkipReason = 'emptyWord' | 'lineBreakInWord' | 'extraCells' | 'repeatedWord';

/** `first` is a line of a CSV, or a row id of a database. */
export type SkippedRows = { reason: SkipReason; count: number; first: number };

export type ImportSummary = { format: ImportFormat; entries: number; skipped: SkippedRows[] };

/** How many rows were skipped, for whatever reason. */
export function skippedCount({ skipped }: ImportSummary): number {
    return skipped.reduce((sum, { count }) => sum + count, 0);
}

/** Each reason has a message under `importing.failure`, which takes the other fields as its values. */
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
              | 'zipContents'
              | 'zipUnsupported';
      }
    | { reason: 'archive' | 'spreadsheet' | 'otherDictionary'; type: string }
    | { reason: 'unclosedQuote' | 'damagedRow' | 'rowTooLong'; line: number }
    | { reason: 'noSpace'; neededMb: number; freeMb: number }
    | { reason: 'browserSize'; limitMb: number }
    | { reason: 'browserCount'; limit: number }
    | { reason: 'unexpected'; detail: string };

export type ImportOutcome = { kind: 'imported'; summary: ImportSummary } | { kind: 'failed'; failure: ImportFailure };
