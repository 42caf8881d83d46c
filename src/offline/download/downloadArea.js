import pLimit from 'p-limit';
import pRetry from 'p-retry';
import { estimateAreaBytes, listRequiredTiles } from '../coverage.js';
import { getDataPath, getForecastFileName, getTilePath } from '../filePaths.js';
import { readSummaries } from '../saved/areaFiles.js';
import { createDangerRequest, listDataRequests, listTileRequests } from './listRequests.js';
import { openDownloadWriter } from './openDownloadWriter.js';

const CONCURRENCY = 3;
const RETRY_COUNT = 3;
const TRANSIENT_FAILURES = new Set(['connection', 'server', 'corrupt']);

/** Starts no task after a failure or an abort, and settles only once the running ones have. */
async function runConcurrently(items, runTask, signal) {
  const errors = [];
  await pLimit(CONCURRENCY).map(items, async (item) => {
    if (errors.length > 0 || signal.aborted) return;
    await runTask(item).catch((error) => errors.push(error));
  });
  if (errors.length > 0) throw errors[0];
}

/** An update replaces every tile; a first download reuses those of other areas. */
function splitTiles(area, writer) {
  const writtenPaths = writer.getWrittenPaths();
  const isSaved = (path) => (area.saved ? writtenPaths.has(path) : writer.hasFile(path));
  const tiles = listRequiredTiles(area);
  return {
    tilePaths: tiles.map(getTilePath),
    savedTilePaths: tiles.map(getTilePath).filter(isSaved),
    missingTiles: tiles.filter((tile) => !isSaved(getTilePath(tile))),
  };
}

async function listTrailIds(files, downloadId) {
  const summaries = await readSummaries(files, downloadId);
  return summaries.filter(({ category }) => category === 'trail').map(({ id }) => id);
}

/**
 * Saves whatever `area.download` still lacks. Resolves to `{ datasetVersion, sizeBytes,
 * hasForecast }`, or to null once `signal` is aborted.
 *
 * @param onProgress receives `{ manifest, totalBytes, savedBytes, usedBytes }`.
 * @param retryDelayMs the delay before the first retry of a request; it then doubles.
 */
export async function downloadArea(area, { client, files, signal, onProgress, retryDelayMs }) {
  const { download, trip } = area;
  // React Native's AbortSignal has no `throwIfAborted`, which p-retry's `signal` option calls.
  const runWithRetries = (task) =>
    pRetry(task, {
      retries: RETRY_COUNT,
      minTimeout: retryDelayMs,
      shouldRetry: ({ error }) => !signal.aborted && TRANSIENT_FAILURES.has(error.failure),
    });

  const manifest = download.manifest ?? (await runWithRetries(() => client.fetchManifest(area)));
  const totalBytes = estimateAreaBytes(area, manifest);
  const writer = await openDownloadWriter(files, download.id);
  const { tilePaths, savedTilePaths, missingTiles } = splitTiles(area, writer);

  const measureWith = (paths) =>
    writer.measureFiles([...new Set([...paths, ...writer.getWrittenPaths()])]);
  function reportProgress() {
    const savedBytes = measureWith(savedTilePaths);
    onProgress({ manifest, totalBytes, savedBytes, usedBytes: writer.getUsedBytes() });
  }
  async function saveRequest({ key, load }) {
    await writer.writeFiles(key, await runWithRetries(load));
    reportProgress();
  }

  reportProgress();
  await writer.assertSpace(Math.max(0, totalBytes - measureWith(tilePaths)));
  const requests = [
    ...listDataRequests(client, area, manifest).filter(({ key }) => !writer.isRequestSaved(key)),
    ...listTileRequests(client, missingTiles),
  ];
  await runConcurrently(requests, saveRequest, signal);
  if (signal.aborted) return null;

  // Last, so that they are as recent as possible.
  await saveRequest(createDangerRequest(client, area, await listTrailIds(files, download.id)));
  const forecastPath = trip && getDataPath(download.id, getForecastFileName(trip.destination));
  return {
    datasetVersion: manifest.datasetVersion,
    sizeBytes: measureWith(tilePaths),
    hasForecast: writer.hasFile(forecastPath),
  };
}
