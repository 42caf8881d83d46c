import pTimeout from 'p-timeout';

/** Resolves to `{ status, bytes }`. Closes the connection on a timeout or when `signal` aborts. */
export async function fetchResource(url, { timeoutMs, signal }) {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();

  async function readResponse() {
    const response = await fetch(url, { signal: controller.signal });
    return { status: response.status, bytes: new Uint8Array(await response.arrayBuffer()) };
  }

  if (signal?.aborted) abortRequest();
  signal?.addEventListener('abort', abortRequest);
  try {
    return await pTimeout(readResponse(), { milliseconds: timeoutMs });
  } catch (error) {
    abortRequest();
    throw error;
  } finally {
    signal?.removeEventListener('abort', abortRequest);
  }
}
