import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, Text } from 'react-native';

import Icon, { type IconName } from '@/components/ui/Icon';
import { linkProps } from '@/components/ui/link-props';
import { usePalette, type Palette } from '@/styles/palette';

// The app's buttons: filled for a screen's main action, soft for the others, and bare for a link.

type Variant = 'filled' | 'soft' | 'link';

type Props = {
    label: string;
    onPress(): void;
    variant?: Variant;
    icon?: IconName;
    disabled?: boolean;
    /** Shows a spinner in the icon's place, and takes no press. */
    busy?: boolean;
};

const LOOKS: Record<Variant | 'disabled', { box: string; text: string; tone: keyof Palette }> = {
    filled: { box: 'bg-brand-fill', text: 'text-on-fill', tone: 'onFill' },
    soft: { box: 'bg-surface', text: 'text-brand', tone: 'brand' },
    link: { box: '', text: 'text-brand', tone: 'brand' },
    disabled: { box: 'bg-surface', text: 'text-ink-quiet', tone: 'inkQuiet' },
};

/** A button with a label, which wraps at large text sizes. */
export default function Button({ label, onPress, variant = 'soft', icon, disabled, busy }: Props): ReactNode {
    const palette = usePalette();
    const look = LOOKS[disabled ? 'disabled' : variant];
    return (
        <Pressable
            {...(variant === 'link' ? linkProps(onPress) : { role: 'button', onPress })}
            aria-label={label}
            aria-busy={busy}
            disabled={disabled || busy}
            className={`min-h-12 flex-row items-center justify-center gap-2 rounded-card px-3.5 py-2.5 active:opacity-70 ${look.box}`}
        >
            {busy ? <ActivityIndicator aria-hidden color={palette[look.tone]} /> : null}
            {icon && !busy ? <Icon name={icon} size={20} tone={look.tone} /> : null}
            <Text className={`min-w-0 shrink text-center text-body font-semibold ${look.text}`}>{label}</Text>
        </Pressable>
    );
}
