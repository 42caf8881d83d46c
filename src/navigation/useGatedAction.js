import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

/**
 * Wraps an `action` that has a precondition. Unless `isAllowed`, the wrapper opens `screenName`
 * with the route param `isGate`, and runs `action` with the same arguments if the user returns to
 * this screen allowed.
 */
export function useGatedAction(action, isAllowed, screenName) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const pendingArguments = useRef(null);

  const resumeAction = useEffectEvent(() => {
    const actionArguments = pendingArguments.current;
    pendingArguments.current = null;
    if (isAllowed && actionArguments) action(...actionArguments);
  });

  useEffect(() => {
    if (isFocused) resumeAction();
  }, [isFocused]);

  return (...actionArguments) => {
    if (isAllowed) return action(...actionArguments);
    pendingArguments.current = actionArguments;
    return navigation.navigate(screenName, { isGate: true });
  };
}
