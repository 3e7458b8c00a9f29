import { createContext, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotify } from '@/context/notice-context';
import { useRequired } from '@/context/required-context';
import { useServices } from '@/context/services-context';
import { saveSetting, type UiLanguage } from '@/storage/settings-storage';

// The AI switch and the language. A choice that can't be saved is taken back, with a notice.

type Preferences = {
    aiEnabled: boolean;
    language: UiLanguage;
    chooseAi(enabled: boolean): void;
    chooseLanguage(language: UiLanguage): void;
};

const PreferencesContext = createContext<Preferences | null>(null);

/** Provides the preferences. The language itself is held by i18next. */
export function PreferencesProvider({ storedAi, children }: PropsWithChildren<{ storedAi: boolean }>): ReactNode {
    const { store, noteCalls } = useServices();
    const notify = useNotify();
    const { i18n } = useTranslation();
    const [aiEnabled, setAiEnabled] = useState(storedAi);

    const preferences: Preferences = {
        aiEnabled,
        language: i18n.language as UiLanguage,
        chooseAi(enabled) {
            // The switch has already moved under the finger, so it is set first and saved after.
            setAiEnabled(enabled);
            if (!enabled) {
                void noteCalls.endAll();
            }
            saveSetting(store, 'aiEnabled', enabled).catch(() => {
                setAiEnabled(!enabled);
                notify('settingNotSaved');
            });
        },
        chooseLanguage(language) {
            saveSetting(store, 'uiLanguage', language).then(
                () => i18n.changeLanguage(language),
                () => notify('settingNotSaved'),
            );
        },
    };
    return <PreferencesContext value={preferences}>{children}</PreferencesContext>;
}

/** The user's preferences, and the ways to change them. */
export function usePreferences(): Preferences {
    return useRequired(PreferencesContext);
}
