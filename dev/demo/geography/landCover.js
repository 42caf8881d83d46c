// Each land cover has a grid of scores, and covers the area where its score is positive.
import { blur2 } from 'd3-array';
import { contours } from 'd3-contour';
import simplify from 'simplify-js';
import {
  CELL_COUNT,
  CELL_HEIGHT_M,
  CELL_WIDTH_M,
  COLUMN_COUNT,
  computeEdgeFade,
  computeGrid,
  getGridCoordinate,
  ROW_COUNT,
  visitDisc,
} from './grid.js';
import { createNoise } from './noise.js';

const TREE_LINE_M = 1620;
const ROCK_LINE_M = 2150;
const CLIFF_SLOPE = 0.95;
const MAX_BUILT_UP_SLOPE = 0.36;
const MAX_TOWN_RADIUS_M = 3400;
const SLOPE_BLUR_CELLS = 1;
const SIMPLIFY_TOLERANCE_CELLS = 0.15;
const MIN_RING_POINT_COUNT = 12;

const sampleWoods = createNoise({ seed: 'woods', wavelengthM: 3400, octaveCount: 4 });
const sampleOutskirts = createNoise({ seed: 'outskirts', wavelengthM: 1000, octaveCount: 3 });

function computeSlope(elevations, cellIndex) {
  const getRise = (offset) => elevations[cellIndex + offset] - elevations[cellIndex - offset] || 0;
  const eastSlope = getRise(1) / (2 * CELL_WIDTH_M);
  const southSlope = getRise(COLUMN_COUNT) / (2 * CELL_HEIGHT_M);
  return Math.sqrt(eastSlope ** 2 + southSlope ** 2);
}

/** Gives about 450 m for 1,000 inhabitants and 2,200 m for 50,000. */
function estimateTownRadiusM({ population }) {
  return Math.min(MAX_TOWN_RADIUS_M, 27 * population ** 0.405);
}

/** Scores each cell from 1 at a town's centre to 0 at the radius that its population fills. */
function scoreTownProximity(towns) {
  const scores = new Float32Array(CELL_COUNT).fill(-1);
  for (const town of towns) {
    const radiusM = estimateTownRadiusM(town);
    visitDisc(town, 2 * radiusM, (cellIndex, distanceM) => {
      scores[cellIndex] = Math.max(scores[cellIndex], 1 - distanceM / radiusM);
    });
  }
  return scores;
}

/** Returns the score grids `builtUp`, `forest`, `pasture` and `rock`. */
export function scoreLandCover({ elevations, isWater }, towns) {
  const slopes = computeGrid((cellIndex) => computeSlope(elevations, cellIndex));
  blur2({ data: slopes, width: COLUMN_COUNT }, SLOPE_BLUR_CELLS);
  const noise = computeGrid((_, coordinate) => sampleWoods(coordinate));
  const proximities = scoreTownProximity(towns);
  const scoreAbove = (cellIndex, ele) =>
    (elevations[cellIndex] - ele) / 400 + 0.5 * noise[cellIndex];

  const builtUp = computeGrid((cellIndex, coordinate) => {
    if (proximities[cellIndex] === -1) return -1;
    if (isWater[cellIndex]) return -0.2;
    const townScore = proximities[cellIndex] + 0.6 * sampleOutskirts(coordinate);
    return Math.min(townScore, 3 * (MAX_BUILT_UP_SLOPE - slopes[cellIndex]));
  });
  const rock = computeGrid((cellIndex) => {
    const cliffScore = Math.min(slopes[cellIndex] - CLIFF_SLOPE, scoreAbove(cellIndex, 1000));
    return Math.max(cliffScore, scoreAbove(cellIndex, ROCK_LINE_M));
  });
  const forest = computeGrid((cellIndex, coordinate) => {
    if (isWater[cellIndex]) return -0.2;
    const slopeScore = 3.4 * Math.min(slopes[cellIndex], 0.3) - 0.44;
    const woodScore = slopeScore + noise[cellIndex] - (1 - computeEdgeFade(coordinate)) * 1.5;
    const treeLineScore = -scoreAbove(cellIndex, TREE_LINE_M);
    return Math.min(woodScore, treeLineScore, -builtUp[cellIndex], -rock[cellIndex]);
  });
  const pasture = computeGrid((cellIndex) =>
    Math.min(scoreAbove(cellIndex, TREE_LINE_M), -rock[cellIndex]),
  );
  return { builtUp, forest, pasture, rock };
}

function convertRing(positions) {
  // d3-contour puts the value of a cell at its centre, half a unit from its corner.
  const points = positions.map(([x, y]) => ({ x: x - 0.5, y: y - 0.5 }));
  return simplify(points, SIMPLIFY_TOLERANCE_CELLS, true).map(({ x, y }) =>
    getGridCoordinate(x, y),
  );
}

/** Returns the polygons, each `[outerRing, ...holes]`, in which `scores` is positive. */
export function tracePolygons(scores) {
  const isVisible = (ring) => ring.length >= MIN_RING_POINT_COUNT;
  return contours()
    .size([COLUMN_COUNT, ROW_COUNT])
    .contour(scores, 0)
    .coordinates.filter(([outerRing]) => isVisible(outerRing))
    .map((rings) => rings.filter(isVisible).map(convertRing));
}
