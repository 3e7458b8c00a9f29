import 'react-native-gesture-handler/jestSetup';

// Replaces the native side of the modules that only the screens use. Tests steer them through `surroundings`.

const mockSurroundings = () => jest.requireActual('./surroundings').surroundings;

jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: mockSurroundings().language }] }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('../../node_modules/expo-keep-awake/src/ExpoKeepAwake', () =>
    jest.requireActual('./native/keep-awake').keepAwakeModule(mockSurroundings),
);
jest.mock('../../node_modules/@react-native-community/netinfo/lib/commonjs/internal/nativeModule', () => ({
    configure() {},
    addListener() {},
    removeListeners() {},
    getCurrentState: async () => mockSurroundings().connection,
}));
jest.mock('react-native/Libraries/Utilities/useColorScheme', () => {
    function subscribe(listener) {
        const subscription = jest
            .requireActual('react-native')
            .DeviceEventEmitter.addListener('themeChanged', listener);
        return () => subscription.remove();
    }
    return {
        __esModule: true,
        default: () => jest.requireActual('react').useSyncExternalStore(subscribe, () => mockSurroundings().theme),
    };
});
