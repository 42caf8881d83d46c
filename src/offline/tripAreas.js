import { computeBounds, computeCircleBounds } from '@embellie/domain/geo';
import { countAreaTiles, listAllowedDetailLevels } from '@embellie/domain/offline/area';
import { getTripDestination } from '@embellie/domain/trip';
import { listBoundsCorners } from '../map/regions.js';

// Leaves room for the roads between stops, and for a trail's track.
const TRIP_MARGIN_KM = 5;
const STOP_RADIUS_KM = 0.8;
const TRAIL_RADIUS_KM = 2.5;
// About 100 MB. A wider trip gets the overview level between its stops.
const MAX_STANDARD_TILE_COUNT = 2500;

const listPlaces = (trip) => trip.stops.map(({ place }) => place);

export function computePaddedBounds(coordinates) {
  const circles = coordinates.map((coordinate) => computeCircleBounds(coordinate, TRIP_MARGIN_KM));
  return computeBounds(circles.flatMap(listBoundsCorners));
}

/** Splits `coordinates` into groups that each fit in one area. */
function groupCoordinates(coordinates) {
  const groups = [];
  for (const coordinate of coordinates) {
    const canHold = (group) =>
      listAllowedDetailLevels(computePaddedBounds([...group, coordinate])).length > 0;
    const group = groups.find(canHold);
    if (group) group.push(coordinate);
    else groups.push([coordinate]);
  }
  return groups;
}

export function listTripCoordinates(trip) {
  return [getTripDestination(trip), ...listPlaces(trip)];
}

/** Returns the `trip` field of an area: what it saves for `places` besides its own rectangle. */
export function buildTripContent(trip, places = listPlaces(trip)) {
  const getRadiusKm = ({ category }) => (category === 'trail' ? TRAIL_RADIUS_KM : STOP_RADIUS_KM);
  return {
    id: trip.id,
    destination: getTripDestination(trip),
    placeIds: places.map(({ id }) => id),
    photoIds: places.flatMap(({ thumbnailId }) => thumbnailId ?? []),
    stopBounds: places.map((place) => computeCircleBounds(place, getRadiusKm(place))),
  };
}

/** Returns the areas that cover a trip: one, unless its stops are too far apart. */
export function planTripAreas(trip) {
  return groupCoordinates(listTripCoordinates(trip)).map((coordinates, index) => {
    const bounds = computePaddedBounds(coordinates);
    const tileCount = countAreaTiles({ bounds, detailLevel: 'standard' });
    const places = listPlaces(trip).filter((place) => coordinates.includes(place));
    return {
      name: index === 0 ? trip.name : `${trip.name} (${index + 1})`,
      bounds,
      detailLevel: tileCount <= MAX_STANDARD_TILE_COUNT ? 'standard' : 'overview',
      trip: buildTripContent(trip, places),
    };
  });
}

/** Lists the areas that were requested last for a trip. */
export function listTripAreas(areas, tripId) {
  const tripAreas = areas.filter((area) => area.trip?.id === tripId);
  const latestTime = Math.max(...tripAreas.map(({ createdAt }) => createdAt));
  return tripAreas.filter(({ createdAt }) => createdAt === latestTime);
}

export function areAllStopsCovered(trip, tripAreas) {
  const placeIds = new Set(tripAreas.flatMap((area) => area.trip.placeIds));
  return listPlaces(trip).every(({ id }) => placeIds.has(id));
}
