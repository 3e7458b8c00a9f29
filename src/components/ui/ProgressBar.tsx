import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { usePalette } from '@/styles/palette';

// A progress bar. It animates off the JavaScript thread, which an import keeps busy.

const FILL_MS = 200;
const SWEEP_MS = 1100;
const SWEEP_WIDTH_PERCENT = 30;

function Fill({ percent }: { percent: number }): ReactNode {
    const width = useAnimatedStyle(() => ({ width: withTiming(`${percent}%` as const, { duration: FILL_MS }) }));
    return <Animated.View style={[{ height: '100%', backgroundColor: usePalette().brand }, width]} />;
}

function Sweep(): ReactNode {
    const percent = useSharedValue(0);
    useEffect(() => {
        percent.set(withRepeat(withTiming(100 - SWEEP_WIDTH_PERCENT, { duration: SWEEP_MS }), -1, true));
    }, [percent]);
    const position = useAnimatedStyle(() => ({ left: `${percent.get()}%` }));
    const look = { height: '100%', width: `${SWEEP_WIDTH_PERCENT}%`, backgroundColor: usePalette().brand } as const;
    return <Animated.View style={[look, position]} />;
}

/** A bar filled to `fraction`, or sweeping to and fro where that is null. A new label starts it afresh. */
export default function ProgressBar({ label, fraction }: { label: string; fraction: number | null }): ReactNode {
    const percent = fraction === null ? undefined : Math.floor(fraction * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            {...(percent !== undefined && { 'aria-valuemin': 0, 'aria-valuemax': 100, 'aria-valuenow': percent })}
            className="h-2 overflow-hidden rounded-pill bg-line"
        >
            {percent === undefined ? <Sweep /> : <Fill key={label} percent={percent} />}
        </View>
    );
}
