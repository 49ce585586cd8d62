const UI_PACKAGES = ['react', 'react-native', 'react-native-*', '@react-*'];

/** Imports run one way: screens, components, stores, api and storage, domain. */
const layer = (files, folders, packages = []) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          {
            group: [
              ...['dev', ...folders].flatMap(folder => [
                `./${folder}`,
                `**/../${folder}`,
                `**/src/${folder}`,
              ]),
              ...packages,
            ],
            message: 'This layer may not import it: see docs/architecture.md.',
          },
        ],
        paths: [
          {
            name: 'lucide-react-native',
            message:
              'The index adds every icon to the bundle. Import one icon.',
          },
        ],
      },
    ],
  },
});

const ABOVE_STORES = ['server', 'screens', 'navigation', 'components'];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['generated/', 'build/', 'android/', 'ios/'],
  parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
  rules: {'react/react-in-jsx-scope': 'off'},
  overrides: [
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        'no-undef': 'off',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['src/**', 'App.tsx'],
      rules: {
        'no-restricted-globals': [
          'error',
          {name: 'URL', message: 'Incomplete in React Native. Use fast-uri.'},
          {name: 'URLSearchParams', message: 'Incomplete in React Native.'},
          {name: 'crypto', message: 'Hermes has none.'},
        ],
      },
    },
    {
      files: ['server/**', 'dev/**', 'scripts/**', 'bench/**', '__tests__/**'],
      env: {node: true},
    },
    layer(['src/**', 'App.tsx', 'index.js'], ['server']),
    layer(
      ['src/screens/**', 'src/navigation/**'],
      ['server', 'api', 'storage'],
    ),
    layer(['src/components/**'], ['server', 'screens', 'api', 'storage']),
    layer(['src/stores/**'], ABOVE_STORES, ['react-native']),
    layer(
      ['src/api/**', 'src/storage/**'],
      [...ABOVE_STORES, 'stores'],
      UI_PACKAGES,
    ),
    layer(
      ['src/domain/**'],
      [...ABOVE_STORES, 'stores', 'api', 'storage', 'native'],
      UI_PACKAGES,
    ),
    layer(
      ['server/**'],
      ['screens', 'navigation', 'components', 'stores', 'storage', 'native'],
      UI_PACKAGES,
    ),
  ],
};
