import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ExactAnswer, InexactAnswer } from '@/hooks/use-lookup';

// The screens of the stack. An answer travels with the navigation, so its screen is whole on its first frame.

export type Routes = {
    /** A new `startedAt` starts afresh: with a search for `query`, or else with an empty box and the keyboard up. */
    Search: { startedAt: number; query?: string } | undefined;
    Entry: { answer: ExactAnswer };
    Matches: { answer: InexactAnswer };
    Dictionaries: undefined;
    Import: undefined;
    Settings: undefined;
    About: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
