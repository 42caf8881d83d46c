import { useIsFocused } from '@react-navigation/native';
import { useBackHandler } from '../ui/useBackHandler.js';

/** `useBackHandler` for a screen, which stays mounted under the screens that it opens. */
export function useScreenBackHandler(isEnabled, onBack) {
  useBackHandler(useIsFocused() && isEnabled, onBack);
}
