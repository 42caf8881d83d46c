import { EmailAuthProvider, reauthenticateWithCredential } from 'firebase/auth';
import { callFunction } from '../../services/callFunction.js';
import { api } from '../../store/api.js';

const DELETION_TIMEOUT_MS = 120_000;

async function reauthenticateUser({ auth }, password) {
  await auth.authStateReady();
  const user = auth.currentUser;
  await reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email, password));
  await user.getIdToken(true);
}

export const { useReauthenticateMutation, useDeleteAccountMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    reauthenticate: build.mutation({
      query: (password) => ({ send: ({ firebase }) => reauthenticateUser(firebase, password) }),
    }),
    deleteAccount: build.mutation({
      query: (parameters) => ({
        send: (services) =>
          callFunction(services, 'deleteAccount', parameters, DELETION_TIMEOUT_MS),
        timeoutMs: DELETION_TIMEOUT_MS,
      }),
    }),
  }),
});
