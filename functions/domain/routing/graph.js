import { getNodeCoordinate } from './arcs.js';
import { getCellKey } from './cellGrid.js';
import { RouteError } from './errors.js';

/** The most that one request may read and search, and how long it may run without yielding. */
export const DEFAULT_LIMITS = { maxCellCount: 400, maxStepCount: 1_500_000, stepsPerYield: 2000 };

/** Returns the index of the inner node of `cell` at the given microdegrees, or -1. */
function findInnerNode(cell, lat, lon) {
  let low = 0;
  let high = cell.innerNodeCount - 1;
  while (low <= high) {
    const middle = (low + high) >> 1;
    const difference = cell.nodeLats[middle] - lat || cell.nodeLons[middle] - lon;
    if (difference === 0) return middle;
    if (difference < 0) low = middle + 1;
    else high = middle - 1;
  }
  return -1;
}

/** Opens the graph for one request: loads each cell once and enforces the work limits. */
export function openGraph({ loadCell, yieldControl, limits = DEFAULT_LIMITS }) {
  const cellPromises = new Map();
  let stepCount = 0;

  /** Starts loading the cells that are new to this request, or none if they exceed the limit. */
  function requestCells(keys) {
    const newKeys = new Set(keys.filter((key) => !cellPromises.has(key)));
    if (cellPromises.size + newKeys.size > limits.maxCellCount) {
      throw new RouteError('searchLimit', `The route needs over ${limits.maxCellCount} cells`);
    }
    for (const key of newKeys) cellPromises.set(key, loadCell(key));
  }

  /** Loads the cells concurrently and returns those that exist. */
  async function getCells(keys) {
    requestCells(keys);
    const cells = await Promise.all(keys.map((key) => cellPromises.get(key)));
    return cells.filter((cell) => cell !== null);
  }

  /** Returns `{ cell, node }` for the cell of `level` that holds the arcs of a node, or null. */
  async function locateNode(level, sourceCell, sourceNode) {
    const key = getCellKey(level, getNodeCoordinate(sourceCell, sourceNode));
    if (!cellPromises.has(key)) requestCells([key]);
    const cell = await cellPromises.get(key);
    if (cell === null) return null;
    const node = findInnerNode(
      cell,
      sourceCell.nodeLats[sourceNode],
      sourceCell.nodeLons[sourceNode],
    );
    return node < 0 ? null : { cell, node };
  }

  /** Counts one search step, and returns whether the caller is due to await `yieldControl`. */
  function countStep() {
    stepCount += 1;
    if (stepCount > limits.maxStepCount) {
      throw new RouteError('searchLimit', `The route needs over ${limits.maxStepCount} steps`);
    }
    return yieldControl !== undefined && stepCount % limits.stepsPerYield === 0;
  }

  return { getCells, locateNode, countStep, yieldControl };
}
