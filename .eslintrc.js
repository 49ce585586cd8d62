/** What each folder may import: see docs/architecture.md. */
const LAYERS = {
  'src/navigation': ['screens', 'components', 'stores', 'theme', 'domain'],
  'src/screens': ['components', 'stores', 'theme', 'domain'],
  'src/components': ['stores', 'theme', 'domain'],
  'src/stores': ['api', 'storage', 'domain'],
  'src/api': ['domain'],
  'src/storage': ['domain'],
  'src/native': ['domain'],
  'src/theme': ['domain'],
  'src/domain': [],
  server: ['api', 'domain'],
};

const NATIVE_PACKAGES = ['*react-native*', '@react-*', 'nativewind'];
const UI_PACKAGES = [...NATIVE_PACKAGES, 'react', 'zustand'];

/** These layers also run in plain Node. */
const BANNED_PACKAGES = {
  'src/stores': NATIVE_PACKAGES,
  'src/api': UI_PACKAGES,
  'src/storage': UI_PACKAGES,
  'src/domain': [...UI_PACKAGES, 'axios'],
  server: UI_PACKAGES,
};

const nameOf = layer => layer.replace('src/', '');
const NEVER_SHIPPED = ['dev', 'bench', 'scripts', '__tests__'];
const FOLDERS = [...Object.keys(LAYERS).map(nameOf), ...NEVER_SHIPPED];

const pathsTo = folder => [
  `./${folder}`,
  `**/../${folder}`,
  `**/src/${folder}`,
];

function restrictImports(files, allowed, packages = []) {
  const options = {
    patterns: [
      ...FOLDERS.filter(folder => !allowed.includes(folder)).map(folder => ({
        group: pathsTo(folder),
        // Services are handed in, so every layer may name their interfaces.
        allowTypeImports: folder === 'native',
        message: 'Imports run one way: see docs/architecture.md.',
      })),
      ...packages.map(name => ({
        group: [name],
        message: 'This layer must run without that package.',
      })),
    ],
    paths: [
      {
        name: 'lucide-react-native',
        message: 'The index adds every icon to the bundle. Import one icon.',
      },
      {
        name: 'react-native',
        importNames: ['KeyboardAvoidingView', 'Pressable', 'TextInput'],
        allowTypeImports: true,
        message:
          'It misbehaves on a device. Use AboveKeyboard, Pressable or TextField from components/common.',
      },
    ],
  };
  return {
    files,
    rules: {'@typescript-eslint/no-restricted-imports': ['error', options]},
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['@typescript-eslint'],
  ignorePatterns: ['generated/', 'build/', 'android/', 'ios/'],
  parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
  rules: {'react/react-in-jsx-scope': 'off'},
  overrides: [
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      parser: '@typescript-eslint/parser',
      rules: {
        'no-undef': 'off',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['src/**', 'App.tsx'],
      rules: {
        'no-restricted-imports': [
          'error',
          {patterns: [{group: ['node:*'], message: 'A device has no Node.'}]},
        ],
        'no-restricted-globals': [
          'error',
          {name: 'URL', message: 'Incomplete in React Native. Use fast-uri.'},
          {name: 'URLSearchParams', message: 'Incomplete in React Native.'},
          {name: 'crypto', message: 'Hermes has none.'},
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: 'ExportAllDeclaration[exportKind!="type"]',
            message: 'Name the exports, so that each file loads on first use.',
          },
        ],
      },
    },
    {
      files: ['server/**', 'dev/**', 'scripts/**', 'bench/**', '__tests__/**'],
      env: {node: true},
    },
    // No type check would find a missing name in these.
    {
      files: ['__tests__/**'],
      env: {es2020: true},
      rules: {'no-undef': 'error'},
    },
    restrictImports(['./index.js'], ['native']),
    restrictImports(['./App.tsx'], ['navigation', ...LAYERS['src/navigation']]),
    ...Object.entries(LAYERS).map(([layer, allowed]) =>
      restrictImports(
        [`${layer}/**`],
        [nameOf(layer), ...allowed],
        BANNED_PACKAGES[layer],
      ),
    ),
  ],
};
