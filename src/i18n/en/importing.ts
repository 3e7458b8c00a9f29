import type { ImportFailure, ImportStage, SkipReason } from '@/models/import';

// What an import says, in English. The dict command prints these too.

const stage: Record<ImportStage, string> = {
    checking: 'Checking the file',
    reading: 'Reading entries',
    copying: 'Copying the database',
    keying: 'Preparing search keys',
    indexing: 'Building indexes',
    ranking: 'Preparing suggestions',
    verifying: 'Verifying',
};

const skip: Record<SkipReason, string> = {
    emptyWord: 'Empty word',
    lineBreakInWord: 'Line break in the word',
    extraCells: 'More cells than the header',
    repeatedWord: 'Repeated word',
};

const failure: Record<ImportFailure['reason'], string> = {
    cancelled: 'Import cancelled',
    interrupted: 'The app was closed before the import finished. Import the file again.',
    unreadable: "This file can't be read where it is. Save it to this device first, then import it.",
    incompatible: 'Not a compatible dictionary file',
    notUtf8: 'This file is not UTF-8 text. Open it in Excel or WPS, save it as "CSV UTF-8", and import that file.',
    databaseNotUtf8: 'The text in this database is not UTF-8. Export its table as "CSV UTF-8", and import that file.',
    noHeader: 'No header row was found. The first row must name the columns "word" and "translation".',
    noEntries: 'This file has no entries.',
    damaged: 'This file is damaged. Download or copy it again.',
    incomplete: 'This file is incomplete. Download or copy it again.',
    wrongEncoding: 'This file is not {{encoding}} text. Choose another encoding.',
    noMeanings: 'No word in this file has a meaning. Check that the meanings are in the translation column.',
    allSkipped:
        'This file has no entries, because every row was skipped. $t(importing.skip.{{why}}), first at row {{first}}.',
    unclosedQuote: 'This file is damaged or incomplete: row {{line}} opens a quote (") and never closes it.',
    strayQuote:
        'A quote (") in row {{line}} would join the rows after it into one cell. Remove it, and import the file again.',
    damagedRow: 'This file is damaged or incomplete in row {{line}}. Download or copy it again.',
    cutOff: 'This file is incomplete: it stops in the middle of row {{line}}. Download or copy it again. If that row is whole, add a line break after it.',
    rowTooLong:
        'Row {{line}} is over the limit of 1 MiB a row. The file may be damaged by a quote (") that is never closed.',
    entryTooLong:
        'The rows for "{{word}}" add up to over a million characters. Check that the word column is the right one.',
    liveWal:
        "Some of this database's rows are still in the -wal file beside it. Close the program that has it open, then try again.",
    tooLarge: 'This file is over the limit of 4 GiB, unpacked.',
    noSpace: 'Not enough storage. This import needs {{neededMb}} MB, and {{freeMb}} MB is free.',
    diskFull: 'Not enough storage. Free some space, then import the file again.',
    archive: 'This is a {{type}} archive. Unpack it first, then import the CSV or database inside.',
    spreadsheet: 'This is a spreadsheet ({{type}}). Save it as "CSV UTF-8", and import that file.',
    document:
        'This is a document ({{type}}). Copy its words into a spreadsheet, save that as "CSV UTF-8", and import it.',
    picture: 'This is a picture ({{type}}). Import a CSV or SQLite file instead.',
    webPage: 'This is a web page, not the file that it shows. Go back to the page and download the raw file.',
    lfsPointer: 'This is a Git LFS pointer, not the file that it stands for. Go to its page and download the raw file.',
    otherDictionary:
        "This is an MDict dictionary ({{type}}), which the app can't read. Get ECDICT's CSV or SQLite file instead.",
    zipContents: 'No CSV or database to import was found in this zip. Unpack it, then import the file you want.',
    zipUnsupported:
        'This zip has a password or an unusual compression method. Unpack it first, then import the file inside.',
    browserSize:
        'In a browser, a database can be at most {{limitMb}} MB. Import the CSV instead, or use the phone app.',
    browserCount: 'A browser holds at most {{limit}} imported dictionaries. Delete one first.',
    unexpected: 'The import failed: {{detail}}',
};

export const importing = {
    stage,
    skip,
    firstRow: 'first at row {{first}}',
    untranslated: 'No Chinese meaning',
    merged: 'Repeats joined to their word',
    ignoredColumns: 'Ignored columns',
    unnamedColumn: 'column {{number}}',
    zipMember: 'Taken from the zip',
    failure,
};
