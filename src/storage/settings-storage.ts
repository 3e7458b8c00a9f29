import type { KeyValueStore } from '@/models/key-value';

// The settings, one key each. A value that can't be read counts as not set.

export type UiLanguage = 'en' | 'zh';

/** Null means never chosen: the device's language, and the sample. */
export type Settings = { aiEnabled: boolean; uiLanguage: UiLanguage | null; activeDictionaryId: string | null };

const KEY_PREFIX = 'v1/';

/** Reads every setting. Never rejects. */
export async function loadSettings(store: KeyValueStore): Promise<Settings> {
    const read = (name: keyof Settings): Promise<string | null> => store.getItem(KEY_PREFIX + name).catch(() => null);
    const [aiEnabled, uiLanguage, activeDictionaryId] = await Promise.all([
        read('aiEnabled'),
        read('uiLanguage'),
        read('activeDictionaryId'),
    ]);
    return {
        aiEnabled: aiEnabled !== 'false',
        uiLanguage: uiLanguage === 'en' || uiLanguage === 'zh' ? uiLanguage : null,
        activeDictionaryId,
    };
}

/** Saves one setting. */
export function saveSetting<Name extends keyof Settings>(
    store: KeyValueStore,
    name: Name,
    value: NonNullable<Settings[Name]>,
): Promise<void> {
    return store.setItem(KEY_PREFIX + name, String(value));
}
