import { computeDistanceKm } from '../geo.js';
import { computeStopScore, isTrail, SCORE_TOLERANCE } from './score.js';

const MIN_SAVING_KM = 1e-6;

/** Wraps each place with its score on every day and its distance to every other place. */
function createNodes(places, days) {
  const nodes = places.map((place, index) => ({
    place,
    index,
    isTrail: isTrail(place),
    scores: days.map((day) => computeStopScore(place, day.weather)),
    distancesKm: new Float64Array(places.length),
  }));
  for (const node of nodes) {
    for (let index = 0; index < node.index; index++) {
      const distanceKm = computeDistanceKm(node.place, places[index]);
      node.distancesKm[index] = distanceKm;
      nodes[index].distancesKm[node.index] = distanceKm;
    }
  }
  return nodes;
}

/**
 * Returns the distance that `group` saves between all its pairs of stops when `incoming` takes the
 * position `slot`, or -Infinity when the day would then hold two trails.
 */
function computeSavingKm(group, slot, incoming) {
  const outgoing = group.nodes[slot];
  let savingKm = 0;
  for (let otherSlot = 0; otherSlot < group.nodes.length; otherSlot++) {
    if (otherSlot === slot) continue;
    const other = group.nodes[otherSlot];
    if (incoming.isTrail && other.isTrail) return -Infinity;
    savingKm += outgoing.distancesKm[other.index] - incoming.distancesKm[other.index];
  }
  return savingKm;
}

function computeScoreChange(group, slot, incoming) {
  return incoming.scores[group.dayIndex] - group.nodes[slot].scores[group.dayIndex];
}

/** Tells whether exchanging two places shortens the days at no loss of score. */
function shouldExchange(group, slot, otherGroup, otherSlot) {
  const node = group.nodes[slot];
  const otherNode = otherGroup.nodes[otherSlot];
  let scoreChange = computeScoreChange(group, slot, otherNode);
  if (!otherGroup.isReserve) scoreChange += computeScoreChange(otherGroup, otherSlot, node);
  if (scoreChange < -SCORE_TOLERANCE) return false;

  let savingKm = computeSavingKm(group, slot, otherNode);
  if (!otherGroup.isReserve) savingKm += computeSavingKm(otherGroup, otherSlot, node);
  return savingKm > MIN_SAVING_KM;
}

/** Applies every useful exchange between two groups and returns how many there were. */
function exchangeNodes(group, otherGroup) {
  let exchangeCount = 0;
  for (let slot = 0; slot < group.nodes.length; slot++) {
    for (let otherSlot = 0; otherSlot < otherGroup.nodes.length; otherSlot++) {
      if (!shouldExchange(group, slot, otherGroup, otherSlot)) continue;
      const node = group.nodes[slot];
      group.nodes[slot] = otherGroup.nodes[otherSlot];
      otherGroup.nodes[otherSlot] = node;
      exchangeCount++;
    }
  }
  return exchangeCount;
}

/**
 * Brings nearby places into the same day without changing the score or any day's stop count. Stops
 * are exchanged between days, or with the unplanned `reserve` places, until no exchange helps.
 * Returns the places of each day.
 */
export function groupStops(days, reserve) {
  const nodes = createNodes([...days.flatMap((day) => day.places), ...reserve], days);
  const unassigned = [...nodes];
  const dayGroups = days.map((day, dayIndex) => ({
    dayIndex,
    nodes: unassigned.splice(0, day.places.length),
  }));
  const groups = [...dayGroups, { isReserve: true, nodes: unassigned }];

  let exchangeCount;
  do {
    exchangeCount = 0;
    for (const group of dayGroups) {
      for (const otherGroup of groups.slice(group.dayIndex + 1)) {
        exchangeCount += exchangeNodes(group, otherGroup);
      }
    }
  } while (exchangeCount > 0);

  return dayGroups.map((group) => group.nodes.map((node) => node.place));
}
