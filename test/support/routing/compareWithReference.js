import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { computeRoute } from '@embellie/domain/routing/router';
import { TRAVEL_MODES } from '@embellie/domain/routing/travelModes';
import { computeMedian } from '../../../benchmarks/support/timing.js';

const MAX_MEDIAN_DISTANCE_ERROR = 0.03;
const CLOSE_DISTANCE_ERROR = 0.15;
const MIN_CLOSE_SHARE = 0.9;
const MAX_MEDIAN_CAR_DURATION_ERROR = 0.2;

const formatPercent = (ratio) => `${(ratio * 100).toFixed(1)}%`;

/** Returns the pairs as `{ origin, destination, travelMode, distanceM, durationS }`. */
export async function readAndorraReference(dataDirectory) {
  const text = await readFile(join(dataDirectory, 'routes/ad-andorra.reference.json'), 'utf8');
  return JSON.parse(text).map(({ profile, ...pair }) => ({ ...pair, travelMode: profile }));
}

async function compareMode(label, pairs, source) {
  const routes = [];
  for (const pair of pairs) routes.push(await computeRoute(pair, source));
  const listErrors = (field) =>
    routes.map((route, index) => Math.abs(route[field] / pairs[index][field] - 1));
  const distanceError = computeMedian(listErrors('distanceM'));
  const closeCount = listErrors('distanceM').filter(
    (error) => error <= CLOSE_DISTANCE_ERROR,
  ).length;
  console.log(
    `${label}: all ${pairs.length} pairs route; median distance error ` +
      `${formatPercent(distanceError)} (target: 3%); ${closeCount} within 15% (target: 90%)`,
  );
  assert.ok(distanceError <= MAX_MEDIAN_DISTANCE_ERROR, `${label}: median distance`);
  assert.ok(closeCount >= pairs.length * MIN_CLOSE_SHARE, `${label}: pairs within 15%`);
  // The reference's walking durations ignore slope.
  if (pairs[0].travelMode !== 'car') return;
  const durationError = computeMedian(listErrors('durationS'));
  console.log(`${label}: median duration error ${formatPercent(durationError)} (target: 20%)`);
  assert.ok(durationError <= MAX_MEDIAN_CAR_DURATION_ERROR, `${label}: median duration`);
}

/** Routes each reference pair, prints the differences and asserts their limits. */
export async function compareWithReference(regionName, pairs, source) {
  for (const travelMode of TRAVEL_MODES) {
    const modePairs = pairs.filter((pair) => pair.travelMode === travelMode);
    await compareMode(`${regionName}, ${travelMode}`, modePairs, source);
  }
}
