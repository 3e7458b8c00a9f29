const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');
const path = require('node:path');
const resolveForWorklets = require('react-native-worklets/jest/resolver');

// Resolves as Metro does under NativeWind: the interface gets the components that understand `className`.

const STYLED_FOLDERS = ['screens', 'components'].map((folder) => path.join(__dirname, '../../src', folder));
const GESTURES = /^react-native-gesture-handler/;

module.exports = (request, options) => {
    const isStyled =
        path.basename(request) === 'react-native' &&
        STYLED_FOLDERS.some((folder) => options.basedir.startsWith(folder));
    const { defaultResolver } = options;
    return resolveForWorklets(isStyled ? 'react-native-css/components' : request, {
        ...options,
        // Metro reads this library from its source. In its compiled files, the worklets plugin misses the gestures.
        packageFilter: (pkg) =>
            pkg['react-native'] && GESTURES.test(request) ? { ...pkg, main: pkg['react-native'] } : pkg,
        defaultResolver: (name, rest) => resolveForReactNative(name, { ...rest, defaultResolver }),
    });
};
