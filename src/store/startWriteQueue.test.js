import { createMemoryStorage } from '../../test/support/createMemoryStorage.js';
import { createRequestError } from '../services/requestErrors.js';
import { connectivityChanged } from './connectivitySlice.js';
import { selectNoticeName } from './noticesSlice.js';
import { restoreStore } from './restoreStore.js';
import { accountChanged } from './sessionSlice.js';
import { startWriteQueue } from './startWriteQueue.js';
import { enqueueWrites, selectUnsentEntryCount } from './writeQueueSlice.js';

const signIn = (uid) => accountChanged({ account: { uid }, records: {} });
const enqueueDelete = (path) => enqueueWrites([{ type: 'delete', path }]);

let store;
let commit;
let flush;

async function dispatchAll(...actions) {
  actions.forEach((action) => store.dispatch(action));
  await jest.advanceTimersByTimeAsync(0);
}

const listSentPaths = () => commit.mock.calls.map(([, [{ path }]]) => path);

beforeEach(async () => {
  jest.useFakeTimers();
  store = await restoreStore({ storage: createMemoryStorage() });
  commit = jest.fn(async () => {});
  flush = jest.fn(async () => {});
  store.dispatch(signIn('a'));
  startWriteQueue({ store, commit, flush });
});

test('sends entries in order', async () => {
  await dispatchAll(enqueueDelete('trips/1'), enqueueDelete('trips/2'));
  expect(listSentPaths()).toEqual(['trips/1', 'trips/2']);
});

test('sends nothing before the queue is stored', async () => {
  flush.mockReturnValue(new Promise(() => {}));
  await dispatchAll(enqueueDelete('trips/1'));
  expect(listSentPaths()).toEqual([]);
});

test('holds entries while offline', async () => {
  await dispatchAll(connectivityChanged(false), enqueueDelete('trips/1'));
  expect(listSentPaths()).toEqual([]);
});

test('sends held entries when the connection returns', async () => {
  await dispatchAll(connectivityChanged(false), enqueueDelete('trips/1'));
  await dispatchAll(connectivityChanged(true));
  expect(listSentPaths()).toEqual(['trips/1']);
});

test('retries an entry after a transient failure', async () => {
  commit.mockRejectedValueOnce(createRequestError('unavailable'));
  await dispatchAll(enqueueDelete('trips/1'), enqueueDelete('trips/2'));
  await jest.advanceTimersByTimeAsync(1000);
  expect(listSentPaths()).toEqual(['trips/1', 'trips/1', 'trips/2']);
});

test('drops only the entry that the rules refuse', async () => {
  commit.mockRejectedValueOnce(createRequestError('permission-denied'));
  await dispatchAll(enqueueDelete('trips/1'), enqueueDelete('trips/2'));
  expect(listSentPaths()).toEqual(['trips/1', 'trips/2']);
});

test('raises a notice when the rules refuse an entry', async () => {
  commit.mockRejectedValueOnce(createRequestError('permission-denied'));
  await dispatchAll(enqueueDelete('trips/1'));
  expect(selectNoticeName(store.getState())).toBe('writeRefused');
});

test("ignores an acknowledgement that arrives after the account's change", async () => {
  let acknowledgeFirstCommit;
  commit.mockReturnValueOnce(new Promise((resolve) => (acknowledgeFirstCommit = resolve)));
  await dispatchAll(enqueueDelete('trips/1'));
  await dispatchAll(connectivityChanged(false), signIn('b'), enqueueDelete('trips/2'));
  acknowledgeFirstCommit();
  await dispatchAll();
  expect(selectUnsentEntryCount(store.getState())).toBe(1);
});
