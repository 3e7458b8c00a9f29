import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { reloadAppAsync } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { i18n } from 'i18next';
import { useCallback, useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { createCallGroup } from '@/ai/call-group';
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
import { closingOnFailure } from '@/platform/expo-sql';
import { watchOffline } from '@/platform/network';
import { connectOtherApps } from '@/platform/other-apps';
import { declareLanguage } from '@/platform/page-language';
import AppStack from '@/screens/AppStack';
import { loadHistory, type HistoryItem } from '@/storage/history-storage';
import { loadSettings } from '@/storage/settings-storage';
import { loadFonts } from '@/styles/fonts';

// Providers and wiring: the only file that knows the platform's adapters.

/** What belongs to the process. Android mounts the app again in the same one when the font size or language changes. */
type Session = { services: Services; queryClient: QueryClient };

/** What one mount starts from. */
type Mount = Session & { history: HistoryItem[]; aiEnabled: boolean };

type Props = { joinSession(): Promise<Session> };

/** Notes are cached in SQLite and retried by their service, and react-query must not wait for a network. */
const QUERY_OPTIONS = { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 } as const;

void SplashScreen.preventAutoHideAsync();

async function openSession(): Promise<Session> {
    const storage = await openDeviceStorage();
    const { appDb, store, folder } = storage;
    const dictionaryStore = await closingOnFailure(appDb, () => openDictionaryStore(storage));
    const { aiEndpoint: endpoint, aiModel: model, dictionaryUrl, supportEmail, version } = buildSettings;
    return {
        services: {
            dictionaryStore,
            appDb,
            store,
            limits: folder.limits,
            noteService: endpoint ? createHttpNoteService({ endpoint, model }) : null,
            noteCalls: createCallGroup(),
            dictionaryUrl,
            supportEmail,
            version,
            otherApps: connectOtherApps(),
            pickFile,
            watchOffline,
        },
        queryClient: new QueryClient({ defaultOptions: { queries: QUERY_OPTIONS } }),
    };
}

/** Reads the history and settings as they are now, which an earlier mount may have changed. */
async function prepareMount(joining: Promise<Session>, translator: i18n): Promise<Mount> {
    const [session] = await Promise.all([joining, loadFonts()]);
    const { store } = session.services;
    const [history, settings] = await Promise.all([loadHistory(store), loadSettings(store)]);
    await translator.changeLanguage(settings.uiLanguage ?? deviceLanguage());
    return { ...session, history, aiEnabled: settings.aiEnabled };
}

/** Stands in for a screen that failed to draw. Its retry starts again from Search, and nothing is reported anywhere. */
function Crashed({ error, resetErrorBoundary }: FallbackProps): ReactNode {
    const { t } = useTranslation();
    return (
        <ErrorPage title={t('app.crashed')} help={t('app.crashedHelp')} error={error} onRetry={resetErrorBoundary} />
    );
}

function Launch({ joinSession, translator }: Props & { translator: i18n }): ReactNode {
    const {
        t,
        i18n: { language },
    } = useTranslation();
    useEffect(() => declareLanguage(language), [language]);
    const startUp = useStartUp(useCallback(() => prepareMount(joinSession(), translator), [joinSession, translator]));

    useEffect(() => {
        if (startUp.state !== 'starting') {
            SplashScreen.hide();
        }
    }, [startUp.state]);

    if (startUp.state === 'starting') {
        return null;
    }
    if (startUp.state === 'failed') {
        // A reload, because a browser's SQLite worker doesn't recover from a failed start.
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

function App({ joinSession }: Props): ReactNode {
    const [translator] = useState(() => createTranslator(deviceLanguage()));
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                {/* Preloading the keyboard on iOS would take the focus from the search box. */}
                <KeyboardProvider preload={false}>
                    <I18nextProvider i18n={translator}>
                        <ActionSheetProvider>
                            <Launch joinSession={joinSession} translator={translator} />
                        </ActionSheetProvider>
                    </I18nextProvider>
                </KeyboardProvider>
            </SafeAreaProvider>
            <StatusBar style="auto" />
        </GestureHandlerRootView>
    );
}

/** Makes the app's root, once a process. However often that is mounted, storage is opened once and an import goes on. */
export default function createApp(): ComponentType {
    let session: Promise<Session> | null = null;
    function joinSession(): Promise<Session> {
        session ??= openSession().catch((error: unknown) => {
            session = null;
            throw error;
        });
        return session;
    }
    return function Root(): ReactNode {
        return <App joinSession={joinSession} />;
    };
}
