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
    unclosedQuote:
        'This file is damaged or incomplete: the row that starts at line {{line}} opens a quote (") and never closes it.',
    damagedRow:
        'This file is damaged or incomplete in the row that starts at line {{line}}. Download or copy it again.',
    rowTooLong:
        'The row that starts at line {{line}} is over the limit of 1 MiB a row. The file may be damaged by a quote (") that is never closed.',
    tooLarge: 'This file is over the limit of 4 GiB, unpacked.',
    noSpace: 'Not enough storage. This import needs {{neededMb}} MB, and {{freeMb}} MB is free.',
    diskFull: 'Not enough storage. Free some space, then import the file again.',
    archive: 'This is a {{type}} archive. Unpack it first, then import the CSV or database inside.',
    spreadsheet: 'This is a spreadsheet ({{type}}). Save it as "CSV UTF-8", and import that file.',
    otherDictionary:
        "This is an MDict dictionary ({{type}}), which the app can't read. Get ECDICT's CSV or SQLite file instead.",
    zipContents: 'A zip must hold exactly one CSV or database. Unpack it, then import the file you want.',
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
    firstLine: 'first at line {{first}}',
    firstRow: 'first at row {{first}}',
    failure,
};
