import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { reloadAppAsync } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { i18n } from 'i18next';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { createHttpNoteService } from '@/ai/http-note-service';
import ErrorPage from '@/components/ErrorPage';
import { HistoryProvider } from '@/context/history-context';
import { NoticeProvider } from '@/context/notice-context';
import { PreferencesProvider } from '@/context/preferences-context';
import { ServicesContext, type Services } from '@/context/services-context';
import { openDictionaryStore } from '@/dictionaries/dictionary-store';
import { useStartUp } from '@/hooks/use-start-up';
import { createTranslator, deviceLanguage } from '@/i18n/i18n';
import { buildSettings } from '@/platform/build-settings';
import { openDeviceStorage } from '@/platform/device-storage';
import { pickFile } from '@/platform/document-picker';
import { watchOffline } from '@/platform/network';
import { declareLanguage } from '@/platform/page-language';
import AppStack from '@/screens/AppStack';
import { loadHistory, type HistoryItem } from '@/storage/history-storage';
import { loadSettings } from '@/storage/settings-storage';
import { loadFonts } from '@/styles/fonts';

// Providers and wiring: the only file that knows the platform's adapters.

type Session = { services: Services; queryClient: QueryClient; history: HistoryItem[]; aiEnabled: boolean };

/** Notes are cached in SQLite and retried by their service, and react-query must not wait for a network. */
const QUERY_OPTIONS = { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 } as const;

void SplashScreen.preventAutoHideAsync();

async function openSession(translator: i18n): Promise<Session> {
    const [storage] = await Promise.all([openDeviceStorage(), loadFonts()]);
    const { appDb, store, folder } = storage;
    const [dictionaryStore, history, settings] = await Promise.all([
        openDictionaryStore(storage),
        loadHistory(store),
        loadSettings(store),
    ]);
    await translator.changeLanguage(settings.uiLanguage ?? deviceLanguage());

    const { aiEndpoint: endpoint, aiModel: model, dictionaryUrl, supportEmail, version } = buildSettings;
    const noteService = endpoint ? createHttpNoteService({ endpoint, model }) : null;
    return {
        services: {
            dictionaryStore,
            appDb,
            store,
            limits: folder.limits,
            noteService,
            dictionaryUrl,
            supportEmail,
            version,
            pickFile,
            watchOffline,
        },
        queryClient: new QueryClient({ defaultOptions: { queries: QUERY_OPTIONS } }),
        history,
        aiEnabled: settings.aiEnabled,
    };
}

/** Stands in for a screen that failed to draw. Its retry starts again from Search, and nothing is reported anywhere. */
function Crashed({ error, resetErrorBoundary }: FallbackProps): ReactNode {
    const { t } = useTranslation();
    return (
        <ErrorPage title={t('app.crashed')} help={t('app.crashedHelp')} error={error} onRetry={resetErrorBoundary} />
    );
}

function Launch({ translator }: { translator: i18n }): ReactNode {
    const {
        t,
        i18n: { language },
    } = useTranslation();
    useEffect(() => declareLanguage(language), [language]);
    const startUp = useStartUp(useCallback(() => openSession(translator), [translator]));

    useEffect(() => {
        if (startUp.state !== 'starting') {
            SplashScreen.hide();
        }
    }, [startUp.state]);

    if (startUp.state === 'starting') {
        return null;
    }
    if (startUp.state === 'failed') {
        // Only a reload lets go of what the failed start had opened.
        const help = t(Platform.OS === 'web' ? 'app.notStartedHelpWeb' : 'app.notStartedHelp');
        return (
            <ErrorPage title={t('app.notStarted')} help={help} error={startUp.error} onRetry={() => reloadAppAsync()} />
        );
    }
    const { services, queryClient, history, aiEnabled } = startUp.value;
    return (
        <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
                <NoticeProvider>
                    <PreferencesProvider storedAi={aiEnabled}>
                        <HistoryProvider stored={history}>
                            <ErrorBoundary FallbackComponent={Crashed}>
                                <AppStack />
                            </ErrorBoundary>
                        </HistoryProvider>
                    </PreferencesProvider>
                </NoticeProvider>
            </QueryClientProvider>
        </ServicesContext>
    );
}

/** The app. */
export default function App(): ReactNode {
    const [translator] = useState(() => createTranslator(deviceLanguage()));
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                {/* Preloading the keyboard on iOS would take the focus from the search box. */}
                <KeyboardProvider preload={false}>
                    <I18nextProvider i18n={translator}>
                        <ActionSheetProvider>
                            <Launch translator={translator} />
                        </ActionSheetProvider>
                    </I18nextProvider>
                </KeyboardProvider>
            </SafeAreaProvider>
            <StatusBar style="auto" />
        </GestureHandlerRootView>
    );
}
