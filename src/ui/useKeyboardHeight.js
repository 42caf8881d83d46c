import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// Android reports the keyboard only once it has moved.
const SHOW_EVENT = Platform.select({ ios: 'keyboardWillShow', default: 'keyboardDidShow' });
const HIDE_EVENT = Platform.select({ ios: 'keyboardWillHide', default: 'keyboardDidHide' });

/** Returns the height of the on-screen keyboard, which is 0 while it is hidden. */
export function useKeyboardHeight() {
  const [height, setHeight] = useState(0);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(SHOW_EVENT, ({ endCoordinates }) => setHeight(endCoordinates.height)),
      Keyboard.addListener(HIDE_EVENT, () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return height;
}
