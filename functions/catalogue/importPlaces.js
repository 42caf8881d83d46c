import { importBatch } from './importBatch.js';
import { writeImportedNames } from './importNames.js';
import { PLACE_INDEX, TOWN_INDEX } from './indexNames.js';
import { compareKeys, countKeysPerTransaction, runIndexTransaction } from './indexWriter.js';
import { omitNullishFields } from './placeDocument.js';
import { computeNameChanges } from './placeEntries.js';
import { getSourceKey } from './recordIdentity.js';
import { createSpatialKey } from './spatialIndex.js';

/** The number of records held in memory and sorted together. */
const RUN_SIZE = 60_000;
const MAX_BATCH_SIZE = 500;

async function* splitIntoRuns(records) {
  let run = [];
  for await (const record of records) {
    // The round trip drops undefined at any depth, which Firestore would refuse.
    run.push(omitNullishFields(JSON.parse(JSON.stringify(record))));
    if (run.length === RUN_SIZE) {
      yield run;
      run = [];
    }
  }
  if (run.length > 0) yield run;
}

function groupKeysBySource(records) {
  const keysBySource = new Map();
  for (const record of records) {
    if (!keysBySource.has(record.sourceName)) keysBySource.set(record.sourceName, new Set());
    keysBySource.get(record.sourceName).add(getSourceKey(record));
  }
  return keysBySource;
}

/** Imports as many of the leading `rows` as fit in one transaction. */
function importLeadingRows(database, rows, { now, runKeysBySource }) {
  const keys = rows.map(({ key }) => key);
  return runIndexTransaction(
    database,
    [PLACE_INDEX, TOWN_INDEX],
    (transaction, placeIndex, townIndex) => {
      const batchRows = rows.slice(0, countKeysPerTransaction(placeIndex, keys));
      const records = batchRows.map(({ record }) => record);
      return importBatch(
        { transaction, placeIndex, townIndex, now: now(), runKeysBySource },
        records,
      );
    },
  );
}

/**
 * Imports in spatial order, so that a batch rewrites few place cells. The names of unchanged places
 * are written too, which lets the next import complete the name index after an interruption.
 */
async function importRun(database, records, { now, onBatch }) {
  const rows = records
    .map((record, inputIndex) => ({ record, inputIndex, key: createSpatialKey(record) }))
    .sort((first, second) => compareKeys(first.key, second.key));
  const runKeysBySource = groupKeysBySource(records);
  const results = new Array(rows.length);
  const nameChanges = new Map();
  for (let start = 0; start < rows.length;) {
    const nextRows = rows.slice(start, start + MAX_BATCH_SIZE);
    const batch = await importLeadingRows(database, nextRows, { now, runKeysBySource });
    batch.results.forEach((result, index) => {
      results[nextRows[index].inputIndex] = result;
    });
    for (const [key, value] of computeNameChanges(batch.revisions)) nameChanges.set(key, value);
    start += batch.results.length;
    onBatch(start);
  }
  await writeImportedNames(database, nameChanges);
  return results;
}

/**
 * Creates or updates one place per record, and keeps the search indexes current.
 *
 * @param records an iterable or async iterable of `{ sourceName, sourceId?, name, category, lat,
 *   lon }`, with any other field of a place document.
 * @returns `results`, a `{ placeId, country?, outcome }` per record in input order, and `counts` by
 *   outcome. A "conflict" is a record whose source id belongs to a different place; it is not
 *   written, and has no `country`.
 */
export async function importPlaces(database, records, { now = Date.now, onProgress } = {}) {
  const results = [];
  const counts = { created: 0, updated: 0, unchanged: 0, conflict: 0 };
  const onBatch = (doneCount) => onProgress?.(results.length + doneCount);
  for await (const run of splitIntoRuns(records)) {
    for (const result of await importRun(database, run, { now, onBatch })) {
      results.push(result);
      counts[result.outcome] += 1;
    }
  }
  return { results, counts };
}
