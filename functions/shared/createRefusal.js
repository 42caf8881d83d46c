import { HttpsError } from 'firebase-functions/https';

/** Returns an HttpsError whose `details.reason` selects the message that the app shows. */
export function createRefusal(code, reason, message, details) {
  return new HttpsError(code, message, { reason, ...details });
}
