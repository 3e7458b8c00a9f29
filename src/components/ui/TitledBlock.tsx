import type { PropsWithChildren, ReactNode } from 'react';
import { Text, View } from 'react-native';

// A part of a page, under a quiet label.

type Props = PropsWithChildren<{
    title: string;
    /** A tip for fingers at the end of the label's line, which screen readers pass over. */
    hint?: string;
    footnote?: string;
}>;

/** A labelled section, with an optional line of small print after it. */
export default function TitledBlock({ title, hint, footnote, children }: Props): ReactNode {
    return (
        <View className="gap-2">
            <View className="flex-row flex-wrap justify-between gap-x-3 px-1">
                <Text role="heading" aria-level={2} className="min-w-0 shrink text-label font-semibold text-ink-quiet">
                    {title}
                </Text>
                {hint ? (
                    <Text aria-hidden className="min-w-0 shrink text-label text-ink-quiet">
                        {hint}
                    </Text>
                ) : null}
            </View>
            {children}
            {footnote ? (
                <Text selectable className="px-1 text-caption text-ink-quiet">
                    {footnote}
                </Text>
            ) : null}
        </View>
    );
}
