import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import ImportProgressPanel from '@/components/dictionaries/ImportProgressPanel';
import ImportSummaryPanel from '@/components/dictionaries/ImportSummaryPanel';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Message from '@/components/ui/Message';
import Page from '@/components/ui/Page';
import { useNotify } from '@/context/notice-context';
import { useServices } from '@/context/services-context';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useDictionaries } from '@/hooks/use-dictionaries';
import { reasonOf } from '@/i18n/dictionary-text';
import type { ImportFailure } from '@/models/import';
import type { ScreenProps } from '@/screens/routes';

// The import's progress, then its end. The job lives in the dictionary store, so it goes on when this screen is left.

function ImportFailed({ name, failure }: { name: string; failure: ImportFailure }): ReactNode {
    const { t } = useTranslation();
    const reason = reasonOf(failure, t);
    useAnnouncement(reason);
    if (failure.reason === 'cancelled') {
        return <Message isSilent icon="block" title={reason} help={t('job.untouched')} />;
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

/** The import screen. */
export default function ImportScreen({ navigation }: ScreenProps<'Import'>): ReactNode {
    const { t } = useTranslation();
    const { dictionaryStore } = useServices();
    const notify = useNotify();
    const job = useDictionaries((state) => state.job);
    const dictionaries = useDictionaries((state) => state.dictionaries);

    if (!job) {
        return null;
    }
    if (job.state === 'running') {
        return (
            <Page key="running">
                <ImportProgressPanel job={job} onCancel={() => dictionaryStore.cancelImport()} />
            </Page>
        );
    }

    // The imported dictionary may have been deleted since.
    const imported = job.state === 'imported' ? dictionaries.find(({ id }) => id === job.dictionaryId) : undefined;
    const activate = (id: string): Promise<void> =>
        dictionaryStore.activate(id).then(
            () => navigation.popTo('Search', { startedAt: Date.now() }),
            () => notify('notActivated'),
        );

    return (
        <Page>
            {job.state === 'imported' ? (
                <ImportSummaryPanel name={job.name} summary={job.summary} />
            ) : (
                <ImportFailed name={job.name} failure={job.failure} />
            )}
            <View className="gap-2.5">
                {imported ? (
                    <Button variant="filled" label={t('job.use')} onPress={() => activate(imported.id)} />
                ) : null}
                <Button label={t('job.leave')} onPress={() => navigation.popTo('Dictionaries')} />
            </View>
        </Page>
    );
}
