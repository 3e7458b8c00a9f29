import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';

import Icon from '@/components/ui/Icon';
import ProgressBar from '@/components/ui/ProgressBar';
import { fractionOf, stageOf, type RunningJob } from '@/i18n/dictionary-text';

// The import that is under way, in the list of dictionaries.

/** A card that leads back to the progress screen. */
export default function RunningImportCard({ job, onPress }: { job: RunningJob; onPress(): void }): ReactNode {
    const { t } = useTranslation();
    const stage = stageOf(job, t);
    return (
        <Pressable
            role="button"
            aria-label={`${job.name}, ${stage}`}
            onPress={onPress}
            className="gap-2.5 rounded-card bg-surface p-3.5 active:opacity-60"
        >
            <View className="flex-row items-center gap-3">
                <Icon name="downloading" tone="brand" />
                <View className="flex-1">
                    <Text className="text-title font-semibold text-ink">{job.name}</Text>
                    <Text className="text-caption text-ink-soft">{stage}</Text>
                </View>
                <Icon name="chevron-right" />
            </View>
            <ProgressBar label={stage} fraction={fractionOf(job)} />
        </Pressable>
    );
}
