import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ImportFailed from '@/components/dictionaries/ImportFailed';
import ImportFigures from '@/components/dictionaries/ImportFigures';
import ImportProgressPanel from '@/components/dictionaries/ImportProgressPanel';
import PreviewPanel from '@/components/dictionaries/PreviewPanel';
import Button from '@/components/ui/Button';
import Message from '@/components/ui/Message';
import Page from '@/components/ui/Page';
import { useNotify } from '@/context/notice-context';
import { useServices } from '@/context/services-context';
import { useDictionaries } from '@/hooks/use-dictionaries';
import type { ScreenProps } from '@/screens/routes';

// The import's progress, then its end or a preview. The job lives in the dictionary store, so it goes on when
// this screen is left.

/** The import screen. */
export default function ImportScreen({ navigation }: ScreenProps<'Import'>): ReactNode {
    const { t } = useTranslation();
    const { dictionaryStore } = useServices();
    const notify = useNotify();
    const job = useDictionaries((state) => state.job);
    const dictionaries = useDictionaries((state) => state.dictionaries);
    const leave = (): void => navigation.popTo('Dictionaries');
    useEffect(
        () => navigation.addListener('beforeRemove', () => void dictionaryStore.closePreview()),
        [navigation, dictionaryStore],
    );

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
    if (job.state === 'failed' && job.preview) {
        return (
            <Page key="preview">
                <ImportFailed job={job} />
                <PreviewPanel
                    preview={job.preview}
                    onEncoding={dictionaryStore.previewAs}
                    onConfirm={dictionaryStore.importPreviewed}
                    onLeave={leave}
                />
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
                <>
                    <Message icon="check" tone="brand" title={t('job.imported')} help={job.name} />
                    <ImportFigures summary={job.summary} />
                </>
            ) : (
                <ImportFailed job={job} />
            )}
            <View className="gap-2.5">
                {imported ? (
                    <Button variant="filled" label={t('job.use')} onPress={() => activate(imported.id)} />
                ) : null}
                <Button label={t('job.leave')} onPress={leave} />
            </View>
        </Page>
    );
}
