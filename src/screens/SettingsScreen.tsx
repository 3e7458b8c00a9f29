import { openURL } from 'expo-linking';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import ActionRow from '@/components/ui/ActionRow';
import Page from '@/components/ui/Page';
import Radio from '@/components/ui/Radio';
import RowGroup from '@/components/ui/RowGroup';
import SwitchRow from '@/components/ui/SwitchRow';
import TitledBlock from '@/components/ui/TitledBlock';
import { useHistory } from '@/context/history-context';
import { useNotify } from '@/context/notice-context';
import { usePreferences } from '@/context/preferences-context';
import { useServices } from '@/context/services-context';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useConfirmation } from '@/hooks/use-confirmation';
import { useDictionaries } from '@/hooks/use-dictionaries';
import { summaryOf } from '@/i18n/dictionary-text';
import { LANGUAGES } from '@/i18n/i18n';
import type { ScreenProps } from '@/screens/routes';
import { clearNotes } from '@/storage/note-storage';

// Settings, as grouped rows.

function SupportSection({ onOpenAbout }: { onOpenAbout(): void }): ReactNode {
    const { t } = useTranslation();
    const { supportEmail: address, version } = useServices();
    const [lacksMailApp, setLacksMailApp] = useState(false);
    const footnote = lacksMailApp ? t('settings.noMailApp', { address }) : undefined;
    useAnnouncement(footnote ?? null);

    function writeFeedback(): void {
        const subject = encodeURIComponent(`${t('app.name')} ${version}`);
        openURL(`mailto:${address}?subject=${subject}`).catch(() => setLacksMailApp(true));
    }

    return (
        <TitledBlock title={t('settings.support')} footnote={footnote}>
            <RowGroup>
                <ActionRow
                    icon="mail-outline"
                    label={t('settings.feedback')}
                    detail={address ?? t('settings.noAddress')}
                    disabled={!address}
                    end={address ? undefined : null}
                    onPress={writeFeedback}
                />
                <ActionRow icon="info-outline" label={t('about.title')} onPress={onOpenAbout} />
            </RowGroup>
        </TitledBlock>
    );
}

function DataSection(): ReactNode {
    const { t } = useTranslation();
    const { appDb, noteCalls } = useServices();
    const history = useHistory();
    const notify = useNotify();
    const confirm = useConfirmation();

    async function askToClearHistory(): Promise<void> {
        if (await confirm({ title: t('settings.clearHistoryTitle'), verb: t('settings.clearHistoryVerb') })) {
            history.clear();
        }
    }

    async function clearNoteCache(): Promise<void> {
        await noteCalls.endAll();
        await clearNotes(appDb).then(
            () => notify('notesCleared'),
            () => notify('notesNotCleared'),
        );
    }

    return (
        <TitledBlock title={t('settings.data')}>
            <RowGroup>
                <ActionRow
                    isDestructive
                    icon="history"
                    label={t('settings.clearHistory')}
                    end={null}
                    onPress={askToClearHistory}
                />
                <ActionRow
                    isDestructive
                    icon="delete-outline"
                    label={t('settings.clearNotes')}
                    end={null}
                    onPress={clearNoteCache}
                />
            </RowGroup>
        </TitledBlock>
    );
}

/** The Settings screen. */
export default function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
    const { t } = useTranslation();
    const active = useDictionaries((state) => state.active);
    const { aiEnabled, language, chooseAi, chooseLanguage } = usePreferences();

    return (
        <Page>
            <TitledBlock title={t('settings.lookup')} footnote={t('settings.aiHelp')}>
                <RowGroup>
                    <ActionRow
                        icon="menu-book"
                        label={t('dictionaries.title')}
                        detail={summaryOf(active, t)}
                        onPress={() => navigation.navigate('Dictionaries')}
                    />
                    <SwitchRow icon="auto-awesome" label={t('settings.ai')} value={aiEnabled} onChange={chooseAi} />
                </RowGroup>
            </TitledBlock>
            <TitledBlock title={t('settings.language')}>
                <RowGroup role="radiogroup" aria-label={t('settings.language')}>
                    {LANGUAGES.map(({ code, name }) => (
                        <ActionRow
                            key={code}
                            role="radio"
                            aria-checked={code === language}
                            label={name}
                            end={<Radio checked={code === language} />}
                            onPress={() => chooseLanguage(code)}
                        />
                    ))}
                </RowGroup>
            </TitledBlock>
            <DataSection />
            <SupportSection onOpenAbout={() => navigation.navigate('About')} />
        </Page>
    );
}
