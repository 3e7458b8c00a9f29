import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import Marks from '@/components/entry/Marks';
import Phonetic from '@/components/entry/Phonetic';
import type { EntryDetail } from '@/models/entry-detail';
import { colourOfPart } from '@/styles/parts-of-speech';

// The top of an entry: the headword, its sound, and the marks that say how much it matters.

type Props = {
    entry: EntryDetail;
    /** Told how far down the page the headword ends, in points. */
    onWordEnd(offset: number): void;
};

/** The head of an entry, without the fields that it lacks. */
export default function EntryHead({ entry, onWordEnd }: Props): ReactNode {
    const { t } = useTranslation();
    const { word, phonetic, shares, stars, oxford, tags } = entry;

    // A layout event is relative to the parent, so the word's end takes two of them, in either order.
    const place = useRef({ top: 0, wordHeight: 0 });
    function measure(part: Partial<typeof place.current>): void {
        const { top, wordHeight } = Object.assign(place.current, part);
        onWordEnd(top + wordHeight);
    }

    return (
        <View
            testID="entry-head"
            className="gap-2 px-1"
            onLayout={({ nativeEvent }) => measure({ top: nativeEvent.layout.y })}
        >
            <View className="flex-row flex-wrap items-baseline gap-x-3">
                <Text
                    testID="headword"
                    role="heading"
                    selectable
                    className="min-w-0 shrink text-headword font-bold text-ink"
                    onLayout={({ nativeEvent }) => measure({ wordHeight: nativeEvent.layout.height })}
                >
                    {word}
                </Text>
                <Phonetic selectable ipa={phonetic} />
            </View>
            {shares.length > 0 ? (
                <View className="flex-row flex-wrap gap-x-4">
                    {shares.map(({ part, label, percent }, index) => (
                        <Text key={index} className={`text-label font-semibold ${colourOfPart(part)}`}>
                            {`${part ? t(`entry.part.${part}`) : label} ${percent}%`}
                        </Text>
                    ))}
                </View>
            ) : null}
            <Marks stars={stars} oxford={oxford} tags={tags} />
        </View>
    );
}
