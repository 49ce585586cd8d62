const {execFileSync} = require('node:child_process');
const {createHash} = require('node:crypto');
const {readdirSync, statSync} = require('node:fs');
const {
  cssToReactNativeRuntimeOptions,
} = require('nativewind/dist/metro/common');
const {
  cssToReactNativeRuntime,
} = require('react-native-css-interop/dist/css-to-rn');

/** A Jest transform that compiles the stylesheet as Metro does for a device. */
module.exports = {
  // The result depends on the theme, and on every class name in the source.
  getCacheKey(source) {
    const stamps = [
      __filename,
      'package-lock.json',
      'tailwind.config.js',
      'App.tsx',
      ...readdirSync('src', {recursive: true}).map(name => `src/${name}`),
    ].map(file => statSync(file).mtimeMs);
    return createHash('sha1').update(`${source}${stamps}`).digest('hex');
  },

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
