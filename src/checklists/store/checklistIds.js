// A checklist's id is `trip_<tripId>` or `place_<placeId>`.

export const getTripChecklistId = (tripId) => `trip_${tripId}`;
export const getPlaceChecklistId = (placeId) => `place_${placeId}`;

/** Returns `{ tripId }` or `{ placeId }`. */
export function parseChecklistId(checklistId) {
  const [, subject, subjectId] = /^(trip|place)_(.+)$/.exec(checklistId);
  return { [`${subject}Id`]: subjectId };
}
