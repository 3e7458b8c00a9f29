import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import DictionaryCard from '@/components/dictionaries/DictionaryCard';
import DownloadGuide from '@/components/dictionaries/DownloadGuide';
import RunningImportCard from '@/components/dictionaries/RunningImportCard';
import ActionRow from '@/components/ui/ActionRow';
import Button from '@/components/ui/Button';
import Page from '@/components/ui/Page';
import RowGroup from '@/components/ui/RowGroup';
import TitledBlock from '@/components/ui/TitledBlock';
import { useNotify } from '@/context/notice-context';
import { useServices } from '@/context/services-context';
import { useConfirmation } from '@/hooks/use-confirmation';
import { useDictionaries } from '@/hooks/use-dictionaries';
import { limitsOf } from '@/i18n/dictionary-text';
import { isFullDictionary, type Dictionary } from '@/models/dictionary';
import type { ImportFormat } from '@/models/import';
import type { ScreenProps } from '@/screens/routes';

// The installed dictionaries: choosing one, deleting one and importing another.

/** Apart from the screen, so that progress redraws only this card. */
function RunningImport({ onPress }: { onPress(): void }): ReactNode {
    const job = useDictionaries((state) => state.job);
    return job?.state === 'running' ? <RunningImportCard job={job} onPress={onPress} /> : null;
}

/** The Dictionaries screen. */
export default function DictionariesScreen({ navigation }: ScreenProps<'Dictionaries'>): ReactNode {
    const { t } = useTranslation();
    const { dictionaryStore, pickFile, limits, dictionaryUrl } = useServices();
    const notify = useNotify();
    const confirm = useConfirmation();
    const dictionaries = useDictionaries((state) => state.dictionaries);
    const upgrades = useDictionaries((state) => state.upgrades);
    const activeId = useDictionaries((state) => state.active.id);
    const jobState = useDictionaries((state) => state.job?.state);
    const isRunning = jobState === 'running';
    const openImport = (): void => navigation.navigate('Import');

    async function startImport(expectedFormat: ImportFormat): Promise<void> {
        const file = await pickFile().catch(() => notify('fileNotPicked'));
        if (file) {
            void dictionaryStore.importFile(file, expectedFormat);
            openImport();
        }
    }

    async function askToDelete({ id, name }: Dictionary): Promise<void> {
        const isConfirmed = await confirm({
            title: t('dictionaries.deleteTitle', { name }),
            message: t(id === activeId ? 'dictionaries.deleteActiveHelp' : 'dictionaries.deleteHelp'),
            verb: t('dictionaries.delete'),
        });
        if (isConfirmed) {
            await dictionaryStore.remove(id).catch(() => notify('notDeleted'));
        }
    }

    return (
        <Page>
            <TitledBlock title={t('dictionaries.installed')}>
                <View className="gap-2.5">
                    <View role="radiogroup" aria-label={t('dictionaries.installed')} className="gap-2.5">
                        {dictionaries.map((dictionary) => (
                            <DictionaryCard
                                key={dictionary.id}
                                dictionary={dictionary}
                                upgrade={upgrades[dictionary.id]}
                                isActive={dictionary.id === activeId}
                                onActivate={() =>
                                    dictionaryStore.activate(dictionary.id).catch(() => notify('notActivated'))
                                }
                                onRetry={() => dictionaryStore.retryUpgrade(dictionary.id)}
                                onDelete={() => askToDelete(dictionary)}
                            />
                        ))}
                    </View>
                    <RunningImport onPress={openImport} />
                </View>
            </TitledBlock>
            <TitledBlock title={t('dictionaries.add')} footnote={limits && limitsOf(limits, t)}>
                <Text className="px-1 text-caption text-ink-soft">{t('dictionaries.ownList')}</Text>
                <View className="gap-2.5">
                    {(['csv', 'sqlite'] as const).map((format) => (
                        <Button
                            key={format}
                            variant={format === 'csv' ? 'filled' : 'soft'}
                            icon={format === 'csv' ? 'upload-file' : 'storage'}
                            label={t(`dictionaries.import.${format}`)}
                            disabled={isRunning}
                            onPress={() => startImport(format)}
                        />
                    ))}
                    {jobState && !isRunning ? (
                        <RowGroup>
                            <ActionRow icon="history" label={t('dictionaries.lastImport')} onPress={openImport} />
                        </RowGroup>
                    ) : null}
                </View>
            </TitledBlock>
            {dictionaries.some(isFullDictionary) ? null : <DownloadGuide url={dictionaryUrl} />}
        </Page>
    );
}
