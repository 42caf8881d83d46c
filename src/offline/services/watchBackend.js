import pRetry from 'p-retry';
import { api } from '../../store/api.js';
import {
  backendReachabilityChanged,
  selectIsBackendReachable,
} from '../../store/connectivitySlice.js';
import { fetchResource } from './fetchResource.js';

const PROBE_TIMEOUT_MS = 4000;
const PROBE_INTERVAL_MS = 15_000;
const HTTP_NO_CONTENT = 204;
// The second attempt covers a cold start of the function.
const RETRY_OPTIONS = { retries: 1, minTimeout: 0 };

/** A captive portal answers too, but not with 204. */
function probeBackend(functionsUrl) {
  const sendProbe = () =>
    fetchResource(`${functionsUrl}/checkConnection`, { timeoutMs: PROBE_TIMEOUT_MS });
  return pRetry(sendProbe, RETRY_OPTIONS).then(
    ({ status }) => status === HTTP_NO_CONTENT,
    () => false,
  );
}

/**
 * Detects a connection that carries no data, which the device reports as online and which the
 * native map never reports at all. Returns a function that stops it.
 */
export function watchBackend(store, { functionsUrl }) {
  let timer;
  let isStopped = false;

  async function updateReachability() {
    const isReachable = await probeBackend(functionsUrl);
    if (isStopped) return;
    timer = setTimeout(updateReachability, PROBE_INTERVAL_MS);
    if (isReachable === selectIsBackendReachable(store.getState())) return;
    store.dispatch(backendReachabilityChanged(isReachable));
    if (isReachable) store.dispatch(api.internalActions.onOnline());
  }

  updateReachability();
  return () => {
    isStopped = true;
    clearTimeout(timer);
    store.dispatch(backendReachabilityChanged(true));
  };
}
