const { version } = require('./package.json');

// BUILD_VARIANT gives each kind of build its own name and id, so that all three fit on one phone.
const VARIANTS = {
    development: { idSuffix: '.dev', en: 'Handy Dictionary (Dev)', zh: '手边词典（开发版）' },
    preview: { idSuffix: '.preview', en: 'Handy Dictionary (Preview)', zh: '手边词典（预览版）' },
    production: { idSuffix: '', en: 'Handy Dictionary', zh: '手边词典' },
};

const ECDICT_CSV = 'https://raw.githubusercontent.com/skywind3000/ECDICT/master/ecdict.csv';

const BRAND_BLUE = '#208aef';
const MARK = './assets/icons/mark.png';

// What Expo's template and the libraries would add. A test holds this list against their manifests.
const BLOCKED_PERMISSIONS = [
    'ACCESS_WIFI_STATE',
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
];

// What "Open with" offers the app for. Android calls a file of a kind that it doesn't know, such as .db, a stream.
const OPENED_MIME_TYPES = [
    'text/csv',
    'text/comma-separated-values',
    'application/csv',
    'application/zip',
    'application/x-zip-compressed',
    'application/vnd.sqlite3',
    'application/x-sqlite3',
    'application/octet-stream',
];
const SQLITE_TYPE = 'org.sqlite.v3';
const IOS_DOCUMENTS = {
    CFBundleDocumentTypes: [
        {
            CFBundleTypeName: 'Dictionary',
            CFBundleTypeRole: 'Viewer',
            LSHandlerRank: 'Alternate',
            LSItemContentTypes: [
                'public.comma-separated-values-text',
                'public.zip-archive',
                'public.database',
                SQLITE_TYPE,
            ],
        },
    ],
    UTImportedTypeDeclarations: [
        {
            UTTypeIdentifier: SQLITE_TYPE,
            UTTypeDescription: 'SQLite database',
            UTTypeConformsTo: ['public.database', 'public.data'],
            UTTypeTagSpecification: { 'public.filename-extension': ['db', 'sqlite', 'sqlite3'] },
        },
    ],
    // iOS then hands over a copy, so the app never holds the original.
    LSSupportsOpeningDocumentsInPlace: false,
};

const permission = (name) => `android.permission.${name}`;

/** An address from the environment, or '' if it is not set. */
function addressIn(name, variantName) {
    const address = process.env[name] ?? '';
    if (!address) {
        return '';
    }
    const schemes = variantName === 'development' ? ['https:', 'http:'] : ['https:'];
    const url = URL.canParse(address) ? new URL(address) : null;
    if (!schemes.includes(url?.protocol)) {
        throw new Error(`${name} must be an HTTPS URL. Only BUILD_VARIANT=development takes HTTP.`);
    }
    if (url.username || url.password) {
        throw new Error(`${name} must hold no password: anyone can read it out of the app.`);
    }
    return address;
}

/** The build-time settings, which the app reads through expo-constants. */
function buildSettings(variantName) {
    const aiEndpoint = addressIn('AI_ENDPOINT', variantName);
    const aiModel = process.env.AI_MODEL ?? '';
    if (aiEndpoint && !aiModel) {
        throw new Error('AI_ENDPOINT is set, so AI_MODEL must name the model too.');
    }
    return {
        aiEndpoint,
        aiModel,
        dictionaryUrl: addressIn('DICTIONARY_URL', variantName) || ECDICT_CSV,
        supportEmail: process.env.SUPPORT_EMAIL ?? '',
    };
}

module.exports = () => {
    const variantName = process.env.BUILD_VARIANT || 'production';
    if (!Object.hasOwn(VARIANTS, variantName)) {
        throw new Error(`BUILD_VARIANT must be one of: ${Object.keys(VARIANTS).join(', ')}.`);
    }
    const variant = VARIANTS[variantName];
    const id = `app.handydictionary${variant.idSuffix}`;
    const named = (name) => ({ ios: { CFBundleDisplayName: name }, android: { app_name: name } });

    return {
        name: variant.en,
        slug: 'handy-dictionary',
        scheme: 'handydictionary',
        version,
        orientation: 'portrait',
        userInterfaceStyle: 'automatic',
        icon: './assets/icons/icon.png',
        locales: { en: named(variant.en), 'zh-Hans': named(variant.zh) },
        ios: {
            bundleIdentifier: id,
            infoPlist: {
                CFBundleAllowMixedLocalizations: true,
                ITSAppUsesNonExemptEncryption: false,
                ...IOS_DOCUMENTS,
            },
        },
        android: {
            package: id,
            adaptiveIcon: { backgroundColor: BRAND_BLUE, foregroundImage: MARK, monochromeImage: MARK },
            allowBackup: false,
            permissions: ['INTERNET', 'ACCESS_NETWORK_STATE'].map(permission),
            blockedPermissions: BLOCKED_PERMISSIONS.map(permission),
            intentFilters: [
                {
                    action: 'VIEW',
                    category: ['DEFAULT'],
                    data: OPENED_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
                },
            ],
        },
        web: { output: 'single', favicon: './assets/icons/favicon.png' },
        plugins: [
            ['expo-splash-screen', { image: MARK, imageWidth: 240, backgroundColor: BRAND_BLUE }],
            // iOS 27 stops an app that has no scene manifest.
            ['expo-build-properties', { ios: { enableSceneSupport: true } }],
            // Its iOS share extension stays off: that needs an app group.
            ['expo-sharing', { android: { enabled: true, singleShareMimeTypes: ['text/plain'] } }],
            './plugins/with-no-backup',
        ],
        experiments: { reactCompiler: true },
        extra: buildSettings(variantName),
    };
};
