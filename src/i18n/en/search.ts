// The English text of the search box and its results.

export const search = {
    box: 'Word to look up',
    placeholder: 'English or Chinese',
    clear: 'Clear',
    labelHint: 'Opens Dictionaries',
    suggestions_one: '{{count}} suggestion',
    suggestions_other: '{{count}} suggestions',
    anyway: 'Look it up',
    completions: 'Words that start like this',
    recent: 'Recent searches',
    recentHint: 'Press and hold a search to remove it.',
    remove: 'Remove from history',
    welcome: 'Look up any word, offline',
    welcomeHelp: 'Type or paste it as you found it. What you search stays on this device.',
    getFull: 'Get the full dictionary',
    getFullHelp: 'ECDICT is free and has over 770,000 entries, rare words and terms included.',
};

export const result = {
    title: 'Results',
    guesses: 'Did you mean',
    similar: 'Similar words',
    similarHelp: 'No exact match for “{{query}}”.',
    chinese: 'English words',
    chineseCount_one: '{{count}} English word',
    chineseCount_other: '{{count}} English words',
    inDictionary: 'In {{name}}',
    none: 'No matching word',
    noneHelp: '“{{query}}” is not in this dictionary. Check the spelling.',
    noneHelpSmall: '“{{query}}” is not in this dictionary. The full dictionary may have it.',
    fullMayHaveIt: 'The full dictionary may have it.',
    invalid: 'Enter a word',
    invalidHelp: 'A search needs at least one letter, digit or Chinese character.',
    unreadable: "This dictionary can't be read",
    unreadableHelp: 'Its file is missing or damaged. Choose another dictionary, or import it again.',
    openDictionaries: 'Open Dictionaries',
};
