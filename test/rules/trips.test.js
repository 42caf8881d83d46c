import { addCalendarDays } from '@embellie/domain/calendar';
import { CATEGORIES } from '@embellie/domain/categories';
import {
  MAX_DESTINATION_NAME_LENGTH,
  MAX_TRIP_DAYS,
  MAX_TRIP_NAME_LENGTH,
  TRIP_RADII_KM,
} from '@embellie/domain/trip';
import { STOP_PLACE_FIELDS } from '@embellie/domain/tripStops';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore';
import { setUpRulesEnvironment } from '../support/setUpRulesEnvironment.js';

const { getClient, seedDocument } = setUpRulesEnvironment();

const TRIP_PATH = 'trips/trip';
const TRIP = {
  userId: 'owner',
  name: 'Gulf of Morbihan',
  destName: 'Vannes',
  destLat: 47.658,
  destLon: -2.76,
  startDate: '2027-06-18',
  endDate: '2027-06-20',
  radiusKm: 10,
  categories: [],
  preferLittleKnown: false,
  reminderAt: null,
  createdAt: serverTimestamp(),
  updatedAt: serverTimestamp(),
};

const STOP_PATH = 'tripStops/trip_beach';
const PLACE = { name: 'Plage de Conleau', category: 'beach', lat: 47.63, lon: -2.77 };
const STOP = {
  userId: 'owner',
  tripId: 'trip',
  placeId: 'beach',
  dayIndex: 0,
  order: 0,
  place: PLACE,
};

const getReference = (uid, path) => doc(getClient(uid), path);
const writeTrip = (overrides, uid = 'owner') =>
  setDoc(getReference(uid, TRIP_PATH), { ...TRIP, ...overrides });
const writeStop = (overrides, uid = 'owner') =>
  setDoc(getReference(uid, STOP_PATH), { ...STOP, ...overrides });

describe('creating a trip', () => {
  test('allows the owner', () => assertSucceeds(writeTrip()));

  test.each(['other', null])('denies the user %s', (uid) => assertFails(writeTrip({}, uid)));

  test.each([
    ['the longest name', { name: 'a'.repeat(MAX_TRIP_NAME_LENGTH) }],
    ['the longest destination', { destName: 'a'.repeat(MAX_DESTINATION_NAME_LENGTH) }],
    ['one day', { endDate: TRIP.startDate }],
    ['the most days', { endDate: addCalendarDays(TRIP.startDate, MAX_TRIP_DAYS - 1) }],
    ['August and September dates', { startDate: '2027-08-08', endDate: '2027-09-01' }],
    ['every category', { categories: CATEGORIES }],
    ['a reminder', { reminderAt: new Date() }],
    ...TRIP_RADII_KM.map((radiusKm) => [`a radius of ${radiusKm} km`, { radiusKm }]),
  ])('allows %s', (_, overrides) => assertSucceeds(writeTrip(overrides)));

  test.each([
    ['an empty name', { name: '' }],
    ['too long a name', { name: 'a'.repeat(MAX_TRIP_NAME_LENGTH + 1) }],
    ['too long a destination', { destName: 'a'.repeat(MAX_DESTINATION_NAME_LENGTH + 1) }],
    ['an end before the start', { endDate: '2027-06-17' }],
    ['too many days', { endDate: addCalendarDays(TRIP.startDate, MAX_TRIP_DAYS) }],
    ['a date that does not exist', { endDate: '2027-06-31' }],
    ['a timestamp as a date', { startDate: new Date() }],
    ['another radius', { radiusKm: 100 }],
    ['a latitude above 90', { destLat: 91 }],
    ['an unknown category', { categories: ['casino'] }],
    ['a client time as createdAt', { createdAt: new Date() }],
    ['an unknown field', { isPublic: true }],
  ])('denies %s', (_, overrides) => assertFails(writeTrip(overrides)));

  test('denies a trip that was deleted', async () => {
    await seedDocument('users/owner/deletedTrips/trip', { deletedAt: serverTimestamp() });
    await assertFails(writeTrip());
  });

  test('allows a batch with four stops on each of the most days', () => {
    const client = getClient('owner');
    const batch = writeBatch(client).set(doc(client, TRIP_PATH), TRIP);
    for (let index = 0; index < MAX_TRIP_DAYS * 4; index++) {
      const stop = { ...STOP, placeId: `${index}`, dayIndex: index % MAX_TRIP_DAYS };
      batch.set(doc(client, `tripStops/trip_${index}`), stop);
    }
    return assertSucceeds(batch.commit());
  });
});

describe.each([
  ['trip', TRIP_PATH, { name: 'Brittany', updatedAt: serverTimestamp() }],
  ['stop', STOP_PATH, { dayIndex: 1 }],
])('a stored %s', (_, path, changes) => {
  beforeEach(() => Promise.all([seedDocument(TRIP_PATH, TRIP), seedDocument(STOP_PATH, STOP)]));

  describe.each([
    ['get', (uid) => getDoc(getReference(uid, path))],
    ['update', (uid) => updateDoc(getReference(uid, path), changes)],
    ['delete', (uid) => deleteDoc(getReference(uid, path))],
    [
      'list',
      (uid) =>
        getDocs(
          query(collection(getClient(uid), path.split('/')[0]), where('userId', '==', 'owner')),
        ),
    ],
  ])('%s', (operationName, runOperation) => {
    test('allows the owner', () => assertSucceeds(runOperation('owner')));

    test.each(['other', null])('denies the user %s', (uid) => assertFails(runOperation(uid)));
  });

  test.each(['owner', 'other'])('denies the user %s a change of owner', (uid) =>
    assertFails(updateDoc(getReference(uid, path), { ...changes, userId: 'other' })),
  );
});

describe('with a stored trip', () => {
  beforeEach(() => seedDocument(TRIP_PATH, { ...TRIP, createdAt: new Date(0) }));

  test('denies creating it a second time', () => assertFails(writeTrip()));

  test('denies an update that keeps updatedAt', () =>
    assertFails(updateDoc(getReference('owner', TRIP_PATH), { name: 'Brittany' })));

  test('allows the owner a stop with every place field', () => {
    const names = { fr: 'Plage', en: 'Beach' };
    const place = { ...PLACE, names, popularity: 9, durationMin: 90, thumbnailId: 'photo' };
    expect(Object.keys(place).sort()).toEqual([...STOP_PLACE_FIELDS].sort());
    return assertSucceeds(writeStop({ place }));
  });

  test('denies another user a stop of their own in it', () =>
    assertFails(writeStop({ userId: 'other' }, 'other')));

  test.each([
    ['a day past the limit', { dayIndex: MAX_TRIP_DAYS }],
    ['a negative order', { order: -1 }],
    ['an id of another place', { placeId: 'castle' }],
    ['an unknown category', { place: { ...PLACE, category: 'casino' } }],
    ['an unknown place field', { place: { ...PLACE, html: '' } }],
  ])('denies a stop with %s', (_, overrides) => assertFails(writeStop(overrides)));
});

test('denies a stop without a trip', () => assertFails(writeStop()));

describe('the tombstone of a deleted trip', () => {
  const TOMBSTONE_PATH = 'users/owner/deletedTrips/trip';
  const writeTombstone = (uid) =>
    setDoc(getReference(uid, TOMBSTONE_PATH), { deletedAt: serverTimestamp() });

  test('allows the owner to write it', () => assertSucceeds(writeTombstone('owner')));

  test('denies another user', () => assertFails(writeTombstone('other')));

  test('denies the owner deleting it', () =>
    assertFails(deleteDoc(getReference('owner', TOMBSTONE_PATH))));
});
