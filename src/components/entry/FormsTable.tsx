import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';

import Icon from '@/components/ui/Icon';
import RowGroup from '@/components/ui/RowGroup';
import TitledBlock from '@/components/ui/TitledBlock';
import type { WordForm } from '@/models/entry-detail';

// A word's tenses, plural and degrees, each a way to its own entry.

/** The word-forms table; nothing where there are no forms. */
export default function FormsTable({ forms, onOpen }: { forms: WordForm[]; onOpen(word: string): void }): ReactNode {
    const { t } = useTranslation();
    if (forms.length === 0) {
        return null;
    }
    return (
        <TitledBlock title={t('entry.forms')}>
            <RowGroup>
                {forms.map(({ kind, word }, index) => (
                    <Pressable
                        key={index}
                        role="button"
                        aria-label={`${t(`entry.form.${kind}`)}, ${word}`}
                        testID="form-row"
                        onPress={() => onOpen(word)}
                        className="flex-row items-center gap-1 py-2.5 pr-2 pl-3.5 active:bg-line"
                    >
                        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
                            <Text className="min-w-0 shrink text-body text-ink-quiet">{t(`entry.form.${kind}`)}</Text>
                            <Text className="min-w-0 shrink text-title font-medium text-brand">{word}</Text>
                        </View>
                        <Icon name="chevron-right" />
                    </Pressable>
                ))}
            </RowGroup>
        </TitledBlock>
    );
}
