import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { Found } from '@/hooks/use-lookup';
import type { Routes } from '@/screens/routes';

// Opens a lookup's answer on a screen of its own.

/** The function that opens an answer. It does nothing once the user has moved on, so a double tap opens one screen. */
export function useShowAnswer(): (found: Found) => void {
    const navigation = useNavigation<NativeStackNavigationProp<Routes>>();
    return ({ dictionaryId, word, answer }) => {
        if (!navigation.isFocused()) {
            return;
        }
        if (answer.kind === 'exact') {
            navigation.push('Entry', { word, dictionaryId });
            return;
        }
        navigation.push('Matches', { query: word, dictionaryId });
    };
}
