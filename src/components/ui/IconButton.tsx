import type { ComponentProps, ReactNode } from 'react';
import { Pressable } from 'react-native';

import Icon from '@/components/ui/Icon';

// A button that shows only an icon.

type Props = ComponentProps<typeof Icon> & { label: string; onPress(): void; disabled?: boolean; testID?: string };

/** A 44-point icon button. */
export default function IconButton({ label, onPress, disabled, testID, size = 24, ...icon }: Props): ReactNode {
    return (
        <Pressable
            role="button"
            aria-label={label}
            testID={testID}
            disabled={disabled}
            onPress={onPress}
            className="h-11 w-11 items-center justify-center active:opacity-50"
        >
            <Icon size={size} {...icon} {...(disabled && { tone: 'line' })} />
        </Pressable>
    );
}
