import { FUNCTIONS_REGION } from '@embellie/domain/region';
import { HttpsError, onRequest } from 'firebase-functions/https';

/**
 * Declares a public HTTP function that answers GET requests from any origin. An HttpsError becomes
 * a plain-text response with the status of its code.
 *
 * @param options memory, concurrency, maxInstances and any other `onRequest` option.
 * @param loadModule imports, on the first call, a module exporting
 *   `handleRequest(request, response)`.
 */
export function defineHttpFunction(options, loadModule) {
  return onRequest(
    { region: FUNCTIONS_REGION, cors: true, ...options },
    async (request, response) => {
      if (request.method !== 'GET' && request.method !== 'HEAD') {
        response.set('Allow', 'GET, HEAD').sendStatus(405);
        return;
      }
      const { handleRequest } = await loadModule();
      try {
        await handleRequest(request, response);
      } catch (error) {
        if (!(error instanceof HttpsError)) throw error;
        response.status(error.httpErrorCode.status).type('text/plain').send(error.message);
      }
    },
  );
}
