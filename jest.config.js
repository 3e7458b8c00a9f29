// Plain TypeScript is tested on Node; screens and adapters under both phone presets.

// The tests have a small sample of their own, which `globalSetup` builds.
const moduleNameMapper = { '^@/assets/(sample.*)$': '<rootDir>/build/test-sample/$1', '^@/(.*)$': '<rootDir>/src/$1' };
const ES_MODULES = '@exodus/bytes';

const core = {
    displayName: 'core',
    testEnvironment: 'node',
    testMatch: ['<rootDir>/{src,scripts,test}/**/*.test.ts'],
    testPathIgnorePatterns: ['<rootDir>/src/platform/'],
    moduleNameMapper,
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES})`],
};

const phone = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx', '<rootDir>/src/platform/**/*.test.ts'],
    resolver: '<rootDir>/test/support/resolver.js',
    globalSetup: '<rootDir>/test/support/interface-styles.js',
    setupFiles: ['<rootDir>/test/support/native-modules.ts', '<rootDir>/test/support/interface-modules.ts'],
    moduleNameMapper,
    transformIgnorePatterns: [
        `/node_modules/(?!react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|${ES_MODULES})`,
        '/node_modules/react-native-reanimated/plugin/',
        '/node_modules/@react-native/babel-preset/',
        '/node_modules/react-native-css/dist/commonjs/',
    ],
});

module.exports = {
    globalSetup: '<rootDir>/test/support/build-test-sample.js',
    projects: [core, phone('ios'), phone('android')],
};
