import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import Chip from './ui/Chip';
import Section from './ui/Section';

// The recent searches: a tap repeats one, and a long press removes it.

type Props = { queries: string[]; onRepeat(query: string): void; onRemove(query: string): void };

/** The chips, newest first; nothing while there are none. */
export default function RecentChips({ queries, onRepeat, onRemove }: Props): ReactNode {
    const { t } = useTranslation();
    if (queries.length === 0) {
        return null;
    }
    return (
        <Section title={t('search.recent')} footnote={t('search.recentHint')}>
            <View className="flex-row flex-wrap gap-2">
                {queries.map((query) => (
                    <GestureDetector
                        key={query}
                        touchAction="pan-y"
                        gesture={Gesture.LongPress()
                            .runOnJS(true)
                            .onStart(() => onRemove(query))
                            .withTestId(`hold ${query}`)}
                    >
                        <View collapsable={false} className="max-w-full">
                            <Chip
                                testID="recent-chip"
                                word={query}
                                onPress={() => onRepeat(query)}
                                accessibilityActions={[{ name: 'remove', label: t('search.remove') }]}
                                onAccessibilityAction={() => onRemove(query)}
                            />
                        </View>
                    </GestureDetector>
                ))}
            </View>
        </Section>
    );
}
