import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

/** Call it before rendering. Returns `pressBack`, which asks the latest listener first. */
export function simulateAndroidBack() {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () => act(async () => [...listeners].findLast((listener) => listener()));
}
