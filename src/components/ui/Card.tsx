import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

// A filled card for running content.

/** A padded card. */
export default function Card({ children }: PropsWithChildren): ReactNode {
    return <View className="gap-3 rounded-card bg-surface p-3.5">{children}</View>;
}
