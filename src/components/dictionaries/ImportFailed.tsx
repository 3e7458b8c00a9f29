import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import Card from '@/components/ui/Card';
import Message from '@/components/ui/Message';
import { useAnnouncement } from '@/hooks/use-announcement';
import { reasonOf } from '@/i18n/dictionary-text';
import type { ImportJob } from '@/models/dictionary-store';

// An import that was refused, cancelled or cut short, and why.

/** The top of the Import screen after a failure. It is brief where a preview follows. */
export default function ImportFailed({ job }: { job: Extract<ImportJob, { state: 'failed' }> }): ReactNode {
    const { t } = useTranslation();
    const { name, failure, preview } = job;
    const reason = reasonOf(failure, t);
    useAnnouncement(reason);
    if (failure.reason === 'cancelled') {
        return <Message isSilent icon="block" title={reason} help={t('job.untouched')} />;
    }
    if (preview) {
        return (
            <View className="gap-1.5 px-1">
                <Text role="heading" aria-level={2} className="text-heading font-semibold text-ink">
                    {name}
                </Text>
                <Text selectable role="alert" className="text-caption text-ink-soft">
                    {reason}
                </Text>
                <Text className="text-body text-ink">{t('job.preview.help')}</Text>
            </View>
        );
    }
    return (
        <>
            <Message isSilent icon="error-outline" tone="danger" title={t('job.failed')} help={name} />
            <Card>
                <Text selectable role="alert" className="text-title text-ink">
                    {reason}
                </Text>
                <Text className="text-caption text-ink-quiet">{t('job.untouched')}</Text>
            </Card>
        </>
    );
}
