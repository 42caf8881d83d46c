import { createHash } from 'node:crypto';
import { buildTrail, buildTrailPlaceFields, HARD_SAC_SCALES } from '@embellie/domain/trail';
import { describePlace } from '../places/describePlace.js';
import { computeTrailPopularity } from '../places/popularity.js';
import { addElevations } from './addElevations.js';
import { stitchRoute } from './stitchRoute.js';
import { computeSurfaceShares } from './surfaces.js';

const MIN_LENGTH_M = 500;
const MIN_PRESENT_MEMBER_SHARE = 0.5;
const SIDE_ROLES = /alternat|variant|excursion|approach|connection|link|shortcut|guidepost/;
const UNFINISHED_NAME = /fixme|\?/i;

function isHikingRoute(tags) {
  return (
    tags.type === 'route' &&
    (tags.route === 'hiking' || tags.route === 'foot') &&
    // A leg between two numbered junctions of a walking network is not a trail of its own.
    tags['network:type'] !== 'node_network' &&
    tags.state !== 'proposed'
  );
}

function getRouteName({ name, from, to }) {
  const routeName = name ?? (from && to && `${from} – ${to}`);
  return routeName && !UNFINISHED_NAME.test(routeName) ? routeName : null;
}

function hashWayIds(ways) {
  const wayIds = ways.map(({ id }) => id).sort();
  return createHash('sha1').update(wayIds.join()).digest('base64');
}

/**
 * Turns hiking relations into trails, and calls `onTrail({ place, trail })` for each.
 * `finish` returns the number of trails and of relations skipped, by reason.
 */
export function createTrailConsumer({ sampleElevation, createSpill, onTrail }) {
  const routesByElevationTile = createSpill();
  const routeHashes = new Set();
  const counts = { imported: 0, withElevation: 0, partial: 0 };
  const skippedCounts = { unnamed: 0, incomplete: 0, duplicate: 0, short: 0 };

  /** Keeps the route for `finish`, or returns the reason for skipping it. */
  function spillRoute({ id, tags, members }) {
    const name = getRouteName(tags);
    if (!name) return 'unnamed';
    const lineMembers = members.filter(
      ({ type, role }) => type !== 'node' && !SIDE_ROLES.test(role),
    );
    const ways = lineMembers.map(({ way }) => way).filter(Boolean);
    if (ways.length === 0 || ways.length < lineMembers.length * MIN_PRESENT_MEMBER_SHARE) {
      return 'incomplete';
    }
    const hash = hashWayIds(ways);
    if (routeHashes.has(hash)) return 'duplicate';
    routeHashes.add(hash);
    const { segments, edges } = stitchRoute(ways);
    if (edges.reduce((sum, { lengthM }) => sum + lengthM, 0) < MIN_LENGTH_M) return 'short';

    const { lat, lon } = segments[0][0];
    const sacScales = [tags, ...edges.map((edge) => edge.tags)].map((each) => each.sac_scale);
    routesByElevationTile.append(`${Math.floor(lat)}/${Math.floor(lon)}`, {
      place: {
        ...describePlace(`relation/${id}`, { ...tags, name }),
        // The stages of a long route share its Wikidata id, which would merge them.
        wikidataId: undefined,
        popularity: computeTrailPopularity(tags),
      },
      segments,
      details: {
        sacScale: HARD_SAC_SCALES.findLast((scale) => sacScales.includes(scale)),
        surfaceShares: computeSurfaceShares(edges),
        isPartial: ways.length < lineMembers.length,
      },
    });
    return null;
  }

  function emitTrail({ place, segments, details }) {
    const trail = buildTrail(addElevations(segments, sampleElevation), details);
    counts.imported += 1;
    if (trail.ascentM !== null) counts.withElevation += 1;
    if (trail.isPartial) counts.partial += 1;
    onTrail({ place: { ...place, ...buildTrailPlaceFields(trail, segments) }, trail });
  }

  return {
    acceptsRelation: isHikingRoute,
    onRelation(relation) {
      const skipReason = spillRoute(relation);
      if (skipReason) skippedCounts[skipReason] += 1;
    },
    finish() {
      for (const key of routesByElevationTile.listKeys()) {
        routesByElevationTile.read(key).forEach(emitTrail);
      }
      return { ...counts, skippedCounts };
    },
  };
}
