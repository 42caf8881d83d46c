import { computeDistanceM } from '@embellie/domain/geo';
import { decodeTrack } from '@embellie/domain/track';
import { buildTrailProfile, sampleProfile } from '@embellie/domain/trailProfile';
import { getTrailReference } from '../../functions/catalogue/placeDocument.js';
import { resolvePlaceId } from '../../functions/catalogue/placeAliases.js';
import { ImportError } from '../ImportError.js';

const COMPARED_POINT_COUNT = 50;
const MAX_ROUTE_OFFSET_M = 100;

/** Returns evenly spaced points of `trail`, from its start to its end. */
function sampleRoute(trail) {
  const profile = buildTrailProfile(decodeTrack(trail.geometry));
  const spacingM = profile.distanceM / (COMPARED_POINT_COUNT - 1);
  return Array.from({ length: COMPARED_POINT_COUNT }, (_, index) =>
    sampleProfile(profile, index * spacingM),
  );
}

function isSameRoute(firstTrail, secondTrail) {
  const secondPoints = sampleRoute(secondTrail);
  return sampleRoute(firstTrail).every(
    (point, index) => computeDistanceM(point, secondPoints[index]) <= MAX_ROUTE_OFFSET_M,
  );
}

/** Refuses a `{ path, place, trail }` that would overwrite an imported track of another route. */
export async function assertTracksKept(database, gpxTrails) {
  for (const { path, place, trail } of gpxTrails) {
    const placeId = await resolvePlaceId(database, place);
    const storedTrail = (await getTrailReference(database, placeId).get()).data();
    if (storedTrail?.source !== place.sourceName || isSameRoute(storedTrail, trail)) continue;
    throw new ImportError(
      `${path} has the start and the name of the imported trail "${place.name}", but another ` +
        'route. Change its <name> to add it, or use --replace to overwrite that trail.',
    );
  }
}
