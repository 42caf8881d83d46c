import { createTileUrlTemplate, MAX_TILE_ZOOM, TILE_PIXEL_SIZE } from '@embellie/domain/tiles';
import { useSelector } from 'react-redux';

import { useServices } from '../services/ServicesContext.js';
import { selectIsOutdoorMap } from './mapSlice.js';

/**
 * Selects the map's background. Returns `{ key, tileProps }`: `tileProps` are those of `UrlTile`,
 * or null for the native base map. `key` differs for each configuration, because Android cannot
 * change a mounted tile layer.
 */
export function useTileLayer({ isOutdoor }) {
  const { functionsUrl } = useServices();
  const isOutdoorPreferred = useSelector(selectIsOutdoorMap);
  const tileProps = {
    urlTemplate: createTileUrlTemplate(functionsUrl),
    tileSize: TILE_PIXEL_SIZE,
    maximumNativeZ: MAX_TILE_ZOOM,
    shouldReplaceMapContent: true,
    zIndex: -1,
  };

  if (isOutdoor || isOutdoorPreferred) return { key: 'outdoor', tileProps };
  return { key: 'native', tileProps: null };
}
