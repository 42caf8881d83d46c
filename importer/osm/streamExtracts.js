import { setImmediate } from 'node:timers/promises';
import { assembleMultipolygon, isMultipolygon } from './assembleMultipolygon.js';
import { createElementStore } from './elementStore.js';
import { isClosed } from './joinWays.js';
import { mergeExtracts } from './mergeExtracts.js';

const RECORDS_PER_PROGRESS_REPORT = 2000;

function dispatchRelation(record, store, consumers) {
  const { tags } = record;
  const relationConsumers = consumers.filter((consumer) => consumer.acceptsRelation?.(tags));
  const areaConsumers = consumers.filter(
    (consumer) => isMultipolygon(tags) && consumer.acceptsArea?.(tags),
  );
  if (relationConsumers.length + areaConsumers.length === 0) return;

  const relation = store.resolveRelation(record);
  for (const consumer of relationConsumers) consumer.onRelation(relation);
  const area = areaConsumers.length > 0 && assembleMultipolygon(relation);
  if (area) for (const consumer of areaConsumers) consumer.onArea(area);
}

function dispatchWay(record, store, consumers) {
  const { id, tags, refs } = record;
  const wayConsumers = consumers.filter((consumer) => consumer.acceptsWay?.(tags));
  const areaConsumers = consumers.filter(
    (consumer) => refs[0] === refs.at(-1) && consumer.acceptsArea?.(tags),
  );
  if (wayConsumers.length + areaConsumers.length === 0) return;

  for (const way of store.resolveWay(record)) {
    for (const consumer of wayConsumers) consumer.onWay(way);
    if (!isClosed(way)) continue;
    const area = { osmId: `way/${id}`, tags, polygons: [[way.coordinates]], isComplete: true };
    for (const consumer of areaConsumers) consumer.onArea(area);
  }
}

async function replayRecords(records, onRecord, onProgress) {
  let doneCount = 0;
  for (const record of records.readRecords()) {
    onRecord(record);
    doneCount += 1;
    if (doneCount % RECORDS_PER_PROGRESS_REPORT === 0) {
      onProgress(doneCount, records.countRecords());
      await setImmediate();
    }
  }
  onProgress(doneCount, doneCount);
}

/**
 * Reads `extracts` once and feeds `consumers`: tagged nodes, then relations, then ways.
 * docs/openstreetmap-import.md describes a consumer's callbacks.
 *
 * @param onProgress receives `{ stage, doneCount, totalCount }`.
 * @returns `[{ name, path, bounds, nodeBounds }]`, one per extract.
 */
export async function streamExtracts({ extracts, consumers, openFile, onProgress }) {
  const store = createElementStore({
    openFile,
    isNetworkWay: (tags) => consumers.some((consumer) => consumer.isNetworkWay?.(tags)),
  });
  const createReporter = (stage) => (doneCount, totalCount) =>
    onProgress({ stage, doneCount, totalCount });
  const sumOverExtracts = (getValue) =>
    extracts.reduce((sum, extract) => sum + (getValue(extract) ?? 0), 0);

  const descriptions = await mergeExtracts(extracts, {
    onElement(element) {
      store.addElement(element);
      if (element.type !== 'node' || !element.tags) return;
      for (const consumer of consumers) consumer.onNode?.(element);
    },
    onBatch: () =>
      createReporter('Reading extracts')(
        sumOverExtracts((extract) => extract.getBytesRead?.()),
        sumOverExtracts((extract) => extract.byteCount),
      ),
  });
  await replayRecords(
    store.relations,
    (record) => dispatchRelation(record, store, consumers),
    createReporter('Resolving relations'),
  );
  await replayRecords(
    store.ways,
    (record) => dispatchWay(record, store, consumers),
    createReporter('Resolving ways'),
  );
  return descriptions;
}
