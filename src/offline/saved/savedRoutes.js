import { getGraphFileName } from '@embellie/domain/offline/packPaths';
import { decodeGraphCell } from '@embellie/domain/routing/cellFormat';
import { RouteError } from '@embellie/domain/routing/errors';
import { computeRoute } from '@embellie/domain/routing/router';
import { areAllPointsCovered } from '../coverage.js';
import { getDataPath } from '../filePaths.js';
import { selectSavedAreas } from '../store/areasSlice.js';
import { yieldControl } from '../yieldControl.js';

/** Lists the areas of the latest dataset that covers both ends; cells of two do not connect. */
function listRoutingAreas(savedAreas, { origin, destination }) {
  const versions = new Set(savedAreas.map(({ saved }) => saved.datasetVersion));
  const groups = [...versions].map((version) =>
    savedAreas.filter(({ saved }) => saved.datasetVersion === version),
  );
  return groups.find((areas) => areAllPointsCovered(areas, [origin, destination])) ?? [];
}

async function loadGraphCell(files, areas, key) {
  for (const { saved } of areas) {
    const bytes = await files.read(getDataPath(saved.downloadId, getGraphFileName(key)));
    if (bytes) return decodeGraphCell(bytes);
  }
  return null;
}

/** Returns the `readOffline` function of `findRoute`, which runs the server's router on files. */
export function createRouteReader(request) {
  return async ({ files }, { getState }) => {
    const areas = listRoutingAreas(selectSavedAreas(getState()), request);
    if (areas.length === 0) return null;
    const loadCell = (key) => loadGraphCell(files, areas, key);
    try {
      return await computeRoute(request, { loadCell, yieldControl });
    } catch (error) {
      if (error instanceof RouteError) return null;
      throw error;
    }
  };
}
