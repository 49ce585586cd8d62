const swc = ['@swc/jest', {jsc: {target: 'es2022'}}];
// Every other package is transformed, since many ship as ES modules only.
const transformIgnorePatterns = ['node_modules/sql.js/'];

/** These need React Native's Babel preset, which is too slow for the rest. */
const NATIVE_PACKAGES = 'react-native|@react-navigation|flash-list|nativewind';

const inNode = {
  testEnvironment: 'node',
  // Globals are slow in Jest's sandbox, and GraphQL reads this one for every field.
  sandboxInjectedGlobals: ['Symbol'],
  transform: {'\\.m?[jt]sx?$': swc},
  transformIgnorePatterns,
};

module.exports = {
  testTimeout: 60_000,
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
      globalSetup: '<rootDir>/__tests__/support/service/requirePostgres.ts',
    },
    {
      displayName: 'native',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/__tests__/**/*.test.tsx'],
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/__tests__/support/native/setup.js'],
      transform: {
        [`node_modules/(?!.*(${NATIVE_PACKAGES})).*\\.m?js$`]: swc,
        '\\.(mjs|jsx)$': 'babel-jest',
        '\\.css$': '<rootDir>/__tests__/support/native/stylesheet.js',
      },
      transformIgnorePatterns,
    },
  ],
};
