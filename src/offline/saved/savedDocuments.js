// Each export returns the `readOffline` function of an endpoint; see `executeRequest`.
import { getPlaceFileName, getTrailFileName } from '@embellie/domain/offline/packPaths';
import { getForecastFileName } from '../filePaths.js';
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
