import { randomUUID } from 'node:crypto';
import { planTrip } from '@embellie/domain/tripPlanning';
import { Timestamp } from 'firebase-admin/firestore';
import { getDatabase } from '../../functions/shared/firestore.js';
import { buildCreationEntry } from '../../src/trips/store/tripWrites.js';
import { callFunction } from '../backend/functionsClient.js';
import { getDate } from '../getDate.js';

export const DESTINATIONS = {
  annecy: { destName: 'Annecy', destLat: 45.8992, destLon: 6.1294 },
  paris: { destName: 'Paris', destLat: 48.8566, destLon: 2.3522 },
  saintMalo: { destName: 'Saint-Malo', destLat: 48.6493, destLon: -2.0257 },
  vannes: { destName: 'Vannes', destLat: 47.6582, destLon: -2.7608 },
};

/**
 * Stores a trip of the account `uid`, planned from the demo places. It starts `startOffset` days
 * from today; `forecastDays` is the weather that the planner assumes.
 */
export async function seedTrip(uid, { startOffset, dayCount = 3, forecastDays, ...fields }) {
  const draft = {
    id: randomUUID(),
    ...DESTINATIONS.vannes,
    startDate: getDate(startOffset),
    endDate: getDate(startOffset + dayCount - 1),
    radiusKm: 25,
    categories: [],
    preferLittleKnown: false,
    stops: [],
    ...fields,
  };
  const center = { lat: draft.destLat, lon: draft.destLon };
  const request = { center, radiusKm: draft.radiusKm, dayCount };
  const { places: candidates } = await callFunction('listTripCandidates', request);
  const trip = planTrip(draft, { candidates, forecastDays, today: draft.startDate });

  const [tripWrite, ...stopWrites] = buildCreationEntry(trip, { uid, now: Date.now() });
  const times = { createdAt: Timestamp.now(), updatedAt: Timestamp.now(), reminderAt: null };
  const database = getDatabase();
  const batch = database.batch().set(database.doc(tripWrite.path), { ...tripWrite.data, ...times });
  stopWrites.forEach(({ path, data }) => batch.set(database.doc(path), data));
  await batch.commit();
  return trip;
}
