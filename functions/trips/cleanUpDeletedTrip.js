import { deleteTripItems } from './deleteTripItems.js';

export function handleEvent(database, trip) {
  return deleteTripItems(database, { tripId: trip.id, userId: trip.get('userId') });
}
