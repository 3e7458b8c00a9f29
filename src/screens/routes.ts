import type { NativeStackScreenProps } from '@react-navigation/native-stack';

// The screens of the stack. A route carries an address, never a result.

export type Routes = {
    /** A new `startedAt` starts afresh: with a search for `query`, or else with an empty box and the keyboard up. */
    Search: { startedAt: number; query?: string } | undefined;
    Entry: { word: string; dictionaryId: string };
    Matches: { query: string; dictionaryId: string };
    Dictionaries: undefined;
    Import: undefined;
    /** Asks about a file that another app opened with this one. */
    OpenedFile: { uri: string; name: string };
    Settings: undefined;
    About: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
