const { getDefaultConfig } = require('expo/metro-config');
const { withNativewind } = require('nativewind/metro');
const { execFileSync } = require('node:child_process');

const appConfig = require('./app.config');

// Every way of bundling passes here, Xcode and Gradle included, so the sample is never stale.
execFileSync(process.execPath, ['--require', 'tsx/cjs', 'scripts/build-sample.ts'], {
    cwd: __dirname,
    stdio: 'inherit',
});

const config = getDefaultConfig(__dirname);

// SQLite for the web, and the sample dictionary.
config.resolver.assetExts.push('wasm', 'db');

// A web bundle has the build-time settings compiled in, so a cached one must not outlive them.
config.cacheVersion = JSON.stringify(appConfig());

module.exports = withNativewind(config, { disableTypeScriptGeneration: true });
