const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveForWorklets = require('react-native-worklets/jest/resolver');
const path = require('node:path');

// Resolves as Metro does under NativeWind: the interface gets the components that understand `className`.

const STYLED_FOLDERS = ['screens', 'components'].map((folder) => path.join(__dirname, '../../src', folder));

module.exports = (request, options) => {
    const isStyled = request === 'react-native' && STYLED_FOLDERS.some((folder) => options.basedir.startsWith(folder));
    const { defaultResolver } = options;
    return resolveForWorklets(isStyled ? 'react-native-css/components' : request, {
        ...options,
        defaultResolver: (name, rest) => resolveForReactNative(name, { ...rest, defaultResolver }),
    });
};
