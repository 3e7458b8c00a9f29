import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import Icon from '@/components/ui/Icon';

// A card that asks to be deleted when it is swiped to the left.

type Props = {
    /** Resolves once the user has answered, and the card then slides back. */
    onSwipe(): Promise<void>;
    /** A browser ends a swipe with a press on the card, which the card must ignore while `isSwiped`. */
    children(isSwiped: boolean): ReactNode;
};

const NEVER = 10_000;

function renderBin(): ReactNode {
    return (
        <View className="w-22 items-center justify-center">
            <Icon name="delete-outline" size={26} tone="canvas" />
        </View>
    );
}

/** Wraps a card in the swipe. The card offers its own button for those who don't swipe. */
export default function SwipeToDelete({ onSwipe, children }: Props): ReactNode {
    const swipeable = useRef<SwipeableMethods>(null);
    const [isSwiped, setSwiped] = useState(false);

    async function ask(): Promise<void> {
        await onSwipe();
        swipeable.current?.close();
    }

    return (
        <View className={`overflow-hidden rounded-card ${isSwiped ? 'bg-danger' : 'bg-surface'}`}>
            <Swipeable
                ref={swipeable}
                // A drag to the right is left to iOS, where it goes back.
                dragOffsetFromLeftEdge={NEVER}
                renderRightActions={renderBin}
                onSwipeableOpenStartDrag={() => setSwiped(true)}
                onSwipeableWillOpen={ask}
                onSwipeableClose={() => setSwiped(false)}
            >
                {children(isSwiped)}
            </Swipeable>
        </View>
    );
}
