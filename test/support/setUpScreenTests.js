import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The sheet measures native views, so its package ships this mock.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

// The first call to a function loads its libraries, which takes seconds on a slow machine.
configure({ asyncUtilTimeout: 30_000 });

// Responses from the real emulators update the screens at any time, which `act` cannot wrap.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// React's development build captures a stack for each element, and Jest raises the limit to 100.
Error.stackTraceLimit = 15;

// The preset's mock records each of the scheduler's calls, which number in the millions.
performance.now = Date.now;
