import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';

import SummaryToggle from '@/components/dictionaries/SummaryToggle';
import SwipeToDelete from '@/components/dictionaries/SwipeToDelete';
import UpgradeStatus from '@/components/dictionaries/UpgradeStatus';
import Icon from '@/components/ui/Icon';
import IconButton from '@/components/ui/IconButton';
import Radio from '@/components/ui/Radio';
import { nameOf, originOf, reasonOf } from '@/i18n/dictionary-text';
import type { Dictionary } from '@/models/dictionary';
import type { Upgrade } from '@/models/dictionary-store';

// One installed dictionary, or what is left of an import that failed.

type Props = {
    dictionary: Dictionary;
    upgrade: Upgrade | undefined;
    isActive: boolean;
    onActivate(): void;
    onRetry(): void;
    onDelete(): Promise<void>;
};

/** The dictionary's card: a radio if it is ready, and deletable unless it is the sample. */
export default function DictionaryCard({
    dictionary,
    upgrade,
    isActive,
    onActivate,
    onRetry,
    onDelete,
}: Props): ReactNode {
    const { t } = useTranslation();
    const { sourceType, entryCount, status, failure, summary } = dictionary;
    const isReady = status === 'ready';
    const name = nameOf(dictionary, t);
    const state = failure ? reasonOf(failure, t) : t('dictionaries.entries', { count: entryCount });
    const origin = originOf(dictionary, t);

    const renderCard = (isSwiped: boolean): ReactNode => (
        <View className="bg-surface">
            <View testID="dictionary-row" className="flex-row items-center">
                <Pressable
                    role="radio"
                    aria-checked={isActive}
                    aria-label={`${name}, ${state}, ${origin}`}
                    disabled={!isReady}
                    onPress={() => isSwiped || onActivate()}
                    className="flex-1 flex-row items-center gap-3 p-3.5 active:opacity-60"
                >
                    {isReady ? <Radio checked={isActive} /> : <Icon name="error-outline" tone="danger" />}
                    <View className="flex-1">
                        <Text className="text-title font-semibold text-ink">{name}</Text>
                        <Text className={`text-caption ${isReady ? 'text-ink-soft' : 'text-danger'}`}>{state}</Text>
                        <Text className="text-caption text-ink-quiet">{origin}</Text>
                    </View>
                </Pressable>
                {sourceType === 'sample' ? null : (
                    <View className="pr-1">
                        <IconButton
                            name="delete-outline"
                            label={t('dictionaries.deleteNamed', { name })}
                            onPress={onDelete}
                        />
                    </View>
                )}
            </View>
            {upgrade ? <UpgradeStatus upgrade={upgrade} onRetry={() => isSwiped || onRetry()} /> : null}
            {summary ? <SummaryToggle name={name} summary={summary} ignoresPress={isSwiped} /> : null}
        </View>
    );

    if (sourceType === 'sample') {
        return <View className="overflow-hidden rounded-card">{renderCard(false)}</View>;
    }
    return <SwipeToDelete onSwipe={onDelete}>{renderCard}</SwipeToDelete>;
}
