import { defineCallable } from '../shared/defineCallable.js';

export const getForecast = defineCallable(
  { memory: '256MiB', concurrency: 80, maxInstances: 10, timeoutSeconds: 30 },
  () => import('./getForecast.js'),
);

export const getClimate = defineCallable(
  { memory: '256MiB', concurrency: 20, maxInstances: 5, timeoutSeconds: 60 },
  () => import('./getClimate.js'),
);
