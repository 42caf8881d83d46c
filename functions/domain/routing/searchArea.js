import { computeDistanceM } from '../geo.js';
import { DECISECONDS_PER_SECOND } from './cellFormat.js';
import {
  LOCAL_LEVEL,
  MAX_DEAD_END_SPAN_M,
  MAX_LOCAL_EDGE_LENGTH_M,
  NATIONAL_LEVEL,
  REGIONAL_LEVEL,
} from './cellGrid.js';
import { computePlanarScale, toMicrodegrees } from './geometry.js';
import { computeTravelTimeS } from './travelModes.js';

export const OUTSIDE_AREA = -1;
const MAX_DETOUR_RATIO = 2;

/** A dead end with a node farther than this from both ends of a route holds neither of them. */
const DEAD_END_RADIUS_M = MAX_DEAD_END_SPAN_M + MAX_LOCAL_EDGE_LENGTH_M / 2;

/** The geometry of one search: which level applies at a node, and the A* estimate from it. */
export class SearchArea {
  /** @param levelRadiiM how far from either end the local and the regional level apply. */
  constructor({ origin, destination, mode, levelRadiiM }) {
    // The poleward scale is the smaller one, so planar distances do not overestimate.
    const polewardLat = Math.max(Math.abs(origin.lat), Math.abs(destination.lat));
    const { latScale, lonScale } = computePlanarScale(polewardLat);
    this.latScale = latScale;
    this.lonScale = lonScale;
    this.origin = { lat: toMicrodegrees(origin.lat), lon: toMicrodegrees(origin.lon) };
    this.destination = {
      lat: toMicrodegrees(destination.lat),
      lon: toMicrodegrees(destination.lon),
    };
    this.localRadiusM = levelRadiiM[LOCAL_LEVEL];
    this.regionalRadiusM = levelRadiiM[REGIONAL_LEVEL];
    this.deadEndFlag = mode.deadEndFlag;
    this.minCostPerMetre = computeTravelTimeS(1, mode.maxSpeedKmh) * DECISECONDS_PER_SECOND;
    this.maxDetourM =
      MAX_DETOUR_RATIO * computeDistanceM(origin, destination) + mode.detourAllowanceM;
  }

  measureDistanceM(cell, node, end) {
    const north = (cell.nodeLats[node] - end.lat) * this.latScale;
    const east = (cell.nodeLons[node] - end.lon) * this.lonScale;
    return Math.sqrt(north * north + east * east);
  }

  /** Returns the lowest level whose roads the search follows from a node, or `OUTSIDE_AREA`. */
  selectLevel(cell, node, destinationDistanceM) {
    const originDistanceM = this.measureDistanceM(cell, node, this.origin);
    if (originDistanceM + destinationDistanceM > this.maxDetourM) return OUTSIDE_AREA;
    const distanceM = Math.min(originDistanceM, destinationDistanceM);
    if (distanceM > DEAD_END_RADIUS_M && cell.nodeFlags[node] & this.deadEndFlag) {
      return OUTSIDE_AREA;
    }
    if (distanceM <= this.localRadiusM) return LOCAL_LEVEL;
    return distanceM <= this.regionalRadiusM ? REGIONAL_LEVEL : NATIONAL_LEVEL;
  }
}
