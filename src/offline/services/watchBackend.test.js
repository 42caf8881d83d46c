import { configureStore } from '@reduxjs/toolkit';
import { connectivitySlice, selectIsBackendReachable } from '../../store/connectivitySlice.js';
import { watchBackend } from './watchBackend.js';

const answerProbe = async () => new Response(null, { status: 204 });
const neverAnswer = () => new Promise(() => {});

let stopWatching;

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  stopWatching();
  jest.restoreAllMocks();
});

function startWatching(fetchMock) {
  jest.spyOn(globalThis, 'fetch').mockImplementation(fetchMock);
  const store = configureStore({ reducer: { connectivity: connectivitySlice.reducer } });
  stopWatching = watchBackend(store, { functionsUrl: 'http://127.0.0.1' });
  return async function getReachabilityAfter(durationMs) {
    await jest.advanceTimersByTimeAsync(durationMs);
    return selectIsBackendReachable(store.getState());
  };
}

test('marks the backend unreachable after two timeouts', async () => {
  const getReachabilityAfter = startWatching(neverAnswer);
  expect(await getReachabilityAfter(8100)).toBe(false);
});

test('tolerates one slow answer', async () => {
  const fetchMock = jest.fn(answerProbe).mockImplementationOnce(neverAnswer);
  expect(await startWatching(fetchMock)(8100)).toBe(true);
});

test("does not take a captive portal's page for an answer", async () => {
  const getReachabilityAfter = startWatching(async () => new Response('<html>'));
  expect(await getReachabilityAfter(100)).toBe(false);
});

test('marks the backend reachable again at the next probe', async () => {
  const fetchMock = jest.fn(neverAnswer);
  const getReachabilityAfter = startWatching(fetchMock);
  await getReachabilityAfter(8100);
  fetchMock.mockImplementation(answerProbe);
  expect(await getReachabilityAfter(15_000)).toBe(true);
});
