import { randomUUID } from 'node:crypto';
import { Firestore } from 'firebase-admin/firestore';

/**
 * Returns a client of an empty emulator project, or of `projectId`. The catalogue caches cells per
 * client, so a second client of a project behaves as another function instance.
 */
export function openIsolatedDatabase(projectId = `demo-${randomUUID().slice(0, 8)}`) {
  return new Firestore({ projectId });
}
