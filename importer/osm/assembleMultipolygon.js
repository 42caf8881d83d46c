import { computeBounds, isInBounds } from '@embellie/domain/geo';
import { isClosed, joinWays } from './joinWays.js';
import { computeSignedArea, isInRing } from './polygons.js';

export function isMultipolygon(tags) {
  return tags.type === 'multipolygon' || tags.type === 'boundary';
}

/** Tests two vertices, because a hole may touch its outer ring at one of them. */
function containsRing(polygon, ring) {
  return [ring[0], ring[Math.floor(ring.length / 2)]].some(
    (vertex) => isInBounds(vertex, polygon.bounds) && isInRing(vertex, polygon.rings[0]),
  );
}

/**
 * Builds `{ osmId, tags, polygons, isComplete }` from a resolved relation. A polygon is
 * `[outerRing, ...holes]`. Rings that do not close are left out; returns null if none remains.
 */
export function assembleMultipolygon({ id, tags, members }) {
  const wayMembers = members.filter(({ type }) => type === 'way');
  const joinMembers = (hasRole) =>
    joinWays(wayMembers.filter(({ way, role }) => way && hasRole(role)).map(({ way }) => way));
  const outerChains = joinMembers((role) => role !== 'inner');
  const innerChains = joinMembers((role) => role === 'inner');

  // Smallest first, so that a hole in an island belongs to the island.
  const polygons = outerChains
    .filter(isClosed)
    .map(({ coordinates }) => ({
      rings: [coordinates],
      bounds: computeBounds(coordinates),
      area: Math.abs(computeSignedArea(coordinates)),
    }))
    .sort((first, second) => first.area - second.area);
  if (polygons.length === 0) return null;

  for (const { coordinates } of innerChains.filter(isClosed)) {
    const area = Math.abs(computeSignedArea(coordinates));
    const parent = polygons.find((outer) => outer.area > area && containsRing(outer, coordinates));
    parent?.rings.push(coordinates);
  }
  return {
    osmId: `relation/${id}`,
    tags,
    polygons: polygons.map(({ rings }) => rings).reverse(),
    isComplete:
      wayMembers.every(({ way }) => way) && [...outerChains, ...innerChains].every(isClosed),
  };
}
