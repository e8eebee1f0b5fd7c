const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// SQLite in the browser.
config.resolver.assetExts.push('wasm');

// A module runs when it is first used, so launch does not pay for charts, backups or the sheet.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
