import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

// Moves a page's heading into the header once it has scrolled away.

type TitleOnScroll = {
    /** Takes the offset at which the heading ends. */
    onHeadingEnd(offset: number): void;
    onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
};

/** Handlers that show `heading` in place of the screen's title. They keep no state, so scrolling redraws no page. */
export function useTitleOnScroll(heading: string): TitleOnScroll {
    const navigation = useNavigation();
    const headingEnd = useRef(Infinity);
    const isInHeader = useRef(false);
    return {
        onHeadingEnd(offset) {
            headingEnd.current = offset;
        },
        onScroll({ nativeEvent }) {
            const isAway = nativeEvent.contentOffset.y >= headingEnd.current;
            if (isAway !== isInHeader.current) {
                isInHeader.current = isAway;
                navigation.setOptions({ headerTitle: isAway ? heading : undefined });
            }
        },
    };
}
