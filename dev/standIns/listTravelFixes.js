import { computeLineBearing, createLine, sampleLine } from '@embellie/domain/guidance/line';

const SPEED_MPS = 14;

/** Lists the fixes of a vehicle that travels along `points`, one every `stepM` metres. */
export function listTravelFixes(points, stepM) {
  const line = createLine(points);
  return Array.from({ length: Math.ceil(line.lengthM / stepM) + 1 }, (_, index) => ({
    ...sampleLine(line, index * stepM),
    heading: computeLineBearing(line, index * stepM),
    speedMps: SPEED_MPS,
  }));
}
