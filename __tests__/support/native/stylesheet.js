const {execFileSync} = require('node:child_process');
const {randomUUID} = require('node:crypto');
const {
  cssToReactNativeRuntimeOptions,
} = require('nativewind/dist/metro/common');
const {
  cssToReactNativeRuntime,
} = require('react-native-css-interop/dist/css-to-rn');

/** A Jest transform that compiles the stylesheet as Metro does for a device. */
module.exports = {
  // The result depends on every class name in the source, so it is never reused.
  getCacheKey: () => randomUUID(),

  process(_source, file) {
    const css = execFileSync(
      process.execPath,
      [require.resolve('tailwindcss/lib/cli'), '--input', file],
      {
        env: {...process.env, NATIVEWIND_OS: 'ios'},
        stdio: 'pipe',
      },
    );
    const styles = cssToReactNativeRuntime(css, {
      ...cssToReactNativeRuntimeOptions,
      inlineRem: 16,
    });
    return {
      code: `require('react-native-css-interop/dist/runtime/native/styles').injectData(${JSON.stringify(styles)});`,
    };
  },
};
