import { Children, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

// Rows in one clipped card, with a line between each two.

/** A card of rows. */
export default function RowGroup({ children, ...view }: ViewProps): ReactNode {
    return (
        <View className="overflow-hidden rounded-card bg-surface" {...view}>
            {Children.toArray(children).map((row, index) => (
                <View key={index}>
                    {index > 0 ? <View className="ml-3.5 h-px bg-line" /> : null}
                    {row}
                </View>
            ))}
        </View>
    );
}
