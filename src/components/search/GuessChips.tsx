import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Chip from '@/components/ui/Chip';
import TitledBlock from '@/components/ui/TitledBlock';

// "Did you mean": words that the user may have meant, above a result.

/** The guesses, likeliest first; nothing while there are none. */
export default function GuessChips({ words, onPick }: { words: string[]; onPick(word: string): void }): ReactNode {
    const { t } = useTranslation();
    if (words.length === 0) {
        return null;
    }
    return (
        <TitledBlock title={t('result.guesses')}>
            <View className="flex-row flex-wrap gap-2">
                {words.map((word) => (
                    <Chip key={word} testID="guess-chip" word={word} isAccented onPress={() => onPick(word)} />
                ))}
            </View>
        </TitledBlock>
    );
}
