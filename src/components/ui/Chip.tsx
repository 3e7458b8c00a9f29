import type { ReactNode } from 'react';
import { Pressable, Text, type PressableProps } from 'react-native';

// A word in a pill, which searches for it.

type Props = Omit<PressableProps, 'children'> & { word: string };

/** A tappable pill. */
export default function Chip({ word, ...pressable }: Props): ReactNode {
    return (
        <Pressable
            role="button"
            aria-label={word}
            className="min-h-11 max-w-full min-w-11 items-center justify-center rounded-pill bg-surface px-4 active:opacity-60"
            {...pressable}
        >
            <Text numberOfLines={1} className="max-w-full text-body text-ink">
                {word}
            </Text>
        </Pressable>
    );
}
