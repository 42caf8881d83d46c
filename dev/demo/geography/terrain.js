import {
  CELL_COUNT,
  COLUMN_COUNT,
  computeEdgeFade,
  computeGrid,
  visitDisc,
  visitRing,
} from './grid.js';
import { interpolateGrid } from './interpolateGrid.js';
import { interpolateCurve } from './lines.js';
import { createNoise } from './noise.js';

/** The elevation outside the region: the level of Lake Geneva, which crosses its edge. */
export const BASE_ELEVATION_M = 372;

// Covers the eight adjacent cells, so that interpolating between samples keeps a peak's height.
const RIDGE_RADIUS_M = 115;
const TOWN_RADIUS_M = 160;
const RELIEF_PER_ELEVATION = 0.2;

const sampleHills = createNoise({ seed: 'hills', wavelengthM: 2600, octaveCount: 4 });
const sampleGullies = createNoise({ seed: 'gullies', wavelengthM: 2100, octaveCount: 2 });

/** Rasterises the known elevations, and `heights`: 0 on water and valley floors, 1 on ridges. */
function rasteriseSources({ lakes, ridges, valleys, towns }) {
  const elevations = new Float32Array(CELL_COUNT).fill(NaN);
  const heights = new Float32Array(CELL_COUNT).fill(NaN);
  const isWater = new Uint8Array(CELL_COUNT);

  function setCell(cellIndex, ele, height) {
    elevations[cellIndex] = ele;
    heights[cellIndex] = height;
  }
  function setDiscs(points, radiusM, height) {
    for (const point of points) {
      visitDisc(point, radiusM, (cellIndex) => setCell(cellIndex, point.ele, height));
    }
  }

  setDiscs(towns, TOWN_RADIUS_M, 0);
  for (const { waypoints } of ridges) {
    setDiscs(interpolateCurve(waypoints, { stepM: 50, sinuosity: 0.08 }), RIDGE_RADIUS_M, 1);
  }
  for (const { line, floorWidthM } of valleys) setDiscs(line, floorWidthM / 2, 0);
  for (const { ring, ele } of lakes) {
    visitRing(ring, (cellIndex) => {
      setCell(cellIndex, ele, 0);
      isWater[cellIndex] = 1;
    });
  }
  return { elevations, heights, isWater };
}

/** Returns the relative relief to add: none where the elevation is known, most at mid-slope. */
function computeRelief(coordinate, height) {
  const gullyRelief = 2 * Math.abs(sampleGullies(coordinate)) - 0.6;
  const weight = 2.6 * Math.sqrt(height) * (1 - height);
  return (0.7 * sampleHills(coordinate) + 0.45 * gullyRelief) * weight * RELIEF_PER_ELEVATION;
}

/** Returns the region's grids: `elevations` in metres and `isWater`. */
export function buildTerrain(sources) {
  const known = rasteriseSources(sources);
  // Interpolating logarithms makes slopes concave: gentle in the valley and steep near the ridge.
  const logElevations = interpolateGrid(known.elevations.map(Math.log), COLUMN_COUNT);
  const heights = interpolateGrid(known.heights, COLUMN_COUNT);

  const elevations = computeGrid((cellIndex, coordinate) => {
    const ele = Math.exp(logElevations[cellIndex] + computeRelief(coordinate, heights[cellIndex]));
    return BASE_ELEVATION_M + (ele - BASE_ELEVATION_M) * computeEdgeFade(coordinate);
  });
  return { elevations, isWater: known.isWater };
}
