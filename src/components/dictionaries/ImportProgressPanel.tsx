import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Figure from '@/components/ui/Figure';
import ProgressBar from '@/components/ui/ProgressBar';
import RowGroup from '@/components/ui/RowGroup';
import { useAnnouncement } from '@/hooks/use-announcement';
import { bytesOf, fractionOf, stageOf, timeLeftOf, type RunningJob } from '@/i18n/dictionary-text';

// A running import: its stage, rows, bytes and time left, and Cancel.

const ANNOUNCED_STEP_PERCENT = 25;

/** The sections of the progress screen. */
export default function ImportProgressPanel({ job, onCancel }: { job: RunningJob; onCancel(): void }): ReactNode {
    const { t } = useTranslation();
    const stage = stageOf(job, t);
    const fraction = fractionOf(job);
    const percent = Math.floor((fraction ?? 0) * 100);
    const milestone = percent - (percent % ANNOUNCED_STEP_PERCENT);
    useAnnouncement(milestone > 0 ? `${stage}, ${milestone}%` : stage);

    return (
        <>
            <View className="gap-3 px-1 pt-2">
                <Text role="heading" aria-level={2} className="text-heading font-semibold text-ink">
                    {job.name}
                </Text>
                <ProgressBar label={stage} fraction={fraction} />
                <View className="flex-row gap-3">
                    <Text role="status" className="min-w-0 flex-1 text-body text-ink-soft">
                        {stage}
                    </Text>
                    {fraction === null ? null : <Text className="text-body text-ink-quiet">{`${percent}%`}</Text>}
                </View>
            </View>
            <RowGroup>
                <Figure label={t('job.rows')} value={t('job.number', { value: job.progress.rows })} />
                <Figure label={t('job.bytes')} value={bytesOf(job.progress, t)} />
                <Figure label={t('job.timeLeft')} value={timeLeftOf(job.progress, t)} />
            </RowGroup>
            <View className="gap-2">
                <Button label={t('app.cancel')} disabled={job.cancelling} onPress={onCancel} />
                <Text className="px-1 text-center text-caption text-ink-quiet">{t('job.stay')}</Text>
            </View>
            {job.progress.zipped ? (
                <Card>
                    <Text className="text-caption text-ink-soft">{t('job.zipHint')}</Text>
                </Card>
            ) : null}
        </>
    );
}
