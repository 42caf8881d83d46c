import { getApps, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

export function getAdminApp() {
  return getApps()[0] ?? initializeApp();
}

export function getDatabase() {
  return getFirestore(getAdminApp());
}
