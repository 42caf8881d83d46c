import { DEFAULT_LANGUAGE } from '@embellie/domain/languages';
import { FieldValue } from 'firebase-admin/firestore';

/** Writes server-only `fields` to a user document, which the app may not have created yet. */
export function writeUserFields(transaction, userSnapshot, fields) {
  transaction.set(userSnapshot.ref, {
    authSubject: userSnapshot.id,
    displayName: '',
    language: DEFAULT_LANGUAGE,
    role: 'user',
    banned: false,
    createdAt: FieldValue.serverTimestamp(),
    ...userSnapshot.data(),
    ...fields,
  });
}
