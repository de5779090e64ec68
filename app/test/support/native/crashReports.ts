import { jest } from '@jest/globals';

// The whole library is replaced, so no test can send a report.
jest.mock('@bugsnag/react-native', () => {
  const start = jest.fn();
  return {
    start,
    isStarted: () => start.mock.calls.length > 0,
    setUser: jest.fn(),
    notify: jest.fn(),
  };
});
