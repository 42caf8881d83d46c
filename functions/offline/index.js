import { defineCallable } from '../shared/defineCallable.js';
import { defineHttpFunction } from '../shared/defineHttpFunction.js';

// Rendering keeps a core busy, so an instance takes few requests at once.
const OPTIONS = { memory: '2GiB', concurrency: 2, maxInstances: 10 };

export const getAreaManifest = defineCallable(OPTIONS, () => import('./getAreaManifest.js'));
export const getOfflinePack = defineHttpFunction(OPTIONS, () => import('./getOfflinePack.js'));
export const checkConnection = defineHttpFunction(
  { memory: '256MiB', concurrency: 500, maxInstances: 5 },
  () => import('./checkConnection.js'),
);
