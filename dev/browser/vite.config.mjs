import path from 'node:path';
import {transformAsync} from '@babel/core';
import tailwind from 'tailwindcss';
import loadConfig from 'tailwindcss/loadConfig.js';
import {defineConfig} from 'vite';

const inProject = name => path.join(import.meta.dirname, '../..', name);

// Libraries ship their web builds as `.web.js` files, and some ship JSX in `.js`.
const extensions = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = {'.js': 'jsx'};

const appStyles = loadConfig(inProject('tailwind.config.js'));
const previewStyles = {
  ...appStyles,
  content: appStyles.content.files.map(inProject),
};

const checks = {bundlerTimings: false};

const SYNTAXES = {
  '.js': ['jsx'],
  '.ts': ['typescript'],
  '.tsx': ['typescript', 'jsx'],
};
const ANIMATION_LIBRARY =
  /react-native-(reanimated|worklets|gesture-handler|keyboard-controller)/;
// Reanimated's own web build needs no plug-in, and would take half of the build's time.
const BUILT_ON_WORKLETS = /react-native-(gesture-handler|keyboard-controller)/;
const WORKLET = /['"]worklet['"]|useAnimated|useDerivedValue/;

const hasWorklets = (filename, code) =>
  filename.includes('/node_modules/')
    ? BUILT_ON_WORKLETS.test(path.dirname(filename)) && WORKLET.test(code)
    : ANIMATION_LIBRARY.test(code) || WORKLET.test(code);

/** Worklets need their Babel plug-in, and Vite runs no Babel of its own. */
const worklets = {
  name: 'worklets',
  async transform(source, id) {
    const [filename] = id.split('?');
    if (!SYNTAXES[path.extname(filename)] || !hasWorklets(filename, source)) {
      return null;
    }
    const {code, map} = await transformAsync(source, {
      filename,
      babelrc: false,
      configFile: false,
      sourceMaps: true,
      parserOpts: {plugins: SYNTAXES[path.extname(filename)]},
      plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
    });
    return {code, map};
  },
};

/** op-sqlite imports its WebAssembly file as Metro would: for its address. */
const wasmAddress = {
  name: 'wasm-address',
  enforce: 'pre',
  transform: (code, id) =>
    id.includes('opsqlite-web-wasm-asset')
      ? code.replaceAll('/sqlite3.wasm"', '/sqlite3.wasm?url"')
      : null,
};

const GRAMMAR_REQUIRE = /require\(('prismjs\/[^']+')\)/g;

/** Unlike a build, the dev server has no `require`. It imports Prism's grammars at once, in the order written. */
const grammarImports = {
  name: 'grammar-imports',
  apply: 'serve',
  enforce: 'pre',
  transform: {
    filter: {id: /markdown\/grammars\.ts$/},
    handler: code =>
      code.replace(GRAMMAR_REQUIRE, 'undefined') +
      [...code.matchAll(GRAMMAR_REQUIRE)]
        .map(([, name]) => `import ${name};`)
        .join(''),
  },
};

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  envDir: false,
  logLevel: 'warn',
  clearScreen: false,
  plugins: [worklets, grammarImports],
  define: {global: 'globalThis', __DEV__: String(mode !== 'production')},
  resolve: {
    extensions,
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
  },
  oxc: {jsx: {runtime: 'automatic', importSource: 'nativewind'}},
  css: {postcss: {plugins: [tailwind(previewStyles)]}},
  worker: {
    format: 'es',
    plugins: () => [wasmAddress],
    rolldownOptions: {checks},
  },
  optimizeDeps: {
    // The scan misses what compiled JSX imports, and finding it later reloads the page.
    include: ['nativewind', 'nativewind/jsx-dev-runtime'],
    exclude: ['@op-engineering/op-sqlite', '@sqlite.org/sqlite-wasm'],
    rolldownOptions: {resolve: {extensions}, moduleTypes, plugins: [worklets]},
  },
  build: {
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      moduleTypes,
      checks,
      onLog: (level, log, report) =>
        log.code === 'MODULE_LEVEL_DIRECTIVE' || report(level, log),
    },
  },
}));
