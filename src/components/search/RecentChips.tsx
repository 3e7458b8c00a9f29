import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import Chip from '@/components/ui/Chip';
import TitledBlock from '@/components/ui/TitledBlock';

// The recent searches: a tap repeats one, and a long press removes it.

type Handlers = { onRepeat(query: string): void; onRemove(query: string): void };

/** A browser sends a click just after the finger lifts. It must land on the held chip, not on its neighbour. */
const LINGER_MS = 100;

/** Fades while it is held and goes when it is let go; sliding off keeps it. */
function RecentChip({ query, onRepeat, onRemove }: Handlers & { query: string }): ReactNode {
    const { t } = useTranslation();
    const [isHeld, setHeld] = useState(false);

    function letGo(isCompleted: boolean): void {
        setHeld(false);
        if (isCompleted) {
            onRemove(query);
        }
    }

    const hold = Gesture.LongPress()
        .runOnJS(true)
        .onStart(() => setHeld(true))
        .onEnd((_, isCompleted) => void setTimeout(() => letGo(isCompleted), LINGER_MS))
        .withTestId(`hold ${query}`);

    return (
        <GestureDetector gesture={hold} touchAction="pan-y">
            <View collapsable={false} className={`max-w-full ${isHeld ? 'opacity-30' : ''}`}>
                <Chip
                    testID="recent-chip"
                    word={query}
                    onPress={() => isHeld || onRepeat(query)}
                    accessibilityActions={[{ name: 'remove', label: t('search.remove') }]}
                    onAccessibilityAction={() => onRemove(query)}
                />
            </View>
        </GestureDetector>
    );
}

/** The chips, newest first; nothing while there are none. */
export default function RecentChips({ queries, ...handlers }: Handlers & { queries: string[] }): ReactNode {
    const { t } = useTranslation();
    if (queries.length === 0) {
        return null;
    }
    return (
        <TitledBlock title={t('search.recent')} footnote={t('search.recentHint')}>
            <View className="flex-row flex-wrap gap-2">
                {queries.map((query) => (
                    <RecentChip key={query} query={query} {...handlers} />
                ))}
            </View>
        </TitledBlock>
    );
}
