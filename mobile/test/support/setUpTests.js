import {configure} from '@testing-library/react-native';

import {TEST_START_INSTANT} from '../../../backend/test/support/fixtures';
import {closeApp} from './closeApp';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const SHEET_CLOSE_DURATION_MS = 200;

configure({asyncUtilTimeout: 20000});

// Responses arrive at their own pace, outside any act() scope, and tests wait with findBy queries.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// The phone has the server's date. Timers stay real, because requests go to a real server.
beforeEach(() => {
  jest.useFakeTimers({
    now: new Date(TEST_START_INSTANT),
    advanceTimers: true,
    doNotFake: [
      'cancelAnimationFrame',
      'clearImmediate',
      'clearInterval',
      'clearTimeout',
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'requestAnimationFrame',
      'setImmediate',
      'setInterval',
      'setTimeout',
    ],
  });
});

afterEach(async () => {
  await closeApp();
  jest.useRealTimers();
});

// A closing sheet's timer outlives its component, and would otherwise fire in the next test file.
afterAll(() => new Promise(resolve => setTimeout(resolve, SHEET_CLOSE_DURATION_MS)));
