import { defineHttpFunction } from '../shared/defineHttpFunction.js';

export const getTile = defineHttpFunction(
  { memory: '1GiB', concurrency: 8, maxInstances: 20 },
  () => import('./getTile.js'),
);
