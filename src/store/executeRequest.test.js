import { createMemoryStorage } from '../../test/support/createMemoryStorage.js';
import { createRequestError } from '../services/requestErrors.js';
import { createStoredCopies } from './createStoredCopies.js';
import { executeRequest } from './executeRequest.js';

const clock = { now: () => 1000 };
const succeed = async () => ({ name: 'Annecy' });
const failWith = (code) => () => Promise.reject(createRequestError(code, 'Failed'));

function createThunkApi({ isOnline = true, isBackendReachable = true, maxTotalLength } = {}) {
  const services = { storage: createMemoryStorage(), clock, errorReporter: { report: jest.fn() } };
  return {
    getState: () => ({ connectivity: { isOnline, isBackendReachable } }),
    extra: { services, storedCopies: createStoredCopies(services, maxTotalLength) },
  };
}

test('returns the stored copy and its time when the connection fails', async () => {
  const thunkApi = createThunkApi();
  await executeRequest({ send: succeed, copyKey: 'a' }, thunkApi);
  expect(await executeRequest({ send: failWith('unavailable'), copyKey: 'a' }, thunkApi)).toEqual({
    data: { name: 'Annecy', storedAt: 1000 },
  });
});

test('does not return the stored copy of a deleted document', async () => {
  const thunkApi = createThunkApi();
  await executeRequest({ send: succeed, copyKey: 'a' }, thunkApi);
  const { error } = await executeRequest({ send: failWith('not-found'), copyKey: 'a' }, thunkApi);
  expect(error.code).toBe('not-found');
});

test('fails as offline when there is no connection and no copy', async () => {
  const thunkApi = createThunkApi({ isOnline: false });
  const { error } = await executeRequest({ send: succeed, copyKey: 'a' }, thunkApi);
  expect(error).toMatchObject({ code: 'offline', isConnectionError: true });
});

test('reads offline data when the request times out', async () => {
  const request = { send: () => new Promise(() => {}), readOffline: succeed, timeoutMs: 1 };
  expect(await executeRequest(request, createThunkApi())).toEqual({ data: { name: 'Annecy' } });
});

test('reads offline data without a request while the backend is unreachable', async () => {
  const request = { send: jest.fn(), readOffline: succeed };
  const { data } = await executeRequest(request, createThunkApi({ isBackendReachable: false }));
  expect(data).toEqual({ name: 'Annecy' });
  expect(request.send).not.toHaveBeenCalled();
});

test('still sends a request that has no offline data while the backend is unreachable', async () => {
  const thunkApi = createThunkApi({ isBackendReachable: false });
  expect(await executeRequest({ send: succeed }, thunkApi)).toEqual({ data: { name: 'Annecy' } });
});

test('keeps the connection error when the offline data is unreadable', async () => {
  const request = { send: failWith('unavailable'), readOffline: failWith('corrupt') };
  expect((await executeRequest(request, createThunkApi())).error.code).toBe('unavailable');
});

test('evicts the oldest copy beyond the size limit', async () => {
  const { storedCopies } = createThunkApi({ maxTotalLength: 40 }).extra;
  for (const copyKey of ['a', 'b', 'c']) await storedCopies.write(copyKey, {});
  const copies = await Promise.all(['a', 'b', 'c'].map(storedCopies.read));
  expect(copies.map(Boolean)).toEqual([false, true, true]);
});
