import { TextDecoder } from 'node:util';

// Replaces the native side of the modules that the adapters use, and where it can leaves their JavaScript to run.

// On Hermes the decoding library takes a path of its own; on Node it needs Node's decoder, not Expo's.
Object.defineProperty(globalThis, 'TextDecoder', { value: TextDecoder, configurable: true, writable: true });

const mockDefault = (value) => ({ __esModule: true, default: value });

jest.mock('../../node_modules/expo-sqlite/build/ExpoSQLite', () =>
    mockDefault(jest.requireActual('./native/sqlite').sqliteModule),
);
jest.mock('../../node_modules/expo-sqlite/build/SQLiteDevToolsClient', () => ({
    registerDatabaseForDevToolsAsync() {},
    unregisterDatabaseForDevToolsAsync() {},
}));
jest.mock('../../node_modules/expo-file-system/src/ExpoFileSystem', () =>
    mockDefault(jest.requireActual('./native/file-system').fileSystemModule),
);
jest.mock('expo-file-system/legacy', () => jest.requireActual('./native/file-system').legacyFileSystemModule);
jest.mock('expo-linking', () => jest.requireActual('./native/other-apps').linkingModule);
jest.mock('../../node_modules/expo-sharing/build/SharingNativeModule', () =>
    mockDefault(jest.requireActual('./native/other-apps').sharingModule),
);
jest.mock('../../node_modules/expo-document-picker/build/ExpoDocumentPicker', () =>
    mockDefault(jest.requireActual('./native/document-picker').documentPickerModule),
);

jest.mock('@/assets/sample.db', () => 'sample.db');
jest.mock('expo-asset', () => {
    const actual = jest.requireActual('expo-asset');
    // `require`, so that a test can mock that module and run on another sample.
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    const localUri = jest.requireActual('./native/file-system').uriOf(require('./test-sample').TEST_SAMPLE);
    const fromModule = actual.Asset.fromModule;
    actual.Asset.fromModule = (id) =>
        id === 'sample.db' ? { downloadAsync: async () => ({ localUri }) } : fromModule(id);
    return actual;
});

jest.mock('@react-native-async-storage/async-storage', () => {
    const { device } = jest.requireActual('./native/device');
    return mockDefault({
        getItem: async (key) => device.items.get(key) ?? null,
        setItem: async (key, value) => void device.items.set(key, value),
    });
});
