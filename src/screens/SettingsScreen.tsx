import { openURL } from 'expo-linking';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import Page from '@/components/ui/Page';
import Radio from '@/components/ui/Radio';
import Row from '@/components/ui/Row';
import RowGroup from '@/components/ui/RowGroup';
import Section from '@/components/ui/Section';
import SwitchRow from '@/components/ui/SwitchRow';
import { useHistory } from '@/context/history-context';
import { useNotify } from '@/context/notice-context';
import { usePreferences } from '@/context/preferences-context';
import { useServices } from '@/context/services-context';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useConfirmation } from '@/hooks/use-confirmation';
import { useShelf } from '@/hooks/use-shelf';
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
        <Section title={t('settings.support')} footnote={footnote}>
            <RowGroup>
                <Row
                    icon="mail-outline"
                    label={t('settings.feedback')}
                    detail={address ?? t('settings.noAddress')}
                    disabled={!address}
                    end={address ? undefined : null}
                    onPress={writeFeedback}
                />
                <Row icon="info-outline" label={t('about.title')} onPress={onOpenAbout} />
            </RowGroup>
        </Section>
    );
}

function DataSection(): ReactNode {
    const { t } = useTranslation();
    const { appDb } = useServices();
    const history = useHistory();
    const notify = useNotify();
    const confirm = useConfirmation();

    async function askToClearHistory(): Promise<void> {
        if (await confirm({ title: t('settings.clearHistoryTitle'), verb: t('settings.clearHistoryVerb') })) {
            history.clear();
        }
    }

    function clearNoteCache(): void {
        clearNotes(appDb).then(
            () => notify('notesCleared'),
            () => notify('notesNotCleared'),
        );
    }

    return (
        <Section title={t('settings.data')}>
            <RowGroup>
                <Row
                    isDestructive
                    icon="history"
                    label={t('settings.clearHistory')}
                    end={null}
                    onPress={askToClearHistory}
                />
                <Row
                    isDestructive
                    icon="delete-outline"
                    label={t('settings.clearNotes')}
                    end={null}
                    onPress={clearNoteCache}
                />
            </RowGroup>
        </Section>
    );
}

/** The Settings screen. */
export default function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
    const { t } = useTranslation();
    const active = useShelf((state) => state.active);
    const { aiEnabled, language, chooseAi, chooseLanguage } = usePreferences();

    return (
        <Page>
            <Section title={t('settings.lookup')} footnote={t('settings.aiHelp')}>
                <RowGroup>
                    <Row
                        icon="menu-book"
                        label={t('dictionaries.title')}
                        detail={summaryOf(active, t)}
                        onPress={() => navigation.navigate('Dictionaries')}
                    />
                    <SwitchRow icon="auto-awesome" label={t('settings.ai')} value={aiEnabled} onChange={chooseAi} />
                </RowGroup>
            </Section>
            <Section title={t('settings.language')}>
                <RowGroup role="radiogroup" aria-label={t('settings.language')}>
                    {LANGUAGES.map(({ code, name }) => (
                        <Row
                            key={code}
                            role="radio"
                            aria-checked={code === language}
                            label={name}
                            end={<Radio checked={code === language} />}
                            onPress={() => chooseLanguage(code)}
                        />
                    ))}
                </RowGroup>
            </Section>
            <DataSection />
            <SupportSection onOpenAbout={() => navigation.navigate('About')} />
        </Page>
    );
}
