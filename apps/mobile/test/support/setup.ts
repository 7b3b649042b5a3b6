import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import { serverDatabase } from './server';

// Each native library's own Jest mock.
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

configure({ asyncUtilTimeout: 20_000 });
// React records a stack for each element. At Jest's limit of 100 frames, that is a tenth of a test's time.
Error.stackTraceLimit = 15;

beforeEach(() => {
  // The app renders when real I/O ends, which no act() call can enclose. Tests wait with findBy instead.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterAll(() => serverDatabase.destroy());
