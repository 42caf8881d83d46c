import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, terminate } from 'firebase/firestore';

/** Returns the app's `firebase` service, signed in as `uid` by a mock token that has `claims`. */
export function openMockUserClient(uid, claims = {}) {
  const db = getFirestore(initializeApp({ projectId: process.env.GCLOUD_PROJECT }, uid));
  const [host, port] = process.env.FIRESTORE_EMULATOR_HOST.split(':');
  connectFirestoreEmulator(db, host, Number(port), { mockUserToken: { sub: uid, ...claims } });
  const currentUser = { uid, getIdTokenResult: async () => ({ claims }) };
  return { db, auth: { currentUser, authStateReady: async () => {} } };
}

export async function closeMockUserClient({ db }) {
  await terminate(db);
  await deleteApp(db.app);
}
