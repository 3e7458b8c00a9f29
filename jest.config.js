// Plain TypeScript is tested on Node; screens and adapters under both phone presets.

const moduleNameMapper = { '^@/assets/(.*)$': '<rootDir>/assets/$1', '^@/(.*)$': '<rootDir>/src/$1' };
const ES_MODULES = '@exodus/bytes|double-metaphone';

const core = {
    displayName: 'core',
    testEnvironment: 'node',
    testMatch: ['<rootDir>/{src,scripts,test}/**/*.test.ts'],
    testPathIgnorePatterns: ['<rootDir>/src/platform/'],
    moduleNameMapper,
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES})`],
};

module.exports = { projects: [core] };
