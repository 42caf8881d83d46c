import { computeBounds } from '@embellie/domain/geo';
import { roundTo } from '@embellie/domain/track';

const COORDINATE_DECIMALS = 7;

/** Returns the ring's area in square degrees, positive when it runs anticlockwise. */
export function computeSignedArea(ring) {
  const origin = ring[0];
  let doubleArea = 0;
  for (let index = 2; index < ring.length; index += 1) {
    const from = ring[index - 1];
    const to = ring[index];
    doubleArea +=
      (from.lon - origin.lon) * (to.lat - origin.lat) -
      (to.lon - origin.lon) * (from.lat - origin.lat);
  }
  return doubleArea / 2;
}

/** Lists the longitudes at which the closed `ring` crosses the parallel `lat`. */
export function listCrossings(ring, lat) {
  const longitudes = [];
  for (let index = 1; index < ring.length; index += 1) {
    const from = ring[index - 1];
    const to = ring[index];
    if (from.lat > lat !== to.lat > lat) {
      longitudes.push(from.lon + ((lat - from.lat) / (to.lat - from.lat)) * (to.lon - from.lon));
    }
  }
  return longitudes;
}

export function isInRing({ lat, lon }, ring) {
  return listCrossings(ring, lat).filter((crossingLon) => crossingLon > lon).length % 2 === 1;
}

/** Returns the middle of the polygon's widest span at its middle latitude, which is inside it. */
export function findInteriorPoint(rings) {
  const [, south, , north] = computeBounds(rings[0]);
  const lat = (south + north) / 2;
  const crossings = rings.flatMap((ring) => listCrossings(ring, lat)).sort((a, b) => a - b);
  let widestSpan = { width: 0, lon: rings[0][0].lon };
  for (let index = 1; index < crossings.length; index += 2) {
    const width = crossings[index] - crossings[index - 1];
    if (width > widestSpan.width) widestSpan = { width, lon: crossings[index] - width / 2 };
  }
  return {
    lat: roundTo(lat, COORDINATE_DECIMALS),
    lon: roundTo(widestSpan.lon, COORDINATE_DECIMALS),
  };
}
