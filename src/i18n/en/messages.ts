import { about } from '@/i18n/en/about';
import { dictionaries, job } from '@/i18n/en/dictionaries';
import { entry } from '@/i18n/en/entry';
import { importing } from '@/i18n/en/importing';
import { result, search } from '@/i18n/en/search';

// The English interface. Its shape is the type of every language.

export const en = {
    app: {
        name: 'Handy Dictionary',
        back: 'Back',
        cancel: 'Cancel',
        retry: 'Try again',
        notStarted: "The dictionary couldn't start",
        notStartedHelp: 'Check that the device has some free storage, then try again.',
        notStartedHelpWeb: 'If it is open in another tab, close that tab, then try again.',
        crashed: 'Something went wrong',
        crashedHelp: 'Your dictionaries and settings are safe.',
    },
    notice: {
        historyNotSaved: "Couldn't save the search history",
        settingNotSaved: "Couldn't save the setting",
        noteNotSaved: "Couldn't save this explanation for offline use",
        historyCleared: 'Search history cleared',
        notesCleared: 'AI notes cleared',
        notesNotCleared: "Couldn't clear the AI notes",
        notActivated: "Couldn't switch dictionary",
        notDeleted: "Couldn't delete the dictionary",
        importReady: 'The import has finished. Choose it in Dictionaries.',
        importFailed: 'The import has stopped. Dictionaries says why.',
        fileNotPicked: "Couldn't get the file. Save it on this device, then choose it again.",
        linkNotOpened: "Couldn't open the link",
    },
    search,
    result,
    entry,
    note: {
        ask: 'More info (AI)',
        askHelp: 'Sends only this word and its Chinese definition.',
        heading: 'AI explanation — may contain errors',
        loading: 'Asking the AI service',
        refresh: 'Refresh',
        offline: 'Needs internet',
        noService: 'This build has no AI service',
        failure: {
            unreachable: "Couldn't reach the AI service, try again",
            noExplanation: 'No explanation available for this word',
            rateLimited: 'Too many requests, try later',
            rejected: "The AI service rejected the request. This build's AI set-up may be wrong.",
        },
    },
    dictionaries,
    job,
    importing,
    openedFile: {
        title: 'Open file',
        question: 'Import this file as a dictionary?',
        unnamed: 'File from another app',
        help: 'It is added to your dictionaries. The file itself stays as it is.',
        busy: 'Another import is running. This one can start when it has ended.',
        import: 'Import',
    },
    settings: {
        title: 'Settings',
        lookup: 'Lookup',
        ai: 'AI notes',
        aiHelp: 'AI notes are the only feature that uses the internet, and only when you ask for one.',
        language: 'Interface language',
        data: 'On this device',
        clearHistory: 'Clear search history',
        clearHistoryTitle: 'Clear your recent searches?',
        clearHistoryVerb: 'Clear history',
        clearNotes: 'Clear AI notes cache',
        support: 'Support',
        feedback: 'Feedback',
        noAddress: 'This build has no support address.',
        noMailApp: 'No mail app opened. You can write to {{address}}',
    },
    about,
};
