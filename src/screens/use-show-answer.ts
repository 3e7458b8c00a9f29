import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { Answer } from '@/hooks/use-lookup';
import type { Routes } from '@/screens/routes';

// Opens a lookup's answer on a screen of its own.

/** The function that opens an answer. It does nothing once the user has moved on, so a double tap opens one screen. */
export function useShowAnswer(): (answer: Answer | null) => void {
    const navigation = useNavigation<NativeStackNavigationProp<Routes>>();
    return (answer) => {
        if (!answer || !navigation.isFocused()) {
            return;
        }
        if (answer.kind === 'exact') {
            navigation.push('Entry', { answer });
            return;
        }
        navigation.push('Matches', { answer });
    };
}
