import { setTimeout as delay } from 'node:timers/promises';

const IDLE_DURATION_MS = 500;
const IDLE_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 50;
const FIRESTORE_URL_PATTERN = /google\.firestore\.v1|\/databases\/\(default\)\//;
// What Chromium and the Firestore SDK log when a request fails.
const NETWORK_ERROR_PATTERN = /Failed to load resource|Could not reach Cloud Firestore/;

/** Returns the controls of `page`'s network. A `target` is a function's name or `firestore`. */
export function createNetworkControls(page, allowConsoleError) {
  const pendingRequests = new Set();
  let lastActivityTime = Date.now();

  function finishRequest(request) {
    if (pendingRequests.delete(request)) lastActivityTime = Date.now();
  }
  page.on('request', (request) => {
    // Firestore keeps a GET request open to receive its updates.
    const isChannel = request.method() === 'GET' && request.url().includes('/channel?');
    if (!isChannel) pendingRequests.add(request);
  });
  page.on('requestfinished', finishRequest).on('requestfailed', finishRequest);
  page.on('framenavigated', () => pendingRequests.clear());

  function interceptRequests(target, handleRoute) {
    allowConsoleError(NETWORK_ERROR_PATTERN);
    const pattern =
      target === 'firestore' ? FIRESTORE_URL_PATTERN : new RegExp(`/${target}(/|\\?|$)`);
    return page.route(pattern, handleRoute);
  }

  function respondWith(name, status, json) {
    const headers = { 'Access-Control-Allow-Origin': '*' };
    return interceptRequests(name, (route) => route.fulfill({ status, headers, json }));
  }

  return {
    /** Makes the function `name` fail with an error code such as `not-found`. */
    failFunction(name, code = 'unavailable', details = undefined) {
      const status = code.toUpperCase().replaceAll('-', '_');
      return respondWith(name, 500, { error: { status, message: 'Simulated failure.', details } });
    },
    stubFunction: (name, result) => respondWith(name, 200, { result }),
    /** Leaves the requests to `target` unanswered, to show a loading state. */
    holdRequests: (target) => interceptRequests(target, (route) => finishRequest(route.request())),
    abortRequests: (target) => interceptRequests(target, (route) => route.abort()),
    restoreRequests: () => page.unrouteAll({ behavior: 'ignoreErrors' }),

    setOffline(isOffline = true) {
      allowConsoleError(NETWORK_ERROR_PATTERN);
      return page.context().setOffline(isOffline);
    },

    /** Waits until no request has been pending for long enough for animations to end too. */
    async waitUntilIdle() {
      const startTime = Date.now();
      const getIdleDuration = () => Date.now() - Math.max(startTime, lastActivityTime);
      while (pendingRequests.size > 0 || getIdleDuration() < IDLE_DURATION_MS) {
        if (Date.now() - startTime > IDLE_TIMEOUT_MS) {
          const urls = [...pendingRequests].map((request) => request.url()).join(', ');
          throw new Error(`Requests are still pending after ${IDLE_TIMEOUT_MS} ms: ${urls}`);
        }
        await delay(POLL_INTERVAL_MS);
      }
    },
  };
}
