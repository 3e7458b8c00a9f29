import { ActionSheetIOS, DeviceEventEmitter } from 'react-native';

import { createStandInNoteService } from '@/ai/stand-in-note-service';

// What is around the app in a screen test: the device's language and network, the build, and the AI service.

/** Fresh for each test. Change it before the launch. */
export const surroundings = {};

export function setOnline(online) {
    surroundings.connection = { type: online ? 'wifi' : 'none', isConnected: online };
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', surroundings.connection);
}

export function setTheme(theme) {
    surroundings.theme = theme;
    DeviceEventEmitter.emit('themeChanged');
}

beforeEach(() => {
    Object.assign(surroundings, {
        language: 'en',
        theme: 'light',
        ai: createStandInNoteService(),
        build: {
            aiEndpoint: 'https://ai.example',
            aiModel: 'm',
            dictionaryUrl: 'https://files.example/ecdict.csv',
            supportEmail: 'support@example.com',
            version: '1.2.3',
        },
        wakeLocks: new Set(),
        /** Android's Activity: null while it is being recreated. */
        activity: { keepsScreenOn: false },
        /** The sheet that iOS is showing. */
        sheet: null,
    });
    setOnline(true);
});

ActionSheetIOS.showActionSheetWithOptions = (options, choose) => {
    surroundings.sheet = { ...options, choose };
};
