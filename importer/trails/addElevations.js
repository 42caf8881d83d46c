import { computeDistanceM } from '@embellie/domain/geo';

// About half the spacing of SRTM samples, so that a long straight way follows the relief.
const MAX_SAMPLE_SPACING_M = 50;
// Below this share of points with elevation, interpolating the rest would invent the ascent.
const MIN_COVERAGE = 0.95;

function densifySegment(points) {
  return points.flatMap((to, index) => {
    if (index === 0) return [to];
    const from = points[index - 1];
    const stepCount = Math.ceil(computeDistanceM(from, to) / MAX_SAMPLE_SPACING_M);
    return Array.from({ length: stepCount }, (_, step) => ({
      lat: from.lat + ((to.lat - from.lat) * (step + 1)) / stepCount,
      lon: from.lon + ((to.lon - from.lon) * (step + 1)) / stepCount,
    }));
  });
}

/** Returns the segments with an `ele` at each point, or unchanged if the tiles do not cover them. */
export function addElevations(segments, sampleElevation) {
  const sampledSegments = segments.map((points) =>
    densifySegment(points).map((point) => ({ ...point, ele: sampleElevation(point) })),
  );
  const points = sampledSegments.flat();
  const coveredCount = points.filter(({ ele }) => ele !== null).length;
  return coveredCount >= points.length * MIN_COVERAGE ? sampledSegments : segments;
}
