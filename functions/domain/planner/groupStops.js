import { createNodes, measurePathKm, orderByNearestNeighbour } from './dayPath.js';
import { computeStopScore, SCORE_TOLERANCE } from './score.js';

const MIN_SAVING_KM = 1e-6;
const FORBIDDEN_LENGTH_KM = Infinity;

/** The first round accepts exchanges that add this many times the length of an average day. */
const INITIAL_TOLERANCE_RATIO = 2;

const ROUNDS_PER_DAY = 4;

/** A round takes time in the square of the day count, so a month gets 1 round and a week all 28. */
const MAX_ROUNDS_TIMES_SQUARED_DAYS = 1400;

/**
 * A group is a day, or the reserve of unplanned places, which has no score and no length.
 * `scores` holds the score of every node in this group, by node index. `origin` is the node of the
 * destination for a day, and null for the reserve.
 */
function createGroup(nodes, scores, origin) {
  const group = { nodes, scores, origin, isDay: origin !== null, lengthKm: 0 };
  group.lengthKm = measureGroupKm(group);
  return group;
}

function measureGroupKm({ isDay, origin, nodes }) {
  return isDay ? measurePathKm(origin, nodes) : 0;
}

/**
 * Returns a quick lower bound on the length of `group` with `incoming` in place of `outgoing`, or
 * `FORBIDDEN_LENGTH_KM` when the day would then hold two trails.
 */
function estimateLengthKm({ isDay, nodes }, outgoing, { isTrail, distancesKm }) {
  if (!isDay) return 0;
  let lengthKm = 0;
  for (let slot = 0; slot < nodes.length; slot++) {
    const node = nodes[slot];
    if (node === outgoing) continue;
    if (isTrail && node.isTrail) return FORBIDDEN_LENGTH_KM;
    if (distancesKm[node.index] > lengthKm) lengthKm = distancesKm[node.index];
  }
  return lengthKm;
}

/** Exchanges two places if the groups then total less than `limitKm`, and tells whether it did. */
function tryExchange(group, slot, otherGroup, otherSlot, limitKm) {
  const node = group.nodes[slot];
  const otherNode = otherGroup.nodes[otherSlot];
  let estimateKm = estimateLengthKm(group, node, otherNode);
  if (estimateKm < limitKm) estimateKm += estimateLengthKm(otherGroup, otherNode, node);
  if (estimateKm >= limitKm) return false;

  group.nodes[slot] = otherNode;
  otherGroup.nodes[otherSlot] = node;
  const lengthKm = measureGroupKm(group);
  const otherLengthKm = measureGroupKm(otherGroup);
  if (lengthKm + otherLengthKm >= limitKm) {
    group.nodes[slot] = node;
    otherGroup.nodes[otherSlot] = otherNode;
    return false;
  }
  group.lengthKm = lengthKm;
  otherGroup.lengthKm = otherLengthKm;
  return true;
}

/**
 * Applies each exchange between two groups that keeps the score and adds less than `toleranceKm`.
 * Tells whether there was one.
 */
function exchangeNodes(group, otherGroup, toleranceKm) {
  const { nodes, scores } = group;
  const { nodes: otherNodes, scores: otherScores } = otherGroup;
  let hasChanged = false;
  for (let slot = 0; slot < nodes.length; slot++) {
    for (let otherSlot = 0; otherSlot < otherNodes.length; otherSlot++) {
      const { index } = nodes[slot];
      const { index: otherIndex } = otherNodes[otherSlot];
      const gain =
        scores[otherIndex] - scores[index] + otherScores[index] - otherScores[otherIndex];
      if (gain < -SCORE_TOLERANCE) continue;
      const limitKm = group.lengthKm + otherGroup.lengthKm + toleranceKm - MIN_SAVING_KM;
      if (tryExchange(group, slot, otherGroup, otherSlot, limitKm)) hasChanged = true;
    }
  }
  return hasChanged;
}

function perturbGroups(groups, toleranceKm) {
  for (const [index, group] of groups.entries()) {
    for (const otherGroup of groups.slice(index + 1)) exchangeNodes(group, otherGroup, toleranceKm);
  }
}

/** Exchanges places until no exchange shortens the days, and returns `{ lengthKm, paths }`. */
function findLocalOptimum(groups) {
  // Two groups need a comparison only while one of them is pending.
  const pendingGroups = new Set(groups);
  for (const group of pendingGroups) {
    pendingGroups.delete(group);
    const settledGroups = groups.filter((other) => other !== group && !pendingGroups.has(other));
    for (const otherGroup of settledGroups) {
      if (exchangeNodes(group, otherGroup, 0)) pendingGroups.add(group).add(otherGroup);
    }
  }
  const dayGroups = groups.filter(({ isDay }) => isDay);
  return {
    lengthKm: dayGroups.reduce((sum, { lengthKm }) => sum + lengthKm, 0),
    paths: dayGroups.map(({ origin, nodes }) => orderByNearestNeighbour(origin, nodes)),
  };
}

function countRounds(dayCount) {
  const maxRoundCount = Math.floor(MAX_ROUNDS_TIMES_SQUARED_DAYS / dayCount ** 2);
  return Math.min(ROUNDS_PER_DAY * dayCount, maxRoundCount);
}

/**
 * Brings nearby places into the same day without changing the score or any day's stop count, and
 * returns the places of each day in nearest-neighbour order from `destination`.
 *
 * This is an iterated local search over exchanges between days, or with the unplanned `reserve`
 * places. Each round leaves the local optimum through exchanges that lengthen the days, within a
 * tolerance that falls from round to round. The shortest local optimum wins.
 */
export function groupStops(destination, days, reserve) {
  const places = [...days.flatMap((day) => day.places), ...reserve];
  const nodes = createNodes([...places, destination]);
  const origin = nodes.pop();
  const groups = days.map((day) => {
    const scores = places.map((place) => computeStopScore(place, day.weather));
    return createGroup(nodes.splice(0, day.places.length), scores, origin);
  });
  const reserveScores = places.map(() => 0);
  groups.push(createGroup(nodes, reserveScores, null));

  let best = findLocalOptimum(groups);
  const roundCount = countRounds(days.length);
  for (let round = 0; round < roundCount; round++) {
    const toleranceRatio = INITIAL_TOLERANCE_RATIO * (1 - round / roundCount);
    perturbGroups(groups, (toleranceRatio * best.lengthKm) / days.length);
    const optimum = findLocalOptimum(groups);
    if (optimum.lengthKm < best.lengthKm - MIN_SAVING_KM) best = optimum;
  }
  return best.paths.map((path) => path.map((node) => node.place));
}
