import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The first call to a function starts its emulator worker, which takes seconds on a slow machine.
configure({ asyncUtilTimeout: 30_000 });
