import { buildTrail, buildTrailPlaceFields } from '@embellie/domain/trail';
import { getDatabase } from '../../functions/shared/firestore.js';
import { writeTrails } from '../../importer/trails/writeTrails.js';

/** Imports a trail and returns its place id. `details` are the options of `buildTrail`. */
export async function seedTrail({ name, segments, ...details }) {
  const trail = buildTrail(segments, details);
  const place = {
    sourceName: 'osm',
    sourceId: name,
    name,
    ...buildTrailPlaceFields(trail, segments),
  };
  const { results } = await writeTrails(getDatabase(), [{ place, trail }]);
  return results[0].placeId;
}
