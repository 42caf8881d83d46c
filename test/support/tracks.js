import { METRES_PER_DEGREE } from '@embellie/domain/geo';

/** Creates a straight segment with one point per elevation, `stepM` apart. */
export function createNorthwardSegment(
  elevations,
  { stepM = 100, start = { lat: 45, lon: 6 } } = {},
) {
  return elevations.map((ele, index) => ({
    lat: start.lat + (index * stepM) / METRES_PER_DEGREE,
    lon: start.lon,
    ele,
  }));
}
