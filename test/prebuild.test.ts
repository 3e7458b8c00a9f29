import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

import { scratchFolder } from './support/scratch';

// What prebuild writes for both platforms. It only writes files, and needs neither SDK.

const ROOT = join(__dirname, '..');
const MODULES = join(ROOT, 'node_modules');
const project = scratchFolder();

const read = (path) => readFileSync(join(project, path), 'utf8');
const permissionsIn = (manifest) =>
    [...manifest.matchAll(/<uses-permission[^>]*?android:name="([^"]+)"[^>]*>/g)].map(([tag, name]) => ({
        name,
        removed: tag.includes('tools:node="remove"'),
    }));

beforeAll(() => {
    for (const path of ['package.json', 'app.config.js', 'plugins', 'assets/icons']) {
        cpSync(join(ROOT, path), join(project, path), { recursive: true });
    }
    symlinkSync(MODULES, join(project, 'node_modules'), 'junction');
    execFileSync(process.execPath, [join(MODULES, 'expo/bin/cli'), 'prebuild', '--no-install'], {
        cwd: project,
        env: {
            ...process.env,
            BUILD_VARIANT: 'production',
            AI_ENDPOINT: '',
            CI: '1',
            EXPO_OFFLINE: '1',
            EXPO_NO_TELEMETRY: '1',
        },
        stdio: 'pipe',
    });
}, 120_000);

test('Android keeps two network permissions, whatever the libraries ask for', () => {
    const packages = readdirSync(MODULES).flatMap((name) =>
        name.startsWith('@') ? readdirSync(join(MODULES, name)).map((inner) => join(name, inner)) : name,
    );
    const manifests = packages
        .flatMap((name) => ['android', 'ReactAndroid'].map((folder) => join(MODULES, name, folder, 'src/main')))
        .filter(existsSync)
        .flatMap((folder) =>
            readdirSync(folder)
                .filter((name) => name.startsWith('AndroidManifest'))
                .map((name) => join(folder, name)),
        );
    const asked = manifests.flatMap((path) => permissionsIn(readFileSync(path, 'utf8')));
    expect(asked.map(({ name }) => name)).toContain('android.permission.ACCESS_WIFI_STATE');

    const own = permissionsIn(read('android/app/src/main/AndroidManifest.xml'));
    const blocked = own.filter(({ removed }) => removed).map(({ name }) => name);
    const granted = new Set([...own, ...asked].map(({ name }) => name).filter((name) => !blocked.includes(name)));
    expect([...granted].sort()).toEqual(['android.permission.ACCESS_NETWORK_STATE', 'android.permission.INTERNET']);
});

test('Android neither backs up nor transfers the data', () => {
    const manifest = read('android/app/src/main/AndroidManifest.xml');
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain('android:dataExtractionRules="@xml/no_backup"');
    expect(read('android/app/src/main/res/xml/no_backup.xml')).toMatch(
        /<device-transfer>.*<exclude domain="file" path="\." \/>/,
    );
});

test('iOS excludes the data from iCloud at launch, and asks for no permission', () => {
    expect(read('ios/HandyDictionary/AppDelegate.swift')).toMatch(
        /didFinishLaunchingWithOptions[^}]*documentDirectory, \.applicationSupportDirectory[^}]*isExcludedFromBackup = true/,
    );
    expect(read('ios/HandyDictionary/Info.plist')).not.toMatch(/UsageDescription|UIFileSharingEnabled/);
});

test('both platforms have the name in Chinese', () => {
    expect(read('ios/HandyDictionary/Supporting/zh-Hans.lproj/InfoPlist.strings')).toContain('手边词典');
    expect(read('android/app/src/main/res/values-b+zh+Hans/strings.xml')).toContain('手边词典');
});

test('iOS starts from a scene, as iOS 27 demands', () => {
    expect(read('ios/HandyDictionary/Info.plist')).toMatch(/UIApplicationSceneManifest[^]*EXExpoAppSceneDelegate/);
    const delegate = read('ios/HandyDictionary/AppDelegate.swift');
    expect(delegate).toContain('ExpoReactNativeFactoryProvider');
    expect(delegate).not.toContain('startReactNative');
});

test('Android takes the link, shared text and dictionary files, and only the link from a web page', () => {
    const filters = read('android/app/src/main/AndroidManifest.xml').match(/<intent-filter[^]*?<\/intent-filter>/g);
    const filterWith = (text) => filters.find((filter) => filter.includes(text));
    expect(filterWith('android:scheme="handydictionary"')).toMatch(/action\.VIEW[^]*category\.BROWSABLE/);
    expect(filterWith('action.SEND"').match(/mimeType="[^"]+"/g)).toEqual(['mimeType="text/plain"']);
    for (const type of ['text/csv', 'text/comma-separated-values', 'application/zip', 'application/octet-stream']) {
        const filter = filterWith(`android:scheme="content" android:mimeType="${type}"`);
        expect(filter).toContain('action.VIEW');
        expect(filter).not.toMatch(/BROWSABLE|scheme="(?!content)/);
    }
    expect(read('android/app/src/main/res/values/strings.xml')).toMatch(/"share_into_scheme"[^>]*>handydictionary</);
});

test('iOS takes the link and copies of dictionary files, with no share extension', () => {
    const plist = read('ios/HandyDictionary/Info.plist');
    expect(plist).toMatch(/CFBundleURLSchemes<\/key>\s*<array>\s*<string>handydictionary</);
    expect(plist).toMatch(/LSSupportsOpeningDocumentsInPlace<\/key>\s*<false\/>/);
    const [, opened] = /LSItemContentTypes<\/key>([^]*?)<\/array>/.exec(plist);
    const [, database] = /UTTypeIdentifier<\/key>\s*<string>([^<]+)/.exec(plist);
    for (const type of ['public.comma-separated-values-text', 'public.zip-archive', database]) {
        expect(opened).toContain(`>${type}<`);
    }
    expect(plist).toMatch(/public\.filename-extension<\/key>\s*<array>\s*<string>db</);
    expect(read('ios/HandyDictionary.xcodeproj/project.pbxproj')).not.toContain('expo-sharing-extension');
    expect(read('ios/HandyDictionary/HandyDictionary.entitlements')).not.toContain('application-groups');
});
