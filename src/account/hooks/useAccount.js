import { useSelector } from 'react-redux';
import { selectAccount } from '../../store/sessionSlice.js';

/** Returns `{ uid, email, displayName, isEmailVerified }`, or null when signed out. */
export function useAccount() {
  return useSelector(selectAccount);
}
