import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import MoreRow from '@/components/ui/MoreRow';
import RowGroup from '@/components/ui/RowGroup';
import type { ChineseTerm } from '@/models/chinese';

// What CC-CEDICT says of Chinese input: each word or pronunciation, with its pinyin and its meanings.

/** The terms share this many characters at first, about four lines, so that English words show above the keyboard. */
const FIRST_CHARACTERS = 150;

/** The meanings that fit in so many characters, and always the first. */
function fitting(meanings: string[], characters: number): string[] {
    return meanings.filter((_, place) => place === 0 || meanings.slice(0, place + 1).join('; ').length <= characters);
}

/** One card for all the terms; nothing where there are none. */
export default function ChineseCard({ terms }: { terms: ChineseTerm[] }): ReactNode {
    const { t } = useTranslation();
    const [showsAll, setShowsAll] = useState(false);
    if (terms.length === 0) {
        return null;
    }
    const share = showsAll ? Infinity : FIRST_CHARACTERS / terms.length;
    const shown = terms.map((term) => ({ ...term, meanings: fitting(term.meanings, share) }));
    const isCut = shown.some(({ meanings }, place) => meanings.length < terms[place].meanings.length);
    return (
        <RowGroup>
            <View className="gap-2 px-3.5 py-3">
                {shown.map(({ word, pinyin, meanings }, place) => (
                    <View key={place} testID="chinese-term" className="flex-row flex-wrap items-baseline gap-x-3">
                        <Text
                            selectable
                            lang="zh-Hans"
                            accessibilityLanguage="zh-Hans"
                            className="min-w-0 shrink text-title text-ink"
                        >
                            <Text className="font-semibold">{word}</Text>
                            <Text className="text-body text-ink-quiet">{`  ${pinyin}`}</Text>
                        </Text>
                        <Text
                            selectable
                            lang="en"
                            accessibilityLanguage="en"
                            className="min-w-0 shrink text-body text-ink"
                        >
                            {meanings.join('; ')}
                        </Text>
                    </View>
                ))}
            </View>
            {isCut ? <MoreRow label={t('result.allMeanings')} onPress={() => setShowsAll(true)} /> : null}
        </RowGroup>
    );
}
