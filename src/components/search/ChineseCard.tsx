import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import Card from '@/components/ui/Card';
import type { ChineseTerm } from '@/models/chinese';

// What CC-CEDICT says of Chinese input: each word or pronunciation, with its pinyin and its meanings.

/** One card for all the terms; nothing where there are none. */
export default function ChineseCard({ terms }: { terms: ChineseTerm[] }): ReactNode {
    if (terms.length === 0) {
        return null;
    }
    return (
        <Card>
            {terms.map(({ word, pinyin, meanings }, index) => (
                <View key={index} testID="chinese-term" className="gap-0.5">
                    <Text selectable lang="zh-Hans" accessibilityLanguage="zh-Hans" className="text-heading text-ink">
                        <Text className="font-semibold">{word}</Text>
                        <Text className="text-body text-ink-quiet">{`  ${pinyin}`}</Text>
                    </Text>
                    <Text selectable lang="en" accessibilityLanguage="en" className="text-body text-ink">
                        {meanings.join('; ')}
                    </Text>
                </View>
            ))}
        </Card>
    );
}
