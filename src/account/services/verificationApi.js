import { sendEmailVerification } from 'firebase/auth';
import { api } from '../../store/api.js';
import { refreshSession } from './session.js';

function sendVerificationEmail({ auth }, language) {
  auth.languageCode = language;
  return sendEmailVerification(auth.currentUser);
}

export const { useSendVerificationEmailMutation, useCheckVerificationMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      sendVerificationEmail: build.mutation({
        query: (language) => ({
          send: ({ firebase }) => sendVerificationEmail(firebase, language),
        }),
      }),
      checkVerification: build.mutation({
        query: () => ({ send: (_services, { dispatch }) => dispatch(refreshSession()) }),
      }),
    }),
  });
