const {readFileSync} = require('node:fs');
const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');
const {readBuildSettings} = require('./scripts/buildSettings');

const nonInlinedRequires = [
  // Metro's own list.
  'react',
  'react/jsx-dev-runtime',
  'react/jsx-runtime',
  'react-native',
  // Inlined, these would cost a call to `require` for every element drawn, and every default import.
  'react-native-css-interop/jsx-runtime',
  'metro:babel-runtime/helpers/interopRequireDefault',
];

const config = mergeConfig(getDefaultConfig(__dirname), {
  // Metro's cache would not notice a change to Babel's configuration, or to the settings that it inlines.
  cacheVersion: JSON.stringify([
    readFileSync(require.resolve('./babel.config.js'), 'utf8'),
    readBuildSettings(),
  ]),
  transformer: {
    getTransformOptions: async () => ({
      transform: {inlineRequires: true, nonInlinedRequires},
    }),
  },
});

module.exports = withNativeWind(config, {
  input: path.join(__dirname, 'global.css'),
  // As in a browser. NativeWind's own default is 14.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
