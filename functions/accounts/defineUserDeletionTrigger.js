import { createRequire } from 'node:module';
import { FUNCTIONS_REGION } from '@embellie/domain/region';

/**
 * Declares the Auth deletion trigger `name`, in the first generation: the second is in beta, and the
 * emulator delivers no event to it. That builder loads the Realtime Database client, so an instance
 * of another function, named by FUNCTION_TARGET, gets undefined. A deployment sets no target.
 *
 * @param options the options of `runWith`.
 * @param loadModule imports, on the first event, a module exporting `handleEvent(uid)`.
 */
export function defineUserDeletionTrigger(name, options, loadModule) {
  if ((process.env.FUNCTION_TARGET ?? name) !== name) return undefined;
  const { region } = createRequire(import.meta.url)('firebase-functions/v1');
  return region(FUNCTIONS_REGION)
    .runWith(options)
    .auth.user()
    .onDelete(async ({ uid }) => (await loadModule()).handleEvent(uid));
}
