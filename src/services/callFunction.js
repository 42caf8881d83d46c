import { httpsCallable } from 'firebase/functions';

const DEFAULT_TIMEOUT_MS = 15_000;

/** Calls the Cloud Function `name` and returns its response. */
export async function callFunction(services, name, parameters, timeoutMs = DEFAULT_TIMEOUT_MS) {
  const callable = httpsCallable(services.firebase.functions, name, { timeout: timeoutMs });
  const { data } = await callable(parameters);
  return data;
}
