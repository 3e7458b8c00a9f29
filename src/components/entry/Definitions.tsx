import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import Card from '@/components/ui/Card';
import TitledBlock from '@/components/ui/TitledBlock';
import type { PartOfSpeech, Sense } from '@/models/entry-detail';
import { colourOfPart } from '@/styles/part-colours';

// A block of definitions: one sense a line, under the name of its part of speech.

type Run = { part: PartOfSpeech | null; senses: Sense[] };

const LANGUAGES = {
    chinese: { tag: 'zh-Hans', size: 'text-title', colour: 'text-ink' },
    english: { tag: 'en', size: 'text-body', colour: 'text-ink-soft' },
};

/** Gathers neighbouring senses of one part, keeping the dictionary's order. */
function runsOf(senses: Sense[]): Run[] {
    const runs: Run[] = [];
    for (const sense of senses) {
        if (runs.at(-1)?.part !== sense.part) {
            runs.push({ part: sense.part, senses: [] });
        }
        runs[runs.length - 1].senses.push(sense);
    }
    return runs;
}

type Props = { language: keyof typeof LANGUAGES; senses: Sense[] };

/** The Chinese or the English definitions; nothing where there are none. */
export default function Definitions({ language, senses }: Props): ReactNode {
    const { t } = useTranslation();
    if (senses.length === 0) {
        return null;
    }
    const { tag, size, colour } = LANGUAGES[language];
    return (
        <TitledBlock title={t(`entry.${language}`)}>
            <Card>
                {runsOf(senses).map(({ part, senses: run }, runIndex) => (
                    <View key={runIndex} className="gap-1">
                        {part ? (
                            <Text className={`text-caption font-semibold ${colourOfPart(part)}`}>
                                {t(`entry.part.${part}`)}
                            </Text>
                        ) : null}
                        {run.map(({ field, text }, index) => (
                            <View key={index} className="flex-row gap-2">
                                {part && run.length > 1 ? (
                                    <Text
                                        className={`text-ink-quiet ${size} ${run.length > 9 ? 'min-w-5' : 'min-w-3'}`}
                                    >
                                        {index + 1}
                                    </Text>
                                ) : null}
                                <Text
                                    selectable
                                    lang={tag}
                                    accessibilityLanguage={tag}
                                    className={`min-w-0 flex-1 ${size} ${colour}`}
                                >
                                    {field ? <Text className="text-ink-quiet">{`[${field}] `}</Text> : null}
                                    {text}
                                </Text>
                            </View>
                        ))}
                    </View>
                ))}
            </Card>
        </TitledBlock>
    );
}
