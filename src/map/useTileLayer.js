import { createTileUrlTemplate, MAX_TILE_ZOOM, TILE_PIXEL_SIZE } from '@embellie/domain/tiles';
import { useSelector } from 'react-redux';

import { TILE_DIRECTORY } from '../offline/filePaths.js';
import { useServices } from '../services/ServicesContext.js';
import { selectIsOutdoorMap } from './mapSlice.js';

/**
 * Selects the map's background. Returns `{ key, tileProps }`: `tileProps` are those of `UrlTile`,
 * or null for the native base map. `key` differs for each configuration, because Android cannot
 * change a mounted tile layer.
 *
 * @param offlineMaxZoom the highest saved zoom in view when the map must read files, else null.
 */
export function useTileLayer({ isOutdoor, offlineMaxZoom }) {
  const { files, functionsUrl } = useServices();
  const isOutdoorPreferred = useSelector(selectIsOutdoorMap);
  const tileProps = {
    urlTemplate: createTileUrlTemplate(functionsUrl),
    tileSize: TILE_PIXEL_SIZE,
    maximumNativeZ: MAX_TILE_ZOOM,
    shouldReplaceMapContent: true,
    zIndex: -1,
  };

  // Only this layer has a cache path: an online one would store HTTP error bodies as tiles.
  if (offlineMaxZoom !== null) {
    const offlineProps = {
      offlineMode: true,
      tileCachePath: `${files.rootUri}/${TILE_DIRECTORY}`,
      maximumNativeZ: offlineMaxZoom,
    };
    return { key: `offline-${offlineMaxZoom}`, tileProps: { ...tileProps, ...offlineProps } };
  }
  if (isOutdoor || isOutdoorPreferred) return { key: 'outdoor', tileProps };
  return { key: 'native', tileProps: null };
}
