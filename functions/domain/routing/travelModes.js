import { computeDistanceKm } from '../geo.js';
import { NODE_FLAGS } from './cellFormat.js';

export const MAX_WALK_DISTANCE_KM = 50;
export const MAX_CAR_SPEED_KMH = 120;
export const WALKING_SPEED_KMH = 4.8;
export const KMH_PER_METRE_PER_SECOND = 3.6;

/**
 * `maxSpeedKmh` bounds the speed of every arc, for the A* estimate. A route stays within the
 * ellipse of twice the straight-line distance plus `detourAllowanceM`.
 */
export const CAR_MODE = {
  name: 'car',
  getCosts: (cell) => cell.carCosts,
  getDurations: (cell) => cell.carDurations,
  blockedFlag: NODE_FLAGS.carBlocked,
  deadEndFlag: NODE_FLAGS.carDeadEnd,
  hasTurnRules: true,
  hasHierarchy: true,
  maxSpeedKmh: MAX_CAR_SPEED_KMH,
  detourAllowanceM: 150_000,
};

export const FOOT_MODE = {
  name: 'foot',
  getCosts: (cell) => cell.footCosts,
  getDurations: (cell) => cell.footDurations,
  blockedFlag: NODE_FLAGS.footBlocked,
  deadEndFlag: NODE_FLAGS.footDeadEnd,
  hasTurnRules: false,
  hasHierarchy: false,
  maxSpeedKmh: WALKING_SPEED_KMH,
  detourAllowanceM: 20_000,
};

export const TRAVEL_MODES = [CAR_MODE.name, FOOT_MODE.name];

export function isTooFarToWalk(origin, destination) {
  return computeDistanceKm(origin, destination) > MAX_WALK_DISTANCE_KM;
}

export function computeTravelTimeS(distanceM, speedKmh) {
  return (distanceM * KMH_PER_METRE_PER_SECOND) / speedKmh;
}
