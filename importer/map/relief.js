import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '@embellie/domain/geo';
import { listRangeTiles, unprojectFromWorld } from '@embellie/domain/tiles';
import { contours } from 'd3-contour';
import { CELL_LEVELS, DETAIL_LEVEL } from '../../functions/tiles/cellFormat.js';
import { SHADE_KINDS } from '../../functions/tiles/style.js';
import { AREA, LINE } from './createCellBuilder.js';
import { clipLines, getTileBox, intersectBoxes } from './geometry.js';
import { createLineLabels } from './labels.js';

const CONTOUR_INTERVAL_M = 50;
const INDEX_CONTOUR_INTERVAL_M = 250;
const CONTOUR_CLASS = { kind: 'contour', minZoom: 12 };
const INDEX_CONTOUR_CLASS = { kind: 'indexContour', minZoom: 11 };
const CONTOUR_LABEL = { kind: 'contour', minZoom: 14 };

// The darkness at which each of SHADE_KINDS begins.
const SHADE_THRESHOLDS = [0.09, 0.2, 0.33, 0.48, 0.66];
// The share of darkness that comes from steepness alone; the rest depends on the aspect.
const STEEPNESS_WEIGHT = 0.35;

// Samples per cell side, and smoothing passes, by cell zoom. At zooms 10 and 12 the samples are
// about 100 m apart, like those of SRTM.
const GRID_SETTINGS = new Map([
  [8, { sampleCount: 192, smoothingPassCount: 1, exaggeration: 1.4 }],
  [10, { sampleCount: 256, smoothingPassCount: 1, exaggeration: 1 }],
  [12, { sampleCount: 64, smoothingPassCount: 2, exaggeration: 1 }],
]);
// Isolines close along the border of the grid, which must therefore lie outside the cell's margin.
const MARGIN_SAMPLE_COUNT = 7;

/** Samples a lattice that all cells of a zoom share, so that isolines meet across cell edges. */
function sampleGrid(cellTile, sampleCount, sampleElevation) {
  const spacing = 2 ** -cellTile.z / sampleCount;
  const side = sampleCount + 2 * MARGIN_SAMPLE_COUNT;
  const [left, top] = getTileBox(cellTile, MARGIN_SAMPLE_COUNT * spacing);
  const toWorld = ([column, row]) => ({ x: left + column * spacing, y: top + row * spacing });
  const elevations = new Float64Array(side * side);
  const rowSpacingsM = [];
  for (let row = 0; row < side; row += 1) {
    const { lat, lon } = unprojectFromWorld(toWorld([0.5, row + 0.5]));
    rowSpacingsM.push(spacing * 360 * METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE));
    for (let column = 0; column < side; column += 1) {
      const coordinate = { lat, lon: lon + column * spacing * 360 };
      elevations[row * side + column] = sampleElevation(coordinate) ?? NaN;
    }
  }
  return { side, elevations, rowSpacingsM, toWorld };
}

/** Returns how dark each sample is under a light from the north-west. */
function computeDarkness({ side, elevations, rowSpacingsM }, exaggeration) {
  const darkness = new Float64Array(elevations.length);
  for (let index = side; index < elevations.length - side; index += 1) {
    const runM = (2 * rowSpacingsM[Math.floor(index / side)]) / exaggeration;
    const eastwardDrop = (elevations[index - 1] - elevations[index + 1]) / runM;
    const southwardDrop = (elevations[index - side] - elevations[index + side]) / runM;
    const steepness = Math.sqrt(eastwardDrop ** 2 + southwardDrop ** 2);
    const dropAwayFromLight = (eastwardDrop + southwardDrop) * Math.SQRT1_2;
    darkness[index] = STEEPNESS_WEIGHT * steepness + (1 - STEEPNESS_WEIGHT) * dropAwayFromLight;
  }
  return darkness;
}

/** Ignores NaN, which marks a sample without elevation. */
function findExtremes(values) {
  let [lowest, highest] = [Infinity, -Infinity];
  for (let index = 0; index < values.length; index += 1) {
    if (values[index] < lowest) lowest = values[index];
    if (values[index] > highest) highest = values[index];
  }
  return { lowest, highest };
}

/** Rounds the corners of a closed ring of `[column, row]` pairs with Chaikin's algorithm. */
function smoothRing(ring, passCount) {
  if (passCount === 0) return ring;
  const smoothed = [];
  for (let index = 1; index < ring.length; index += 1) {
    const [[fromX, fromY], [toX, toY]] = [ring[index - 1], ring[index]];
    smoothed.push(
      [0.75 * fromX + 0.25 * toX, 0.75 * fromY + 0.25 * toY],
      [0.25 * fromX + 0.75 * toX, 0.25 * fromY + 0.75 * toY],
    );
  }
  return smoothRing([...smoothed, smoothed[0]], passCount - 1);
}

function traceRings({ side }, values, threshold, smoothingPassCount) {
  const { coordinates } = contours().size([side, side]).contour(values, threshold);
  return coordinates.flat().map((ring) => smoothRing(ring, smoothingPassCount));
}

/** Removes the stretches where a ring follows the edge of the elevation data, not the terrain. */
function splitAtMissingData(ring, { side, elevations, toWorld }) {
  const lines = [[]];
  for (const pair of ring) {
    const index = Math.floor(pair[1]) * side + Math.floor(pair[0]);
    const neighborSum =
      elevations[index - 1] +
      elevations[index + 1] +
      elevations[index - side] +
      elevations[index + side];
    if (!Number.isNaN(neighborSum)) lines.at(-1).push(toWorld(pair));
    else if (lines.at(-1).length > 0) lines.push([]);
  }
  return lines.filter((line) => line.length >= LINE.minPointCount);
}

function listContourElevations({ elevations }) {
  const { lowest, highest } = findExtremes(elevations);
  const contourElevations = [];
  const firstStep = Math.max(1, Math.ceil(lowest / CONTOUR_INTERVAL_M));
  for (let step = firstStep; step * CONTOUR_INTERVAL_M <= highest; step += 1) {
    contourElevations.push(step * CONTOUR_INTERVAL_M);
  }
  return contourElevations;
}

function addContours(cellBuilder, level, cellTile, grid) {
  const { smoothingPassCount } = GRID_SETTINGS.get(level.zoom);
  for (const elevationM of listContourElevations(grid)) {
    const isIndex = elevationM % INDEX_CONTOUR_INTERVAL_M === 0;
    const contourClass = isIndex ? INDEX_CONTOUR_CLASS : CONTOUR_CLASS;
    if (contourClass.minZoom > level.maxZoom) continue;
    const lines = traceRings(grid, grid.elevations, elevationM, smoothingPassCount).flatMap(
      (ring) => splitAtMissingData(ring, grid),
    );
    cellBuilder.addCellFeature({ shape: LINE, ...contourClass, parts: lines }, level, cellTile);
    if (!isIndex || level !== DETAIL_LEVEL) continue;
    clipLines(lines, getTileBox(cellTile))
      .flatMap((line) => createLineLabels(CONTOUR_LABEL, String(elevationM), line))
      .forEach(cellBuilder.addLabel);
  }
}

function addShading(cellBuilder, level, cellTile, grid) {
  const { smoothingPassCount, exaggeration } = GRID_SETTINGS.get(level.zoom);
  const darkness = computeDarkness(grid, exaggeration);
  const { highest } = findExtremes(darkness);
  SHADE_KINDS.forEach((kind, index) => {
    if (SHADE_THRESHOLDS[index] > highest) return;
    const rings = traceRings(grid, darkness, SHADE_THRESHOLDS[index], smoothingPassCount);
    const parts = rings.map((ring) => ring.map(grid.toWorld));
    cellBuilder.addCellFeature({ shape: AREA, kind, minZoom: 0, parts }, level, cellTile);
  });
}

/** Yields, depth first, the tiles down to the detail zoom that have elevation and an extract. */
function* listReliefTiles(tile, extractBoxes, hasElevation) {
  const box = getTileBox(tile);
  const northWest = unprojectFromWorld({ x: box[0], y: box[1] });
  const southEast = unprojectFromWorld({ x: box[2], y: box[3] });
  if (!extractBoxes.some((extractBox) => intersectBoxes(box, extractBox))) return;
  if (!hasElevation([northWest.lon, southEast.lat, southEast.lon, northWest.lat])) return;
  yield tile;
  if (tile.z === DETAIL_LEVEL.zoom) return;
  const [minX, minY] = [2 * tile.x, 2 * tile.y];
  for (const child of listRangeTiles({
    z: tile.z + 1,
    minX,
    minY,
    maxX: minX + 1,
    maxY: minY + 1,
  })) {
    yield* listReliefTiles(child, extractBoxes, hasElevation);
  }
}

/** Adds contours and hill shading to the cells that both an extract and the elevation data reach. */
export function addRelief(cellBuilder, extractBoxes, { sampleElevation, hasElevation }) {
  for (const cellTile of listReliefTiles({ z: 0, x: 0, y: 0 }, extractBoxes, hasElevation)) {
    if (!GRID_SETTINGS.has(cellTile.z)) continue;
    const level = CELL_LEVELS.find(({ zoom }) => zoom === cellTile.z);
    const grid = sampleGrid(cellTile, GRID_SETTINGS.get(level.zoom).sampleCount, sampleElevation);
    addShading(cellBuilder, level, cellTile, grid);
    addContours(cellBuilder, level, cellTile, grid);
  }
}
