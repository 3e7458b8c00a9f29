import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Text, View, type TextProps } from 'react-native';

import TappableText from '@/components/entry/TappableText';
import type { PartOfSpeech, Sense } from '@/models/entry-detail';
import { colourOfPart, PART_ABBREVIATIONS } from '@/styles/parts-of-speech';

// Senses, one a line, with their part of speech at the start of the first.

export type SensesProps = {
    language: keyof typeof LANGUAGES;
    senses: Sense[];
    /** Makes the words tappable. */
    onWord?(word: string): void;
};

type SensesOfPart = { part: PartOfSpeech | null; senses: Sense[] };

const LANGUAGES = {
    chinese: { tag: 'zh-Hans', size: 'text-title', colour: 'text-ink' },
    english: { tag: 'en', size: 'text-body', colour: 'text-ink-soft' },
};

/** Gathers neighbouring senses of one part, keeping the dictionary's order. */
function groupByPart(senses: Sense[]): SensesOfPart[] {
    const groups: SensesOfPart[] = [];
    for (const sense of senses) {
        if (groups.at(-1)?.part !== sense.part) {
            groups.push({ part: sense.part, senses: [] });
        }
        groups[groups.length - 1].senses.push(sense);
    }
    return groups;
}

/** Wide enough for "adj.", so that the senses of most cards start at one edge. */
const LABEL_WIDTH = 'min-w-7';

/** Screen readers say a part's full name. A browser passes on the label of a text only if it has a role. */
const LABEL_ROLE = Platform.OS === 'web' ? 'img' : undefined;

/** The outer size gives the small label the line height and the baseline of the sense beside it. */
function Label({ tone, children, ...text }: TextProps & { tone: string }): ReactNode {
    return (
        <Text {...text}>
            <Text className={`text-caption ${tone}`}>{children}</Text>
        </Text>
    );
}

/** The lines of a card. */
export default function Senses({ language, senses, onWord }: SensesProps): ReactNode {
    const { t } = useTranslation();
    const { tag, size, colour } = LANGUAGES[language];
    const hasParts = senses.some(({ part }) => part);
    return (
        <View className="gap-1.5">
            {groupByPart(senses).map(({ part, senses: group }, groupIndex) => (
                <View key={groupIndex} className="flex-row items-start gap-1.5">
                    {part ? (
                        <Label
                            role={LABEL_ROLE}
                            aria-label={t(`entry.part.${part}`)}
                            className={`${LABEL_WIDTH} ${size}`}
                            tone={`font-semibold ${colourOfPart(part)}`}
                        >
                            {PART_ABBREVIATIONS[part]}
                        </Label>
                    ) : null}
                    {hasParts && !part ? <View className={LABEL_WIDTH} /> : null}
                    <View className="min-w-0 flex-1 gap-1.5">
                        {group.map(({ field, text }, index) => (
                            <View key={index} className="flex-row items-start gap-2">
                                {part && group.length > 1 ? (
                                    <Label className={size} tone="text-ink-quiet">
                                        {index + 1}
                                    </Label>
                                ) : null}
                                <Text
                                    testID={`${language}-sense`}
                                    selectable
                                    lang={tag}
                                    accessibilityLanguage={tag}
                                    className={`min-w-0 flex-1 ${size} ${colour}`}
                                >
                                    {field ? <Text className="text-ink-quiet">{`[${field}] `}</Text> : null}
                                    {onWord ? <TappableText text={text} onWord={onWord} /> : text}
                                </Text>
                            </View>
                        ))}
                    </View>
                </View>
            ))}
        </View>
    );
}
