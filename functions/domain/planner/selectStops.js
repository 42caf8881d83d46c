import { getPopularity, SCORE_TOLERANCE, STOPS_PER_DAY, WET_OUTDOOR_SUITABILITY } from './score.js';

/** Returns the array whose element `n` is the total popularity of the first `n` places. */
function computePrefixSums(places) {
  const sums = [0];
  for (const place of places) sums.push(sums.at(-1) + getPopularity(place));
  return sums;
}

/**
 * Completes a choice of dry-day trails and outdoor places. Indoor places take the other dry slots,
 * then each wet slot takes the best place left. `ends` is how far each ranking is consumed.
 */
function completeSelection(sums, capacity, dryTrailCount, dryOutdoorCount) {
  const freeDrySlotCount = capacity.drySlots - dryTrailCount - dryOutdoorCount;
  const trailLimit = Math.min(sums.trails.length - 1, dryTrailCount + capacity.wetTrails);
  let trails = dryTrailCount;
  let outdoor = dryOutdoorCount;
  let indoor = Math.min(freeDrySlotCount, sums.indoor.length - 1);
  let score = sums.trails[trails] + sums.outdoor[outdoor] + sums.indoor[indoor];

  for (let slot = 0; slot < capacity.wetSlots; slot++) {
    const indoorGain = getNextPopularity(sums.indoor, indoor);
    const outdoorGain = getNextPopularity(sums.outdoor, outdoor) * WET_OUTDOOR_SUITABILITY;
    const trailGain =
      trails < trailLimit ? getNextPopularity(sums.trails, trails) * WET_OUTDOOR_SUITABILITY : 0;
    const gain = Math.max(indoorGain, outdoorGain, trailGain);
    if (gain === 0) break;
    if (gain === indoorGain) indoor++;
    else if (gain === outdoorGain) outdoor++;
    else trails++;
    score += gain;
  }
  return { score, dryTrailCount, dryOutdoorCount, ends: { trails, outdoor, indoor } };
}

function getNextPopularity(prefixSums, index) {
  return index + 1 < prefixSums.length ? prefixSums[index + 1] - prefixSums[index] : 0;
}

/**
 * Selects the stops with the highest total score. Each ranking is sorted by falling popularity.
 *
 * Days differ only in being wet or dry, so an optimal plan takes a prefix of each ranking and gives
 * the dry days its most popular part. Once the numbers of trails and of outdoor places on dry days
 * are fixed, a greedy choice is optimal for the rest; trying every such pair makes the result exact.
 */
export function selectStops({ trails, outdoor, indoor }, dryDayCount, wetDayCount) {
  const sums = {
    trails: computePrefixSums(trails),
    outdoor: computePrefixSums(outdoor),
    indoor: computePrefixSums(indoor),
  };
  const capacity = {
    drySlots: dryDayCount * STOPS_PER_DAY,
    wetSlots: wetDayCount * STOPS_PER_DAY,
    wetTrails: wetDayCount,
  };

  let best = { score: -1 };
  for (let trailCount = 0; trailCount <= Math.min(dryDayCount, trails.length); trailCount++) {
    const maxOutdoorCount = Math.min(capacity.drySlots - trailCount, outdoor.length);
    for (let outdoorCount = 0; outdoorCount <= maxOutdoorCount; outdoorCount++) {
      const selection = completeSelection(sums, capacity, trailCount, outdoorCount);
      if (selection.score > best.score + SCORE_TOLERANCE) best = selection;
    }
  }

  const { dryTrailCount, dryOutdoorCount, ends } = best;
  return {
    dry: [...trails.slice(0, dryTrailCount), ...outdoor.slice(0, dryOutdoorCount)],
    wet: [
      ...trails.slice(dryTrailCount, ends.trails),
      ...outdoor.slice(dryOutdoorCount, ends.outdoor),
    ],
    indoor: indoor.slice(0, ends.indoor),
  };
}
