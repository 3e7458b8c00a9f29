import type { ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';

import TitledBlock from '@/components/ui/TitledBlock';

// A choice of one among a few, as pills that wrap.

export type Choice<Value> = { value: Value; label: string; spokenLabel?: string };

type Props<Value> = { title: string; choices: Choice<Value>[]; chosen: Value; onChoose(value: Value): void };

/** A labelled radio group. */
export default function ChoiceGroup<Value extends string | number>({
    title,
    choices,
    chosen,
    onChoose,
}: Props<Value>): ReactNode {
    return (
        <TitledBlock title={title}>
            <View role="radiogroup" aria-label={title} className="flex-row flex-wrap gap-2">
                {choices.map(({ value, label, spokenLabel = label }) => (
                    <Pressable
                        key={value}
                        role="radio"
                        aria-checked={value === chosen}
                        aria-label={spokenLabel}
                        onPress={() => onChoose(value)}
                        className={`min-h-11 max-w-full min-w-11 items-center justify-center rounded-pill px-4 active:opacity-60 ${value === chosen ? 'bg-brand-fill' : 'bg-surface'}`}
                    >
                        <Text
                            numberOfLines={1}
                            className={`max-w-full text-body ${value === chosen ? 'text-on-fill' : 'text-ink'}`}
                        >
                            {label}
                        </Text>
                    </Pressable>
                ))}
            </View>
        </TitledBlock>
    );
}
