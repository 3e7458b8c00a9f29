import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';

import ImportFigures from '@/components/dictionaries/ImportFigures';
import Icon from '@/components/ui/Icon';
import type { ImportSummary } from '@/models/import';

// The foot of a dictionary's card, which opens to show how its import went.

type Props = { name: string; summary: ImportSummary; ignoresPress: boolean };

/** A disclosure row, closed at first. */
export default function SummaryToggle({ name, summary, ignoresPress }: Props): ReactNode {
    const { t } = useTranslation();
    const [isOpen, setOpen] = useState(false);
    return (
        <View>
            <View className="ml-3.5 h-px bg-line" />
            <Pressable
                role="button"
                aria-expanded={isOpen}
                aria-label={t('dictionaries.summaryNamed', { name })}
                onPress={() => ignoresPress || setOpen(!isOpen)}
                className="min-h-11 flex-row items-center gap-3 px-3.5 active:opacity-60"
            >
                <Text className="min-w-0 flex-1 text-caption text-ink-soft">{t('dictionaries.summary')}</Text>
                <Icon name={isOpen ? 'expand-less' : 'expand-more'} size={24} />
            </Pressable>
            {isOpen ? <ImportFigures summary={summary} /> : null}
        </View>
    );
}
