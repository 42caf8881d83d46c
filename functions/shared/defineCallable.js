import { FUNCTIONS_REGION } from '@embellie/domain/region';
import { onCall } from 'firebase-functions/https';
import { parseRequest } from './parseRequest.js';

/**
 * Declares a callable function.
 *
 * @param options memory, concurrency, maxInstances and any other `onCall` option.
 * @param loadModule imports a module exporting `requestSchema` and
 *   `handleRequest(parameters, request)`. It runs on the first call, so an instance loads only
 *   the libraries of the function that it serves.
 */
export function defineCallable(options, loadModule) {
  return onCall({ region: FUNCTIONS_REGION, ...options }, async (request) => {
    const { requestSchema, handleRequest } = await loadModule();
    return handleRequest(parseRequest(requestSchema, request.data ?? {}), request);
  });
}
