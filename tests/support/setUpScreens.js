/* global afterAll, jest */
require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');
require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

require('@testing-library/react-native').configure({ asyncUtilTimeout: 10_000 });

// A closing sheet runs a 200 ms timer that it never cancels, and that needs the environment.
afterAll(() => {
  jest.useRealTimers();
  return new Promise((resolve) => setTimeout(resolve, 250));
});

// The whole app runs on real timers, so toasts, sync and navigation update it outside `act`.
const logError = console.error;
console.error = (message, ...details) => {
  if (!String(message).includes('not wrapped in act(')) {
    logError(message, ...details);
  }
};
