import { createUser } from '../backend/users.js';
import { seedTrip } from './seedTrip.js';

/** Opens the Trips tab of a new account that has `trips`, each the fields of `seedTrip`. */
export async function openTrips(preview, trips = []) {
  const user = await createUser({ displayName: 'Demo 1' });
  for (const trip of trips) await seedTrip(user.uid, trip);
  await preview.open();
  await preview.signIn(user);
  await preview.openTab(preview.t('trips.title'));
}

export async function openTrip(preview, trip) {
  await openTrips(preview, [trip]);
  await preview.pressButton(new RegExp(trip.name));
}
