// Each export returns the `readOffline` function of an endpoint; see `executeRequest`.
import { computeCircleBounds, doBoundsIntersect } from '@embellie/domain/geo';
import { TOWNS_FILE_NAME } from '@embellie/domain/offline/packPaths';
import { searchPlaceSummaries } from '@embellie/domain/search/placeSearch';
import { searchTownList } from '@embellie/domain/search/townSearch';
import { selectSavedAreas } from '../store/areasSlice.js';
import { readDataFile, readSummaries } from './areaFiles.js';

// Keyed by an area's `saved` object, so that an update or a deletion releases the entry.
const catalogueCache = new WeakMap();

async function loadCatalogue(files, { saved }) {
  if (!catalogueCache.has(saved)) {
    const towns = (await readDataFile(files, saved.downloadId, TOWNS_FILE_NAME)) ?? [];
    catalogueCache.set(saved, {
      places: await readSummaries(files, saved.downloadId),
      towns: towns.map((town) => ({ ...town, id: `${town.lat},${town.lon}` })),
    });
  }
  return catalogueCache.get(saved);
}

/** Lists the `places` or `towns` of `areas` once each, from the first area that has them. */
async function listItems(files, areas, listName) {
  const itemsById = new Map();
  for (const area of areas) {
    for (const item of (await loadCatalogue(files, area))[listName]) {
      if (!itemsById.has(item.id)) itemsById.set(item.id, item);
    }
  }
  return [...itemsById.values()];
}

/** It has no result under the weather filter, which needs a forecast for each place. */
export function createPlaceSearchReader(request) {
  return async ({ files }, { getState }) => {
    const searchBounds = computeCircleBounds(request.center, request.radiusKm);
    const areas = selectSavedAreas(getState()).filter(({ bounds }) =>
      doBoundsIntersect(bounds, searchBounds),
    );
    if (areas.length === 0 || request.favourableWeatherOnly) return null;
    const page = searchPlaceSummaries(await listItems(files, areas, 'places'), request);
    return { ...page, storedAt: areas.at(-1).saved.downloadedAt, isFromSavedAreas: true };
  };
}

export function createTownSearchReader(request) {
  return async ({ files }, { getState }) => {
    const savedTowns = await listItems(files, selectSavedAreas(getState()), 'towns');
    const towns = searchTownList(savedTowns, request);
    return towns.length > 0 ? { towns } : null;
  };
}
