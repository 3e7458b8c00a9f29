const { getDefaultConfig } = require('expo/metro-config');
const { withNativewind } = require('nativewind/metro');

const appConfig = require('./app.config');

const config = getDefaultConfig(__dirname);

// SQLite for the web, and the sample dictionary.
config.resolver.assetExts.push('wasm', 'db');

// A web bundle has the build-time settings compiled in, so a cached one must not outlive them.
config.cacheVersion = JSON.stringify(appConfig());

module.exports = withNativewind(config, { disableTypeScriptGeneration: true });
