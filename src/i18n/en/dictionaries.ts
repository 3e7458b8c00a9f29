// The English text of the Dictionaries and Import screens.

export const dictionaries = {
    title: 'Dictionaries',
    installed: 'Installed',
    sample: 'Built-in sample',
    source: { sample: 'Built in', csv: 'CSV', sqlite: 'SQLite' },
    entries_one: '{{count, number}} entry',
    entries_other: '{{count, number}} entries',
    date: '{{date, datetime(year: numeric; month: short; day: numeric)}}',
    delete: 'Delete',
    deleteNamed: 'Delete {{name}}',
    deleteTitle: 'Delete “{{name}}”?',
    deleteHelp: 'The file that you imported it from is not touched.',
    deleteActiveHelp: 'The built-in sample takes its place. The file that you imported it from is not touched.',
    add: 'Add a dictionary',
    import: { csv: 'Import CSV', sqlite: 'Import SQLite' },
    lastImport: 'Result of the last import',
    limits: 'A browser holds up to {{importedDictionaries}} imported dictionaries, and takes SQLite files up to {{megabytes, number}} MB. The phone app has no such limits.',
    guide: 'Get the full dictionary',
    guideSteps: {
        download: 'Download ecdict.csv (66\u00a0MB, 770,000 entries) from the ECDICT project. It is free.',
        import: 'Choose Import CSV and pick the file.',
    },
    guideMore:
        'For 3.4 million entries, import ecdict-sqlite-28.zip from its Releases page as it is. ecdict.mini.csv is only a preview of the format.',
};

export const job = {
    title: 'Import',
    rows: 'Rows processed',
    bytes: 'File read',
    kilobytes: '{{size, number(maximumFractionDigits: 0)}} KB',
    megabytes: '{{size, number(minimumFractionDigits: 1; maximumFractionDigits: 1)}} MB',
    share: '{{done}} of {{total}}',
    cancelling: 'Cancelling…',
    stay: 'Keep the app open. You can still look words up.',
    imported: 'Dictionary ready',
    entries: 'Entries imported',
    skipped: 'Rows skipped',
    number: '{{value, number}}',
    use: 'Use this dictionary',
    failed: "Couldn't import this file",
    untouched: 'Your other dictionaries are unchanged.',
    leave: 'Back to Dictionaries',
};
