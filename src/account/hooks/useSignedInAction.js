import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useAccount } from './useAccount.js';

/**
 * Wraps an `action` that needs an account. When signed out, the wrapper opens Sign in, and runs
 * `action` with the same arguments once the user returns to this screen signed in.
 */
export function useSignedInAction(action) {
  const account = useAccount();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const pendingArguments = useRef(null);

  const resumeAction = useEffectEvent(() => {
    const actionArguments = pendingArguments.current;
    pendingArguments.current = null;
    if (account && actionArguments) action(...actionArguments);
  });

  useEffect(() => {
    if (isFocused) resumeAction();
  }, [isFocused]);

  return (...actionArguments) => {
    if (account) return action(...actionArguments);
    pendingArguments.current = actionArguments;
    return navigation.navigate('SignIn');
  };
}
