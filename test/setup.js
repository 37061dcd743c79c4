import { format } from 'node:util';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// react-native-modal 13 still calls InteractionManager.
const IGNORED_LOG_PATTERN = /^InteractionManager has been deprecated/;

const unexpectedLogs = [];

// A test that expects a log replaces the method with jest.spyOn(console, …)
// and mockImplementation().
beforeEach(() => {
  for (const level of ['error', 'warn']) {
    console[level] = (...parameters) => {
      const message = format(...parameters);
      if (!IGNORED_LOG_PATTERN.test(message)) {
        unexpectedLogs.push(`Unexpected console.${level}: ${message}`);
      }
    };
  }
});

// The error is deferred because an error boundary or a catch block could
// swallow one thrown from the console method.
afterEach(() => {
  const messages = new Set(unexpectedLogs.splice(0));
  if (messages.size > 0) {
    throw new Error([...messages].join('\n\n'));
  }
});
