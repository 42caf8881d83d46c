import { SIGN_IN_TIMEOUT_MS } from '@embellie/domain/accounts';
import {
  createUserWithEmailAndPassword,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  updateProfile,
} from 'firebase/auth';
import pTimeout from 'p-timeout';
import { api } from '../../store/api.js';
import { selectUid } from '../../store/sessionSlice.js';
import { openSession } from './session.js';

// Leaves time to load the account's records after a sign-in that just met its timeout.
const REQUEST_TIMEOUT_MS = 2 * SIGN_IN_TIMEOUT_MS;

let latestAttempt = null;

/** Opens a session once `attempt` yields a user; a success after the timeout is signed out. */
async function completeSignIn(attempt, services, { dispatch, getState }) {
  latestAttempt = attempt;
  const user = await pTimeout(attempt, { milliseconds: SIGN_IN_TIMEOUT_MS }).catch((error) => {
    Promise.allSettled([attempt]).then(([{ status }]) => {
      const isAbandoned = latestAttempt === attempt && !selectUid(getState());
      if (status === 'fulfilled' && isAbandoned) signOut(services.firebase.auth);
    });
    throw error;
  });
  await dispatch(openSession(user));
}

async function signInUser({ firebase }, { email, password }) {
  const { user } = await signInWithEmailAndPassword(firebase.auth, email, password);
  return user;
}

async function signUpUser({ firebase }, { displayName, email, password, language }) {
  const { user } = await createUserWithEmailAndPassword(firebase.auth, email, password);
  await updateProfile(user, { displayName });
  firebase.auth.languageCode = language;
  // The account works without this email, which can be requested again before a first vote.
  await Promise.allSettled([sendEmailVerification(user)]);
  return user;
}

async function requestPasswordReset({ firebase }, { email, language }) {
  firebase.auth.languageCode = language;
  try {
    await sendPasswordResetEmail(firebase.auth, email);
  } catch (error) {
    // The outcome must not reveal whether an address has an account.
    if (error.code !== 'auth/user-not-found') throw error;
  }
}

const createSignInRequest = (authenticate) => (values) => ({
  send: (services, thunkApi) => completeSignIn(authenticate(services, values), services, thunkApi),
  timeoutMs: REQUEST_TIMEOUT_MS,
});

export const { useSignInMutation, useSignUpMutation, useResetPasswordMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      signIn: build.mutation({ query: createSignInRequest(signInUser) }),
      signUp: build.mutation({ query: createSignInRequest(signUpUser) }),
      resetPassword: build.mutation({
        query: (values) => ({ send: (services) => requestPasswordReset(services, values) }),
      }),
    }),
  });
