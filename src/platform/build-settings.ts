import Constants from 'expo-constants';

// What app.config.js read from the environment when the app was built.

export type BuildSettings = {
    aiEndpoint: string | null;
    aiModel: string;
    dictionaryUrl: string;
    supportEmail: string | null;
    version: string;
};

const extra: Partial<Record<keyof BuildSettings, string>> = Constants.expoConfig?.extra ?? {};

export const buildSettings: BuildSettings = {
    aiEndpoint: extra.aiEndpoint || null,
    aiModel: extra.aiModel ?? '',
    dictionaryUrl: extra.dictionaryUrl ?? '',
    supportEmail: extra.supportEmail || null,
    version: Constants.expoConfig?.version ?? '',
};
