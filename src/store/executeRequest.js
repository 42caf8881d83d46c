import pTimeout from 'p-timeout';
import { createRequestError, toRequestError } from '../services/requestErrors.js';
import { selectIsBackendReachable, selectIsOnline } from './connectivitySlice.js';

const DEFAULT_TIMEOUT_MS = 15_000;
const FINAL_ERROR_CODES = new Set(['not-found', 'permission-denied', 'invalid-argument']);

async function sendRequest({ send, copyKey, timeoutMs = DEFAULT_TIMEOUT_MS }, thunkApi) {
  const { services, storedCopies } = thunkApi.extra;
  if (!selectIsOnline(thunkApi.getState())) {
    throw createRequestError('offline', 'The device is offline');
  }
  const data = await pTimeout(send(services, thunkApi), { milliseconds: timeoutMs });
  if (copyKey) storedCopies.write(copyKey, data).catch(services.errorReporter.report);
  return data ?? null;
}

async function readFallback({ readOffline, copyKey }, thunkApi) {
  const { services, storedCopies } = thunkApi.extra;
  const offlineData = await readOffline?.(services, thunkApi).catch((error) => {
    services.errorReporter.report(error);
    return null;
  });
  return offlineData ?? (copyKey ? storedCopies.read(copyKey) : null);
}

/**
 * The base query of every endpoint. While the backend is known to be unreachable, saved data
 * answers at once instead of after a timeout.
 *
 * @param request.send `(services, thunkApi) => Promise` that performs the request.
 * @param request.copyKey stores the response (an object of public data) under this key. When a
 *   later request fails, that copy is the result, with its `storedAt` time.
 * @param request.readOffline `(services, thunkApi) => Promise` tried before the stored copy; it
 *   resolves to null when it has no result.
 * @param request.timeoutMs how long to wait for `send`.
 */
export async function executeRequest(request, thunkApi) {
  const isBackendReachable = selectIsBackendReachable(thunkApi.getState());
  const savedData = isBackendReachable ? null : await readFallback(request, thunkApi);
  if (savedData) return { data: savedData };

  try {
    return { data: await sendRequest(request, thunkApi) };
  } catch (thrownError) {
    const error = toRequestError(thrownError);
    if (error.code === 'unknown') thunkApi.extra.services.errorReporter.report(thrownError);
    const data = FINAL_ERROR_CODES.has(error.code) ? null : await readFallback(request, thunkApi);
    return data ? { data } : { error };
  }
}
