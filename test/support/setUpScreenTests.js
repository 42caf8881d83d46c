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

// A cover has about 100 shapes, which every render and query would walk. They are only parsed.
jest.mock('react-native-svg', () => {
  const svg = jest.requireActual('react-native-svg');
  const SvgXml = jest.requireActual('react').memo(({ xml }) => void svg.parse(xml));
  return { __esModule: true, ...svg, SvgXml };
});

// React captures a stack for each element that it creates, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;

// The first call to a function starts its emulator worker, which takes seconds on a slow machine.
configure({ asyncUtilTimeout: 30_000 });

// Responses from the real emulators update the screens at any time, which `act` cannot wrap.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
