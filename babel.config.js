const path = require('node:path');
const {assertUsable, readBuildSettings} = require('./scripts/buildSettings');

const isOurs = file => Boolean(file?.startsWith(path.join(__dirname, 'src')));
const isNativePackage = file =>
  /node_modules.*(react-native|@react-navigation|flash-list)/.test(file);

module.exports = api => {
  const settings = readBuildSettings();
  assertUsable(settings, {isRelease: api.env('production')});
  const inlined = Object.fromEntries(
    Object.entries(settings).map(([name, value]) => [
      `process.env.${name}`,
      value,
    ]),
  );
  return {
    presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
    // htmlparser2 uses `export * as`, which React Native's preset leaves out.
    plugins: ['@babel/plugin-transform-export-namespace-from'],
    overrides: [
      {
        test: file => file === require.resolve('./index.js'),
        plugins: [['transform-define', inlined]],
      },
      // Less bytecode for each module. These hold for code that neither loops over
      // a module's exports nor counts an async function's parameters.
      {test: isNativePackage, assumptions: {enumerableModuleMeta: true}},
      {
        test: isOurs,
        assumptions: {
          enumerableModuleMeta: true,
          ignoreFunctionLength: true,
          noIncompleteNsImportDetection: true,
        },
      },
    ],
  };
};
