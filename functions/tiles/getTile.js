import { isValidTile, MAX_TILE_ZOOM, parseTileKey } from '@embellie/domain/tiles';
import { readDatasetVersion, renderTile } from './services.js';

const TILE_PATH_PATTERN = /^\/(?:getTile\/)?(\d{1,2}\/\d{1,5}\/\d{1,5})\.png$/;
const CACHE_CONTROL = 'public, max-age=3600, stale-while-revalidate=604800';

export async function handleRequest(request, response) {
  const [, tileKey] = TILE_PATH_PATTERN.exec(request.path) ?? [];
  if (!tileKey || !isValidTile(parseTileKey(tileKey))) {
    const message =
      `path must be /{z}/{x}/{y}.png with z from 0 to ${MAX_TILE_ZOOM} and x and y below 2^z; ` +
      `received ${request.path.slice(0, 60)}`;
    response.status(400).type('text/plain').send(message);
    return;
  }
  const png = await renderTile(parseTileKey(tileKey), await readDatasetVersion());
  response.set('Cache-Control', CACHE_CONTROL).type('image/png').send(png);
}
