import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

// A named figure, such as a count of rows.

type Props = { label: string; value: string; detail?: string };

/** A row for a `RowGroup` that is only read. The value drops to its own line where both don't fit. */
export default function Figure({ label, value, detail }: Props): ReactNode {
    return (
        <View accessible className="flex-row flex-wrap items-center justify-between gap-x-3 px-3.5 py-3">
            <View className="shrink">
                <Text className="text-body text-ink-soft">{label}</Text>
                {detail ? <Text className="text-caption text-ink-quiet">{detail}</Text> : null}
            </View>
            <Text className="min-w-0 shrink text-body font-semibold text-ink" style={{ fontVariant: ['tabular-nums'] }}>
                {value}
            </Text>
        </View>
    );
}
