import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `onForeground` each time the app returns to the foreground. */
export function useForegroundEffect(onForeground) {
  const handleChange = useEffectEvent((appState) => {
    if (appState === 'active') onForeground();
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => handleChange(appState));
    return () => subscription.remove();
  }, []);
}
