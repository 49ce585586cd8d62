module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      transform: {'\\.m?[jt]sx?$': ['@swc/jest', {jsc: {target: 'es2022'}}]},
      // Many of the packages ship as ES modules only.
      transformIgnorePatterns: ['node_modules/sql.js/'],
    },
  ],
};
