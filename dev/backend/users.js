import { randomUUID } from 'node:crypto';
import { getAuth } from 'firebase-admin/auth';
import { getAdminApp } from '../../functions/shared/firestore.js';

export function getAdminAuth() {
  return getAuth(getAdminApp());
}

/** Signs in to the Auth emulator and returns an ID token with the account's current claims. */
export async function fetchIdToken({ email, password }) {
  const apiUrl = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com`;
  const response = await fetch(`${apiUrl}/v1/accounts:signInWithPassword?key=demo`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email, password, returnSecureToken: true }),
  });
  const { idToken, error } = await response.json();
  if (error) throw new Error(`Sign-in failed for ${email}: ${error.message}`);
  return idToken;
}

/**
 * Creates an account in the Auth emulator, by default verified and with a unique email address.
 * Takes custom `claims` and any Admin SDK user property; returns `{ uid, email, password, idToken }`.
 */
export async function createUser({ claims, ...properties } = {}) {
  const account = {
    email: `demo-${randomUUID().slice(0, 8)}@example.com`,
    password: randomUUID(),
    emailVerified: true,
    ...properties,
  };
  const { uid } = await getAdminAuth().createUser(account);
  if (claims) await getAdminAuth().setCustomUserClaims(uid, claims);
  const { email, password } = account;
  return { uid, email, password, idToken: await fetchIdToken(account) };
}
