import type { ReactNode } from 'react';
import { Pressable, Text } from 'react-native';

import Icon from '@/components/ui/Icon';

// The last row of a card that holds something back.

/** A row for a `RowGroup` that shows the rest. */
export default function MoreRow({ label, onPress }: { label: string; onPress(): void }): ReactNode {
    return (
        <Pressable
            role="button"
            aria-label={label}
            onPress={onPress}
            className="min-h-11 flex-row items-center justify-center gap-1 px-3.5 py-2 active:bg-line"
        >
            <Text className="min-w-0 shrink text-caption font-medium text-brand">{label}</Text>
            <Icon name="expand-more" size={20} tone="brand" />
        </Pressable>
    );
}
