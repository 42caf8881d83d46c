// Converts trip edits to write queue entries. Each entry also sets the trip's `updatedAt`, which
// tells other devices to read its stops again and fails the entry if the trip has been deleted.
import { computeReminderTime } from '@embellie/domain/reminder';
import { tripSchema } from '@embellie/domain/trip';
import { listStopChanges } from '@embellie/domain/tripStops';
import { shallowEqual } from 'react-redux';
import { QUEUED_SERVER_TIMESTAMP, toQueuedTimestamp } from '../../store/writeQueueSlice.js';

const TRIP_FIELDS = Object.keys(tripSchema.fields);

const getTripPath = (tripId) => `trips/${tripId}`;

// One place has one document id, so two devices that add it do not create two stops.
const getStopPath = (tripId, placeId) => `tripStops/${tripId}_${placeId}`;

/** Returns the id of the trip that a queued write edits, or undefined for any other write. */
export function getWriteTripId({ path }) {
  const [collectionName, documentId] = path.split('/');
  return collectionName === 'trips' ? documentId : undefined;
}

function pickFields(source, fields) {
  return Object.fromEntries(fields.map((field) => [field, source[field]]));
}

function pickChangedFields(previous, next, fields) {
  return pickFields(
    next,
    fields.filter((field) => !shallowEqual(previous[field], next[field])),
  );
}

/** Both dates are written together, so that edits on two devices cannot mix into a bad range. */
function buildDateFields({ startDate, endDate }, now) {
  const reminderTime = computeReminderTime({ startDate, now });
  return {
    startDate,
    endDate,
    reminderAt: reminderTime && toQueuedTimestamp(reminderTime.getTime()),
  };
}

function buildTripUpdate(tripId, fields) {
  const data = { ...fields, updatedAt: QUEUED_SERVER_TIMESTAMP };
  return { type: 'update', path: getTripPath(tripId), data };
}

function buildStopAddition(userId, tripId, { dayIndex, order, place: { id: placeId, ...place } }) {
  const data = { userId, tripId, placeId, dayIndex, order, place };
  return { type: 'set', path: getStopPath(tripId, placeId), data };
}

export function buildCreationEntry(trip, { uid, now }) {
  const data = {
    ...pickFields(trip, TRIP_FIELDS),
    ...buildDateFields(trip, now),
    userId: uid,
    createdAt: QUEUED_SERVER_TIMESTAMP,
    updatedAt: QUEUED_SERVER_TIMESTAMP,
  };
  return [
    { type: 'create', path: getTripPath(trip.id), data },
    ...trip.stops.map((stop) => buildStopAddition(uid, trip.id, stop)),
  ];
}

/**
 * Returns the entries that turn `previous` into `trip`, writing only the fields that differ. Each
 * moved stop has its own entry: if another device removed that stop, only its move is dropped.
 */
export function buildEditEntries(previous, trip, { uid, now }) {
  const fields = pickChangedFields(previous, trip, TRIP_FIELDS);
  if (fields.startDate || fields.endDate) Object.assign(fields, buildDateFields(trip, now));

  const additionsAndRemovals = [];
  const moveEntries = [];
  for (const { placeId, before, after } of listStopChanges(previous, trip)) {
    const path = getStopPath(trip.id, placeId);
    if (!after) additionsAndRemovals.push({ type: 'delete', path });
    else if (!before) additionsAndRemovals.push(buildStopAddition(uid, trip.id, after));
    else {
      const data = pickChangedFields(before, after, ['dayIndex', 'order']);
      moveEntries.push([buildTripUpdate(trip.id), { type: 'update', path, data }]);
    }
  }

  if (Object.keys(fields).length + additionsAndRemovals.length === 0) return moveEntries;
  return [[buildTripUpdate(trip.id, fields), ...additionsAndRemovals], ...moveEntries];
}

/** The tombstone stops a resent creation from restoring the trip; a function deletes the stops. */
export function buildDeletionEntry(tripId, { uid }) {
  return [
    { type: 'delete', path: getTripPath(tripId) },
    {
      type: 'set',
      path: `users/${uid}/deletedTrips/${tripId}`,
      data: { deletedAt: QUEUED_SERVER_TIMESTAMP },
    },
  ];
}
