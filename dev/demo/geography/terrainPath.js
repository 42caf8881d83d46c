import FlatQueue from 'flatqueue';
import {
  CELL_HEIGHT_M,
  CELL_WIDTH_M,
  COLUMN_COUNT,
  getCellCoordinate,
  getCellIndex,
  isInGrid,
} from './grid.js';
import { roundCorners } from './lines.js';
import { createDisplacement } from './noise.js';

const WATER_COST_FACTOR = 100;
// Overestimating the remaining cost shortens the search; the path need not be optimal.
const HEURISTIC_WEIGHT = 2;
const JITTER_M = 22;
const displace = createDisplacement({ seed: 'path', wavelengthM: 260 });

const measureOffsetM = (columns, rows) => Math.hypot(columns * CELL_WIDTH_M, rows * CELL_HEIGHT_M);

/** The eight adjacent cells and the eight knight's moves, which allow oblique climbs. */
const MOVES = [-2, -1, 0, 1, 2]
  .flatMap((columns, _, offsets) => offsets.map((rows) => ({ columns, rows })))
  .filter(({ columns, rows }) => Math.abs(columns) === 1 || Math.abs(rows) === 1)
  .map((move) => ({ ...move, lengthM: measureOffsetM(move.columns, move.rows) }));

function listPathCells(visits, goalIndex) {
  const cellIndexes = [];
  for (let index = goalIndex; index !== undefined; index = visits.get(index).previousIndex) {
    cellIndexes.unshift(index);
  }
  return cellIndexes;
}

/** Runs A* over the grid. A move at `typicalSlope` costs twice as much as a level one. */
function searchCells({ elevations, isWater }, startIndex, goalIndex, typicalSlope) {
  const goalColumn = goalIndex % COLUMN_COUNT;
  const goalRow = Math.floor(goalIndex / COLUMN_COUNT);
  const visits = new Map([[startIndex, { cost: 0 }]]);
  const settled = new Set();
  const queue = new FlatQueue();

  for (let index = startIndex; index !== goalIndex; index = queue.pop()) {
    if (settled.has(index)) continue;
    settled.add(index);
    for (const { columns, rows, lengthM } of MOVES) {
      const column = (index % COLUMN_COUNT) + columns;
      const row = Math.floor(index / COLUMN_COUNT) + rows;
      const nextIndex = row * COLUMN_COUNT + column;
      if (!isInGrid(column, row) || settled.has(nextIndex)) continue;

      const slope = (elevations[nextIndex] - elevations[index]) / lengthM;
      const factor = 1 + (slope / typicalSlope) ** 2 + isWater[nextIndex] * WATER_COST_FACTOR;
      const cost = visits.get(index).cost + lengthM * factor;
      if (cost >= visits.get(nextIndex)?.cost) continue;
      visits.set(nextIndex, { cost, previousIndex: index });
      const remainingM = measureOffsetM(goalColumn - column, goalRow - row);
      queue.push(nextIndex, cost + HEURISTIC_WEIGHT * remainingM);
    }
  }
  return listPathCells(visits, goalIndex);
}

/** Returns a smooth line through `waypoints` that avoids water and zigzags up steep slopes. */
export function traceTerrainPath(terrain, waypoints, typicalSlope) {
  const legs = waypoints.slice(1).map((to, index) => {
    const from = waypoints[index];
    const corners = searchCells(terrain, getCellIndex(from), getCellIndex(to), typicalSlope)
      .slice(1, -1)
      .map((cellIndex) => displace(getCellCoordinate(cellIndex), JITTER_M));
    return roundCorners(roundCorners([from, ...corners, to])).slice(1);
  });
  return [waypoints[0], ...legs.flat()];
}
