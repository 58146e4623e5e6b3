const { transform, transformIgnorePatterns } = require('./jest.config').projects[0];

module.exports = {
  transform,
  transformIgnorePatterns,
  testMatch: ['<rootDir>/tests/e2e/**/*.test.ts'],
  globalSetup: '<rootDir>/tests/support/startStack.js',
  globalTeardown: '<rootDir>/tests/support/stopStack.js',
  testTimeout: 120_000,
  maxWorkers: 2,
};
