import type { PropsWithChildren, ReactNode } from 'react';
import { Text, View } from 'react-native';

// A part of a page, under a quiet label.

type Props = PropsWithChildren<{ title: string; footnote?: string }>;

/** A labelled section, with an optional line of small print after it. */
export default function TitledBlock({ title, footnote, children }: Props): ReactNode {
    return (
        <View className="gap-2">
            <Text role="heading" aria-level={2} className="px-1 text-label font-semibold text-ink-quiet">
                {title}
            </Text>
            {children}
            {footnote ? (
                <Text selectable className="px-1 text-caption text-ink-quiet">
                    {footnote}
                </Text>
            ) : null}
        </View>
    );
}
