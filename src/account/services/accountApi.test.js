import { signInWithEmailAndPassword, signOut } from 'firebase/auth';
import { createMemoryStorage } from '../../../test/support/createMemoryStorage.js';
import { api } from '../../store/api.js';
import { restoreStore } from '../../store/restoreStore.js';
import { selectAccount } from '../../store/sessionSlice.js';
import './accountApi.js';

jest.mock('firebase/auth');

/** Starts a sign-in that Firebase accepts after `delayMs`, and runs the clock to its end. */
async function signInAfter(delayMs) {
  jest.useFakeTimers();
  signOut.mockClear();
  signInWithEmailAndPassword.mockReturnValue(
    new Promise((resolve) => setTimeout(resolve, delayMs, { user: { uid: 'a' } })),
  );
  const store = await restoreStore({ storage: createMemoryStorage(), firebase: { auth: {} } });
  const request = store.dispatch(api.endpoints.signIn.initiate({}));
  await jest.advanceTimersByTimeAsync(delayMs);
  return { result: await request, account: selectAccount(store.getState()) };
}

test('opens the session when Firebase responds within 15 seconds', async () => {
  expect((await signInAfter(14_999)).account.uid).toBe('a');
});

test('times out after 15 seconds', async () => {
  expect((await signInAfter(15_001)).result.error.code).toBe('deadline-exceeded');
});

test('stays signed out when Firebase accepts the sign-in after the timeout', async () => {
  const { account } = await signInAfter(15_001);
  expect([account, signOut.mock.calls.length]).toEqual([null, 1]);
});
