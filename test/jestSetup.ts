import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { WebSocket } from 'ws';
import { i18n } from '../src/i18n/i18n';
import { runCleanups } from './cleanups';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

Object.assign(globalThis, { WebSocket });

configure({ asyncUtilTimeout: 10_000 });

// The cache's garbage collection timers last for days and would keep the process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout: timer => clearTimeout(timer),
  clearInterval: timer => clearInterval(timer),
});

beforeEach(() => i18n.changeLanguage('en'));
afterEach(runCleanups);
