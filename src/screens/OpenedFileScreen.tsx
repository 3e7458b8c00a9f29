import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Message from '@/components/ui/Message';
import Page from '@/components/ui/Page';
import { useNotify } from '@/context/notice-context';
import { useServices } from '@/context/services-context';
import { useDictionaries } from '@/hooks/use-dictionaries';
import type { ScreenProps } from '@/screens/routes';

// Asks before a file that another app opened with this one is imported. Nothing is read until the user agrees.

/** The content decides how a file is imported. The name only chooses the advice for one that is refused. */
const DATABASE_NAME = /\.(db|sqlite3?)$/i;

/** The question, with the file's name. */
export default function OpenedFileScreen({ navigation, route }: ScreenProps<'OpenedFile'>): ReactNode {
    const { t } = useTranslation();
    const { dictionaryStore, otherApps } = useServices();
    const notify = useNotify();
    const isBusy = useDictionaries((state) => state.job?.state === 'running');
    const { uri } = route.params;
    const name = route.params.name || t('openedFile.unnamed');

    const accepted = useRef<string | null>(null);
    useEffect(
        () => () => {
            if (accepted.current !== uri) {
                otherApps.decline(uri);
            }
        },
        [otherApps, uri],
    );

    function startImport(): void {
        if (accepted.current === uri) {
            return;
        }
        const format = DATABASE_NAME.test(name) ? 'sqlite' : 'csv';
        try {
            void dictionaryStore.importFile(otherApps.accept({ uri, name }), format);
        } catch {
            notify('fileNotPicked');
            return;
        }
        accepted.current = uri;
        navigation.replace('Import');
    }

    return (
        <Page>
            <Message icon="upload-file" tone="brand" title={t('openedFile.question')} help={name} />
            <Card>
                <Text className="text-body text-ink">{t(isBusy ? 'openedFile.busy' : 'openedFile.help')}</Text>
            </Card>
            <View className="gap-2.5">
                <Button variant="filled" label={t('openedFile.import')} disabled={isBusy} onPress={startImport} />
                <Button label={t('app.cancel')} onPress={() => navigation.goBack()} />
            </View>
        </Page>
    );
}
