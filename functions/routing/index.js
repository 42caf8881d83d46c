import { defineCallable } from '../shared/defineCallable.js';

// A search is CPU-bound and may hold a few hundred cells, so an instance takes few at once.
const OPTIONS = { memory: '2GiB', concurrency: 8, maxInstances: 10, timeoutSeconds: 30 };

export const findRoute = defineCallable(OPTIONS, () => import('./findRoute.js'));
