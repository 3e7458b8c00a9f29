import {
    DarkTheme,
    DefaultTheme,
    NavigationContainer,
    useNavigationContainerRef,
    type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, useColorScheme, View } from 'react-native';

import NoticeBar from '@/components/NoticeBar';
import IconButton from '@/components/ui/IconButton';
import { useNotice } from '@/context/notice-context';
import { useDictionaries } from '@/hooks/use-dictionaries';
import { useStayAwake } from '@/hooks/use-stay-awake';
import AboutScreen from '@/screens/AboutScreen';
import DictionariesScreen from '@/screens/DictionariesScreen';
import EntryScreen from '@/screens/EntryScreen';
import ImportScreen from '@/screens/ImportScreen';
import MatchesScreen from '@/screens/MatchesScreen';
import OpenedFileScreen from '@/screens/OpenedFileScreen';
import type { Routes, ScreenProps } from '@/screens/routes';
import SearchScreen from '@/screens/SearchScreen';
import SettingsScreen from '@/screens/SettingsScreen';
import { useArrivals } from '@/screens/use-arrivals';
import { useImportNotice } from '@/screens/use-import-notice';
import { usePalette } from '@/styles/palette';

// The stack of screens with their headers, and what stays with the user across all of them.

const Stack = createNativeStackNavigator<Routes>();

type OptionsOf = (props: Pick<ScreenProps<keyof Routes>, 'navigation'>) => NativeStackNavigationOptions;

/** Phones pad their headers; a browser's has no padding. */
const HEADER_BUTTON = Platform.OS === 'web' ? 'px-1.5' : '';

function StayAwake(): null {
    const isWorking = useDictionaries(
        ({ job, upgrades }) =>
            job?.state === 'running' || Object.values(upgrades).some((upgrade) => upgrade?.state === 'running'),
    );
    useStayAwake(isWorking);
    return null;
}

function Notices(): ReactNode {
    return <NoticeBar notice={useNotice()} />;
}

function HeaderButton(props: Parameters<typeof IconButton>[0]): ReactNode {
    return (
        <View className={HEADER_BUTTON}>
            <IconButton tone="ink" {...props} />
        </View>
    );
}

function useNavigationTheme(): Theme {
    const { canvas, ink, brand, line } = usePalette();
    const base = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
    return {
        ...base,
        colors: { ...base.colors, background: canvas, card: canvas, text: ink, primary: brand, border: line },
    };
}

/** Every screen of the app. */
export default function AppStack(): ReactNode {
    const { t } = useTranslation();
    const theme = useNavigationTheme();
    const activeId = useDictionaries((state) => state.active.id);
    const container = useNavigationContainerRef<Routes>();
    const [isReady, setReady] = useState(false);
    useArrivals(isReady ? container : null);
    useImportNotice(isReady ? container : null);

    const shared: OptionsOf = ({ navigation }) => ({
        headerTitleAlign: 'center',
        headerTitleStyle: {
            fontFamily: Platform.select({ android: 'sans-serif', default: 'System' }),
            fontSize: 17,
            fontWeight: '600',
        },
        headerShadowVisible: false,
        headerTintColor: theme.colors.text,
        headerBackButtonDisplayMode: 'minimal',
        // Phones keep their own back button. The browser's stand-in for it is small and speaks only English.
        ...(Platform.OS === 'web' && {
            headerLeft: ({ canGoBack }) =>
                canGoBack && <HeaderButton name="arrow-back" label={t('app.back')} onPress={navigation.goBack} />,
        }),
    });
    const search: OptionsOf = ({ navigation }) => ({
        title: t('app.name'),
        headerRight: () => (
            <HeaderButton
                name="settings"
                label={t('settings.title')}
                testID="open-settings"
                onPress={() => navigation.navigate('Settings')}
            />
        ),
    });
    const answer =
        (title: string): OptionsOf =>
        ({ navigation }) => ({
            title,
            headerRight: () => (
                <HeaderButton
                    name="search"
                    label={t('entry.newSearch')}
                    onPress={() => navigation.popTo('Search', { startedAt: Date.now() })}
                />
            ),
        });

    return (
        <View className="flex-1 bg-canvas">
            <NavigationContainer
                ref={container}
                onReady={() => setReady(true)}
                theme={theme}
                documentTitle={{ formatter: () => t('app.name') }}
            >
                <Stack.Navigator screenOptions={shared}>
                    <Stack.Screen
                        name="Search"
                        component={SearchScreen}
                        options={search}
                        listeners={{ blur: Keyboard.dismiss }}
                    />
                    {/* A new key closes these screens, so that Back never shows the previous dictionary's words. */}
                    <Stack.Group navigationKey={activeId}>
                        <Stack.Screen name="Entry" component={EntryScreen} options={answer(t('entry.title'))} />
                        <Stack.Screen name="Matches" component={MatchesScreen} options={answer(t('result.title'))} />
                    </Stack.Group>
                    <Stack.Screen
                        name="Dictionaries"
                        component={DictionariesScreen}
                        options={{ title: t('dictionaries.title') }}
                    />
                    <Stack.Screen name="Import" component={ImportScreen} options={{ title: t('job.title') }} />
                    <Stack.Screen
                        name="OpenedFile"
                        component={OpenedFileScreen}
                        options={{ title: t('openedFile.title') }}
                    />
                    <Stack.Screen name="Settings" component={SettingsScreen} options={{ title: t('settings.title') }} />
                    <Stack.Screen name="About" component={AboutScreen} options={{ title: t('about.title') }} />
                </Stack.Navigator>
            </NavigationContainer>
            <Notices />
            <StayAwake />
        </View>
    );
}
