import { FUNCTIONS_REGION } from '@embellie/domain/region';
import { getDatabase } from './firestore.js';

const DEFAULT_LIMITS = { memory: '256MiB', concurrency: 10, maxInstances: 10 };

/**
 * Declares a Firestore trigger. Events can repeat and arrive out of order, and a failed one is
 * retried, so a handler derives its writes from the stored documents.
 *
 * @param onEvent `onDocumentWritten` or `onDocumentDeleted`.
 * @param options `document` and any other trigger option.
 * @param loadModule imports, on the first event, a module exporting `handleEvent(database, data)`.
 */
export function defineTrigger(onEvent, options, loadModule) {
  return onEvent(
    { region: FUNCTIONS_REGION, retry: true, ...DEFAULT_LIMITS, ...options },
    async ({ data }) => (await loadModule()).handleEvent(getDatabase(), data),
  );
}
