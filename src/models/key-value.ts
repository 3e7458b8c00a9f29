// The part of AsyncStorage that holds history and settings.

export type KeyValueStore = {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
};
