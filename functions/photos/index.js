import { onDocumentDeleted } from 'firebase-functions/firestore';
import { defineCallable } from '../shared/defineCallable.js';
import { defineHttpFunction } from '../shared/defineHttpFunction.js';
import { defineTrigger } from '../shared/defineTrigger.js';

export const uploadPhoto = defineCallable(
  { memory: '2GiB', concurrency: 4, maxInstances: 10, timeoutSeconds: 60 },
  () => import('./uploadPhoto.js'),
);

export const getPhoto = defineHttpFunction(
  { memory: '512MiB', concurrency: 80, maxInstances: 20, timeoutSeconds: 30 },
  () => import('./getPhoto.js'),
);

// Only deletions have a trigger, so an import of photos fires none.
export const cleanUpDeletedPhoto = defineTrigger(
  onDocumentDeleted,
  { document: 'photos/{photoId}', memory: '512MiB' },
  () => import('./cleanUpDeletedPhoto.js'),
);
