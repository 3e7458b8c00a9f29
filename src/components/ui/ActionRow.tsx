import type { ReactNode } from 'react';
import { Pressable, Text, View, type PressableProps } from 'react-native';

import Icon, { type IconName } from '@/components/ui/Icon';

// A settings-style row: an icon, a label with a detail under it, and something at the end.

type Props = Omit<PressableProps, 'children'> & {
    label: string;
    detail?: string;
    icon?: IconName;
    /** A chevron unless given. */
    end?: ReactNode;
    isDestructive?: boolean;
};

/** A tappable row for a `RowGroup`. */
export default function ActionRow({ label, detail, icon, end, isDestructive, ...pressable }: Props): ReactNode {
    return (
        <Pressable
            role="button"
            aria-label={detail ? `${label}, ${detail}` : label}
            className="min-h-13 flex-row items-center gap-3 px-3.5 py-3 active:bg-line"
            {...pressable}
        >
            {icon ? <Icon name={icon} tone={isDestructive ? 'danger' : 'inkQuiet'} /> : null}
            <View className="flex-1">
                <Text className={`text-body ${isDestructive ? 'text-danger' : 'text-ink'}`}>{label}</Text>
                {detail ? <Text className="text-caption text-ink-quiet">{detail}</Text> : null}
            </View>
            {end === undefined ? <Icon name="chevron-right" /> : end}
        </Pressable>
    );
}
