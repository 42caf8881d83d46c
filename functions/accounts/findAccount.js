import { createRefusal } from '../shared/createRefusal.js';

const UNKNOWN_ACCOUNT_CODES = ['auth/user-not-found', 'auth/invalid-email'];

/** Returns the Auth user record of `email`, or throws `not-found`. */
export async function findAccount(auth, email) {
  try {
    return await auth.getUserByEmail(email.trim());
  } catch (error) {
    if (!UNKNOWN_ACCOUNT_CODES.includes(error.code)) throw error;
    throw createRefusal('not-found', 'unknownAccount', `No account has the email '${email}'.`);
  }
}
