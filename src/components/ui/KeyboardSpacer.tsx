import type { ReactNode } from 'react';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

// Keeps a screen clear of the keyboard. KeyboardAvoidingView would have to measure the native header first.

/** As tall as the keyboard, for the foot of a screen that reaches the bottom of the window. */
export default function KeyboardSpacer(): ReactNode {
    // The library gives the height as a translation: negative while the keyboard is up.
    const { height } = useReanimatedKeyboardAnimation();
    const style = useAnimatedStyle(() => ({ height: -height.get() }));
    return <Animated.View testID="keyboard-spacer" style={style} />;
}
