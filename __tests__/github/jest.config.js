const {projects} = require('../../jest.config');

const logic = projects.find(({displayName}) => displayName === 'logic');

// Only this configuration can reach a real host. `npm test` keeps to the stand-in.
module.exports = {
  ...logic,
  displayName: 'github',
  rootDir: '../..',
  testMatch: ['<rootDir>/__tests__/github/*.test.ts'],
  globals: {mayUseRealHost: true},
  maxWorkers: 1,
  testTimeout: 10 * 60_000,
  verbose: true,
};
