const { transformIgnorePatterns } = require('./jest.config').projects[0];

// React Native's preset rewrites async functions, which `page.evaluate` must receive unchanged.
const babelOptions = {
  configFile: false,
  plugins: [
    ['module-resolver', { alias: { '@': './src' } }],
    '@babel/plugin-transform-typescript',
    '@babel/plugin-transform-export-namespace-from',
    '@babel/plugin-transform-modules-commonjs',
  ],
};

module.exports = {
  transform: { '\\.(m?js|ts)$': ['babel-jest', babelOptions] },
  transformIgnorePatterns,
  testMatch: ['<rootDir>/tests/e2e/**/*.test.ts'],
  globalSetup: '<rootDir>/tests/support/startStack.js',
  globalTeardown: '<rootDir>/tests/support/stopStack.js',
  testTimeout: 120_000,
  maxWorkers: 2,
};
