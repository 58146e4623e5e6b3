const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@exodus/bytes',
  'lucide-react-native',
  'standard-navigation',
  'ical.js',
  'jose',
  'uuid',
];

const transformOptions = {
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
};

module.exports = {
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...transformOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/tests/{unit,contract}/**/*.test.ts'],
    },
    {
      ...transformOptions,
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver.js',
      setupFilesAfterEnv: ['<rootDir>/tests/support/setUpScreens.js'],
      testMatch: ['<rootDir>/tests/integration/**/*.test.{ts,tsx}'],
    },
  ],
};
