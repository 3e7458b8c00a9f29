const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// The folders of src/, top to bottom. A folder imports only from the lines after its own.
const LAYERS = [
    ['screens'],
    ['components'],
    ['hooks'],
    ['context'],
    ['styles'],
    ['i18n'],
    ['platform'],
    ['dictionaries'],
    ['importing', 'lookup'],
    ['dictionary-file'],
    ['storage'],
    ['ai'],
    ['models'],
];
const PLAIN = ['dictionaries', 'importing', 'lookup', 'dictionary-file', 'storage', 'ai', 'models'];
const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];

const RELATIVE = { group: ['../*'], message: 'Import across folders with @/.' };
const NODE = { group: ['node:*', 'better-sqlite3'], message: 'Phones have no Node.' };
const FRAMEWORKS = {
    group: ['react', 'react-*', '@react-*/*', 'expo', 'expo-*', '@expo/*', '@tanstack/*'],
    message: 'This folder is plain TypeScript, shared with the dict command.',
};
const NAVIGATION = { group: ['@react-navigation/*'], message: 'Only screens navigate.' };

/** The import rule for one folder of src/. */
function importsOf(folder, above) {
    const closed = new Set([...above, 'platform', 'App']);
    closed.delete(folder);
    const patterns = [
        RELATIVE,
        NODE,
        {
            group: [...closed].flatMap((name) => [`@/${name}`, `@/${name}/*`]),
            message: 'Imports point down, and only App.tsx imports platform/.',
        },
        ...(PLAIN.includes(folder) ? [FRAMEWORKS] : []),
        ...(folder === 'screens' ? [] : [NAVIGATION]),
    ];
    return { files: [`src/${folder}/**`], ignores: TESTS, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const missingOnHermes = (names) => names.map((name) => ({ ...name, message: 'Hermes lacks it.' }));

module.exports = defineConfig([
    { ignores: ['dist', 'build', 'android', 'ios', '.expo', 'test-results'] },
    expoConfig,
    {
        rules: {
            curly: ['error', 'all'],
            'import/order': [
                'error',
                {
                    groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
                    pathGroups: [{ pattern: '@/**', group: 'internal' }],
                    pathGroupsExcludedImportTypes: [],
                    'newlines-between': 'always',
                    alphabetize: { order: 'asc', caseInsensitive: true },
                },
            ],
        },
    },
    {
        files: ['{src,scripts}/**/*.{ts,tsx}'],
        ignores: TESTS,
        rules: {
            '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
            '@typescript-eslint/no-explicit-any': 'error',
            '@typescript-eslint/consistent-type-definitions': ['error', 'type'],
        },
    },
    ...LAYERS.flatMap((layer, depth) => layer.map((folder) => importsOf(folder, LAYERS.slice(0, depth + 1).flat()))),
    {
        files: ['src/**'],
        ignores: TESTS,
        rules: {
            'no-restricted-globals': ['error', ...missingOnHermes([{ name: 'Buffer' }, { name: 'crypto' }])],
            'no-restricted-properties': [
                'error',
                ...missingOnHermes([
                    { property: 'toSorted' },
                    { object: 'Array', property: 'fromAsync' },
                    { object: 'Object', property: 'groupBy' },
                    { object: 'Map', property: 'groupBy' },
                    { object: 'Intl', property: 'PluralRules' },
                    { object: 'Intl', property: 'Segmenter' },
                    { object: 'AbortSignal', property: 'any' },
                    { object: 'AbortSignal', property: 'timeout' },
                    { property: 'throwIfAborted' },
                ]),
            ],
        },
    },
    { files: ['*.js', 'plugins/**', 'scripts/**'], languageOptions: { globals: globals.node } },
    { files: TESTS, languageOptions: { globals: { ...globals.node, ...globals.jest } } },
]);
