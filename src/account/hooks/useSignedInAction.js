import { useGatedAction } from '../../navigation/useGatedAction.js';
import { useAccount } from './useAccount.js';

/**
 * Wraps an `action` that needs an account. When signed out, the wrapper opens Sign in, and runs
 * `action` with the same arguments once the user returns to this screen signed in.
 */
export function useSignedInAction(action) {
  return useGatedAction(action, Boolean(useAccount()), 'SignIn');
}
