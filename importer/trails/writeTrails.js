import { isDeepStrictEqual } from 'node:util';
import { importPlaces } from '../../functions/catalogue/importPlaces.js';
import { getPlaceReference, getTrailReference } from '../../functions/catalogue/placeDocument.js';

// Thirty of the largest tracks stay under the 10 MiB limit of one commit.
const TRAILS_PER_BATCH = 30;

/** Skips a trail whose place shows the track of a user, or of a source that was imported later. */
async function writeTrailBatch(database, entries) {
  const placeSnapshots = await database.getAll(
    ...entries.map(({ placeId }) => getPlaceReference(database, placeId)),
    { fieldMask: ['trailPreview'] },
  );
  const batch = database.batch();
  entries.forEach(({ placeId, place, trail }, index) => {
    if (!isDeepStrictEqual(placeSnapshots[index].get('trailPreview'), place.trailPreview)) return;
    batch.set(getTrailReference(database, placeId), {
      ...trail,
      placeId,
      source: place.sourceName,
    });
  });
  await batch.commit();
}

/**
 * Writes each `{ place, trail }` as a catalogue place and its `trails` document.
 *
 * @returns the result of `importPlaces`.
 */
export async function writeTrails(database, trails) {
  const places = trails.map(({ place }) => place);
  const placeImport = await importPlaces(database, places);
  const entries = trails.map((entry, index) => ({ ...entry, ...placeImport.results[index] }));
  for (let start = 0; start < entries.length; start += TRAILS_PER_BATCH) {
    await writeTrailBatch(database, entries.slice(start, start + TRAILS_PER_BATCH));
  }
  return placeImport;
}
