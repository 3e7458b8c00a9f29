import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/context/services-context';
import { answerQuery, type Answer } from '@/hooks/dictionary-queries';
import { useDictionaries } from '@/hooks/use-dictionaries';
import { useLookup, type LookupRequest } from '@/hooks/use-lookup';
import type { Routes } from '@/screens/routes';
import { useShowAnswer } from '@/screens/use-show-answer';

// What the Entry and Matches screens share: each shows one dictionary's answer to the word in its route.

export type AnswerScreen = {
    /** Missing only while it is read, which a screen that was opened by a lookup never has to wait for. */
    answer: Answer | undefined;
    /** Opens another word on top of this screen. */
    pick(request: LookupRequest): void;
    openDictionaries(): void;
};

/** The screen's answer and its ways onward. The screen leaves the stack when its dictionary is deleted. */
export function useAnswerScreen(dictionaryId: string, word: string): AnswerScreen {
    const navigation = useNavigation<NativeStackNavigationProp<Routes>>();
    const { key } = useRoute();
    const { dictionaryStore } = useServices();
    const { data: answer } = useQuery(answerQuery(dictionaryStore, dictionaryId, word));
    const lookup = useLookup();
    const show = useShowAnswer();

    const isInstalled = useDictionaries((state) => state.dictionaries.some(({ id }) => id === dictionaryId));
    useEffect(() => {
        if (!isInstalled) {
            // With a source and a target, this removes that screen and not the top one.
            navigation.dispatch({ ...StackActions.pop(), source: key, target: navigation.getState().key });
        }
    }, [isInstalled, navigation, key]);

    return {
        answer,
        pick: (request) => lookup.run(request, show),
        openDictionaries: () => navigation.navigate('Dictionaries'),
    };
}
