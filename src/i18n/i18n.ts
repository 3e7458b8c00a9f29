import { getLocales } from 'expo-localization';
import { createInstance, type i18n } from 'i18next';

import { en } from '@/i18n/en/messages';
import { zh } from '@/i18n/zh/messages';
import type { UiLanguage } from '@/storage/settings-storage';

// The interface's two languages.

declare module 'i18next' {
    // eslint-disable-next-line @typescript-eslint/consistent-type-definitions -- only an interface can be augmented
    interface CustomTypeOptions {
        resources: { translation: typeof en };
    }
}

/** Each language, with its name for itself. */
export const LANGUAGES: { code: UiLanguage; name: string }[] = [
    { code: 'zh', name: '中文' },
    { code: 'en', name: 'English' },
];

/** Chinese on a Chinese device, English on any other. */
export function deviceLanguage(): UiLanguage {
    return getLocales()[0].languageCode === 'zh' ? 'zh' : 'en';
}

/** A translator that is ready at once. */
export function createTranslator(language: UiLanguage): i18n {
    const translator = createInstance();
    void translator.init({
        lng: language,
        resources: { en: { translation: en }, zh: { translation: zh } },
        initAsync: false,
        // React Native shows text as text, so there is nothing to escape.
        interpolation: { escapeValue: false },
    });
    return translator;
}
