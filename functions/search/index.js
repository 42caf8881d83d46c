import { defineCallable } from '../shared/defineCallable.js';

// The memory holds the cell cache (see catalogue/cellStore.js).
const OPTIONS = { memory: '1GiB', concurrency: 40, maxInstances: 10, timeoutSeconds: 30 };

export const searchPlaces = defineCallable(OPTIONS, () => import('./searchPlaces.js'));
export const searchTowns = defineCallable(OPTIONS, () => import('./searchTowns.js'));
export const listTripCandidates = defineCallable(OPTIONS, () => import('./listTripCandidates.js'));
