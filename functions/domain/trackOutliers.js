import { computeDistanceM } from './geo.js';

const MAX_OUTLIER_RUN = 3;
// A jump exceeds both a length and a multiple of the segment's median step, so that the long steps
// of a sparse planned track are not jumps. At an end, only its size gives an outlier away.
const SPIKE_JUMP = { minM: 200, stepMultiple: 20 };
const END_JUMP = { minM: 2000, stepMultiple: 50 };
// After a spike, the track resumes within this share of the jump from where it left.
const MAX_SPIKE_BYPASS_RATIO = 0.5;

function computeMedianStepM(points) {
  const steps = points
    .slice(1)
    .map((point, index) => computeDistanceM(points[index], point))
    .filter((stepM) => stepM > 0)
    .sort((first, second) => first - second);
  return steps[Math.floor(steps.length / 2)] ?? 0;
}

/** Counts the points from `index` that jump away from the previous one before the track returns. */
function countSpikePoints(points, index, minJumpM) {
  const origin = points[index - 1];
  const jumpM = computeDistanceM(origin, points[index]);
  if (jumpM <= minJumpM) return 0;
  const returnOffset = points
    .slice(index + 1, index + 1 + MAX_OUTLIER_RUN)
    .findIndex((point) => computeDistanceM(origin, point) < jumpM * MAX_SPIKE_BYPASS_RATIO);
  return returnOffset + 1;
}

function removeSpikes(points, minJumpM) {
  const keptPoints = [points[0]];
  for (let index = 1; index < points.length; index += 1) {
    index += countSpikePoints(points, index, minJumpM);
    keptPoints.push(points[index]);
  }
  return keptPoints;
}

/** Counts the first points, if few, that a jump separates from a longer remainder. */
function countStrayLeadingPoints(points, minJumpM) {
  const maxCount = Math.min(MAX_OUTLIER_RUN, Math.floor((points.length - 1) / 2));
  for (let count = maxCount; count > 0; count -= 1) {
    if (computeDistanceM(points[count - 1], points[count]) > minJumpM) return count;
  }
  return 0;
}

/** Removes the GPS fixes of one segment that jump far from the track, at its ends or within it. */
export function removeOutliers(points) {
  if (points.length < 3) return points;
  const medianStepM = computeMedianStepM(points);
  const getMinJumpM = ({ minM, stepMultiple }) => Math.max(minM, medianStepM * stepMultiple);
  const spikelessPoints = removeSpikes(points, getMinJumpM(SPIKE_JUMP));
  const leadingCount = countStrayLeadingPoints(spikelessPoints, getMinJumpM(END_JUMP));
  const reversedPoints = spikelessPoints.slice(leadingCount).reverse();
  const trailingCount = countStrayLeadingPoints(reversedPoints, getMinJumpM(END_JUMP));
  return reversedPoints.slice(trailingCount).reverse();
}
