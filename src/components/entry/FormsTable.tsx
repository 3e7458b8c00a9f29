import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';

import Icon from '@/components/ui/Icon';
import RowGroup from '@/components/ui/RowGroup';
import TitledBlock from '@/components/ui/TitledBlock';
import type { WordForm } from '@/models/entry-detail';

// A word's tenses, plural and degrees, each a way to its own entry where it has one.

const ROW = 'min-h-11 flex-row items-center gap-1 py-2 pr-2 pl-3.5';

function FormRow({ form: { kind, word, isLink }, onOpen }: { form: WordForm; onOpen(word: string): void }): ReactNode {
    const { t } = useTranslation();
    const name = t(`entry.form.${kind}`);
    const row = { testID: 'form-row', accessibilityLabel: `${name}, ${word}` };
    const cells = (
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
            <Text className="min-w-0 shrink text-caption text-ink-quiet">{name}</Text>
            <Text className={`min-w-0 shrink text-body font-medium ${isLink ? 'text-brand' : 'text-ink'}`}>{word}</Text>
        </View>
    );
    return isLink ? (
        <Pressable {...row} role="button" onPress={() => onOpen(word)} className={`${ROW} active:bg-line`}>
            {cells}
            <Icon name="chevron-right" size={20} />
        </Pressable>
    ) : (
        <View {...row} accessible role="group" className={ROW}>
            {cells}
            <View className="w-5" />
        </View>
    );
}

/** The word-forms table; nothing where there are no forms. */
export default function FormsTable({ forms, onOpen }: { forms: WordForm[]; onOpen(word: string): void }): ReactNode {
    const { t } = useTranslation();
    if (forms.length === 0) {
        return null;
    }
    return (
        <TitledBlock title={t('entry.forms')}>
            <RowGroup>
                {forms.map((form, index) => (
                    <FormRow key={index} form={form} onOpen={onOpen} />
                ))}
            </RowGroup>
        </TitledBlock>
    );
}
