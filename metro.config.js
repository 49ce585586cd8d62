const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');
const {readBuildSettings} = require('./scripts/buildSettings');

const config = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the settings, so a change to them must miss Metro's cache.
  cacheVersion: JSON.stringify(readBuildSettings()),
});

module.exports = withNativeWind(config, {
  input: path.join(__dirname, 'global.css'),
  // As in a browser. NativeWind's own default is 14.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
