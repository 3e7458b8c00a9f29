const { AndroidConfig, withAndroidManifest, withAppDelegate, withDangerousMod } = require('expo/config-plugins');
const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

// Keeps the app's data on the device: history and notes show which words were looked up, and a
// dictionary would fill the user's cloud quota.

// Databases are under Documents, and AsyncStorage under Application Support.
const SWIFT = `
    for place in [FileManager.SearchPathDirectory.documentDirectory, .applicationSupportDirectory] {
      if var folder = try? FileManager.default.url(for: place, in: .userDomainMask, appropriateFor: nil, create: true) {
        var values = URLResourceValues()
        values.isExcludedFromBackup = true
        try? folder.setResourceValues(values)
      }
    }
`;
const LAUNCH = /didFinishLaunchingWithOptions launchOptions:[^{]*\{\n/;

// From Android 12, `allowBackup: false` no longer stops transfers from phone to phone.
const EXCLUDE_ALL = ['root', 'file', 'database', 'sharedpref']
    .map((domain) => `<exclude domain="${domain}" path="." />`)
    .join('');
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>${EXCLUDE_ALL}</cloud-backup>
  <device-transfer>${EXCLUDE_ALL}</device-transfer>
</data-extraction-rules>
`;

function excludeFromICloud(config) {
    const { contents } = config.modResults;
    if (!LAUNCH.test(contents)) {
        throw new Error("with-no-backup can't find the launch method in AppDelegate.swift.");
    }
    if (!contents.includes(SWIFT)) {
        config.modResults.contents = contents.replace(LAUNCH, (launch) => launch + SWIFT);
    }
    return config;
}

function nameRules(config) {
    AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults).$['android:dataExtractionRules'] =
        '@xml/no_backup';
    return config;
}

function writeRules(config) {
    const folder = join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
    mkdirSync(folder, { recursive: true });
    writeFileSync(join(folder, 'no_backup.xml'), RULES);
    return config;
}

module.exports = (config) =>
    withDangerousMod(withAndroidManifest(withAppDelegate(config, excludeFromICloud), nameRules), [
        'android',
        writeRules,
    ]);
