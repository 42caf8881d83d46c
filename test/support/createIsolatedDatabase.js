import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

/** Returns an empty database in an emulator project of its own. Call `terminate` when done. */
export function createIsolatedDatabase() {
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  return getFirestore(initializeApp({ projectId }, projectId));
}
