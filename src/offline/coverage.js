import { doBoundsIntersect, isInBounds } from '@embellie/domain/geo';
import {
  createTileMatcher,
  listAreaTiles,
  MAX_ZOOM_BY_DETAIL_LEVEL,
  MIN_AREA_ZOOM,
} from '@embellie/domain/offline/area';
import { formatTileKey, projectToWorld } from '@embellie/domain/tiles';

// The tiles around a stop are at the highest zooms, where a tile holds less than the mean one.
const STOP_TILE_SIZE_RATIO = 0.4;

/** Lists the `{ bounds, detailLevel }` that an area has tiles for: itself, and its trip's stops. */
export function listTileExtents({ bounds, detailLevel, trip }) {
  const stopExtents = (trip?.stopBounds ?? []).map((stopBounds) => ({
    bounds: stopBounds,
    detailLevel: 'detailed',
  }));
  return [{ bounds, detailLevel }, ...stopExtents];
}

/** Lists each tile of an area once, in download order. */
export function listRequiredTiles(area) {
  const tiles = listTileExtents(area).flatMap(listAreaTiles);
  return [...new Map(tiles.map((tile) => [formatTileKey(tile), tile])).values()];
}

/** Adds the tiles around a trip's stops, which the manifest does not count, to its estimate. */
export function estimateAreaBytes(area, { estimatedBytes, estimatedTileBytes, tileCount }) {
  const extraTileCount = listRequiredTiles(area).length - tileCount;
  const extraTileBytes = (STOP_TILE_SIZE_RATIO * estimatedTileBytes) / tileCount;
  return Math.round(estimatedBytes + extraTileCount * extraTileBytes);
}

/**
 * Describes what `areas` can show of a map viewport. `maxZoom` is their highest zoom there, or null
 * when none is in view. `gap` names why the map has blanks, or is null.
 */
export function describeCoverage(areas, { bounds, zoom }) {
  const isVisible = (extent) => doBoundsIntersect(extent.bounds, bounds);
  const visibleAreas = areas.filter(isVisible);
  if (visibleAreas.length === 0) return { maxZoom: null, gap: 'notSaved' };

  const zooms = visibleAreas
    .flatMap(listTileExtents)
    .filter(isVisible)
    .map(({ detailLevel }) => MAX_ZOOM_BY_DETAIL_LEVEL[detailLevel]);
  const maxZoom = Math.max(...zooms);
  if (Math.round(zoom) < MIN_AREA_ZOOM) return { maxZoom, gap: 'zoomedOut' };
  return { maxZoom, gap: visibleAreas.some((area) => area.saved) ? null : 'incomplete' };
}

/** Estimates the space that a new area takes, without the tiles that `otherAreas` hold already. */
export function estimateAddedBytes(area, manifest, otherAreas) {
  const isSaved = createTileMatcher(otherAreas.flatMap(listTileExtents));
  const sharedTileCount = listRequiredTiles(area).filter(isSaved).length;
  const meanTileBytes = manifest.estimatedTileBytes / manifest.tileCount;
  const sharedBytes = Math.round(sharedTileCount * meanTileBytes);
  return Math.max(0, estimateAreaBytes(area, manifest) - sharedBytes);
}

/** Returns the tile that best pictures an area: the central one, at the zoom where it nearly fits. */
export function getThumbnailTile({ bounds: [west, south, east, north], detailLevel }) {
  const fittingZoom = Math.round(Math.log2(360 / (east - west)));
  const z = Math.min(MAX_ZOOM_BY_DETAIL_LEVEL[detailLevel], Math.max(MIN_AREA_ZOOM, fittingZoom));
  const { x, y } = projectToWorld({ lat: (south + north) / 2, lon: (west + east) / 2 });
  return { z, x: Math.floor(x * 2 ** z), y: Math.floor(y * 2 ** z) };
}

export function areAllPointsCovered(areas, points) {
  return points.every((point) => areas.some(({ bounds }) => isInBounds(point, bounds)));
}
