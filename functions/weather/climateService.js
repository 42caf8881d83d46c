import { computeNormals, getClimatePeriod, snapToClimateCell } from '@embellie/domain/climate';
import { HttpsError } from 'firebase-functions/https';
import { ARCHIVE_CALL_COST, ARCHIVE_TIMEOUT_MS } from './openMeteoClient.js';
import { createSharedCache } from './sharedCache.js';

const RETENTION_MS = 3 * 365 * 24 * 60 * 60 * 1000;

export function createClimateService({ database, client, budget, now }) {
  const cache = createSharedCache({
    collection: database.collection('climateMonths'),
    now,
    isFresh: ({ lastYear }) => lastYear === getClimatePeriod(now()).lastYear,
    retentionMs: RETENTION_MS,
    fetchTimeoutMs: ARCHIVE_TIMEOUT_MS,
  });

  /** Returns `{ normals, firstYear, lastYear }` of the grid cell that contains `coordinate`. */
  function getNormals(coordinate, caller) {
    const cell = snapToClimateCell(coordinate);
    const key = `${cell.lat},${cell.lon}`;
    return cache.getValue(key, async () => {
      const period = getClimatePeriod(now());
      await budget.reserveCalls(caller, ARCHIVE_CALL_COST);
      const normals = computeNormals(await client.fetchArchive(cell, period));
      if (!normals) {
        throw new HttpsError('unavailable', `The weather archive has too few values at ${key}.`);
      }
      return { normals, ...period };
    });
  }

  return { getNormals };
}
