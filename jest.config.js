const SUPPORT = '<rootDir>/__tests__/support';

const swc = jsc => [
  '@swc/jest',
  {jsc: {target: 'es2022', ...jsc}, sourceMaps: true, inputSourceMap: false},
];

/** As React Native's and NativeWind's Babel presets treat JSX and class fields. */
const likeBabel = {
  react: {runtime: 'automatic', importSource: 'react-native-css-interop'},
  useDefineForClassFields: false,
};
const flow = {syntax: 'flow', jsx: true, enums: true, components: true};

const common = {
  testEnvironment: `${SUPPORT}/worker/environment.js`,
  setupFiles: [`${SUPPORT}/worker/setup.js`],
  // The rest are transformed, since many packages ship as ES modules only.
  transformIgnorePatterns: ['node_modules/.*(/cjs/|/commonjs/|\\.cjs$)'],
};

const inNode = {...common, transform: {'\\.m?[jt]sx?$': swc()}};

module.exports = {
  testTimeout: 60_000,
  // Each worker warms up on its own, and Playwright's run beside them.
  maxWorkers: '75%',
  workerIdleMemoryLimit: '1500MB',
  testSequencer: `${SUPPORT}/worker/sequencer.js`,
  projects: [
    {
      ...inNode,
      displayName: 'logic',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/__tests__/server/'],
    },
    {
      ...inNode,
      displayName: 'server',
      testMatch: ['<rootDir>/__tests__/server/*.test.ts'],
      globalSetup: `${SUPPORT}/service/requirePostgres.ts`,
    },
    {
      ...common,
      displayName: 'native',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/__tests__/**/*.test.tsx'],
      testEnvironmentOptions: {
        customExportConditions: ['require', 'react-native'],
      },
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: [
        ...common.setupFiles,
        'react-native-gesture-handler/jestSetup',
      ],
      setupFilesAfterEnv: [`${SUPPORT}/native/setup.js`],
      transform: {
        // These components' worklets need Reanimated's Babel plugin.
        'react-native-gesture-handler/.*/Reanimated.*\\.js$': 'babel-jest',
        // The app goes through Babel, as for a phone. That is too slow for the rest.
        'node_modules/.*\\.m?jsx?$': swc({parser: flow, transform: likeBabel}),
        'node_modules/.*\\.tsx?$': swc({transform: likeBabel}),
        '/(dev/(github|billing|service)|generated)/.*\\.ts$': swc(),
        '\\.css$': `${SUPPORT}/native/stylesheet.js`,
      },
    },
  ],
};
