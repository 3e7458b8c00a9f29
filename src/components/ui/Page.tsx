import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// The scrolling body of every screen.

type Props = PropsWithChildren<Pick<ScrollViewProps, 'keyboardDismissMode' | 'onScroll' | 'testID'>> & {
    ref?: Ref<ScrollView>;
    /** Sits at the very top, closer to the rest than a section would. */
    lead?: ReactNode;
};

const FRAME_MS = 16;

/** A padded column of sections that ends clear of the home bar. A tap works while the keyboard is up. */
export default function Page({ lead, children, ...scroll }: Props): ReactNode {
    const { bottom } = useSafeAreaInsets();
    return (
        <ScrollView
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={FRAME_MS}
            contentContainerStyle={{ paddingBottom: bottom }}
            {...scroll}
        >
            {lead}
            <View className={`gap-6 px-4 pb-6 ${lead ? 'pt-1' : 'pt-4'}`}>{children}</View>
        </ScrollView>
    );
}
