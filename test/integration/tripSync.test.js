import { randomUUID } from 'node:crypto';
import { appendStop, removeStops, reorderDay } from '@embellie/domain/tripStops';
import { setLogLevel } from 'firebase/firestore';
import { commitWrites } from '../../src/services/commitWrites.js';
import { selectNoticeName } from '../../src/store/noticesSlice.js';
import { startWriteQueue } from '../../src/store/startWriteQueue.js';
import { selectFirstEntry, selectUnsentEntryCount } from '../../src/store/writeQueueSlice.js';
import { createTripReader } from '../../src/trips/services/createTripReader.js';
import { pullTrips } from '../../src/trips/store/pullTrips.js';
import { addTrip, editTrip, removeTrip } from '../../src/trips/store/tripActions.js';
import { selectTrip, selectTrips } from '../../src/trips/store/tripsSlice.js';
import { getDatabase, waitUntil } from '../support/backend.js';
import { createMemoryStorage } from '../support/createMemoryStorage.js';
import { closeMockUserClient, openMockUserClient } from '../support/mockUserClient.js';
import { restoreSignedInStore } from '../support/restoreSignedInStore.js';
import { createStopPlace, createTripFixture, listPlaceIdsByDay } from '../support/tripFixtures.js';

let uid;
let firebase;

beforeEach(() => {
  // The SDK logs a warning for each write that the rules deny.
  setLogLevel('silent');
  uid = randomUUID();
  firebase = openMockUserClient(uid);
});

afterEach(() => closeMockUserClient(firebase));

const createDevice = () => restoreSignedInStore(createMemoryStorage(), uid);
const commit = (entryUid, writes) => commitWrites(firebase, entryUid, writes);
const listDays = (device, tripId) => listPlaceIdsByDay(selectTrip(device.getState(), tripId));

/** Sends each device's queue and pulls, one device after the other. */
async function syncDevices(...devices) {
  for (const store of devices) {
    const stopQueue = startWriteQueue({ store, commit, flush: async () => {} });
    await waitUntil(() => expect(selectUnsentEntryCount(store.getState())).toBe(0));
    stopQueue();
    await store.dispatch(pullTrips(createTripReader(firebase)));
  }
}

/** The first device's creation reaches the server, but its queue never learns of that. */
async function setUpUnacknowledgedTrip() {
  const [first, second] = [await createDevice(), await createDevice()];
  const tripId = first.dispatch(addTrip(createTripFixture([['a', 'b', 'c'], ['d']])));
  const [, writes] = selectFirstEntry(first.getState());
  await commit(uid, writes);
  await syncDevices(second);
  return { first, second, tripId };
}

async function setUpSharedTrip() {
  const setup = await setUpUnacknowledgedTrip();
  await syncDevices(setup.first);
  return setup;
}

test('a new device pulls the trip with its stops', async () => {
  const { second, tripId } = await setUpSharedTrip();

  expect(selectTrip(second.getState(), tripId)).toEqual({
    ...createTripFixture([['a', 'b', 'c'], ['d']]),
    id: tripId,
    createdAt: expect.any(Number),
    updatedAt: expect.any(Number),
  });
});

test('a pull reads no stops when no trip has changed', async () => {
  const { second } = await setUpSharedTrip();
  const reader = { ...createTripReader(firebase), readStops: jest.fn() };

  await second.dispatch(pullTrips(reader));

  expect(reader.readStops).not.toHaveBeenCalled();
});

test('two devices that edit different items both keep their edits', async () => {
  const { first, second, tripId } = await setUpSharedTrip();
  first.dispatch(editTrip(tripId, (trip) => ({ ...removeStops(trip, ['d']), name: 'Brittany' })));
  second.dispatch(editTrip(tripId, (trip) => appendStop(trip, createStopPlace('e'), 2)));
  second.dispatch(editTrip(tripId, (trip) => ({ ...trip, radiusKm: 50 })));

  await syncDevices(first, second, first);

  expect(listDays(first, tripId)).toEqual([['a', 'b', 'c'], [], ['e']]);
  expect(selectTrip(first.getState(), tripId)).toMatchObject({ name: 'Brittany', radiusKm: 50 });
  expect(selectTrips(second.getState())).toEqual(selectTrips(first.getState()));
});

test('a reorder applies, with no message, although another device removed one of its stops', async () => {
  const { first, second, tripId } = await setUpSharedTrip();
  first.dispatch(editTrip(tripId, (trip) => removeStops(trip, ['b'])));
  second.dispatch(editTrip(tripId, (trip) => reorderDay(trip, 0, 0, 2)));

  await syncDevices(first, second);

  expect(listDays(second, tripId)[0]).toEqual(['c', 'a']);
  expect(selectNoticeName(second.getState())).toBeNull();
});

test("a resent creation does not overwrite another device's edit", async () => {
  const { first, second, tripId } = await setUpUnacknowledgedTrip();
  second.dispatch(editTrip(tripId, (trip) => removeStops(trip, ['a'])));

  await syncDevices(second, first);

  expect(listDays(first, tripId)[0]).toEqual(['b', 'c']);
});

test('a resent creation does not restore a deleted trip', async () => {
  const { first, second, tripId } = await setUpUnacknowledgedTrip();
  second.dispatch(removeTrip(tripId));

  await syncDevices(second, first);

  expect(selectTrips(first.getState())).toEqual([]);
});

test("another device's edit does not restore a deleted trip", async () => {
  const { first, second, tripId } = await setUpSharedTrip();
  first.dispatch(removeTrip(tripId));
  second.dispatch(editTrip(tripId, (trip) => appendStop(trip, createStopPlace('e'), 0)));

  await syncDevices(first, second);

  expect(selectTrips(second.getState())).toEqual([]);
});

test('deleting a trip deletes its stops on the server', async () => {
  const { first, tripId } = await setUpSharedTrip();
  first.dispatch(removeTrip(tripId));

  await syncDevices(first);

  const stops = getDatabase().collection('tripStops').where('tripId', '==', tripId);
  await waitUntil(async () => expect((await stops.get()).size).toBe(0));
});

describe('a refused create whose path is taken', () => {
  async function createReviewAgain(text) {
    const path = `reviews/${uid}_beach`;
    await getDatabase().doc(path).set({ userId: uid, status: 'rejected', text: 'First' });
    return commit(uid, [{ type: 'create', path, data: { text }, identityFields: ['text'] }]);
  }

  test('counts as sent when the stored document is the same one', async () => {
    await expect(createReviewAgain('First')).resolves.toBeUndefined();
  });

  test('is reported when the stored document is another one', async () => {
    await expect(createReviewAgain('Second')).rejects.toMatchObject({ code: 'permission-denied' });
  });
});

describe('a refused create with a list among its identity fields', () => {
  async function createDocumentAgain(photoIds) {
    const path = `reviews/${uid}_cove`;
    await getDatabase()
      .doc(path)
      .set({ userId: uid, status: 'rejected', photoIds: ['a'] });
    return commit(uid, [
      { type: 'create', path, data: { photoIds }, identityFields: ['photoIds'] },
    ]);
  }

  test('counts as sent when the lists are equal', async () => {
    await expect(createDocumentAgain(['a'])).resolves.toBeUndefined();
  });

  test('is reported when the list has changed', async () => {
    await expect(createDocumentAgain(['a', 'b'])).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });
});
