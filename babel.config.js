const {assertUsable, readBuildSettings} = require('./scripts/buildSettings');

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
    ],
  };
};
