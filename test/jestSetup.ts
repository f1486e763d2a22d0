import { WebSocket } from 'ws';
import { i18n } from '../src/i18n/i18n';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

Object.assign(globalThis, { WebSocket });

beforeEach(() => i18n.changeLanguage('en'));
