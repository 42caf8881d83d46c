// Changes to an index are a Map from key to value, where an undefined value deletes the key.
import { isDeepStrictEqual } from 'node:util';
import pLimit from 'p-limit';
import { encodeCell, evictCell, getCellReference, readCell } from './cellStore.js';
import { findCellPosition, getManifestReference, readIndexes } from './indexReader.js';

/** In characters of JSON. Compressed, a full cell takes about a tenth of the 1 MiB limit. */
const MAX_CELL_SIZE = 300_000;
const SPLIT_CELL_SIZE = MAX_CELL_SIZE * 0.7;
/** These keep a bulk transaction well below the 10 MiB request limit. */
const MAX_CELLS_PER_TRANSACTION = 16;
const MAX_CHANGES_PER_TRANSACTION = 20_000;
const MAX_TRANSACTION_ATTEMPTS = 20;
const CELL_WRITE_CONCURRENCY = 8;

// Every transaction locks the same manifests, so those of one process would only abort each other.
const queuesByDatabase = new WeakMap();

export function compareKeys(firstKey, secondKey) {
  if (firstKey === secondKey) return 0;
  return firstKey < secondKey ? -1 : 1;
}

/** Returns the shortest prefix of `key` that sorts after `previousKey`. */
function findSeparator(previousKey, key) {
  let length = 1;
  while (key.slice(0, length) <= previousKey) length += 1;
  return key.slice(0, length);
}

/** Encodes the entries of one key range as one cell or, on overflow, as several of equal size. */
function encodeCells(indexName, startKey, valuesByKey) {
  const keys = [...valuesByKey.keys()].sort(compareKeys);
  const entryJsons = keys.map((key) => JSON.stringify([key, valuesByKey.get(key)]));
  const totalSize = entryJsons.reduce((sum, json) => sum + json.length, 0);
  const cellCount = totalSize > MAX_CELL_SIZE ? Math.ceil(totalSize / SPLIT_CELL_SIZE) : 1;
  const parts = [{ startKey, entryJsons: [], size: 0 }];
  entryJsons.forEach((json, index) => {
    if (parts.at(-1).size >= totalSize / cellCount) {
      const separator = findSeparator(keys[index - 1], keys[index]);
      parts.push({ startKey: separator, entryJsons: [], size: 0 });
    }
    parts.at(-1).entryJsons.push(json);
    parts.at(-1).size += json.length;
  });
  return parts.map((part) => encodeCell(indexName, part.startKey, part.entryJsons));
}

function groupChangesByCell(index, changes) {
  const changesByPosition = new Map();
  for (const change of changes) {
    const position = findCellPosition(index, change[0]);
    if (!changesByPosition.has(position)) changesByPosition.set(position, []);
    changesByPosition.get(position).push(change);
  }
  return changesByPosition;
}

/** Returns the cells that replace `cell`, which is undefined in an empty index, or null if none. */
async function rebuildCell(index, cell, changes) {
  const { keys, values } = cell ? await readCell(index.database, cell.id) : { keys: [] };
  const valuesByKey = new Map(keys.map((key, position) => [key, values[position]]));
  if (changes.every(([key, value]) => isDeepStrictEqual(valuesByKey.get(key), value))) return null;
  for (const [key, value] of changes) {
    if (value === undefined) valuesByKey.delete(key);
    else valuesByKey.set(key, value);
  }
  return encodeCells(index.name, cell?.startKey ?? '', valuesByKey);
}

function encodeManifest(cells) {
  const sortedCells = cells
    .map(({ startKey, id }) => ({ startKey, id }))
    .sort((first, second) => compareKeys(first.startKey, second.startKey));
  return { cells: JSON.stringify(sortedCells) };
}

/** Applies `changes` in the transaction that read `index`. Writes only the cells that differ. */
export async function writeIndexChanges(transaction, index, changes) {
  const { database } = index;
  const results = await Promise.all(
    [...groupChangesByCell(index, changes)].map(async ([position, cellChanges]) => {
      const oldCell = index.cells[position];
      return { oldCell, newCells: await rebuildCell(index, oldCell, cellChanges) };
    }),
  );
  const replacements = results.filter(({ newCells }) => newCells);
  if (replacements.length === 0) return;

  const oldCells = new Set(replacements.map(({ oldCell }) => oldCell).filter(Boolean));
  const newCells = replacements.flatMap((replacement) => replacement.newCells);
  for (const { id } of oldCells) {
    transaction.delete(getCellReference(database, id));
    evictCell(database, id);
  }
  for (const { id, data } of newCells) transaction.set(getCellReference(database, id), data);
  const cells = [...index.cells.filter((cell) => !oldCells.has(cell)), ...newCells];
  transaction.set(getManifestReference(database, index.name), encodeManifest(cells));
}

/** Runs `update(transaction, ...indexes)` in a transaction that has read those manifests. */
export function runIndexTransaction(database, indexNames, update) {
  if (!queuesByDatabase.has(database)) queuesByDatabase.set(database, pLimit(1));
  const runAttempt = async (transaction) =>
    update(transaction, ...(await readIndexes(database, indexNames, transaction)));
  return queuesByDatabase.get(database)(() =>
    database.runTransaction(runAttempt, { maxAttempts: MAX_TRANSACTION_ATTEMPTS }),
  );
}

/** Returns how many of the leading `sortedKeys` one transaction can change. */
export function countKeysPerTransaction(index, sortedKeys) {
  const positions = new Set();
  const excessIndex = sortedKeys.findIndex(
    (key) => positions.add(findCellPosition(index, key)).size > MAX_CELLS_PER_TRANSACTION,
  );
  return excessIndex === -1 ? sortedKeys.length : excessIndex;
}

/** Applies any number of changes, in as many transactions as they need. */
export async function applyIndexChanges(database, indexName, changes) {
  const keys = [...changes.keys()].sort(compareKeys);
  for (let start = 0; start < keys.length;) {
    const nextKeys = keys.slice(start, start + MAX_CHANGES_PER_TRANSACTION);
    start += await runIndexTransaction(database, [indexName], async (transaction, index) => {
      const batchKeys = nextKeys.slice(0, countKeysPerTransaction(index, nextKeys));
      const batchChanges = new Map(batchKeys.map((key) => [key, changes.get(key)]));
      await writeIndexChanges(transaction, index, batchChanges);
      return batchKeys.length;
    });
  }
}

/** Replaces the whole content of an index. Readers see the old content until the last step. */
export async function replaceIndex(database, indexName, valuesByKey) {
  const limit = pLimit(CELL_WRITE_CONCURRENCY);
  const [index] = await readIndexes(database, [indexName]);
  const cells = encodeCells(indexName, '', valuesByKey);
  const oldIds = new Set(index.cells.map(({ id }) => id));
  const newIds = new Set(cells.map(({ id }) => id));
  const addedCells = cells.filter(({ id }) => !oldIds.has(id));
  const removedIds = [...oldIds].filter((id) => !newIds.has(id));

  await limit.map(addedCells, ({ id, data }) => getCellReference(database, id).set(data));
  await getManifestReference(database, indexName).set(encodeManifest(cells));
  await limit.map(removedIds, (id) => getCellReference(database, id).delete());
}
