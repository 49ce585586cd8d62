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
    overrides: [
      {
        test: file => file === require.resolve('./index.js'),
        plugins: [['transform-define', inlined]],
      },
    ],
  };
};
