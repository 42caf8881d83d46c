import { doc, runTransaction, serverTimestamp } from 'firebase/firestore';
import { api } from '../../store/api.js';

async function saveUserDocument({ firebase }, { uid, displayName, language }) {
  await firebase.auth.authStateReady();
  const reference = doc(firebase.db, 'users', uid);
  await runTransaction(firebase.db, async (transaction) => {
    const user = (await transaction.get(reference)).data();
    if (!user) {
      transaction.set(reference, {
        authSubject: uid,
        displayName,
        language,
        role: 'user',
        banned: false,
        createdAt: serverTimestamp(),
      });
    } else if (user.displayName !== displayName || user.language !== language) {
      transaction.update(reference, { displayName, language });
    }
  });
}

export const { useSaveUserDocumentMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    saveUserDocument: build.mutation({
      query: (user) => ({ send: (services) => saveUserDocument(services, user) }),
    }),
  }),
});
