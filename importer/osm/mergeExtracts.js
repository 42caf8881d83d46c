import { computeBounds } from '@embellie/domain/geo';
import { ImportError } from '../ImportError.js';

const TYPE_RANKS = { node: 0, way: 1, relation: 2 };

function compareElements(first, second) {
  return first.type === second.type
    ? first.id - second.id
    : TYPE_RANKS[first.type] - TYPE_RANKS[second.type];
}

/** Walks through one extract, checking its order and measuring its nodes' bounds. */
class ExtractCursor {
  batch = [];
  index = 0;
  isDone = false;
  nodeBounds = computeBounds([]);
  #lastElement = null;

  constructor(extract) {
    this.extract = extract;
    this.label = extract.path ?? extract.name;
  }

  get element() {
    return this.batch[this.index];
  }

  async loadBatch() {
    while (!this.element && !this.isDone) {
      const { value = [], done } = await this.extract.batches.next();
      this.isDone = done;
      this.batch = value;
      this.index = 0;
      for (const element of value) this.#inspect(element);
    }
    if (!this.#lastElement) throw new ImportError(`${this.label} contains no OpenStreetMap data.`);
  }

  #inspect(element) {
    if (this.#lastElement && compareElements(this.#lastElement, element) >= 0) {
      throw new ImportError(
        `${this.label} is not sorted by type and id at ${element.type} ${element.id}. ` +
          'Sort it with `osmium sort`.',
      );
    }
    this.#lastElement = element;
    if (element.type !== 'node') return;
    const bounds = this.nodeBounds;
    bounds[0] = Math.min(bounds[0], element.lon);
    bounds[1] = Math.min(bounds[1], element.lat);
    bounds[2] = Math.max(bounds[2], element.lon);
    bounds[3] = Math.max(bounds[3], element.lat);
  }
}

/** Returns the first element in sort order, and advances every cursor that holds a copy of it. */
function takeFirstElement(cursors) {
  let first = cursors[0].element;
  for (const { element } of cursors) {
    if (compareElements(element, first) < 0) first = element;
  }
  for (const cursor of cursors) {
    if (compareElements(cursor.element, first) === 0) cursor.index += 1;
  }
  return first;
}

/**
 * Calls `onElement` once for each node, way and relation of the sorted `extracts`, in order of
 * type and id. Where extracts overlap, the first one listed supplies the element.
 *
 * @returns `[{ name, path, bounds, nodeBounds }]`, one per extract.
 */
export async function mergeExtracts(extracts, { onElement, onBatch }) {
  const cursors = extracts.map((extract) => new ExtractCursor(extract));
  for (;;) {
    for (const cursor of cursors) await cursor.loadBatch();
    const openCursors = cursors.filter((cursor) => !cursor.isDone);
    if (openCursors.length === 0) break;
    while (openCursors.every((cursor) => cursor.element)) onElement(takeFirstElement(openCursors));
    onBatch();
  }
  return cursors.map(({ extract, nodeBounds }) => ({
    name: extract.name,
    path: extract.path ?? null,
    bounds: extract.bounds ?? nodeBounds,
    nodeBounds,
  }));
}
