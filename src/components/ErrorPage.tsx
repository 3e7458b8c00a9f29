import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Button from '@/components/ui/Button';
import Message from '@/components/ui/Message';
import Page from '@/components/ui/Page';

// A whole screen for an error that stopped the app.

/** The space that other screens give to their header. */
const HEADER_HEIGHT = 56;

type Props = { title: string; help: string; error: unknown; onRetry(): void };

/** What went wrong, a retry, and the error's own words to quote in feedback. */
export default function ErrorPage({ title, help, error, onRetry }: Props): ReactNode {
    const { t } = useTranslation();
    const { top } = useSafeAreaInsets();
    return (
        <View className="flex-1 bg-canvas" style={{ paddingTop: top + HEADER_HEIGHT }}>
            <Page>
                <Message icon="error-outline" tone="danger" title={title} help={help} />
                <Button variant="filled" label={t('app.retry')} onPress={onRetry} />
                <Text selectable className="text-center text-caption text-ink-quiet">
                    {String(error)}
                </Text>
            </Page>
        </View>
    );
}
