import { DeviceEventEmitter, Platform } from 'react-native';

import { device } from './device';

// expo-linking, and expo-sharing's native module, as their Kotlin and Swift behave.

export const linkingModule = {
    openURL: jest.fn(),
    getLinkingURL: () => device.linkingUrl,
    clearInitialURL: () => void (device.linkingUrl = null),
    addEventListener: (type, listener) => DeviceEventEmitter.addListener(type, listener),
};

export const sharingModule = {
    getSharedPayloads() {
        if (Platform.OS === 'ios') {
            throw new Error('The app has no app group');
        }
        const value = device.sharedText;
        const shareType = /^https?:\S+$/.test(value) ? 'url' : 'text';
        return value === null ? [] : [{ value, shareType, mimeType: 'text/plain' }];
    },
    /** On a phone this requests any text that looks like an address. */
    getResolvedSharedPayloadsAsync: jest.fn(),
    clearSharedPayloads: () => void (device.sharedText = null),
};

/** Opens an address with the app. One that is showing gets an event; any other finds it when it mounts. */
export function sendUrl(url) {
    device.linkingUrl = url;
    if (DeviceEventEmitter.listenerCount('url') === 0 && Platform.OS === 'android') {
        device.activityUrl = url;
    }
    DeviceEventEmitter.emit('url', { url });
}

/** Shares text with the app on Android. */
export function sendText(text) {
    device.sharedText = text;
    DeviceEventEmitter.emit('url', { url: 'handydictionary://expo-sharing' });
}
