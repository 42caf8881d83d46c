// Each export returns the `readOffline` function of an endpoint; see `executeRequest`.
import { getPlaceFileName, getTrailFileName } from '@embellie/domain/offline/packPaths';
import { DANGERS_FILE_NAME, getForecastFileName } from '../filePaths.js';
import { selectSavedAreas } from '../store/areasSlice.js';
import { readDataFile } from './areaFiles.js';

function createDocumentReader(fileName) {
  return async ({ files }, { getState }) => {
    for (const { saved } of selectSavedAreas(getState())) {
      const value = await readDataFile(files, saved.downloadId, fileName);
      if (value) return { ...value, storedAt: saved.downloadedAt };
    }
    return null;
  };
}

export const createPlaceReader = (placeId) => createDocumentReader(getPlaceFileName(placeId));

export const createTrailReader = (placeId) => createDocumentReader(getTrailFileName(placeId));

export const createForecastReader = (coordinate) =>
  createDocumentReader(getForecastFileName(coordinate));

/** Reads the dangers of a trail from the most recent of its areas and the stored copy `copyKey`. */
export function createDangerReader(placeId, copyKey) {
  return async ({ files }, { getState, extra }) => {
    let latestList = await extra.storedCopies.read(copyKey);
    for (const { saved } of selectSavedAreas(getState())) {
      const dangers = await readDataFile(files, saved.downloadId, DANGERS_FILE_NAME);
      if (!dangers?.trailIds.includes(placeId) || dangers.readAt <= latestList?.updatedAt) continue;
      const items = dangers.reports.filter((report) => report.placeId === placeId);
      latestList = { items, updatedAt: dangers.readAt, storedAt: dangers.readAt };
    }
    return latestList;
  };
}
