import {
  computeTileRange,
  formatTileKey,
  listRangeTiles,
  MAX_TILE_ZOOM,
  TILE_POINT_SIZE,
} from '@embellie/domain/tiles';
import { useContext, useEffect, useEffectEvent, useState } from 'react';

import { computeVisibleBounds, getFrameCenter } from './projection.js';
import { downloadTile, listTileAndAncestors, readTileFile } from './tileSources.js';
import { ViewContext } from './ViewContext.js';

// Skips the tiles that an animation only passes over.
const LOAD_DELAY_MS = 80;

/** Returns the style that draws `tile` from its own image or the nearest loaded ancestor's. */
function getTileStyle(tile, urls, camera) {
  const source = listTileAndAncestors(tile).find((candidate) => urls[formatTileKey(candidate)]);
  if (!source) return undefined;
  const size = TILE_POINT_SIZE * 2 ** (camera.zoom - tile.z);
  const factor = 2 ** (tile.z - source.z);
  const toPixel = (index, center) => Math.round((index - center * 2 ** tile.z) * size);

  return {
    position: 'absolute',
    left: toPixel(tile.x, camera.x),
    top: toPixel(tile.y, camera.y),
    width: Math.ceil(size),
    height: Math.ceil(size),
    backgroundImage: `url(${urls[formatTileKey(source)]})`,
    backgroundSize: Math.ceil(size * factor),
    backgroundPosition: `${-(tile.x % factor) * size}px ${-(tile.y % factor) * size}px`,
  };
}

/** The visible tiles, from `urlTemplate` or, when it is given, from `offlineDirectory` only. */
export function TileLayer({ urlTemplate, maxZoom = MAX_TILE_ZOOM, ...offline }) {
  const { camera, frame } = useContext(ViewContext);
  const [urls, setUrls] = useState({});
  const zoom = Math.min(maxZoom, Math.round(camera.zoom));
  const tiles = listRangeTiles(computeTileRange(computeVisibleBounds(camera, frame), zoom));
  const tileKeys = tiles.map(formatTileKey);
  const rangeKey = tileKeys.join();
  const center = getFrameCenter(frame);

  const loadMissingTiles = useEffectEvent((signal) => {
    const loadTile = (tile) =>
      offline.offlineDirectory
        ? readTileFile(offline.resolveTileFile, offline.offlineDirectory, tile)
        : downloadTile(urlTemplate, tile, signal);

    for (const tile of tiles.filter((candidate) => !urls[formatTileKey(candidate)])) {
      loadTile(tile).then((loadedUrls) => setUrls((current) => ({ ...current, ...loadedUrls })));
    }
  });

  useEffect(() => {
    const abortController = new AbortController();
    const timer = setTimeout(() => loadMissingTiles(abortController.signal), LOAD_DELAY_MS);
    return () => {
      clearTimeout(timer);
      abortController.abort();
    };
  }, [rangeKey]);

  const transform = `translate(${center.x}px, ${center.y}px) rotate(${-camera.heading}deg)`;
  return (
    <div
      data-testid="map-tiles"
      aria-busy={tileKeys.some((key) => urls[key] === undefined)}
      style={{ position: 'absolute', transform }}
    >
      {tiles.map((tile, index) => (
        <div key={tileKeys[index]} style={getTileStyle(tile, urls, camera)} />
      ))}
    </div>
  );
}
