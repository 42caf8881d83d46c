import { FUNCTIONS_REGION } from '@embellie/domain/region';
import { onRequest } from 'firebase-functions/https';

export const getTile = onRequest(
  { region: FUNCTIONS_REGION, cors: true, memory: '1GiB', concurrency: 8, maxInstances: 20 },
  async (request, response) => {
    const { handleRequest } = await import('./getTile.js');
    await handleRequest(request, response);
  },
);
