import { getTripPhase } from '@embellie/domain/trip';

/**
 * Lays `trips` (sorted by start date) out as list rows `{ key, phase, trips }`. Each phase starts
 * with a heading row, which has no trips. Past trips come latest first, two to a row.
 */
export function buildTripListRows(trips, today) {
  return ['current', 'upcoming', 'past'].flatMap((phase) => {
    const remaining = trips.filter((trip) => getTripPhase(trip, today) === phase);
    if (remaining.length === 0) return [];
    if (phase === 'past') remaining.reverse();

    const rows = [{ key: phase, phase, trips: [] }];
    while (remaining.length > 0) {
      const rowTrips = remaining.splice(0, phase === 'past' ? 2 : 1);
      rows.push({ key: rowTrips[0].id, phase, trips: rowTrips });
    }
    return rows;
  });
}
