const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// SQLite for the web, and the content pack's parts that are not databases.
config.resolver.assetExts.push('wasm', 'bin');

module.exports = config;
