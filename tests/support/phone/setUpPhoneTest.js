import { configure } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { format } from 'node:util';

import { setWindowSize } from './phoneControls';
import { resetPhone } from './phoneState';

// React Native loads modules on first use, so with a cold cache the first test also waits for Babel.
jest.setTimeout(180_000);
configure({ asyncUtilTimeout: process.env.CI ? 60_000 : 15_000 });

let consoleErrorSpy;

beforeEach(async () => {
  // The sync engine updates the stores on its own schedule, which React would report as a missing act().
  global.IS_REACT_ACT_ENVIRONMENT = false;
  resetPhone();
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
  await setWindowSize({ width: 390, height: 844 });
  consoleErrorSpy = jest.spyOn(console, 'error');
});

// A test that expects an error asserts on console.error and then calls console.error.mockClear().
afterEach(() => {
  const messages = consoleErrorSpy.mock.calls.map((callArguments) => format(...callArguments));
  consoleErrorSpy.mockRestore();
  if (messages.length > 0) {
    throw new Error(`console.error was called ${messages.length} times, first with: ${messages[0]}`);
  }
});
